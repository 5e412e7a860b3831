import type { SqlDatabase } from './sqlDatabase';

/** Runs `task` in a transaction and returns its result. A nested call joins the outer one. */
export type TransactionRunner = <Result>(task: () => Result) => Result;

export function createTransactionRunner(database: SqlDatabase): TransactionRunner {
  let isInTransaction = false;

  return <Result>(task: () => Result): Result => {
    if (isInTransaction) return task();

    let result: Result | undefined;
    isInTransaction = true;
    try {
      database.withTransactionSync(() => {
        result = task();
      });
    } finally {
      isInTransaction = false;
    }
    return result as Result;
  };
}
