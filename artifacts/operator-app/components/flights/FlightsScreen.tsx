import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useListDrones } from '@remote-drone/rest-contract/client';
import { QueryFallback } from '@/components/QueryFallback';
import { RefreshButton } from '@/components/RefreshButton';
import { SyncBanner } from '@/components/SyncBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { usePageInsets } from '@/hooks/usePageInsets';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { instantsOf, type DayRange } from './days';
import { FlightCard } from './FlightCard';
import { FlightFilters } from './FlightFilters';
import { PlaceCredit } from './PlaceCredit';
import { useFlights } from './useFlights';

interface Props {
  droneId: string | undefined;
  onDroneChange: (droneId: string | undefined) => void;
}

export function FlightsScreen({ droneId, onDroneChange }: Props): ReactElement {
  const [days, setDays] = useState<DayRange>({});
  const { flights, query } = useFlights({ droneId, ...instantsOf(days) });
  const { hasNextPage, fetchNextPage, isFetchingNextPage } = query;
  const drones = useListDrones({ query: { subscribed: useIsFocused() } }).data ?? [];
  const droneNames = new Map(drones.map(({ id, name }) => [id, name]));
  const refreshControl = usePullToRefresh(query);
  const pageInsets = usePageInsets();

  const isFiltered = Boolean(droneId ?? days.first ?? days.last);
  const clearFilters = (): void => {
    onDroneChange(undefined);
    setDays({});
  };

  const empty = flights ? (
    <EmptyState
      icon="map"
      title="No recorded flights."
      message={
        isFiltered
          ? 'Try another drone or other dates.'
          : 'A flight appears here once the drone has landed.'
      }
    />
  ) : (
    <QueryFallback query={query} what="flights" />
  );

  return (
    <Screen>
      <Header title="Flights" actions={<RefreshButton query={query} />} />
      <SyncBanner query={query} />
      <FlatList
        testID="flights"
        data={flights}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <FlightCard flight={item} droneName={droneNames.get(item.droneId)} />
        )}
        ListHeaderComponent={
          <FlightFilters
            drone={{ drones, value: droneId, onChange: onDroneChange }}
            days={days}
            onDaysChange={setDays}
            onClear={isFiltered ? clearFilters : undefined}
          />
        }
        ListEmptyComponent={empty}
        ListFooterComponent={
          <View style={styles.footer}>
            {isFetchingNextPage && <ActivityIndicator aria-label="Loading more flights" />}
            {flights?.some((flight) => flight.startPlaceName) && <PlaceCredit />}
          </View>
        }
        onEndReached={() => {
          if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
        }}
        onEndReachedThreshold={1}
        windowSize={7}
        refreshControl={refreshControl}
        contentContainerStyle={[pageInsets, styles.list]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.md, paddingVertical: space.lg },
  footer: { alignItems: 'center', gap: space.md },
});
