import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';
import { createStylesHook, RADIUS, SPACING } from '../theme';

const PULSE_DURATION_MS = 800;

/** The loading state of a list or of a detail screen. */
export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[styles.rows, pulseStyle]}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.titleLine]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </Animated.View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  rows: { gap: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: { width: 52, height: 52, borderRadius: RADIUS.tile, backgroundColor: colors.border },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '80%', height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  titleLine: { width: '50%', height: 14 },
}));
