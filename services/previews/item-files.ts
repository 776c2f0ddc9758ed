import {
  deleteFileRows,
  insertFileRow,
  isFileInUse,
  type ItemFile,
} from '@/database/item-file-repository';
import type { SqlConnection } from '@/types/sql';

import type { ServiceContext } from '../service-context';

interface FileWrite<Result> extends ItemFile {
  itemId: string;
  writeFile: () => Promise<Result>;
  /** Stores the reference to the file. Skipped if the item was deleted meanwhile. */
  saveReference: (sql: SqlConnection, result: Result) => Promise<void>;
}

/** Writes an item's file so that no crash, failure or concurrent deletion leaks it. */
export async function storeItemFile<Result>(context: ServiceContext, write: FileWrite<Result>) {
  const { database } = context;
  let isReferenced = false;
  await database.runSilentTransaction((sql) => insertFileRow(sql, write, write.itemId));
  try {
    const result = await write.writeFile();
    isReferenced = await database.runSilentTransaction(async (sql) => {
      if (!(await isFileInUse(sql, write.fileName))) return false;
      await write.saveReference(sql, result);
      return true;
    });
  } finally {
    if (!isReferenced) await deleteItemFile(context, write);
  }
}

/** Never rejects: a file that cannot be deleted keeps its row, and goes with its item. */
export async function deleteItemFile(context: ServiceContext, { directory, fileName }: ItemFile) {
  try {
    await context.fileStorage.deleteFile(directory, fileName);
    await context.database.runSilentTransaction((sql) => deleteFileRows(sql, [fileName]));
  } catch (error) {
    context.logError(error);
  }
}
