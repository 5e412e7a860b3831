import { buildNewRun } from '../../../dev/testing/newRuns';
import { createTestApp, type TestApp } from '../../../dev/testing/renderApp';
import { CITY_REQUEST_INTERVAL_MS } from '../cityLookup';
import { startForegroundSync } from '../foregroundSync';
import { invalidateLocalRuns } from '../queryClient';

const OPEN_OCEAN = { lat: -45, lng: -130 };

let app: TestApp;
let stopSync: () => void;

beforeEach(async () => {
  app = await createTestApp();
  jest.spyOn(app.services.api, 'getCity');
  stopSync = startForegroundSync(app.services);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopSync());

async function saveRuns(...runs: ReturnType<typeof buildNewRun>[]) {
  app.services.repositories.saveRuns(runs);
  invalidateLocalRuns(app.services.queryClient);
  await jest.advanceTimersByTimeAsync(0);
}

function buildScatteredRuns(runCount: number) {
  return Array.from({ length: runCount }, (_, index) =>
    buildNewRun(`run-${index}`, { start: { lat: 46.4 + index * 0.02, lng: 10.37 } }),
  );
}

function getRun(runId: string) {
  return app.services.repositories.runs.getRun(runId);
}

it('names a new run of a signed-out rider', async () => {
  await saveRuns(buildNewRun('a'));

  expect(getRun('a')).toMatchObject({ spotName: 'Bormio', countryCode: 'IT' });
});

it('names all runs of one hill with one request', async () => {
  await saveRuns(buildNewRun('a'), buildNewRun('b'));
  await saveRuns(buildNewRun('c'));

  expect(app.services.repositories.runCities.countRunsWithoutCity()).toBe(0);
  expect(app.services.api.getCity).toHaveBeenCalledTimes(1);
});

it('sends one request per interval', async () => {
  await saveRuns(...buildScatteredRuns(5));

  await jest.advanceTimersByTimeAsync(2.5 * CITY_REQUEST_INTERVAL_MS);

  expect(app.services.api.getCity).toHaveBeenCalledTimes(3);
});

it('stops at the first refused request', async () => {
  app.server.setFailure('rate_limited');

  await saveRuns(...buildScatteredRuns(5));
  await jest.advanceTimersByTimeAsync(10 * CITY_REQUEST_INTERVAL_MS);

  expect(app.services.api.getCity).toHaveBeenCalledTimes(1);
});

it('keeps a name that the rider types during the request', async () => {
  app.server.setDelay(500);
  await saveRuns(buildNewRun('a'));

  app.services.repositories.runs.setTypedSpotName('a', 'Secret hill');
  await jest.advanceTimersByTimeAsync(500);

  expect(getRun('a')).toMatchObject({ spotName: 'Secret hill', countryCode: 'IT' });
});

it('continues after a run that has no city', async () => {
  await saveRuns(
    buildNewRun('ocean', { start: OPEN_OCEAN }),
    buildNewRun('older', { startedAt: '2026-06-01T10:00Z' }),
  );

  await jest.advanceTimersByTimeAsync(CITY_REQUEST_INTERVAL_MS);

  expect([getRun('ocean')?.spotName, getRun('older')?.spotName]).toEqual([null, 'Bormio']);
});
