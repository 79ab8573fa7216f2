import type { Request, RequestHandler } from 'express';
import { bearerToken, type Accounts, type Principal } from '../auth/principal';
import { HttpError } from '../lib/httpError';

const principals = new WeakMap<object, Principal>();

export function requireUser(accounts: Accounts): RequestHandler {
  return async (request, response, next) => {
    const token = bearerToken(request.headers.authorization);
    const principal = token && (await accounts.authenticate(token));
    if (!principal) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new HttpError(401, 'unauthorized', 'The access token is missing, expired or revoked.');
    }
    principals.set(request, principal);
    next();
  };
}

/** The caller of a route that is mounted behind `requireUser`. */
export function principalOf(request: Pick<Request, 'headers'>): Principal {
  const principal = principals.get(request);
  if (!principal) throw new Error('This route is not mounted behind requireUser');
  return principal;
}
