import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { makeScratchFolder, removeFolder, startStack } from '@remote-drone/test-stack';
import { execa } from 'execa';
import { APP, ROOT } from '../workspace';
import { addUp, type Tally } from './tally';

/** Jest and Vitest write the same report. */
interface UnitReport {
  numPassedTests: number;
  numFailedTests: number;
  numPendingTests: number;
}

interface BrowserReport {
  stats: { expected: number; unexpected: number; skipped: number };
}

const scratch = makeScratchFolder();
process.on('exit', () => removeFolder(scratch));

/** Makes every later stack start fast: from the bundles, with a database that is already made. */
export async function prepareStacks(): Promise<void> {
  process.env.TEST_BUNDLES = '1';
  const DATA_DIR = join(scratch, 'template');
  const stack = await startStack({ database: 'embedded', env: { DATA_DIR } });
  await stack.service.stop();
  await stack.stop();
  process.env.TEST_DATA_TEMPLATE = DATA_DIR;
}

function countOf(report: UnitReport | BrowserReport): Tally {
  if ('stats' in report) {
    const { expected, unexpected, skipped } = report.stats;
    return { passed: expected, failed: unexpected, skipped };
  }
  const { numPassedTests, numFailedTests, numPendingTests } = report;
  return { passed: numPassedTests, failed: numFailedTests, skipped: numPendingTests };
}

async function runSuite(cwd: string, command: (reportFile: string) => string[]): Promise<Tally> {
  const reportFile = join(scratch, `${crypto.randomUUID()}.json`);
  const result = await execa({
    cwd,
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  })`${command(reportFile)}`;
  const tally = countOf(
    JSON.parse(await readFile(reportFile, 'utf8')) as UnitReport | BrowserReport,
  );
  // A file that does not load, or an unhandled rejection, fails a run without failing a test.
  return result.failed ? { ...tally, failed: Math.max(tally.failed, 1) } : tally;
}

/** Most of Jest's work is compiling for the platform, which more workers would only repeat. */
function runJest(platform: string): Promise<Tally> {
  return runSuite(APP, (report) => [
    'jest',
    `--selectProjects=${platform}`,
    '--runInBand',
    '--json',
    `--outputFile=${report}`,
  ]);
}

/** These fly in real time, and a starved process loses its link. They take turns. */
export const SUITES: Record<string, () => Promise<Tally>> = {
  vitest: () =>
    runSuite(ROOT, (report) => [
      'vitest',
      'run',
      '--reporter=default',
      '--reporter=json',
      `--outputFile.json=${report}`,
    ]),
  jest: async () => addUp(await Promise.all(['ios', 'android'].map(runJest))),
  browser: () => runSuite(join(ROOT, 'e2e'), () => ['playwright', 'test', '--reporter=list,json']),
};
