import { createSqliteDatabase } from '../../../dev/fakes/sqlite';
import { buildNewRun, createRepositoriesWithRuns } from '../../../dev/testing/newRuns';
import { migrateDatabase, NewerDatabaseError } from '../migrateDatabase';
import { MIGRATIONS } from '../migrations';
import { createRepositories } from '../repositories';

const ADD_COLUMN = "ALTER TABLE runs ADD COLUMN note TEXT DEFAULT 'none'";

it('migrates an empty database to the latest version', async () => {
  const database = await createSqliteDatabase();

  migrateDatabase(database);

  expect(database.getFirstSync('PRAGMA user_version', [])).toEqual({
    user_version: MIGRATIONS.length,
  });
});

it('reopens a database file with its runs', async () => {
  const { database, runs } = await createRepositoriesWithRuns(buildNewRun('a'));

  const reopened = createRepositories(await createSqliteDatabase(database.exportBytes()));

  expect(reopened.runs.getRunsByIds(['a'])).toEqual([runs.getRun('a')]);
});

it('applies only the pending migration to existing rows', async () => {
  const { database } = await createRepositoriesWithRuns(buildNewRun('a'));

  migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN]);

  expect(database.getAllSync('SELECT id, note FROM runs', [])).toEqual([{ id: 'a', note: 'none' }]);
});

it('rolls back a migration that fails half way', async () => {
  const { database } = await createRepositoriesWithRuns(buildNewRun('a'));
  const bytes = database.exportBytes();

  expect(() => migrateDatabase(database, [...MIGRATIONS, `${ADD_COLUMN}; NOT SQL`])).toThrow();

  expect(Buffer.compare(database.exportBytes(), bytes)).toBe(0);
});

it('rejects a database from a newer release without changing it', async () => {
  const { database } = await createRepositoriesWithRuns(buildNewRun('a'));
  migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN]);
  const bytes = database.exportBytes();

  expect(() => createRepositories(database)).toThrow(NewerDatabaseError);

  expect(Buffer.compare(database.exportBytes(), bytes)).toBe(0);
});
