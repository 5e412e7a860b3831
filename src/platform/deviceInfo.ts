import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceInfo } from '../services/platformServices';

export function getDeviceInfo(): DeviceInfo {
  const [{ measurementSystem, regionCode }] = getLocales();
  const usesMiles = measurementSystem === 'us' || measurementSystem === 'uk';
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    localeUnits: usesMiles ? 'imperial' : 'metric',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    // A locale's region can also be a numeric area code, such as 419 for Latin America.
    countryCode: regionCode?.length === 2 ? regionCode : null,
  };
}
