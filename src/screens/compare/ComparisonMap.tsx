import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RunPair } from './comparedRun';
import { createRoutePolylines } from './routePolylines';
import { SelectedCornerChip } from './SelectedCornerChip';
import { MapPanel } from '../../components/map/MapPanel';
import type { MapMarker } from '../../components/map/types';
import { interpolatePoint, sliceTrack } from '../../domain/comparison/trackSlice';
import type { Comparison, Corner, PointMatch } from '../../domain/comparison/types';
import { i18n } from '../../i18n';
import { useTheme } from '../../theme';

interface ComparisonMapProps {
  pair: RunPair;
  comparison: Comparison;
  cursor: PointMatch | null;
  selectedCorner: Corner | null;
  onSelectCorner: (corner: Corner | null) => void;
}

function createRiderMarkers({ base, other }: RunPair, cursor: PointMatch): MapMarker[] {
  return [
    {
      id: 'other-rider',
      icon: 'otherRider',
      coordinate: interpolatePoint(other.points, cursor.otherRaceTimestampMs),
      accessibilityLabel: i18n.t('compare.gap.marker', { name: other.name }),
    },
    {
      id: 'base-rider',
      icon: 'rider',
      coordinate: interpolatePoint(base.points, cursor.baseTimestampMs),
      accessibilityLabel: i18n.t('compare.gap.marker', { name: base.name }),
    },
  ];
}

export function ComparisonMap({
  pair,
  comparison,
  cursor,
  selectedCorner,
  onSelectCorner,
}: ComparisonMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { points } = pair.base;
  const polylines = useMemo(
    () => createRoutePolylines(points, pair.other.points, comparison.sectors, colors),
    [points, pair.other.points, comparison, colors],
  );
  const focusCoordinates = useMemo(
    () =>
      selectedCorner
        ? sliceTrack(points, selectedCorner)
        : polylines.flatMap((line) => line.coordinates),
    [points, polylines, selectedCorner],
  );
  const cornerMarkers = useMemo(
    () =>
      comparison.corners.map((corner): MapMarker => ({
        id: `corner-${corner.number}`,
        icon: { cornerNumber: corner.number },
        coordinate: interpolatePoint(points, corner.apexTimestampMs),
        accessibilityLabel: t('compare.corner.name', { number: corner.number }),
        onPress: () => onSelectCorner(corner),
      })),
    [comparison, points, onSelectCorner, t],
  );

  return (
    <MapPanel
      polylines={polylines}
      markers={cursor ? [...cornerMarkers, ...createRiderMarkers(pair, cursor)] : cornerMarkers}
      focusCoordinates={focusCoordinates}
    >
      {selectedCorner && (
        <SelectedCornerChip corner={selectedCorner} onClose={() => onSelectCorner(null)} />
      )}
    </MapPanel>
  );
}
