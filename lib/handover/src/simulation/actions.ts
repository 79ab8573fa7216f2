import { toTimestamp } from '@remote-drone/link-protocol';
import type { AircraftCondition } from '../gate/types';
import type { Device } from './device';
import type { OperatorNode } from './operatorNode';
import type { World } from './world';

/** The random part of an action. Each action takes from it what it needs. */
export interface Dice {
  operator: 'first' | 'second';
  atSite: boolean;
  durationMs: number;
  /** From −1.5 to 1.5: sticks may report more than their range. */
  amount: number;
}

interface Action {
  weight: number;
  act: (world: World, dice: Dice) => void;
}

function byOperator(weight: number, act: (operator: OperatorNode, dice: Dice) => void): Action {
  return {
    weight,
    act: (world, dice) => {
      act(world[dice.operator], dice);
    },
  };
}

function onLink(weight: number, act: (device: Device, dice: Dice) => void): Action {
  return {
    weight,
    act: (world, dice) => {
      act(dice.atSite ? world.site : world[dice.operator], dice);
    },
  };
}

function forAWhile(weight: number, key: keyof AircraftCondition, value: boolean): Action {
  return {
    weight,
    act: ({ site }, { durationMs }) => {
      site.changeAircraft({ [key]: value });
      site.schedule(() => {
        site.changeAircraft({ [key]: !value });
      }, durationMs);
    },
  };
}

const stickOf = ({ atSite }: Dice): string => (atSite ? 'left' : 'right');

/** All that people do and all that goes wrong, weighted so that most runs get to fly. */
export const ACTIONS = {
  tap: {
    weight: 20,
    act: (world, { operator }) => {
      const requestId = String(world.random());
      world[operator].dispatch({ type: 'takeControlTapped', requestId });
    },
  },
  press: byOperator(8, (operator, dice) => {
    operator.dispatch({ type: 'inputPressed', source: stickOf(dice), axes: { yaw: dice.amount } });
  }),
  move: byOperator(4, (operator, dice) => {
    operator.dispatch({ type: 'inputMoved', source: stickOf(dice), axes: { yaw: dice.amount } });
  }),
  letGo: byOperator(2, (operator, dice) => {
    operator.dispatch({ type: 'inputReleased', source: stickOf(dice) });
  }),
  order: byOperator(6, (operator, { amount }) => {
    const order = amount < -0.5 ? 'land' : amount < 0.5 ? 'hold' : 'rth';
    operator.dispatch({ type: 'orderGiven', order });
  }),
  release: byOperator(3, (operator) => {
    operator.dispatch({ type: 'controlLeft' });
  }),
  background: byOperator(1, (operator, { durationMs }) => {
    operator.fallAsleep(durationMs, true);
  }),
  closeLid: byOperator(1, (operator, { durationMs }) => {
    operator.fallAsleep(durationMs, false);
  }),
  misbehave: byOperator(3, (operator) => {
    operator.misbehave();
  }),

  switchRemote: {
    weight: 7,
    act: ({ site }, { amount }) => {
      site.dispatch({ type: 'remoteSwitched', enabled: amount < 1.1 });
    },
  },
  reclaim: {
    weight: 1,
    act: ({ site }) => {
      site.dispatch({ type: 'reclaimPressed' });
    },
  },
  steer: forAWhile(1, 'picSteering', true),
  failsafe: forAWhile(1, 'inFailsafe', true),
  touchDown: forAWhile(1, 'isFlying', false),
  pauseTelemetry: {
    weight: 1,
    act: ({ site, timeline }, { durationMs }) => {
      site.telemetryPausedUntilMs = timeline.nowMs + durationMs;
    },
  },
  controllerSleeps: {
    weight: 1,
    act: ({ site }, { durationMs }) => {
      site.fallAsleep(durationMs);
    },
  },

  stallUp: onLink(5, (device, { durationMs }) => device.connection?.stall('up', durationMs)),
  stallDown: onLink(5, (device, { durationMs }) => device.connection?.stall('down', durationMs)),
  reset: onLink(1, (device) => {
    device.breakLink(device.link.downMs, device.link.upMs);
  }),
  blackHole: onLink(2, (device, { durationMs }) => {
    device.breakLink(3_000, durationMs);
  }),
  congest: onLink(1, (device, { durationMs, amount }) => {
    const usual = device.link;
    device.link = { ...usual, [amount < 0 ? 'upMs' : 'downMs']: durationMs / 4 };
    device.schedule(() => (device.link = usual), 5_000);
  }),

  repeatCommand: {
    weight: 2,
    act: ({ site }, { durationMs, atSite }) => {
      site.repeatCommand(durationMs % 10, atSite);
    },
  },
  strayRequest: {
    weight: 1,
    act: ({ site, timeline, random }, { durationMs }) => {
      const operator = { id: 'stray', displayName: 'Stray' };
      const request = {
        sessionId: String(random()),
        ts: toTimestamp(timeline.nowMs - durationMs),
        operator,
      };
      site.dispatch({ type: 'requestReceived', request });
    },
  },
  stallDatabase: {
    weight: 2,
    act: ({ database }, { durationMs }) => {
      database.stall(durationMs);
    },
  },
  crashService: {
    weight: 1,
    act: ({ service, ledger, site, first, second }, { durationMs, atSite }) => {
      ledger.crashed();
      service.crash(durationMs / 2);
      // A killed process resets its sockets; a machine that loses power says nothing.
      for (const device of [site, first, second]) device.breakLink(atSite ? 3_000 : 20, 0);
    },
  },
} satisfies Record<string, Action>;
