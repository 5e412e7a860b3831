import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinate } from '../../src/domain/geo';
import type {
  LocationAccess,
  LocationProvider,
  PermissionStatus,
} from '../../src/services/platformServices';
import { DEFAULT_START } from '../simulator/course';

/** What the rider answers to the permission requests, or has chosen in system settings. */
export type AccessScenario = 'always' | 'whileUsing' | 'approximate' | 'denied' | 'servicesOff';

export interface FakeLocationState {
  scenario: AccessScenario;
  wasForegroundRequested: boolean;
  wasBackgroundRequested: boolean;
  isUpdating: boolean;
  /** Null without a GPS signal. */
  accuracyM: number | null;
  coordinate: Coordinate | null;
}

export interface FakeLocation extends LocationProvider {
  store: StoreApi<FakeLocationState>;
}

function getStatus(wasRequested: boolean, isAllowed: boolean): PermissionStatus {
  if (!wasRequested) return 'undetermined';
  return isAllowed ? 'granted' : 'denied';
}

function computeAccess({
  scenario,
  wasForegroundRequested,
  wasBackgroundRequested,
}: FakeLocationState): LocationAccess {
  return {
    foreground: getStatus(wasForegroundRequested, scenario !== 'denied'),
    background: getStatus(wasBackgroundRequested, scenario === 'always'),
    isPrecise: scenario !== 'approximate',
    areServicesEnabled: scenario !== 'servicesOff',
  };
}

export function createFakeLocation(): FakeLocation {
  const store = createStore<FakeLocationState>(() => ({
    scenario: 'always',
    wasForegroundRequested: false,
    wasBackgroundRequested: false,
    isUpdating: false,
    accuracyM: 4,
    coordinate: DEFAULT_START,
  }));

  return {
    store,
    getAccess: async () => computeAccess(store.getState()),
    requestForegroundPermission: async () => store.setState({ wasForegroundRequested: true }),
    requestBackgroundPermission: async () => store.setState({ wasBackgroundRequested: true }),
    startUpdates: async () => store.setState({ isUpdating: true }),
    stopUpdates: async () => store.setState({ isUpdating: false }),
    async watchAccuracy(listener) {
      function reportAccuracy({ accuracyM }: FakeLocationState): void {
        if (accuracyM !== null) listener(accuracyM);
      }
      reportAccuracy(store.getState());
      return store.subscribe(reportAccuracy);
    },
    async getCurrentCoordinate() {
      const { foreground, areServicesEnabled } = computeAccess(store.getState());
      return foreground === 'granted' && areServicesEnabled ? store.getState().coordinate : null;
    },
  };
}
