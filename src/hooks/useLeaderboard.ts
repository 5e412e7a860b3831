import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { getSpotKey } from './useSpots';
import type { Leaderboard, LeaderboardEntry, LeaderboardQuery, PageQuery } from '../api/types';

export function useLeaderboard(
  spotId: string,
  query: Omit<LeaderboardQuery, keyof PageQuery>,
): PagedQuery<LeaderboardEntry, Leaderboard> {
  return usePagedQuery(
    [...getSpotKey(spotId), 'leaderboard', query],
    (api, page) => api.getLeaderboard(spotId, { ...query, ...page }),
    (entry) => entry.run.remoteId,
  );
}
