import { authorize, newPerson, startStack, type Stack } from '@remote-drone/test-stack';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { configureRequests, getFlight, getMe, listDrones, listFlights } from './client';
import { TokenKeeper, type SignIn } from './tokens';

let stack: Stack;
beforeAll(async () => void (stack = await startStack()));
afterAll(() => stack.stop());
afterEach(() => vi.restoreAllMocks());

async function signedInKeeper() {
  const person = newPerson();
  const network = await stack.startProxy();
  const disk = { signIn: null as SignIn | null };
  const tokenAtRefusal: (string | null)[] = [];
  const tokens: TokenKeeper = new TokenKeeper({
    origin: network.url,
    store: { load: async () => disk.signIn, save: async (signIn) => void (disk.signIn = signIn) },
    onRefused: () => tokenAtRefusal.push(tokens.current()),
  });
  onTestFinished(() => tokens.stop());
  configureRequests({ origin: network.url, tokens });

  const form = await authorize(stack.api, person);
  await tokens.exchangeCode({
    code: form.code,
    codeVerifier: form.code_verifier,
    redirectUri: form.redirect_uri,
  });
  return { tokens, person, network, disk, tokenAtRefusal };
}

function watchRefreshes() {
  const fetches = vi.spyOn(globalThis, 'fetch');
  return () => fetches.mock.calls.filter(([url]) => String(url).endsWith('/auth/token')).length;
}

/** Gives a function that fires the timer of a given length now. Fake timers would stop fetch. */
function watchTimers() {
  const timers = vi.spyOn(globalThis, 'setTimeout');
  return (lengthMs: number) => timers.mock.calls.find(([, delayMs]) => delayMs === lengthMs)![0]();
}

test('calls and a socket that meet an expired token together share one refresh', async () => {
  const { tokens, person } = await signedInKeeper();
  const expired = tokens.current();
  const current = tokens.current.bind(tokens);
  vi.spyOn(tokens, 'current').mockImplementation(() => (current() === expired ? 'old' : current()));
  const refreshes = watchRefreshes();

  const [me] = await Promise.all([getMe(), listDrones(), listFlights(), tokens.refresh()]);

  expect(me.email).toBe(person.email);
  expect(refreshes()).toBe(1);
});

test('a provider outage signs no one out, and the refresh is retried until it ends', async () => {
  const { tokens, tokenAtRefusal } = await signedInKeeper();
  const before = tokens.current();

  await stack.identity.stop();
  await expect(tokens.refresh()).rejects.toMatchObject({ status: 503 });
  expect(tokens.current()).toBe(before);
  await stack.identity.start();

  await expect.poll(() => tokens.current(), { timeout: 40_000 }).not.toBe(before);
  expect(tokens.signedIn).toBe(true);
  expect(tokenAtRefusal).toEqual([]);
});

test('a dead network or a silent service signs no one out', async () => {
  const { tokens, network } = await signedInKeeper();

  network.blackHole();
  const fireTimer = watchTimers();
  const refresh = tokens.refresh();
  fireTimer(10_000);
  await expect(refresh).rejects.toMatchObject({ error: 'timeout' });
  network.cut();
  await expect(getMe()).rejects.toMatchObject({ error: 'unreachable', status: null });

  expect(tokens.signedIn).toBe(true);
});

test('a refusal is told while the tokens are still there, and then erases them', async () => {
  const { tokens, person, disk, tokenAtRefusal } = await signedInKeeper();
  const before = tokens.current();
  await stack.removePerson(person);

  await expect(tokens.refresh()).rejects.toMatchObject({ error: 'invalid_grant' });

  expect(tokenAtRefusal).toEqual([before]);
  expect([tokens.current(), disk.signIn]).toEqual([null, null]);
});

test('a refresh that is answered after a sign-out does not sign back in', async () => {
  const { tokens, disk, tokenAtRefusal } = await signedInKeeper();

  await Promise.allSettled([tokens.refresh(), tokens.signOut()]);

  expect([tokens.signedIn, disk.signIn, tokenAtRefusal]).toEqual([false, null, []]);
});

test('tokens are renewed at half of their life', async () => {
  const fireTimer = watchTimers();
  const { tokens, disk } = await signedInKeeper();
  const before = tokens.current();

  fireTimer(450_000);

  await expect.poll(() => tokens.current()).not.toBe(before);
  await expect.poll(() => disk.signIn?.accessToken).toBe(tokens.current());
});

test("a refused call carries the service's status and words", async () => {
  await signedInKeeper();

  await expect(getFlight('none')).rejects.toMatchObject({
    name: 'ApiError',
    status: 404,
    message: expect.stringMatching(/flight/i),
  });
});
