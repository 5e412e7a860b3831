import type { MapPolyline } from '../../components/map/types';
import { sliceTrack } from '../../domain/comparison/trackSlice';
import type { Sector } from '../../domain/comparison/types';
import type { TrackPoint } from '../../domain/run';
import { splitSegments } from '../../domain/runSummary';
import { simplifyRoute } from '../../domain/simplifyRoute';
import type { ColorName, Theme } from '../../theme';

const VERTICES_PER_ROUTE = 500;
const LINE_WIDTH = 5;
const OUTLINE_OUTER_WIDTH = 11;
const OUTLINE_INNER_WIDTH = 8;

type Line = Omit<MapPolyline, 'id'>;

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
function createLines(part: readonly TrackPoint[], pointCount: number, color: string): Line[] {
  return splitSegments(part).map((segment) => ({
    color,
    width: LINE_WIDTH,
    coordinates: simplifyRoute(
      segment,
      Math.ceil((VERTICES_PER_ROUTE * segment.length) / pointCount),
    ),
  }));
}

/** Hollow lines with room for another line inside, so that both show where they coincide. */
function createOutlines(lines: readonly Line[], fillColor: string): Line[] {
  return [
    ...lines.map((line) => ({ ...line, width: OUTLINE_OUTER_WIDTH })),
    ...lines.map((line) => ({ ...line, width: OUTLINE_INNER_WIDTH, color: fillColor })),
  ];
}

/** The other route, and over it the base route in the colours of its sectors. */
export function createRoutePolylines(
  basePoints: readonly TrackPoint[],
  otherPoints: readonly TrackPoint[],
  sectors: readonly Sector[],
  colors: Theme['colors'],
): MapPolyline[] {
  const otherLines = createLines(otherPoints, otherPoints.length, colors.info);
  const sectorLines = mergeSectors(sectors).flatMap((sector) =>
    createLines(
      sliceTrack(basePoints, sector),
      basePoints.length,
      colors[SECTOR_COLORS[sector.outcome]],
    ),
  );
  const hasSharedRoad = sectors.some((sector) => sector.outcome !== 'unmatched');
  const lowerLines = hasSharedRoad ? createOutlines(otherLines, colors.mapBackground) : otherLines;
  return [...lowerLines, ...sectorLines].map((line, index) => ({ ...line, id: `route-${index}` }));
}
