import { TELEMETRY_LOST_MS, type ControlStatus } from '@remote-drone/link-protocol';
import type { ServiceInstant, ServiceState, ServiceStep } from './types';

export const OFFLINE_STATUS: ControlStatus = {
  online: false,
  remoteEnabled: false,
  reclaimed: false,
  videoAvailable: false,
  controlOwner: 'none',
  controllingUserId: null,
};

export function statusOf(drone: ServiceState, now: ServiceInstant): ControlStatus {
  const online =
    drone.controllerUserId !== null && now.monotonicMs < drone.sampledAtMs + TELEMETRY_LOST_MS;
  const holder = drone.session?.state === 'active' ? drone.session.requester : undefined;
  const { remoteEnabled, reclaimed, videoAvailable } = drone.reported;
  return {
    online,
    remoteEnabled,
    reclaimed,
    videoAvailable,
    controlOwner: holder ? 'remote' : online ? 'pic' : 'none',
    controllingUserId: holder?.userId ?? null,
    controllingUserName: holder?.displayName,
  };
}

function isSame(a: ControlStatus, b: ControlStatus): boolean {
  return (
    a.online === b.online &&
    a.remoteEnabled === b.remoteEnabled &&
    a.reclaimed === b.reclaimed &&
    a.videoAvailable === b.videoAvailable &&
    a.controllingUserId === b.controllingUserId
  );
}

/** The status goes out first, so that no screen pairs a new answer with the old owner. */
export function announceChanges(step: ServiceStep, now: ServiceInstant): ServiceStep {
  const status = statusOf(step.state, now);
  if (isSame(status, step.state.status)) return step;
  return {
    state: { ...step.state, status },
    effects: [{ type: 'announceStatus', status }, ...step.effects],
  };
}

/** A user may replace their own controller, as after a restart, but never someone else's. */
export function mayConnectController(drone: ServiceState, userId: string): boolean {
  return drone.controllerUserId === null || drone.controllerUserId === userId;
}
