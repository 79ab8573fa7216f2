import cookieParser from 'cookie-parser';
import { Router, urlencoded, type CookieOptions, type Request, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { z } from 'zod';
import type { Auth } from '../auth';
import { SIGN_IN_IDLE_MS, type IssuedTokens } from '../auth/tokenIssuer';
import { HttpError, invalidGrant, invalidRequest, parseInput } from '../lib/httpError';
import { isAllowedOrigin } from '../lib/origin';

const SCOPES = ['openid', 'profile', 'email', 'offline_access'];
const REFRESH_COOKIE = 'remote_drone_refresh';
const MAX_FAILED_ATTEMPTS_PER_MINUTE = 600;

// Orval generates no schemas for forms.
const field = (maxLength: number): z.ZodString => z.string().min(1).max(maxLength);
const grantType = z.object({ grant_type: z.string() });
const codeGrant = z.object({
  code: field(4096),
  code_verifier: field(128),
  redirect_uri: field(2048),
});
const refreshGrant = z.object({ refresh_token: field(512).optional() });
const revocation = z.object({ token: field(512).optional() });

/** Browsers send `Origin` with every POST, and the other clients never do. */
const isWebsite = (request: Request): boolean => request.headers.origin !== undefined;

function cookieToken(request: Request): string | undefined {
  const token: unknown = request.cookies[REFRESH_COOKIE];
  return isWebsite(request) && typeof token === 'string' ? token : undefined;
}

function presentedRefreshToken(request: Request): string | undefined {
  return parseInput(refreshGrant, request.body).refresh_token ?? cookieToken(request);
}

const requireOwnOrigin: RequestHandler = (request, _response, next) => {
  if (isAllowedOrigin(request)) return next();
  throw new HttpError(403, 'forbidden_origin', 'Only this service’s own website may sign in.');
};

function limitAttempts({ accounts }: Auth): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: MAX_FAILED_ATTEMPTS_PER_MINUTE,
    skipSuccessfulRequests: true,
    // Failures from the same office must not keep a flying operator from refreshing.
    skip(request) {
      const token = presentedRefreshToken(request);
      const refreshes = parseInput(grantType, request.body).grant_type === 'refresh_token';
      return refreshes && token !== undefined && accounts.signInOf(token) !== undefined;
    },
    message: {
      error: 'too_many_requests',
      message: 'Too many failed sign-in attempts from this address. Try again in a minute.',
    },
    legacyHeaders: false,
    standardHeaders: true,
    // Its checks of the proxy set-up print to the console on headers that any client can send.
    validate: false,
  });
}

async function grantTokens({ issuer }: Auth, request: Request): Promise<IssuedTokens> {
  switch (parseInput(grantType, request.body).grant_type) {
    case 'authorization_code':
      return issuer.exchangeCode(parseInput(codeGrant, request.body));
    case 'refresh_token': {
      const token = presentedRefreshToken(request);
      if (token) return issuer.refresh(token);
      throw isWebsite(request)
        ? invalidGrant('Sign in first.')
        : invalidRequest('refresh_token: missing');
    }
    default:
      throw new HttpError(
        400,
        'unsupported_grant_type',
        'Use authorization_code or refresh_token.',
      );
  }
}

export function authRouter(
  auth: Auth,
  settings: { clientId: string; identityAppUrl?: string; secure: boolean },
): Router {
  const { clientId, identityAppUrl, secure } = settings;
  const cookie: CookieOptions = { httpOnly: true, sameSite: 'strict', secure, path: '/api/auth' };
  const router = Router();
  router.use('/auth', requireOwnOrigin, cookieParser(), urlencoded({ limit: '16kb' }));

  router.get('/auth/config', async (_request, response) => {
    const authorizationEndpoint = await auth.provider.authorizationEndpoint();
    response.json({ authorizationEndpoint, clientId, scopes: SCOPES, identityAppUrl });
  });

  router.post('/auth/token', limitAttempts(auth), async (request, response) => {
    const { accessToken, refreshToken, expiresInS } = await grantTokens(auth, request);
    if (isWebsite(request)) {
      response.cookie(REFRESH_COOKIE, refreshToken, { ...cookie, maxAge: SIGN_IN_IDLE_MS });
    }
    response.json({
      access_token: accessToken,
      refresh_token: isWebsite(request) ? undefined : refreshToken,
      expires_in: expiresInS,
      token_type: 'Bearer',
    });
  });

  router.post('/auth/revoke', async (request, response) => {
    const { token } = parseInput(revocation, request.body);
    if (isWebsite(request)) response.clearCookie(REFRESH_COOKIE, cookie);
    else if (!token) throw invalidRequest('token: missing');
    // The cookie may belong to a later sign-in, made in another tab.
    for (const presented of [token, cookieToken(request)]) {
      if (presented) await auth.issuer.revoke(presented);
    }
    response.json({});
  });

  return router;
}
