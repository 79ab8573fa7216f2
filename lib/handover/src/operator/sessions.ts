import {
  freshnessOf,
  REQUEST_TIMEOUT_MS,
  SESSION_SILENCE_MS,
  type Instant,
  type ReleaseReason,
  type SessionUpdate,
} from '@remote-drone/link-protocol';
import { endedBy, reportedEnding, type Ending } from '../ending';
import { stay } from '../machine';
import { giveOrder } from './commands';
import { takeControlBlocker, telemetryAgeMs } from './rules';
import type { Active, OperatorEffect, OperatorState, OperatorStep } from './types';

const RELEASE_PATIENCE_MS = 1_000;

function release(sessionId: string, reason: ReleaseReason): OperatorEffect {
  return { event: 'control:release', payload: { sessionId, reason } };
}

function finish(operator: OperatorState, ending: Ending, confirmed: boolean): OperatorState {
  const { control } = operator;
  if (control.phase === 'idle') return operator;
  const { requestId, sessionId } = control;
  const hadControl = control.phase !== 'requesting';
  // By then the gate has given up on this session, whatever it did or did not hear.
  const unconfirmedUntilMs =
    hadControl && !confirmed ? control.lastSent.serviceMs + SESSION_SILENCE_MS : null;
  const outcome = { ...ending, requestId, sessionId, hadControl, unconfirmedUntilMs };
  return { ...operator, control: { phase: 'idle', outcome } };
}

/** Ends the request or session on the app's own judgement, and tells the service if it can. */
export function giveUp(operator: OperatorState, reason: ReleaseReason): OperatorStep {
  const { control } = operator;
  if (control.phase === 'idle') return stay(operator);
  if (control.phase === 'releasing') return stay(finish(operator, endedBy('released'), false));
  return {
    state: finish(operator, endedBy(reason), false),
    effects: control.sessionId ? [release(control.sessionId, reason)] : [],
  };
}

export function requestControl(
  operator: OperatorState,
  requestId: string,
  now: Instant,
): OperatorStep {
  const { droneId, control } = operator;
  if (!droneId || control.phase !== 'idle' || takeControlBlocker(operator, now)) {
    return stay(operator);
  }
  const dueAtMs = now.monotonicMs + REQUEST_TIMEOUT_MS;
  return {
    state: { ...operator, control: { phase: 'requesting', requestId, sessionId: null, dueAtMs } },
    effects: [{ event: 'control:request', payload: { droneId, requestId } }],
  };
}

export function leaveControl(operator: OperatorState, now: Instant): OperatorStep {
  const { control } = operator;
  if (control.phase === 'requesting') return giveUp(operator, 'released');
  if (control.phase !== 'active') return stay(operator);
  const held = giveOrder(control, 'hold', now);
  const { requestId, sessionId, lastSent } = held.state;
  const dueAtMs = now.monotonicMs + RELEASE_PATIENCE_MS;
  return {
    state: {
      ...operator,
      control: { phase: 'releasing', requestId, sessionId, lastSent, dueAtMs },
    },
    effects: [...held.effects, release(sessionId, 'released')],
  };
}

function activate(requestId: string, sessionId: string, now: Instant): Active {
  return {
    phase: 'active',
    requestId,
    sessionId,
    inputs: {},
    pendingOrder: null,
    unappliedOrder: null,
    nextBeatAtMs: now.monotonicMs,
    leftCentreThisBeat: false,
    lastSent: { seq: 0, serviceMs: 0, deflected: false },
    unacked: [],
    roundTripsMs: [],
    doing: null,
    ackedAtMs: now.monotonicMs,
    appliedAtMs: now.monotonicMs,
  };
}

/** News of a request that the app no longer waits for. It never gives control. */
function hearStray(operator: OperatorState, update: SessionUpdate): OperatorStep {
  const outcome = operator.control.phase === 'idle' ? operator.control.outcome : null;
  const last = outcome?.requestId === update.requestId ? outcome : null;
  if (update.state === 'requesting' || update.state === 'active') {
    const reason = last?.endReason === 'timeout' ? 'timeout' : 'released';
    return { state: operator, effects: [release(update.sessionId, reason)] };
  }
  if (!last?.hadControl || update.endReason !== 'reclaimed') return stay(operator);
  const reclaimed = { ...last, ...reportedEnding(update), unconfirmedUntilMs: null };
  return stay({ ...operator, control: { phase: 'idle', outcome: reclaimed } });
}

export function hearUpdate(
  operator: OperatorState,
  update: SessionUpdate,
  now: Instant,
): OperatorStep {
  const { control } = operator;
  if (control.phase === 'idle' || control.requestId !== update.requestId) {
    return hearStray(operator, update);
  }
  if (update.state !== 'requesting' && update.state !== 'active') {
    return stay(finish(operator, reportedEnding(update), update.state !== 'lost'));
  }
  if (control.phase !== 'requesting') return stay(operator);
  const { sessionId } = update;
  if (update.state === 'requesting')
    return stay({ ...operator, control: { ...control, sessionId } });
  // Telemetry may have gone stale meanwhile, and then not even the first command may go out.
  return enforceTimers({ ...operator, control: activate(control.requestId, sessionId, now) }, now);
}

export function enforceTimers(operator: OperatorState, now: Instant): OperatorStep {
  const { control } = operator;
  if (control.phase === 'idle') return stay(operator);
  if (control.phase !== 'active') {
    return now.monotonicMs >= control.dueAtMs ? giveUp(operator, 'timeout') : stay(operator);
  }
  const unanswered = now.monotonicMs - control.ackedAtMs >= SESSION_SILENCE_MS;
  const blind = freshnessOf(telemetryAgeMs(operator, now)) !== 'fresh';
  return unanswered || blind ? giveUp(operator, 'linkLost') : stay(operator);
}

/** Only fresh news from the aircraft can confirm that it is no longer under this app's control. */
export function confirmOutcome(operator: OperatorState, now: Instant): OperatorState {
  const { control, drone, telemetry } = operator;
  const outcome = control.phase === 'idle' ? control.outcome : null;
  if (!outcome?.unconfirmedUntilMs || !drone?.online || !telemetry) return operator;
  const confirmed =
    drone.controllingUserId !== operator.user.userId &&
    Date.parse(telemetry.ts) >= outcome.unconfirmedUntilMs &&
    freshnessOf(telemetryAgeMs(operator, now)) === 'fresh';
  if (!confirmed) return operator;
  const settled = { ...outcome, unconfirmedUntilMs: null };
  return { ...operator, control: { phase: 'idle', outcome: settled } };
}
