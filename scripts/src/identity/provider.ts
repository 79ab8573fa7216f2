import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { isLoopbackHost } from '@remote-drone/link-protocol';
import Provider, { type JWK } from 'oidc-provider';
import { LOCAL_CLIENT_ID } from './client';
import { problemPage } from './pages';
import type { People } from './people';
import { recordsIn, type Store } from './store';

const PHONE_REDIRECT = 'remotedrone://signed-in';
const HOUR_S = 3600;
const MONTH_S = 30 * 24 * HOUR_S;

function isOurRedirect(address: string): boolean {
  if (address === PHONE_REDIRECT) return true;
  if (!URL.canParse(address)) return false;
  const { protocol, hostname, pathname } = new URL(address);
  return /^https?:$/.test(protocol) && isLoopbackHost(hostname) && pathname === '/signed-in';
}

function signingKey(store: Store): JWK {
  const key =
    store.get<JWK>('SigningKey') ??
    generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ format: 'jwk' });
  store.set('SigningKey', key);
  return key;
}

export function createProvider(issuer: string, store: Store, people: People): Provider {
  const provider = new Provider(issuer, {
    adapter: (kind) => recordsIn(store, kind),
    clients: [
      {
        client_id: LOCAL_CLIENT_ID,
        token_endpoint_auth_method: 'none',
        id_token_signed_response_alg: 'ES256',
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: ['http://127.0.0.1/signed-in'],
      },
    ],
    jwks: { keys: [signingKey(store)] },
    cookies: { keys: [randomBytes(32).toString('hex')] },
    responseTypes: ['code'],
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    clientBasedCORS: () => false,

    claims: { openid: ['sub', 'org_id', 'org_name', 'roles'], profile: ['name'], email: ['email'] },
    conformIdTokenClaims: false,
    findAccount: (_context, accountId) => {
      const claims = people.claimsOf(accountId);
      return claims && { accountId, claims: () => claims };
    },

    issueRefreshToken: () => true,
    rotateRefreshToken: false,
    expiresWithSession: () => false,
    ttl: {
      AccessToken: 60,
      IdToken: HOUR_S,
      Interaction: HOUR_S,
      Session: HOUR_S,
      Grant: MONTH_S,
      RefreshToken: MONTH_S,
    },

    renderError: (context, { error, error_description }) => {
      context.type = 'html';
      context.body = problemPage(error_description ?? error);
    },
  });
  // The website and each console choose their own port, which a list of addresses cannot express.
  provider.Client.prototype.redirectUriAllowed = isOurRedirect;
  return provider;
}
