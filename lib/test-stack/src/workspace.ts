import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

// Found from the working directory, because Jest offers no import.meta.
function findRoot(folder: string): string {
  if (existsSync(join(folder, 'pnpm-workspace.yaml'))) return folder;
  if (dirname(folder) === folder) throw new Error('Run the tests from inside the repository.');
  return findRoot(dirname(folder));
}

export const REPOSITORY_ROOT = findRoot(process.cwd());

const SOURCES = {
  identity: 'scripts/src/identity/main.ts',
  service: 'artifacts/cloud-service/src/main.ts',
  simulator: 'artifacts/drone-simulator/src/main.ts',
};

/** Runs a program from source, or with TEST_BUNDLES set from the build, which starts faster. */
export function commandFor(name: keyof typeof SOURCES): string[] {
  return process.env.TEST_BUNDLES
    ? [process.execPath, join(REPOSITORY_ROOT, 'dist/bin', `${name}.mjs`)]
    : [process.execPath, '--import', 'tsx', join(REPOSITORY_ROOT, SOURCES[name])];
}

export function makeScratchFolder(): string {
  return mkdtempSync(join(tmpdir(), 'drone-'));
}

export function removeFolder(folder: string): void {
  rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
}
