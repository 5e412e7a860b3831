import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 60_000;

/** Prefix of every query that reads local runs. */
export const LOCAL_RUNS_KEY = 'localRuns';
/** Prefix of every query that reads the server. Their data is cleared when the account changes. */
export const REMOTE_KEY = 'remote';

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

/** Refetches the remote queries whose key starts with `key`; by default, all of them. */
export function invalidateRemoteQueries(
  queryClient: QueryClient,
  key: readonly unknown[] = [],
): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [REMOTE_KEY, ...key] });
}
