import { getGetHealthUrl } from '@remote-drone/rest-contract/client';
import { ApiError, fetchJson } from '@remote-drone/rest-contract/tokens';
import { onlineManager } from '@tanstack/react-query';
import { onNetworkChange } from './network';
import { serviceOrigin } from './service';

const RECHECK_MS = 3_000;

let newestCheck = 0;

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.error === 'unreachable';
}

/**
 * The app is online if the service can be reached. The system's own verdict is only a reason to
 * look: it calls a dead Wi-Fi online, and a laptop that runs the service itself offline.
 */
export async function checkConnection(): Promise<void> {
  const check = ++newestCheck;
  const online = await fetchJson(serviceOrigin + getGetHealthUrl(), { cache: 'no-store' }).then(
    () => true,
    // No answer in time proves nothing either way.
    (error: ApiError) =>
      error.status !== null || (!isUnreachable(error) && onlineManager.isOnline()),
  );
  if (check === newestCheck) onlineManager.setOnline(online);
}

/** Keeps React Query's online state true to the service, until the returned function is called. */
export function watchConnection(): () => void {
  // Replaces React Query's own listener, which believes the browser.
  onlineManager.setEventListener(() => undefined);
  const stopListening = onNetworkChange(() => void checkConnection());

  let rechecking = false;
  const timer = setInterval(() => {
    if (rechecking || onlineManager.isOnline()) return;
    rechecking = true;
    void checkConnection().finally(() => (rechecking = false));
  }, RECHECK_MS);

  return () => {
    stopListening();
    clearInterval(timer);
  };
}
