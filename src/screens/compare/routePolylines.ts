import type { MapPolyline } from '../../components/map/types';
import { sliceTrack } from '../../domain/comparison/trackSlice';
import type { Sector } from '../../domain/comparison/types';
import type { TrackPoint } from '../../domain/run';
import { splitSegments } from '../../domain/runSummary';
import { simplifyRoute } from '../../domain/simplifyRoute';
import type { ColorName, Theme } from '../../theme';

const VERTICES_PER_ROUTE = 500;
const BASE_LINE_WIDTH = 5;
/** The other route is a hollow line with room for the base line, so both show where they coincide. */
const OTHER_OUTER_WIDTH = 11;
const OTHER_INNER_WIDTH = 8;

export const SECTOR_COLORS: Record<Sector['outcome'], ColorName> = {
  faster: 'positive',
  slower: 'negative',
  equal: 'accentFill',
  unmatched: 'textMuted',
};

/** Joins consecutive sectors with the same outcome. */
function mergeSectors(sectors: readonly Sector[]): Sector[] {
  const merged: Sector[] = [];
  for (const sector of sectors) {
    const previous = merged.at(-1);
    if (previous?.outcome === sector.outcome) previous.endTimestampMs = sector.endTimestampMs;
    else merged.push({ ...sector });
  }
  return merged;
}

/** One line per segment of `part`, with its share of the vertices of a route of `pointCount`. */
function createLines(
  part: readonly TrackPoint[],
  pointCount: number,
  style: Pick<MapPolyline, 'color' | 'width'>,
): Omit<MapPolyline, 'id'>[] {
  return splitSegments(part).map((segment) => ({
    ...style,
    coordinates: simplifyRoute(
      segment,
      Math.ceil((VERTICES_PER_ROUTE * segment.length) / pointCount),
    ),
  }));
}

/** The other route, and over it the base route in the colours of its sectors. */
export function createRoutePolylines(
  basePoints: readonly TrackPoint[],
  otherPoints: readonly TrackPoint[],
  sectors: readonly Sector[],
  colors: Theme['colors'],
): MapPolyline[] {
  const otherLines = createLines(otherPoints, otherPoints.length, {
    color: colors.info,
    width: OTHER_OUTER_WIDTH,
  });
  const hollowLines = otherLines.map((line) => ({
    ...line,
    color: colors.mapBackground,
    width: OTHER_INNER_WIDTH,
  }));
  const sectorLines = mergeSectors(sectors).flatMap((sector) =>
    createLines(sliceTrack(basePoints, sector), basePoints.length, {
      color: colors[SECTOR_COLORS[sector.outcome]],
      width: BASE_LINE_WIDTH,
    }),
  );
  return [...otherLines, ...hollowLines, ...sectorLines].map((line, index) => ({
    ...line,
    id: `route-${index}`,
  }));
}
