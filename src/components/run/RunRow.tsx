import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import type { Coordinate } from '../../domain/geo';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { Touchable } from '../Touchable';

interface RunRowProps extends AccessibilityProps {
  thumbnail: readonly Coordinate[];
  title: string;
  details: string;
  /** The number at the end of the row. A `Measurement` fits. */
  figure: { value: string; unit: string };
  onPress: () => void;
  badges?: ReactNode;
  /** Shown after the figure, such as a selection mark. */
  accessory?: ReactNode;
}

export function RunRow({
  thumbnail,
  title,
  details,
  figure,
  onPress,
  badges,
  accessory,
  ...accessibilityProps
}: RunRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      <RouteThumbnail coordinates={thumbnail} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {details}
        </AppText>
        <View style={styles.badges}>{badges}</View>
      </View>
      <View style={styles.figure}>
        <AppText variant="figure">{figure.value}</AppText>
        <AppText variant="caption" color="textMuted">
          {figure.unit}
        </AppText>
      </View>
      {accessory}
    </Touchable>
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
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  figure: { alignItems: 'flex-end' },
});
