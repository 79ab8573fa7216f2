import { positionOf, type Position, type Telemetry } from '@remote-drone/link-protocol';

/** At a crumb a second, this is also the most crumbs there can be. */
const TRAIL_S = 600;

interface Crumb extends Position {
  /** Epoch seconds, in service time. */
  second: number;
}

/** What the map remembers of a drone's telemetry. */
interface Track {
  ts: string | null;
  /** The last known one: losing the fix does not move it. */
  position: Position | null;
  hasFix: boolean;
  /** A new array at most once a second, so the line is redrawn no more often. */
  trail: readonly Crumb[];
}

export const EMPTY_TRACK: Track = { ts: null, position: null, hasFix: false, trail: [] };

export function withSample(track: Track, sample: Telemetry): Track {
  const { ts } = sample;
  const position = positionOf(sample);
  if (!position) return { ...track, ts, hasFix: false };
  const second = Math.floor(Date.parse(ts) / 1000);
  return { ts, position, hasFix: true, trail: withCrumb(track.trail, { ...position, second }) };
}

function withCrumb(trail: readonly Crumb[], crumb: Crumb): readonly Crumb[] {
  const newest = trail.at(-1);
  if (newest && crumb.second <= newest.second) return trail;
  return [...trail.filter(({ second }) => crumb.second - second < TRAIL_S), crumb];
}
