import { subDays } from 'date-fns/subDays';

import { DELETED_ITEM_RETENTION_DAYS } from '@/constants/limits';
import { deleteFileRows, getOrphanedFiles } from '@/database/item-file-repository';
import { getItemIdsDeletedBefore, purgeItems } from '@/database/item-repository';

import type { ServiceContext } from '../service-context';

export type PurgeService = ReturnType<typeof createPurgeService>;

export function createPurgeService({ database, clock, fileStorage, logError }: ServiceContext) {
  async function deleteOrphanedFiles(): Promise<void> {
    const files = await database.runQuery(getOrphanedFiles);
    if (files.length === 0) return;
    for (const { directory, fileName } of files) await fileStorage.deleteFile(directory, fileName);
    const fileNames = files.map((file) => file.fileName);
    await database.runSilentTransaction((sql) => deleteFileRows(sql, fileNames));
  }

  async function deleteItemsForever(itemIds: string[]): Promise<void> {
    if (itemIds.length > 0) await database.runTransaction((sql) => purgeItems(sql, itemIds));
    // A file that cannot be deleted now keeps its row, and the next purge retries it.
    await deleteOrphanedFiles().catch(logError);
  }

  async function purgeExpiredItems(): Promise<void> {
    const cutoff = subDays(clock.getNow(), DELETED_ITEM_RETENTION_DAYS).toISOString();
    await deleteItemsForever(
      await database.runQuery((sql) => getItemIdsDeletedBefore(sql, cutoff)),
    );
  }

  return { deleteItemsForever, purgeExpiredItems };
}
