import { afterEach, expect, test, vi } from 'vitest';
import { dayOf, instantsOf } from './days';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Pacific/Auckland', '2026-05-04', '2026-05-03T12:00:00.000Z', '2026-05-04T11:59:59.999Z'],
  // The clocks go back: 25 hours.
  ['Europe/Berlin', '2026-10-25', '2026-10-24T22:00:00.000Z', '2026-10-25T22:59:59.999Z'],
  // The clocks skip midnight: 23 hours, from 01:00.
  ['America/Santiago', '2026-09-06', '2026-09-06T04:00:00.000Z', '2026-09-07T02:59:59.999Z'],
])('in %s, %s is one whole day', (timeZone, day, from, to) => {
  vi.stubEnv('TZ', timeZone);
  expect(instantsOf({ first: day, last: day })).toEqual({ from, to });
  expect([from, to].map((instant) => dayOf(new Date(instant)))).toEqual([day, day]);
});
