import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import type { Readings } from './aircraft';
import { SampleFilter } from './sampleFilter';
import { HOVERING } from './testing/benchAircraft';

type Entry = Readings & { t: number };

function sentTimes(entries: Entry[]): number[] {
  const filter = new SampleFilter();
  return entries
    .filter(({ t, ...readings }) => filter.accepts({ takenAtMs: t, readings }))
    .map(({ t }) => t);
}

const repeated = (readings: Partial<Readings>, count = 50, everyMs = 100): Entry[] =>
  Array.from({ length: count }, (_, index) => ({ ...HOVERING, ...readings, t: index * everyMs }));

test('a fast source is thinned to ten samples a second', () => {
  expect(sentTimes(repeated({}, 25, 20))).toEqual([0, 100, 200, 300, 400]);
});

test('a sample that is reported again, or late, is not new', () => {
  expect(sentTimes([500, 500, 300, 600].map((t) => ({ ...HOVERING, t })))).toEqual([500, 600]);
});

test.each([{ hSpeed: 4.9 }, { vSpeed: -2 }])('repeats at %o are frozen', (speed) => {
  expect(sentTimes(repeated(speed))).toEqual([0]);
});

test.each([
  ['a true hover', { hSpeed: 0.1, vSpeed: -0.1 }],
  ['level flight with no fix', { lat: 0, lon: 0, hSpeed: 5 }],
])('%s goes on being sent', (_name, readings) => {
  expect(sentTimes(repeated(readings))).toHaveLength(50);
});

test('a source that refills one object is not taken for frozen', () => {
  const filter = new SampleFilter();
  const readings = { ...HOVERING, hSpeed: 5 };
  filter.accepts({ takenAtMs: 0, readings });
  readings.lat = 52.4701;
  expect(filter.accepts({ takenAtMs: 100, readings })).toBe(true);
});

const folder = process.env.FLIGHT_LOGS_DIR;

describe.skipIf(!folder)('recorded flights (skipped unless FLIGHT_LOGS_DIR is set)', () => {
  function silencesOver2s(name: string): number[][] {
    const lines = readFileSync(join(folder!, `${name}.jsonl`), 'utf8')
      .trim()
      .split('\n');
    const times = sentTimes(lines.map((line) => JSON.parse(line)));
    return times.map((t, index) => [t, times[index + 1]]).filter(([from, to]) => to - from >= 2000);
  }

  test('a Phantom that froze at 4.9 m/s goes silent for just that time', () => {
    const [[from, to], ...others] = silencesOver2s('dji-phantom4pro-2');
    expect(from).toBeLessThanOrEqual(128_129);
    expect(from).toBeGreaterThan(128_000);
    expect(to).toBeGreaterThan(141_701);
    expect(to).toBeLessThan(142_000);
    expect(others).toEqual([]);
  });

  test.each(['dji-phantom4pro-1', 'dji-inspire1pro-1', 'dji-matrice200-1'])(
    '%s, hovers included, never goes stale',
    (name) => expect(silencesOver2s(name)).toEqual([]),
  );
});
