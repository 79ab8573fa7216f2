import { authorize, newPerson, startStack, type Stack } from '@remote-drone/test-stack';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { refresh, REFUSED, revoke, UNAVAILABLE, works } from './testing/calls';

let stack: Stack;
beforeAll(async () => {
  stack = await startStack({ env: { IDENTITY_APP_URL: 'identity://authorize' } });
});
afterAll(() => stack.stop());

describe('signing in', () => {
  it('tells a client where to start', async () => {
    expect((await stack.api('/auth/config')).body).toEqual({
      authorizationEndpoint: expect.stringContaining(stack.identity.url),
      clientId: 'remote-drone',
      scopes: ['openid', 'profile', 'email', 'offline_access'],
      identityAppUrl: 'identity://authorize',
    });
  });

  it('exchanges a code once, for tokens of its own', async () => {
    const form = await authorize(stack.api, newPerson());
    const { body, headers } = await stack.api('/auth/token', { form });
    expect(body).toEqual({
      access_token: expect.any(String),
      refresh_token: expect.any(String),
      expires_in: 900,
      token_type: 'Bearer',
    });
    expect(headers['cache-control']).toBe('no-store');
    expect(headers['set-cookie']).toBeUndefined();
    expect(await works(stack, body.access_token)).toBe(true);
    expect(await works(stack, body.refresh_token)).toBe(false);
    expect(await stack.api('/auth/token', { form })).toMatchObject(REFUSED);
  });

  it.each([
    ['code_verifier', 'x'.repeat(43)],
    ['code_verifier', 'short'],
    ['redirect_uri', 'http://127.0.0.1:1/signed-in'],
  ])('refuses a code with the %s %s', async (field, value) => {
    const form = { ...(await authorize(stack.api, newPerson())), [field]: value };
    expect(await stack.api('/auth/token', { form })).toMatchObject(REFUSED);
  });

  it('carries a new role to the tokens and sockets that the user already has', async () => {
    const user = await stack.signIn();
    const controller = await stack.connectController(user);
    const hello = { serial: 'A', name: 'A', make: 'DJI', model: 'M30' };
    const { droneId } = await controller.emitWithAck('drone:hello', hello);
    const app = await stack.connectOperator(user);

    await stack.signIn({ ...user, supervisor: true });
    expect((await user.api('/me')).body).toMatchObject({ id: user.id, role: 'supervisor' });
    app.emit('control:request', { droneId });
    expect((await app.next('control:state', { state: 'denied' })).detail).toMatch(/supervisor/i);
  });
});

describe('refreshing', () => {
  it('leaves the earlier access token working', async () => {
    const user = await stack.signIn();
    const { body } = await refresh(stack, user.refreshToken);
    expect(body.refresh_token).not.toBe(user.refreshToken);
    expect(await works(stack, body.access_token)).toBe(true);
    expect(await works(stack, user.accessToken)).toBe(true);
  });

  it('accepts a refresh token until its successor is used, so an answer may be lost', async () => {
    const user = await stack.signIn();
    const lost = await refresh(stack, user.refreshToken);
    const retried = await refresh(stack, user.refreshToken);
    expect(retried.body.refresh_token).toBe(lost.body.refresh_token);

    expect((await refresh(stack, retried.body.refresh_token)).status).toBe(200);
    expect(await refresh(stack, user.refreshToken)).toMatchObject(REFUSED);
  });

  it('answers 503 while the provider is down, and spends no token', async () => {
    const user = await stack.signIn();
    await stack.identity.stop();
    expect(await refresh(stack, user.refreshToken)).toMatchObject(UNAVAILABLE);
    expect(await works(stack, user.accessToken)).toBe(true);
    await stack.identity.start();
    expect((await refresh(stack, user.refreshToken)).status).toBe(200);
  });

  it('ends the access of a user whom the provider has removed', async () => {
    const user = await stack.signIn();
    const socket = await stack.connectOperator(user);
    await stack.removePerson(user);
    expect(await refresh(stack, user.refreshToken)).toMatchObject(REFUSED);
    expect(await works(stack, user.accessToken)).toBe(false);
    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe('signing out', () => {
  it.each(['accessToken', 'refreshToken'])('by %s ends that sign-in alone', async (kind) => {
    const phone = await stack.signIn();
    const laptop = await stack.signIn(phone);
    const phoneSocket = await stack.connectOperator(phone);
    const laptopSocket = await stack.connectOperator(laptop);
    const { body: newer } = await refresh(stack, phone.refreshToken);

    expect((await revoke(stack, phone[kind])).status).toBe(200);
    await expect.poll(() => phoneSocket.connected).toBe(false);
    expect(await works(stack, phone.accessToken)).toBe(false);
    expect(await works(stack, newer.access_token)).toBe(false);
    expect(await refresh(stack, newer.refresh_token)).toMatchObject(REFUSED);
    expect(await works(stack, laptop.accessToken)).toBe(true);
    expect(laptopSocket.connected).toBe(true);
  });

  it('can be repeated', async () => {
    expect((await revoke(stack, 'already-gone')).status).toBe(200);
  });
});

describe('the website', () => {
  const REFRESH = { grant_type: 'refresh_token' };
  const post = (path, form, cookie = '', origin = stack.url) =>
    stack.api(path, { form, headers: { origin, cookie } });
  const cookieOf = (reply) => reply.headers['set-cookie'][0].split(';')[0];
  const signIn = async () =>
    post('/auth/token', await authorize(stack.api, newPerson(), `${stack.url}/signed-in`));

  it('gets its refresh token only in a cookie that scripts cannot read', async () => {
    const { body, headers } = await signIn();
    expect(body).not.toHaveProperty('refresh_token');
    expect(headers['set-cookie'][0]).toMatch(
      /Max-Age=.*Path=\/api\/auth;.*HttpOnly; SameSite=Strict/,
    );
  });

  it('stays signed in when several tabs refresh together', async () => {
    const cookie = cookieOf(await signIn());
    const replies = await Promise.all([1, 2, 3].map(() => post('/auth/token', REFRESH, cookie)));
    expect(new Set(replies.map(cookieOf)).size).toBe(1);
    for (const { body } of replies) expect(await works(stack, body.access_token)).toBe(true);
    expect((await post('/auth/token', REFRESH, cookieOf(replies[0]))).status).toBe(200);
  });

  it('signs out with its cookie alone', async () => {
    const signedIn = await signIn();
    expect(cookieOf(await post('/auth/revoke', {}, cookieOf(signedIn)))).toMatch(/=$/);
    expect(await works(stack, signedIn.body.access_token)).toBe(false);
    expect(await post('/auth/token', REFRESH, cookieOf(signedIn))).toMatchObject(REFUSED);
    expect(await post('/auth/token', REFRESH)).toMatchObject(REFUSED);
  });

  it('is the only page that can use the cookie', async () => {
    const cookie = cookieOf(await signIn());
    for (const origin of ['https://other.example.test', 'http://127.0.0.1:1', 'null']) {
      expect((await post('/auth/token', REFRESH, cookie, origin)).status).toBe(403);
      expect((await post('/auth/revoke', {}, cookie, origin)).status).toBe(403);
    }
    expect((await stack.api('/auth/token', { form: REFRESH, headers: { cookie } })).status).toBe(
      400,
    );
    expect((await post('/auth/token', REFRESH, cookie)).status).toBe(200);
  });
});

// Last, because it uses up this address's attempts.
it('stops a run of failed attempts, but not the refresh of a signed-in colleague', async () => {
  const colleague = await stack.signIn();
  let failures = 0;
  let reply;
  do reply = await refresh(stack, 'stale');
  while (reply.status === 400 && ++failures < 2000);

  expect(failures).toBeGreaterThan(500);
  expect(reply).toMatchObject({ status: 429, body: { error: 'too_many_requests' } });
  expect(reply.headers).toHaveProperty('retry-after');
  expect((await refresh(stack, colleague.refreshToken)).status).toBe(200);
});
