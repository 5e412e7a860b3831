import { MIGRATIONS } from './migrations';
import type { SqlDatabase } from './sqlDatabase';

/** A newer release wrote the database. It is left untouched. */
export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`Database schema version ${schemaVersion} exceeds supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies each pending migration in its own transaction, together with its version number. */
export function migrateDatabase(database: SqlDatabase, migrations = MIGRATIONS): void {
  const [{ user_version: schemaVersion }] = database.getAllSync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (schemaVersion > migrations.length) {
    throw new NewerDatabaseError(schemaVersion, migrations.length);
  }

  for (let version = schemaVersion; version < migrations.length; version++) {
    database.withTransactionSync(() => {
      database.execSync(migrations[version]);
      database.execSync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
