import type { SessionView } from '@remote-drone/handover';
import { ORDER_NAMES } from '@/components/control/orders';
import type { Snapshot } from '@/services/operatorLink';

interface Headline {
  /** Who is flying. */
  title: string;
  /** What the aircraft is doing, or why nobody can tell. */
  activity: string;
}

function sessionActivity({ doing, pendingOrder, onGround, ...session }: SessionView): string {
  if (onGround) return 'The pilot must take off';
  if (pendingOrder) return `Sending ${ORDER_NAMES[pendingOrder]}…`;
  if (doing === null) return 'No report from the aircraft';
  if (doing === 'rth') return 'Returning home';
  if (doing === 'land') return 'Landing';
  const isPushed = Object.values(session.sticks).some((axis) => axis !== 0);
  return doing === 'sticks' && isPushed ? 'Following your sticks' : 'Holding position';
}

function whereabouts(isFlying: boolean | null | undefined): string {
  if (isFlying == null) return 'Online';
  return isFlying ? 'In the air' : 'On the ground';
}

function silence({ outage, drone, freshness, unconfirmed }: Snapshot): Headline {
  const title = 'No report from the drone';
  if (outage) {
    const { retryInS } = outage;
    return { title, activity: retryInS ? `Reconnecting in ${retryInS} s` : 'Reconnecting…' };
  }
  if (!drone) return { title: 'Connecting…', activity: 'Waiting for the service' };
  if (!drone.online || freshness === 'lost') {
    return { title: 'Drone offline', activity: 'Showing its last report' };
  }
  return unconfirmed && freshness === 'fresh'
    ? { title: 'Control has ended', activity: 'Waiting for the aircraft to confirm' }
    : { title, activity: 'Showing its last report' };
}

export function headlineOf(snapshot: Snapshot): Headline {
  const { phase, session, whoIsFlying, drone, telemetry } = snapshot;
  const activity =
    phase === 'requesting' ? 'Asking for control…' : whereabouts(telemetry?.isFlying);
  switch (whoIsFlying) {
    case 'you':
      return {
        title: 'You are flying',
        activity: session ? sessionActivity(session) : 'Handing back…',
      };
    case 'youElsewhere':
      return { title: 'You have control elsewhere', activity };
    case 'anotherOperator':
      return { title: `${drone?.controllingUserName ?? 'Another operator'} has control`, activity };
    case 'pic':
      return { title: 'Pilot in command has control', activity };
    case 'unknown':
      return silence(snapshot);
  }
}
