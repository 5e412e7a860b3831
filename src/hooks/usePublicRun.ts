import type { UseQueryResult } from '@tanstack/react-query';

import { useRemoteQuery } from './useRemoteQuery';
import type { RunTrack } from './useRuns';
import type { PublicRunDetail } from '../api/types';
import { computePins } from '../domain/pins';

export function usePublicRun(remoteId: string): UseQueryResult<PublicRunDetail> {
  return useRemoteQuery(['publicRun', remoteId], (api) => api.getRun(remoteId));
}

/** A track never changes, so once it is loaded not even an invalidation downloads it again. */
export function usePublicTrack(remoteId: string): UseQueryResult<RunTrack> {
  return useRemoteQuery(
    ['publicTrack', remoteId],
    async (api) => {
      const { points } = await api.getTrack(remoteId);
      return { points, pins: computePins(points) };
    },
    { staleTime: ({ state }) => (state.data ? 'static' : 0) },
  );
}
