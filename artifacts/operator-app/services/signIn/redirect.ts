import * as Linking from 'expo-linking';

export const redirectUri = (): string => Linking.createURL('signed-in');

export function onRedirect(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

/** On a phone the system hands the redirect straight to `onRedirect`. */
export function passRedirectOn(): void {}
