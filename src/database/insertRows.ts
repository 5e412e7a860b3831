import type { SqlDatabase, SqlValue } from './sqlDatabase';

/** Each statement is compiled and crosses into native code, so rows are inserted in batches. */
const ROWS_PER_STATEMENT = 100;

/** Column values by column name. */
export type SqlRow = Record<string, SqlValue>;

/** Every row must have the same keys in the same order. */
export function insertRows(database: SqlDatabase, table: string, rows: readonly SqlRow[]): void {
  if (rows.length === 0) return;

  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    database.runSync(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => placeholders).join()}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}
