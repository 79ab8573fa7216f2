import { toTimestamp } from '@remote-drone/link-protocol';
import { endedBy, type Ending } from '../ending';
import { stay } from '../machine';
import { hasControlNotice, takeControlRefusal } from '../takeControl';
import { answer, answerAndRecord, record } from './effects';
import { statusOf } from './status';
import type { Request, Requester, ServiceInstant, ServiceState, ServiceStep } from './types';

/** Short enough that the operator hears the reason before the request times out. */
export const RECORD_TIMEOUT_MS = 3_000;

export const CANNOT_RECORD = endedBy('denied', 'The hand-over cannot be recorded right now');
/** Also the answer for another organisation's drone, which must look no different. */
export const UNKNOWN_DRONE = endedBy('denied', 'Unknown drone');

/** The record comes before any answer, so that no crash can hide an answered request. */
export function receiveRequest(
  drone: ServiceState,
  request: Request,
  now: ServiceInstant,
): ServiceStep {
  if (request.requester.orgId !== drone.orgId) {
    return { state: drone, effects: [answer(drone, request, UNKNOWN_DRONE)] };
  }
  return {
    state: { ...drone, unrecorded: [...drone.unrecorded, request] },
    effects: [record(drone, request, { state: 'requesting' }, now)],
  };
}

function refusalOf(drone: ServiceState, requester: Requester, now: ServiceInstant): string | null {
  const telemetryAgeMs = now.monotonicMs - drone.sampledAtMs;
  const refusal = takeControlRefusal(requester, statusOf(drone, now), telemetryAgeMs);
  if (refusal || !drone.session) return refusal;
  const holder = drone.session.requester;
  return holder.userId === requester.userId
    ? 'You already have a session with this drone, perhaps on another device'
    : hasControlNotice(holder.displayName);
}

export function decideRequest(
  before: ServiceState,
  sessionId: string,
  now: ServiceInstant,
): ServiceStep {
  const request = before.unrecorded.find((waiting) => waiting.sessionId === sessionId);
  if (!request) return stay(before);
  const drone = { ...before, unrecorded: before.unrecorded.filter((other) => other !== request) };

  const refusal = refusalOf(drone, request.requester, now);
  if (refusal) {
    return {
      state: drone,
      effects: answerAndRecord(drone, request, endedBy('denied', refusal), now),
    };
  }
  const { userId: id, displayName } = request.requester;
  const payload = { sessionId, ts: toTimestamp(now.serviceMs), operator: { id, displayName } };
  return {
    state: { ...drone, session: { ...request, state: 'requesting' } },
    effects: [
      answer(drone, request, { state: 'requesting' }),
      { type: 'sendToController', message: { event: 'control:request', payload } },
    ],
  };
}

export function abandonRequests(
  drone: ServiceState,
  isAbandoned: (request: Request) => boolean,
  ending: Ending,
  now: ServiceInstant,
): ServiceStep {
  return {
    state: { ...drone, unrecorded: drone.unrecorded.filter((request) => !isAbandoned(request)) },
    effects: drone.unrecorded
      .filter(isAbandoned)
      .flatMap((request) => answerAndRecord(drone, request, ending, now)),
  };
}
