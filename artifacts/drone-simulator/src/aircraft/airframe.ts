import { compassDegrees } from '@remote-drone/link-protocol';

/** Metres a second, and degrees a second clockwise. */
export interface Velocity {
  north: number;
  east: number;
  up: number;
  turn: number;
}

/** Where the airframe is, in metres from its launch site, and how it moves. */
export interface Airframe {
  northM: number;
  eastM: number;
  heightM: number;
  heading: number;
  velocity: Velocity;
}

export const STILL: Velocity = { north: 0, east: 0, up: 0, turn: 0 };
export const PARKED: Airframe = { northM: 0, eastM: 0, heightM: 0, heading: 0, velocity: STILL };

// Close to a camera quadcopter in its normal flight mode.
export const MAX_SPEED_MPS = 12;
export const MAX_CLIMB_MPS = 4;
export const MAX_DESCENT_MPS = 3;
export const MAX_TURN_DPS = 75;
const ACCELERATION_MPS2 = 6;
const TURN_ACCELERATION_DPS2 = 300;
const CEILING_M = 120;

function approach(value: number, target: number, maxChange: number): number {
  return Math.abs(target - value) <= maxChange
    ? target
    : value + Math.sign(target - value) * maxChange;
}

function accelerate(current: Velocity, wanted: Velocity, stepS: number): Velocity {
  const maxChange = ACCELERATION_MPS2 * stepS;
  const direction = Math.atan2(wanted.east - current.east, wanted.north - current.north);
  return {
    north: approach(current.north, wanted.north, maxChange * Math.abs(Math.cos(direction))),
    east: approach(current.east, wanted.east, maxChange * Math.abs(Math.sin(direction))),
    up: approach(current.up, wanted.up, maxChange),
    turn: approach(current.turn, wanted.turn, TURN_ACCELERATION_DPS2 * stepS),
  };
}

/** The airframe one short step later, having accelerated towards the wanted velocity. */
export function fly(airframe: Airframe, wanted: Velocity, stepS: number): Airframe {
  const up = Math.min(wanted.up, CEILING_M - airframe.heightM);
  const velocity = accelerate(airframe.velocity, { ...wanted, up }, stepS);
  const heightM = airframe.heightM + velocity.up * stepS;
  if (heightM <= 0) return { ...airframe, heightM: 0, velocity: STILL };
  return {
    northM: airframe.northM + velocity.north * stepS,
    eastM: airframe.eastM + velocity.east * stepS,
    heightM,
    heading: compassDegrees(airframe.heading + velocity.turn * stepS),
    velocity,
  };
}
