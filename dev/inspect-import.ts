import { readFile } from 'node:fs/promises';

import { getExportedItemKeys } from '@/database/export-repository';
import { getItemSummaries } from '@/database/item-repository';
import type { Services } from '@/services/create-services';
import { createFakeFile } from '@/test/fakes/fake-file-transfer';

export async function inspectImport({ transfer, database }: Services, filePath: string) {
  const result = await transfer.importFile(createFakeFile(await readFile(filePath)));
  const items = await database.runQuery(async (sql) => {
    const itemIds = (await getExportedItemKeys(sql)).map(({ id }) => id);
    return getItemSummaries(sql, itemIds);
  });
  return {
    items: items.map(({ url, title, note, bucket, tagNames, status, createdAt }) => ({
      url,
      title,
      note,
      bucket: bucket?.name ?? null,
      tags: tagNames,
      status,
      createdAt,
    })),
    duplicateCount: result.duplicateCount,
    skippedCount: result.skippedCount,
    adjusted: result.adjusted.map(({ reason, count }) => ({ reason, count })),
  };
}
