import type { SqlConnection } from '@/types/sql';
import { createSerialQueue } from '@/utils/async';
import { createEventEmitter } from '@/utils/event-emitter';

import { migrateDatabase } from './migrations';
import { runInTransaction } from './transaction';

type DatabaseTask<Result> = (sql: SqlConnection) => Promise<Result>;

export type Database = ReturnType<typeof createDatabase>;

/**
 * One connection behind one queue, because a transaction would absorb any statement that overlaps
 * it. A task must use its `sql` parameter: awaiting the database from inside a task deadlocks.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>) {
  const enqueueTask = createSerialQueue();
  const changeEvents = createEventEmitter();
  let connection: SqlConnection | null = null;
  let isMigrated = false;

  // A failure leaves the state unchanged, so the next task retries.
  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    if (!isMigrated) {
      await connection.executeScript('PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000');
      await migrateDatabase(connection);
      await connection.executeScript('PRAGMA journal_mode = WAL');
      isMigrated = true;
    }
    return connection;
  }

  /** Runs `task` outside a transaction. */
  function runQuery<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return enqueueTask(async () => task(await getConnection()));
  }

  /** Runs `task` in one transaction without a change event, for data that no list shows. */
  function runSilentTransaction<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return runQuery((sql) => runInTransaction(sql, () => task(sql)));
  }

  /** Runs `task` in one transaction, then emits a change event. */
  async function runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const result = await runSilentTransaction(task);
    changeEvents.emit();
    return result;
  }

  /** Resolves once the database is open and every earlier task has finished. */
  function waitUntilReady(): Promise<void> {
    return runQuery(async () => undefined);
  }

  return {
    waitUntilReady,
    runQuery,
    runTransaction,
    runSilentTransaction,
    emitChange: changeEvents.emit,
    subscribeToChanges: changeEvents.subscribe,
  };
}
