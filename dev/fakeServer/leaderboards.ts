import { buildPublicRun, buildSpot } from './responses';
import {
  filterRuns,
  isVisibleTo,
  requireFound,
  slicePage,
  type FakeRider,
  type FakeRun,
  type FakeState,
} from './state';
import type { Leaderboard, LeaderboardEntry, LeaderboardQuery } from '../../src/api/types';

export function rankRuns(
  state: FakeState,
  viewer: FakeRider,
  spotId: string,
  { by = 'speed', courseId, sport, friends, bestPerRider }: LeaderboardQuery,
): LeaderboardEntry[] {
  const course =
    by === 'time' && courseId ? requireFound(state.courses.get(courseId), 'course') : null;
  const sortDirection = by === 'speed' ? -1 : 1;

  function getValue(run: FakeRun): number {
    if (by === 'speed') return run.maxSpeedMps;
    return course?.timesSByRemoteId.get(run.remoteId) ?? run.movingTimeS;
  }

  const runs = filterRuns(state, (run) => run.spotId === spotId && isVisibleTo(viewer, run.owner))
    .filter((run) => !course || course.timesSByRemoteId.has(run.remoteId))
    .filter((run) => !sport || run.sport === sport)
    .filter((run) => !friends || run.owner === viewer || viewer.followedUids.has(run.owner.uid))
    .sort(
      (first, second) =>
        sortDirection * (getValue(first) - getValue(second)) ||
        first.startedAt.localeCompare(second.startedAt),
    );
  return runs
    .filter((run) => !bestPerRider || run === runs.find(({ owner }) => owner === run.owner))
    .map((run, index) => ({ rank: index + 1, value: getValue(run), run: buildPublicRun(run) }));
}

export function getLeaderboard(
  state: FakeState,
  viewer: FakeRider,
  spotId: string,
  query: LeaderboardQuery,
): Leaderboard {
  const spot = buildSpot(state, spotId);
  const entries = rankRuns(state, viewer, spot.id, query);
  return {
    ...slicePage(entries, query),
    recordValue: entries.at(0)?.value ?? null,
    ownEntry: entries.find(({ run }) => run.ownerUid === viewer.uid) ?? null,
  };
}
