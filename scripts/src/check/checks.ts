import { join } from 'node:path';
import { execa } from 'execa';
import { expo } from '../expo';
import { APP, fingerprint, ROOT } from '../workspace';

const GENERATED = ['lib/rest-contract/src/generated/**', 'lib/database/migrations/**'];

/** Stays quiet unless it fails; then the error holds its output. */
const run = execa({ cwd: ROOT, preferLocal: true, stdin: 'ignore' });

export async function checkGeneratedCode(): Promise<void> {
  const before = fingerprint(GENERATED);
  await run`pnpm generate`;
  if (fingerprint(GENERATED) !== before) {
    throw new Error('The generated code was out of date. It is fresh now: review and commit it.');
  }
}

/** Work that only needs CPU, and may run side by side. The longest come first. */
export const CHECKS: Record<string, () => Promise<unknown>> = {
  // Expo's Hermes compiler is not built for Linux on Arm.
  phones: () =>
    expo(
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--no-bytecode',
      '--output-dir',
      join(APP, 'dist/phones'),
    ),
  build: () => run`pnpm build`,
  lint: () => run`eslint --max-warnings 0`,
  types: () => run`pnpm --recursive --no-bail --workspace-concurrency 1 typecheck`,
  unused: () => run`knip --no-config-hints`,
  format: () => run`prettier --check .`,
  config: () => expo('config', '--type', 'introspect'),
};
