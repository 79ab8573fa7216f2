import type { CacheFiles } from './files';

const FOLDER = '/offline/';

/** Unlike localStorage, Cache Storage writes off the main thread and has room for trajectories. */
const open = (): Promise<Cache> => caches.open('offline-data');

export const files: CacheFiles = {
  async list() {
    const entries = await (await open()).keys();
    return entries.map(({ url }) => new URL(url).pathname.slice(FOLDER.length));
  },
  async read(name) {
    const entry = await (await open()).match(FOLDER + name);
    if (!entry) throw new Error(`${name} is not in the offline cache.`);
    return entry.text();
  },
  async write(name, text) {
    await (await open()).put(FOLDER + name, new Response(text));
  },
  async remove(name) {
    await (await open()).delete(FOLDER + name);
  },
};
