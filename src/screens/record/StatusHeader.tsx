import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GpsBadge } from './GpsBadge';
import type { GpsSignal } from './gpsSignal';
import { Badge } from '../../components/Badge';
import { SCREEN_MARGIN, SPACING } from '../../theme';

const BADGES = {
  waiting: { icon: 'bolt', tone: 'accent' },
  recording: { icon: 'circle', tone: 'negative' },
  paused: { icon: 'pause', tone: 'info' },
} as const;

interface StatusHeaderProps {
  status: keyof typeof BADGES;
  signal: GpsSignal;
}

export function StatusHeader({ status, signal }: StatusHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View aria-live="polite">
        <Badge size="large" label={t(`record.status.${status}`)} {...BADGES[status]} />
      </View>
      <GpsBadge signal={signal} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
});
