import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';

import { mockAppState } from '../../../../dev/testing/mockAppState';
import { mapMethods, mockMapLibrary } from '../../../../dev/testing/mockMapLibrary';
import type { MapMarker, MapProps } from '../../../components/map/types';
import { CapturableGoogleMap } from '../CapturableGoogleMap';
import { GoogleMap } from '../GoogleMap';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-maps', () => mockMapLibrary);

const ROUTE = [
  { lat: 46.5, lng: 10.4 },
  { lat: 46.49, lng: 10.41 },
];
const LINE = { id: 'route', coordinates: ROUTE, color: '#F59E0B', width: 4 };
const START: MapMarker = {
  id: 'start',
  coordinate: ROUTE[0],
  icon: 'start',
  accessibilityLabel: 'Start',
};
const RIDER: MapMarker = { ...START, id: 'rider', icon: 'rider' };
const PROPS: MapProps = {
  mapType: 'standard',
  colorScheme: 'dark',
  polylines: [LINE],
  markers: [START],
  focusCoordinates: ROUTE,
  edgePadding: { top: 10.4, right: 20, bottom: 20, left: 20 },
  isInteractive: true,
};

let setAppState: ReturnType<typeof mockAppState>;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
  mapMethods.takeSnapshot.mockResolvedValue('file:///map.png');
  setAppState = mockAppState();
});

function layOutMap(height = 300) {
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 360, height } },
  });
}

function initializeMap() {
  layOutMap();
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

describe('GoogleMap camera', () => {
  it('fits the route with integer padding once the map is ready and laid out', () => {
    render(<GoogleMap {...PROPS} />);

    initializeMap();

    expect(mapMethods.fitToCoordinates).toHaveBeenCalledWith(
      expect.arrayContaining([{ latitude: 46.5, longitude: 10.4 }]),
      { edgePadding: { top: 10, right: 20, bottom: 20, left: 20 }, animated: false },
    );
  });

  it('does not fit before the map is ready', () => {
    render(<GoogleMap {...PROPS} />);

    layOutMap();

    expect(mapMethods.fitToCoordinates).not.toHaveBeenCalled();
  });

  it('does not fit at zero size', () => {
    render(<GoogleMap {...PROPS} />);

    layOutMap(0);
    fireEvent(screen.getByTestId('map'), 'mapReady');

    expect(mapMethods.fitToCoordinates).not.toHaveBeenCalled();
  });

  it('does not fit empty focusCoordinates', () => {
    render(<GoogleMap {...PROPS} focusCoordinates={[]} />);

    initializeMap();

    expect(mapMethods.fitToCoordinates).not.toHaveBeenCalled();
  });

  it('keeps the camera while focusCoordinates keeps its identity', () => {
    render(<GoogleMap {...PROPS} />);
    initializeMap();

    screen.rerender(
      <GoogleMap {...PROPS} mapType="satellite" edgePadding={{ ...PROPS.edgePadding }} />,
    );

    expect(mapMethods.fitToCoordinates).toHaveBeenCalledTimes(1);
  });
});

describe('GoogleMap overlays', () => {
  function isRemountedBy(changes: Partial<MapProps>) {
    render(<GoogleMap {...PROPS} />);
    const firstMap = screen.getByTestId('map');
    screen.rerender(<GoogleMap {...PROPS} {...changes} />);
    return screen.getByTestId('map') !== firstMap;
  }

  it('omits a polyline with one point', () => {
    render(<GoogleMap {...PROPS} polylines={[{ ...LINE, coordinates: [ROUTE[0]] }]} />);

    expect(screen.queryByTestId('polyline')).toBeNull();
  });

  it('reports a marker press', () => {
    const onPress = jest.fn();
    render(<GoogleMap {...PROPS} markers={[{ ...START, onPress }]} />);

    fireEvent.press(screen.getByLabelText('Start'));

    expect(onPress).toHaveBeenCalled();
  });

  it.each([
    ['a marker moves', { markers: [{ ...START, coordinate: ROUTE[1] }] }],
    ['a marker is appended', { markers: [START, RIDER] }],
    ['the last marker is removed', { markers: [] }],
  ])('keeps the native map when %s', (_change, changes) => {
    expect(isRemountedBy(changes)).toBe(false);
  });

  it.each([
    ['a polyline is inserted before the markers', { polylines: [LINE, { ...LINE, id: 'other' }] }],
    ['a polyline is removed before the markers', { polylines: [] }],
    ['a marker is prepended', { markers: [RIDER, START] }],
  ])('remounts the native map when %s', (_change, changes) => {
    expect(isRemountedBy(changes)).toBe(true);
  });
});

describe('GoogleMap lifecycle', () => {
  it('mounts no native map on an unfocused screen', () => {
    jest.mocked(useIsFocused).mockReturnValue(false);

    render(<GoogleMap {...PROPS} />);

    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('unmounts the native map in the background', () => {
    render(<GoogleMap {...PROPS} />);

    act(() => setAppState('background'));

    expect(screen.queryByTestId('map')).toBeNull();
  });
});

describe('CapturableGoogleMap', () => {
  const callbacks = { onCaptureReady: jest.fn(), onCaptureError: jest.fn() };

  async function loadTiles() {
    initializeMap();
    await act(async () => fireEvent(screen.getByTestId('map'), 'mapLoaded'));
  }

  function loadSnapshots() {
    screen.UNSAFE_queryAllByType(Image).forEach((image) => fireEvent(image, 'load'));
  }

  beforeEach(() => {
    render(<CapturableGoogleMap {...PROPS} {...callbacks} />);
  });

  it('replaces the map with its snapshot, on Android only', async () => {
    await loadTiles();

    const uris = screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source.uri);
    expect(uris).toEqual(Platform.OS === 'android' ? ['file:///map.png'] : []);
  });

  it('waits for the snapshot to load, on Android only', async () => {
    await loadTiles();

    expect(callbacks.onCaptureReady).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
  });

  it('reports only readiness when the map loads before the timeout', async () => {
    await loadTiles();
    loadSnapshots();

    act(() => jest.runAllTimers());

    expect(callbacks.onCaptureReady).toHaveBeenCalledTimes(1);
    expect(callbacks.onCaptureError).not.toHaveBeenCalled();
  });

  it('reports only an error when the map loads after the timeout', async () => {
    act(() => jest.runAllTimers());

    await loadTiles();
    loadSnapshots();

    expect(callbacks.onCaptureError).toHaveBeenCalledTimes(1);
    expect(callbacks.onCaptureReady).not.toHaveBeenCalled();
  });
});
