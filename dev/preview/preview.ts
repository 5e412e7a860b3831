import type { StoreApi } from 'zustand';

import { createBrowserPlatform } from './browserPlatform';
import { openPersistentDatabase, type PersistentDatabase } from './persistentDatabase';
import { RoutePlotMap } from '../../src/components/map/RoutePlotMap';
import { createServices, type Services } from '../../src/services/services';
import { createFakeServer, type FakeServer } from '../fakeApi';
import type { FakePlatform } from '../fakes/fakePlatform';
import { seedFakeServer } from '../fakeServer/seedFakeServer';
import { createSimulator, type Simulator } from '../playback/simulator';

export interface Preview {
  database: PersistentDatabase;
  platform: FakePlatform;
  services: Services;
  simulator: Simulator;
}

/** A reload restarts the app but not the simulated phone, so the phone's state is carried over. */
function persistAcrossReloads<State>(key: string, store: StoreApi<State>): void {
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}'));
  window.addEventListener('pagehide', () =>
    localStorage.setItem(key, JSON.stringify(store.getState())),
  );
}

function createDemoServer(platform: FakePlatform): FakeServer {
  const server = createFakeServer(platform.network);
  seedFakeServer(server);
  return server;
}

/** The URL parameters are listed in docs/development.md. */
export async function createPreview(parameters: URLSearchParams): Promise<Preview> {
  const database = await openPersistentDatabase();
  const simulator = createSimulator();
  const platform = createBrowserPlatform(database, simulator);
  platform.apiUrl = parameters.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? platform.apiUrl;
  if (parameters.has('noMapKey')) {
    platform.MapView = RoutePlotMap;
    platform.CapturableMapView = null;
  }

  persistAcrossReloads('playback', simulator.store);
  persistAcrossReloads('location', simulator.location.store);
  persistAcrossReloads('network', platform.network.store);

  const fakeServer = parameters.has('fakeApi') ? createDemoServer(platform) : null;
  const services = createServices(platform, fakeServer?.createApi);
  simulator.startTicking(services.recording.handleFixes);
  return { database, platform, services, simulator };
}
