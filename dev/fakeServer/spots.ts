import { buildSpot } from './responses';
import { filterRuns, type FakeRider, type FakeRun, type FakeState } from './state';
import type { CourseSummary, SpotDetail, SpotListItem, SpotQuery } from '../../src/api/types';
import { computeDistanceM } from '../../src/domain/geo';

const NEAR_RADIUS_M = 50_000;

export function listSpots(state: FakeState, query: SpotQuery): SpotListItem[] {
  const { scope, country, lat, lng } = query;
  const spotIds = new Set([...state.runs.values()].map((run) => run.spotId));
  const spots = [...spotIds].map((spotId) => buildSpot(state, spotId));

  if (scope === 'near' && typeof lat === 'number' && typeof lng === 'number') {
    return spots
      .map((spot) => ({ ...spot, distanceM: computeDistanceM(spot, { lat, lng }) }))
      .filter((spot) => spot.distanceM <= NEAR_RADIUS_M)
      .sort((first, second) => first.distanceM - second.distanceM);
  }
  return spots
    .filter((spot) => !country || spot.countryCode === country)
    .map((spot) => ({ ...spot, distanceM: null }))
    .sort((first, second) => second.runCount - first.runCount);
}

/** The courses that `runs` are on, most ridden first. */
function listCourses(state: FakeState, runs: FakeRun[]): CourseSummary[] {
  return [...state.courses.values()]
    .flatMap(({ id, timesSByRemoteId }) => {
      const courseRuns = runs.filter((run) => timesSByRemoteId.has(run.remoteId));
      if (courseRuns.length === 0) return [];
      const { distanceM, verticalDropM, thumbnail } = courseRuns[0];
      return { id, lengthM: distanceM, verticalDropM, thumbnail, runCount: courseRuns.length };
    })
    .sort((first, second) => second.runCount - first.runCount);
}

export function getSpot(state: FakeState, viewer: FakeRider, spotId: string): SpotDetail {
  const runs = filterRuns(state, (run) => run.spotId === spotId);
  const courses = listCourses(state, runs);
  const latestOwnRun = runs
    .filter((run) => run.owner === viewer)
    .sort((first, second) => first.startedAt.localeCompare(second.startedAt))
    .at(-1);
  const defaultCourse = (latestOwnRun ? listCourses(state, [latestOwnRun]) : courses).at(0);
  return {
    ...buildSpot(state, spotId),
    courses,
    courseCount: courses.length,
    defaultCourseId: defaultCourse?.id ?? null,
  };
}
