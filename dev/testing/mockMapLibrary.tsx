import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export const mapMethods = { fitToCoordinates: jest.fn(), takeSnapshot: jest.fn() };

function MapView({ ref, ...props }: ViewProps & { ref: Ref<typeof mapMethods> }): ReactElement {
  useImperativeHandle(ref, () => mapMethods);
  return <View testID="map" {...props} />;
}

/** A mock of react-native-maps: each component is a view with the same props. */
export const mockMapLibrary = {
  __esModule: true,
  default: MapView,
  Marker: (props: ViewProps) => <View testID="marker" {...props} />,
  Polyline: (props: ViewProps) => <View testID="polyline" {...props} />,
  PROVIDER_GOOGLE: 'google',
};
