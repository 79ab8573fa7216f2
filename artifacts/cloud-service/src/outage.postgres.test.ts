import {
  query,
  startFaultProxy,
  startPostgres,
  startStack,
  type FaultProxy,
  type Postgres,
  type Stack,
} from '@remote-drone/test-stack';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { refresh, REFUSED, revoke, UNAVAILABLE, works } from './auth/testing/calls';
import { takeControl } from './testing/takeControl';

let postgres: Postgres;
let network: FaultProxy;
let stack: Stack;

beforeAll(async () => {
  postgres = await startPostgres();
  network = await startFaultProxy(postgres.url);
  stack = await startStack({ env: { DATABASE_URL: network.url } });
});
afterAll(async () => {
  await stack.stop();
  await network.close();
  await postgres.close();
});

const startRival = () => stack.startService({ DATABASE_URL: postgres.url });

it('keeps a drone flying while the database hangs, and answers 503 instead of hanging', async () => {
  const user = await stack.signIn();
  const { simulator, app, sessionId } = await takeControl(stack, user);

  network.blackHole();
  expect(await user.api('/me')).toMatchObject(UNAVAILABLE);
  expect((await stack.api('/health')).status).toBe(200);
  expect(await app.emitWithAck('auth:renew', { token: user.accessToken })).toEqual({ ok: true });
  expect((await simulator.state()).owner).toBe('remote');
  app.emit('control:release', { sessionId });
  await app.next('control:state', { state: 'ended' });

  network.restore();
  await expect
    .poll(async () => (await user.api(`/drones/${simulator.droneId}/control-sessions`)).body)
    .toMatchObject([{ state: 'ended', endReason: 'released' }]);
  await simulator.stop();
}, 120_000);

it('spends no token and forgets no sign-out across a restart of the database', async () => {
  const stays = await stack.signIn();
  const leaves = await stack.signIn({ organisation: stays.organisation });
  const socket = await stack.connectOperator(leaves);

  await postgres.stop();
  expect(await refresh(stack, stays.refreshToken)).toMatchObject(UNAVAILABLE);
  expect(await revoke(stack, leaves.refreshToken)).toMatchObject(UNAVAILABLE);
  expect(await works(stack, stays.accessToken)).toBe(true);
  expect(await works(stack, leaves.accessToken)).toBe(false);
  await expect.poll(() => socket.connected).toBe(false);

  await postgres.start();
  expect(await refresh(stack, leaves.refreshToken)).toMatchObject(REFUSED);
  expect((await refresh(stack, stays.refreshToken)).status).toBe(200);
});

it('takes its lock again after that restart', async () => {
  const locks = () => query(postgres.url, `select from pg_locks where locktype = 'advisory'`);
  await expect.poll(locks).toHaveLength(1);
  await expect(startRival()).rejects.toThrow('another service is using it');
});

it('stops if another service took the database while it was cut off', async () => {
  network.cut();
  const rival = await startRival();
  network.restore();
  await expect.poll(() => stack.service.running, { timeout: 40_000 }).toBe(false);
  expect(stack.service.output).toContain('another service took over');
  expect(rival.running).toBe(true);
});
