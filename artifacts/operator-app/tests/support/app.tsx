import {
  startStack,
  submitSignInForm,
  type FaultProxy,
  type Person,
  type Stack,
  type StackOptions,
} from '@remote-drone/test-stack';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { phone } from './phone';

export interface Backend {
  stack: Stack;
  /** What lies between the phone and the service. It is mended after each test. */
  network: FaultProxy;
}

/**
 * Runs the real service for a test file. The app reads the service's address when it is first
 * launched, so a test file must not import the app's screens or services at its top.
 */
export function withBackend(options?: StackOptions): Backend {
  const backend = {} as Backend;
  beforeAll(async () => {
    backend.stack = await startStack(options);
    backend.network = await backend.stack.startProxy();
    phone.serviceUrl = backend.network.url;
  });
  afterEach(() => backend.network.restore());
  afterAll(() => backend.stack.stop());
  return backend;
}

/** Starts the app with whatever the phone has stored. `screen.unmount()` quits it. */
export function launch(path = '/') {
  render(<ExpoRoot context={getMockContext('./app')} location={path} />);
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Makes the user answer the provider's form in this way when a sign-in opens the browser. */
export function answerInBrowser(answer: Person | 'cancel') {
  phone.browser = async (url) => ({ type: 'success', url: await submitSignInForm(url, answer) });
}

/** Launches the app at a path and signs in as a person does. Ends on that path's screen. */
export async function launchSignedIn(person: Person, path = '/') {
  answerInBrowser(person);
  launch(path);
  await tap('Sign in');
  await waitFor(() => {
    if (screen.queryByText('Remote Drone')) throw new Error('The sign-in has not finished.');
  });
}
