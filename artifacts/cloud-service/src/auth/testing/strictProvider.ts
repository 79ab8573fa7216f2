import { once } from 'node:events';
import { createServer } from 'node:http';
import Provider from 'oidc-provider';
import { vi } from 'vitest';

export const CLIENT_SECRET = 'a secret: with/odd+characters';
export const REDIRECT_URI = 'https://drones.example.test/signed-in';

/**
 * A provider set up as a company's would be, and unlike the local one: it wants a client secret,
 * grants offline access only with consent, and revokes a grant whose refresh token it sees twice.
 * Whoever visits is signed in at once.
 */
export async function startStrictProvider() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  // It warns at length of its development defaults, which suit a test.
  for (const level of ['info', 'warn']) vi.spyOn(console, level).mockReturnValue(undefined);
  const claims = { sub: 'operator', org_id: 'survey' };
  const provider = new Provider(url, {
    clients: [
      {
        client_id: 'remote-drone',
        client_secret: CLIENT_SECRET,
        grant_types: ['authorization_code', 'refresh_token'],
        redirect_uris: [REDIRECT_URI],
      },
    ],
    claims: { openid: ['sub', 'org_id'], profile: ['name'], email: ['email'] },
    findAccount: (_context, accountId) => ({ accountId, claims: () => claims }),
    features: { devInteractions: { enabled: false } },
    rotateRefreshToken: true,
  });

  const handle = provider.callback();
  server.on('request', async (request, response) => {
    if (!request.url.startsWith('/interaction/')) return handle(request, response);
    const grant = new provider.Grant({ accountId: claims.sub, clientId: 'remote-drone' });
    grant.addOIDCScope('openid profile email offline_access');
    const result = { login: { accountId: claims.sub }, consent: { grantId: await grant.save() } };
    return provider.interactionFinished(request, response, result);
  });

  return { url, provider, claims, close: () => server.close() };
}
