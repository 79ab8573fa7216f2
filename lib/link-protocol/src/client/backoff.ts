import { RECONNECT_FIRST_DELAY_MS, RECONNECT_MAX_DELAY_MS } from '../limits';

/** 1, 2, 4, 8, 16, then 30 s. */
export function reconnectDelayMs(failedAttempts: number): number {
  return Math.min(RECONNECT_FIRST_DELAY_MS * 2 ** failedAttempts, RECONNECT_MAX_DELAY_MS);
}
