import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  authorize,
  makeScratchFolder,
  newPerson,
  removeFolder,
  REPOSITORY_ROOT,
  request,
  startStack,
  type Stack,
} from '@remote-drone/test-stack';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { parse } from 'yaml';
import { refresh, revoke } from './auth/testing/calls';

const contract = parse(
  readFileSync(join(REPOSITORY_ROOT, 'lib/rest-contract/openapi.yaml'), 'utf8'),
);
const routes = Object.entries(contract.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { security }]) => ({
    method,
    path,
    isOpen: !!security,
  })),
);

const SITE = {
  'index.html': 'the page',
  '_expo/static/entry-1a2b.js': 'plain script',
  '_expo/static/entry-1a2b.js.br': 'brotli script',
  'assets/__node_modules/.pnpm/font.1a2b.ttf': 'a font',
};
const site = makeScratchFolder();
let stack: Stack;

beforeAll(async () => {
  for (const [path, content] of Object.entries(SITE)) {
    mkdirSync(dirname(join(site, path)), { recursive: true });
    writeFileSync(join(site, path), content);
  }
  stack = await startStack({ video: true, env: { WEBSITE_DIR: `${site}/`, LOG_LEVEL: 'trace' } });
});
afterAll(async () => {
  await stack.stop();
  removeFolder(site);
});

async function connectDrone(user) {
  const controller = await stack.connectController(user);
  return controller.emitWithAck('drone:hello', { serial: 'A', name: 'A', make: 'DJI', model: 'M' });
}

describe('the account', () => {
  it('keeps names as text, and units across devices', async () => {
    const details = { name: `<i>"Opérateur"</i>'; --`, organisation: '調査 $1 \\ team' };
    const user = await stack.signIn(details);
    await user.api('/me', { method: 'PATCH', json: { units: 'imperial', role: 'supervisor' } });

    expect((await (await stack.signIn(user)).api('/me')).body).toEqual({
      id: user.id,
      email: user.email,
      displayName: details.name,
      orgId: user.orgId,
      orgName: details.organisation,
      role: 'operator',
      units: 'imperial',
      deletionRequestedAt: null,
    });
  });

  it('names the field that it refuses', async () => {
    const user = await stack.signIn();
    const reply = await user.api('/me', { method: 'PATCH', json: { units: 'nautical' } });
    expect(reply).toMatchObject({
      status: 400,
      body: { message: expect.stringMatching(/^units/) },
    });
  });

  it('keeps the date of the first deletion request', async () => {
    const user = await stack.signIn();
    const ask = async () => (await user.api('/me/deletion-request', { method: 'POST' })).body;
    const { deletionRequestedAt } = await ask();
    expect(Date.now() - Date.parse(deletionRequestedAt)).toBeLessThan(60_000);
    expect(await ask()).toMatchObject({ deletionRequestedAt });
  });

  it("lists its own organisation's drones only", async () => {
    const [owner, stranger] = [await stack.signIn(), await stack.signIn()];
    const { droneId } = await connectDrone(owner);
    expect((await owner.api('/drones')).body).toMatchObject([{ id: droneId }]);
    expect((await stranger.api('/drones')).body).toEqual([]);
  });
});

describe('the website', () => {
  const get = (path, headers = {}) => request(stack.url + path, { headers });

  it.each(['/', '/signed-in?code=a.b', '/drones/1/hand-overs'])('answers %s', async (path) => {
    const { text, headers } = await get(path);
    expect(text).toBe('the page');
    expect(headers['cache-control']).toBe('no-cache');
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['cross-origin-opener-policy']).toBeUndefined();
  });

  it('serves hashed files for good, compressed for browsers that can read them', async () => {
    const path = '/_expo/static/entry-1a2b.js';
    expect((await get(path)).text).toBe('plain script');
    expect(await get(path, { 'accept-encoding': 'gzip, br' })).toMatchObject({
      text: 'brotli script',
      headers: {
        'content-encoding': 'br',
        'content-type': expect.stringContaining('javascript'),
        'cache-control': expect.stringContaining('immutable'),
      },
    });
    expect((await get('/assets/__node_modules/.pnpm/font.1a2b.ttf')).text).toBe('a font');
  });

  it.each(['/_expo/static/old.js', '/assets/gone', '/..%2fidentity.json'])(
    'has no %s',
    async (path) => {
      expect((await get(path)).status).toBe(404);
    },
  );
});

describe('every route', () => {
  const awkward = fc.constantFrom(
    ...['', '\0', "'", '-1', '1.5', '1e309', '__proto__', 'x'.repeat(600)],
    ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2026-02-30T00:00:00Z'],
    ...['2026-01-01T00:00:00+23:59', 'authorization_code', 'refresh_token', 'metric'],
  );
  const text = fc.oneof(awkward, fc.string({ unit: 'binary' }));
  const escaped = fc.oneof(text.map(encodeURIComponent), fc.constantFrom('%', '%ff', '%ed%a0%80'));
  const field = fc.constantFrom(
    ...['droneId', 'from', 'to', 'limit', 'before', 'from[a]', 'units', 'token'],
    ...['grant_type', 'code', 'code_verifier', 'redirect_uri', 'refresh_token'],
  );
  const query = fc
    .array(fc.tuple(field, escaped), { maxLength: 3 })
    .map((pairs) => pairs.map((pair) => pair.join('=')).join('&'));
  const body = fc.oneof(
    fc.record({ json: fc.oneof(fc.jsonValue(), fc.dictionary(field, text)) }),
    fc.record({ form: fc.dictionary(field, fc.oneof(text, fc.array(text))) }),
    fc.record({
      form: fc.record({
        grant_type: fc.constant('authorization_code'),
        code: text,
        code_verifier: text,
        redirect_uri: text,
      }),
    }),
    fc.constant({ form: { token: 'x'.repeat(20_000) } }),
  );
  const headers = fc.constantFrom(
    {},
    { 'content-type': 'application/json' },
    { 'content-type': 'application/x-www-form-urlencoded; charset=utf-7' },
    { 'content-encoding': 'gzip' },
    { cookie: 'remote_drone_refresh=j:{"a":1}; %=%' },
  );

  it.each(routes.filter(({ isOpen }) => !isOpen))('$method $path needs a token', async (route) => {
    for (const token of [undefined, 'unknown']) {
      const reply = await stack.api(route.path, { method: route.method, token });
      expect(reply).toMatchObject({ status: 401, body: { error: 'unauthorized' } });
    }
  });

  it.each([...routes, { method: 'get', path: '/video/{id}/{id}' }])(
    '$method $path answers malformed input without a server error',
    async ({ method, path }) => {
      const user = await stack.signIn();
      const id = fc.oneof(fc.constant((await connectDrone(user)).droneId), escaped);
      const call = fc.record({ id, query, body, headers, fromWebsite: fc.boolean() });
      const check = fc.asyncProperty(call, async ({ id, query, body, headers, fromWebsite }) => {
        const reply = await user.api(`${path.replaceAll('{id}', () => id)}?${query}`, {
          method,
          headers: { ...headers, ...(fromWebsite && { origin: stack.url }) },
          ...(method !== 'get' && body),
        });
        expect(reply.status).toBeLessThan(500);
        if (reply.status < 400) return;
        expect(reply.body).toEqual({ error: expect.any(String), message: expect.any(String) });
      });
      await fc.assert(check, { numRuns: 80 });
    },
  );
});

// Last, because it stops the service to read the whole log.
it('lets no token, code or video key into a log or an error', async () => {
  const user = await stack.signIn();
  const { droneId, videoPublishUrl } = await connectDrone(user);
  const { url: watchUrl } = (await user.api(`/drones/${droneId}/video`)).body;
  const grant = await authorize(stack.api, newPerson());
  const { body: newer } = await refresh(stack, user.refreshToken);

  const asJson = { 'content-type': 'application/json' };
  const refusals = [
    await request(watchUrl),
    await request(`${watchUrl}/%ff`),
    await request(watchUrl.replace('/index', '%ff/index')),
    await request(`${stack.url}/signed-in.html?code=${grant.code}`),
    await stack.api('/auth/token', { form: { ...grant, redirect_uri: 'wrong' } }),
    await stack.api('/auth/token', { form: { grant_type: newer.refresh_token } }),
    await user.api(`/${user.accessToken}?token=${user.accessToken}`),
    await user.api('/me', { method: 'PATCH', form: { [user.accessToken]: '' }, headers: asJson }),
    await stack.identity.stop().then(() => refresh(stack, newer.refresh_token)),
  ];
  await revoke(stack, newer.refresh_token);
  await stack.service.stop();

  const { pathname, searchParams } = new URL(videoPublishUrl);
  const publishKeys = [...pathname.split('/'), ...searchParams.values()].filter(
    (part) => part.length > 20 && part !== droneId,
  );
  const secrets = [
    ...[user.accessToken, user.refreshToken, newer.access_token, newer.refresh_token],
    ...[grant.code, grant.code_verifier, watchUrl.split('/').at(-2), ...publishKeys],
  ];
  const said = stack.service.output + refusals.map((reply) => reply.text).join();
  expect(publishKeys).not.toEqual([]);
  expect(refusals.filter((reply) => reply.status < 400)).toEqual([]);
  expect(said).toContain('"route":"/auth/revoke"');
  expect(secrets.filter((secret) => said.includes(secret))).toEqual([]);
});
