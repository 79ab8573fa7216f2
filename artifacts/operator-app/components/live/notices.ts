import type { Outcome, SessionView } from '@remote-drone/handover';
import { ORDER_NAMES } from '@/components/control/orders';
import type { IconName } from '@/components/ui/Icon';
import type { Snapshot } from '@/services/operatorLink';

export interface Notice {
  message: string;
  detail?: string;
  tone: 'danger' | 'warning';
  icon: IconName;
  /** Felt and heard as well as seen. */
  alarm?: boolean;
  action?: 'dismiss' | 'reconnect';
}

const UNCONFIRMED = 'Not confirmed by the aircraft';

function outcomeNotice(outcome: Outcome, unconfirmed: boolean): Notice | null {
  const { endReason, hadControl, detail } = outcome;
  const refusal = { tone: 'warning', icon: 'slash', action: 'dismiss' } as const;
  const alarm = { tone: 'danger', alarm: true } as const;
  switch (endReason) {
    case 'denied':
      return { ...refusal, message: 'Control denied', detail };
    case 'timeout':
      return { ...refusal, message: 'Request timed out', detail: 'The drone did not answer' };
    case 'reclaimed':
      return { ...alarm, icon: 'user', message: 'Control reclaimed by pilot in command', detail };
    case 'linkLost':
      if (!hadControl) return { ...refusal, message: 'Link lost before control was granted' };
      return {
        ...alarm,
        icon: 'alert-octagon',
        message: 'Link lost – drone holding',
        detail: unconfirmed ? UNCONFIRMED : 'Control went back to the pilot in command',
      };
    case 'released':
      if (!unconfirmed) return null;
      return { tone: 'warning', icon: 'clock', message: 'Control released', detail: UNCONFIRMED };
  }
}

function linkNotice({ degraded, commandsApplied, onGround }: SessionView): Notice | null {
  const ignored = commandsApplied || onGround ? undefined : 'Commands are not being applied';
  if (degraded) {
    return { tone: 'danger', icon: 'activity', message: 'Link degraded', detail: ignored };
  }
  return ignored ? { tone: 'danger', icon: 'alert-triangle', message: ignored } : null;
}

function orderNotice({ unappliedOrder }: SessionView): Notice | null {
  if (!unappliedOrder) return null;
  const message = `${ORDER_NAMES[unappliedOrder]} was not applied`;
  return { tone: 'warning', icon: 'alert-triangle', message };
}

function batteryNotice({ battery, freshness }: Snapshot): Notice | null {
  if (freshness === 'lost') return null;
  if (battery === 'low') return { tone: 'warning', icon: 'battery', message: 'Battery low' };
  if (battery !== 'critical') return null;
  return {
    tone: 'danger',
    icon: 'battery',
    message: 'Battery critical – Return Home now',
    alarm: true,
  };
}

const OFFLINE: Notice = {
  tone: 'warning',
  icon: 'wifi-off',
  message: 'Offline',
  action: 'reconnect',
};

/** The banners to show, the most urgent first. */
export function noticesOf(snapshot: Snapshot): Notice[] {
  const { outcome, unconfirmed, session, outage } = snapshot;
  return [
    outcome && outcomeNotice(outcome, unconfirmed),
    session && linkNotice(session),
    session && orderNotice(session),
    batteryNotice(snapshot),
    outage && OFFLINE,
  ].filter((notice) => notice !== null);
}
