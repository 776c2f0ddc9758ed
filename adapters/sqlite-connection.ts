import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/sql';

const DATABASE_NAME = 'morrowmark.db';

export async function openDatabase(): Promise<SqlConnection> {
  // With the default, closing a connection that has used FTS5 frees its statements twice.
  const database = await openDatabaseAsync(DATABASE_NAME, {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    executeScript: (script) => database.execAsync(script),
    async run(statement, parameters = []) {
      await database.runAsync(statement, parameters);
    },
    getAll: (statement, parameters = []) => database.getAllAsync(statement, parameters),
  };
}
