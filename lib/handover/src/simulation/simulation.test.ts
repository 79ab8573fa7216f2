import { expect, test } from 'vitest';
import { measureEndurance } from './endurance';
import { checkPromises } from './scenario';
import { emptyTally } from './world';

// Fixed, so that a failure here is always the code's doing. `pnpm simulate` explores new seeds.
const SEED = 1;
const TIMEOUT_MS = 180_000;

test('2,000 runs with faults break no promise', { timeout: TIMEOUT_MS }, () => {
  const tally = emptyTally();
  const result = checkPromises(tally, { seed: SEED, numRuns: 2_000 });

  const replay = `pnpm simulate --seed ${SEED} --path ${result.counterexamplePath}`;
  expect(result.errorInstance, replay).toBeNull();
  expect(tally.applied).toBeGreaterThan(20_000);
  expect(Math.min(tally.released, tally.reclaimed, tally.linkLost)).toBeGreaterThan(300);
});

test('a poor link at both ends rarely degrades a long flight', { timeout: TIMEOUT_MS }, () => {
  const { lost, degradedShare } = measureEndurance(2, SEED);

  expect(lost).toBe(0);
  expect(degradedShare).toBeGreaterThan(0);
  expect(degradedShare).toBeLessThanOrEqual(0.01);
});
