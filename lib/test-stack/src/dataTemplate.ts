import { cpSync } from 'node:fs';

/** Starts a data folder as a copy of TEST_DATA_TEMPLATE: a new embedded database takes seconds. */
export function seedFromTemplate(dataDir: string): void {
  const template = process.env.TEST_DATA_TEMPLATE;
  // The lock is a Unix socket, which cannot be copied.
  if (template)
    cpSync(template, dataDir, { recursive: true, filter: (path) => !path.endsWith('.lock') });
}
