import { minIndex } from 'd3-array';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createPinMarkers } from './pinMarkers';
import { PinSheet } from './PinSheet';
import { RunFigures } from './RunFigures';
import { SpeedChartCard } from './SpeedChartCard';
import { useSpeedRoute } from './useSpeedRoute';
import { computeDistanceM } from '../../domain/geo';
import type { Pin, RunSummary, TrackPoint } from '../../domain/run';
import { findNearestProfilePoint, type ProfilePoint } from '../../domain/trackProfile';
import { useUnits } from '../../hooks/useSettings';
import { Card } from '../Card';
import { ScreenScrollView } from '../layout/ScreenScrollView';
import { MapPanel } from '../map/MapPanel';
import type { MapMarker } from '../map/types';

interface RunOverviewProps {
  summary: RunSummary;
  points: readonly TrackPoint[];
  pins: readonly Pin[];
  badges?: ReactNode;
  /** The screen's actions, below the chart. */
  children: ReactNode;
}

/** The map, figures, chart and pin sheet of a local or public run. */
export function RunOverview({
  summary,
  points,
  pins,
  badges,
  children,
}: RunOverviewProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { profile, polylines, focusCoordinates } = useSpeedRoute(points);
  const [pinIndex, setPinIndex] = useState<number | null>(null);
  const [cursor, setCursor] = useState<ProfilePoint | null>(null);

  const pinMarkers = useMemo(() => createPinMarkers(pins, units, setPinIndex), [pins, units]);
  const selectedCoordinate = pinIndex === null ? cursor : pins[pinIndex];
  const cursorMarkers: MapMarker[] = selectedCoordinate
    ? [
        {
          id: 'cursor',
          coordinate: selectedCoordinate,
          icon: 'rider',
          accessibilityLabel: t('runs.chart.cursor'),
          // On the Google map, this marker receives the taps on a pin that it covers.
          onPress: () =>
            setPinIndex(minIndex(pins, (pin) => computeDistanceM(pin, selectedCoordinate))),
        },
      ]
    : [];

  function moveCursor(distanceM: number): void {
    setCursor(findNearestProfilePoint(profile, distanceM));
    setPinIndex(null);
  }

  return (
    <>
      <MapPanel
        polylines={polylines}
        markers={[...pinMarkers, ...cursorMarkers]}
        focusCoordinates={focusCoordinates}
      />
      <ScreenScrollView hasTopPadding>
        <Card>
          <RunFigures summary={summary} badges={badges} />
        </Card>
        <SpeedChartCard profile={profile} cursor={cursor} onCursorChange={moveCursor} />
        {children}
      </ScreenScrollView>
      {pinIndex !== null && (
        <PinSheet
          pins={pins}
          index={pinIndex}
          onIndexChange={setPinIndex}
          onClose={() => moveCursor(pins[pinIndex].cumDistanceM)}
        />
      )}
    </>
  );
}
