import { readFileSync } from 'node:fs';
import { createDatabase, query, startStack } from '@remote-drone/test-stack';
import { expect, it, onTestFinished } from 'vitest';
import { refresh, REFUSED, works } from './auth/testing/calls';

const DUMP = readFileSync(`${import.meta.dirname}/testing/first-format.sql`, 'utf8');
// The tokens of the one sign-in in the dump.
const ACCESS_TOKEN = '-l2odvzWgZ-QWthkzgPv0kYrylsXXxhhj7N4Q6XUO-8';
const REFRESH_TOKEN = 'RT2SsLE6m3_s9tgQHCGM6HGisQHzOn8Yr9AaqktbSog';

it('opens a database of the first format whole', async () => {
  const url = await createDatabase(process.env.TEST_POSTGRES_URL);
  await query(url, DUMP);
  const stack = await startStack({ env: { DATABASE_URL: url } });
  onTestFinished(() => stack.stop());
  const get = async (path) => (await stack.api(path, { token: ACCESS_TOKEN })).body;

  expect(await get('/me')).toMatchObject({
    email: 'operator@example.test',
    displayName: 'First Operator',
    orgName: 'Survey Team',
    role: 'operator',
    units: 'imperial',
    deletionRequestedAt: '2027-01-06T12:48:02.815Z',
  });

  const [drone] = await get('/drones');
  expect(drone).toMatchObject({ serial: 'SIM-0001', make: 'DJI', lastTelemetry: { lat: 52.4735 } });
  expect(await get(`/drones/${drone.id}/control-sessions`)).toMatchObject([
    {
      userName: 'First Operator',
      startedAt: '2027-01-06T12:47:48.835Z',
      endedAt: '2027-01-06T12:47:55.171Z',
      endReason: 'released',
    },
  ]);

  const [flight] = await get('/flights');
  expect(flight).toMatchObject({
    droneId: drone.id,
    durationS: 30,
    maxAltM: 10.05,
    startPlaceName: 'Tempelhof',
    pointCount: 30,
  });
  const points = await get(`/flights/${flight.id}/points`);
  expect(points).toHaveLength(30);
  expect(points[1]).toMatchObject({ ts: '2027-01-06T12:47:30.830Z', lon: 13.4035, altAgl: 3.14 });

  // This provider never issued the stored token. Its refusal ends the sign-in, which shows that
  // the refresh token was still recognised and the provider's still decrypted.
  expect(await refresh(stack, REFRESH_TOKEN)).toMatchObject(REFUSED);
  expect(await works(stack, ACCESS_TOKEN)).toBe(false);
});
