import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from '../theme';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textMuted" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
