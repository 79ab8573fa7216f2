import { startPostgres, startStack, waitFor, type Stack } from '@remote-drone/test-stack';
import { afterAll, beforeAll, describe, expect, test, type TestContext } from 'vitest';
import { startApp, startKit } from './testing/realParts';
import {
  ask,
  caughtUp,
  closed,
  command,
  greet,
  listedDrones,
  records,
  sample,
  scene,
  scriptedDrone,
  stackForThisFile,
  takeControl,
} from './testing/scripted';

const LOST = { state: 'lost', endReason: 'linkLost', endedAt: expect.any(String) };

describe('a stop in flight', () => {
  const stack = stackForThisFile();

  async function flight(context: TestContext) {
    const user = await stack().signIn();
    const site = await startKit(context, stack().url, user);
    const app = startApp(context, stack().url, user, site.droneId);
    await app.flyForward();
    return { ...site, user, app };
  }

  test('kill -9 of the service leaves nothing moving or open, and resumes nothing', async (context) => {
    const { user, app, orders, droneId } = await flight(context);
    await stack().service.kill();
    await expect.poll(() => orders.at(-1)).toEqual({ kind: 'handBack' });
    await waitFor(() => app.view().freshness !== 'fresh');

    await stack().service.start();
    expect((await records(user, droneId))[0]).toMatchObject(LOST);
    await waitFor(() => app.view().whoIsFlying === 'pic', 'live telemetry', 45_000);
    expect(app.view()).toMatchObject({ phase: 'idle', outcome: { state: 'lost' } });
    expect(orders.at(-1)).toEqual({ kind: 'handBack' });
  });

  test('kill -9 of the simulator ends the session, and its drone goes offline', async (context) => {
    const user = await stack().signIn();
    const simulator = await stack().startSimulator(user);
    await simulator.hover();
    const app = startApp(context, stack().url, user, simulator.droneId);
    await app.flyForward();
    await expect.poll(() => simulator.state()).toMatchObject({ owner: 'remote' });

    await simulator.kill();
    expect(await app.outcome()).toMatchObject({ state: 'lost' });
    expect((await records(user, simulator.droneId))[0]).toMatchObject(LOST);
    expect(await listedDrones(user)).toMatchObject([{ online: false, controlOwner: 'none' }]);
  });

  test('SIGTERM tells both ends and saves all, even with a dead link open', async () => {
    const { user, operator, drone, controller, droneId } = await scene(stack());
    const sessionId = await takeControl(operator, drone);
    const deadLink = await stack().startProxy();
    await stack().connectOperator(user, { via: deadLink.url });
    deadLink.blackHole();
    const reason = new Promise((resolve) => operator.on('disconnect', resolve));
    drone.silence();
    controller.emit('telemetry', sample({ altAgl: 77 }));
    await caughtUp(controller);

    expect(await stack().service.stop()).toBe(0);
    const stopped = { state: 'lost', detail: 'The service stopped' } as const;
    await operator.next('control:state', stopped);
    await controller.next('control:release', { sessionId });
    // After 'io server disconnect', a stock client would not come back.
    expect(await reason).toBe('transport close');

    await stack().service.start();
    expect(await records(user, droneId)).toMatchObject([stopped]);
    expect(await listedDrones(user)).toMatchObject([
      { online: false, lastTelemetry: { altAgl: 77 } },
    ]);
  });
});

// It needs a server of its own to stop, so one run is enough.
describe.runIf(process.env.TEST_DATABASE === 'postgres')('while PostgreSQL is down', () => {
  let postgres: Awaited<ReturnType<typeof startPostgres>>;
  let stack: Stack;
  beforeAll(async () => {
    postgres = await startPostgres();
    stack = await startStack({ env: { DATABASE_URL: postgres.url } });
  });
  afterAll(async () => {
    await stack?.stop();
    await postgres?.close();
  });

  test('flights go on and end, requests are denied, and the record catches up', async () => {
    const { pilot, user, operator, drone, controller, droneId } = await scene(stack);
    const second = await scriptedDrone(stack, pilot, { serial: 'SN-2' });
    const released = await takeControl(operator, drone);
    const reclaimed = await takeControl(operator, second);
    await postgres.stop();

    operator.emit('control:cmd', command(released, 1));
    await controller.next('control:cmd');
    operator.emit('control:release', { sessionId: released });
    await operator.next('control:state', { sessionId: released, endReason: 'released' });
    const reclaim = { sessionId: reclaimed, state: 'ended', endReason: 'reclaimed' } as const;
    second.controller.emit('control:state', reclaim);
    await operator.next('control:state', reclaim);
    const denial = { state: 'denied', detail: 'The hand-over cannot be recorded right now' };
    expect(await ask(operator, droneId)).toMatchObject(denial);

    const newcomer = await stack.connectController(pilot);
    await expect(greet(newcomer, { serial: 'SN-3' })).rejects.toThrow('cannot be recorded');
    const reconnected = await scriptedDrone(stack, pilot);
    await closed(controller);
    expect((await user.api(`/drones/${droneId}/control-sessions`)).status).toBe(503);

    await postgres.start();
    await expect
      .poll(() => records(user, droneId))
      .toMatchObject([denial, { id: released, endReason: 'released' }]);
    expect(await records(user, second.droneId)).toMatchObject([{ endReason: 'reclaimed' }]);
    await greet(newcomer, { serial: 'SN-3' });
    await takeControl(operator, reconnected);
  });
});
