import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { authorize, newPerson, request, startStack, type Stack } from '@remote-drone/test-stack';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { refresh, REFUSED, revoke, works } from './auth/testing/calls';
import { takeControl } from './testing/takeControl';

let stack: Stack;
beforeAll(async () => {
  stack = await startStack({ tls: true });
});
afterAll(() => stack.stop());

async function deletionRequests(...args: string[]) {
  const command = ['--import', 'tsx', `${import.meta.dirname}/deletionCommand.ts`, ...args];
  const env = { PATH: process.env.PATH, ...stack.settings };
  return (await promisify(execFile)(process.execPath, command, { env })).stdout;
}

describe('with TLS', () => {
  it('speaks nothing else, and binds the browser and its cookie to it', async () => {
    await expect(request(stack.url.replace('https:', 'http:'))).rejects.toThrow();
    const form = await authorize(stack.api, newPerson());
    const { headers } = await stack.api('/auth/token', { form, headers: { origin: stack.url } });
    expect(headers['set-cookie'][0]).toContain('; Secure');
    expect(headers['strict-transport-security']).toContain('max-age=');
  });

  it('flies a drone, and on SIGTERM gives it back to its pilot and closes the record', async () => {
    const user = await stack.signIn();
    const { simulator, app } = await takeControl(stack, user);
    await expect.poll(async () => (await simulator.state()).telemetry.hSpeed).toBeGreaterThan(1);

    expect(await stack.service.stop()).toBe(0);
    const { state, endReason } = app.received('control:state').at(-1);
    expect(state).not.toBe('active');
    await expect.poll(() => simulator.state()).toMatchObject({ owner: 'pic', doing: 'hold' });

    await stack.service.start();
    const record = await user.api(`/drones/${simulator.droneId}/control-sessions`);
    expect(record.body).toMatchObject([{ state, endReason, endedAt: expect.any(String) }]);
    await simulator.stop();
  }, 120_000);
});

describe('the service', () => {
  it('refuses a second one on its database', async () => {
    await expect(stack.startService()).rejects.toThrow(/code 1:.*another service is using it/s);
    expect((await (await stack.signIn()).api('/me')).status).toBe(200);
  });

  it('names a wrong setting and exits', async () => {
    await expect(stack.startService({ OIDC_ISSUER: '' })).rejects.toThrow(
      /code 1:\nOIDC_ISSUER is required\.\n$/,
    );
  });

  it('starts again right after kill -9, with its sign-ins and sign-outs', async () => {
    const [stays, leaves] = [await stack.signIn(), await stack.signIn()];
    await revoke(stack, leaves.accessToken);
    await stack.service.kill();
    await stack.service.start({ ACCESS_TOKEN_TTL_S: '1' });

    expect(await works(stack, stays.accessToken)).toBe(true);
    expect(await works(stack, leaves.accessToken)).toBe(false);
    const { status, body } = await refresh(stack, stays.refreshToken);
    expect(status).toBe(200);
    await expect.poll(() => works(stack, body.access_token)).toBe(false);
    await stack.service.restart();
  });
});

it('erases a user who asked for it, and keeps the hand-over record without the name', async () => {
  const leaver = await stack.signIn({ name: 'Leaving Operator' });
  const colleague = await stack.signIn({ organisation: leaver.organisation });
  const controller = await stack.connectController(colleague);
  const hello = { serial: 'A', name: 'A', make: 'DJI', model: 'M30' };
  const { droneId } = await controller.emitWithAck('drone:hello', hello);
  const app = await stack.connectOperator(leaver);
  app.emit('control:request', { droneId });
  await app.next('control:state', { state: 'denied' });
  await leaver.api('/me/deletion-request', { method: 'POST' });

  // PostgreSQL can be worked on beside the service; the embedded database admits one process.
  if (!stack.settings.DATABASE_URL) await stack.service.stop();
  expect((await deletionRequests('list')).trim().split('\t')).toEqual([
    leaver.id,
    expect.stringMatching(/Z$/),
    leaver.email,
    leaver.name,
    leaver.organisation,
  ]);
  await expect(deletionRequests('erase', colleague.id)).rejects.toThrow('No deletion request');
  expect(await deletionRequests('erase', leaver.id)).toContain('Erased');
  if (!stack.service.running) await stack.service.start();

  await expect.poll(() => app.connected).toBe(false);
  expect(await works(stack, leaver.accessToken)).toBe(false);
  expect(await refresh(stack, leaver.refreshToken)).toMatchObject(REFUSED);
  expect((await colleague.api(`/drones/${droneId}/control-sessions`)).body).toMatchObject([
    { userId: leaver.id, userName: 'Deleted user', state: 'denied' },
  ]);
  expect((await stack.signIn(leaver)).id).not.toBe(leaver.id);
});
