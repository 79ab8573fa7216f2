import type { DroneStatus } from '@remote-drone/link-protocol';
import { getListDronesQueryKey, type Drone } from '@remote-drone/rest-contract/client';
import { onlineManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { checkConnection } from '@/services/connection';
import { OperatorLink } from '@/services/operatorLink';
import { reportPresence } from '@/services/presence';
import { serviceOrigin } from '@/services/service';
import { useAuth } from './AuthContext';

const LinkContext = createContext<OperatorLink | null>(null);

function reloadDrones(queries: QueryClient): void {
  void queries.invalidateQueries({ queryKey: getListDronesQueryKey(), exact: true });
}

function updateDrones(queries: QueryClient, status: DroneStatus): void {
  const key = getListDronesQueryKey();
  const drones = queries.getQueryData<Drone[]>(key);
  if (drones?.some(({ id }) => id === status.id)) {
    queries.setQueryData(
      key,
      drones.map((drone) => (drone.id === status.id ? status : drone)),
    );
    // An answer that is on its way may be older than this status.
    if (!queries.isFetching({ queryKey: key, exact: true })) return;
  }
  reloadDrones(queries);
}

/** Keeps one link to the service for as long as the user is signed in. */
export function LinkProvider({ children }: { children: ReactNode }): ReactElement {
  const { user, tokens, onBeforeSignOut } = useAuth();
  const userId = user.id;
  const canControl = user.role === 'operator';
  const queries = useQueryClient();
  const [link] = useState(
    () =>
      new OperatorLink({
        serviceUrl: serviceOrigin,
        tokens,
        user: { userId, canControl },
        onStatus: (status) => updateDrones(queries, status),
        onConnectionChange: (connected) => {
          void checkConnection();
          // Changes that happened while the link was down are not sent again.
          if (connected) reloadDrones(queries);
        },
      }),
  );

  useEffect(() => {
    link.open();
    const stopReporting = reportPresence(link);
    const stopRetrying = onlineManager.subscribe((online) => {
      if (online) link.open();
    });
    return () => {
      stopReporting();
      stopRetrying();
      link.close();
    };
  }, [link]);

  useEffect(
    () => onBeforeSignOut(() => link.dispatch({ type: 'controlLeft' })),
    [link, onBeforeSignOut],
  );

  useEffect(() => {
    link.dispatch({ type: 'userChanged', user: { userId, canControl } });
  }, [link, userId, canControl]);

  return <LinkContext value={link}>{children}</LinkContext>;
}

export function useLink(): OperatorLink {
  const link = use(LinkContext);
  if (!link) throw new Error('useLink needs a LinkProvider above it');
  return link;
}
