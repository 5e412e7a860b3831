import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { FixedFontScaleView } from '../../components/FixedFontScaleView';
import { useRecording } from '../../hooks/useRecording';
import { useUnits } from '../../hooks/useSettings';
import { createStylesHook, RADIUS } from '../../theme';
import { formatThresholdSpeed } from '../../utils/formatMeasurement';

const PULSE_DURATION_MS = 1800;
const RING_SCALE = 0.78;
const COMPACT_DIAMETER = 200;

export function WaitingRing({ diameter }: { diameter: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const units = useUnits();
  const startSpeedKmh = useRecording((snapshot) => snapshot.thresholds?.startSpeedKmh ?? 0);
  const startSpeed = formatThresholdSpeed(startSpeedKmh, units);

  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [RING_SCALE, 1]) }],
  }));
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);

  return (
    <View style={[styles.halo, { width: diameter, height: diameter }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.pulse, pulseStyle]} />
      <FixedFontScaleView
        accessible
        style={[styles.ring, { width: diameter * RING_SCALE, height: diameter * RING_SCALE }]}
      >
        <AppText variant="label" color="textMuted">
          {t('record.waiting.startSpeed')}
        </AppText>
        <AppText variant={diameter < COMPACT_DIAMETER ? 'largeFigure' : 'headlineFigure'}>
          {startSpeed.value}
        </AppText>
        <AppText variant="secondaryStrong" color="textMuted">
          {startSpeed.unit}
        </AppText>
      </FixedFontScaleView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: `${colors.accentFill}12`,
  },
  pulse: { borderRadius: RADIUS.pill, backgroundColor: `${colors.accentFill}73` },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 6,
    borderColor: colors.accentFill,
    backgroundColor: colors.background,
  },
}));
