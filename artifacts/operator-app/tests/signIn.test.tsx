import { newPerson, submitSignInForm, waitFor } from '@remote-drone/test-stack';
import { screen } from '@testing-library/react-native';
import { answerInBrowser, launch, launchSignedIn, tap, withBackend } from './support/app';
import { phone } from './support/phone';

const backend = withBackend({ env: { IDENTITY_APP_URL: 'identity://authorize' } });

const EMPTY_LIST = /No drones yet\. Connect a drone from the controller app/;
const storedTokens = () => JSON.parse(phone.keychain.get('sign-in') ?? 'null');

// First in the file: only the first launch has to wait for the fonts, as a cold start does.
test('a link that opens the app is followed, through a sign-in too', async () => {
  await launchSignedIn(newPerson(), '/settings');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();

  screen.unmount();
  launch('/flights');
  expect(await screen.findByRole('heading', { name: 'Flights' })).toBeOnTheScreen();
});

test('a first start signs in through the browser and keeps both tokens in secure storage', async () => {
  const person = newPerson();
  await launchSignedIn(person);

  expect(await screen.findByText(EMPTY_LIST)).toBeOnTheScreen();
  const { accessToken, refreshToken } = storedTokens();
  const me = await backend.stack.api('/me', { token: accessToken });
  expect(me.body).toMatchObject({ email: person.email });
  expect(refreshToken).toEqual(expect.any(String));
  expect([...phone.files.values()].join()).not.toContain(accessToken);
});

test('an installed identity app is used instead of the browser', async () => {
  phone.identityAppInstalled = true;
  phone.browser = jest.fn();
  launch();
  await tap('Sign in');

  const asked = await waitFor(() => phone.openedUrls[0]);
  expect(asked).toMatch(/^identity:\/\/authorize\?.*code_challenge_method=S256/);
  const { authorizationEndpoint } = (await backend.stack.api('/auth/config')).body;
  const atProvider = asked.replace('identity://authorize', authorizationEndpoint);
  const redirect = await submitSignInForm(atProvider, newPerson());
  phone.setAppState('active');
  phone.openLink(redirect);

  expect(await screen.findByText(EMPTY_LIST)).toBeOnTheScreen();
  expect(phone.browser).not.toHaveBeenCalled();
});

test('closing the browser says so, and the next try works', async () => {
  launch();
  await tap('Sign in');
  expect(await screen.findByText('Sign-in cancelled')).toBeOnTheScreen();

  answerInBrowser(newPerson());
  await tap('Sign in');
  expect(await screen.findByText(EMPTY_LIST)).toBeOnTheScreen();
});

test('a redirect that follows a dismissed browser still signs in', async () => {
  phone.browser = async (url) => {
    const redirect = await submitSignInForm(url, newPerson());
    setTimeout(() => phone.openLink(redirect), 300);
    return { type: 'dismiss' };
  };
  launch();
  await tap('Sign in');

  expect(await screen.findByText(EMPTY_LIST)).toBeOnTheScreen();
});

test('a redirect with a state that the app did not send signs no one in', async () => {
  phone.browser = async (url) => {
    const redirect = await submitSignInForm(url, newPerson());
    return { type: 'success', url: redirect.replace(/state=\w+/, 'state=other') };
  };
  launch();
  await tap('Sign in');

  expect(await screen.findByText(/gave no valid answer/)).toBeOnTheScreen();
  expect(storedTokens()).toBeNull();
});

test('secure storage that is locked loses no sign-in', async () => {
  phone.keychainLocked = true;
  await launchSignedIn(newPerson());
  phone.keychainLocked = false;
  await waitFor(storedTokens);
  screen.unmount();

  phone.keychainLocked = true;
  launch();
  await screen.findByRole('button', { name: 'Sign in' });
  phone.keychainLocked = false;
  phone.setAppState('active');

  expect(await screen.findByText(EMPTY_LIST)).toBeOnTheScreen();
});

test('a user whom the provider has removed is sent to Sign-in, with nothing left behind', async () => {
  const person = newPerson();
  await launchSignedIn(person);
  await screen.findByText(EMPTY_LIST);
  screen.unmount();

  await backend.stack.removePerson(person);
  launch();

  expect(await screen.findByText(/Your sign-in has ended/)).toBeOnTheScreen();
  await waitFor(() => phone.keychain.size === 0 && phone.files.size === 0);
});

test('Sign out revokes the tokens and clears secure storage and the files', async () => {
  await launchSignedIn(newPerson(), '/settings');
  await waitFor(() => phone.files.size > 0);
  const { accessToken } = storedTokens();

  await tap('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(
    async () => (await backend.stack.api('/me', { token: accessToken })).status === 401,
  );
  expect(phone.keychain.size + phone.files.size).toBe(0);
});
