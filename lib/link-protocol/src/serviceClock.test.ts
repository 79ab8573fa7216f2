import { expect, test } from 'vitest';
import { ServiceClock } from './serviceClock';

const OFFSET_MS = 1_900_000_000_000;

/** All the delay is on the way back, so the estimate is behind by half the round trip. */
function sample(clock, atMs, roundTripMs, offsetMs = OFFSET_MS) {
  clock.addSample(atMs, atMs + roundTripMs, atMs + offsetMs);
}
const errorOf = (clock) => OFFSET_MS - clock.at(0).serviceMs;

test('without a sample there is no service time', () => {
  expect(new ServiceClock().at(5)).toEqual({ monotonicMs: 5, serviceMs: null, precise: false });
});

test('the fastest sample of the last 30 s counts', () => {
  const clock = new ServiceClock();
  sample(clock, 0, 20);
  sample(clock, 25_000, 400);
  expect(errorOf(clock)).toBe(10);
  sample(clock, 31_000, 600);
  expect(errorOf(clock)).toBe(200);
  expect(clock.at(0).precise).toBe(false);
});

test('a session keeps its precise sample through any number of slow ones', () => {
  const clock = new ServiceClock();
  sample(clock, 0, 300);
  clock.inSession = true;
  sample(clock, 60_000, 301);
  expect(errorOf(clock)).toBe(150);
  expect(clock.at(0).precise).toBe(true);
});

test('a sample that contradicts a faster one exposes an unannounced sleep', () => {
  const clock = new ServiceClock();
  sample(clock, 0, 2, OFFSET_MS - 60_000);
  sample(clock, 5_000, 100);
  expect(errorOf(clock)).toBe(50);
});
