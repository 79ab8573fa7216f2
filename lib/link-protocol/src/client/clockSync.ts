import { CLOCK_SYNC_INTERVAL_MS } from '../limits';
import type { ServiceClock } from '../serviceClock';
import { schedule } from '../timers';

/** One slow sample, as during a page load, should not block Take control for a whole interval. */
const IMPRECISE_RETRY_MS = 1_000;

/** Samples the service's clock until the returned function is called. */
export function startClockSync(
  clock: ServiceClock,
  askTime: (reply: (answer: { now: number }) => void) => void,
  onSample: () => void,
): () => void {
  let running = true;
  let cancelNext = (): void => undefined;

  const sample = (): void => {
    const sentAtMs = performance.now();
    askTime(({ now }) => {
      // An exchange that spans a sleep would look fast and be wrong.
      if (!running) return;
      const receivedAtMs = performance.now();
      clock.addSample(sentAtMs, receivedAtMs, now);
      const intervalMs = clock.at(receivedAtMs).precise
        ? CLOCK_SYNC_INTERVAL_MS
        : IMPRECISE_RETRY_MS;
      cancelNext();
      cancelNext = schedule(sample, Math.max(0, sentAtMs + intervalMs - receivedAtMs));
      onSample();
    });
    cancelNext = schedule(sample, CLOCK_SYNC_INTERVAL_MS);
  };

  sample();
  return () => {
    running = false;
    cancelNext();
  };
}
