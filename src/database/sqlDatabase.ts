export type SqlValue = string | number | null;

/** The synchronous subset of expo-sqlite that the app uses. Synchronous calls cannot interleave. */
export interface SqlDatabase {
  execSync(sql: string): void;
  runSync(sql: string, parameters: SqlValue[]): { changes: number };
  getAllSync<Row>(sql: string, parameters: SqlValue[]): Row[];
  getFirstSync<Row>(sql: string, parameters: SqlValue[]): Row | null;
  /** Rolls back and rethrows when `task` throws. Transactions do not nest. */
  withTransactionSync(task: () => void): void;
}
