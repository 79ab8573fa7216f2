import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { checkConnection, isUnreachable } from './connection';

export function createQueryClient(): QueryClient {
  const onError = (error: unknown): void => {
    if (isUnreachable(error)) void checkConnection();
  };
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // A failure shows at once, with a Retry, instead of hiding behind a long spinner.
      queries: { retry: false },
      // Offline is read-only: a change fails now and is never sent later, unasked.
      mutations: { networkMode: 'always' },
    },
  });
}
