import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ControlButton, PanelText } from './controls';
import type { Simulator } from './simulator';

function getHint(isArmed: boolean, isRiding: boolean, recordingName: string | null): string {
  const rideName = recordingName ?? 'a simulated descent';
  if (!isArmed) return `Tap Arm in the app, then Ride to play ${rideName}.`;
  return isRiding ? `Playing ${rideName}.` : `Standing still. Tap Ride to play ${rideName}.`;
}

/** The Ride and Stop button, with a line that says what to do next. */
export function RideControl({ simulator }: { simulator: Simulator }): ReactElement {
  const isArmed = useStore(simulator.location.store, (state) => state.isUpdating);
  const isRiding = useStore(simulator.store, (state) => state.isRiding);
  const recordingName = useStore(simulator.store, (state) => state.recordingName);

  return (
    <View style={styles.control}>
      <PanelText>{getHint(isArmed, isRiding, recordingName)}</PanelText>
      <ControlButton
        label={isRiding ? 'Stop' : 'Ride'}
        isHighlighted={isArmed}
        isDisabled={!isArmed}
        onPress={isRiding ? simulator.stopRiding : simulator.startRiding}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
