import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createStylesHook, RADIUS, SPACING } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="secondaryStrong" color="textMuted" align="right" style={styles.percent}>
        {t('gpx.percent', { value: percent })}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  track: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.accentFill },
  percent: { minWidth: SPACING.xxl, fontVariant: ['tabular-nums'] },
}));
