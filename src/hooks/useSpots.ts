import type { UseQueryResult } from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useRemoteQuery } from './useRemoteQuery';
import type { PageQuery, SpotDetail, SpotListItem, SpotQuery } from '../api/types';

export type SpotFilter = Omit<SpotQuery, keyof PageQuery>;

export const SPOT_LIST_KEY = ['spots'];

/** Also the prefix of the keys of the spot's leaderboards. */
export function getSpotKey(spotId: string): string[] {
  return ['spot', spotId];
}

export function useSpots(filter: SpotFilter): PagedQuery<SpotListItem> {
  return usePagedQuery(
    [...SPOT_LIST_KEY, filter],
    (api, page) => api.listSpots({ ...filter, ...page }),
    (spot) => spot.id,
  );
}

export function useSpot(spotId: string): UseQueryResult<SpotDetail> {
  return useRemoteQuery(getSpotKey(spotId), (api) => api.getSpot(spotId));
}
