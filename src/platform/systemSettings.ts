import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemSettings } from '../services/platformServices';

function createAndroidSettings(): SystemSettings {
  let isActivityPending = false;

  // The library rejects a second call while one is pending, which a double tap would cause.
  async function openActivity(action: ActivityAction): Promise<void> {
    if (isActivityPending) return;
    isActivityPending = true;
    try {
      await startActivityAsync(action);
    } finally {
      isActivityPending = false;
    }
  }

  return {
    openAppSettings: openSettings,
    openLocationSettings: () => openActivity(ActivityAction.LOCATION_SOURCE_SETTINGS),
    openBatterySettings: () => openActivity(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS),
  };
}

export function createSystemSettings(): SystemSettings {
  if (Platform.OS === 'android') return createAndroidSettings();
  // iOS lets an app open only its own settings page.
  return {
    openAppSettings: openSettings,
    openLocationSettings: openSettings,
    openBatterySettings: null,
  };
}
