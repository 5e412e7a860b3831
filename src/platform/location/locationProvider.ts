import * as Location from 'expo-location';
import { AppState, PermissionsAndroid, Platform } from 'react-native';

import { isKnownAccuracy } from './locationConverter';
import { LOCATION_TASK_NAME } from './locationTask';
import type { LocationProvider } from '../../services/platformServices';

const SAMPLING_INTERVAL_MS = 1000;
const MAX_CACHED_POSITION_AGE_MS = 10 * 60_000;
const POSITION_TIMEOUT_MS = 10_000;
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** No distance filter: one delivers no fixes at rest, so the stop trigger would never fire. */
function getSamplingOptions(): Location.LocationOptions {
  if (Platform.OS === 'ios') return { accuracy: Location.Accuracy.BestForNavigation };
  return {
    accuracy: Location.Accuracy.Highest,
    timeInterval: SAMPLING_INTERVAL_MS,
    distanceInterval: 0,
  };
}

async function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** Recording works without this permission; Android then hides the recording notification. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < NOTIFICATION_PERMISSION_API_LEVEL) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  await waitUntilActive();
}

/** Null after POSITION_TIMEOUT_MS, because the library's request has no timeout. */
function requestPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const locationProvider: LocationProvider = {
  async getAccess() {
    const [foreground, background, areServicesEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    const isApproximate =
      foreground.android?.accuracy === 'coarse' || foreground.ios?.accuracy === 'reduced';
    return {
      foreground: foreground.status,
      background: background.status,
      isPrecise: !isApproximate,
      areServicesEnabled,
    };
  },

  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
    await waitUntilActive();
  },

  async requestBackgroundPermission() {
    const { granted } = await Location.requestBackgroundPermissionsAsync();
    await waitUntilActive();
    if (granted) await requestNotificationPermission();
  },

  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...getSamplingOptions(),
      // The native default is true, contrary to the documentation, and a pause sends no event.
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.Fitness,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),

  async stopUpdates() {
    // Checking the registration first would let a following start overtake this stop.
    try {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    } catch (error) {
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) throw error;
    }
  },

  async watchAccuracy(listener) {
    const subscription = await Location.watchPositionAsync(
      { ...getSamplingOptions(), mayShowUserSettingsDialog: false },
      ({ coords }) => {
        if (isKnownAccuracy(coords.accuracy)) listener(coords.accuracy);
      },
    );
    return () => subscription.remove();
  },

  async getCurrentCoordinate() {
    try {
      const position =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS })) ??
        (await requestPosition());
      return position && { lat: position.coords.latitude, lng: position.coords.longitude };
    } catch {
      // Both calls reject without permission or with location services off.
      return null;
    }
  },
};
