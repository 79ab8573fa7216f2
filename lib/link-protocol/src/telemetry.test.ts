import { expect, test } from 'vitest';
import { distanceM, shortestTurn } from './geo';
import { telemetrySampleSchema } from './schemas';
import { freshnessOf, normaliseTelemetry } from './telemetry';

const normalised = (readings) =>
  normaliseTelemetry(
    'd',
    telemetrySampleSchema.parse({ ts: '2030-01-01T00:00:00.000Z', ...readings }),
  );

test.each([0, 500])('a position or home of %i,%i is no fix', (value) => {
  const readings = { lat: value, lon: value, homeLat: value, homeLon: value };
  expect(normalised(readings)).toMatchObject({
    lat: null,
    lon: null,
    homeLat: null,
    homeLon: null,
  });
});

test('a position on the equator is a fix', () => {
  expect(normalised({ lat: 0, lon: 32.5 })).toMatchObject({ lat: 0, lon: 32.5 });
});

test('a battery of 0% is unknown at 0 V and empty otherwise', () => {
  expect(normalised({ batteryPct: 0, batteryV: 0 })).toMatchObject({
    batteryPct: null,
    batteryV: null,
  });
  expect(normalised({ batteryPct: 0, batteryV: 13.1 }).batteryPct).toBe(0);
});

test('headings are 0–360, and turn the short way', () => {
  expect([-90, 360, 12.5].map((heading) => normalised({ heading }).heading)).toEqual([
    270, 0, 12.5,
  ]);
  expect([shortestTurn(359, 1), shortestTurn(179, -179), shortestTurn(1, 359)]).toEqual([2, 2, -2]);
});

test('a degree of the equator is 111.2 km, also across the antimeridian', () => {
  expect(distanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});

test('telemetry is fresh under 2 s, stale up to 10 s, and then lost', () => {
  const ages = [1_999, 2_000, 10_000, 10_001, null];
  expect(ages.map(freshnessOf)).toEqual(['fresh', 'stale', 'stale', 'lost', 'lost']);
});
