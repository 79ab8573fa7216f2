import type { ReactElement } from 'react';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { useRefresh } from '@/hooks/useRefresh';
import { formatClock, formatDayUnlessToday } from '@/utils/format';
import type { RemoteData } from '@/utils/query';
import { Banner } from './ui/Banner';

/** Says so when a screen shows saved data. With none to show, QueryFallback speaks instead. */
export function SyncBanner({ query }: { query: RemoteData }): ReactElement | null {
  const online = useOnline();
  const now = useNow(60_000);
  const { refreshing, refresh } = useRefresh(query);
  if (query.data === undefined || (online && !query.error)) return null;

  const synced = [formatClock(query.dataUpdatedAt), formatDayUnlessToday(query.dataUpdatedAt, now)];
  const trouble = online ? 'Could not refresh' : 'Offline';
  return (
    <Banner
      icon={online ? 'alert-triangle' : 'wifi-off'}
      message={`${trouble} – last synced ${synced.filter(Boolean).join(', ')}`}
      action={{ label: refreshing ? 'Retrying…' : 'Retry', onPress: refresh }}
    />
  );
}
