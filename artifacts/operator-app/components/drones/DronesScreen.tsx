import { useListDrones } from '@remote-drone/rest-contract/client';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { QueryFallback } from '@/components/QueryFallback';
import { RefreshButton } from '@/components/RefreshButton';
import { SyncBanner } from '@/components/SyncBanner';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAuth } from '@/context/AuthContext';
import { useOnline } from '@/hooks/useOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { DroneList } from './DroneList';

/** Status changes arrive over the socket; the battery's slow drain does not. */
const REFETCH_MS = 15_000;

export function DronesScreen(): ReactElement {
  const { user } = useAuth();
  const online = useOnline();
  // Under another screen this one must cost nothing: that screen may be sending the sticks.
  const inFront = useIsFocused();
  const drones = useListDrones({ query: { subscribed: inFront, refetchInterval: REFETCH_MS } });
  const refreshControl = usePullToRefresh(drones);

  return (
    <Screen>
      <Header title="Drones" subtitle={user.orgName} actions={<RefreshButton query={drones} />} />
      <SyncBanner query={drones} />
      {drones.data ? (
        <DroneList
          drones={drones.data}
          current={online && !drones.isError}
          refreshControl={refreshControl}
        />
      ) : (
        <QueryFallback query={drones} what="your drones" />
      )}
    </Screen>
  );
}
