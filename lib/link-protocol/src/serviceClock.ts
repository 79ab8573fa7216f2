import { CLOCK_MAX_ROUND_TRIP_MS, CLOCK_SAMPLE_WINDOW_MS } from './limits';

/** A moment as one party sees it. Timers use `monotonicMs`; the wire uses `serviceMs`. */
export interface Instant {
  monotonicMs: number;
  /** Epoch milliseconds on the service's clock, or null without a sample of it. */
  serviceMs: number | null;
  /** Whether `serviceMs` is exact enough to take or grant control. */
  precise: boolean;
}

interface Sample {
  receivedAtMs: number;
  roundTripMs: number;
  offsetMs: number;
}

// Covers rounding, and the drift of a cheap oscillator over a long session of slow samples.
const AGREEMENT_SLACK_MS = 50;

/** Each sample bounds the true offset to within half its round trip, so two true ones overlap. */
function agree(a: Sample, b: Sample): boolean {
  const toleranceMs = (a.roundTripMs + b.roundTripMs) / 2 + AGREEMENT_SLACK_MS;
  return Math.abs(a.offsetMs - b.offsetMs) <= toleranceMs;
}

/** Service time, estimated from `clock:sync` samples and carried forward on a monotonic clock. */
export class ServiceClock {
  private samples: Sample[] = [];
  private best: Sample | null = null;

  /** While set, a slow sample never displaces a precise one, however old that is. */
  inSession = false;

  addSample(sentAtMs: number, receivedAtMs: number, serviceMs: number): void {
    const roundTripMs = receivedAtMs - sentAtMs;
    const sample = {
      receivedAtMs,
      roundTripMs,
      offsetMs: serviceMs - (sentAtMs + receivedAtMs) / 2,
    };
    // Disagreement proves that a clock slept or stepped unannounced.
    if (this.best && !agree(this.best, sample)) this.reset();
    if (this.inSession && roundTripMs > CLOCK_MAX_ROUND_TRIP_MS) return;

    this.samples = [...this.samples, sample].filter(
      (kept) => receivedAtMs - kept.receivedAtMs <= CLOCK_SAMPLE_WINDOW_MS,
    );
    this.best = this.samples.reduce((a, b) => (a.roundTripMs < b.roundTripMs ? a : b));
  }

  reset(): void {
    this.samples = [];
    this.best = null;
  }

  at(monotonicMs: number): Instant {
    return {
      monotonicMs,
      serviceMs: this.best && monotonicMs + this.best.offsetMs,
      precise: this.best !== null && this.best.roundTripMs <= CLOCK_MAX_ROUND_TRIP_MS,
    };
  }
}

export function toTimestamp(serviceMs: number): string {
  return new Date(serviceMs).toISOString();
}

/** How old a wire timestamp is; negative if it lies ahead, null if the time is unknown. */
export function ageOf(ts: string, now: Instant): number | null {
  return now.serviceMs === null ? null : now.serviceMs - Date.parse(ts);
}
