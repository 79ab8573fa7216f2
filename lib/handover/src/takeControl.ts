import { freshnessOf, type ControlStatus } from '@remote-drone/link-protocol';

export interface Applicant {
  userId: string;
  /** False for a supervisor. */
  canControl: boolean;
}

export const LINK_TOO_SLOW = 'Link too slow';

export function hasControlNotice(displayName = 'Another operator'): string {
  return `${displayName} has control`;
}

/** The Take control rule: why this user may not have this drone, or null if they may. */
export function takeControlRefusal(
  applicant: Applicant,
  drone: ControlStatus,
  telemetryAgeMs: number | null,
): string | null {
  if (!applicant.canControl) return 'Supervisors can watch but not take control';
  if (!drone.online) return 'The drone is offline';
  if (!drone.remoteEnabled) {
    return drone.reclaimed
      ? 'The pilot in command must enable remote operation again'
      : 'The pilot in command has not enabled remote operation';
  }
  if (drone.controlOwner === 'remote' && drone.controllingUserId !== applicant.userId) {
    return hasControlNotice(drone.controllingUserName);
  }
  if (freshnessOf(telemetryAgeMs) !== 'fresh') return 'Telemetry is stale';
  return null;
}
