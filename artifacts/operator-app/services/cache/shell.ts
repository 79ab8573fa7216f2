import { Platform } from 'react-native';

/** Lets the website open with no network, as an installed app does: see public/service-worker.js. */
export function keepShellOffline(): void {
  if (Platform.OS !== 'web' || __DEV__) return;
  navigator.serviceWorker
    ?.register('/service-worker.js')
    .catch((error: unknown) => console.warn('The website will not open offline.', error));
}
