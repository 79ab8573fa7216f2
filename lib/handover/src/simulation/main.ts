import { parseArgs } from 'node:util';
import { measureEndurance } from './endurance';
import { checkPromises, play, type Scenario } from './scenario';
import { emptyTally } from './world';

const { values } = parseArgs({
  options: {
    runs: { type: 'string', default: '100000' },
    seed: { type: 'string', default: String(Date.now() % 2 ** 31) },
    path: { type: 'string' },
    flights: { type: 'string' },
  },
});

function wholeNumber(option: string, text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  console.error(`--${option} must be a whole number, but it is "${text}"`);
  process.exit(2);
}

function printTrace(scenario: Scenario): void {
  let startMs: number | undefined;
  console.log(JSON.stringify(scenario.setup));
  play(scenario, emptyTally(), (atMs, party, what) => {
    startMs ??= atMs;
    console.log((atMs - startMs).toFixed(0).padStart(6), party.padEnd(9), JSON.stringify(what));
  });
}

const seed = wholeNumber('seed', values.seed);
console.log(`Seed ${String(seed)}`);

if (values.flights) {
  console.log(measureEndurance(wholeNumber('flights', values.flights), seed));
} else {
  const { path } = values;
  const numRuns = path ? 1 : wholeNumber('runs', values.runs);
  const tally = emptyTally();
  const result = checkPromises(tally, { seed, numRuns, path, endOnFailure: path !== undefined });
  if (!result.counterexample) {
    console.log(`${String(result.numRuns)} runs broke no promise.`, tally);
  } else if (path) {
    printTrace(result.counterexample[0]);
  } else {
    console.error(`${String(result.errorInstance)} (run ${String(result.numRuns)})`);
    console.error(
      `Trace it: pnpm simulate --seed ${String(seed)} --path ${result.counterexamplePath ?? ''}`,
    );
    process.exitCode = 1;
  }
}
