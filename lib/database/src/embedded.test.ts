import { subscribe } from 'node:diagnostics_channel';
import { join } from 'node:path';
import { makeScratchFolder, removeFolder } from '@remote-drone/test-stack';
import { like } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { isDatabaseOutage, openDatabase, organisations, type OpenDatabase } from '.';

const scratch = makeScratchFolder();
// Longer than the path of a Unix socket may be.
const dataDir = join(scratch, 'a deep folder '.repeat(10).trim());
let database: OpenDatabase;
let child;
subscribe('child_process', (spawned) => (child = spawned.process));

beforeAll(async () => {
  database = await openDatabase({ dataDir, logger: { warn() {} } });
});
afterAll(async () => {
  await database.close();
  removeFolder(scratch);
});

const add = (id: string, name = id) => database.db.insert(organisations).values({ id, name });
const count = (prefix: string) =>
  database.db.$count(organisations, like(organisations.id, `${prefix}%`));

it('keeps every acknowledged write among many at once, some of which fail', async () => {
  const writes = Array.from({ length: 300 }, (_, n) => add(`many ${n}`, n % 10 ? 'fine' : '\0'));
  const failures = (await Promise.allSettled(writes)).filter(({ status }) => status === 'rejected');

  expect(failures.map(({ reason }) => isDatabaseOutage(reason))).toEqual(Array(30).fill(false));
  expect(await count('many')).toBe(270);
});

it('comes back with its data after its process is killed', async () => {
  await add('survivor');
  child.kill('SIGKILL');

  expect(isDatabaseOutage(await count('survivor').catch((error) => error))).toBe(true);
  await expect.poll(() => count('survivor'), { timeout: 45_000 }).toBe(1);
});
