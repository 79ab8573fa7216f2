import { execa } from 'execa';
import { expo } from '../expo';
import { fingerprint, ROOT } from '../workspace';

const GENERATED = ['lib/rest-contract/src/generated/**', 'lib/database/migrations/**'];

// The export shows that every import resolves on both phones, so it skips the costly last steps.
const PHONE_EXPORT =
  '-p ios -p android --no-minify --no-bytecode --max-workers 1 --output-dir dist/phones';

/** Stays quiet unless it fails; then the error holds its output. */
const run = execa({ cwd: ROOT, preferLocal: true, stdin: 'ignore' });

export async function checkGeneratedCode(): Promise<void> {
  const before = fingerprint(GENERATED);
  await run`pnpm generate`;
  if (fingerprint(GENERATED) !== before) {
    throw new Error('The generated code was out of date. It is fresh now: review and commit it.');
  }
}

export async function build(): Promise<void> {
  await run`pnpm build`;
}

/** Work that no test waits for. The longest runs beside the build; the rest yield to the tests. */
export const CHECKS: Record<string, () => Promise<unknown>> = {
  phones: () => expo('export', ...PHONE_EXPORT.split(' ')),
  lint: () => run`nice -n 19 eslint --max-warnings 0`,
  types: () => run`nice -n 19 pnpm --recursive --no-bail --workspace-concurrency 1 typecheck`,
  unused: () => run`nice -n 19 knip --no-config-hints`,
  format: () => run`nice -n 19 prettier --check .`,
  config: () => expo('config', '--type', 'introspect'),
};
