import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** Stands in for react-native-maps in Jest: each component is a view with the same props. */
export const mapMethods = { fitToCoordinates: jest.fn(), takeSnapshot: jest.fn() };

function MapView({ ref, ...props }: ViewProps & { ref: Ref<typeof mapMethods> }): ReactElement {
  useImperativeHandle(ref, () => mapMethods);
  return <View testID="map" {...props} />;
}

export const mapLibrary = {
  __esModule: true,
  default: MapView,
  Marker: (props: ViewProps) => <View testID="marker" {...props} />,
  Polyline: (props: ViewProps) => <View testID="polyline" {...props} />,
  PROVIDER_GOOGLE: 'google',
};
