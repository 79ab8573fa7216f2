/** The time limits that app, service and controller must agree on. */

export const BEAT_MS = 100;
export const STICK_DEADZONE = 0.05;

/** A command this old moves nothing, and this long without a fresh one the aircraft holds. */
export const COMMAND_LIFETIME_MS = 500;
/** This long without a fresh command (at the gate) or an ack (in the app) ends the session. */
export const SESSION_SILENCE_MS = 2_000;
export const REQUEST_TIMEOUT_MS = 5_000;

export const TELEMETRY_STALE_MS = 2_000;
export const TELEMETRY_LOST_MS = 10_000;

export const CLOCK_SYNC_INTERVAL_MS = 5_000;
export const CLOCK_SAMPLE_WINDOW_MS = 30_000;
/** Each end errs by at most half of this, so operator and gate disagree by at most all of it. */
export const CLOCK_MAX_ROUND_TRIP_MS = 300;

export const PING_INTERVAL_MS = 1_000;
export const PING_TIMEOUT_MS = 2_000;
export const RECONNECT_FIRST_DELAY_MS = 1_000;
export const RECONNECT_MAX_DELAY_MS = 30_000;
