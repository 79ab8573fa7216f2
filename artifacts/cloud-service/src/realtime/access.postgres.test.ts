import { UNAUTHORIZED } from '@remote-drone/link-protocol';
import { waitFor, type User } from '@remote-drone/test-stack';
import { describe, expect, test } from 'vitest';
import {
  caughtUp,
  closed,
  command,
  records,
  scene,
  scriptedDrone,
  stackForThisFile,
  takeControl,
} from './testing/scripted';

const TOKEN_TTL_S = 8;
const stack = stackForThisFile({ env: { ACCESS_TOKEN_TTL_S: String(TOKEN_TTL_S) } });

async function refreshedToken({ refreshToken }: User) {
  const form = { grant_type: 'refresh_token', refresh_token: refreshToken };
  return (await stack().api<{ access_token: string }>('/auth/token', { form })).body.access_token;
}

const expiry = (user: User) => waitFor(async () => (await user.api('/me')).status === 401);

describe.concurrent.for(['connectOperator', 'connectController'] as const)('%s', (connect) => {
  test('takes a token in the header or in auth, and tells the time', async () => {
    const user = await stack().signIn();
    const extraHeaders = { Authorization: `Bearer ${user.accessToken}` };
    for (const options of [{}, { auth: {}, extraHeaders }]) {
      const socket = await stack()[connect](user, options);
      const before = Date.now();
      const { now } = await socket.emitWithAck('clock:sync');
      expect(now).toBeGreaterThanOrEqual(before);
      expect(now).toBeLessThanOrEqual(Date.now());
    }
  });

  test('refuses any other token', async () => {
    const user = await stack().signIn();
    for (const token of [undefined, '', 'wrong', user.refreshToken, 7, { token: 'x' }]) {
      await expect(stack()[connect](user, { auth: { token } })).rejects.toThrow(UNAUTHORIZED);
    }
  });

  test("refuses another site's page, and any transport but WebSocket", async () => {
    const user = await stack().signIn();
    const from = (Origin: string) => stack()[connect](user, { extraHeaders: { Origin } });
    await expect(from('https://other.example.test')).rejects.toThrow('websocket error');
    await expect(stack()[connect](user, { transports: ['polling'] })).rejects.toThrow('poll error');
    expect((await from(stack().url)).connected).toBe(true);
  });

  test("is closed when its token runs out, unless renewed with the same user's", async () => {
    const user = await stack().signIn();
    const [renewed, left] = [await stack()[connect](user), await stack()[connect](user)];
    const halfLife = Date.now() + TOKEN_TTL_S * 500;
    await waitFor(() => Date.now() > halfLife);
    const colleague = await stack().signIn({ organisation: user.organisation });
    for (const token of [colleague.accessToken, 'wrong', '']) {
      expect(await left.emitWithAck('auth:renew', { token })).toEqual({ ok: false });
    }
    const token = await refreshedToken(user);
    expect(await renewed.emitWithAck('auth:renew', { token })).toEqual({ ok: true });

    await closed(left);
    expect(left.received('refused').at(-1)).toMatchObject({ error: UNAUTHORIZED });
    await caughtUp(renewed);
    expect(renewed.received('refused')).toEqual([]);
  });
});

describe.concurrent('in flight', () => {
  test('expired tokens last until the session ends, and start no other', async () => {
    const { user, operator, drone, controller, droneId } = await scene(stack());
    const sessionId = await takeControl(operator, drone);
    const idle = await stack().connectOperator(user);
    await Promise.all([expiry(user), closed(idle)]);

    operator.emit('control:request', { droneId });
    await operator.next('refused', { event: 'control:request', error: UNAUTHORIZED });
    operator.emit('control:cmd', command(sessionId, 1));
    await controller.next('control:cmd');
    operator.emit('control:release', { sessionId });
    await Promise.all([closed(operator), closed(controller)]);
    expect(operator.received('control:state').at(-1)).toMatchObject({ endReason: 'released' });
    expect(controller.received('control:release')).toHaveLength(1);
  });

  test("signing out closes that device's sockets and ends its session", async () => {
    const { user, operator, drone, controller, droneId } = await scene(stack());
    const own = await scriptedDrone(stack(), user, { serial: 'SN-2' });
    const sessionId = await takeControl(operator, drone);
    const otherDevice = await stack().signIn(user);
    const spared = await stack().connectOperator(otherDevice);

    await stack().api('/auth/revoke', { form: { token: user.refreshToken } });
    await Promise.all([closed(operator), closed(own.controller)]);
    expect(operator.received('refused')).toMatchObject([{ message: 'Signed out' }]);
    await controller.next('control:release', { sessionId });
    await caughtUp(spared);
    expect(await records(otherDevice, droneId)).toMatchObject([{ state: 'lost' }]);
  });

  test('an operator who has become a supervisor loses control on renewal', async () => {
    const { user, operator, drone, controller } = await scene(stack());
    const sessionId = await takeControl(operator, drone);
    const { accessToken } = await stack().signIn({ ...user, supervisor: true });
    await operator.emitWithAck('auth:renew', { token: accessToken });
    await controller.next('control:release', { sessionId });
    expect(await operator.next('control:state', { state: 'lost' })).toMatchObject({ sessionId });
  });
});
