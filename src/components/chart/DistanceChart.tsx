import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ChartPlot, PLOT_INSET, type ChartSeries } from './ChartPlot';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useUnits } from '../../hooks/useSettings';
import { formatDistance } from '../../utils/formatMeasurement';
import { AppText } from '../AppText';

const PAN_ACTIVATION_OFFSET = 6;
const ACCESSIBILITY_STEP_COUNT = 20;

interface DistanceChartProps {
  label: string;
  /** `x` is metres from the start. The last series is drawn on top and carries the cursor. */
  series: readonly ChartSeries[];
  totalDistanceM: number;
  cursorDistanceM: number | null;
  /** The values at the cursor, for screen readers. */
  cursorText: string;
  onCursorChange: (distanceM: number) => void;
}

/** Values along a route, with a cursor that follows a tap or a horizontal drag. */
export function DistanceChart({
  label,
  series,
  totalDistanceM,
  cursorDistanceM,
  cursorText,
  onCursorChange,
}: DistanceChartProps): ReactElement {
  const units = useUnits();
  const [size, handleLayout] = useLayoutSize();
  const axisLabels = [
    '0',
    formatDistance(totalDistanceM / 2, units).value,
    formatDistance(totalDistanceM, units).text,
  ];

  function moveCursor(distanceM: number): void {
    onCursorChange(Math.min(Math.max(distanceM, 0), totalDistanceM));
  }

  function handleTouch({ x }: { x: number }): void {
    if (size) moveCursor(((x - PLOT_INSET) / (size.width - 2 * PLOT_INSET)) * totalDistanceM);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveCursor((cursorDistanceM ?? 0) + (direction * totalDistanceM) / ACCESSIBILITY_STEP_COUNT);
  }

  // The pan waits for horizontal movement, so that a vertical drag scrolls the screen.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET])
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onEnd(handleTouch),
  );

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // iOS gives `role="slider"` no adjustable trait, so VoiceOver could not move the cursor.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={cursorText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={handleLayout}
          style={styles.plot}
        >
          {size && (
            <ChartPlot
              series={series}
              maxX={totalDistanceM}
              cursorX={cursorDistanceM}
              size={size}
            />
          )}
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.axis}>
        {axisLabels.map((axisLabel, index) => (
          <AppText key={index} variant="caption" color="textMuted">
            {axisLabel}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: 92, marginHorizontal: -PLOT_INSET },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
