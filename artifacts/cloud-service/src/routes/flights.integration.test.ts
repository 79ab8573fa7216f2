import { afterAll, beforeAll, expect, test } from 'vitest';
import { connectScriptedDrone, startStack, waitForFlights } from '@remote-drone/test-stack';

const DAY_MS = 86_400_000;
const FIRST_DAY_MS = Date.parse('2026-05-04T10:00:00.000Z');
const dayAt = (day) => new Date(FIRST_DAY_MS + day * DAY_MS).toISOString();

let stack, user, first, second, flights;

// Two drones that take off at the very same instant, on each of three days.
beforeAll(async () => {
  stack = await startStack();
  user = await stack.signIn();
  first = await connectScriptedDrone(stack, user, 'First');
  second = await connectScriptedDrone(stack, user, 'Second');
  for (const drone of [first, second]) {
    for (const day of [0, 1, 2]) {
      const startMs = Date.parse(dayAt(day));
      drone.fly(startMs, 11, (at) => ({ lat: 46.02 + at / 1e4, altAgl: at * 2, hSpeed: null }));
      drone.land(startMs + 11_000);
    }
  }
  flights = await waitForFlights(user, 6);
});
afterAll(() => stack.stop());

const list = async (query) => (await user.api(`/flights?${new URLSearchParams(query)}`)).body;

test('lists flights newest first, with their figures and start place', async () => {
  expect(flights.map((flight) => flight.startedAt)).toEqual([2, 2, 1, 1, 0, 0].map(dayAt));
  const [newest] = await list({ droneId: first.id });
  expect(newest).toEqual({
    id: expect.any(String),
    droneId: first.id,
    startedAt: '2026-05-06T10:00:00.000Z',
    endedAt: '2026-05-06T10:00:10.000Z',
    durationS: 10,
    maxAltM: 20,
    distanceM: expect.closeTo(111.2, 1),
    startPlaceName: 'Zermatt',
    pointCount: 11,
  });
  expect((await user.api(`/flights/${newest.id}`)).body).toEqual(newest);
});

test('gives the points oldest first, with unknown values as null', async () => {
  const { body: points } = await user.api(`/flights/${flights[0].id}/points`);
  expect(points.map((point) => point.altAgl)).toEqual([0, 2, 4, 6, 8, 10, 12, 14, 16, 18, 20]);
  expect(points[1]).toEqual({
    flightId: flights[0].id,
    ts: '2026-05-06T10:00:01.000Z',
    lat: 46.02 + 1 / 1e4,
    lon: 7.75,
    altAgl: 2,
    hSpeed: null,
    batteryPct: 90,
  });
});

test('filters by drone and by start time, both ends included', async () => {
  expect(await list({ droneId: second.id, from: dayAt(1) })).toMatchObject([
    { droneId: second.id, startedAt: dayAt(2) },
    { droneId: second.id, startedAt: dayAt(1) },
  ]);
  expect(await list({ from: dayAt(1), to: '2026-05-05T12:00:00+02:00' })).toEqual(
    flights.slice(2, 4),
  );
  expect(await list({ from: dayAt(3) })).toEqual([]);
});

test('pages without a gap or a repeat, even between flights that started together', async () => {
  const page = await list({ limit: 3 });
  const nextPage = await list({ limit: 3, before: page[2].id });
  expect([...page, ...nextPage]).toEqual(flights);
  expect(await list({ before: nextPage[2].id })).toEqual([]);
});

test('shows another organisation nothing', async () => {
  const outsider = await stack.signIn();
  const { id } = flights[0];
  expect((await outsider.api('/flights')).body).toEqual([]);
  for (const rest of [`/${id}`, `/${id}/points`, `?before=${id}`, `?droneId=${first.id}`]) {
    expect(await outsider.api(`/flights${rest}`)).toMatchObject({ status: 404 });
    expect(await stack.api(`/flights${rest}`)).toMatchObject({ status: 401 });
  }
});

test.each(['limit=0', 'limit=1001', 'limit=1.5', 'from=yesterday', 'to=0000-01-01T00:00:00Z'])(
  'refuses %s and names the field',
  async (query) => {
    const { status, body } = await user.api(`/flights?${query}`);
    expect(status).toBe(400);
    expect(body.message).toContain(query.split('=')[0]);
  },
);
