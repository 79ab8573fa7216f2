import type { ReactElement } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useRefresh } from '@/hooks/useRefresh';
import type { RemoteData } from '@/utils/query';
import { EmptyState } from './ui/EmptyState';
import { Loading } from './ui/Loading';

interface Props {
  query: RemoteData;
  /** Completes "Could not load …". */
  what: string;
}

/** Stands in for data that is not there: on its way, out of reach or refused. */
export function QueryFallback({ query, what }: Props): ReactElement {
  const online = useOnline();
  const { refreshing, refresh } = useRefresh(query);
  const action = { label: 'Retry', onPress: refresh };

  if (!refreshing && !online) {
    const message = `Connect to the network to load ${what}.`;
    return <EmptyState icon="wifi-off" title="Offline" message={message} action={action} />;
  }
  if (!refreshing && query.error) {
    return (
      <EmptyState
        icon="alert-triangle"
        title={`Could not load ${what}`}
        message={query.error.message}
        action={action}
      />
    );
  }
  return <Loading label={`Loading ${what}`} />;
}
