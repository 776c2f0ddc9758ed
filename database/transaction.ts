import type { SqlConnection } from '@/types/sql';

export async function runInTransaction<Result>(
  sql: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await sql.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await sql.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; that failing ROLLBACK must not hide the cause.
    await sql.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
