import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import type { Size } from '../../src/hooks/useLayoutSize';
import type { SimulatorLayoutProps } from '../playback/CompactLayout';
import { PANEL_COLORS } from '../playback/controls';
import { GpsControls } from '../playback/GpsControls';
import { RideControl } from '../playback/RideControl';

interface WideLayoutProps extends SimulatorLayoutProps {
  phoneSize: Size;
}

/** The phone is centred, because dialogs are centred in the window. */
export function WideLayout({
  simulator,
  extraControls,
  phoneSize,
  children,
}: WideLayoutProps): ReactElement {
  return (
    <View style={styles.page}>
      <View style={styles.side} />
      <View testID="app" style={[styles.phone, phoneSize]}>
        {children}
      </View>
      <View testID="simulator" style={styles.side}>
        <ScrollView contentContainerStyle={styles.panel}>
          <Text style={styles.title}>Ride simulator</Text>
          <RideControl simulator={simulator} />
          <GpsControls simulator={simulator} />
          {extraControls}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: PANEL_COLORS.background,
  },
  side: { flex: 1, maxHeight: '100%' },
  phone: { maxHeight: '100%', overflow: 'hidden', boxShadow: `0 0 0 1px ${PANEL_COLORS.control}` },
  panel: { maxWidth: 380, gap: 14, padding: 24 },
  title: { color: PANEL_COLORS.text, fontSize: 18, fontWeight: '700' },
});
