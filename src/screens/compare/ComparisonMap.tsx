import { useMemo, type ReactElement } from 'react';

import type { RunPair } from './comparedRun';
import {
  createCornerMarkers,
  createRiderMarkers,
  removeOverlappingMarkers,
} from './comparisonMarkers';
import { createRoutePolylines } from './routePolylines';
import { SelectedCornerChip } from './SelectedCornerChip';
import { MapPanel } from '../../components/map/MapPanel';
import { sliceTrack } from '../../domain/comparison/trackSlice';
import type { Comparison, Corner, PointMatch } from '../../domain/comparison/types';
import { useTheme } from '../../theme';

interface ComparisonMapProps {
  pair: RunPair;
  comparison: Comparison;
  cursor: PointMatch | null;
  selectedCorner: Corner | null;
  onSelectCorner: (corner: Corner | null) => void;
}

export function ComparisonMap({
  pair,
  comparison,
  cursor,
  selectedCorner,
  onSelectCorner,
}: ComparisonMapProps): ReactElement {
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
  const cornerMarkers = useMemo(() => {
    const allMarkers = createCornerMarkers(points, comparison.corners, onSelectCorner);
    return selectedCorner ? allMarkers : removeOverlappingMarkers(allMarkers, points);
  }, [comparison, points, selectedCorner, onSelectCorner]);
  // The native map is remounted when its list of ids changes anywhere but at the end.
  const markers = [...cornerMarkers, ...(cursor ? createRiderMarkers(pair, cursor) : [])].map(
    (marker, index) => ({ ...marker, id: `marker-${index}` }),
  );

  return (
    <MapPanel polylines={polylines} markers={markers} focusCoordinates={focusCoordinates}>
      {selectedCorner && (
        <SelectedCornerChip corner={selectedCorner} onClose={() => onSelectCorner(null)} />
      )}
    </MapPanel>
  );
}
