import { describe, expect, test } from 'vitest';
import {
  ask,
  caughtUp,
  command,
  ENABLED,
  records,
  scene,
  scriptedDrone,
  stackForThisFile,
  takeControl,
} from './testing/scripted';

const stack = stackForThisFile();
const LOST = { state: 'lost', endReason: 'linkLost' } as const;
const RECLAIMED = { state: 'ended', endReason: 'reclaimed' } as const;

describe.concurrent('a session', () => {
  test('is asked of the gate, relayed both ways, released and recorded', async () => {
    const { user, operator, drone, controller, droneId } = await scene(stack());
    const sessionId = await takeControl(operator, drone);
    expect(controller.received('control:request')).toEqual([
      { sessionId, ts: expect.any(String), operator: { id: user.id, displayName: user.name } },
    ]);
    expect(await operator.next('drone:status', { controlOwner: 'remote' })).toMatchObject({
      controllingUserId: user.id,
      controllingUserName: 'First Operator',
    });

    const sent = command(sessionId, 1);
    operator.emit('control:cmd', sent);
    expect(await controller.next('control:cmd')).toEqual(sent);
    const ack = { sessionId, seq: 1, applied: true, doing: 'sticks' } as const;
    controller.emit('control:ack', ack);
    expect(await operator.next('control:ack')).toEqual(ack);

    operator.emit('control:release', { sessionId });
    await controller.next('control:release', { sessionId, reason: 'released' });
    await operator.next('control:state', { state: 'ended', endReason: 'released' });
    expect(operator.received('drone:status').at(-1)).toMatchObject({ controlOwner: 'pic' });
    const instant = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);
    expect(await records(user, droneId)).toEqual([
      {
        id: sessionId,
        droneId,
        userId: user.id,
        userName: 'First Operator',
        state: 'ended',
        endReason: 'released',
        detail: null,
        startedAt: instant,
        endedAt: instant,
      },
    ]);
  });

  test('takes commands and releases only from its own socket, and only while active', async () => {
    const { user, operator, controller, droneId } = await scene(stack());
    const otherDevice = await stack().connectOperator(user);
    const { sessionId } = await ask(operator, droneId);
    operator.emit('control:cmd', command(sessionId, 1));
    await caughtUp(operator);
    controller.emit('control:state', { sessionId, state: 'active' });
    await operator.next('control:state', { state: 'active' });

    otherDevice.emit('control:cmd', command(sessionId, 2));
    otherDevice.emit('control:release', { sessionId });
    await otherDevice.next('refused', { error: 'no_session' });
    await caughtUp(otherDevice);
    operator.emit('control:cmd', command(sessionId, 3));
    operator.emit('control:release', { sessionId });
    operator.emit('control:cmd', command(sessionId, 4));
    await caughtUp(operator, controller);
    expect(controller.received('control:cmd').map(({ seq }) => seq)).toEqual([3]);
  });

  test('passes on a hold and a release that a disconnect follows at once', async () => {
    const { user, drone, controller, droneId } = await scene(stack());
    const proxy = await stack().startProxy();
    const operator = await stack().connectOperator(user, { via: proxy.url });
    const sessionId = await takeControl(operator, drone);
    // The stall makes all three arrive in one read.
    proxy.stall('up');
    operator.emit('control:cmd', command(sessionId, 1, { kind: 'hold' }));
    operator.emit('control:release', { sessionId }).disconnect();
    await caughtUp(controller);
    proxy.restore();
    await controller.next('control:release');
    expect(controller.received('control:cmd')).toMatchObject([{ kind: 'hold' }]);
    expect(await records(user, droneId)).toMatchObject([{ endReason: 'released' }]);
  });

  test('goes to one of several who ask at once, and the others learn why not', async () => {
    const { user, operator, controller, droneId } = await scene(stack());
    const colleague = await stack().signIn({ organisation: user.organisation, name: 'Colleague' });
    const rivals = [colleague, user].map((rival) => stack().connectOperator(rival));
    const sockets = [operator, ...(await Promise.all(rivals))];
    const answers = await Promise.all(sockets.map((socket) => ask(socket, droneId)));

    expect(answers.map(({ state }) => state).sort()).toEqual(['denied', 'denied', 'requesting']);
    for (const { detail } of answers.filter(({ state }) => state === 'denied')) {
      expect(detail).toMatch(/(First Operator|Colleague) has control|another device/);
    }
    await caughtUp(controller);
    expect(controller.received('control:request')).toHaveLength(1);
    expect(await records(user, droneId)).toHaveLength(3);
  });

  test("is lost with the operator's socket, and a new request works after a reload", async () => {
    const { user, operator, drone, controller, droneId } = await scene(stack());
    const sessionId = await takeControl(operator, drone);
    operator.disconnect();
    await controller.next('control:release', { sessionId, reason: 'linkLost' });
    await takeControl(await stack().connectOperator(user), drone);
    expect(await records(user, droneId)).toMatchObject([{ state: 'active', endedAt: null }, LOST]);
  });

  test("is lost with the controller's socket", async () => {
    const { operator, drone, controller } = await scene(stack());
    await takeControl(operator, drone);
    controller.disconnect();
    await operator.next('control:state', LOST);
    await operator.next('drone:status', { online: false, controlOwner: 'none' });
  });

  test('is lost when telemetry stops, and a new request is denied as stale', async () => {
    const { operator, drone, controller, droneId } = await scene(stack());
    const sessionId = await takeControl(operator, drone);
    drone.silence();
    await operator.next('control:state', LOST);
    await controller.next('control:release', { sessionId });
    expect(await ask(operator, droneId)).toMatchObject({ detail: 'Telemetry is stale' });
  });

  test.for([LOST, RECLAIMED])('ends as $endReason when the gate says so', async (ending) => {
    const { user, operator, drone, controller, droneId } = await scene(stack());
    const sessionId = await takeControl(operator, drone);
    controller.emit('control:state', { sessionId, ...ending, detail: 'On site' });
    await operator.next('control:state', { ...ending, detail: 'On site' });
    expect(await records(user, droneId)).toMatchObject([{ ...ending, detail: 'On site' }]);
  });
});

describe.concurrent('a request', () => {
  test('times out unanswered, and a late grant is released', async () => {
    const { user, operator, controller, droneId } = await scene(stack());
    const { sessionId } = await ask(operator, droneId);
    await operator.next('control:state', { state: 'ended', endReason: 'timeout' });
    await controller.next('control:release', { sessionId });
    controller.emit('control:state', { sessionId, state: 'active' });
    await controller.next('control:release', { sessionId });
    await caughtUp(operator);
    expect(operator.received('control:state').at(-1)).toMatchObject({ endReason: 'timeout' });
    expect(await records(user, droneId)).toMatchObject([{ endReason: 'timeout' }]);
  });

  test('is denied with the reason, by the gate or the service, and stays on record', async () => {
    const { user, operator, controller, droneId } = await scene(stack());
    const supervisor = await stack().signIn({ organisation: user.organisation, supervisor: true });
    const { sessionId } = await ask(operator, droneId);
    controller.emit('control:state', { sessionId, state: 'denied', detail: 'Too windy' });
    const answers = [await operator.next('control:state', { state: 'denied' })];
    answers.push(await ask(await stack().connectOperator(supervisor), droneId));
    controller.emit('drone:state', { ...ENABLED, remoteEnabled: false });
    await caughtUp(controller);
    answers.push(await ask(operator, droneId));
    controller.disconnect();
    await operator.next('drone:status', { online: false });
    answers.push(await ask(operator, droneId));

    const denials = [/Too windy/, /Supervisors/, /not enabled/, /offline/].map((reason) => ({
      state: 'denied',
      endReason: 'denied',
      detail: expect.stringMatching(reason),
    }));
    expect(answers).toMatchObject(denials);
    expect(await records(supervisor, droneId)).toMatchObject(denials.toReversed());
    expect(controller.received('control:request')).toHaveLength(1);
  });

  test('needs neither a subscription nor a requestId', async () => {
    const { user, droneId } = await scene(stack());
    const operator = await stack().connectOperator(user);
    operator.emit('control:request', { droneId });
    expect(await operator.next('control:state')).toEqual({
      sessionId: expect.any(String),
      droneId,
      state: 'requesting',
    });
  });
});

describe.concurrent('the record', () => {
  test("changes after its end only for a reclaim from the session's own drone", async () => {
    const { pilot, user, operator, drone, controller, droneId } = await scene(stack());
    const other = await scriptedDrone(stack(), pilot, { serial: 'SN-2' });
    const sessionId = await takeControl(operator, drone);
    operator.disconnect();
    await controller.next('control:release');
    const [lost] = await records(user, droneId);

    controller.emit('control:state', { sessionId, state: 'ended', endReason: 'released' });
    other.controller.emit('control:state', { sessionId, ...RECLAIMED });
    await caughtUp(controller, other.controller);
    expect(await records(user, droneId)).toEqual([{ ...lost, ...LOST }]);

    controller.emit('control:state', { sessionId, ...RECLAIMED, detail: 'Button' });
    await caughtUp(controller);
    expect(await records(user, droneId)).toEqual([{ ...lost, ...RECLAIMED, detail: 'Button' }]);
  });

  test('can be read by time, and refuses a malformed one', async () => {
    const { user, operator, droneId } = await scene(stack());
    await ask(operator, droneId);
    const [{ startedAt }] = await records(user, droneId);
    const around = (ms: number) => new Date(Date.parse(startedAt) + ms).toISOString();
    expect(await records(user, droneId, `?from=${startedAt}&to=${startedAt}`)).toHaveLength(1);
    expect(await records(user, droneId, `?from=${around(1)}`)).toEqual([]);
    expect(await records(user, droneId, `?to=${around(-1)}`)).toEqual([]);
    expect(await records(user, droneId, '?from=today')).toMatchObject({ error: 'invalid_request' });
  });
});

test("another organisation's drone cannot be seen, watched or asked for", async () => {
  const { user, operator, drone, controller, droneId } = await scene(stack());
  const stranger = await stack().signIn();
  const outsider = await stack().connectOperator(stranger);
  const twin = await scriptedDrone(stack(), stranger);
  expect(twin.droneId).not.toBe(droneId);

  outsider.emit('telemetry:subscribe', { droneId });
  await outsider.next('refused', { error: 'not_found' });
  const { state, detail } = await ask(outsider, 'no-such-drone');
  expect(await ask(outsider, droneId)).toMatchObject({ state, detail });
  const sessionId = await takeControl(operator, drone);
  outsider.emit('control:cmd', command(sessionId, 1));
  twin.controller.emit('control:state', { sessionId, ...RECLAIMED });
  await caughtUp(twin.controller, outsider, controller);

  expect(controller.received('control:cmd')).toEqual([]);
  expect(outsider.received('telemetry')).toEqual([]);
  expect(outsider.received('drone:status').filter(({ id }) => id !== twin.droneId)).toEqual([]);
  expect((await stranger.api(`/drones/${droneId}/control-sessions`)).status).toBe(404);
  expect(await records(user, droneId)).toMatchObject([{ state: 'active' }]);
});
