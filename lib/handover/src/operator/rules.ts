import {
  ageOf,
  distanceToHomeM,
  homeOf,
  TELEMETRY_STALE_MS,
  type Instant,
  type Telemetry,
} from '@remote-drone/link-protocol';
import { LINK_TOO_SLOW, takeControlRefusal } from '../takeControl';
import type { OperatorState } from './types';

/** DJI aircraft land where they are when told to return from this close. */
const NEAR_HOME_M = 20;
const BATTERY_LOW_PCT = 20;
const BATTERY_CRITICAL_PCT = 10;

export type ReturnHomeAvailability = 'available' | 'nearHome' | 'noHomePoint';
export type BatteryLevel = 'ok' | 'low' | 'critical' | 'unknown';

/** Null if unknown. Telemetry from well in the future means that this clock is wrong. */
export function telemetryAgeMs({ telemetry }: OperatorState, now: Instant): number | null {
  const ageMs = telemetry && ageOf(telemetry.ts, now);
  return ageMs === null || ageMs < -TELEMETRY_STALE_MS ? null : Math.max(0, ageMs);
}

/** Why Take control is disabled: the shared rule, and what only the app knows of its link. */
export function takeControlBlocker(operator: OperatorState, now: Instant): string | null {
  if (!operator.connected) return 'Offline';
  if (!operator.drone || now.serviceMs === null) return 'Connecting to the drone';
  const refusal = takeControlRefusal(operator.user, operator.drone, telemetryAgeMs(operator, now));
  return refusal ?? (now.precise ? null : LINK_TOO_SLOW);
}

export function returnHomeAvailability(telemetry: Telemetry | null): ReturnHomeAvailability {
  if (!telemetry || !homeOf(telemetry)) return 'noHomePoint';
  return (distanceToHomeM(telemetry) ?? Infinity) <= NEAR_HOME_M ? 'nearHome' : 'available';
}

export function batteryLevel(batteryPct: number | null | undefined): BatteryLevel {
  if (batteryPct === null || batteryPct === undefined) return 'unknown';
  if (batteryPct < BATTERY_CRITICAL_PCT) return 'critical';
  return batteryPct < BATTERY_LOW_PCT ? 'low' : 'ok';
}
