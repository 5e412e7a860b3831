import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme';
import { AppText } from '../AppText';

interface LegendItemProps {
  color: string;
  label: string;
  isCompact?: boolean;
}

export function LegendItem({ color, label, isCompact = false }: LegendItemProps): ReactElement {
  return (
    <View style={styles.item}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText
        variant={isCompact ? 'captionStrong' : 'secondaryStrong'}
        color={isCompact ? 'textMuted' : 'text'}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 4, borderRadius: RADIUS.pill },
});
