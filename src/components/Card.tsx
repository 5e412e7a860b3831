import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook, RADIUS, SPACING } from '../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, styles.first, styles.last, styles.padded, style]} {...viewProps} />
  );
}

interface CardListItemProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list whose rows together look like a single divided card. */
export function CardListItem({
  isFirst,
  isLast,
  style,
  ...viewProps
}: CardListItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.item, isFirst && styles.first, isLast && styles.last, style]}
      {...viewProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  padded: { padding: SPACING.lg },
}));
