import { join } from 'node:path';
import {
  requestControl,
  newPerson,
  request,
  startStack,
  submitSignInForm,
  waitFor,
  type Stack,
} from '@remote-drone/test-stack';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { takeControl } from './testing/remotePilot';

let stack: Stack;
beforeAll(async () => void (stack = await startStack()));
afterAll(() => stack.stop());

async function connected(options?: Parameters<Stack['startSimulator']>[1]) {
  const user = await stack.signIn();
  const simulator = await stack.startSimulator(user, options);
  const operator = await stack.connectOperator(user);
  operator.emit('telemetry:subscribe', { droneId: simulator.droneId });
  await operator.next('telemetry');
  const doing = (what: string) =>
    waitFor(async () => (await simulator.state()).doing === what, what);
  return { user, simulator, operator, doing };
}

// Side by side, because each mostly waits for its aircraft.
describe.concurrent('in the air', () => {
  async function flying(via?: string) {
    const rig = await connected({ via });
    await rig.simulator.hover();
    const pilot = await takeControl(rig.operator, rig.simulator.droneId, { pitch: 1 });
    await waitFor(async () => (await rig.simulator.state()).telemetry.hSpeed! > 5);
    return { ...rig, pilot };
  }

  test('Return Home goes on through neutral and brushed sticks, and Hold stops it', async () => {
    const { simulator, operator, pilot, doing } = await flying();
    expect(await simulator.state()).toMatchObject({ owner: 'remote', sticks: { pitch: 1 } });
    pilot.input = { kind: 'rth' };
    await doing('rth');

    for (const pitch of [0, 0.1]) {
      pilot.input = { pitch };
      const seq = pilot.seq + 3;
      await waitFor(() =>
        operator.received('control:ack').some((ack) => ack.seq > seq && ack.applied),
      );
      await doing('rth');
    }
    pilot.input = { kind: 'hold' };
    await doing('hold');

    const commands = await simulator.commands();
    expect(commands.map(({ seq }) => seq)).toEqual(commands.map((_, index) => index + 1));
    expect(commands).toContainEqual(
      expect.objectContaining({ kind: 'rth', applied: true, receivedAt: expect.any(Number) }),
    );
    await simulator.stop();
  });

  test('P4: Reclaim acts at once with no network, and is on record once it is back', async () => {
    const proxy = await stack.startProxy();
    const { user, simulator, operator } = await flying(proxy.url);
    proxy.stall('up');
    await simulator.act('reclaim');
    expect(await simulator.state()).toMatchObject({
      owner: 'pic',
      doing: 'hold',
      sticks: { pitch: 0 },
    });
    const heard = (await simulator.commands()).length;

    await waitFor(async () => (await simulator.state()).telemetry.hSpeed === 0);
    proxy.restore();
    await operator.next('drone:status', { reclaimed: true, remoteEnabled: false });
    expect((await simulator.commands()).slice(heard).filter(({ applied }) => applied)).toEqual([]);
    await waitFor(async () => {
      const path = `/drones/${simulator.droneId}/control-sessions`;
      const [newest] = (await user.api<{ endReason: string }[]>(path)).body;
      return newest.endReason === 'reclaimed';
    });
    await simulator.stop();
  });

  test.each([
    { action: 'low-battery', doing: 'failsafe', detail: /failsafe/ },
    { action: 'land', doing: 'land', detail: /pilot/ },
  ] as const)('P7: $action ends the session, and runs to the ground', async (expected) => {
    const { simulator, operator } = await flying();
    await simulator.act(expected.action);
    const { detail } = await operator.next('control:state', { endReason: 'reclaimed' });
    expect(detail).toMatch(expected.detail);
    expect(await simulator.state()).toMatchObject({ owner: 'pic', doing: expected.doing });
    await waitFor(async () => !(await simulator.state()).telemetry.isFlying, 'touchdown', 40_000);
    await simulator.stop();
  });
});

test('requests are denied, ignored and allowed as the console says', async () => {
  const { simulator, operator } = await connected();
  const ask = () => requestControl(operator, simulator.droneId);
  await simulator.act('enable');
  await operator.next('drone:status', { remoteEnabled: true });
  await simulator.act('deny');
  expect(await ask()).toMatchObject({ state: 'denied', detail: 'The pilot in command declined' });
  await simulator.act('ignore');
  expect(await ask()).toMatchObject({ state: 'ended', endReason: 'timeout' });
  await simulator.act('allow');
  expect(await ask()).toMatchObject({ state: 'active' });
  expect(await simulator.stop()).toBe(0);
});

test('the drone appears only once someone has signed in at the console', async () => {
  const person = newPerson();
  const user = await stack.signIn(person);
  const simulator = await stack.startSimulator();
  const signIn = async (answer: typeof person | 'cancel') => {
    const { headers } = await request(`${simulator.url}/sign-in`);
    await request(await submitSignInForm(headers.location!, answer));
    return (await request(`${simulator.url}/view`)).body;
  };

  expect(await signIn('cancel')).toMatchObject({
    signInProblem: expect.stringContaining('cancelled'),
  });
  expect((await user.api('/drones')).body).toEqual([]);
  expect(await signIn(person)).toMatchObject({ signInProblem: null });
  const id = await simulator.waitForDrone();
  expect((await user.api('/drones')).body).toMatchObject([{ id, remoteEnabled: false }]);
  await simulator.stop();
});

test.skipIf(!process.env.FLIGHT_LOGS_DIR)(
  'a replayed battery that reads 0% and 0 V is unknown (skipped unless FLIGHT_LOGS_DIR is set)',
  async () => {
    const user = await stack.signIn();
    const operator = await stack.connectOperator(user);
    operator.once('drone:status', ({ id }) =>
      operator.emit('telemetry:subscribe', { droneId: id }),
    );
    const args = ['--replay', join(process.env.FLIGHT_LOGS_DIR!, 'dji-matrice200-1.jsonl')];
    const simulator = await stack.startSimulator(user, { args });

    const charges = () => operator.received('telemetry').map(({ batteryPct }) => batteryPct);
    await waitFor(() => charges().some((pct) => pct !== null));
    expect(charges().filter((pct) => pct !== null && pct < 20)).toEqual([]);
    await simulator.stop();
  },
);
