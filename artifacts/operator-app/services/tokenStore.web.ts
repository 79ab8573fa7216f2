import { revokeTokens } from '@remote-drone/rest-contract/client';
import type { TokenStore } from '@remote-drone/rest-contract/tokens';

const KEY = 'remote-drone.sign-in';

// Tabs share the cookie, so none may go on showing a user whom another has signed out.
window.addEventListener('storage', (event) => {
  if (event.key === KEY && [event.oldValue, event.newValue].includes('open')) location.reload();
});

/** Only the service can clear its cookie, so a sign-out made offline is finished at the next start. */
async function finishSignOut(): Promise<void> {
  await revokeTokens({});
  if (localStorage.getItem(KEY) === 'closed') localStorage.removeItem(KEY);
}

/**
 * Holds no token, only the fact that the HttpOnly cookie holds one. With it the website opens
 * signed in while offline.
 */
export const tokenStore: TokenStore = {
  async load() {
    const state = localStorage.getItem(KEY);
    if (state === 'closed') await finishSignOut();
    return state === 'open' ? {} : null;
  },
  save: (signIn) => Promise.resolve(localStorage.setItem(KEY, signIn ? 'open' : 'closed')),
};
