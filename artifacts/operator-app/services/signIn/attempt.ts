import { getAuthConfig, type AuthConfig } from '@remote-drone/rest-contract/client';
import type { CodeGrant } from '@remote-drone/rest-contract/tokens';
import { AuthRequest, Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';
import { visitIdentityApp } from './identityApp';
import { onRedirect, redirectUri } from './redirect';

/** Android reports a closed browser just before it delivers the redirect that closed it. */
const REDIRECT_GRACE_MS = 1_000;

/** One trip to the identity provider, with its own PKCE secret and state. */
export interface Attempt {
  config: AuthConfig;
  request: AuthRequest;
  query: string;
}

export type Outcome =
  | { type: 'granted'; grant: CodeGrant }
  | { type: 'cancelled' }
  | { type: 'failed'; message: string };

/** Everything that must be awaited, done ahead: a pop-up may open only within the click. */
export async function prepareAttempt(): Promise<Attempt> {
  const config = await getAuthConfig();
  const request = new AuthRequest({
    clientId: config.clientId,
    scopes: config.scopes,
    redirectUri: redirectUri(),
    // OpenID Connect grants offline_access only with this prompt.
    prompt: Prompt.Consent,
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: '' });
  return { config, request, query: url.slice('?'.length) };
}

/**
 * Sends the user to the provider. `cancelled` is not final: a redirect that still arrives is
 * reported too, until the returned function is called.
 */
export function runAttempt(attempt: Attempt, report: (outcome: Outcome) => void): () => void {
  let over = false;
  let graceTimer: ReturnType<typeof setTimeout> | undefined;

  const stop = (): void => {
    over = true;
    clearTimeout(graceTimer);
    stopListening();
  };
  const settle = (outcome: Outcome): void => {
    if (over) return;
    stop();
    report(outcome);
  };
  const stopListening = onRedirect((url) => {
    // Another link, or the answer to an earlier attempt, is none of this one's business.
    if (url.includes(`state=${attempt.request.state}`)) settle(readRedirect(attempt, url));
  });

  visitProvider(attempt).then(
    (url) => {
      if (url) settle(readRedirect(attempt, url));
      else if (!over) graceTimer = setTimeout(report, REDIRECT_GRACE_MS, { type: 'cancelled' });
    },
    (error: Error) => settle({ type: 'failed', message: explain(error) }),
  );
  return stop;
}

/** Gives the redirect, or null if the user came back without one. */
async function visitProvider({ config, request, query }: Attempt): Promise<string | null> {
  const at = (endpoint: string): string => endpoint + (endpoint.includes('?') ? '&' : '?') + query;

  // A page cannot tell whether an app is installed.
  const identityApp = Platform.OS !== 'web' && config.identityAppUrl;
  if (identityApp && (await visitIdentityApp(at(identityApp)))) return null;

  const result = await request.promptAsync(config, { url: at(config.authorizationEndpoint) });
  return 'url' in result ? result.url : null;
}

function readRedirect({ request }: Attempt, url: string): Outcome {
  const result = request.parseReturnUrl(url);
  const { code, error, error_description } = 'params' in result ? result.params : {};
  const { codeVerifier, redirectUri } = request;

  if (result.type === 'success' && code && codeVerifier) {
    return { type: 'granted', grant: { code, codeVerifier, redirectUri } };
  }
  const message = error_description || error || 'The identity provider gave no valid answer.';
  return { type: 'failed', message };
}

function explain(error: Error & { code?: string }): string {
  return error.code === 'ERR_WEB_BROWSER_BLOCKED'
    ? 'The browser blocked the sign-in window. Allow pop-ups for this site and try again.'
    : error.message;
}
