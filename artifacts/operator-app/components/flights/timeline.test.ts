import { expect, test } from 'vitest';
import { altitudeProfile, pointAt, timelineOf } from './timeline';

const point = (atS, altAgl) => ({ ts: new Date(atS * 1000).toISOString(), altAgl });

test('a link gap takes up its time, and the marker waits at a recorded point', () => {
  const timeline = timelineOf([point(0, 0), point(1.05, 1), point(60, 2), point(61, 3)]);
  expect(timeline.lengthS).toBe(61);
  const altitudes = [0, 1, 30, 31, 61].map((atS) => pointAt(timeline, atS).altAgl);
  expect(altitudes).toEqual([0, 1, 1, 2, 3]);
});

test('the profile spans heights below the take-off point, and skips unknown ones', () => {
  const timeline = timelineOf([point(0, 0), point(1, null), point(2, -10), point(4, 30)]);
  expect(altitudeProfile(timeline)).toEqual([
    { x: 0, y: 0.25 },
    { x: 0.5, y: 0 },
    { x: 1, y: 1 },
  ]);
});

test('the profile of a four-hour flight is thinned, but keeps a one-second peak', () => {
  const points = Array.from({ length: 14_400 }, (_, atS) => point(atS, atS === 7001 ? 100 : 50));
  const profile = altitudeProfile(timelineOf(points));
  expect(profile).toHaveLength(501);
  expect(profile.filter(({ y }) => y !== 0.5)).toEqual([{ x: 7001 / 14_399, y: 1 }]);
});
