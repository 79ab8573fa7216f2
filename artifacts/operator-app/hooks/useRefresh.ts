import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { checkConnection } from '@/services/connection';
import type { RemoteData } from '@/utils/query';

/** A refresh that the user asked for. Background refetches never show as `refreshing`. */
export function useRefresh(query: RemoteData): { refreshing: boolean; refresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    if (!onlineManager.isOnline()) await checkConnection();
    // Offline, a refetch would wait for the network and keep the spinner turning.
    if (onlineManager.isOnline()) await query.refetch();
    setRefreshing(false);
  }

  return { refreshing, refresh: () => void refresh() };
}
