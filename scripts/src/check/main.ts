// `pnpm test [step...]`: every check and test, or the named ones.
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { build, checkGeneratedCode, CHECKS } from './checks';
import { providePrerequisites } from './prerequisites';
import { prepareStacks, SUITES } from './suites';
import { addUp, NO_TESTS, type Tally } from './tally';

const STEP_NAMES = [
  'programs',
  'generated',
  'build',
  ...Object.keys(CHECKS),
  'database',
  ...Object.keys(SUITES),
];

function chooseSteps(names: string[]): Set<string> {
  const unknown = names.find((name) => !STEP_NAMES.includes(name));
  if (unknown) {
    console.error(`There is no step "${unknown}". The steps are: ${STEP_NAMES.join(', ')}.`);
    process.exit(2);
  }
  if (names.length === 0) return new Set(STEP_NAMES);
  return new Set(
    names.some((name) => name in SUITES) ? [...names, 'programs', 'build', 'database'] : names,
  );
}

const chosen = chooseSteps(process.argv.slice(2));
const tallies: Tally[] = [];
const summary: string[] = [];

/** Runs a step if it was chosen, and says whether all is well. */
async function step(name: string, work: () => Promise<Tally>): Promise<boolean> {
  if (!chosen.has(name)) return true;
  const startedAtMs = performance.now();
  const tally = await work().catch((error: Error) => {
    console.error(`\n${error.message}\n`);
    return { ...NO_TESTS, failed: 1 };
  });
  tallies.push(tally);

  const seconds = ((performance.now() - startedAtMs) / 1000).toFixed(0);
  const line = `${(tally.failed ? 'FAILED' : 'ok').padEnd(7)}${name.padEnd(10)}${seconds.padStart(4)} s`;
  console.log(line);
  summary.push(line);
  return tally.failed === 0;
}

/** A check is not a test, so it counts only when it fails. */
function check(name: string, work: () => Promise<unknown>): Promise<boolean> {
  return step(name, () => work().then(() => NO_TESTS));
}

const programs = check('programs', providePrerequisites);
// Generating rewrites files that the other checks read.
await check('generated', checkGeneratedCode);

const built = check('build', build);
const withSpareCore = pLimit(Math.max(1, Math.min(availableParallelism() - 1, 3)));
const checks = Object.entries(CHECKS).map(([name, work]) => withSpareCore(() => check(name, work)));

await programs;
if ((await built) && (await check('database', prepareStacks))) {
  for (const [name, suite] of Object.entries(SUITES)) await step(name, suite);
}
await Promise.all(checks);

const total = addUp(tallies);
console.log(
  `\n${summary.join('\n')}\n${'all'.padStart(10)}${process.uptime().toFixed(0).padStart(11)} s\n`,
);
console.log(
  `${total.passed} passed, ${total.failed} failed${total.skipped ? `, ${total.skipped} skipped` : ''}`,
);
process.exitCode = total.failed > 0 ? 1 : 0;
