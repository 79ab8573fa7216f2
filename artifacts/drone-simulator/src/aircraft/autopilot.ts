import { shortestTurn, type Sticks } from '@remote-drone/link-protocol';
import {
  MAX_CLIMB_MPS,
  MAX_DESCENT_MPS,
  MAX_SPEED_MPS,
  MAX_TURN_DPS,
  STILL,
  type Airframe,
  type Velocity,
} from './airframe';

/** Each manoeuvre depends only on where the airframe is, so one that was paused simply goes on. */

export interface Spot {
  northM: number;
  eastM: number;
}

export const HOVER_HEIGHT_M = 10;
const RETURN_HEIGHT_M = 20;
/** Closer to home than this, a return keeps its height. */
const NEAR_HOME_M = 20;
const OVER_HOME_M = 0.5;
const TOUCHDOWN_MPS = 0.7;
/** Speed for each metre (or degree) still to go, which eases the airframe in to its goal. */
const APPROACH_PER_S = 1.5;
const HOMING_PER_S = 0.8;

export function bySticks({ heading }: Airframe, { throttle, yaw, pitch, roll }: Sticks): Velocity {
  const scale = MAX_SPEED_MPS / Math.max(1, Math.hypot(pitch, roll));
  const cos = Math.cos((heading * Math.PI) / 180);
  const sin = Math.sin((heading * Math.PI) / 180);
  return {
    north: (pitch * cos - roll * sin) * scale,
    east: (pitch * sin + roll * cos) * scale,
    up: throttle * (throttle > 0 ? MAX_CLIMB_MPS : MAX_DESCENT_MPS),
    turn: yaw * MAX_TURN_DPS,
  };
}

export function climbing({ heightM }: Airframe, targetM: number): Velocity {
  const up = Math.min(MAX_CLIMB_MPS, TOUCHDOWN_MPS + (targetM - heightM) * APPROACH_PER_S);
  return heightM < targetM ? { ...STILL, up } : STILL;
}

export function landing({ heightM }: Airframe): Velocity {
  return { ...STILL, up: -Math.min(MAX_DESCENT_MPS, TOUCHDOWN_MPS + heightM) };
}

/** Climbs clear of obstacles, flies home nose first, and lands there. */
export function returning(airframe: Airframe, home: Spot): Velocity {
  const northM = home.northM - airframe.northM;
  const eastM = home.eastM - airframe.eastM;
  const distanceM = Math.hypot(northM, eastM);
  if (distanceM < OVER_HOME_M) return landing(airframe);

  const bearing = (Math.atan2(eastM, northM) * 180) / Math.PI;
  const turnDps = shortestTurn(airframe.heading, bearing) * APPROACH_PER_S;
  const turn = Math.max(-MAX_TURN_DPS, Math.min(MAX_TURN_DPS, turnDps));
  if (distanceM > NEAR_HOME_M && airframe.heightM < RETURN_HEIGHT_M) {
    return { ...climbing(airframe, RETURN_HEIGHT_M), turn };
  }
  const perMetre = Math.min(MAX_SPEED_MPS / distanceM, HOMING_PER_S);
  return { north: northM * perMetre, east: eastM * perMetre, up: 0, turn };
}
