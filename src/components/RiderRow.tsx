import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Avatar } from './Avatar';
import type { Rider } from '../api/types';
import { SPACING } from '../theme';

interface RiderRowProps {
  rider: Rider;
  /** The control at the end of the row. */
  children?: ReactNode;
}

export function RiderRow({ rider, children }: RiderRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Avatar name={rider.displayName} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {rider.displayName}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {t('common.runCount', { count: rider.runCount })}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
