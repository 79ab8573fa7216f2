import type { GateReport, ReleaseReason } from '@remote-drone/link-protocol';
import { endedBy, reportedEnding } from '../ending';
import { stay } from '../machine';
import { answerAndRecord } from './effects';
import type { ServiceEffect, ServiceInstant, ServiceState, ServiceStep } from './types';

function releaseGate(sessionId: string, reason: ReleaseReason): ServiceEffect {
  const payload = { sessionId, reason };
  return { type: 'sendToController', message: { event: 'control:release', payload } };
}

export function isHeldBy({ session }: ServiceState, socketId: string, sessionId: string): boolean {
  return session?.sessionId === sessionId && session.requester.socketId === socketId;
}

export function endSession(
  drone: ServiceState,
  reason: ReleaseReason,
  now: ServiceInstant,
  detail?: string,
): ServiceStep {
  const { session } = drone;
  if (!session) return stay(drone);
  return {
    state: { ...drone, session: null },
    effects: [
      releaseGate(session.sessionId, reason),
      ...answerAndRecord(drone, session, endedBy(reason, detail), now),
    ],
  };
}

/** An ended session stays ended: a late grant is released, and only a reclaim amends its record. */
function hearOfEndedSession(drone: ServiceState, report: GateReport): ServiceStep {
  const { sessionId, detail = null } = report;
  if (report.state === 'active') {
    return { state: drone, effects: [releaseGate(sessionId, 'timeout')] };
  }
  if (reportedEnding(report).endReason !== 'reclaimed') return stay(drone);
  return { state: drone, effects: [{ type: 'recordReclaim', sessionId, detail }] };
}

export function hearGate(
  drone: ServiceState,
  report: GateReport,
  now: ServiceInstant,
): ServiceStep {
  const { session } = drone;
  if (session?.sessionId !== report.sessionId) return hearOfEndedSession(drone, report);
  if (report.state !== 'active') {
    return {
      state: { ...drone, session: null },
      effects: answerAndRecord(drone, session, reportedEnding(report), now),
    };
  }
  if (session.state === 'active') return stay(drone);
  return {
    state: { ...drone, session: { ...session, state: 'active' } },
    effects: answerAndRecord(drone, session, { state: 'active' }, now),
  };
}
