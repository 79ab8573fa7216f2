import type { Intent, Readings } from '@remote-drone/controller-kit';

export type Order = Intent | { kind: 'takeoff' };

export interface Progress {
  /** The order has run its course, as a landing has at touchdown. */
  done: boolean;
  /** How long ago the readings were taken. */
  sampleAgeMs: number;
}

/** What moves a simulated aircraft: the flight model, or a recorded log. */
export interface Flight {
  readonly readings: Readings;
  /** Too low to take off with, or to do anything but return. */
  readonly isBatterySpent: boolean;
  setBattery(pct: number): void;
  advance(order: Order, elapsedMs: number): Progress;
}
