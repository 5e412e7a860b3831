import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../theme';

interface HeaderBarProps {
  leading?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function HeaderBar({ leading, actions, children }: HeaderBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.title}>{children}</View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
