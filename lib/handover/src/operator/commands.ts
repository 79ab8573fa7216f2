import {
  BEAT_MS,
  STICK_DEADZONE,
  toTimestamp,
  type Ack,
  type CommandKind,
  type Instant,
  type Sticks,
} from '@remote-drone/link-protocol';
import { stay } from '../machine';
import { clampAxis, isNeutral, mapAxes, NEUTRAL_STICKS } from '../sticks';
import type { Active, ActiveStep, InputEvent, Order } from './types';

export const PRECISION_SCALE = 0.3;
const ORDER_PATIENCE_MS = 1_000;
const ROUND_TRIPS_KEPT = 20;

export function mixSticks({ inputs }: Active, precision: boolean): Sticks {
  const held = Object.values(inputs);
  return mapAxes((axis) => {
    const value = clampAxis(held.reduce((sum, axes) => sum + (axes[axis] ?? 0), 0));
    if (Math.abs(value) < STICK_DEADZONE) return 0;
    return precision ? value * PRECISION_SCALE : value;
  });
}

function send(session: Active, kind: CommandKind, sticks: Sticks, now: Instant): ActiveStep {
  if (now.serviceMs === null) return stay(session);
  const seq = session.lastSent.seq + 1;
  // A better clock sample may set the time back a little; `ts` must not follow it.
  const serviceMs = Math.max(now.serviceMs, session.lastSent.serviceMs);
  const payload = {
    sessionId: session.sessionId,
    seq,
    ts: toTimestamp(serviceMs),
    kind,
    ...sticks,
  };
  return {
    state: {
      ...session,
      lastSent: { seq, serviceMs, deflected: !isNeutral(sticks) },
      unacked: [...session.unacked, { seq, sentAtMs: now.monotonicMs }],
    },
    effects: [{ event: 'control:cmd', payload }],
  };
}

/** The beat keeps its phase: missed beats are skipped, never sent in a burst. */
export function keepBeat(before: Active, precision: boolean, now: Instant): ActiveStep {
  const lateMs = now.monotonicMs - before.nextBeatAtMs;
  if (lateMs < 0) return stay(before);
  const nextBeatAtMs = before.nextBeatAtMs + (Math.floor(lateMs / BEAT_MS) + 1) * BEAT_MS;
  const session = { ...before, nextBeatAtMs, leftCentreThisBeat: false };

  const order = session.pendingOrder;
  if (order && now.monotonicMs < order.giveUpAtMs) {
    return send(session, order.kind, NEUTRAL_STICKS, now);
  }
  const unappliedOrder = order?.kind ?? session.unappliedOrder;
  const steering = { ...session, pendingOrder: null, unappliedOrder };
  return send(steering, 'sticks', mixSticks(steering, precision), now);
}

/** Whatever is still down counts as neutral from here, until it is pressed anew. */
export function giveOrder(session: Active, kind: Order, now: Instant): ActiveStep {
  const giveUpAtMs = kind === 'hold' ? Infinity : now.monotonicMs + ORDER_PATIENCE_MS;
  const pendingOrder = { kind, firstSeq: session.lastSent.seq + 1, giveUpAtMs };
  const ordered = { ...session, inputs: {}, pendingOrder, unappliedOrder: null };
  return send(ordered, kind, NEUTRAL_STICKS, now);
}

function inputsAfter({ inputs }: Active, event: InputEvent): Active['inputs'] {
  switch (event.type) {
    case 'inputPressed':
      return { ...inputs, [event.source]: event.axes };
    case 'inputMoved':
      return event.source in inputs ? { ...inputs, [event.source]: event.axes } : inputs;
    case 'inputReleased':
      return Object.fromEntries(Object.entries(inputs).filter(([held]) => held !== event.source));
    case 'inputsCancelled':
      return {};
  }
}

/** Starting and stopping are what an operator feels most, so they do not wait for the beat. */
export function takeInput(
  before: Active,
  event: InputEvent,
  precision: boolean,
  now: Instant,
): ActiveStep {
  const session = { ...before, inputs: inputsAfter(before, event) };
  if (session.pendingOrder) return stay(session);

  const sticks = mixSticks(session, precision);
  if (session.lastSent.deflected) {
    const letGo = event.type === 'inputReleased' || event.type === 'inputsCancelled';
    return letGo && isNeutral(sticks) ? send(session, 'sticks', sticks, now) : stay(session);
  }
  if (isNeutral(sticks) || session.leftCentreThisBeat) return stay(session);
  return send({ ...session, leftCentreThisBeat: true }, 'sticks', sticks, now);
}

export function hearAck(session: Active, ack: Ack, { monotonicMs }: Instant): Active {
  const command = session.unacked.find(({ seq }) => seq === ack.seq);
  if (ack.sessionId !== session.sessionId || !command) return session;
  const order = session.pendingOrder;
  // An older ack may say "hold" only because a stall has paused a Return Home.
  const confirmsOrder = order !== null && ack.seq >= order.firstSeq && ack.doing === order.kind;
  return {
    ...session,
    pendingOrder: confirmsOrder ? null : order,
    unappliedOrder: ack.doing === session.unappliedOrder ? null : session.unappliedOrder,
    unacked: session.unacked.filter(({ seq }) => seq > ack.seq),
    roundTripsMs: [...session.roundTripsMs, monotonicMs - command.sentAtMs].slice(
      -ROUND_TRIPS_KEPT,
    ),
    doing: ack.doing,
    ackedAtMs: monotonicMs,
    appliedAtMs: ack.applied ? monotonicMs : session.appliedAtMs,
  };
}
