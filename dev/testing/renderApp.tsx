import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { createServices, type Services } from '../../src/services/services';
import { createFakeServer, type FakeServer } from '../fakeApi';
import { createFakePlatform, type FakePlatform } from '../fakes/fakePlatform';
import { createSqliteDatabase, type FakeSqlDatabase } from '../fakes/sqlite';
import { DEFAULT_START_TIMESTAMP_MS } from '../simulator/ride';

export interface TestApp {
  database: FakeSqlDatabase;
  platform: FakePlatform;
  server: FakeServer;
  services: Services;
}

interface TestAppOptions {
  /** Display name of a new rider who starts signed in. */
  signedInAs?: string;
}

function createTestServices(platform: FakePlatform, server: FakeServer): Services {
  const services = createServices(platform, server.createApi);
  // Unmounting starts the cache's garbage-collection timers, which would keep Jest from exiting.
  const defaults = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...defaults.queries, gcTime: Infinity },
    mutations: { ...defaults.mutations, gcTime: Infinity },
  });
  return services;
}

/** A fresh install on fakes, with fake timers that start at `DEFAULT_START_TIMESTAMP_MS`. */
export async function createTestApp({ signedInAs }: TestAppOptions = {}): Promise<TestApp> {
  const database = await createSqliteDatabase();
  jest.useFakeTimers({ now: DEFAULT_START_TIMESTAMP_MS });
  const platform = createFakePlatform(database);
  const server = createFakeServer(platform.network);
  const app = { database, platform, server, services: createTestServices(platform, server) };
  if (signedInAs !== undefined) await signInAs(app, server.addRider(signedInAs));
  return app;
}

export async function signInAs({ server, services }: TestApp, uid: string): Promise<void> {
  const { token, profile } = server.createSession(uid);
  await services.session.startSession(token, profile);
}

/** The same install after the process was killed: only its storage and the server remain. */
export function relaunchTestApp(app: TestApp): TestApp {
  jest.clearAllTimers();
  return { ...app, services: createTestServices(app.platform, app.server) };
}

/** Renders the whole app and waits for its tabs. */
export async function renderApp(services: Services): Promise<void> {
  render(<App services={services} />);
  await screen.findByRole('tab', { name: 'Record', includeHiddenElements: true });
}
