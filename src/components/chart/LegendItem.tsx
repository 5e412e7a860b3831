import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme';
import { AppText } from '../AppText';

export function LegendItem({ color, label }: { color: string; label: string }): ReactElement {
  return (
    <View style={styles.item}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="secondaryStrong">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 4, borderRadius: RADIUS.pill },
});
