import type { SqlConnection } from '@/types/sql';

import { SEARCH_TABLES } from './search-index-repository';
import { getColumn, getValue } from './statements';

export function getDatabaseByteCount(sql: SqlConnection): Promise<number> {
  return getValue(sql, 'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size');
}

/** Reads the table names from the schema, so that a table added later is never left out. */
export async function deleteAllRows(sql: SqlConnection): Promise<void> {
  // Deleting a row from a search table only marks it, and leaves its words in the index.
  for (const table of SEARCH_TABLES) {
    await sql.run(`INSERT INTO ${table} (${table}) VALUES ('delete-all')`);
  }
  for (const table of await getTableNames(sql)) await sql.run(`DELETE FROM ${table}`);
}

/**
 * Removes deleted text from the free pages and from the write-ahead log. It cannot run in a
 * transaction. Unlike `secure_delete`, it needs little free space once the tables are empty.
 */
export async function eraseDeletedPages(sql: SqlConnection): Promise<void> {
  await sql.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
}

function getTableNames(sql: SqlConnection): Promise<string[]> {
  return getColumn(
    sql,
    `SELECT name FROM pragma_table_list
     WHERE schema = 'main' AND type = 'table' AND name NOT GLOB 'sqlite_*'`,
  );
}
