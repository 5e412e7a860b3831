import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { createServices, type Services } from '../../src/services/services';
import { createFakePlatform, type FakePlatform } from '../fakes/fakePlatform';
import { createSqliteDatabase, type FakeSqlDatabase } from '../fakes/sqlite';
import { DEFAULT_START_TIMESTAMP_MS } from '../simulator/ride';

export interface TestApp {
  database: FakeSqlDatabase;
  platform: FakePlatform;
  services: Services;
}

/** A fresh install on fakes, with fake timers that start at `DEFAULT_START_TIMESTAMP_MS`. */
export async function createTestApp(): Promise<TestApp> {
  const database = await createSqliteDatabase();
  jest.useFakeTimers({ now: DEFAULT_START_TIMESTAMP_MS });
  const platform = createFakePlatform(database);
  return { database, platform, services: createServices(platform) };
}

/** Renders the whole app and waits for its tabs. */
export async function renderApp(services: Services): Promise<void> {
  render(<App services={services} />);
  await screen.findByRole('tab', { name: 'Record', includeHiddenElements: true });
}
