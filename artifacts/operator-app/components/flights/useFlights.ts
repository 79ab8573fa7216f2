import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import {
  getListFlightsQueryKey,
  listFlights,
  type Flight,
  type ListFlightsParams,
} from '@remote-drone/rest-contract/client';
import { useOnline } from '@/hooks/useOnline';

const PAGE_SIZE = 50;

type Filter = Pick<ListFlightsParams, 'droneId' | 'from' | 'to'>;
type FlightPages = UseInfiniteQueryResult<Flight[]>;

/** The flights that pass the filter, newest first, and the query that they come from. */
export function useFlights(filter: Filter): { flights?: Flight[]; query: FlightPages } {
  const isOnline = useOnline();
  const filtered = useFlightPages(filter, { enabled: true });
  const whole = useFlightPages({}, { enabled: false });

  // Offline, a filter that was never fetched is applied to what is cached of the whole list.
  // Finding none there proves nothing, since the cache may hold only the newest pages.
  if (!isOnline && !filtered.data) {
    const flights = whole.data?.filter((flight) => passes(flight, filter));
    if (flights?.length) return { flights, query: whole };
  }
  return { flights: filtered.data, query: filtered };
}

function useFlightPages(filter: Filter, { enabled }: { enabled: boolean }): FlightPages {
  // Out of sight the list costs nothing, and on coming back it looks for new flights.
  const subscribed = useIsFocused();
  return useInfiniteQuery({
    queryKey: getListFlightsQueryKey(filter),
    queryFn: ({ pageParam, signal }) =>
      listFlights({ ...filter, limit: PAGE_SIZE, before: pageParam }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1]?.id,
    select: ({ pages }) => pages.flat(),
    enabled,
    subscribed,
  });
}

function passes(flight: Flight, { droneId, from, to }: Filter): boolean {
  return (
    (!droneId || flight.droneId === droneId) &&
    (!from || flight.startedAt >= from) &&
    (!to || flight.startedAt <= to)
  );
}
