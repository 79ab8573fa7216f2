import type { Readings } from '@remote-drone/controller-kit';
import type { Flight, Order, Progress } from './flight';
import type { FlightLog, LogEntry } from './flightLog';

/** Plays a log in real time. Orders are accepted, but the aircraft flies as it was recorded. */
export class Replay implements Flight {
  readonly isBatterySpent = false;
  private entry: LogEntry;
  private nextIndex = 1;
  private playedMs = 0;
  private playing = false;
  private batteryPct: number | null = null;

  constructor(private readonly log: FlightLog) {
    this.entry = log[0];
  }

  get readings(): Readings {
    const { readings } = this.entry;
    return { ...readings, batteryPct: this.batteryPct ?? readings.batteryPct };
  }

  /** Until then it waits at its first entry, so that the service misses none of the flight. */
  play(): void {
    this.playing = true;
  }

  setBattery(pct: number): void {
    this.batteryPct = pct;
  }

  advance(order: Order, elapsedMs: number): Progress {
    if (this.playing) this.playedMs += elapsedMs;
    let next = this.log[this.nextIndex];
    while (next && next.t <= this.playedMs) {
      this.entry = next;
      next = this.log[++this.nextIndex];
    }
    // A log that ends on the ground leaves the aircraft parked. One that ends in the air goes silent.
    const isParked = !next && this.entry.readings.isFlying === false;
    return {
      done: order.kind === 'takeoff' || !this.entry.readings.isFlying,
      sampleAgeMs: isParked ? 0 : this.playedMs - this.entry.t,
    };
  }
}
