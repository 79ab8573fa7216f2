import type { SignIn, TokenStore } from '@remote-drone/rest-contract/tokens';
import * as SecureStore from 'expo-secure-store';

const KEY = 'sign-in';
/** Readable while the phone is locked, and never copied to a backup or another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Both tokens are one item, so that an interrupted save cannot mix two sign-ins. */
export const tokenStore: TokenStore = {
  async load() {
    const stored = await SecureStore.getItemAsync(KEY, OPTIONS);
    return stored ? (JSON.parse(stored) as SignIn) : null;
  },
  save: (signIn) =>
    signIn
      ? SecureStore.setItemAsync(KEY, JSON.stringify(signIn), OPTIONS)
      : SecureStore.deleteItemAsync(KEY, OPTIONS),
};
