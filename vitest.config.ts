import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': join(import.meta.dirname, 'artifacts/operator-app') } },
  test: {
    // Tests wait for conditions, so these limits only decide how soon a real failure shows.
    testTimeout: 60_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 15_000, interval: 25 } },
    // The slow tests mostly wait for an aircraft, so they need less than a core each.
    maxWorkers: Math.min(availableParallelism() + 2, 5),
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          include: ['{lib,artifacts,scripts,bench}/**/*.test.ts'],
          exclude: ['**/node_modules', 'artifacts/operator-app/tests', '**/*.postgres.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: ['artifacts/cloud-service/src/**/*.{integration,postgres}.test.ts'],
          globalSetup: 'lib/test-stack/src/sharedPostgres.ts',
          env: { TEST_DATABASE: 'postgres' },
        },
      },
    ],
  },
});
