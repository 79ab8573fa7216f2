import {
  requestControl,
  startStack,
  waitFor,
  type Stack,
  type User,
} from '@remote-drone/test-stack';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { Controller } from './controller';
import { BenchAircraft } from './testing/benchAircraft';
import type { ControllerOptions } from './types';

// The service's clock is this machine's, whatever a test makes the controller believe.
const trueNow = Date.now;

let stack: Stack;
beforeAll(async () => void (stack = await startStack()));
afterAll(() => stack.stop());
afterEach(() => void vi.restoreAllMocks());

function newController(pilot: Pick<User, 'accessToken'>, options: Partial<ControllerOptions> = {}) {
  const aircraft = new BenchAircraft();
  const controller = new Controller({
    serviceUrl: stack.url,
    tokens: {
      current: () => pilot.accessToken,
      refresh: async () => {},
      subscribe: () => () => {},
    },
    identity: { serial: 'BENCH-1', name: 'Bench', make: 'DJI', model: 'Mavic 3' },
    aircraft,
    ...options,
  });
  onTestFinished(() => controller.dispose());
  controller.connect();
  return { controller, aircraft };
}

const droneIdOf = (controller: Controller) =>
  waitFor(() => 'droneId' in controller.status.connection && controller.status.connection.droneId);

async function watchedController(options?: Partial<ControllerOptions>) {
  const user = await stack.signIn();
  const { controller, aircraft } = newController(user, options);
  controller.setRemoteEnabled(true);
  const droneId = await droneIdOf(controller);
  const operator = await stack.connectOperator(user);
  operator.emit('telemetry:subscribe', { droneId });
  await operator.next('telemetry');

  /** How old each of the next ten samples is on arrival. */
  async function nextAges() {
    const ages: number[] = [];
    const note = ({ ts }: { ts: string }) => ages.push(trueNow() - Date.parse(ts));
    operator.on('telemetry', note);
    await waitFor(() => ages.length >= 10);
    operator.off('telemetry', note);
    return ages;
  }

  const request = () => requestControl(operator, droneId);

  async function takeControl() {
    const { sessionId } = await request();
    const sticks = { kind: 'sticks', throttle: 0, yaw: 0, pitch: 1, roll: 0 } as const;
    let seq = 0;
    const beat = setInterval(() => {
      const ts = new Date(trueNow()).toISOString();
      operator.emit('control:cmd', { ...sticks, sessionId, seq: ++seq, ts });
    }, 100);
    onTestFinished(() => clearInterval(beat));
  }

  return { controller, aircraft, operator, nextAges, request, takeControl };
}

test('a plain-text service is refused off loopback', () => {
  const options = { serviceUrl: 'http://drones.example.test' };
  expect(() => newController({ accessToken: 'unused' }, options)).toThrow('https://');
});

test('telemetry carries the time at which the aircraft took the sample', async () => {
  const { aircraft, nextAges } = await watchedController();
  aircraft.sampleAgeMs = 1_500;
  await nextAges();
  expect(Math.min(...(await nextAges()))).toBeGreaterThan(1_300);
});

test('a device clock that is 30 s fast and then steps by 60 s changes nothing', async () => {
  const wrongClock = vi.spyOn(Date, 'now').mockImplementation(() => trueNow() + 30_000);
  const { aircraft, nextAges, takeControl, controller } = await watchedController();
  await takeControl();
  wrongClock.mockImplementation(() => trueNow() - 30_000);
  aircraft.orders = [];

  for (const age of await nextAges()) expect(Math.abs(age)).toBeLessThan(2_000);
  expect(aircraft.orders).toContain('sticks');
  expect(controller.status.operatorName).toBe('First Operator');
});

test('after a sleep, waking takes the time anew', async () => {
  const { controller, nextAges } = await watchedController();
  const running = performance.now.bind(performance);
  vi.spyOn(performance, 'now').mockImplementation(() => running() + 60_000);
  controller.wake();
  for (const age of await nextAges()) expect(Math.abs(age)).toBeLessThan(2_000);
});

test('the PIC is told who has control, and why it ended', async () => {
  const { controller, aircraft, takeControl, operator } = await watchedController();
  await takeControl();
  await waitFor(() => aircraft.orders.includes('sticks'));
  expect(controller.status).toMatchObject({ operatorName: 'First Operator', handedBack: null });

  operator.close();
  await waitFor(() => controller.status.handedBack);
  expect(controller.status).toMatchObject({
    operatorName: null,
    handedBack: { operatorName: 'First Operator', endReason: 'linkLost' },
  });
  expect(aircraft.orders.at(-1)).toBe('handBack');
});

test('an order that the aircraft refuses is not acked, and ends the session', async () => {
  const { controller, aircraft, takeControl, operator } = await watchedController();
  aircraft.fault = new Error('Virtual sticks are unavailable');
  await takeControl();

  await operator.next('control:state', { state: 'lost' });
  expect(operator.received('control:ack').filter(({ applied }) => applied)).toEqual([]);
  expect(aircraft.orders).toEqual(['handBack']);
  expect(controller.status.aircraftFault).toBe('Virtual sticks are unavailable');
});

test('the app can deny a request for a reason of its own', async () => {
  const { request } = await watchedController({
    screenRequest: () => ({ deny: 'Crew on the pad' }),
  });
  expect(await request()).toMatchObject({ state: 'denied', detail: 'Crew on the pad' });
});

test('a replaced controller stays away until its PIC asks', async () => {
  const pilot = await stack.signIn();
  const first = newController(pilot).controller;
  await droneIdOf(first);
  const second = newController(pilot).controller;
  await waitFor(() => first.status.connection.state === 'replaced');

  // Longer than the first retry of a dropped link.
  await new Promise((resolve) => setTimeout(resolve, 1_500));
  expect(first.status.connection.state).toBe('replaced');
  expect(second.status.connection.state).toBe('connected');

  first.connect();
  await droneIdOf(first);
  await waitFor(() => second.status.connection.state === 'replaced');
});

test('a refused hello gives the reason, and is tried again', async () => {
  const pilot = await stack.signIn();
  const first = newController(pilot).controller;
  const droneId = await droneIdOf(first);
  const second = newController(await stack.signIn({ organisation: pilot.organisation })).controller;
  await expect
    .poll(() => second.status.connection)
    .toEqual({ state: 'retrying', problem: expect.stringMatching(/controller/i) });

  first.disconnect();
  expect(await droneIdOf(second)).toBe(droneId);
});
