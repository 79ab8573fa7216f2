// Builds the release into dist/, skipping each part whose inputs have not changed.
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { lock } from 'proper-lockfile';
import { APP_SETTINGS } from '../expo';
import { DIST, fingerprint } from '../workspace';
import { BUNDLE_INPUTS, buildBundles } from './bundles';
import { buildWebsite, WEBSITE_INPUTS } from './website';

async function buildIfChanged(
  folder: string,
  inputs: string,
  build: () => Promise<void>,
): Promise<void> {
  // Two commands may start at once in a fresh clone. The second waits and finds the work done.
  const unlock = await lock(join(DIST, folder), {
    realpath: false,
    stale: 30_000,
    retries: { forever: true, minTimeout: 200, maxTimeout: 200 },
  });
  try {
    const stamp = join(DIST, `.${folder}-inputs`);
    const isBuilt = existsSync(join(DIST, folder)) && existsSync(stamp);
    if (isBuilt && readFileSync(stamp, 'utf8') === inputs) return;
    rmSync(stamp, { force: true });
    await build();
    writeFileSync(stamp, inputs);
  } finally {
    await unlock();
  }
}

const { values } = parseArgs({ options: { 'no-website': { type: 'boolean' } } });

try {
  mkdirSync(DIST, { recursive: true });
  await buildIfChanged('bin', fingerprint(BUNDLE_INPUTS), buildBundles);
  if (!values['no-website']) {
    await buildIfChanged('website', fingerprint(WEBSITE_INPUTS, APP_SETTINGS), buildWebsite);
  }
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
