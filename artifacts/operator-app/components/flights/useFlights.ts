import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {
  getListFlightsQueryKey,
  listFlights,
  type Flight,
  type ListFlightsParams,
} from '@remote-drone/rest-contract/client';
import { useOnline } from '@/hooks/useOnline';

const PAGE_SIZE = 50;

type Filter = Pick<ListFlightsParams, 'droneId' | 'from' | 'to'>;
type Pages = InfiniteData<Flight[], string | undefined>;

/** The flights that pass the filter, newest first, a page at a time. */
export function useFlights(filter: Filter): UseInfiniteQueryResult<Flight[]> {
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  return useInfiniteQuery({
    queryKey: getListFlightsQueryKey(filter),
    queryFn: ({ pageParam, signal }) =>
      listFlights({ ...filter, limit: PAGE_SIZE, before: pageParam }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1]?.id,
    // Offline, a filter that was never fetched is applied to what is cached of the whole list.
    placeholderData: isOnline
      ? undefined
      : () => narrow(queryClient.getQueryData<Pages>(getListFlightsQueryKey({})), filter),
    select: flatten,
  });
}

function flatten({ pages }: InfiniteData<Flight[]>): Flight[] {
  return pages.flat();
}

/** Finding none proves nothing, since the cache may hold only the newest pages. */
function narrow(all: Pages | undefined, { droneId, from, to }: Filter): Pages | undefined {
  const matches = all?.pages
    .flat()
    .filter(
      (flight) =>
        (!droneId || flight.droneId === droneId) &&
        (!from || flight.startedAt >= from) &&
        (!to || flight.startedAt <= to),
    );
  return matches?.length ? { pages: [matches], pageParams: [undefined] } : undefined;
}
