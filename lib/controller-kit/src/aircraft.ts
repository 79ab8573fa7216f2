import type { AircraftCondition, Intent } from '@remote-drone/handover';
import type { TelemetrySample } from '@remote-drone/link-protocol';

/** A reading that the aircraft lacks is null. */
export type Readings = Omit<TelemetrySample, 'ts'>;

export interface AircraftSample {
  /** When the aircraft took it, on the clock of `performance.now()`. */
  takenAtMs: number;
  readings: Readings;
}

export interface AircraftObserver {
  /** Call at any rate. At most ten a second are sent on. */
  onSample(sample: AircraftSample): void;
  /** Call at once, and then on each change: a failsafe or the PIC's input must end remote control. */
  onCondition(condition: AircraftCondition): void;
}

/** All that the kit needs of an aircraft. A controller app implements it on its maker's SDK. */
export interface Aircraft {
  /** Reports to the observer until the returned function is called. */
  watch(observer: AircraftObserver): () => void;
  /** Flies this until told otherwise. Throwing ends the session. */
  follow(intent: Intent): void;
  /** Drops what `follow` ordered, and holds. Never cancels the PIC's manoeuvre or a failsafe. */
  handBack(): void;
}
