import type { Sticks } from '@remote-drone/link-protocol';

export const NEUTRAL_STICKS: Sticks = { throttle: 0, yaw: 0, pitch: 0, roll: 0 };

export function mapAxes(valueOf: (axis: keyof Sticks) => number): Sticks {
  return {
    throttle: valueOf('throttle'),
    yaw: valueOf('yaw'),
    pitch: valueOf('pitch'),
    roll: valueOf('roll'),
  };
}

/** Within −1..1. What is not a number is neutral. */
export function clampAxis(value: number): number {
  return Number.isFinite(value) ? Math.max(-1, Math.min(1, value)) : 0;
}

export function isNeutral({ throttle, yaw, pitch, roll }: Sticks): boolean {
  return throttle === 0 && yaw === 0 && pitch === 0 && roll === 0;
}
