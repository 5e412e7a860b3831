import { getLocales, type Locale } from 'expo-localization';

import { getDeviceInfo } from '../deviceInfo';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ uses24hourClock: false }],
}));

describe('getDeviceInfo', () => {
  it.each([
    ['us', 'imperial'],
    ['uk', 'imperial'],
    ['metric', 'metric'],
    [null, 'metric'],
  ])('maps the measurement system %s to %s units', (measurementSystem, expectedUnits) => {
    jest.mocked(getLocales).mockReturnValue([{ measurementSystem } as Locale]);

    expect(getDeviceInfo().localeUnits).toBe(expectedUnits);
  });

  it.each([
    ['IT', 'IT'],
    ['419', null],
  ])('maps the region %s to the country code %s', (regionCode, expectedCountryCode) => {
    jest.mocked(getLocales).mockReturnValue([{ regionCode } as Locale]);

    expect(getDeviceInfo().countryCode).toBe(expectedCountryCode);
  });
});
