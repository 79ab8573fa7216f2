import { beforeEach, expect, test, vi } from 'vitest';
import type { CacheFiles } from './files';
import { OfflineStore } from './OfflineStore';

const DRONES = '["/api/drones"]';
const ME = '["/api/me"]';
const DRONES_FILE = '-api-drones-.json';

let disk: Map<string, string>;
const files: CacheFiles = {
  list: async () => [...disk.keys()],
  read: async (name) => disk.get(name) ?? Promise.reject(new Error('missing')),
  write: async (name, text) => void disk.set(name, text),
  remove: async (name) => void disk.delete(name),
};
const answer = (second = 0) => ({
  data: [{ second }],
  lastSyncedAt: new Date(second * 1000).toISOString(),
});

async function relaunch() {
  const store = new OfflineStore(files);
  await store.open();
  return store;
}

let store: OfflineStore;
beforeEach(async () => {
  disk = new Map();
  store = await relaunch();
  await store.write('user', ME, answer());
  await store.write('user', DRONES, answer());
});

test('an answer and the time of its sync survive a relaunch', async () => {
  expect(await (await relaunch()).read(DRONES)).toEqual(answer());
});

test.each([
  ['cut short', (text: string) => text.slice(0, -9)],
  ['empty', () => ''],
  ['null', () => 'null'],
  ['of another version', (text: string) => text.replace('"version":1', '"version":2')],
  ["another user's", (text: string) => text.replace('"user"', '"other"')],
])('a file that is %s is discarded, and the others are kept', async (_, damage) => {
  disk.set(DRONES_FILE, damage(disk.get(DRONES_FILE)!));
  store = await relaunch();

  expect(await store.read(DRONES)).toBeNull();
  expect(disk.has(DRONES_FILE)).toBe(false);
  expect(await store.read(ME)).toEqual(answer());
});

test('without its sync state, the whole cache is discarded', async () => {
  disk.set('sync-state.json', '{');
  await relaunch();

  expect(disk.size).toBe(0);
});

test("another user's first answer removes all of the previous user's", async () => {
  await store.write('other', ME, answer(1));

  expect(await store.read(DRONES)).toBeNull();
  expect(disk.has(DRONES_FILE)).toBe(false);
});

test('only the newest trajectories are kept, and they never push out the drones', async () => {
  const points = (flight: number) => `["/api/flights/${flight}/points"]`;
  for (let flight = 1; flight <= 40; flight++) {
    await store.write('user', points(flight), answer(flight));
  }

  expect([...disk.keys()].filter((name) => name.includes('points'))).toHaveLength(10);
  expect(await store.read(points(30))).toBeNull();
  expect(await store.read(points(31))).toEqual(answer(31));
  expect(await store.read(DRONES)).toEqual(answer());
});

test('a write that was under way does not outlive a clear', async () => {
  await Promise.all([store.write('user', DRONES, answer(1)), store.clear()]);

  expect(disk.size).toBe(0);
});

test('a full disk fails one write, and never dates the old answer as new', async () => {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  vi.spyOn(files, 'write').mockRejectedValueOnce(new Error('No space left'));

  await store.write('user', DRONES, answer(1));
  await store.write('user', ME, answer(2));

  expect(warn).toHaveBeenCalledOnce();
  expect(await (await relaunch()).read(DRONES)).toEqual(answer());
});
