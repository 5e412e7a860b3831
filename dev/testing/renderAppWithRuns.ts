import { createTestApp, renderApp, type TestApp } from './renderApp';
import type { NewRun } from '../../src/database/runTypes';

export async function renderAppWithRuns(...runs: NewRun[]): Promise<TestApp> {
  const app = await createTestApp();
  app.services.repositories.saveRuns(runs);
  await renderApp(app.services);
  return app;
}
