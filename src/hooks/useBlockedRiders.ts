import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import type { Rider } from '../api/types';

export function useBlockedRiders(): PagedQuery<Rider> {
  return usePagedQuery(
    ['blocks'],
    (api, page) => api.listBlockedRiders(page),
    (rider) => rider.uid,
  );
}
