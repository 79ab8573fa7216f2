import { expect, test } from 'vitest';
import { EMPTY_TRACK, withSample } from './track';

const sampleAt = (atMs, fields = {}) => ({
  ts: new Date(atMs).toISOString(),
  lat: 46 + atMs / 1e9,
  lon: 7,
  ...fields,
});

test('keeps a crumb a second, for ten minutes', () => {
  let track = EMPTY_TRACK;
  const trails = new Set();
  for (let atMs = 0; atMs < 700_000; atMs += 100) {
    track = withSample(track, sampleAt(atMs));
    trails.add(track.trail);
  }
  expect(trails.size).toBe(700);
  expect(track.trail).toHaveLength(600);
  expect(track.trail[0].second).toBe(100);
  expect(track.position.lat).toBe(sampleAt(699_900).lat);
});

test('does not join a new flight to where the drone was hours ago', () => {
  const track = [0, 7_200_000].map((atMs) => sampleAt(atMs)).reduce(withSample, EMPTY_TRACK);
  expect(track.trail).toMatchObject([{ second: 7200 }]);
});

test.each([0, 500, null])('a position of %s moves nothing', (value) => {
  const noFix = sampleAt(5000, { lat: value, lon: value });
  expect(withSample(EMPTY_TRACK, noFix)).toMatchObject({ position: null, trail: [] });

  const before = withSample(EMPTY_TRACK, sampleAt(0));
  expect(withSample(before, noFix)).toEqual({ ...before, ts: noFix.ts, hasFix: false });
});
