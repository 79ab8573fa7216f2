import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  connectScriptedDrone,
  startPostgres,
  startStack,
  waitFor,
  waitForFlights,
} from '@remote-drone/test-stack';

const METRES_A_SECOND = 11.12;
const ON_POSTGRES = process.env.TEST_DATABASE === 'postgres';

let postgres, stack;

// A server of its own, because one test takes it away.
beforeAll(async () => {
  if (ON_POSTGRES) postgres = await startPostgres();
  stack = await startStack({ env: { DATABASE_URL: postgres?.url } });
});
afterAll(async () => {
  await stack.stop();
  await postgres?.close();
});

/** A flight due north that began some seconds ago, told to the service a leg at a time. */
async function beginFlight(agoS = 100) {
  const pilot = await stack.signIn();
  const startMs = Date.now() - agoS * 1000;
  let drone = await connectScriptedDrone(stack, pilot);
  return {
    pilot,
    async fly(fromS, toS) {
      const northwards = (second) => ({ lat: 46.02 + (fromS + second) / 1e4 });
      drone.fly(startMs + fromS * 1000, toS - fromS, northwards);
      await drone.delivered();
    },
    land: (atS) => drone.land(startMs + atS * 1000),
    async reconnect() {
      drone = await connectScriptedDrone(stack, pilot);
    },
  };
}

/** Flights are saved in order, so once a later one is listed, all before it is stored. */
async function waitUntilStored() {
  const later = await beginFlight();
  await later.fly(0, 2);
  later.land(2);
  await waitForFlights(later.pilot, 1);
}

async function expectOneFlight(pilot, { durationS, pointCount }) {
  const flights = await waitForFlights(pilot, 1);
  expect(flights).toMatchObject([{ durationS, pointCount, startPlaceName: 'Zermatt' }]);
  expect(flights[0].distanceM).toBeCloseTo(durationS * METRES_A_SECOND, 0);
  expect((await pilot.api(`/flights/${flights[0].id}/points`)).body).toHaveLength(pointCount);
}

test('a flight survives a crash and a restart, or closes if its drone is long gone', async () => {
  const abandoned = await beginFlight(600);
  await abandoned.fly(0, 10);
  const flight = await beginFlight();
  await flight.fly(0, 10);
  await waitUntilStored();
  expect((await flight.pilot.api('/flights')).body).toEqual([]);
  await stack.service.kill();
  await stack.service.start();

  await flight.reconnect();
  await flight.fly(30, 40);
  await stack.service.restart();

  await flight.reconnect();
  await flight.fly(60, 70);
  flight.land(70);
  await expectOneFlight(flight.pilot, { durationS: 69, pointCount: 30 });
  await expectOneFlight(abandoned.pilot, { durationS: 9, pointCount: 10 });
});

test.runIf(ON_POSTGRES)('nothing is lost while the database is down', async () => {
  const flight = await beginFlight();
  await flight.fly(0, 10);

  const logStart = stack.service.output.length;
  await postgres.stop();
  await flight.fly(10, 20);
  await waitFor(() => stack.service.output.includes('a write waits for the database', logStart));
  await flight.fly(20, 30);
  flight.land(30);
  await postgres.start();

  await waitFor(async () => (await flight.pilot.api('/flights')).status === 200);
  await expectOneFlight(flight.pilot, { durationS: 29, pointCount: 30 });
});
