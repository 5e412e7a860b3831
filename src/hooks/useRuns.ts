import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useLocalWrite } from './useLocalWrite';
import { useServices } from './useServices';
import type { Repositories } from '../database/repositories';
import type { RunTotals, StoredRun } from '../database/runTypes';
import type { Pin, TrackPoint } from '../domain/run';
import { invalidateLocalRuns, LOCAL_RUNS_KEY } from '../services/queryClient';

const PAGE_SIZE = 50;

export interface RunListEntry {
  run: StoredRun;
  dayTotals: RunTotals;
}

export interface RunTrack {
  points: TrackPoint[];
  pins: Pin[];
}

/** A read of local runs that is repeated after every change to them. */
export function useLocalRunsQuery<Data>(
  key: readonly unknown[],
  readData: (runs: Repositories['runs']) => Data,
): UseQueryResult<Data> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: [LOCAL_RUNS_KEY, ...key],
    queryFn: () => readData(repositories.runs),
  });
}

export function useRun(runId: string): UseQueryResult<StoredRun | null> {
  return useLocalRunsQuery(['run', runId], (runs) => runs.getRun(runId));
}

export function useRunsByIds(runIds: string[]): UseQueryResult<StoredRun[]> {
  return useLocalRunsQuery(['runsByIds', runIds], (runs) => runs.getRunsByIds(runIds));
}

export function useIsPersonalBest(run: StoredRun): boolean {
  const { data } = useLocalRunsQuery(['personalBests'], (runs) => runs.getPersonalBestRunIds());
  return data?.[run.sport] === run.id;
}

export function useRunList(): UseInfiniteQueryResult<RunListEntry[]> {
  const { repositories } = useServices();
  return useInfiniteQuery({
    queryKey: [LOCAL_RUNS_KEY, 'list'],
    queryFn: ({ pageParam: offset }) => {
      const page = repositories.runs.listRuns({ offset, limit: PAGE_SIZE });
      const totalsByDate = repositories.runs.getDayTotals(page.runs.map((run) => run.localDate));
      const entries = page.runs.map((run) => ({ run, dayTotals: totalsByDate[run.localDate] }));
      return { entries, nextOffset: page.nextOffset };
    },
    initialPageParam: 0,
    getNextPageParam: (lastPage) => lastPage.nextOffset,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
  });
}

/** A saved run's track never changes, so edits to the run do not read it again. */
export function useRunTrack(runId: string): UseQueryResult<RunTrack> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: ['localTrack', runId],
    queryFn: () => ({
      points: repositories.trackPoints.getPoints(runId),
      pins: repositories.pins.getPins(runId),
    }),
    staleTime: Infinity,
  });
}

/** Returns a function that changes local runs, refreshes their queries and returns its success. */
export function useChangeRuns(): (change: (runs: Repositories['runs']) => void) => boolean {
  const { repositories, queryClient } = useServices();
  const runWrite = useLocalWrite();
  return (change) =>
    runWrite(() => {
      change(repositories.runs);
      invalidateLocalRuns(queryClient);
    });
}
