import Papa from 'papaparse';

import { LINK_BATCH_SIZE } from '@/constants/transfer-limits';
import { getExportedItemKeys } from '@/database/export-repository';
import { getItemSummaries } from '@/database/item-repository';
import type { ItemSummary } from '@/types/item';
import type { SqlConnection } from '@/types/sql';
import { splitIntoChunks } from '@/utils/collections';

import { FORMULA_PATTERN } from '../formats/csv-formulas';
import { formatTagList } from '../formats/tag-list';
import type { ExportOutput } from './export-writer';

const HEADER = ['url', 'title', 'note', 'bucket', 'tags', 'status', 'createdAt', 'dueAt'];

export async function writeCsv(sql: SqlConnection, output: ExportOutput): Promise<void> {
  // Without the BOM, Excel reads the file in a legacy charset.
  await output.appendText(`${Papa.BYTE_ORDER_MARK}${formatRows([HEADER])}`);

  const itemIds = (await getExportedItemKeys(sql)).map(({ id }) => id);
  const batches = splitIntoChunks(itemIds, LINK_BATCH_SIZE);
  for (const [index, batchIds] of batches.entries()) {
    const items = await getItemSummaries(sql, batchIds);
    await output.appendText(formatRows(items.map(getCells)));
    await output.reportProgress((index + 1) / batches.length);
  }
}

function getCells(item: ItemSummary): string[] {
  return [
    item.url,
    item.title,
    item.note,
    item.bucket?.name ?? '',
    formatTagList(item.tagNames),
    item.status,
    item.createdAt,
    item.dueAt ?? '',
  ];
}

function formatRows(rows: string[][]): string {
  const text = Papa.unparse(rows, {
    escapeFormulae: FORMULA_PATTERN,
    // Spreadsheets in many locales also split at these, which could start a cell with a formula.
    quotes: (cell: string) => /[;\t]/.test(cell),
  });
  return `${text}\r\n`;
}
