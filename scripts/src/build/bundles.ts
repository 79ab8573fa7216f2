import { cp, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../../package.json';
import { DIST, ROOT } from '../workspace';

export const BUNDLE_INPUTS = [
  'package.json',
  'pnpm-lock.yaml',
  '{lib,scripts}/**',
  'artifacts/{cloud-service,drone-simulator}/**',
];

const ENTRY_POINTS = {
  'remote-drone': 'scripts/src/cli.ts',
  identity: 'scripts/src/identity/main.ts',
  service: 'artifacts/cloud-service/src/main.ts',
  'deletion-requests': 'artifacts/cloud-service/src/deletionCommand.ts',
  simulator: 'artifacts/drone-simulator/src/main.ts',
  embeddedServer: 'lib/database/src/embeddedServer.ts',
};

/** Read at run time from beside src/, and so in the release from beside bin/. */
const RUNTIME_FOLDERS = ['lib/database/migrations', 'artifacts/drone-simulator/console'];

// Bundled CommonJS packages still require() Node's own modules.
const DEFINE_REQUIRE = `const require = (await import('node:module')).createRequire(import.meta.url);`;

async function bundle([name, entryPoint]: [string, string]): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: [entryPoint],
    outfile: join(DIST, 'bin', `${name}.mjs`),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // These bring data or WebAssembly files, so the package installs them whole.
    external: Object.keys(manifest.dependencies),
    banner: { js: DEFINE_REQUIRE },
    // oidc-provider names its records after their classes. Elsewhere it would slow every closure.
    keepNames: name === 'identity',
  });
}

export async function buildBundles(): Promise<void> {
  await Promise.all(Object.entries(ENTRY_POINTS).map(bundle));

  for (const folder of RUNTIME_FOLDERS) {
    const copy = join(DIST, basename(folder));
    await rm(copy, { recursive: true, force: true });
    await cp(join(ROOT, folder), copy, { recursive: true });
  }
}
