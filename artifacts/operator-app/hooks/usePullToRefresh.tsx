import type { ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import type { RemoteData } from '@/utils/query';
import { useRefresh } from './useRefresh';
import { useTheme } from './useTheme';

/** A list's `refreshControl`. Browsers have no such gesture: the website has RefreshButton. */
export function usePullToRefresh(query: RemoteData): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { refreshing, refresh } = useRefresh(query);
  if (Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.navyLight}
      colors={[colors.navyLight]}
    />
  );
}
