import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { distanceM, normaliseTelemetry } from '@remote-drone/link-protocol';
import { FlightSegmenter } from './segmenter';

const START_MS = Date.parse('2026-05-04T10:00:00.000Z');
const MINUTE_S = 60;
const ON_GROUND = { isFlying: false, altAgl: 0 };

function setUp() {
  const recorded = new Map();
  const segmenter = new FlightSegmenter(
    (flight, point) => {
      if (!recorded.has(flight)) recorded.set(flight, []);
      if (point) recorded.get(flight).push(point);
    },
    () => `flight-${recorded.size}`,
  );
  const send = (atMs, fields = {}, arrivalMs = atMs) => {
    // Due north at about 11 m/s.
    const sample = { lat: 48 + atMs / 1e7, lon: 11, altAgl: 20, isFlying: true, ...fields };
    const ts = new Date(START_MS + atMs).toISOString();
    segmenter.observe(normaliseTelemetry('drone', { ...sample, ts }), START_MS + arrivalMs);
  };
  return {
    segmenter,
    send,
    stream(fromS, toS, fields) {
      for (let atMs = fromS * 1000; atMs < toS * 1000; atMs += 100) send(atMs, fields);
    },
    sweepAt: (atS) => segmenter.sweep(START_MS + atS * 1000),
    flights: () => [...recorded].map(([flight, points]) => ({ ...flight, points })),
  };
}

const secondsOf = (flight) => flight.points.map((point) => (point.atMs - START_MS) / 1000);

test('a flight runs from take-off to landing, with a point a second', () => {
  const { stream, flights } = setUp();
  stream(0, 3, ON_GROUND);
  stream(3, 8);
  expect(flights()).toMatchObject([{ finished: false }]);
  stream(8, 10, ON_GROUND);

  const [flight] = flights();
  expect(flight).toMatchObject({
    startedAtMs: START_MS + 3000,
    endedAtMs: START_MS + 7900,
    finished: true,
  });
  expect(secondsOf(flight)).toEqual([3, 4, 5, 6, 7]);
  expect(flight.distanceM).toBeCloseTo(distanceM(flight.points[0], flight.points[4]), 6);
});

test('the highest altitude counts even when it falls between two points', () => {
  const { send, stream, flights } = setUp();
  stream(0, 2);
  send(2000);
  send(2500, { altAgl: 121 });
  send(3000, { altAgl: null });
  expect(flights()).toMatchObject([{ maxAltM: 121 }]);
});

test('samples count by when they were taken, however they arrive', () => {
  const { send, sweepAt, flights } = setUp();
  for (const atMs of [0, 1000, 1000, 2000, 1500, 3000]) send(atMs, {}, 3_600_000);
  send(2500, ON_GROUND, 3_600_000);
  sweepAt(3610);
  expect(flights()).toMatchObject([{ finished: false }]);
  expect(secondsOf(flights()[0])).toEqual([0, 1, 2, 3]);
});

test('a blip of flying is no flight, and does not start the next one early', () => {
  const { send, stream, flights } = setUp();
  send(0);
  send(100, ON_GROUND);
  expect(flights()).toEqual([]);
  stream(3, 6);
  expect(flights()).toMatchObject([{ startedAtMs: START_MS + 3000 }]);
});

test('a blip followed by silence is no flight', () => {
  const { send, sweepAt, flights } = setUp();
  send(0);
  sweepAt(6 * MINUTE_S);
  expect(flights()).toEqual([]);
});

test('a blip of landing, or not knowing, does not split a flight', () => {
  const { send, stream, flights } = setUp();
  stream(0, 3);
  send(3000, ON_GROUND);
  stream(3.5, 5);
  stream(5, 8, { isFlying: null });
  expect(flights()).toMatchObject([{ finished: false, endedAtMs: START_MS + 7900 }]);
});

test('a landing ends the flight even if the drone is switched off at once', () => {
  const { send, stream, sweepAt, flights } = setUp();
  stream(0, 3);
  send(3000, ON_GROUND);
  sweepAt(5);
  expect(flights()).toMatchObject([{ finished: true }]);
});

test('each take-off starts a flight of its own', () => {
  const { stream, flights } = setUp();
  stream(0, 2);
  stream(2, 5, ON_GROUND);
  stream(5, 7);
  expect(flights().map(secondsOf)).toEqual([
    [0, 1],
    [5, 6],
  ]);
});

test('a link gap of minutes does not split a flight', () => {
  const { stream, sweepAt, flights } = setUp();
  stream(0, 2);
  sweepAt(299);
  stream(299, 301);
  expect(flights().map(secondsOf)).toEqual([[0, 1, 299, 300]]);
});

test('a flight whose drone never comes back closes after 5 minutes, at its last sample', () => {
  const { stream, sweepAt, flights } = setUp();
  stream(0, 2);
  sweepAt(5 * MINUTE_S + 1);
  expect(flights()).toMatchObject([{ finished: false }]);
  sweepAt(5 * MINUTE_S + 2);
  expect(flights()).toMatchObject([{ finished: true, endedAtMs: START_MS + 1900 }]);
});

test('a flight taken up after a restart goes on, unless the gap was over 5 minutes', () => {
  const before = setUp();
  before.stream(0, 3);
  const [open] = before.flights();

  const soon = setUp();
  soon.segmenter.resume({ ...open, id: 'resumed' });
  soon.stream(30, 32);
  expect(soon.flights()).toMatchObject([{ id: 'resumed', finished: false }]);
  expect(soon.flights()[0].distanceM).toBeCloseTo(31 * 11.12, 0);

  const late = setUp();
  late.segmenter.resume({ ...open, id: 'resumed' });
  late.stream(400, 402);
  expect(late.flights()).toMatchObject([{ id: 'resumed', finished: true }, { finished: false }]);
});

test.each([0, 500])('a position of %d is no fix: no point and no distance', (value) => {
  const { stream, flights } = setUp();
  stream(0, 2, { lat: value, lon: value });
  stream(2, 3);
  stream(3, 5, { lat: value, lon: value });
  expect(flights()).toMatchObject([{ startedAtMs: START_MS, distanceM: 0 }]);
  expect(secondsOf(flights()[0])).toEqual([2]);
});

test('crossing the antimeridian adds metres, not a trip round the world', () => {
  const { send, flights } = setUp();
  send(0, { lat: -16.8, lon: 179.9999 });
  send(1000, { lat: -16.8, lon: -179.9999 });
  expect(flights()[0].distanceM).toBeCloseTo(21.3, 1);
});

describe('real flight logs', () => {
  test.for([
    ['dji-phantom4pro-1', 243.0, 64.5, 121.45],
    ['dji-phantom4pro-2', 230.8, 55.8, 897.21],
    ['dji-inspire1pro-1', 156.0, 26.6, 215.58],
    ['dji-matrice200-1', 157.0, 26.2, 458.3],
  ])('%s gives one flight with its figures', ([name, durationS, maxAltM, expectedM], { skip }) => {
    const folder = process.env.FLIGHT_LOGS_DIR;
    skip(!folder, 'set FLIGHT_LOGS_DIR to a folder of recorded flights');
    const { send, sweepAt, flights } = setUp();
    const lines = readFileSync(join(folder, `${name}.jsonl`), 'utf8')
      .trim()
      .split('\n');
    for (const { t, ...sample } of lines.map((line) => JSON.parse(line))) send(t, sample);
    sweepAt(60 * MINUTE_S);

    expect(flights()).toMatchObject([{ finished: true, maxAltM }]);
    const [flight] = flights();
    expect((flight.endedAtMs - flight.startedAtMs) / 1000).toBeCloseTo(durationS, 0);
    expect(Math.abs(flight.points.length - durationS)).toBeLessThanOrEqual(2);
    expect(Math.abs(flight.distanceM / expectedM - 1)).toBeLessThan(0.02);
  });
});
