import { get, set } from 'idb-keyval';

import { createSqliteDatabase, type FakeSqlDatabase } from '../fakes/sqlite';

const STORAGE_KEY = 'database';
const SAVE_DELAY_MS = 150;

export interface PersistentDatabase extends FakeSqlDatabase {
  saveBytes(): Promise<void>;
}

/** Stores the database file that the next launch opens. */
export function storeDatabaseFile(bytes: Uint8Array): Promise<void> {
  return set(STORAGE_KEY, bytes);
}

/** An in-memory SQLite database that is copied to IndexedDB after each burst of writes. */
export async function openPersistentDatabase(): Promise<PersistentDatabase> {
  const database = await createSqliteDatabase(await get<Uint8Array>(STORAGE_KEY));
  const saveBytes = (): Promise<void> => storeDatabaseFile(database.exportBytes());
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    ...database,
    saveBytes,
    runSync(sql, parameters) {
      clearTimeout(saveTimer);
      saveTimer = setTimeout(saveBytes, SAVE_DELAY_MS);
      return database.runSync(sql, parameters);
    },
  };
}
