import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { globSync } from 'tinyglobby';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));
export const DIST = join(ROOT, 'dist');
export const APP = join(ROOT, 'artifacts/operator-app');

const NEVER_BUILT_IN = [
  '**/{node_modules,dist,ios,android,tests,testing}/**',
  '**/*.test.*',
  '**/expo-env.d.ts',
];

/** A hash of these files' names and contents, and of the given settings. */
export function fingerprint(patterns: string[], settings: unknown[] = []): string {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of globSync(patterns, { cwd: ROOT, ignore: NEVER_BUILT_IN }).sort()) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex').slice(0, 16);
}
