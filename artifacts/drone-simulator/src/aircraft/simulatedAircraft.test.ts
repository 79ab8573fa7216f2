import type { AircraftCondition } from '@remote-drone/controller-kit';
import { distanceM, distanceToHomeM, shortestTurn } from '@remote-drone/link-protocol';
import { describe, expect, test } from 'vitest';
import { FlightModel } from './flightModel';
import { SimulatedAircraft } from './simulatedAircraft';

const CENTRED = { throttle: 0, yaw: 0, pitch: 0, roll: 0 };

function parked() {
  const aircraft = new SimulatedAircraft(new FlightModel(), 0);
  const conditions: AircraftCondition[] = [];
  aircraft.watch({ onSample: () => {}, onCondition: (condition) => conditions.push(condition) });
  let nowMs = 0;
  const wait = (seconds: number) => {
    const tickMs = seconds > 60 ? 1000 : 20;
    for (let ms = 0; ms < seconds * 1000; ms += tickMs) aircraft.tick((nowMs += tickMs));
  };
  const steer = (sticks: object, seconds: number) => {
    aircraft.follow({ kind: 'sticks', sticks: { ...CENTRED, ...sticks } });
    wait(seconds);
  };
  const fromHomeM = () => distanceToHomeM({ ...aircraft.readings, ts: '' })!;
  return { aircraft, wait, steer, fromHomeM, condition: () => conditions.at(-1) };
}

function hovering() {
  const rig = parked();
  rig.aircraft.takeOff();
  rig.wait(10);
  return rig;
}

test('a take-off is steering until the aircraft hovers, within 10 s', () => {
  const { aircraft, wait, condition } = parked();
  aircraft.takeOff();
  expect(condition()).toMatchObject({ picSteering: true });
  wait(10);
  expect(condition()).toEqual({ isFlying: true, inFailsafe: false, picSteering: false });
  expect(aircraft.readings).toMatchObject({ vSpeed: 0, altAgl: expect.closeTo(10, 0) });
  expect(aircraft.doing).toBe('hold');
});

describe.each([
  { heading: 0, forward: 'north', right: 'east', rightSign: 1 },
  { heading: 90, forward: 'east', right: 'north', rightSign: -1 },
])('at heading $heading', ({ heading, forward, right, rightSign }) => {
  const directions = [1, -1].flatMap((sign) => [
    { sticks: { throttle: sign }, moves: { up: sign } },
    { sticks: { yaw: sign }, moves: { clockwise: sign } },
    { sticks: { pitch: sign }, moves: { [forward]: sign } },
    { sticks: { roll: sign }, moves: { [right]: sign * rightSign } },
  ]);

  test.each(directions)('$sticks moves $moves and nothing else', ({ sticks, moves }) => {
    const { aircraft, steer } = hovering();
    while (aircraft.readings.heading! < heading) steer({ yaw: 0.1 }, 0.02);
    steer({}, 1);
    const before = aircraft.readings;
    steer(sticks, 1);
    const after = aircraft.readings;

    const change = {
      north: (after.lat! - before.lat!) * 111_000,
      east: (after.lon! - before.lon!) * 68_000,
      up: after.altAgl! - before.altAgl!,
      clockwise: shortestTurn(before.heading!, after.heading!),
    };
    const moved = Object.entries(change).filter(([, amount]) => Math.abs(amount) > 0.1);
    expect(Object.fromEntries(moved.map(([way, amount]) => [way, Math.sign(amount)]))).toEqual(
      moves,
    );
  });
});

test('it gathers speed, keeps to its limits and brakes to a standstill', () => {
  const { aircraft, steer, wait } = hovering();
  steer({ pitch: 1, roll: 1, throttle: 1 }, 0.5);
  expect(aircraft.readings.hSpeed).toBeCloseTo(3);
  wait(60);
  expect(aircraft.readings).toMatchObject({ hSpeed: 12, altAgl: expect.closeTo(120, 0) });

  aircraft.handBack();
  wait(2.1);
  const stopped = aircraft.readings;
  wait(5);
  expect(distanceM(stopped as never, aircraft.readings as never)).toBeLessThan(0.1);
  expect(aircraft.readings.hSpeed).toBe(0);
});

test('Return Home climbs, survives a pause, and lands on the take-off point', () => {
  const { aircraft, steer, wait, fromHomeM } = hovering();
  steer({ pitch: 1 }, 15);
  aircraft.follow({ kind: 'rth' });
  wait(8);
  expect(aircraft.readings.altAgl).toBeGreaterThanOrEqual(20);
  aircraft.follow({ kind: 'hold' });
  wait(3);
  aircraft.follow({ kind: 'rth' });
  wait(45);
  expect(aircraft.readings).toMatchObject({ isFlying: false, altAgl: 0 });
  expect(fromHomeM()).toBeLessThan(1);
});

test('no remote order moves it on the ground', () => {
  const { aircraft, steer } = parked();
  const before = aircraft.readings;
  steer({ throttle: 1, pitch: 1, yaw: 1 }, 2);
  expect(aircraft.readings).toEqual(before);
});

test.each([
  { name: "the PIC's landing", start: 'land', doing: 'land' },
  { name: 'a failsafe', start: 'startFailsafeReturn', doing: 'failsafe' },
] as const)('P7: neither an order nor a hand-back cancels $name', ({ start, doing }) => {
  const { aircraft, steer, wait } = hovering();
  steer({ pitch: 1 }, 1);
  aircraft[start]();
  aircraft.follow({ kind: 'hold' });
  aircraft.handBack();
  expect(aircraft.doing).toBe(doing);
  wait(20);
  expect(aircraft.readings.isFlying).toBe(false);
});

test('a battery lasts over 25 minutes, and under 5% the aircraft comes home by itself', () => {
  const { aircraft, steer, wait, condition, fromHomeM } = hovering();
  steer({ pitch: 1 }, 10);
  steer({}, 25 * 60);
  expect(aircraft.readings.batteryPct).toBeGreaterThan(20);
  while (!condition()?.inFailsafe) wait(1);
  expect(aircraft.readings.batteryPct).toBe(5);

  wait(45);
  expect(aircraft.readings.isFlying).toBe(false);
  expect(fromHomeM()).toBeLessThan(1);
  expect(aircraft.takeOff()).toBe(false);
});

test('with an empty battery it comes down where it is', () => {
  const { aircraft, steer, wait, fromHomeM } = hovering();
  steer({ pitch: 1 }, 30);
  aircraft.setBattery(0);
  wait(10);
  expect(aircraft.readings.isFlying).toBe(false);
  expect(fromHomeM()).toBeGreaterThan(300);
});
