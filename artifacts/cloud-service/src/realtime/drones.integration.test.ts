import { waitFor } from '@remote-drone/test-stack';
import { describe, expect, test } from 'vitest';
import {
  caughtUp,
  closed,
  ENABLED,
  greet,
  HELLO,
  listedDrones,
  sample,
  scene,
  scriptedDrone,
  stackForThisFile,
  takeControl,
} from './testing/scripted';

const stack = stackForThisFile();
const secondsFromNow = (seconds: number) => new Date(Date.now() + seconds * 1000).toISOString();

async function silentDrone() {
  const user = await stack().signIn();
  const controller = await stack().connectController(user);
  const droneId = await greet(controller);
  const operator = await stack().connectOperator(user);
  operator.emit('telemetry:subscribe', { droneId });
  await operator.next('drone:status');
  return { user, controller, droneId, operator };
}

describe.concurrent('hello', () => {
  test('announces a new drone, and keeps the messages right behind it in order', async () => {
    const user = await stack().signIn();
    const operator = await stack().connectOperator(user);
    const controller = await stack().connectController(user);
    const greeted = greet(controller);
    controller.emit('drone:state', { ...ENABLED, videoAvailable: true });
    controller.emit('drone:state', ENABLED);
    controller.emit('telemetry', sample({ altAgl: 7 }));

    expect(await operator.next('drone:status', { online: true })).toEqual({
      ...HELLO,
      ...ENABLED,
      id: await greeted,
      orgId: user.orgId,
      online: true,
      controlOwner: 'pic',
      controllingUserId: null,
      lastSeenAt: expect.any(String),
      lastTelemetry: expect.objectContaining({ altAgl: 7 }),
    });
    const videoFlags = operator.received('drone:status').map((status) => status.videoAvailable);
    expect(videoFlags).toEqual([false, true, false, false]);
  });

  test('comes first, and once', async () => {
    const controller = await stack().connectController(await stack().signIn());
    controller.emit('telemetry', sample());
    await controller.next('refused', { event: 'telemetry', error: 'hello_required' });
    await expect(greet(controller, { name: ' ' })).rejects.toThrow(/^name: /);
    await greet(controller);
    await expect(greet(controller, { serial: 'SN-2' })).rejects.toThrow('already speaks');
  });

  test('finds a known serial again, and takes its new name as plain text', async () => {
    const { user, controller, droneId } = await silentDrone();
    controller.disconnect();
    const name = `<b>'; drop table drones; --" \\ 屋根 🚁`;
    expect(await greet(await stack().connectController(user), { name })).toBe(droneId);
    expect(await listedDrones(user)).toMatchObject([{ id: droneId, name }]);
  });

  test('from two controllers at once makes one drone', async () => {
    const user = await stack().signIn();
    const controllers = await Promise.all([1, 2].map(() => stack().connectController(user)));
    const [first, second] = await Promise.all(controllers.map((socket) => greet(socket)));
    expect(first).toBe(second);
    expect(await listedDrones(user)).toHaveLength(1);
    await waitFor(() => controllers.filter(({ connected }) => connected).length === 1);
  });

  test("is refused while another user's controller has the drone", async () => {
    const { user, operator, drone, controller } = await scene(stack());
    const second = await stack().connectController(user);
    await expect(greet(second, { name: 'Renamed' })).rejects.toThrow("Another user's controller");
    expect(await listedDrones(user)).toMatchObject([{ name: HELLO.name, online: true }]);
    await takeControl(operator, drone);

    controller.disconnect();
    await operator.next('drone:status', { online: false });
    expect(await greet(second)).toBe(drone.droneId);
  });

  test("replaces the same user's controller, and ends the session that it granted", async () => {
    const { pilot, operator, drone, controller } = await scene(stack());
    const sessionId = await takeControl(operator, drone);
    const successor = await scriptedDrone(stack(), pilot);
    await closed(controller);
    expect(controller.received('control:release')).toMatchObject([{ sessionId }]);
    expect(controller.received('drone:replaced')).toHaveLength(1);
    await operator.next('control:state', { sessionId, state: 'lost' });
    await takeControl(operator, successor);
  });
});

describe.concurrent('telemetry', () => {
  test('reaches a subscriber once, with stand-ins for unknown turned into null', async () => {
    const { user, controller, droneId, operator } = await silentDrone();
    const bystander = await stack().connectOperator(user);
    operator.emit('telemetry:subscribe', { droneId });
    await caughtUp(operator);
    controller.emit('telemetry', sample({ lat: 500, lon: 500, heading: -90 }));
    await caughtUp(controller);
    operator.emit('telemetry:unsubscribe', { droneId });
    await caughtUp(operator);
    controller.emit('telemetry', sample());
    await caughtUp(controller, operator, bystander);

    expect(operator.received('telemetry')).toMatchObject([
      { droneId, lat: null, lon: null, heading: 270, altAgl: 30, gpsSats: null },
    ]);
    expect(bystander.received('telemetry')).toEqual([]);
  });

  test('from the future, or older than the last, is refused and hides nothing', async () => {
    const { controller, operator } = await silentDrone();
    for (const [altAgl, seconds] of [-3, 30, -4, 0].entries()) {
      controller.emit('telemetry', sample({ altAgl, ts: secondsFromNow(seconds) }));
    }
    await operator.next('telemetry', { altAgl: 3 });
    await caughtUp(controller);
    expect(operator.received('telemetry')).toMatchObject([{ altAgl: 0 }, { altAgl: 3 }]);
    expect(controller.received('refused')).toMatchObject(Array(2).fill({ error: 'wrong_time' }));
  });

  test('keeps a drone online until it is 10 s old, by its ts', async () => {
    const { controller, operator } = await silentDrone();
    controller.emit('telemetry', sample({ ts: secondsFromNow(-11) }));
    await operator.next('telemetry');
    expect(operator.received('drone:status')).toMatchObject([{ online: false }]);

    controller.emit('telemetry', sample({ ts: secondsFromNow(-7) }));
    await operator.next('drone:status', { online: true, controlOwner: 'pic' });
    await operator.next('drone:status', { online: false, controlOwner: 'none' });
    expect(controller.connected).toBe(true);
  });

  test('skips ahead for a watcher on a slow link, and reaches the others in full', async () => {
    const { user, controller, droneId, operator: fast } = await silentDrone();
    const proxy = await stack().startProxy();
    const slow = await stack().connectOperator(user, { via: proxy.url });
    slow.emit('telemetry:subscribe', { droneId });
    controller.emit('telemetry', sample({ altAgl: 0 }));
    await slow.next('drone:status', { online: true });
    // A sample is about 300 bytes, so this carries half of them.
    proxy.throttle(1_500, 'down');

    let sent = 0;
    const timer = setInterval(() => controller.emit('telemetry', sample({ altAgl: ++sent })), 100);
    await waitFor(() => sent >= 60).finally(() => clearInterval(timer));
    for (const watcher of [slow, fast]) await watcher.next('telemetry', { altAgl: sent });

    const heights = slow.received('telemetry').map(({ altAgl }) => Number(altAgl));
    expect(heights).toEqual(heights.toSorted((a, b) => a - b));
    expect(heights.length).toBeLessThan(sent * 0.8);
    expect(fast.received('telemetry').length).toBeGreaterThan(heights.length);
  });
});
