import { getGetMeQueryKey, type User } from '@remote-drone/rest-contract/client';
import type { Query, QueryClient } from '@tanstack/react-query';
import type { OfflineStore } from './OfflineStore';
import { isKeptOffline } from './shelves';

/** Changes pushed over the socket can come in bursts; each burst is written once. */
const PUSHED_WRITE_DELAY_MS = 1_000;

/**
 * Saves the service's answers as they arrive, and fills a new query from its file while its own
 * call is under way, paused or failed. Returns the function that stops it.
 */
export function mirrorQueries(client: QueryClient, store: OfflineStore): () => void {
  const delayedSaves = new Map<Query, ReturnType<typeof setTimeout>>();

  async function fill(query: Query): Promise<void> {
    const cached = await store.read(query.queryHash);
    if (!cached || query.state.data !== undefined) return;
    query.setState({
      data: cached.data,
      dataUpdatedAt: Date.parse(cached.lastSyncedAt),
      status: query.state.error ? 'error' : 'success',
    });
  }

  function save(query: Query): void {
    clearTimeout(delayedSaves.get(query));
    delayedSaves.delete(query);
    const user = client.getQueryData<User>(getGetMeQueryKey());
    const { data, dataUpdatedAt } = query.state;
    if (!user) return;
    const lastSyncedAt = new Date(dataUpdatedAt).toISOString();
    void store.write(user.id, query.queryHash, { data, lastSyncedAt });
  }

  function saveSoon(query: Query): void {
    if (delayedSaves.has(query)) return;
    delayedSaves.set(query, setTimeout(save, PUSHED_WRITE_DELAY_MS, query));
  }

  const unsubscribe = client.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (!isKeptOffline(query.queryHash)) return;
    if (event.type === 'added') void fill(query);
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (event.action.manual) saveSoon(query);
    else save(query);
  });

  return () => {
    unsubscribe();
    delayedSaves.forEach((timer) => clearTimeout(timer));
  };
}
