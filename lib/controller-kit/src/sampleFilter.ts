import { BEAT_MS, positionOf } from '@remote-drone/link-protocol';
import type { AircraftSample, Readings } from './aircraft';

/** A hovering aircraft reports up to about 0.4 m/s while its rounded position stands still. */
const MOVING_MPS = 0.5;

/**
 * When its radio link drops, a maker's SDK goes on repeating the last readings under new times.
 * What gives such a repeat away is that the aircraft claims to move, and gets nowhere.
 */
function isFrozen(before: Readings, now: Readings): boolean {
  const samePose =
    now.lat === before.lat &&
    now.lon === before.lon &&
    now.altAgl === before.altAgl &&
    now.heading === before.heading;
  // Without a fix or a height, the aircraft can truly move and have nothing to show for it.
  const travels = positionOf(now) !== null && (now.hSpeed ?? 0) > MOVING_MPS;
  const climbs = now.altAgl !== null && Math.abs(now.vSpeed ?? 0) > MOVING_MPS;
  return samePose && (travels || climbs);
}

const beatOf = ({ takenAtMs }: AircraftSample): number => Math.floor(takenAtMs / BEAT_MS);

/** Lets through one sample a beat, and only samples that are really new. */
export class SampleFilter {
  private last: AircraftSample | null = null;

  accepts(sample: AircraftSample): boolean {
    const { last } = this;
    if (last && (beatOf(sample) <= beatOf(last) || isFrozen(last.readings, sample.readings))) {
      return false;
    }
    // A copy, because an SDK may fill the same object again.
    this.last = { ...sample, readings: { ...sample.readings } };
    return true;
  }
}
