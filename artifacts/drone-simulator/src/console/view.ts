import type { ControllerStatus } from '@remote-drone/controller-kit';
import { UNAUTHORIZED } from '@remote-drone/link-protocol';
import type { Simulator } from '../simulator';

interface Headline {
  tone: 'pic' | 'remote' | 'returned' | 'failsafe';
  headline: string;
  explanation: string;
}

const REMOTE_ACTIVITY = {
  sticks: 'Remote control is active.',
  hold: 'The aircraft is holding.',
  rth: 'The aircraft is returning home.',
  land: 'The aircraft is landing.',
};

function whyHandedBack({ handedBack, aircraftFault }: ControllerStatus): string | null {
  if (!handedBack) return null;
  const { operatorName, endReason, detail } = handedBack;
  if (aircraftFault) return `The aircraft refused an order: ${aircraftFault}`;
  switch (endReason) {
    case 'reclaimed':
      return `${detail ?? `You reclaimed it from ${operatorName}`}. Remote operation is off.`;
    case 'linkLost':
      return `The link to ${operatorName} was lost.`;
    case 'timeout':
      return `${operatorName} did not hear your answer in time.`;
    default:
      return `${operatorName} released control.`;
  }
}

function headlineOf({
  controller: { status },
  aircraft: { doing, readings },
}: Simulator): Headline {
  if (doing === 'failsafe') {
    const explanation = 'Low battery: it is returning home to land. Remote control is locked out.';
    return { tone: 'failsafe', headline: 'The aircraft is flying itself', explanation };
  }
  if (status.operatorName !== null) {
    const explanation = readings.isFlying ? REMOTE_ACTIVITY[doing] : 'Only you can take off.';
    const headline = `${status.operatorName} ${readings.isFlying ? 'is flying' : 'has control'}`;
    return { tone: 'remote', headline, explanation };
  }
  const why = whyHandedBack(status);
  if (why) return { tone: 'returned', headline: 'The aircraft is yours again', explanation: why };
  return {
    tone: 'pic',
    headline: readings.isFlying ? 'You are flying' : 'You have the aircraft',
    explanation: status.remoteEnabled
      ? 'An operator can take control at any moment.'
      : 'Remote operation is off. Nobody else can take control.',
  };
}

function linkOf({ connection }: ControllerStatus): {
  note: string;
  offer?: 'sign-in' | 'reconnect';
} {
  switch (connection.state) {
    case 'closed':
      return {
        note: 'The drone appears for the organisation that you sign in to.',
        offer: 'sign-in',
      };
    case 'connecting':
      return { note: 'Connecting to the service…' };
    case 'connected':
      return { note: 'Connected. Your organisation can see this drone.' };
    case 'replaced':
      return { note: 'Another controller of yours has connected this drone.', offer: 'reconnect' };
    case 'retrying':
      return connection.problem === UNAUTHORIZED
        ? { note: 'The service no longer accepts your sign-in.', offer: 'sign-in' }
        : { note: `Not connected (${connection.problem}). Trying again…`, offer: 'reconnect' };
  }
}

/** What the aircraft has now, in the form that scripts rely on. */
export function stateOf({ droneId, aircraft }: Simulator): object {
  return {
    droneId,
    owner: aircraft.owner,
    doing: aircraft.doing,
    sticks: aircraft.sticks,
    telemetry: { droneId, ts: new Date().toISOString(), ...aircraft.readings },
  };
}

/** All that the page shows. It leaves out the video address, which holds a key. */
export function pageViewOf(simulator: Simulator): object {
  const { identity, aircraft, answer } = simulator;
  const { status } = simulator.controller;
  return {
    ...headlineOf(simulator),
    aircraftName: `${identity.name} · ${identity.make} ${identity.model}`,
    link: { connected: status.connection.state === 'connected', ...linkOf(status) },
    remoteEnabled: status.remoteEnabled,
    videoAvailable: status.videoAvailable,
    readings: aircraft.readings,
    telemetryPaused: aircraft.telemetryPaused,
    answer,
  };
}
