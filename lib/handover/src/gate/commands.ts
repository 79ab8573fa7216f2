import {
  ageOf,
  COMMAND_LIFETIME_MS,
  SESSION_SILENCE_MS,
  type Command,
  type Instant,
} from '@remote-drone/link-protocol';
import { endedBy } from '../ending';
import { andThen, stay } from '../machine';
import { clampAxis, mapAxes } from '../sticks';
import { endSession } from './sessions';
import type { GateSession, GateState, GateStep, Intent } from './types';

const HOLD: Intent = { kind: 'hold' };

function isMoving(session: GateSession): boolean {
  return session.following !== null && session.following.kind !== 'hold';
}

/** Sticks are a stream; the other orders are given once, so that they do not start over. */
function follow(gate: GateState, session: GateSession, intent: Intent): GateStep {
  const isNews = intent.kind === 'sticks' || intent.kind !== session.following?.kind;
  return {
    state: { ...gate, session: { ...session, following: intent } },
    effects: isNews ? [{ type: 'follow', intent }] : [],
  };
}

/** Neither the stream of sticks nor a brushed stick cancels Return Home or Land. Hold does. */
function nextIntent(current: Intent, command: Command): Intent {
  if (command.kind !== 'sticks') return { kind: command.kind };
  if (current.kind === 'rth' || current.kind === 'land') return current;
  return { kind: 'sticks', sticks: mapAxes((axis) => clampAxis(command[axis])) };
}

/** The session after hearing a command, and whether the aircraft is to follow its intent. */
function weigh(
  gate: GateState,
  before: GateSession,
  command: Command,
  now: Instant,
): { session: GateSession; applied: boolean } {
  if (!(command.seq > before.highestSeq)) return { session: before, applied: false };

  const ageMs = ageOf(command.ts, now) ?? Infinity;
  const fresh = Math.abs(ageMs) < COMMAND_LIFETIME_MS;
  const session = {
    ...before,
    highestSeq: command.seq,
    aliveAtMs: fresh ? now.monotonicMs - Math.max(0, ageMs) : before.aliveAtMs,
  };
  // A hold cannot begin the hand-over. After that it is obeyed however late, since it only stops.
  const counts = command.kind === 'hold' ? session.following !== null : fresh;
  if (!counts || !gate.aircraft.isFlying) return { session, applied: false };
  return { session: { ...session, intent: nextIntent(session.intent, command) }, applied: true };
}

export function receiveCommand(gate: GateState, command: Command, now: Instant): GateStep {
  const { sessionId, seq } = command;
  const acknowledge =
    (applied: boolean) =>
    (state: GateState): GateStep => {
      const doing = state.session?.following?.kind ?? 'hold';
      const payload = { sessionId, seq, applied, doing };
      return { state, effects: [{ type: 'send', message: { event: 'control:ack', payload } }] };
    };
  if (gate.session?.id !== sessionId) return acknowledge(false)(gate);

  const { session, applied } = weigh(gate, gate.session, command, now);
  const obeyed = applied ? follow(gate, session, session.intent) : stay({ ...gate, session });
  return andThen(obeyed, acknowledge(applied));
}

export function touchDown(gate: GateState): GateStep {
  if (!gate.session?.following) return stay(gate);
  return follow(gate, { ...gate.session, intent: HOLD }, HOLD);
}

export function enforceTimers(gate: GateState, { monotonicMs }: Instant): GateStep {
  const { session } = gate;
  if (!session || monotonicMs < nextDeadlineMs(gate)) return stay(gate);
  if (monotonicMs < session.aliveAtMs + SESSION_SILENCE_MS) return follow(gate, session, HOLD);
  return endSession(gate, endedBy('linkLost', 'Commands stopped reaching the drone'));
}

export function nextDeadlineMs({ session }: GateState): number {
  if (!session) return Infinity;
  return session.aliveAtMs + (isMoving(session) ? COMMAND_LIFETIME_MS : SESSION_SILENCE_MS);
}
