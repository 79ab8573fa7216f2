import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  useGetFlight,
  useListDrones,
  useListFlightPoints,
  type Flight,
} from '@remote-drone/rest-contract/client';
import { QueryFallback } from '@/components/QueryFallback';
import { SyncBanner } from '@/components/SyncBanner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { usePageInsets } from '@/hooks/usePageInsets';
import { formatDateTime } from '@/utils/format';
import { FlightTotals } from './Figures';
import { PlaceCredit } from './PlaceCredit';
import { Replay } from './Replay';
import { hasPoints } from './timeline';

/** A finished flight never changes, so what is cached is never fetched again. */
const FINAL = { query: { staleTime: Infinity } };

export function FlightDetail({ id }: { id: string }): ReactElement {
  const flightQuery = useGetFlight(id, FINAL);
  const pointsQuery = useListFlightPoints(id, FINAL);
  const flight = flightQuery.data;
  const points = pointsQuery.data;
  const droneName = useListDrones().data?.find((drone) => drone.id === flight?.droneId)?.name;
  const awaited = flight ? pointsQuery : flightQuery;

  return (
    <Screen>
      <Header
        title={flight ? formatDateTime(flight.startedAt) : 'Flight'}
        subtitle={[flight?.startPlaceName, droneName].filter(Boolean).join(' · ')}
        back="/flights"
      />
      <SyncBanner query={awaited} />
      {!flight || !points ? (
        <QueryFallback query={awaited} what="this flight" />
      ) : hasPoints(points) ? (
        <Replay points={points} summary={<Summary flight={flight} />} />
      ) : (
        <NoTrajectory flight={flight} />
      )}
    </Screen>
  );
}

function Summary({ flight }: { flight: Flight }): ReactElement {
  return (
    <View style={styles.summary}>
      <FlightTotals flight={flight} />
      {flight.startPlaceName !== null && <PlaceCredit />}
    </View>
  );
}

function NoTrajectory({ flight }: { flight: Flight }): ReactElement {
  return (
    <ScrollView contentContainerStyle={[usePageInsets(640), styles.page]}>
      <Card>
        <Summary flight={flight} />
      </Card>
      <EmptyState
        icon="map"
        title="Trajectory unavailable"
        message="No position was recorded during this flight."
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  page: { flexGrow: 1, paddingVertical: space.lg },
});
