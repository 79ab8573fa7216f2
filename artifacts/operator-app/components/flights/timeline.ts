import type { FlightPoint } from '@remote-drone/rest-contract/client';

export type Trajectory = readonly [FlightPoint, ...FlightPoint[]];

/** A trajectory laid out in time, in which a link gap takes up the time that it lasted. */
export interface Timeline {
  points: Trajectory;
  /** For each point, the seconds since the first. */
  offsetsS: number[];
  lengthS: number;
}

export function hasPoints(points: readonly FlightPoint[]): points is Trajectory {
  return points.length > 0;
}

export function timelineOf(points: Trajectory): Timeline {
  const startMs = Date.parse(points[0].ts);
  const offsetsS = points.map(({ ts }) => (Date.parse(ts) - startMs) / 1000);
  return { points, offsetsS, lengthS: Math.max(1, Math.round(offsetsS.at(-1) ?? 0)) };
}

/** The recorded point nearest to a moment. Nothing is made up between two points. */
export function pointAt({ points, offsetsS }: Timeline, atS: number): FlightPoint {
  let nearest = points[0];
  let nearestS = Infinity;
  for (const [index, offsetS] of offsetsS.entries()) {
    if (Math.abs(offsetS - atS) >= nearestS) break;
    nearestS = Math.abs(offsetS - atS);
    nearest = points[index] ?? nearest;
  }
  return nearest;
}

/** More columns than this cannot be told apart. */
const PROFILE_COLUMNS = 500;

/**
 * The altitude over time, with x and y from 0 to 1. A long flight is thinned to the highest point
 * of each column, so that no peak goes missing.
 */
export function altitudeProfile({
  points,
  offsetsS,
  lengthS,
}: Timeline): { x: number; y: number }[] {
  const columns = new Map<number, { x: number; altM: number }>();
  points.forEach(({ altAgl }, index) => {
    const x = Math.min(1, (offsetsS[index] ?? 0) / lengthS);
    const column = Math.round(x * PROFILE_COLUMNS);
    if (altAgl !== null && altAgl > (columns.get(column)?.altM ?? -Infinity)) {
      columns.set(column, { x, altM: altAgl });
    }
  });
  const peaks = [...columns.values()];
  const lowM = Math.min(0, ...peaks.map(({ altM }) => altM));
  const highM = Math.max(1, ...peaks.map(({ altM }) => altM));
  return peaks.map(({ x, altM }) => ({ x, y: (altM - lowM) / (highM - lowM) }));
}
