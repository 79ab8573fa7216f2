import { waitFor } from '@remote-drone/test-stack';
import { describe, expect, test, type TestContext } from 'vitest';
import { startApp, startKit } from './testing/realParts';
import {
  caughtUp,
  listedDrones,
  records,
  sample,
  scene,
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
