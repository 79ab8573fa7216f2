import type { Drone } from '@remote-drone/rest-contract/client';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

interface DroneBadge {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** A saved list cannot vouch for a drone, so it says only what was last known. */
export function droneBadges(drone: Drone, current: boolean): DroneBadge[] {
  if (!drone.online) return [{ label: current ? 'Offline' : 'Was offline', tone: 'neutral' }];
  if (!current) return [{ label: 'Was online', tone: 'neutral' }];
  return [{ label: 'Online', tone: 'success' }, handOverBadge(drone)];
}

function handOverBadge(drone: Drone): DroneBadge {
  if (drone.controlOwner === 'remote') {
    const label = `${drone.controllingUserName ?? 'An operator'} has control`;
    return { label, tone: 'warning', icon: 'navigation' };
  }
  if (drone.remoteEnabled) return { label: 'Remote enabled', tone: 'info', icon: 'radio' };
  if (drone.reclaimed) return { label: 'Reclaimed by PIC', tone: 'warning', icon: 'user' };
  return { label: 'Remote off', tone: 'neutral', icon: 'slash' };
}
