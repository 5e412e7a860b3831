import { createSqliteDatabase } from '../../../dev/fakes/sqlite';
import { buildPhaseTrack } from '../../../dev/simulator/phaseTrack';
import { convertToNativeLocation } from '../../../dev/testing/nativeLocations';
import { createRepositories } from '../../database/repositories';
import type { SqlDatabase } from '../../database/sqlDatabase';
import type { Fix } from '../../domain/run';
import { DEFAULT_SETTINGS } from '../../domain/settings';

const mockApp = jest.fn();
const mockDefineTask = jest.fn();
const mockOpenDatabase = jest.fn();
const mockNotify = jest.fn();

jest.mock('../../../App', () => ({ App: mockApp }));
jest.mock('../../components/map/RoutePlotMap', () => ({}));
jest.mock('../map/GoogleMap', () => ({}));
jest.mock('@bugsnag/expo', () => ({ isStarted: () => true, notify: mockNotify }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => 'run-id' }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-location');
jest.mock('expo-sqlite', () => ({ openDatabaseSync: mockOpenDatabase }));
jest.mock('expo-task-manager', () => ({ defineTask: mockDefineTask }));

const MOVING_TIME_S = 120;
const RIDE = buildPhaseTrack([
  { speedKmh: 36, durationS: MOVING_TIME_S },
  { speedKmh: 0, durationS: 8 },
]);
/** Every moving fix, and the first fix at rest. */
const EXPECTED_POINTS = RIDE.slice(0, MOVING_TIME_S + 2).map((fix) => ({ ...fix, segment: 1 }));

let database: SqlDatabase;

/** Evaluates the entry file in a new module registry, as a headless start does. */
function startProcess() {
  jest.resetModules();
  jest.requireActual('../../../index');
}

async function armRecorder() {
  const { createServices } = jest.requireActual('../../services/services');
  const { createPlatformServices } = jest.requireActual('../createPlatformServices');
  await createServices(createPlatformServices()).recording.arm({
    mode: 'auto',
    autoRearm: false,
    sport: 'longboard',
    thresholds: DEFAULT_SETTINGS,
  });
}

function runTask(event: object) {
  const [, executeTask] = mockDefineTask.mock.lastCall;
  return executeTask(event);
}

async function deliverBatch(fixes: Fix[]) {
  jest.setSystemTime(fixes[fixes.length - 1].t);
  await runTask({ data: { locations: fixes.map((fix) => convertToNativeLocation(fix)) } });
}

function readSavedPoints() {
  const { runs, trackPoints } = createRepositories(database);
  return runs
    .listRuns({ offset: 0, limit: 10 })
    .runs.flatMap(({ id }) => trackPoints.getPoints(id));
}

beforeEach(async () => {
  process.env.EXPO_PUBLIC_API_URL = 'http://localhost:8000';
  jest.useRealTimers();
  database = await createSqliteDatabase();
  jest.useFakeTimers({ now: RIDE[0].t });
  mockNotify.mockClear();
  mockOpenDatabase.mockReset().mockReturnValue(database);
  startProcess();
});

describe('the location task of the production entry', () => {
  it('acceptance check 7: records every fix of 2 minutes with no React tree', async () => {
    await armRecorder();

    for (const fix of RIDE) await deliverBatch([fix]);

    expect(readSavedPoints()).toEqual(EXPECTED_POINTS);
    expect(mockApp).not.toHaveBeenCalled();
  });

  it('records a whole run that arrives late in one unordered batch', async () => {
    await armRecorder();

    await deliverBatch([...RIDE.slice(0, -1).reverse(), ...RIDE.slice(-1)]);

    expect(readSavedPoints()).toEqual(EXPECTED_POINTS);
  });

  it('continues a run after the process restarts', async () => {
    await armRecorder();
    await deliverBatch(RIDE.slice(0, 60));

    startProcess();
    await deliverBatch(RIDE.slice(60));

    expect(readSavedPoints()).toEqual(EXPECTED_POINTS);
  });

  it('continues a run after an error event', async () => {
    await armRecorder();
    await deliverBatch(RIDE.slice(0, 60));

    await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
    await deliverBatch(RIDE.slice(60));

    expect(readSavedPoints()).toEqual(EXPECTED_POINTS);
  });

  it('stops location updates when nothing is armed', async () => {
    await deliverBatch([RIDE[0]]);
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.requireMock('expo-location').stopLocationUpdatesAsync).toHaveBeenCalled();
  });

  it('opens one unshared database connection for all batches', async () => {
    await deliverBatch([RIDE[0]]);
    await deliverBatch([RIDE[1]]);

    expect(mockOpenDatabase.mock.calls).toEqual([['dropline.db', { useNewConnection: true }]]);
  });

  it('reports a failed open once and opens the database for the next batch', async () => {
    mockOpenDatabase.mockImplementationOnce(() => {
      throw new Error('Database is locked');
    });

    await deliverBatch([RIDE[0]]);
    await deliverBatch([RIDE[1]]);

    expect(mockNotify.mock.calls).toEqual([[new Error('Database is locked')]]);
    expect(mockOpenDatabase).toHaveLastReturnedWith(database);
  });
});
