import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../theme';

/** A horizontal list that starts at the screen's margin and scrolls to its edges. */
export const scrollRowStyles = StyleSheet.create({
  row: { marginHorizontal: -SCREEN_MARGIN },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
