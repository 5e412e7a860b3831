import { openDatabaseSync } from 'expo-sqlite';

import type { SqlDatabase } from '../database/sqlDatabase';

const DATABASE_NAME = 'dropline.db';
const PRAGMAS = 'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON';

let database: SqlDatabase | undefined;

function openDatabase(): SqlDatabase {
  // Android closes a shared connection when any of its wrappers is garbage collected.
  const connection = openDatabaseSync(DATABASE_NAME, { useNewConnection: true });
  connection.execSync(PRAGMAS);
  return connection;
}

/** The runtime's only connection, which is never closed. A failed open is not cached. */
export function getDatabase(): SqlDatabase {
  database ??= openDatabase();
  return database;
}
