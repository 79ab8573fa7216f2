import type { Telemetry } from '@remote-drone/link-protocol';
import { extendFlight, startFlight, type Flight, type Point } from './flight';

/** Aircraft misreport `isFlying` for a sample or two, so a take-off or a landing must last. */
const SETTLE_MS = 1_000;
/** A shorter silence is a gap within a flight. */
const ABANDONED_AFTER_MS = 5 * 60_000;

/** Hears of every change to a flight, and of the point that came with it, if one did. */
export type FlightListener = (flight: Flight, newPoint?: Point) => void;

type Phase =
  | { name: 'grounded' }
  | { name: 'takingOff'; sinceMs: number; samples: Telemetry[] }
  | { name: 'flying'; flight: Flight }
  | { name: 'landing'; sinceMs: number; flight: Flight };

interface Track {
  phase: Phase;
  /** When the newest sample was taken. It alone decides where flights start and end. */
  sampledAtMs: number;
  /** When that sample arrived. It only tells how long the drone has been silent. */
  heardAtMs: number;
}

/** Cuts each drone's telemetry into flights. It has no clock and no storage of its own. */
export class FlightSegmenter {
  private readonly tracks = new Map<string, Track>();

  constructor(
    private readonly onChange: FlightListener,
    private readonly newId: () => string,
  ) {}

  /** Takes up a flight that was in the air when the service last stopped. */
  resume(flight: Flight): void {
    const track = this.trackOf(flight.droneId);
    this.finish(track);
    track.phase = { name: 'flying', flight };
    track.sampledAtMs = track.heardAtMs = flight.endedAtMs;
  }

  observe(sample: Telemetry, nowMs: number): void {
    const track = this.trackOf(sample.droneId);
    const atMs = Date.parse(sample.ts);
    if (atMs <= track.sampledAtMs) return;

    if (hasEnded(track, atMs)) this.finish(track);
    track.sampledAtMs = atMs;
    track.heardAtMs = nowMs;

    const isFlying = sample.isFlying ?? track.phase.name === 'flying';
    track.phase = isFlying
      ? this.afterAirborneSample(track.phase, sample, atMs)
      : afterGroundSample(track.phase, atMs);
  }

  /** Ends the flights that no further sample will: the drone has landed or gone, and is silent. */
  sweep(nowMs: number): void {
    for (const [droneId, track] of this.tracks) {
      const silenceMs = nowMs - track.heardAtMs;
      if (hasEnded(track, track.sampledAtMs + silenceMs)) this.finish(track);
      if (silenceMs >= ABANDONED_AFTER_MS) this.tracks.delete(droneId);
    }
  }

  private trackOf(droneId: string): Track {
    let track = this.tracks.get(droneId);
    if (!track) {
      track = { phase: { name: 'grounded' }, sampledAtMs: 0, heardAtMs: 0 };
      this.tracks.set(droneId, track);
    }
    return track;
  }

  private afterAirborneSample(phase: Phase, sample: Telemetry, atMs: number): Phase {
    switch (phase.name) {
      case 'grounded':
        return { name: 'takingOff', sinceMs: atMs, samples: [sample] };
      case 'takingOff': {
        const samples = [...phase.samples, sample];
        if (atMs - phase.sinceMs < SETTLE_MS) return { ...phase, samples };
        const flight = startFlight(this.newId(), sample.droneId, phase.sinceMs);
        for (const held of samples)
          this.onChange(flight, extendFlight(flight, held, Date.parse(held.ts)));
        return { name: 'flying', flight };
      }
      case 'flying':
      case 'landing':
        this.onChange(phase.flight, extendFlight(phase.flight, sample, atMs));
        return { name: 'flying', flight: phase.flight };
    }
  }

  private finish(track: Track): void {
    if ('flight' in track.phase) {
      track.phase.flight.finished = true;
      this.onChange(track.phase.flight);
    }
    track.phase = { name: 'grounded' };
  }
}

/** Whether the flight is over by `atMs`, given that nothing was sampled since the newest sample. */
function hasEnded({ phase, sampledAtMs }: Track, atMs: number): boolean {
  if (phase.name === 'landing') return atMs - phase.sinceMs >= SETTLE_MS;
  return atMs - sampledAtMs >= ABANDONED_AFTER_MS;
}

function afterGroundSample(phase: Phase, atMs: number): Phase {
  if (phase.name === 'flying') return { name: 'landing', sinceMs: atMs, flight: phase.flight };
  return phase.name === 'takingOff' ? { name: 'grounded' } : phase;
}
