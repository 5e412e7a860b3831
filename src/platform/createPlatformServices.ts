import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { crashReporter } from './crashReporter';
import { getDatabase } from './database';
import { getDeviceInfo } from './deviceInfo';
import { getApiUrl, hasGoogleMapsKey } from './environment';
import { fileAccess } from './fileAccess';
import { haptics } from './haptics';
import { locationProvider } from './location/locationProvider';
import { createMailComposer } from './mailComposer';
import { CapturableGoogleMap } from './map/CapturableGoogleMap';
import { GoogleMap } from './map/GoogleMap';
import { networkMonitor } from './networkMonitor';
import { screenLock } from './screenLock';
import { sharing } from './sharing';
import { createSystemSettings } from './systemSettings';
import { createTokenStore } from './tokenStore';
import { RoutePlotMap } from '../components/map/RoutePlotMap';
import type { PlatformServices } from '../services/platformServices';

export function createPlatformServices(): PlatformServices {
  return {
    apiUrl: getApiUrl(),
    database: getDatabase(),
    location: locationProvider,
    systemSettings: createSystemSettings(),
    flags: AsyncStorage,
    tokenStore: createTokenStore(AsyncStorage),
    files: fileAccess,
    sharing,
    mail: createMailComposer(process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
    network: networkMonitor,
    transport: {
      fetch: (url, init) => fetch(url, init),
      openWebSocket: (url) => new WebSocket(url),
    },
    haptics,
    screenLock,
    crashReporter,
    clock: { getTimestampMs: () => Date.now() },
    device: getDeviceInfo(),
    createUuid: randomUUID,
    // Mounting a Google map without a key crashes on Android and draws nothing on iOS.
    MapView: hasGoogleMapsKey() ? GoogleMap : RoutePlotMap,
    CapturableMapView: hasGoogleMapsKey() ? CapturableGoogleMap : null,
  };
}
