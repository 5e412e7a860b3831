import { extent, groups } from 'd3-array';
import { scaleQuantize } from 'd3-scale';

import { simplifyRoute } from '../../domain/simplifyRoute';
import type { ProfilePoint } from '../../domain/trackProfile';
import type { MapPolyline } from '../map/types';

/** Adjacent polylines share a vertex, so the map receives at most twice this count. */
const MAX_ROUTE_POINT_COUNT = 500;
const LINE_WIDTH = 5;

/** One solid polyline per range of equal speed colour. Gaps between segments stay undrawn. */
export function createSpeedPolylines(
  profile: readonly ProfilePoint[],
  speedColors: readonly string[],
): MapPolyline[] {
  const [minSpeedMps = 0, maxSpeedMps = 0] = extent(profile, (point) => point.speedMps);
  const getColor = scaleQuantize([minSpeedMps, maxSpeedMps], speedColors);
  const polylines: MapPolyline[] = [];

  for (const [, segment] of groups(profile, (point) => point.segment)) {
    const maxPointCount = Math.floor((MAX_ROUTE_POINT_COUNT * segment.length) / profile.length);
    const vertices = simplifyRoute(segment, maxPointCount);
    const edgeColors = vertices
      .slice(1)
      .map((vertex, index) => getColor((vertices[index].speedMps + vertex.speedMps) / 2));

    let startIndex = 0;
    edgeColors.forEach((color, index) => {
      if (color === edgeColors[index + 1]) return;
      const coordinates = vertices.slice(startIndex, index + 2);
      polylines.push({ id: `route-${polylines.length}`, coordinates, color, width: LINE_WIDTH });
      startIndex = index + 1;
    });
  }
  return polylines;
}
