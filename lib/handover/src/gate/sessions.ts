import {
  ageOf,
  REQUEST_TIMEOUT_MS,
  type GateReport,
  type GateRequest,
  type Instant,
} from '@remote-drone/link-protocol';
import { endedBy, type Ending } from '../ending';
import { andThen, stay } from '../machine';
import { hasControlNotice, LINK_TOO_SLOW } from '../takeControl';
import type { GateEffect, GateSession, GateState, GateStep } from './types';

const PIC_HANDS_OFF_MS = 2_000;

export function sendReport(report: GateReport): GateEffect {
  return { type: 'send', message: { event: 'control:state', payload: report } };
}

export function sendDroneState({ remoteEnabled, reclaimed }: GateState): GateEffect {
  return { type: 'sendDroneState', remoteEnabled, reclaimed };
}

function refusalOf(gate: GateState, request: GateRequest, now: Instant): string | null {
  if (!gate.remoteEnabled) return 'Remote operation is switched off';
  if (gate.session) return hasControlNotice(gate.session.operator.displayName);
  if (gate.aircraft.inFailsafe) return 'The aircraft is in a failsafe';
  if (gate.aircraft.picSteering || now.monotonicMs - gate.picSteeredAtMs < PIC_HANDS_OFF_MS) {
    return 'The pilot in command is steering';
  }
  const ageMs = ageOf(request.ts, now);
  if (ageMs === null || !now.precise) return `${LINK_TOO_SLOW} at the drone`;
  return Math.abs(ageMs) < REQUEST_TIMEOUT_MS ? null : 'The request arrived too late';
}

/** A grant tells the aircraft nothing, so one that the operator never hears of does no harm. */
export function answerRequest(
  gate: GateState,
  request: GateRequest,
  objection: string | undefined,
  now: Instant,
): GateStep {
  const { sessionId, operator } = request;
  const refusal = refusalOf(gate, request, now) ?? objection;
  if (refusal) {
    return { state: gate, effects: [sendReport({ sessionId, ...endedBy('denied', refusal) })] };
  }
  const session: GateSession = {
    id: sessionId,
    operator,
    highestSeq: -1,
    aliveAtMs: now.monotonicMs,
    intent: { kind: 'hold' },
    following: null,
  };
  const report: GateReport = { sessionId, state: 'active' };
  return {
    state: { ...gate, session },
    effects: [sendReport(report), { type: 'tellPic', operator, report }],
  };
}

export function endSession(gate: GateState, ending: Ending): GateStep {
  const { session } = gate;
  if (!session) return stay(gate);
  const report: GateReport = { sessionId: session.id, ...ending };
  // Even a hold would cancel a failsafe.
  const mustHandBack = session.following !== null && !gate.aircraft.inFailsafe;
  return {
    state: {
      ...gate,
      session: null,
      lastReclaim: ending.endReason === 'reclaimed' ? report : gate.lastReclaim,
    },
    effects: [
      ...(mustHandBack ? [{ type: 'handBack' } as const] : []),
      sendReport(report),
      { type: 'tellPic', operator: session.operator, report },
    ],
  };
}

/** Remote operation stays off until the PIC enables it again. */
export function reclaim(gate: GateState, detail?: string): GateStep {
  return andThen(endSession(gate, endedBy('reclaimed', detail)), (ended) => {
    const state = { ...ended, remoteEnabled: false, reclaimed: true };
    return { state, effects: [sendDroneState(state)] };
  });
}
