import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

import { mockAppState } from '../../../../dev/testing/mockAppState';
import { locationProvider } from '../locationProvider';
import { LOCATION_TASK_NAME } from '../locationTask';

jest.mock('@bugsnag/expo', () => ({}));
jest.mock('expo-location');

const nativeLocation = jest.mocked(Location);
const GRANTED = { status: 'granted', granted: true } as Location.LocationPermissionResponse;

let setAppState: ReturnType<typeof mockAppState>;

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  setAppState = mockAppState();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  nativeLocation.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
  nativeLocation.requestBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
});

async function captureStartOptions() {
  await locationProvider.startUpdates({ title: 'Title', body: 'Body' });
  return nativeLocation.startLocationUpdatesAsync.mock.calls[0][1]!;
}

describe('startUpdates', () => {
  it('samples every second with no distance filter', async () => {
    const { accuracy, timeInterval, distanceInterval } = await captureStartOptions();

    expect({ accuracy, timeInterval, distanceInterval }).toEqual(
      Platform.OS === 'android'
        ? { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 }
        : { accuracy: Location.Accuracy.BestForNavigation },
    );
  });

  it('disables automatic pauses', async () => {
    expect((await captureStartOptions()).pausesUpdatesAutomatically).toBe(false);
  });

  it('requests a foreground service that survives removal from Recents', async () => {
    expect((await captureStartOptions()).foregroundService).toEqual({
      notificationTitle: 'Title',
      notificationBody: 'Body',
      killServiceOnDestroy: false,
    });
  });
});

describe('stopUpdates', () => {
  it('stops the location task', async () => {
    await locationProvider.stopUpdates();

    expect(nativeLocation.stopLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME);
  });

  it('resolves when the task is not registered', async () => {
    nativeLocation.stopLocationUpdatesAsync.mockRejectedValue(new Error('Task not found'));
    nativeLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await expect(locationProvider.stopUpdates()).resolves.toBeUndefined();
  });

  it('rejects when the task stays registered', async () => {
    nativeLocation.stopLocationUpdatesAsync.mockRejectedValue(new Error('Stop failed'));
    nativeLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await expect(locationProvider.stopUpdates()).rejects.toThrow('Stop failed');
  });
});

describe('getAccess', () => {
  it.each([
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
    [{ ios: { scope: 'always', accuracy: 'full' } }, true],
    [{ ios: { scope: 'always', accuracy: 'reduced' } }, false],
  ] as const)('maps %j to isPrecise %s', async (details, isPrecise) => {
    nativeLocation.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });

    expect(await locationProvider.getAccess()).toMatchObject({ foreground: 'granted', isPrecise });
  });
});

describe('requestBackgroundPermission', () => {
  it('resolves only when the app is active again', async () => {
    const onResolved = jest.fn();
    setAppState('background');

    const request = locationProvider.requestBackgroundPermission().then(onResolved);
    await jest.runAllTimersAsync();
    expect(onResolved).not.toHaveBeenCalled();
    setAppState('active');
    await request;

    expect(onResolved).toHaveBeenCalled();
  });

  it('also requests the notification permission, on Android only', async () => {
    await locationProvider.requestBackgroundPermission();

    expect(jest.mocked(PermissionsAndroid.request).mock.calls).toEqual(
      Platform.OS === 'android' ? [['android.permission.POST_NOTIFICATIONS']] : [],
    );
  });
});

describe('watchAccuracy', () => {
  it('reports only known accuracies', async () => {
    const listener = jest.fn();
    await locationProvider.watchAccuracy(listener);
    const [, emitLocation] = nativeLocation.watchPositionAsync.mock.calls[0];

    emitLocation({ coords: { accuracy: -1 } } as Location.LocationObject);
    emitLocation({ coords: { accuracy: 4 } } as Location.LocationObject);

    expect(listener.mock.calls).toEqual([[4]]);
  });
});

describe('getCurrentCoordinate', () => {
  it('returns a recent cached position', async () => {
    const position = { coords: { latitude: 46, longitude: 10 } } as Location.LocationObject;
    nativeLocation.getLastKnownPositionAsync.mockResolvedValue(position);

    expect(await locationProvider.getCurrentCoordinate()).toEqual({ lat: 46, lng: 10 });
  });

  it('returns null without permission', async () => {
    nativeLocation.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));

    expect(await locationProvider.getCurrentCoordinate()).toBeNull();
  });

  it('returns null when no position arrives before the timeout', async () => {
    nativeLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const coordinate = locationProvider.getCurrentCoordinate();
    await jest.runAllTimersAsync();

    expect(await coordinate).toBeNull();
  });
});
