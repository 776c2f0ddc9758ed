import type { StorageDirectory } from '@/types/files';
import type { SqlConnection } from '@/types/sql';

import { getFirst, JSON_LIST } from './statements';

export interface ItemFile {
  directory: StorageDirectory;
  fileName: string;
}

/** Returns the files whose item no longer exists. */
export function getOrphanedFiles(sql: SqlConnection): Promise<ItemFile[]> {
  return sql.getAll('SELECT directory, fileName FROM item_files WHERE itemId IS NULL');
}

export function deleteFileRows(sql: SqlConnection, fileNames: readonly string[]): Promise<void> {
  return sql.run(`DELETE FROM item_files WHERE fileName IN ${JSON_LIST}`, [
    JSON.stringify(fileNames),
  ]);
}

/** The row has no item if `itemId` is null or no longer exists. */
export function insertFileRow(sql: SqlConnection, file: ItemFile, itemId: string | null) {
  return sql.run(
    `INSERT INTO item_files (fileName, directory, itemId)
     VALUES (?, ?, (SELECT id FROM items WHERE id = ?))`,
    [file.fileName, file.directory, itemId],
  );
}

/** True if the file belongs to an item that is not deleted. */
export async function isFileInUse(sql: SqlConnection, fileName: string): Promise<boolean> {
  const row = await getFirst(
    sql,
    `SELECT 1 FROM item_files JOIN items ON items.id = itemId
     WHERE fileName = ? AND deletedAt IS NULL`,
    [fileName],
  );
  return row !== null;
}
