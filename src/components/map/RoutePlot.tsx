import { useMemo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { getMarkerImage } from './markerImages';
import { RouteLine } from './RouteLine';
import type { MapMarker, MapProps } from './types';
import { fitViewport, type Viewport } from './viewport';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Touchable } from '../Touchable';

function PlotMarker({ marker, viewport }: { marker: MapMarker; viewport: Viewport }): ReactElement {
  const { source, size } = getMarkerImage(marker.icon);
  const { x, y } = viewport.getPosition(marker.coordinate);
  const position = { left: x - size / 2, top: y - size / 2 };
  const image = <Image source={source} fadeDuration={0} style={{ width: size, height: size }} />;

  return marker.onPress ? (
    <Touchable
      aria-label={marker.accessibilityLabel}
      onPress={marker.onPress}
      style={[styles.marker, position]}
    >
      {image}
    </Touchable>
  ) : (
    <View
      accessible
      role="img"
      aria-label={marker.accessibilityLabel}
      style={[styles.marker, styles.inert, position]}
    >
      {image}
    </View>
  );
}

/** A map's polylines and markers on a transparent background. */
export function RoutePlot({
  polylines,
  markers,
  focusCoordinates,
  edgePadding,
}: MapProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const viewport = useMemo(
    () => size && fitViewport(focusCoordinates, size, edgePadding),
    [focusCoordinates, size, edgePadding],
  );
  const lines = useMemo(
    () =>
      viewport &&
      polylines.map(({ id, ...line }) => <RouteLine key={id} {...line} viewport={viewport} />),
    [polylines, viewport],
  );

  return (
    <View
      testID="route-plot"
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, styles.plot]}
    >
      {size && <Svg {...size}>{lines}</Svg>}
      {viewport &&
        markers.map((marker) => <PlotMarker key={marker.id} marker={marker} viewport={viewport} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden' },
  marker: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
});
