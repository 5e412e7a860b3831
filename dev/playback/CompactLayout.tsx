import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { ControlButton, PANEL_COLORS } from './controls';
import { GpsControls } from './GpsControls';
import { RideControl } from './RideControl';
import type { Simulator } from './simulator';

export interface SimulatorLayoutProps {
  simulator: Simulator;
  extraControls?: ReactNode;
  /** The app. */
  children: ReactNode;
}

/** For a phone-sized window: the app above a bar of simulator controls. */
export function CompactLayout({
  simulator,
  extraControls,
  children,
}: SimulatorLayoutProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <SafeAreaProvider>
      <View testID="app" style={styles.app}>
        {children}
      </View>
      <SafeAreaView testID="simulator" edges={['bottom']} style={styles.panel}>
        <View style={styles.bar}>
          <RideControl simulator={simulator} />
          <ControlButton
            label="Simulator"
            isSelected={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
        {isExpanded && (
          <ScrollView contentContainerStyle={styles.controls}>
            <GpsControls simulator={simulator} />
            {extraControls}
          </ScrollView>
        )}
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  panel: { maxHeight: '36%', backgroundColor: PANEL_COLORS.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  controls: { gap: 12, padding: 12 },
});
