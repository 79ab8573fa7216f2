import { isLoopbackHost } from '@remote-drone/link-protocol';
import type { RequestHandler } from 'express';
import { Refusal } from './actions';

/**
 * The console has no password, so no other page in the PIC's browser may reach it. `Host` gives
 * away a foreign name pointed at loopback, and `Origin` a foreign page. Scripts send no `Origin`.
 */
export const ownPageOnly: RequestHandler = (
  { headers: { host = '', origin } },
  _response,
  next,
) => {
  const isOwnHost = isLoopbackHost(host.replace(/:\d+$/, ''));
  if (isOwnHost && (origin === undefined || origin === `http://${host}`)) return next();
  throw new Refusal(403, 'forbidden', 'The console answers only its own page, on loopback.');
};
