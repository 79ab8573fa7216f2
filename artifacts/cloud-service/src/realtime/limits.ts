/** What one client may ask of the service. Each lies far above what flying needs. */

export const MAX_MESSAGE_BYTES = 16_384;
export const MAX_SOCKETS_PER_USER = 1_000;
export const MAX_DRONES_PER_ORGANISATION = 1_000;
export const HANDSHAKE_TIMEOUT_MS = 10_000;
/** A sample dated further ahead comes from a wrong clock, and would look fresh for too long. */
export const MAX_TELEMETRY_LEAD_MS = 1_000;

export interface MessageRate {
  perSecond: number;
  /** Covers the flush after a stalled link, and subscribing to a whole fleet at once. */
  burst: number;
}

export const OPERATOR_RATE: MessageRate = { perSecond: 200, burst: 2_000 };
/** A controller acks every command, so an operator must run out well before it does. */
export const CONTROLLER_RATE: MessageRate = { perSecond: 500, burst: 5_000 };

/** These reach the database or the whole organisation, so each counts as several messages. */
export const COSTLY_EVENTS = new Set([
  'auth:renew',
  'control:request',
  'drone:hello',
  'drone:state',
]);
export const COSTLY_EVENT_WEIGHT = 10;
