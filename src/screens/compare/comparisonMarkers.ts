import { max, sort } from 'd3-array';

import type { RunPair } from './comparedRun';
import type { MapMarker } from '../../components/map/types';
import { interpolatePoint } from '../../domain/comparison/trackSlice';
import type { Corner, PointMatch } from '../../domain/comparison/types';
import { computeDistanceM } from '../../domain/geo';
import type { TrackPoint } from '../../domain/run';
import { i18n } from '../../i18n';

/** About this many markers fit side by side across a route that fills the map. */
const MARKERS_ACROSS_ROUTE = 11;

type Marker = Omit<MapMarker, 'id'>;

/** The corners with the largest time difference come first. */
export function createCornerMarkers(
  points: readonly TrackPoint[],
  corners: readonly Corner[],
  onPress: (corner: Corner) => void,
): Marker[] {
  return sort(corners, (corner) => -Math.abs(corner.timeDifferenceS)).map((corner) => ({
    icon: { cornerNumber: corner.number },
    coordinate: interpolatePoint(points, corner.apexTimestampMs),
    accessibilityLabel: i18n.t('compare.corner.name', { number: corner.number }),
    onPress: () => onPress(corner),
  }));
}

/** Drops each marker that would overlap an earlier one on a map of the whole route. */
export function removeOverlappingMarkers(
  markers: readonly Marker[],
  points: readonly TrackPoint[],
): Marker[] {
  const routeSpanM = max(points, (point) => computeDistanceM(points[0], point)) ?? 0;
  const minSpacingM = routeSpanM / MARKERS_ACROSS_ROUTE;
  const keptMarkers: Marker[] = [];
  for (const marker of markers) {
    const isClear = keptMarkers.every(
      (kept) => computeDistanceM(kept.coordinate, marker.coordinate) >= minSpacingM,
    );
    if (isClear) keptMarkers.push(marker);
  }
  return keptMarkers;
}

export function createRiderMarkers({ base, other }: RunPair, cursor: PointMatch): Marker[] {
  return [
    {
      icon: 'otherRider',
      coordinate: interpolatePoint(other.points, cursor.otherRaceTimestampMs),
      accessibilityLabel: i18n.t('compare.gap.marker', { name: other.name }),
    },
    {
      icon: 'rider',
      coordinate: interpolatePoint(base.points, cursor.baseTimestampMs),
      accessibilityLabel: i18n.t('compare.gap.marker', { name: base.name }),
    },
  ];
}
