import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 60_000;

/** Prefix of every query that reads local runs. */
export const LOCAL_RUNS_KEY = 'localRuns';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The connection state is only a hint, so no request waits for it.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function invalidateLocalRuns(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [LOCAL_RUNS_KEY] });
}
