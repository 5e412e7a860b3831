import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { FixedFontScaleView } from '../../components/FixedFontScaleView';
import { convertKmhToMps } from '../../domain/units';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRecording } from '../../hooks/useRecording';
import { useUnits } from '../../hooks/useSettings';
import { useTheme } from '../../theme';
import { formatSpeed } from '../../utils/formatMeasurement';

const FULL_SCALE_MPS = convertKmhToMps(100);
const SWEEP_RADIANS = (240 * Math.PI) / 180;
const ARC_RADIUS = 128;
const ARC_WIDTH = 16;
const VIEW_WIDTH = 2 * ARC_RADIUS + ARC_WIDTH;
const VIEW_HEIGHT = 1.5 * ARC_RADIUS + ARC_WIDTH;
const TICK_COUNT = 20;
const TICKS_PER_MAJOR_TICK = 5;

/** SVG coordinates of the point at `fraction` of the sweep and `radius` from the centre. */
function formatDialPoint(fraction: number, radius: number): string {
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  const centre = VIEW_WIDTH / 2;
  return `${centre + radius * Math.sin(angle)} ${centre - radius * Math.cos(angle)}`;
}

function createArcPath(fraction: number): string {
  const largeArcFlag = fraction * SWEEP_RADIANS > Math.PI ? 1 : 0;
  const start = formatDialPoint(0, ARC_RADIUS);
  const end = formatDialPoint(fraction, ARC_RADIUS);
  return `M ${start} A ${ARC_RADIUS} ${ARC_RADIUS} 0 ${largeArcFlag} 1 ${end}`;
}

const TICKS_PATH = range(TICK_COUNT + 1)
  .map((index) => {
    const fraction = index / TICK_COUNT;
    const outerRadius = ARC_RADIUS - ARC_WIDTH;
    const innerRadius = outerRadius - (index % TICKS_PER_MAJOR_TICK === 0 ? 11 : 5);
    return `M ${formatDialPoint(fraction, outerRadius)} L ${formatDialPoint(fraction, innerRadius)}`;
  })
  .join(' ');

export function SpeedGauge({ isPaused }: { isPaused: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const speedMps = useRecording((snapshot) => snapshot.speedMps);
  const [size, handleLayout] = useLayoutSize();
  const scale = size ? Math.min(size.width / VIEW_WIDTH, size.height / VIEW_HEIGHT) : 1;
  const speed = formatSpeed(speedMps, units, 0);

  return (
    <View
      accessible
      aria-label={`${t('common.figures.speed')} ${speed.text}`}
      onLayout={handleLayout}
      style={styles.gauge}
    >
      <Svg
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
        width="100%"
        height="100%"
        fill="none"
        strokeLinecap="round"
        style={StyleSheet.absoluteFill}
      >
        <Path d={TICKS_PATH} stroke={colors.textMuted} strokeWidth={1.25} />
        <Path
          d={createArcPath(1)}
          stroke={colors.border}
          strokeOpacity={0.7}
          strokeWidth={ARC_WIDTH}
        />
        <Path
          d={createArcPath(Math.min(1, speedMps / FULL_SCALE_MPS))}
          stroke={isPaused ? colors.info : colors.accentFill}
          strokeWidth={ARC_WIDTH}
        />
      </Svg>
      <FixedFontScaleView style={[styles.readout, { transform: [{ scale }] }]}>
        <AppText variant="liveSpeed" color={isPaused ? 'textMuted' : 'text'}>
          {speed.value}
        </AppText>
        <AppText variant="bodyStrong" color={isPaused ? 'info' : 'textMuted'}>
          {isPaused ? t('record.pausedHint') : speed.unit}
        </AppText>
      </FixedFontScaleView>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flex: 5, maxHeight: 250, alignItems: 'center', justifyContent: 'center' },
  readout: {
    position: 'absolute',
    width: VIEW_WIDTH,
    height: VIEW_HEIGHT,
    alignItems: 'center',
    paddingTop: 58,
  },
});
