import { expect, test } from 'vitest';
import { distanceM } from '@remote-drone/link-protocol';
import { scaleBar } from './scaleBar';
import { linePath } from './svgPaths';
import {
  centreOn,
  fitPath,
  isWellInView,
  lineCoordinates,
  metresPerPixel,
  pixelOf,
} from './viewport';

// The uncovered area runs from 0 to 400 across and from 100 to 500 down.
const FRAME = { width: 400, height: 800, insets: { top: 100, right: 0, bottom: 300, left: 0 } };
const HERE = { lat: 46.02, lon: 7.75 };
const ACROSS_ANTIMERIDIAN = [
  { lat: -16.8, lon: 179.998 },
  { lat: -16.801, lon: -179.999 },
];
const near = (x, y) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });

test('centres on the uncovered area, with north up and true to scale', () => {
  const camera = centreOn(HERE, 17, FRAME);
  expect(pixelOf(HERE, camera, FRAME)).toEqual(near(200, 300));
  const north = { ...HERE, lat: HERE.lat + 0.0005 };
  const upPx = distanceM(HERE, north) / metresPerPixel(camera);
  expect(pixelOf(north, camera, FRAME)).toEqual(near(200, 300 - upPx));
});

test('a position is well in view until it nears what covers the map', () => {
  const camera = centreOn(HERE, 17, FRAME);
  expect(isWellInView({ ...HERE, lat: 46.0197 }, camera, FRAME)).toBe(true);
  expect(isWellInView({ ...HERE, lat: 46.0195 }, camera, FRAME)).toBe(false);
});

test('fits a path across the antimeridian as closely as any other', () => {
  const camera = fitPath(ACROSS_ANTIMERIDIAN, FRAME);
  const [west, east] = ACROSS_ANTIMERIDIAN.map((position) => pixelOf(position, camera, FRAME));
  expect([west.x, east.x].map(Math.round)).toEqual([60, 340]);
  expect((west.y + east.y) / 2).toBeCloseTo(300, 1);
  expect(lineCoordinates(ACROSS_ANTIMERIDIAN)[1]).toEqual([expect.closeTo(180.001, 6), -16.801]);
});

test('fits a single point without zooming in for ever', () => {
  const camera = fitPath([HERE], FRAME);
  expect(camera.zoom).toBe(19);
  expect(pixelOf(HERE, camera, FRAME)).toEqual(near(200, 300));
});

test('draws a four-hour line with no more corners than pixels', () => {
  const path = Array.from({ length: 14_400 }, (_, at) => ({ ...HERE, lon: HERE.lon + at / 1e5 }));
  const corners = linePath(path, fitPath(path, FRAME), FRAME).split('L').length;
  expect(corners).toBeGreaterThan(250);
  expect(corners).toBeLessThanOrEqual(281);
});

test.each([
  [0.4, 'metric', '20 m', 50],
  [60, 'metric', '5 km', 83.3],
  [0.4, 'imperial', '100 ft', 76.2],
  [20, 'imperial', '1 mi', 80.5],
])('at %d m a pixel, the %s scale bar reads %s', (scale, units, label, widthPx) => {
  expect(scaleBar(scale, units)).toEqual({ label, widthPx: expect.closeTo(widthPx, 1) });
});
