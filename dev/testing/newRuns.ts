import { rideFor } from './trackPhases';
import { createRepositories, type Repositories } from '../../src/database/repositories';
import type { NewRun } from '../../src/database/runTypes';
import type { Coordinate } from '../../src/domain/geo';
import { createSqliteDatabase, type FakeSqlDatabase } from '../fakes/sqlite';
import { buildPhaseTrack, type TrackPhase } from '../simulator/phaseTrack';

interface NewRunOptions extends Partial<NewRun> {
  startedAt?: string;
  start?: Coordinate;
  phases?: TrackPhase[];
}

/** By default a level run of 300 m in 30 s. */
export function buildNewRun(id: string, options: NewRunOptions = {}): NewRun {
  const { startedAt = '2026-06-13T10:00Z', start, phases = [rideFor(30)], ...fields } = options;
  return {
    id,
    name: id,
    mode: 'auto',
    sport: 'longboard',
    utcOffsetMinutes: 0,
    points: buildPhaseTrack(phases, { start, startTimestampMs: Date.parse(startedAt) }).map(
      (fix) => ({ ...fix, segment: 1 }),
    ),
    ...fields,
  };
}

export async function createRepositoriesWithRuns(
  ...runs: NewRun[]
): Promise<Repositories & { database: FakeSqlDatabase }> {
  const database = await createSqliteDatabase();
  const repositories = createRepositories(database);
  repositories.saveRuns(runs);
  return { ...repositories, database };
}
