import { ApiError, fetchJson } from './http';
import type { TokenKeeper } from './tokens';

interface Service {
  origin: string;
  tokens: TokenKeeper;
}

let service: Service | undefined;

/** Points every generated call at a service. Call it once, before the first of them. */
export function configureRequests(settings: Service): void {
  service = settings;
}

/** Carries every generated call: adds the bearer token, and meets a 401 with one silent refresh. */
export async function request<Body>(path: string, init: RequestInit): Promise<Body> {
  if (!service) throw new Error('Call configureRequests() before the first request.');
  const { origin, tokens } = service;

  const send = (token: string | null): Promise<Body> => {
    const headers = new Headers(init.headers);
    if (token) headers.set('Authorization', `Bearer ${token}`);
    return fetchJson(origin + path, { ...init, headers });
  };

  if (tokens.signedIn && !tokens.current()) await tokens.refresh();
  const token = tokens.current();
  try {
    return await send(token);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 401) throw error;
    // Another call may have met the same 401 first, and refreshed already.
    if (tokens.current() === token) await tokens.refresh();
    return send(tokens.current());
  }
}
