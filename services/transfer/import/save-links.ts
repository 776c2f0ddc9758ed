import { LINK_BATCH_SIZE } from '@/constants/transfer-limits';
import { getBuckets } from '@/database/bucket-repository';
import { deferPreviews, getStoredValues, runBulkWrite } from '@/database/import-repository';
import { insertItems } from '@/database/item-repository';
import type { Item } from '@/types/item';
import type { SqlConnection } from '@/types/sql';
import type { SourceLink } from '@/types/transfer';
import { removeDuplicates, splitIntoChunks } from '@/utils/collections';
import { UserError } from '@/utils/user-error';

import { getDefaultBucketStyle } from '../../buckets/bucket-fields';
import { buildItem } from '../../items/build-item';
import type { Link } from '../../links/parse-link';
import type { ServiceContext } from '../../service-context';
import { findOrCreateTags } from '../../tags/tag-names';
import { normalizeLineEndings } from '../formats/byte-source';
import { createDateParser } from '../formats/parse-dates';
import { type ReportProgress, scaleProgress } from '../progress';
import type { ImportReport } from './import-report';
import { createFieldParser } from './imported-fields';
import { mergeBuckets } from './merge-labels';

interface NewLink {
  link: Link;
  source: SourceLink;
  createdAt: Date;
}

/** Adds the links of another app's file that are not saved yet, in one transaction. */
export function saveLinks(
  { database, clock, generateId }: ServiceContext,
  sourceLinks: SourceLink[],
  reportProgress: ReportProgress,
  report: ImportReport,
): Promise<void> {
  const now = clock.getNow();
  const fields = createFieldParser(report);
  const dateTexts = sourceLinks.map((source) => source.dateText);
  const parseDate = createDateParser(dateTexts, now);

  function getCreationTime({ dateText, url }: SourceLink): Date {
    const date = parseDate(dateText);
    if (date instanceof Date) return date;
    if (date === 'unreadable') report.recordAdjustment('unreadableDate', `${dateText} (${url})`);
    if (date === 'ambiguous') report.recordAdjustment('ambiguousDate', `${dateText} (${url})`);
    return now;
  }

  /** Of several entries for one link, the first in the file is kept. */
  async function findNewLinks(sql: SqlConnection, reportPhase: ReportProgress) {
    const newLinks = new Map<string, NewLink>();
    const batches = splitIntoChunks(sourceLinks, LINK_BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      const entries = batch.flatMap((source) => {
        const link = fields.parseUrl(source.url, source.title);
        return link ? { link, source } : [];
      });
      const keys = entries.map(({ link }) => link.duplicateKey);
      const savedKeys = await getStoredValues(sql, 'duplicateKey', keys);
      for (const { link, source } of entries) {
        const key = link.duplicateKey;
        if (savedKeys.has(key) || newLinks.has(key)) report.counts.duplicateCount += 1;
        else newLinks.set(key, { link, source, createdAt: getCreationTime(source) });
      }
      await reportPhase((index + 1) / batches.length);
    }
    return [...newLinks.values()];
  }

  /** Returns the bucket id for each name as the file spells it. */
  async function findOrCreateBuckets(sql: SqlConnection, newLinks: NewLink[]) {
    const names = removeDuplicates(newLinks.map(({ source }) => source.bucketName)).filter(Boolean);
    const localCount = (await getBuckets(sql)).length;
    const buckets = names.map((name, index) => ({
      ...getDefaultBucketStyle(localCount + index),
      id: generateId(),
      name: fields.parseBucketName(name),
      sortIndex: index,
      createdAt: now.toISOString(),
    }));
    const localIds = await mergeBuckets(sql, buckets);
    return new Map(buckets.map(({ id }, index) => [names[index], localIds.get(id)]));
  }

  /** Without a reminder and with `lastActedAt` set, old links flood neither digest nor review. */
  function buildImportedItem({ link, source, createdAt }: NewLink): Item {
    // Pocket repeats the URL as the title, which would keep the page's own title out.
    const title = source.title.trim() === link.url ? '' : fields.parseTitle(source.title);
    return buildItem(generateId(), link, createdAt, {
      ...(title === '' ? {} : { title }),
      ...(source.isArchived ? { status: 'archived', archivedAt: createdAt.toISOString() } : {}),
      note: fields.parseNote(normalizeLineEndings(source.note), link),
      lastActedAt: now.toISOString(),
      updatedAt: now.toISOString(),
    });
  }

  async function insertBatch(
    sql: SqlConnection,
    batch: NewLink[],
    bucketIds: Map<string | undefined, string | undefined>,
  ): Promise<void> {
    const tagNameLists = batch.map(({ link, source }) =>
      fields.limitTags(source.tagNames.map(fields.parseTagName), link),
    );
    const tagNames = removeDuplicates(tagNameLists.flat());
    const tagIds = await findOrCreateTags(sql, tagNames, generateId);
    const tagIdsByName = new Map(tagNames.map((name, index) => [name, tagIds[index]]));
    const items = batch.map((newLink, index) => ({
      ...buildImportedItem(newLink),
      bucketId: bucketIds.get(newLink.source.bucketName) ?? null,
      tagIds: (tagNameLists[index] ?? []).flatMap((name) => tagIdsByName.get(name) ?? []),
    }));
    await insertItems(sql, items);
    const itemIds = items.map(({ id }) => id);
    await deferPreviews(sql, itemIds);
  }

  return database.runTransaction(async (sql) => {
    const newLinks = await findNewLinks(sql, scaleProgress(reportProgress, 0, 0.15));
    if (newLinks.length + report.counts.duplicateCount === 0) {
      throw new UserError(
        'No web links were found in this file. Choose an export from a browser or a read-later app, or a list of links that start with https://.',
      );
    }
    const bucketIds = await findOrCreateBuckets(sql, newLinks);

    // Search ranks by insertion order.
    newLinks.sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime());
    const batches = splitIntoChunks(newLinks, LINK_BATCH_SIZE);
    await runBulkWrite(sql, async () => {
      for (const [index, batch] of batches.entries()) {
        await insertBatch(sql, batch, bucketIds);
        await reportProgress(0.15 + (0.85 * (index + 1)) / batches.length);
      }
    });
    report.counts.addedCount = newLinks.length;
  });
}
