import type { CacheFiles } from './files';
import { newestThatFit, type SyncState } from './shelves';

/** Raise it when a cached answer changes shape: files of another version are discarded. */
const VERSION = 1;
const SYNC_STATE = 'sync-state';

interface Envelope<Data> {
  version: number;
  key: string;
  userId: string;
  data: Data;
}

export interface Cached {
  data: unknown;
  lastSyncedAt: string;
}

const fileName = (key: string): string => `${key.replace(/\W+/g, '-').slice(0, 200)}.json`;

/** One user's answers from the service, a JSON file each, listed in a SyncState file. */
export class OfflineStore {
  private readonly files: CacheFiles;
  private userId: string | null = null;
  private states: SyncState[] = [];
  private queue: Promise<unknown> = Promise.resolve();

  constructor(files: CacheFiles) {
    this.files = files;
  }

  async open(): Promise<void> {
    await this.inTurn(async () => {
      const index = await this.readFile<SyncState[]>(SYNC_STATE);
      const intact = index && Array.isArray(index.data) ? index : null;
      this.states = newestThatFit(intact?.data ?? []);
      this.userId = intact?.userId ?? null;
      await this.removeUnlisted();
    });
  }

  read(key: string): Promise<Cached | null> {
    return this.inTurn(async () => {
      const state = this.states.find((listed) => listed.key === key);
      if (!state) return null;
      const file = await this.readFile(key);
      if (file?.userId === this.userId)
        return { data: file.data, lastSyncedAt: state.lastSyncedAt };

      this.states = this.states.filter((listed) => listed !== state);
      await this.removeUnlisted();
      return null;
    });
  }

  /** Writing for another user discards everything of the previous one. */
  async write(userId: string, key: string, { data, lastSyncedAt }: Cached): Promise<void> {
    await this.inTurn(async () => {
      await this.writeFile({ version: VERSION, key, userId, data });
      const others = userId === this.userId ? this.states.filter((state) => state.key !== key) : [];
      this.userId = userId;
      this.states = newestThatFit([{ key, lastSyncedAt }, ...others]);
      await this.removeUnlisted();
      await this.writeFile({ version: VERSION, key: SYNC_STATE, userId, data: this.states });
    });
  }

  async clear(): Promise<void> {
    await this.inTurn(async () => {
      this.userId = null;
      this.states = [];
      await this.removeUnlisted();
    });
  }

  /** In order, so that no write lands after a clear. A full or refused disk only means no cache. */
  private inTurn<Result>(task: () => Promise<Result>): Promise<Result | null> {
    const result = this.queue.then(task).catch((error: unknown) => {
      console.warn('The offline cache is not available.', error);
      return null;
    });
    this.queue = result;
    return result;
  }

  /** Null for a file that is missing, damaged or of another version. */
  private async readFile<Data>(key: string): Promise<Envelope<Data> | null> {
    try {
      const file = JSON.parse(await this.files.read(fileName(key))) as Envelope<Data>;
      return file.version === VERSION && file.key === key && file.data ? file : null;
    } catch {
      return null;
    }
  }

  private writeFile(file: Envelope<unknown>): Promise<void> {
    return this.files.write(fileName(file.key), JSON.stringify(file));
  }

  private async removeUnlisted(): Promise<void> {
    const listed = new Set(this.states.map(({ key }) => fileName(key)));
    if (listed.size > 0) listed.add(fileName(SYNC_STATE));
    const unlisted = (await this.files.list()).filter((name) => !listed.has(name));
    await Promise.all(unlisted.map((name) => this.files.remove(name)));
  }
}
