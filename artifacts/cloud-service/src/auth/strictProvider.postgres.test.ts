import { createHash, randomBytes } from 'node:crypto';
import {
  createDatabase,
  query,
  request,
  startFaultProxy,
  startStack,
  type FaultProxy,
  type Stack,
} from '@remote-drone/test-stack';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { refresh, REFUSED, UNAVAILABLE, works } from './testing/calls';
import { CLIENT_SECRET, REDIRECT_URI, startStrictProvider } from './testing/strictProvider';

let central: Awaited<ReturnType<typeof startStrictProvider>>;
let database: FaultProxy;
let stack: Stack;

beforeAll(async () => {
  central = await startStrictProvider();
  database = await startFaultProxy(await createDatabase(process.env.TEST_POSTGRES_URL));
  stack = await startStack({
    env: {
      OIDC_ISSUER: central.url,
      OIDC_CLIENT_SECRET: CLIENT_SECRET,
      DATABASE_URL: database.url,
    },
  });
});
afterAll(async () => {
  await stack.stop();
  await database.close();
  central.close();
});

async function signIn(extra: object = { prompt: 'consent' }) {
  const { authorizationEndpoint, clientId, scopes } = (await stack.api('/auth/config')).body;
  const verifier = randomBytes(32).toString('base64url');
  let url = `${authorizationEndpoint}?${new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    scope: scopes.join(' '),
    redirect_uri: REDIRECT_URI,
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...extra,
  })}`;
  const cookies = [];
  while (url.startsWith(central.url)) {
    const { headers } = await request(url, { headers: { cookie: cookies.join('; ') } });
    cookies.push(...(headers['set-cookie'] ?? []).map((cookie) => cookie.split(';')[0]));
    url = new URL(headers.location, url).href;
  }
  const code = new URL(url).searchParams.get('code');
  const grant = { code, code_verifier: verifier, redirect_uri: REDIRECT_URI };
  return stack.api('/auth/token', { form: { grant_type: 'authorization_code', ...grant } });
}

it('refuses, with the cause, a sign-in that could not be refreshed', async () => {
  const reply = await signIn({});
  expect(reply).toMatchObject(REFUSED);
  expect(reply.body.message).toContain('offline_access');
});

it("stores neither its own tokens nor the provider's in the clear", async () => {
  const providerToken = new Promise((resolve) => {
    central.provider.once('refresh_token.saved', ({ jti }) => resolve(jti));
  });
  const { body } = await signIn();
  const rows = await query(database.url, 'select * from sign_ins, access_tokens');
  expect(rows).not.toEqual([]);
  for (const token of [body.access_token, body.refresh_token, await providerToken]) {
    expect(JSON.stringify(rows)).not.toContain(token);
  }
});

it('never shows the provider a token twice, however many tabs refresh together', async () => {
  const { body } = await signIn();
  const replies = await Promise.all([1, 2, 3, 4].map(() => refresh(stack, body.refresh_token)));
  expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200, 200]);
  expect((await refresh(stack, replies[0].body.refresh_token)).status).toBe(200);
});

it("keeps the provider's new token if the database fails before it is saved", async () => {
  const { body } = await signIn();
  central.provider.once('grant.success', () => database.cut());
  expect(await refresh(stack, body.refresh_token)).toMatchObject(UNAVAILABLE);
  database.restore();
  await expect.poll(async () => (await refresh(stack, body.refresh_token)).status).toBe(200);
});

it('ends the sign-in of a user who has moved to another organisation', async () => {
  const { body } = await signIn();
  central.claims.org_id = 'inspection';
  expect(await refresh(stack, body.refresh_token)).toMatchObject(REFUSED);
  expect(await works(stack, body.access_token)).toBe(false);
});

it('signs no one out over a wrong client secret, and logs which settings to check', async () => {
  const { body } = await signIn();
  await stack.service.restart({ OIDC_CLIENT_SECRET: 'mistyped' });
  expect(await refresh(stack, body.refresh_token)).toMatchObject(UNAVAILABLE);
  await expect.poll(() => stack.service.output).toContain('OIDC_CLIENT_SECRET');
  await stack.service.restart();
  expect((await refresh(stack, body.refresh_token)).status).toBe(200);
});
