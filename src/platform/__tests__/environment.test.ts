import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getApiUrl, hasGoogleMapsKey } from '../environment';

jest.mock('expo-constants', () => ({}));

function setExpoConfig(config: object) {
  Constants.expoConfig = { name: 'Dropline', slug: 'dropline', ...config };
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = '';
  setExpoConfig({ hostUri: 'laptop.test:8081' });
});

describe('getApiUrl', () => {
  it('prefers EXPO_PUBLIC_API_URL, without a trailing slash', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

    expect(getApiUrl()).toBe('https://api.example.com');
  });

  it("uses port 8000 of Metro's host in a development build", () => {
    expect(getApiUrl()).toBe('http://laptop.test:8000');
  });

  it('throws in a release build without EXPO_PUBLIC_API_URL', () => {
    setExpoConfig({});

    expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
  });
});

describe('hasGoogleMapsKey', () => {
  it("reads the current platform's flag", () => {
    setExpoConfig({ extra: { hasGoogleMapsKey: { ios: true, android: false } } });

    expect(hasGoogleMapsKey()).toBe(Platform.OS === 'ios');
  });
});
