// Stands in for the native modules only. The app's code, the service and the provider are real.
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  listeners as mockListeners,
  phone as mockPhone,
  subscribe as mockSubscribe,
} from './phone';

configure({ asyncUtilTimeout: 20_000 });
beforeEach(() => mockPhone.wipe());

// Sockets and timers update the screens at any moment, so React cannot expect act() around it.
beforeAll(() => Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

Object.defineProperty(AppState, 'currentState', { get: () => mockPhone.appState });
AppState.addEventListener = (event, listener) =>
  mockSubscribe(event === 'change' ? mockListeners.appState : new Set(), listener);

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    executionEnvironment: 'bare',
    get expoConfig() {
      return { scheme: 'remotedrone', extra: { serviceUrl: mockPhone.serviceUrl } };
    },
  },
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  addEventListener: (_: 'url', listener) => mockSubscribe(mockListeners.link, listener),
  canOpenURL: async () => mockPhone.identityAppInstalled,
  openURL: async (url: string) => mockPhone.openedUrls.push(url) > 0,
}));

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: (url: string) => mockPhone.browser(url),
}));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string, { encoding }) =>
      crypto.createHash('sha256').update(text).digest(encoding),
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = () => {
    if (mockPhone.keychainLocked) throw new Error('User interaction is not allowed.');
    return mockPhone.keychain;
  };
  return {
    getItemAsync: async (key: string) => keychain().get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain().set(key, value),
    deleteItemAsync: async (key: string) => void keychain().delete(key),
  };
});

jest.mock('expo-file-system/legacy', () => ({
  cacheDirectory: 'file:///cache/',
  makeDirectoryAsync: async () => undefined,
  readDirectoryAsync: async (folder: string) =>
    [...mockPhone.files.keys()]
      .filter((uri) => uri.startsWith(folder))
      .map((uri) => uri.slice(folder.length)),
  readAsStringAsync: async (uri: string) =>
    mockPhone.files.get(uri) ?? Promise.reject(new Error(`${uri} does not exist.`)),
  writeAsStringAsync: async (uri: string, text: string) => void mockPhone.files.set(uri, text),
  deleteAsync: async (uri: string) => void mockPhone.files.delete(uri),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: () => void) => mockSubscribe(mockListeners.network, listener).remove,
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), seekTo: jest.fn(async () => undefined), remove: jest.fn() };
  return {
    useAudioPlayer: () => player,
    createAudioPlayer: () => player,
    setAudioModeAsync: jest.fn(async () => undefined),
  };
});

jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: jest.fn() }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
