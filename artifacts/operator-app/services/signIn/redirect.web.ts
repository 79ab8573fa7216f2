import { maybeCompleteAuthSession } from 'expo-web-browser';

const CHANNEL = 'sign-in';

export const redirectUri = (): string => `${location.origin}/signed-in`;

export function onRedirect(listener: (url: string) => void): () => void {
  const channel = new BroadcastChannel(CHANNEL);
  channel.onmessage = (event: MessageEvent<string>) => listener(event.data);
  return () => channel.close();
}

/** Runs in the pop-up. A provider that sets Cross-Origin-Opener-Policy cuts it from its opener. */
export function passRedirectOn(): void {
  if (window.opener) {
    maybeCompleteAuthSession();
  } else {
    new BroadcastChannel(CHANNEL).postMessage(location.href);
    window.close();
  }
}
