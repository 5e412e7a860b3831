import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { FakeCapturableMap, FakeMap } from './FakeMap';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import packageJson from '../../package.json';
import type { SqlDatabase } from '../../src/database/sqlDatabase';
import type { KeyValueStore, PlatformServices } from '../../src/services/platformServices';

const TOKEN_KEY = 'sessionToken';

/** Something that the app asked the operating system to do. */
export type SystemEvent =
  | { type: 'share'; uri: string; mimeType: string }
  | { type: 'writeFile'; fileName: string; text: string }
  | { type: 'mail'; subject: string; body: string }
  | { type: 'openSettings'; page: 'app' | 'location' | 'battery' }
  | { type: 'haptic'; kind: 'impact' | 'success' }
  | { type: 'keepAwake'; isActive: boolean }
  | { type: 'error'; error: unknown };

export interface FakePlatform extends PlatformServices {
  location: FakeLocation;
  network: FakeNetwork;
  eventStore: StoreApi<{ events: SystemEvent[] }>;
  getEvents<Type extends SystemEvent['type']>(type: Type): Extract<SystemEvent, { type: Type }>[];
}

function createMemoryStorage(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function createFakePlatform(
  database: SqlDatabase,
  storage: KeyValueStore = createMemoryStorage(),
): FakePlatform {
  const network = createFakeNetwork();
  const eventStore = createStore<{ events: SystemEvent[] }>(() => ({ events: [] }));
  const logEvent = (event: SystemEvent): void =>
    eventStore.setState(({ events }) => ({ events: [...events, event] }));

  return {
    eventStore,
    getEvents: <Type extends SystemEvent['type']>(type: Type) =>
      eventStore
        .getState()
        .events.filter(
          (event): event is Extract<SystemEvent, { type: Type }> => event.type === type,
        ),
    apiUrl: 'http://localhost:8000',
    database,
    location: createFakeLocation(),
    network,
    transport: network,
    flags: storage,
    tokenStore: {
      readToken: () => storage.getItem(TOKEN_KEY),
      writeToken: (token) => storage.setItem(TOKEN_KEY, token),
      deleteToken: () => storage.removeItem(TOKEN_KEY),
    },
    systemSettings: {
      openAppSettings: async () => logEvent({ type: 'openSettings', page: 'app' }),
      openLocationSettings: async () => logEvent({ type: 'openSettings', page: 'location' }),
      openBatterySettings: async () => logEvent({ type: 'openSettings', page: 'battery' }),
    },
    files: {
      pickFile: async () => null,
      async writeTemporaryFile(fileName, text) {
        logEvent({ type: 'writeFile', fileName, text });
        return `file:///cache/${fileName}`;
      },
    },
    sharing: {
      captureView: async (_view, { width, height }) => `file:///cache/${width}x${height}.png`,
      shareFile: async (uri, mimeType) => logEvent({ type: 'share', uri, mimeType }),
    },
    mail: { composeSupportMail: async (mail) => logEvent({ type: 'mail', ...mail }) },
    haptics: {
      playImpact: () => logEvent({ type: 'haptic', kind: 'impact' }),
      playSuccess: () => logEvent({ type: 'haptic', kind: 'success' }),
    },
    screenLock: {
      keepScreenAwake() {
        logEvent({ type: 'keepAwake', isActive: true });
        return () => logEvent({ type: 'keepAwake', isActive: false });
      },
    },
    crashReporter: { reportError: (error) => logEvent({ type: 'error', error }) },
    clock: { getTimestampMs: () => Date.now() },
    device: {
      appVersion: packageJson.version,
      localeUnits: 'metric',
      uses24HourClock: true,
      countryCode: 'IT',
    },
    createUuid: () => crypto.randomUUID(),
    MapView: FakeMap,
    CapturableMapView: FakeCapturableMap,
  };
}
