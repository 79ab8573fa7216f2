/** The layout that most pilots know as Mode 2. `ways` are icons for up, right, down, left. */
export const STICKS = {
  left: {
    name: 'Throttle and yaw',
    along: 'throttle',
    across: 'yaw',
    ways: ['chevrons-up', 'rotate-cw', 'chevrons-down', 'rotate-ccw'],
  },
  right: {
    name: 'Pitch and roll',
    along: 'pitch',
    across: 'roll',
    ways: ['arrow-up', 'arrow-right', 'arrow-down', 'arrow-left'],
  },
} as const;

export type Side = keyof typeof STICKS;

/** A small window shrinks the sticks. Nothing that happens in flight does. */
export const STICK_SIZE = 168;
