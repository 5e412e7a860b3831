import { least } from 'd3-array';

import type { SpotDetail, SpotListItem } from '../../../api/types';
import { computeDistanceM, type Coordinate } from '../../../domain/geo';
import type { Run } from '../../../domain/run';
import { decodeThumbnail } from '../../../domain/thumbnail';

/** Together, the starts and the finishes may be this share of the run's length apart. */
const MAX_END_DISTANCE_RATIO = 0.4;

type Course = SpotDetail['courses'][number];

/** The spot with the run's spot name, else the nearest. `nearbySpots` is ordered by distance. */
export function findSpot(
  nearbySpots: readonly SpotListItem[],
  spotName: string | null,
): SpotListItem | undefined {
  const hasSameName = (spot: SpotListItem): boolean =>
    spot.name.toLowerCase() === spotName?.toLowerCase();
  return nearbySpots.find(hasSameName) ?? nearbySpots.at(0);
}

function computeEndDistanceM(first: readonly Coordinate[], second: readonly Coordinate[]): number {
  return (
    computeDistanceM(first[0], second[0]) +
    computeDistanceM(first[first.length - 1], second[second.length - 1])
  );
}

/** The course that starts and finishes where `run` does. A local run has no course on the server. */
export function findCourse(
  courses: readonly Course[],
  run: Pick<Run, 'thumbnail' | 'distanceM'>,
): Course | undefined {
  const getEndDistanceM = (course: Course): number =>
    computeEndDistanceM(decodeThumbnail(course.thumbnail), run.thumbnail);
  const maxEndDistanceM = MAX_END_DISTANCE_RATIO * run.distanceM;
  return least(
    courses.filter((course) => getEndDistanceM(course) <= maxEndDistanceM),
    getEndDistanceM,
  );
}
