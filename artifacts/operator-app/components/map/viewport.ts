import { EARTH_RADIUS_M, shortestTurn, type Position } from '@remote-drone/link-protocol';

/** Web Mercator as Mapbox and MapLibre both draw it: north up, 512 pixels round at zoom 0. */
const WORLD_PX_AT_ZOOM_0 = 512;
const MAX_LAT = 85.05;

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;
/** A few hundred metres across a phone: the scale of a flight within sight. */
export const CLOSE_ZOOM = 17;

export interface Pixel {
  x: number;
  y: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The map's size, and how much of each edge lies under other things. */
export interface Frame {
  width: number;
  height: number;
  insets: Insets;
}

export interface Camera {
  /** What lies at the middle of the whole frame. */
  centre: Position;
  zoom: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));
const worldPx = (zoom: number): number => WORLD_PX_AT_ZOOM_0 * 2 ** zoom;

/** How far south of the equator a latitude is drawn, as a share of the world's width. */
function southing(lat: number): number {
  return -Math.asinh(Math.tan(clamp(lat, -MAX_LAT, MAX_LAT) * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

/** Where a position is drawn from the camera's centre, the short way round the world. */
export function offsetOf(position: Position, { centre, zoom }: Camera): Pixel {
  return {
    x: (shortestTurn(centre.lon, position.lon) / 360) * worldPx(zoom),
    y: (southing(position.lat) - southing(centre.lat)) * worldPx(zoom),
  };
}

function positionAt({ x, y }: Pixel, { centre, zoom }: Camera): Position {
  const south = southing(centre.lat) + y / worldPx(zoom);
  return {
    lat: Math.atan(Math.sinh(-south * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: shortestTurn(0, centre.lon + (x / worldPx(zoom)) * 360),
  };
}

export function pixelOf(position: Position, camera: Camera, frame: Frame): Pixel {
  const { x, y } = offsetOf(position, camera);
  return { x: x + frame.width / 2, y: y + frame.height / 2 };
}

export function metresPerPixel({ centre, zoom }: Camera): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(centre.lat * RADIANS_PER_DEGREE)) / worldPx(zoom);
}

/** The uncovered part of the frame: its size, and the offset of its middle from the frame's. */
function freeArea({ width, height, insets }: Frame): Pixel & { width: number; height: number } {
  return {
    x: (insets.left - insets.right) / 2,
    y: (insets.top - insets.bottom) / 2,
    width: Math.max(1, width - insets.left - insets.right),
    height: Math.max(1, height - insets.top - insets.bottom),
  };
}

/** The camera that puts a position in the middle of the uncovered area. */
export function centreOn(position: Position, zoom: number, frame: Frame): Camera {
  const { x, y } = freeArea(frame);
  return { centre: positionAt({ x: -x, y: -y }, { centre: position, zoom }), zoom };
}

/** Whether a position is within the middle half of the uncovered area, on both axes. */
export function isWellInView(position: Position, camera: Camera, frame: Frame): boolean {
  const { x, y } = offsetOf(position, camera);
  const free = freeArea(frame);
  return Math.abs(x - free.x) <= free.width / 4 && Math.abs(y - free.y) <= free.height / 4;
}

/** The camera that shows a whole path in the uncovered area, with room for its markers. */
export function fitPath(path: readonly [Position, ...Position[]], frame: Frame): Camera {
  const origin = { centre: path[0], zoom: 0 };
  let [left, right, top, bottom] = [0, 0, 0, 0];
  for (const position of path) {
    const { x, y } = offsetOf(position, origin);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const free = freeArea(frame);
  const scale = 0.7 * Math.min(free.width / (right - left), free.height / (bottom - top));
  const middle = positionAt({ x: (left + right) / 2, y: (top + bottom) / 2 }, origin);
  return centreOn(middle, clamp(Math.log2(scale), MIN_ZOOM, MAX_ZOOM - 1), frame);
}

/** GeoJSON coordinates. Longitudes run on past ±180, or the line would circle the world. */
export function lineCoordinates(path: readonly Position[]): [number, number][] {
  const originLon = path[0]?.lon ?? 0;
  return path.map(({ lat, lon }) => [originLon + shortestTurn(originLon, lon), lat]);
}
