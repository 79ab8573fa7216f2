import { useListDrones } from '@remote-drone/rest-contract/client';
import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useFlightKeys } from '@/components/control/useFlightKeys';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useLink } from '@/context/LinkContext';
import { useOperator } from '@/hooks/useOperator';
import { usePageTitle } from '@/hooks/usePageTitle';
import { Cockpit } from './Cockpit';
import { PilotBar } from './PilotBar';

export function DroneLive({ droneId }: { droneId: string }): ReactElement {
  const link = useLink();
  const isFocused = useIsFocused();
  const sessionId = useOperator((snapshot) => snapshot.sessionId);
  const liveName = useOperator(({ drone }) => (drone?.id === droneId ? drone.name : undefined));
  const listed = useListDrones({
    query: { select: (drones) => drones.find(({ id }) => id === droneId)?.name ?? null },
  });
  const name = liveName ?? listed.data;
  usePageTitle(name ?? 'Drone');
  useFlightKeys(isFocused);

  // Going back, or another screen on top, closes the drone, which hands it back.
  useEffect(() => {
    if (!isFocused) return;
    link.dispatch({ type: 'droneOpened', droneId });
    return () => link.dispatch({ type: 'droneClosed', droneId });
  }, [link, droneId, isFocused]);

  if (name === null && listed.fetchStatus === 'idle') {
    return (
      <Screen>
        <Header title="Drone" back="/" />
        <EmptyState
          icon="drone"
          title="Drone not found"
          message="Your organisation has no drone at this address. Go back and pick one."
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <PilotBar droneName={name ?? ''} />
      <Cockpit droneId={droneId} isFocused={isFocused} />
      {/* A browser drops the lock when its tab is hidden, so each session asks again. */}
      {isFocused && <StayAwake key={sessionId} />}
    </Screen>
  );
}

function StayAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
