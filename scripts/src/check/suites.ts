import { mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { execa, type Options } from 'execa';
import { APP, ROOT } from '../workspace';

export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

/** Jest and Vitest write the same report. */
interface UnitReport {
  numPassedTests: number;
  numFailedTests: number;
  numPendingTests: number;
}

interface BrowserReport {
  stats: { expected: number; unexpected: number; skipped: number };
}

const REPORT = join(ROOT, 'test-results/report.json');

async function runSuite<Report>(
  [file = '', ...args]: string[],
  { cwd, env }: Pick<Options, 'cwd' | 'env'>,
  count: (report: Report) => Tally,
): Promise<Tally> {
  await mkdir(join(REPORT, '..'), { recursive: true });
  await rm(REPORT, { force: true });
  const result = await execa(file, args, {
    cwd,
    env: { TEST_BUNDLES: '1', ...env },
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
  const tally = count(JSON.parse(await readFile(REPORT, 'utf8')) as Report);
  // A file that does not load, or an unhandled rejection, fails a run without failing a test.
  return result.failed ? { ...tally, failed: Math.max(tally.failed, 1) } : tally;
}

function countUnits(report: UnitReport): Tally {
  return {
    passed: report.numPassedTests,
    failed: report.numFailedTests,
    skipped: report.numPendingTests,
  };
}

/** These fly in real time, and a starved process loses its link. Each runs alone. */
export const SUITES: Record<string, () => Promise<Tally>> = {
  vitest: () =>
    runSuite(
      ['vitest', 'run', '--reporter=default', '--reporter=json', `--outputFile.json=${REPORT}`],
      { cwd: ROOT },
      countUnits,
    ),
  jest: () =>
    runSuite(['pnpm', 'test', '--json', `--outputFile=${REPORT}`], { cwd: APP }, countUnits),
  browser: () =>
    runSuite(
      ['playwright', 'test', '--reporter=list,json'],
      { cwd: join(ROOT, 'e2e'), env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT } },
      ({ stats }: BrowserReport) => ({
        passed: stats.expected,
        failed: stats.unexpected,
        skipped: stats.skipped,
      }),
    ),
};
