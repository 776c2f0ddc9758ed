import { ARTICLE_BATCH_SIZE } from '@/constants/transfer-limits';
import { getBuckets } from '@/database/bucket-repository';
import { getAllRuns, getBackupItemTexts, getExportedItemKeys } from '@/database/export-repository';
import { SCHEMA_VERSION } from '@/database/migrations';
import { getSettings } from '@/database/settings-repository';
import { getTagSummaries } from '@/database/tag-repository';
import type { SqlConnection } from '@/types/sql';
import { splitIntoChunks } from '@/utils/collections';

import type { ExportOutput } from './export-writer';

/** Writes one item a line, after the sections that a restore needs before the first item. */
export async function writeBackup(sql: SqlConnection, output: ExportOutput): Promise<void> {
  const header = {
    schemaVersion: SCHEMA_VERSION,
    settings: await getSettings(sql),
    buckets: await getBuckets(sql),
    tags: (await getTagSummaries(sql)).map(({ id, name }) => ({ id, name })),
  };
  const members = Object.entries(header).map(
    ([name, value]) => `"${name}":${JSON.stringify(value)},\n`,
  );
  await output.appendText(`{${members.join('')}"items":[\n`);

  const itemIds = (await getExportedItemKeys(sql)).map(({ id }) => id);
  const batches = splitIntoChunks(itemIds, ARTICLE_BATCH_SIZE);
  for (const [index, batchIds] of batches.entries()) {
    const itemTexts = await getBackupItemTexts(sql, batchIds);
    await output.appendText(`${index > 0 ? ',\n' : ''}${itemTexts.join(',\n')}`);
    await output.reportProgress((index + 1) / batches.length);
  }

  const runTexts = (await getAllRuns(sql)).map((run) => JSON.stringify(run));
  await output.appendText(`\n],\n"digestRuns":[\n${runTexts.join(',\n')}\n]}\n`);
}
