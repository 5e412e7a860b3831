import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlDatabase, SqlValue } from '../../src/database/sqlDatabase';

export interface FakeSqlDatabase extends SqlDatabase {
  /** The database file. Throws inside a transaction. */
  exportBytes(): Uint8Array;
  /** While failing, every write throws and reads still work, as on a full disk. */
  setWriteFailure(isFailing: boolean): void;
}

/** SQLite in memory, empty or loaded from the `bytes` of a database file. */
export async function createSqliteDatabase(bytes?: Uint8Array): Promise<FakeSqlDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  let areWritesFailing = false;

  function applyPragmas(): void {
    database.exec(`PRAGMA foreign_keys = ON; PRAGMA query_only = ${areWritesFailing}`);
  }

  function getAllSync<Row>(sql: string, parameters: SqlValue[]): Row[] {
    const statement = database.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  applyPragmas();
  return {
    getAllSync,
    getFirstSync: <Row>(sql: string, parameters: SqlValue[]) =>
      getAllSync<Row>(sql, parameters)[0] ?? null,

    execSync(sql) {
      database.exec(sql);
    },

    runSync(sql, parameters) {
      database.run(sql, parameters);
      return { changes: database.getRowsModified() };
    },

    withTransactionSync(task) {
      database.exec('BEGIN');
      try {
        task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },

    exportBytes() {
      const fileBytes = database.export();
      // export() may reopen the connection, which resets its pragmas.
      applyPragmas();
      return fileBytes;
    },

    setWriteFailure(isFailing) {
      areWritesFailing = isFailing;
      applyPragmas();
    },
  };
}
