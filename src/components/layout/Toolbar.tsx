import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../theme';

/** Controls between the header and a list, which stay in place while the list scrolls. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
