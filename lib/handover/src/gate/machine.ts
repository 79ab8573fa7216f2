import type { Instant } from '@remote-drone/link-protocol';
import { endedBy } from '../ending';
import { andThen, stay, type Machine, type TimePassed } from '../machine';
import { enforceTimers, nextDeadlineMs, receiveCommand, touchDown } from './commands';
import { answerRequest, endSession, reclaim, sendDroneState, sendReport } from './sessions';
import type { AircraftCondition, GateEffect, GateEvent, GateState, GateStep } from './types';

export const initialGate: GateState = {
  remoteEnabled: false,
  reclaimed: false,
  aircraft: { isFlying: false, inFailsafe: false, picSteering: false },
  picSteeredAtMs: -Infinity,
  session: null,
  lastReclaim: null,
};

function switchRemote(gate: GateState, enabled: boolean): GateStep {
  if (!enabled && gate.session) return reclaim(gate, 'Remote operation was switched off');
  const state = { ...gate, remoteEnabled: enabled, reclaimed: gate.reclaimed && !enabled };
  return { state, effects: [sendDroneState(state)] };
}

function observeAircraft(before: GateState, aircraft: AircraftCondition, now: Instant): GateStep {
  const picSteeredAtMs = before.aircraft.picSteering ? now.monotonicMs : before.picSteeredAtMs;
  const gate = { ...before, aircraft, picSteeredAtMs };
  if (!gate.session) return stay(gate);
  if (aircraft.inFailsafe) return reclaim(gate, 'The aircraft started its own failsafe');
  if (aircraft.picSteering) return reclaim(gate, 'The pilot took the controls');
  return aircraft.isFlying ? stay(gate) : touchDown(gate);
}

/**
 * An overdue timer acts before a request or command, which must not revive a session. It never
 * acts before news from the site, where its hold could cancel a failsafe that has just begun.
 */
function step(gate: GateState, event: GateEvent | TimePassed, now: Instant): GateStep {
  switch (event.type) {
    case 'timePassed':
      return enforceTimers(gate, now);
    case 'requestReceived':
      return andThen(enforceTimers(gate, now), (state) =>
        answerRequest(state, event.request, event.objection, now),
      );
    case 'commandReceived':
      return andThen(enforceTimers(gate, now), (state) =>
        receiveCommand(state, event.command, now),
      );
    case 'releaseReceived':
      if (gate.session?.id !== event.release.sessionId) return stay(gate);
      return endSession(gate, endedBy(event.release.reason ?? 'released'));
    case 'linkDropped':
      return endSession(gate, endedBy('linkLost', 'The link to the service dropped'));
    case 'wokeUp':
      return endSession(gate, endedBy('linkLost', 'The controller was asleep'));
    case 'helloAccepted':
      // The service may never have heard of a reclaim made while the link was dead.
      return {
        state: gate,
        effects: [
          sendDroneState(gate),
          ...(gate.lastReclaim ? [sendReport(gate.lastReclaim)] : []),
        ],
      };
    case 'remoteSwitched':
      return switchRemote(gate, event.enabled);
    case 'reclaimPressed':
      return reclaim(gate);
    case 'aircraftChanged':
      return observeAircraft(gate, event.condition, now);
  }
}

/** Runs in the controller. It has the last word on who flies, and needs no network to be safe. */
export const gateMachine: Machine<GateState, GateEvent, GateEffect> = { step, nextDeadlineMs };
