import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { computeFitTargets, computeRegion, convertToLatLng } from './mapCamera';
import { MAP_STYLES } from './mapStyles';
import { getMarkerImage } from '../../components/map/markerImages';
import type { MapPolyline, MapProps } from '../../components/map/types';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export interface NativeMapProps extends MapProps {
  /** Called when the camera has been fitted and the tiles are drawn. */
  onTilesLoaded?: (map: MapView) => void;
}

const RouteLine = memo(function RouteLine(line: MapPolyline & { zIndex: number }) {
  return (
    <Polyline
      coordinates={line.coordinates.map(convertToLatLng)}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineCap="round"
      lineJoin="round"
      zIndex={line.zIndex}
    />
  );
});

/** One instance of the native map. `GoogleMap` decides when it is mounted. */
export function NativeMap(props: NativeMapProps): ReactElement {
  const { polylines, markers, focusCoordinates, isInteractive, onTilesLoaded } = props;
  const { top, right, bottom, left } = props.edgePadding;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [areTilesLoaded, setAreTilesLoaded] = useState(false);
  const [layoutArea, setLayoutArea] = useState(0);
  const [initialRegion] = useState(() =>
    focusCoordinates.length > 0 ? computeRegion(focusCoordinates) : undefined,
  );
  // Android ignores a fit before the map is ready, and crashes on one at zero size.
  const canFit = isReady && layoutArea > 0;

  useEffect(() => {
    if (!canFit || focusCoordinates.length === 0) return;
    mapRef.current?.fitToCoordinates(computeFitTargets(focusCoordinates), {
      edgePadding: {
        top: Math.round(top),
        right: Math.round(right),
        bottom: Math.round(bottom),
        left: Math.round(left),
      },
      animated: false,
    });
  }, [canFit, layoutArea, focusCoordinates, top, right, bottom, left]);

  useEffect(() => {
    if (canFit && areTilesLoaded && mapRef.current) onTilesLoaded?.(mapRef.current);
  }, [canFit, areTilesLoaded, onTilesLoaded]);

  // Fabric orders native children by zIndex, so zIndex follows the child index.
  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType={props.mapType}
      customMapStyle={MAP_STYLES[props.colorScheme]}
      userInterfaceStyle={props.colorScheme}
      initialRegion={initialRegion}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setAreTilesLoaded(true)}
      onLayout={({ nativeEvent: { layout } }) => setLayoutArea(layout.width * layout.height)}
    >
      {polylines.map((polyline, index) => (
        <RouteLine key={polyline.id} {...polyline} zIndex={index} />
      ))}
      {markers.map((marker, index) => (
        <Marker
          key={marker.id}
          coordinate={convertToLatLng(marker.coordinate)}
          image={getMarkerImage(marker.icon).source}
          anchor={CENTER_ANCHOR}
          zIndex={polylines.length + index}
          tracksViewChanges={false}
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        />
      ))}
    </MapView>
  );
}
