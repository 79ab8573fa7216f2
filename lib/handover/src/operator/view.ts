import {
  freshnessOf,
  type CommandKind,
  type Freshness,
  type Instant,
  type Sticks,
} from '@remote-drone/link-protocol';
import { mixSticks } from './commands';
import {
  batteryLevel,
  returnHomeAvailability,
  takeControlBlocker,
  telemetryAgeMs,
  type BatteryLevel,
  type ReturnHomeAvailability,
} from './rules';
import type { Active, OperatorState, Order, Outcome } from './types';

const DEGRADED_ROUND_TRIP_MS = 500;
const DEGRADED_SILENCE_MS = 1_000;
/** Longer than a sound link's first round trip, yet on screen within a second. */
const NOT_APPLIED_MS = 800;

export type WhoIsFlying = 'you' | 'youElsewhere' | 'anotherOperator' | 'pic' | 'unknown';

export interface SessionView {
  /** What the gate reports, or null when it has not reported for a second. */
  doing: CommandKind | null;
  /** The median of the last 20, or null when unknown. */
  roundTripMs: number | null;
  degraded: boolean;
  commandsApplied: boolean;
  onGround: boolean;
  /** Sent, and not yet confirmed by the gate. */
  pendingOrder: Order | null;
  /** A Return Home or Land that was given up. */
  unappliedOrder: Order | null;
  /** What the next command carries. */
  sticks: Sticks;
}

/** All that the screen may claim. It changes with time alone, so read it on a timer too. */
export interface OperatorView {
  phase: OperatorState['control']['phase'];
  whoIsFlying: WhoIsFlying;
  telemetryAgeMs: number | null;
  freshness: Freshness;
  battery: BatteryLevel;
  returnHome: ReturnHomeAvailability;
  takeControlBlocker: string | null;
  session: SessionView | null;
  outcome: Outcome | null;
  /** The session has ended here, but the aircraft has not yet been seen back with its pilot. */
  unconfirmed: boolean;
}

function median(values: number[]): number | null {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? null;
}

function viewSession(operator: OperatorState, session: Active, now: Instant): SessionView {
  const silent = now.monotonicMs - session.ackedAtMs > DEGRADED_SILENCE_MS;
  const roundTripMs = median(session.roundTripsMs);
  return {
    doing: silent ? null : session.doing,
    roundTripMs: silent || roundTripMs === null ? null : Math.max(1, Math.round(roundTripMs)),
    degraded:
      silent ||
      (roundTripMs ?? 0) > DEGRADED_ROUND_TRIP_MS ||
      (telemetryAgeMs(operator, now) ?? Infinity) > DEGRADED_SILENCE_MS,
    commandsApplied: now.monotonicMs - session.appliedAtMs < NOT_APPLIED_MS,
    onGround: operator.telemetry?.isFlying === false,
    pendingOrder: session.pendingOrder?.kind ?? null,
    unappliedOrder: session.unappliedOrder,
    sticks: mixSticks(session, operator.precision),
  };
}

function whoIsFlying({ control, drone, user }: OperatorState, hasNews: boolean): WhoIsFlying {
  if (control.phase === 'active' || control.phase === 'releasing') return 'you';
  if (!hasNews || !drone?.online) return 'unknown';
  if (drone.controlOwner !== 'remote') return 'pic';
  return drone.controllingUserId === user.userId ? 'youElsewhere' : 'anotherOperator';
}

export function viewOperator(operator: OperatorState, now: Instant): OperatorView {
  const { control, telemetry } = operator;
  const ageMs = telemetryAgeMs(operator, now);
  // While the clock is being sampled anew, nothing is fresh, but the drone is not gone either.
  const freshness = telemetry && ageMs === null ? 'stale' : freshnessOf(ageMs);
  const outcome = control.phase === 'idle' ? control.outcome : null;
  const unconfirmed = Boolean(outcome?.unconfirmedUntilMs);
  return {
    phase: control.phase,
    whoIsFlying: whoIsFlying(operator, freshness === 'fresh' && !unconfirmed),
    telemetryAgeMs: ageMs,
    freshness,
    battery: batteryLevel(telemetry?.batteryPct),
    returnHome: returnHomeAvailability(telemetry),
    takeControlBlocker: takeControlBlocker(operator, now),
    session: control.phase === 'active' ? viewSession(operator, control, now) : null,
    outcome,
    unconfirmed,
  };
}
