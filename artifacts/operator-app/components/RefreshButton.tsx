import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useRefresh } from '@/hooks/useRefresh';
import type { RemoteData } from '@/utils/query';
import { IconButton } from './ui/IconButton';

/** For a header on the website. Phones pull the list instead. */
export function RefreshButton({ query }: { query: RemoteData }): ReactElement | null {
  const { refreshing, refresh } = useRefresh(query);
  if (Platform.OS !== 'web') return null;
  return (
    <IconButton
      icon="refresh-cw"
      label="Refresh"
      variant="onNavy"
      busy={refreshing}
      onPress={refresh}
    />
  );
}
