import type { Instant } from '@remote-drone/link-protocol';
import { andThen, stay, type Machine, type TimePassed } from '../machine';
import type { Applicant } from '../takeControl';
import { giveOrder, hearAck, keepBeat, takeInput } from './commands';
import { returnHomeAvailability } from './rules';
import {
  confirmOutcome,
  enforceTimers,
  giveUp,
  hearUpdate,
  leaveControl,
  requestControl,
} from './sessions';
import type {
  Active,
  ActiveStep,
  Idle,
  OperatorEffect,
  OperatorEvent,
  OperatorState,
  OperatorStep,
} from './types';

const IDLE: Idle = { phase: 'idle', outcome: null };
const NO_DRONE = { droneId: null, drone: null, telemetry: null, control: IDLE };

export function initialOperator(user: Applicant): OperatorState {
  return { user, connected: false, precision: false, ...NO_DRONE };
}

function whileActive(operator: OperatorState, act: (session: Active) => ActiveStep): OperatorStep {
  if (operator.control.phase !== 'active') return stay(operator);
  const { state: control, effects } = act(operator.control);
  return { state: control === operator.control ? operator : { ...operator, control }, effects };
}

function subscribe(operator: OperatorState): OperatorStep {
  const { droneId } = operator;
  if (!droneId) return stay(operator);
  return { state: operator, effects: [{ event: 'telemetry:subscribe', payload: { droneId } }] };
}

function closeDrone(operator: OperatorState, now: Instant): OperatorStep {
  const { droneId } = operator;
  if (!droneId) return stay(operator);
  return andThen(leaveControl(operator, now), (state) => ({
    state: { ...state, ...NO_DRONE },
    effects: [{ event: 'telemetry:unsubscribe', payload: { droneId } }],
  }));
}

function react(
  operator: OperatorState,
  event: OperatorEvent | TimePassed,
  now: Instant,
): OperatorStep {
  switch (event.type) {
    case 'inputPressed':
    case 'inputMoved':
    case 'inputReleased':
    case 'inputsCancelled':
      return whileActive(operator, (session) => takeInput(session, event, operator.precision, now));
    case 'orderGiven':
      if (event.order === 'rth' && returnHomeAvailability(operator.telemetry) === 'noHomePoint') {
        return stay(operator);
      }
      return whileActive(operator, (session) => giveOrder(session, event.order, now));
    case 'ackReceived':
      return whileActive(operator, (session) => stay(hearAck(session, event.ack, now)));
    case 'takeControlTapped':
      return requestControl(operator, event.requestId, now);
    case 'sessionUpdated':
      return hearUpdate(operator, event.update, now);
    case 'controlLeft':
      return leaveControl(operator, now);
    case 'telemetryReceived':
      if (event.telemetry.droneId !== operator.droneId) return stay(operator);
      return stay(confirmOutcome({ ...operator, telemetry: event.telemetry }, now));
    case 'statusReceived': {
      if (event.status.id !== operator.droneId) return stay(operator);
      const telemetry = event.status.lastTelemetry ?? operator.telemetry;
      return stay({ ...operator, drone: event.status, telemetry });
    }
    case 'linkOpened':
      return subscribe({ ...operator, connected: true });
    case 'linkDropped':
      return giveUp({ ...operator, connected: false, drone: null }, 'linkLost');
    case 'droneOpened':
      if (event.droneId === operator.droneId) return stay(operator);
      return andThen(closeDrone(operator, now), (state) =>
        subscribe({ ...state, droneId: event.droneId }),
      );
    case 'droneClosed':
      return event.droneId === operator.droneId ? closeDrone(operator, now) : stay(operator);
    case 'userChanged': {
      const changed = { ...operator, user: event.user };
      return event.user.canControl ? stay(changed) : leaveControl(changed, now);
    }
    case 'precisionSwitched':
      return stay({ ...operator, precision: event.on });
    case 'outcomeDismissed': {
      const { control } = operator;
      const settled = control.phase === 'idle' && !control.outcome?.unconfirmedUntilMs;
      return stay(settled ? { ...operator, control: IDLE } : operator);
    }
    case 'timePassed':
      return stay(operator);
  }
}

/** Timers first, so that nothing revives a session; the beat last, so that it carries the news. */
function step(
  operator: OperatorState,
  event: OperatorEvent | TimePassed,
  now: Instant,
): OperatorStep {
  const reacted = andThen(enforceTimers(operator, now), (state) => react(state, event, now));
  return andThen(reacted, (state) =>
    whileActive(state, (session) => keepBeat(session, state.precision, now)),
  );
}

function nextDeadlineMs({ control }: OperatorState): number {
  if (control.phase === 'idle') return Infinity;
  return control.phase === 'active' ? control.nextBeatAtMs : control.dueAtMs;
}

/** One for the whole app, so that a grant that outlives its screen is still released. */
export const operatorMachine: Machine<OperatorState, OperatorEvent, OperatorEffect> = {
  step,
  nextDeadlineMs,
};
