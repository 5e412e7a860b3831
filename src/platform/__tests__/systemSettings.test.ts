import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { createSystemSettings } from '../systemSettings';

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { LOCATION_SOURCE_SETTINGS: 'android.settings.LOCATION_SOURCE_SETTINGS' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-linking');

beforeEach(() => jest.resetAllMocks());

describe('createSystemSettings', () => {
  it("opens the app's settings page for permissions", async () => {
    await createSystemSettings().openAppSettings();

    expect(openSettings).toHaveBeenCalled();
  });

  it('offers battery settings on Android only', () => {
    expect(createSystemSettings().openBatterySettings !== null).toBe(Platform.OS === 'android');
  });

  it('starts one location settings activity for a double tap, on Android only', async () => {
    const settings = createSystemSettings();

    await Promise.all([settings.openLocationSettings(), settings.openLocationSettings()]);

    expect(jest.mocked(startActivityAsync).mock.calls).toEqual(
      Platform.OS === 'android' ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
    );
  });
});
