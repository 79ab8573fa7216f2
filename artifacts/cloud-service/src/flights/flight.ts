import { distanceM, positionOf, type Position, type Telemetry } from '@remote-drone/link-protocol';

const POINT_INTERVAL_MS = 1_000;

export interface Point extends Position {
  atMs: number;
  altAgl: number | null;
  hSpeed: number | null;
  batteryPct: number | null;
}

export interface Flight {
  id: string;
  droneId: string;
  startedAtMs: number;
  /** The last moment at which the aircraft was known to be in the air. */
  endedAtMs: number;
  maxAltM: number;
  distanceM: number;
  firstPoint: Position | null;
  lastPoint: Pick<Point, 'lat' | 'lon' | 'atMs'> | null;
  finished: boolean;
}

export function startFlight(id: string, droneId: string, startedAtMs: number): Flight {
  return {
    id,
    droneId,
    startedAtMs,
    endedAtMs: startedAtMs,
    maxAltM: 0,
    distanceM: 0,
    firstPoint: null,
    lastPoint: null,
    finished: false,
  };
}

/** Adds an airborne sample to the flight's figures, and returns the point it makes, if any. */
export function extendFlight(flight: Flight, sample: Telemetry, atMs: number): Point | undefined {
  const { altAgl, hSpeed, batteryPct } = sample;
  flight.endedAtMs = atMs;
  flight.maxAltM = Math.max(flight.maxAltM, altAgl ?? 0);

  const position = isPointDue(flight, atMs) && positionOf(sample);
  if (!position) return undefined;
  const point = { atMs, lat: position.lat, lon: position.lon, altAgl, hSpeed, batteryPct };
  if (flight.lastPoint) flight.distanceM += distanceM(flight.lastPoint, point);
  flight.firstPoint ??= point;
  flight.lastPoint = point;
  return point;
}

/** Seconds count from take-off, so that late samples do not make the points drift. */
function isPointDue({ startedAtMs, lastPoint }: Flight, atMs: number): boolean {
  const secondOf = (ms: number): number => Math.floor((ms - startedAtMs) / POINT_INTERVAL_MS);
  return !lastPoint || secondOf(atMs) > secondOf(lastPoint.atMs);
}
