import type { Position } from '@remote-drone/link-protocol';
import { offsetOf, pixelOf, type Camera, type Frame, type Pixel } from './viewport';

const SMALLEST_CELL_PX = 64;
/** A finer step cannot be seen, and a long flight has thousands of them. */
const SMALLEST_STEP_PX = 1;

export function linePath(line: readonly Position[], camera: Camera, frame: Frame): string {
  let path = '';
  let last: Pixel | undefined;
  for (const position of line) {
    const pixel = pixelOf(position, camera, frame);
    if (last && Math.hypot(pixel.x - last.x, pixel.y - last.y) < SMALLEST_STEP_PX) continue;
    path += `${last ? 'L' : 'M'}${pixel.x.toFixed(1)} ${pixel.y.toFixed(1)}`;
    last = pixel;
  }
  return path;
}

/** Lines that are fixed to the ground. Like tiles, the cells split in four at each zoom level. */
export function gridPath(camera: Camera, { width, height }: Frame): string {
  const cellPx = SMALLEST_CELL_PX * 2 ** (camera.zoom % 1);
  const origin = offsetOf({ lat: 0, lon: 0 }, camera);
  let path = '';
  for (let x = (origin.x + width / 2) % cellPx; x < width; x += cellPx) {
    path += `M${Math.round(x) + 0.5} 0V${height}`;
  }
  for (let y = (origin.y + height / 2) % cellPx; y < height; y += cellPx) {
    path += `M0 ${Math.round(y) + 0.5}H${width}`;
  }
  return path;
}
