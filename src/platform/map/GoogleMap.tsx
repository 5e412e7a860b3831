import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { MAP_COLORS } from './mapStyles';
import { NativeMap, type NativeMapProps } from './NativeMap';
import { useMapKey } from './useMapKey';
import type { Unsubscribe } from '../../services/platformServices';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Mounts the native map only on the focused screen of a foreground app: Android loses overlays
 * that change in the background, and restores stale polylines when a screen is reattached.
 */
export function GoogleMap(props: NativeMapProps): ReactElement {
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  // Google Maps on iOS keeps drawing the previous path of a polyline that became empty.
  const polylines = props.polylines.filter(({ coordinates }) => coordinates.length >= 2);
  const mapKey = useMapKey([
    ...polylines.map(({ id }) => `polyline:${id}`),
    ...props.markers.map(({ id }) => `marker:${id}`),
  ]);

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: MAP_COLORS[props.colorScheme].ground }]}
    >
      {isFocused && appState !== 'background' && (
        <NativeMap key={mapKey} {...props} polylines={polylines} />
      )}
    </View>
  );
}
