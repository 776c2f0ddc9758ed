import type { StorageDirectory } from '@/types/files';
import type { SqlConnection } from '@/types/sql';

import { JSON_LIST } from './statements';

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
