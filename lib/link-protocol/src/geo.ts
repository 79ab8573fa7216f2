export interface Position {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Great-circle distance, by the haversine formula. */
export function distanceM(from: Position, to: Position): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The same direction, from 0 up to but not including 360. */
export function compassDegrees(degrees: number): number {
  return degrees >= 0 && degrees < 360 ? degrees : ((degrees % 360) + 360) % 360;
}

/** The signed turn of at most half a circle that leads from one heading to another. */
export function shortestTurn(fromDegrees: number, toDegrees: number): number {
  return compassDegrees(toDegrees - fromDegrees + 180) - 180;
}
