import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { useScreenContentStyle } from './Screen';
import { SPACING } from '../../theme';

interface ScreenScrollViewProps extends ScrollViewProps {
  /** Adds space above the content, for use below a map. */
  hasTopPadding?: boolean;
}

export function ScreenScrollView({
  hasTopPadding,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const contentStyle = useScreenContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content, hasTopPadding && styles.topPadding]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  topPadding: { paddingTop: SPACING.md },
});
