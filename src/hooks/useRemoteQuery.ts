import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from './useServices';
import { useSession } from './useSession';
import type { Api } from '../api/api';
import { REMOTE_KEY } from '../services/queryClient';

/** A read of the server for the signed-in account. It does not run while signed out. */
export function useRemoteQuery<Data>(
  key: readonly unknown[],
  fetchData: (api: Api) => Promise<Data>,
  options: Pick<UseQueryOptions<Data>, 'staleTime'> = {},
): UseQueryResult<Data> {
  const { api } = useServices();
  const { account } = useSession();
  return useQuery({
    queryKey: [REMOTE_KEY, ...key],
    queryFn: () => fetchData(api),
    enabled: account !== null,
    ...options,
  });
}
