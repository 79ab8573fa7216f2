import { createHash, randomBytes } from 'node:crypto';
import { stringify } from 'node:querystring';
import { bodyOf, request, type Reply, type RequestOptions } from './http';

export interface Person {
  name: string;
  email: string;
  organisation: string;
  supervisor: boolean;
}

/** A call to the service; the path is under `/api`. */
export type Api = <Body = unknown>(path: string, options?: RequestOptions) => Promise<Reply<Body>>;

export interface User extends Person {
  id: string;
  orgId: string;
  accessToken: string;
  refreshToken: string;
  /** Calls the service as this user. */
  api: Api;
}

/** An operator whom nobody has seen, in an organisation of their own unless one is given. */
export function newPerson(details: Partial<Person> = {}): Person {
  const tag = randomBytes(4).toString('hex');
  const {
    name = 'First Operator',
    email = `operator-${tag}@example.test`,
    organisation = `Survey Team ${tag}`,
    supervisor = false,
  } = details;
  return { name, email, organisation, supervisor };
}

/**
 * Does what a browser and its user do at the local provider: opens an authorisation address, and
 * sends or cancels the form. Gives the address that the provider redirects back to.
 */
export async function submitSignInForm(
  authorizationUrl: string,
  answer: Person | 'cancel',
): Promise<string> {
  const cookies: string[] = [];
  async function visit(url: string, form?: Record<string, string>): Promise<string> {
    const { headers, text } = await request(url, { form, headers: { cookie: cookies.join('; ') } });
    cookies.push(...(headers['set-cookie'] ?? []).map((cookie) => cookie.replace(/;.*/, '')));
    if (!headers.location) throw new Error(`The provider did not redirect:\n${text}`);
    return new URL(headers.location, url).href;
  }

  const formUrl = await visit(authorizationUrl);
  if (!formUrl.includes('/interaction/')) return formUrl;
  if (answer === 'cancel') return visit(await visit(formUrl, { cancel: 'yes' }));
  const { name, email, organisation, supervisor } = answer;
  return visit(
    await visit(formUrl, { name, email, organisation, supervisor: supervisor ? 'on' : '' }),
  );
}

/** The first half of a sign-in. Gives the form to send to `POST /auth/token`. */
export async function authorize(
  api: Api,
  person: Person,
  redirectUri = 'remotedrone://signed-in',
): Promise<Record<string, string>> {
  const { authorizationEndpoint, clientId, scopes } = bodyOf(
    await api<{ authorizationEndpoint: string; clientId: string; scopes: string[] }>(
      '/auth/config',
    ),
  );
  const verifier = randomBytes(32).toString('base64url');
  const query = stringify({
    response_type: 'code',
    client_id: clientId,
    scope: scopes.join(' '),
    redirect_uri: redirectUri,
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const separator = authorizationEndpoint.includes('?') ? '&' : '?';
  const redirect = await submitSignInForm(authorizationEndpoint + separator + query, person);
  const code = new URL(redirect).searchParams.get('code');
  if (!code) throw new Error(`The provider gave no code: ${redirect}`);
  return {
    grant_type: 'authorization_code',
    code,
    code_verifier: verifier,
    redirect_uri: redirectUri,
  };
}

export async function signIn(api: Api, person: Person): Promise<User> {
  const form = await authorize(api, person);
  const { access_token: accessToken, refresh_token: refreshToken } = bodyOf(
    await api<{ access_token: string; refresh_token: string }>('/auth/token', { form }),
  );
  const asUser: Api = (path, options) => api(path, { token: accessToken, ...options });
  const { id, orgId } = bodyOf(await asUser<{ id: string; orgId: string }>('/me'));
  return { ...person, id, orgId, accessToken, refreshToken, api: asUser };
}
