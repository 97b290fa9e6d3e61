import { MutationCache, QueryClient } from '@tanstack/react-query';

/**
 * Every mutation invalidates every query, so no screen can show a value that a write has changed.
 * A query that must survive this sets `staleTime: 'static'`. All data is local, so nothing waits
 * for the network.
 */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({ onSettled: () => queryClient.invalidateQueries() }),
  });
  return queryClient;
}
