import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { execa } from 'execa';
import { APP, fingerprint, ROOT } from './workspace';

/** The settings that the app's config reads when the app is built. */
export const APP_SETTINGS = [process.env.SERVICE_URL, process.env.MAPBOX_PUBLIC_TOKEN];

/** Runs Expo's command line in the app, without its network calls. */
export async function expo(...args: string[]): Promise<void> {
  // Metro caches in TMPDIR, and misses a change to the config that it wrote into a cached module.
  const config = fingerprint(['artifacts/operator-app/app.config.ts'], APP_SETTINGS);
  const TMPDIR = join(ROOT, 'node_modules/.cache/metro', config);
  mkdirSync(TMPDIR, { recursive: true });

  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR };
  await execa('expo', args, { cwd: APP, preferLocal: true, env, stdin: 'ignore' });
}
