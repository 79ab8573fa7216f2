import { act } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

type BrowserResult = { type: 'success'; url: string } | { type: 'cancel' | 'dismiss' };

const newPhone = () => ({
  /** Secure storage, which throws while it is locked. */
  keychain: new Map<string, string>(),
  keychainLocked: false,
  /** The file system: text by address. */
  files: new Map<string, string>(),
  /** What the user does in the browser that a sign-in opens. */
  browser: (_url: string): Promise<BrowserResult> => Promise.resolve({ type: 'cancel' }),
  identityAppInstalled: false,
  /** The addresses handed to other apps. */
  openedUrls: [] as string[],
  appState: 'active' as AppStateStatus,
});

export const listeners = {
  appState: new Set<(state: AppStateStatus) => void>(),
  link: new Set<(event: { url: string }) => void>(),
  network: new Set<() => void>(),
};

/** All that the app's native modules touch, for a test to set and to look at. */
export const phone = {
  ...newPhone(),
  /** The SERVICE_URL of the build. */
  serviceUrl: '',

  wipe() {
    Object.assign(phone, newPhone());
  },
  setAppState(state: AppStateStatus) {
    phone.appState = state;
    act(() => [...listeners.appState].forEach((listener) => listener(state)));
  },
  openLink(url: string) {
    act(() => [...listeners.link].forEach((listener) => listener({ url })));
  },
  reportNetworkChange() {
    listeners.network.forEach((listener) => listener());
  },
};

export function subscribe<Listener>(set: Set<Listener>, listener: Listener) {
  set.add(listener);
  return { remove: () => void set.delete(listener) };
}
