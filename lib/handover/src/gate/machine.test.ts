import { describe, expect, test } from 'vitest';
import { NEUTRAL_STICKS } from '../sticks';
import { rig } from '../testing/rig';
import { gateMachine, initialGate } from './machine';

const HOVERING = { isFlying: true, inFailsafe: false, picSteering: false };

function enabled() {
  const gate = rig(gateMachine, initialGate);
  let seq = 0;
  const aircraft = (change) =>
    gate.send('aircraftChanged', { condition: { ...HOVERING, ...change } });
  aircraft({});
  gate.send('remoteSwitched', { enabled: true });
  gate.take();
  return {
    ...gate,
    aircraft,
    ask(sessionId = 's', agoMs = 0) {
      const operator = { id: 'u', displayName: 'First Operator' };
      gate.send('requestReceived', { request: { sessionId, ts: gate.ts(agoMs), operator } });
      return gate.take().find(({ type }) => type === 'send').message.payload;
    },
    command(kind, fields = {}) {
      const command = { sessionId: 's', seq: ++seq, ts: gate.ts(), kind, ...NEUTRAL_STICKS };
      gate.send('commandReceived', { command: { ...command, ...fields } });
      const effects = gate.take();
      return { ...effects.at(-1).message.payload, orders: ordersIn(effects) };
    },
  };
}

function granted() {
  const gate = enabled();
  gate.ask();
  return gate;
}

const ordersIn = (effects) =>
  effects
    .filter(({ type }) => type === 'follow' || type === 'handBack')
    .map(({ intent }) => intent?.sticks ?? intent?.kind ?? 'handBack');

describe('a request', () => {
  test.each([
    ['switched off', (gate) => gate.send('remoteSwitched', { enabled: false })],
    ['First Operator has control', (gate) => gate.ask('other')],
    ['failsafe', (gate) => gate.aircraft({ inFailsafe: true })],
    ['steering', (gate) => gate.aircraft({ picSteering: true })],
    ['Link too slow', (gate) => (gate.clock.precise = false)],
  ])('is denied with "%s"', (reason, arrange) => {
    const gate = enabled();
    arrange(gate);
    expect(gate.ask()).toMatchObject({ state: 'denied', detail: expect.stringContaining(reason) });
  });

  test('is denied until the PIC has let go for 2 s, and when it is 5 s old', () => {
    const gate = enabled();
    gate.aircraft({ picSteering: true });
    gate.wait(9_000);
    gate.aircraft({});
    gate.wait(1_999);
    expect(gate.ask().state).toBe('denied');
    gate.wait(1);
    expect(gate.ask('s', 5_000).state).toBe('denied');
    expect(gate.ask('s', 4_999).state).toBe('active');
  });

  test('that is granted but only ever held tells the aircraft nothing', () => {
    const gate = granted();
    expect(gate.command('hold')).toMatchObject({ applied: false, orders: [] });
    gate.wait(2_000);
    expect(ordersIn(gate.take())).toEqual([]);
    expect(gate.runner.state.session).toBeNull();
  });
});

describe('a command', () => {
  test('is clamped', () => {
    expect(granted().command('sticks', { pitch: 7, roll: -2, yaw: NaN }).orders).toEqual([
      { throttle: 0, yaw: 0, pitch: 1, roll: -1 },
    ]);
  });

  test.each([500, -500])('dated %i ms ago is acked but not applied', (agoMs) => {
    const gate = granted();
    expect(gate.command('land', { ts: gate.ts(agoMs) })).toMatchObject({
      applied: false,
      orders: [],
    });
  });

  test('stops moving the aircraft 500 ms after it was sent, and ends the session at 2 s', () => {
    const gate = granted();
    gate.wait(1_000);
    gate.command('sticks', { pitch: 1, ts: gate.ts(200) });
    gate.wait(3_000);
    expect(gate.take()).toMatchObject([
      { type: 'follow', intent: { kind: 'hold' }, atMs: 1_300 },
      { type: 'handBack', atMs: 2_800 },
      { message: { payload: { state: 'lost', endReason: 'linkLost' } } },
      { type: 'tellPic' },
    ]);
  });

  test('cannot revive a session whose timer is overdue', () => {
    const gate = granted();
    gate.command('sticks');
    gate.freeze(2_000);
    expect(gate.command('sticks', { pitch: 1 })).toMatchObject({
      applied: false,
      orders: ['handBack'],
    });
  });

  test('moves nothing on the ground, and a touchdown forgets Land', () => {
    const gate = granted();
    gate.command('land');
    gate.aircraft({ isFlying: false });
    expect(gate.command('sticks', { throttle: 1 })).toMatchObject({
      applied: false,
      orders: ['hold'],
    });
    gate.aircraft({});
    expect(gate.command('sticks').doing).toBe('sticks');
  });
});

describe('Return Home', () => {
  test('goes on through the stream of sticks and a brushed stick, until Hold', () => {
    const gate = granted();
    expect(gate.command('rth').orders).toEqual(['rth']);
    expect(gate.command('sticks', { roll: 0.1 })).toMatchObject({ doing: 'rth', orders: [] });
    expect(gate.command('hold')).toMatchObject({ doing: 'hold', orders: ['hold'] });
  });

  test('pauses in a stall and resumes after it', () => {
    const gate = granted();
    gate.command('rth');
    gate.wait(900);
    expect(gate.command('sticks').orders).toEqual(['hold', 'rth']);
  });

  test('is cancelled by a late Hold, which is no sign of life', () => {
    const gate = granted();
    gate.command('rth');
    gate.wait(1_900);
    expect(gate.command('hold', { ts: gate.ts(1_000) }).applied).toBe(true);
    expect(gate.runner.state.session.intent.kind).toBe('hold');
    gate.wait(100);
    expect(gate.runner.state.session).toBeNull();
  });
});

describe('a reclaim', () => {
  test.each([
    ['the button', (gate) => gate.send('reclaimPressed'), ['handBack']],
    ['flight input', (gate) => gate.aircraft({ picSteering: true }), ['handBack']],
    ['the switch', (gate) => gate.send('remoteSwitched', { enabled: false }), ['handBack']],
    ['a failsafe', (gate) => gate.aircraft({ inFailsafe: true }), []],
  ])('by %s acts at once, even with a hold overdue', (_, act, orders) => {
    const gate = granted();
    gate.command('sticks', { pitch: 1 });
    gate.freeze(600);
    act(gate);
    expect(gate.command('sticks', { pitch: 1 })).toMatchObject({ applied: false, orders });
    expect(gate.runner.state).toMatchObject({ remoteEnabled: false, reclaimed: true });
  });

  test('is repeated after each hello', () => {
    const gate = granted();
    gate.send('reclaimPressed');
    gate.send('linkDropped');
    gate.take();
    gate.send('helloAccepted');
    expect(gate.take()).toMatchObject([
      { type: 'sendDroneState', remoteEnabled: false, reclaimed: true },
      { message: { payload: { sessionId: 's', state: 'ended', endReason: 'reclaimed' } } },
    ]);
  });
});
