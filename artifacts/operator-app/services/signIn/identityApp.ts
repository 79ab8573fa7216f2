import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

/** False at once if the identity app is not installed; otherwise true when the user is back. */
export async function visitIdentityApp(url: string): Promise<boolean> {
  // Android rejects, where iOS says no, if the build does not declare the address's scheme.
  const opened = await Linking.canOpenURL(url)
    .then((installed) => installed && Linking.openURL(url))
    .catch(() => false);
  if (!opened) return false;

  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve(true);
    });
  });
}
