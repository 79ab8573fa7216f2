import { describe, expect, test } from 'vitest';
import { flying, watching } from '../testing/operatorRig';

describe('the beat', () => {
  test('is 10 Hz with rising seq, neutral too, and an early command does not shift it', () => {
    const app = flying();
    app.wait(130);
    app.press('right', { pitch: 0.8 });
    app.wait(170);
    expect(app.sent()).toMatchObject([
      { seq: 2, atMs: 100, pitch: 0 },
      { seq: 3, atMs: 130, pitch: 0.8 },
      { seq: 4, atMs: 200, pitch: 0.8 },
      { seq: 5, atMs: 300, pitch: 0.8 },
    ]);
  });

  test('skips what a busy thread missed', () => {
    const app = flying();
    app.freeze(450);
    app.send('timePassed');
    expect(app.sent()).toHaveLength(1);
    expect(app.runner.state.control.nextBeatAtMs).toBe(500);
  });

  test('never dates a command before the last', () => {
    const app = flying();
    app.wait(100);
    app.clock.errorMs = -140;
    app.wait(100);
    const [first, second] = app.sent();
    expect(second.ts).toBe(first.ts);
  });
});

describe('sticks', () => {
  test('start at once only once a beat, stop at once, and otherwise wait', () => {
    const app = flying();
    app.press('right', { pitch: 0.5 });
    app.move('right', { pitch: 0.9 });
    app.send('inputReleased', { source: 'right' });
    app.press('right', { pitch: -0.5 });
    expect(app.sent().map(({ pitch }) => pitch)).toEqual([0.5, 0]);
  });

  test('are mixed, clamped, given a deadzone and scaled for precision', () => {
    const app = flying();
    app.press('left', { throttle: 0.1, yaw: 0.049 });
    app.press('right', { roll: -0.5 });
    app.press('ArrowLeft', { roll: -1 });
    expect(app.view().session.sticks).toEqual({ throttle: 0.1, yaw: 0, pitch: 0, roll: -1 });
    app.send('precisionSwitched', { on: true });
    app.wait(100);
    expect(app.sent().at(-1)).toMatchObject({ throttle: 0.03, yaw: 0, roll: -0.3 });
  });

  test('held through the grant count only once pressed anew', () => {
    const app = watching();
    app.tap();
    app.press('right', { pitch: -1 });
    app.hear({ state: 'active' });
    app.move('right', { pitch: -1 });
    app.wait(100);
    app.press('right', { pitch: 0.4 });
    expect(
      app
        .sent()
        .slice(1)
        .map(({ pitch }) => pitch),
    ).toEqual([0, 0, 0.4]);
  });

  test('are neutral at once when the window loses focus', () => {
    const app = flying();
    app.press('KeyW', { throttle: 1 });
    app.send('inputsCancelled');
    app.move('KeyW', { throttle: 1 });
    app.wait(100);
    expect(app.sent().map(({ throttle }) => throttle)).toEqual([1, 0, 0]);
  });
});

describe('an order', () => {
  test('Hold is repeated until an ack for a Hold says so', () => {
    const app = flying();
    app.send('orderGiven', { order: 'hold' });
    app.ack(1, 'hold', false);
    app.wait(1_500);
    expect(new Set(app.sent().map(({ kind }) => kind))).toEqual(new Set(['hold']));
    app.ack(3, 'hold');
    app.wait(100);
    expect(app.sent()).toMatchObject([{ kind: 'sticks' }]);
  });

  test('Land is given up after 1 s, and the screen says so until an ack contradicts it', () => {
    const app = flying();
    app.send('orderGiven', { order: 'land' });
    app.wait(1_000);
    expect(app.sent().map(({ kind }) => kind)).toEqual([...Array(10).fill('land'), 'sticks']);
    expect(app.view().session).toMatchObject({ unappliedOrder: 'land', doing: null });
    app.ack(11, 'land');
    expect(app.view().session).toMatchObject({ unappliedOrder: null, doing: 'land' });
  });

  test('Return Home needs a home point, and warns within 20 m of it', () => {
    const app = flying();
    expect(app.view().returnHome).toBe('available');
    app.feed.readings = { lat: 48.000_17 };
    app.wait(100);
    expect(app.view().returnHome).toBe('nearHome');
    app.feed.readings = { homeLat: null, homeLon: null };
    app.wait(100);
    app.send('orderGiven', { order: 'rth' });
    expect(app.sent().map(({ kind }) => kind)).not.toContain('rth');
  });
});

describe('the link', () => {
  test('has an unknown round trip until an ack, and is degraded when that is over 500 ms', () => {
    const app = flying();
    expect(app.view().session).toMatchObject({ roundTripMs: null, degraded: false });
    app.wait(501);
    app.ack(1);
    expect(app.view().session).toMatchObject({ roundTripMs: 501, degraded: true });
  });

  test('that acks but applies nothing is shown as such within a second', () => {
    const app = flying();
    for (let seq = 1; seq <= 9; seq++) {
      app.ack(seq, 'hold', false);
      app.wait(100);
    }
    expect(app.view().session).toMatchObject({ commandsApplied: false, degraded: false });
  });
});
