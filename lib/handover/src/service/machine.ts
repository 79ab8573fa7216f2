import {
  REQUEST_TIMEOUT_MS,
  TELEMETRY_LOST_MS,
  TELEMETRY_STALE_MS,
  toTimestamp,
} from '@remote-drone/link-protocol';
import { endedBy } from '../ending';
import { andThen, stay, type Machine, type TimePassed } from '../machine';
import {
  abandonRequests,
  CANNOT_RECORD,
  decideRequest,
  receiveRequest,
  RECORD_TIMEOUT_MS,
} from './requests';
import { endSession, hearGate, isHeldBy } from './sessions';
import { announceChanges, OFFLINE_STATUS } from './status';
import type {
  Request,
  ServiceEffect,
  ServiceEvent,
  ServiceInstant,
  ServiceState,
  ServiceStep,
} from './types';

export function initialService(droneId: string, orgId: string): ServiceState {
  return {
    droneId,
    orgId,
    controllerUserId: null,
    reported: OFFLINE_STATUS,
    sampledAtMs: -Infinity,
    unrecorded: [],
    session: null,
    status: OFFLINE_STATUS,
  };
}

const recordDueMs = (request: Request | undefined): number =>
  request ? request.receivedAtMs + RECORD_TIMEOUT_MS : Infinity;

const grantDueMs = ({ session }: ServiceState): number =>
  session?.state === 'requesting' ? session.receivedAtMs + REQUEST_TIMEOUT_MS : Infinity;

const telemetryDueMs = ({ session, sampledAtMs }: ServiceState): number =>
  session ? sampledAtMs + TELEMETRY_STALE_MS : Infinity;

function nextDeadlineMs(drone: ServiceState): number {
  return Math.min(
    recordDueMs(drone.unrecorded[0]),
    grantDueMs(drone),
    telemetryDueMs(drone),
    drone.status.online ? drone.sampledAtMs + TELEMETRY_LOST_MS : Infinity,
  );
}

function enforceTimers(drone: ServiceState, now: ServiceInstant): ServiceStep {
  const isDue = (dueMs: number): boolean => now.monotonicMs >= dueMs;
  if (!isDue(nextDeadlineMs(drone))) return stay(drone);
  const isOverdue = (request: Request): boolean => isDue(recordDueMs(request));
  return andThen(abandonRequests(drone, isOverdue, CANNOT_RECORD, now), (state) => {
    if (isDue(telemetryDueMs(state)))
      return endSession(state, 'linkLost', now, 'Telemetry stopped');
    if (isDue(grantDueMs(state))) {
      return endSession(state, 'timeout', now, 'The drone did not answer');
    }
    return stay(state);
  });
}

/** Ends the session and the waiting requests of every requester who is gone. */
function loseOperators(
  drone: ServiceState,
  isGone: (request: Request) => boolean,
  detail: string,
  now: ServiceInstant,
): ServiceStep {
  return andThen(abandonRequests(drone, isGone, endedBy('linkLost', detail), now), (state) =>
    state.session && isGone(state.session)
      ? endSession(state, 'linkLost', now, detail)
      : stay(state),
  );
}

function dropController(drone: ServiceState, now: ServiceInstant): ServiceStep {
  const reported = { ...drone.reported, remoteEnabled: false, videoAvailable: false };
  const state = { ...drone, reported, controllerUserId: null, sampledAtMs: -Infinity };
  return endSession(state, 'linkLost', now, "The drone's link dropped");
}

function react(
  drone: ServiceState,
  event: ServiceEvent | TimePassed,
  now: ServiceInstant,
): ServiceStep {
  const { session } = drone;
  switch (event.type) {
    case 'commandReceived': {
      const { socketId, command } = event;
      if (session?.state !== 'active' || !isHeldBy(drone, socketId, command.sessionId)) {
        return stay(drone);
      }
      const message = { event: 'control:cmd', payload: command } as const;
      return { state: drone, effects: [{ type: 'sendToController', message }] };
    }
    case 'ackReceived': {
      if (session?.sessionId !== event.ack.sessionId) return stay(drone);
      const { socketId } = session.requester;
      const message = { event: 'control:ack', payload: event.ack } as const;
      return { state: drone, effects: [{ type: 'sendToOperator', socketId, message }] };
    }
    case 'telemetryReceived': {
      const ageMs = Math.max(0, now.serviceMs - event.sampledAtServiceMs);
      return stay({ ...drone, sampledAtMs: Math.max(drone.sampledAtMs, now.monotonicMs - ageMs) });
    }
    case 'requestReceived': {
      const { sessionId, requestId, requester } = event;
      const received = { startedAt: toTimestamp(now.serviceMs), receivedAtMs: now.monotonicMs };
      return receiveRequest(drone, { sessionId, requestId, requester, ...received }, now);
    }
    case 'recordSaved':
      return decideRequest(drone, event.sessionId, now);
    case 'recordFailed':
      return abandonRequests(drone, (r) => r.sessionId === event.sessionId, CANNOT_RECORD, now);
    case 'gateReported':
      return hearGate(drone, event.report, now);
    case 'releaseReceived':
      if (!isHeldBy(drone, event.socketId, event.release.sessionId)) return stay(drone);
      return endSession(drone, event.release.reason ?? 'released', now);
    case 'operatorDropped': {
      const isGone = (request: Request): boolean => request.requester.socketId === event.socketId;
      return loseOperators(drone, isGone, "The operator's link dropped", now);
    }
    case 'serviceStopping':
      return loseOperators(drone, () => true, 'The service stopped', now);
    case 'controllerConnected':
      // A new controller knows nothing of the session that the one it replaces had granted.
      return andThen(dropController(drone, now), (state) =>
        stay({ ...state, controllerUserId: event.userId }),
      );
    case 'controllerDropped':
      return dropController(drone, now);
    case 'droneStateReported':
      return stay({ ...drone, reported: event.reported });
    case 'timePassed':
      return stay(drone);
  }
}

/** One for each drone, in the cloud service. It authorises, relays and records. */
export const serviceMachine: Machine<ServiceState, ServiceEvent, ServiceEffect, ServiceInstant> = {
  step: (drone, event, now) =>
    announceChanges(
      andThen(enforceTimers(drone, now), (state) => react(state, event, now)),
      now,
    ),
  nextDeadlineMs,
};
