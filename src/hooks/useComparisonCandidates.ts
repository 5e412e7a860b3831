import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useServices } from './useServices';
import type { ComparisonCandidate } from '../database/runTypes';
import type { Run } from '../domain/run';
import { LOCAL_RUNS_KEY } from '../services/queryClient';

const PAGE_SIZE = 50;

/** The rider's own runs apart from `base`, those on the same hill first. */
export function useComparisonCandidates(
  base: Pick<Run, 'id' | 'thumbnail'>,
): UseInfiniteQueryResult<ComparisonCandidate[]> {
  const { repositories } = useServices();
  return useInfiniteQuery({
    queryKey: [LOCAL_RUNS_KEY, 'comparisonCandidates', base.id],
    queryFn: ({ pageParam: offset }) =>
      repositories.runs.listComparisonCandidates(base, { offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage) => lastPage.nextOffset,
    select: ({ pages }) => pages.flatMap((page) => page.runs),
  });
}
