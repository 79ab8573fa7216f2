import { createHash } from 'node:crypto';
import {
  identityProgram,
  makeScratchFolder,
  newPerson,
  removeFolder,
  request,
  submitSignInForm,
} from '@remote-drone/test-stack';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LOCAL_CLIENT_ID } from './client';

const VERIFIER = 'v'.repeat(43);
const PHONE = 'remotedrone://signed-in';
const folder = makeScratchFolder();
const provider = identityProgram(folder);

beforeAll(() => provider.start());
afterAll(async () => {
  await provider.dispose();
  removeFolder(folder);
});

function authorizationUrl(overrides = {}) {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: LOCAL_CLIENT_ID,
    scope: 'openid profile email offline_access',
    prompt: 'consent',
    redirect_uri: PHONE,
    code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  });
  return `${provider.url}/auth?${query}`;
}

const answerOf = (redirect) => Object.fromEntries(new URL(redirect).searchParams);
const claimsOf = ({ id_token }) => JSON.parse(Buffer.from(id_token.split('.')[1], 'base64url'));

async function token(form) {
  return (await request(`${provider.url}/token`, { form: { client_id: LOCAL_CLIENT_ID, ...form } }))
    .body;
}
const exchange = (code, code_verifier = VERIFIER) =>
  token({ grant_type: 'authorization_code', code, code_verifier, redirect_uri: PHONE });
const refresh = ({ refresh_token }) => token({ grant_type: 'refresh_token', refresh_token });
const codeFor = async (person) => answerOf(await submitSignInForm(authorizationUrl(), person)).code;
const signIn = async (person) => exchange(await codeFor(person));

test('the ID token says what was typed into the form', async () => {
  const person = newPerson({ name: ' <b>Site & "Pilot"</b> ', supervisor: true });
  expect(claimsOf(await signIn(person))).toMatchObject({
    name: '<b>Site & "Pilot"</b>',
    email: person.email,
    org_name: person.organisation,
    roles: ['supervisor'],
  });
});

test('an organisation is its name, whatever the case and spacing', async () => {
  const [first, colleague, stranger] = await Promise.all(
    ['Roof Survey', ' roof  SURVEY', 'Bridge Survey'].map(async (organisation) =>
      claimsOf(await signIn(newPerson({ organisation }))),
    ),
  );
  expect(colleague.org_id).toBe(first.org_id);
  expect(colleague.sub).not.toBe(first.sub);
  expect(stranger.org_id).not.toBe(first.org_id);
});

test('a code works once, and only with its verifier', async () => {
  const code = await codeFor(newPerson());
  expect(await exchange(code, 'w'.repeat(43))).toMatchObject({ error: 'invalid_grant' });
  expect(await exchange(code)).toHaveProperty('refresh_token');
  expect(await exchange(code)).toMatchObject({ error: 'invalid_grant' });
});

test('a request without PKCE is refused', async () => {
  const url = authorizationUrl({ code_challenge: '', code_challenge_method: '' });
  expect(answerOf(await submitSignInForm(url, newPerson())).error).toBe('invalid_request');
});

test('Cancel returns access_denied', async () => {
  const redirect = await submitSignInForm(authorizationUrl(), 'cancel');
  expect(answerOf(redirect).error).toBe('access_denied');
});

test('a missing answer is named', async () => {
  const sent = submitSignInForm(authorizationUrl(), newPerson({ organisation: '  ' }));
  await expect(sent).rejects.toThrow('Enter your organisation.');
});

test.each([
  ['http://127.0.0.1:4321/signed-in', 303],
  ['https://localhost:8443/signed-in', 303],
  ['http://127.0.0.1:4321/elsewhere', 400],
  ['https://example.test/signed-in', 400],
  ['otherapp://signed-in', 400],
])('the redirect address %s gets status %i', async (redirect_uri, status) => {
  expect((await request(authorizationUrl({ redirect_uri }))).status).toBe(status);
});

test('a refresh survives a crash, until the person is removed', async () => {
  const person = newPerson();
  const tokens = await signIn(person);
  await provider.kill();
  await provider.start();
  expect(claimsOf(await refresh(tokens)).sub).toBe(claimsOf(tokens).sub);

  await request(`${provider.url}/people/${person.email}`, { method: 'DELETE' });
  expect(await refresh(tokens)).toMatchObject({ error: 'invalid_grant' });
});
