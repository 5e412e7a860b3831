import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

/** Only a bundle that Metro serves has a `hostUri`; the API then runs on the same computer. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');

  const metroHostUri = Constants.expoConfig?.hostUri;
  if (!metroHostUri) throw new Error('EXPO_PUBLIC_API_URL must be set for a release build');
  return `http://${new URL(`http://${metroHostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
}

export function hasGoogleMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;
}
