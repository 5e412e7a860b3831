import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import type { PublicRun } from '../api/types';

export const FEED_KEY = ['feed'];

/** Runs of followed riders, latest upload first. */
export function useFeed(): PagedQuery<PublicRun> {
  return usePagedQuery(
    FEED_KEY,
    (api, page) => api.getFeed(page),
    (run) => run.remoteId,
  );
}
