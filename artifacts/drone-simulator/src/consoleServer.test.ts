import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { request } from '@remote-drone/test-stack';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { consoleApp } from './consoleServer';
import { Simulator } from './simulator';

let simulator: Simulator;
let server: Server;
let url: string;

beforeEach(async () => {
  // Nobody signs in, so the service is never called.
  simulator = new Simulator({
    serviceOrigin: 'https://drones.example.test',
    identity: { serial: 'A1', name: 'Simulator A1', make: 'DJI', model: 'Mavic 3' },
  });
  server = consoleApp(simulator).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterEach(() => {
  simulator.stop();
  server.close().closeAllConnections();
});

const post = (action: string, options = {}) =>
  request(`${url}/actions/${action}`, { method: 'POST', ...options });

test('the aircraft starts on the ground, with its pilot', async () => {
  expect((await request(`${url}/state`)).body).toMatchObject({
    droneId: null,
    owner: 'pic',
    doing: 'hold',
    sticks: { throttle: 0, yaw: 0, pitch: 0, roll: 0 },
    telemetry: { isFlying: false, altAgl: 0, batteryPct: 100 },
  });
  expect(simulator.controller.status.remoteEnabled).toBe(false);
});

test('a script and the console’s own page can act', async () => {
  expect((await post('enable')).status).toBe(200);
  expect(simulator.controller.status.remoteEnabled).toBe(true);
  expect((await post('disable', { headers: { origin: url } })).status).toBe(200);
  expect(simulator.controller.status.remoteEnabled).toBe(false);
});

test.each([
  { origin: 'https://other.example.test' },
  { origin: 'http://127.0.0.1:1' },
  { origin: 'null' },
  { host: 'other.example.test', origin: 'http://other.example.test' },
])('another page cannot (%o)', async (headers) => {
  expect((await post('enable', { headers })).status).toBe(403);
  expect(simulator.controller.status.remoteEnabled).toBe(false);
});

test('the battery can be set, and a spent one cannot take off', async () => {
  expect((await post('battery', { json: { pct: 3 } })).body).toMatchObject({
    telemetry: { batteryPct: 3 },
  });
  expect(await post('takeoff')).toMatchObject({ status: 409, body: { error: 'battery_low' } });
});

test.each([{ json: { pct: 101 } }, { json: { pct: '50' } }, { form: { pct: '50' } }, {}])(
  'a bad charge is refused and changes nothing (%o)',
  async (options) => {
    expect(await post('battery', options)).toMatchObject({
      status: 400,
      body: { error: 'invalid_request' },
    });
    expect(simulator.aircraft.readings.batteryPct).toBe(100);
  },
);

test.each(['hover', 'constructor'])(
  'the unknown action %s gets the list of actions',
  async (name) => {
    expect(await post(name)).toMatchObject({
      status: 404,
      body: { message: expect.stringContaining('takeoff') },
    });
  },
);

test('a sign-in that was not started here is refused', async () => {
  await request(`${url}/signed-in?code=abc&state=xyz`);
  expect((await request(`${url}/view`)).body).toMatchObject({
    signInProblem: expect.stringContaining('not started here'),
    link: { offer: 'sign-in' },
  });
});
