import { toTimestamp } from '@remote-drone/link-protocol';
import type { Ending } from '../ending';
import type { Request, ServiceEffect, ServiceInstant, ServiceState } from './types';

type Progress = { state: 'requesting' | 'active' } | Ending;

export function record(
  { droneId, orgId }: ServiceState,
  request: Request,
  progress: Progress,
  now: ServiceInstant,
): ServiceEffect {
  const ending = 'endReason' in progress ? progress : null;
  return {
    type: 'record',
    record: {
      id: request.sessionId,
      droneId,
      orgId,
      userId: request.requester.userId,
      state: progress.state,
      startedAt: request.startedAt,
      endedAt: ending && toTimestamp(now.serviceMs),
      endReason: ending?.endReason ?? null,
      detail: ending?.detail ?? null,
    },
  };
}

export function answer(
  { droneId }: ServiceState,
  { sessionId, requestId, requester }: Request,
  progress: Progress,
): ServiceEffect {
  const payload = { sessionId, droneId, requestId, ...progress };
  return {
    type: 'sendToOperator',
    socketId: requester.socketId,
    message: { event: 'control:state', payload },
  };
}

export function answerAndRecord(
  drone: ServiceState,
  request: Request,
  progress: Progress,
  now: ServiceInstant,
): ServiceEffect[] {
  return [answer(drone, request, progress), record(drone, request, progress, now)];
}
