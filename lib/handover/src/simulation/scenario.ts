import fc from 'fast-check';
import { ACTIONS, type Dice } from './actions';
import { World, type Setup, type Tally, type Tracer } from './world';

type ActionName = keyof typeof ACTIONS;

export interface Scenario {
  setup: Setup;
  /** Each run leaves some actions out, or the drastic ones would hide the subtle ones. */
  omitted: ActionName[];
  steps: { action: ActionName; dice: Dice; thenWaitMs: number }[];
}

const OPTIONAL_ACTIONS = (Object.keys(ACTIONS) as ActionName[]).filter(
  (name) => !['tap', 'press', 'switchRemote'].includes(name),
);
const WARM_UP_MS = 700;
/** Long enough for the longest fault to pass and every link to come back. */
const CALM_MS = 12_000;

const between = (min: number, max: number): fc.Arbitrary<number> => fc.integer({ min, max });

/** Mostly the first, sometimes the second. */
function mostly<Value>(usual: fc.Arbitrary<Value>, rare: fc.Arbitrary<Value>): fc.Arbitrary<Value> {
  return fc.oneof({ weight: 5, arbitrary: usual }, { weight: 1, arbitrary: rare });
}

const oneWayMs = mostly(between(1, 100), between(100, 280));

const device = fc.record({
  link: fc.record({ upMs: oneWayMs, downMs: oneWayMs, jitterMs: between(0, 40) }),
  clockMs: between(-600_000, 600_000),
  driftPpm: between(-100, 100),
});

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name as ActionName),
    })),
  ),
  dice: fc.record({
    operator: mostly<Dice['operator']>(fc.constant('first'), fc.constant('second')),
    atSite: fc.boolean(),
    durationMs: fc.oneof(between(50, 1_500), between(1_500, 6_500)),
    amount: between(-150, 150).map((hundredths) => hundredths / 100),
  }),
  thenWaitMs: fc.oneof(between(0, 120), between(120, 1_200)),
});

const scenarios: fc.Arbitrary<Scenario> = fc.record({
  setup: fc.record({
    jitterSeed: fc.nat(),
    databaseWriteMs: mostly(between(1, 20), between(20, 400)),
    secondUser: fc.constantFrom('colleague', 'sameUser', 'supervisor', 'outsider'),
    first: device,
    second: device,
    site: device,
  }),
  omitted: fc.subarray(OPTIONAL_ACTIONS),
  steps: fc.array(step, { minLength: 1, maxLength: 70, size: 'max' }),
});

/** Throws a BrokenPromise if the scenario breaks one. */
export function play({ setup, omitted, steps }: Scenario, tally: Tally, tracer?: Tracer): void {
  const world = new World(setup, tally, tracer);
  world.advance(WARM_UP_MS);
  for (const { action, dice, thenWaitMs } of steps) {
    if (omitted.includes(action)) continue;
    world.trace('scenario', { action, ...dice });
    ACTIONS[action].act(world, dice);
    world.advance(thenWaitMs);
  }
  for (const operator of [world.first, world.second]) {
    operator.schedule(() => {
      operator.dispatch({ type: 'controlLeft' });
    }, 0);
  }
  world.advance(CALM_MS);
  while (!world.database.isIdle) world.advance(1_000);
  world.ledger.audit();
}

export function checkPromises(
  tally: Tally,
  parameters: fc.Parameters<[Scenario]>,
): fc.RunDetails<[Scenario]> {
  const property = fc.property(scenarios, (scenario) => {
    play(scenario, tally);
  });
  return fc.check(property, parameters);
}
