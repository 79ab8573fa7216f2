import type { Stack } from '@remote-drone/test-stack';

export function refresh(stack: Stack, refreshToken: string) {
  const form = { grant_type: 'refresh_token', refresh_token: refreshToken };
  return stack.api('/auth/token', { form });
}

export function revoke(stack: Stack, token: string) {
  return stack.api('/auth/revoke', { form: { token } });
}

/** Whether an access token works, asked at a route that needs no database after its first call. */
export async function works(stack: Stack, token: string) {
  return (await stack.api('/drones', { token })).status === 200;
}

export const REFUSED = { status: 400, body: { error: 'invalid_grant' } };
export const UNAVAILABLE = { status: 503, body: { error: 'temporarily_unavailable' } };
