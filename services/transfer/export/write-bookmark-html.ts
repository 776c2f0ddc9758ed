import { getUnixTime } from 'date-fns/getUnixTime';

import { LINK_BATCH_SIZE } from '@/constants/transfer-limits';
import { getBuckets } from '@/database/bucket-repository';
import { getExportedItemKeys } from '@/database/export-repository';
import { getItemSummaries } from '@/database/item-repository';
import type { ItemSummary } from '@/types/item';
import type { SqlConnection } from '@/types/sql';
import { splitIntoChunks } from '@/utils/collections';

import { formatTagList } from '../formats/tag-list';
import type { ExportOutput } from './export-writer';

const PREAMBLE = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>
`;
const LIST_START = '<DL><p>\n';
const LIST_END = '</DL><p>\n';

/** The references that every browser's bookmark importer decodes. */
const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Writes the Netscape bookmark format, with one folder for each bucket. */
export async function writeBookmarkHtml(sql: SqlConnection, output: ExportOutput): Promise<void> {
  const itemKeys = await getExportedItemKeys(sql);
  let writtenCount = 0;

  async function writeItems(bucketId: string | null): Promise<void> {
    const itemIds = itemKeys.filter((key) => key.bucketId === bucketId).map(({ id }) => id);
    for (const batchIds of splitIntoChunks(itemIds, LINK_BATCH_SIZE)) {
      const items = await getItemSummaries(sql, batchIds);
      await output.appendText(items.map(formatBookmark).join(''));
      writtenCount += items.length;
      await output.reportProgress(writtenCount / itemKeys.length);
    }
  }

  await output.appendText(`${PREAMBLE}${LIST_START}`);
  for (const { id, name, createdAt } of await getBuckets(sql)) {
    const attributes = `ADD_DATE="${getUnixTime(createdAt)}" BUCKET="true"`;
    await output.appendText(`<DT><H3 ${attributes}>${escapeHtml(name)}</H3>\n${LIST_START}`);
    await writeItems(id);
    await output.appendText(LIST_END);
  }
  await writeItems(null);
  await output.appendText(LIST_END);
}

function formatBookmark(item: ItemSummary): string {
  const attributes = [
    `HREF="${escapeHtml(item.url)}"`,
    `ADD_DATE="${getUnixTime(item.createdAt)}"`,
    `LAST_MODIFIED="${getUnixTime(item.updatedAt)}"`,
    ...(item.tagNames.length > 0 ? [`TAGS="${escapeHtml(formatTagList(item.tagNames))}"`] : []),
    ...(item.status === 'archived' ? ['ARCHIVED="true"'] : []),
  ];
  const note = item.note === '' ? '' : `<DD>${escapeHtml(item.note)}\n`;
  return `<DT><A ${attributes.join(' ')}>${escapeHtml(item.title)}</A>\n${note}`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => ESCAPES[character] ?? character);
}
