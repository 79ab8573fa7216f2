import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Adapter, AdapterPayload } from 'oidc-provider';

interface Entry {
  value: unknown;
  expiresAtMs?: number;
}

/** The provider's memory, in one JSON file, so that a restart signs nobody out. */
export class Store {
  private readonly entries: Map<string, Entry>;

  constructor(private readonly file: string) {
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
    const saved = existsSync(file) ? readFileSync(file, 'utf8') : '[]';
    this.entries = new Map(JSON.parse(saved) as [string, Entry][]);
  }

  get<Value>(key: string): Value | undefined {
    return this.entries.get(key)?.value as Value | undefined;
  }

  set(key: string, value: unknown, lifetimeS?: number): void {
    this.entries.set(key, { value, expiresAtMs: lifetimeS && Date.now() + lifetimeS * 1000 });
    this.save();
  }

  deleteWhere(matches: (key: string) => boolean): void {
    for (const key of this.entries.keys()) if (matches(key)) this.entries.delete(key);
    this.save();
  }

  private save(): void {
    for (const [key, { expiresAtMs = Infinity }] of this.entries) {
      if (expiresAtMs < Date.now()) this.entries.delete(key);
    }
    writeFileSync(`${this.file}.new`, JSON.stringify([...this.entries]), { mode: 0o600 });
    renameSync(`${this.file}.new`, this.file);
  }
}

/** How oidc-provider keeps one kind of record (codes, grants, tokens) in the store. */
export function recordsIn(store: Store, kind: string): Adapter {
  const keyOf = (id: string): string => `${kind}:${id}`;
  const read = (key: string): AdapterPayload | undefined => store.get(key);
  const none = (): Promise<undefined> => Promise.resolve(undefined);

  return {
    // A browser session is never kept: every sign-in shows the form, so anyone can be next.
    upsert: (id, payload, lifetimeS) =>
      kind === 'Session' ? none() : Promise.resolve(store.set(keyOf(id), payload, lifetimeS)),
    find: (id) => Promise.resolve(read(keyOf(id))),
    findByUid: none,
    findByUserCode: none,
    consume: (id) => {
      const nowS = Math.floor(Date.now() / 1000);
      const record = { ...read(keyOf(id)), consumed: nowS };
      return Promise.resolve(store.set(keyOf(id), record, (record.exp ?? nowS) - nowS + 1));
    },
    destroy: (id) => Promise.resolve(store.deleteWhere((key) => key === keyOf(id))),
    revokeByGrantId: (grantId) =>
      Promise.resolve(store.deleteWhere((key) => read(key)?.grantId === grantId)),
  };
}
