import { deleteEmptyRuns, isLibraryEmpty, runBulkWrite } from '@/database/import-repository';
import { SCHEMA_VERSION } from '@/database/migrations';
import { saveDeviceState, saveSettings } from '@/database/settings-repository';
import { getKeys } from '@/utils/collections';
import { formatNumber } from '@/utils/text';
import { UserError } from '@/utils/user-error';

import { applyElapsedEvents } from '../../reminders/apply-elapsed-events';
import type { ServiceContext } from '../../service-context';
import type { TextSource } from '../formats/byte-source';
import { streamJson } from '../formats/stream-json';
import type { ImportReport } from '../import/import-report';
import { createFieldParser } from '../import/imported-fields';
import { mergeBuckets, mergeTags } from '../import/merge-labels';
import { type ReportProgress, scaleProgress } from '../progress';
import {
  backupBodySchema,
  backupHeaderSchema,
  backupItemSchema,
  parseBackupValue,
} from './backup-schema';
import { buildRestoredEntry } from './build-restored-entry';
import { mergeEntries } from './merge-entries';
import { mergeRuns } from './merge-runs';

/** Merges this app's own JSON into the library, in one transaction and one chunk at a time. */
export async function restoreBackup(
  { database, clock }: ServiceContext,
  source: TextSource,
  reportProgress: ReportProgress,
  report: ImportReport,
): Promise<void> {
  const header = await readHeader(source, scaleProgress(reportProgress, 0, 0));
  const fields = createFieldParser(report);
  const buckets = header.buckets.map((row) => ({ ...row, name: fields.parseBucketName(row.name) }));
  const tags = header.tags.map((row) => ({ ...row, name: fields.parseTagName(row.name) }));

  await database.runTransaction(async (sql) => {
    const wasLibraryEmpty = await isLibraryEmpty(sql);
    if (wasLibraryEmpty) {
      // A run recorded under the previous settings would use up today's digest.
      await applyElapsedEvents(sql, clock);
      await deleteEmptyRuns(sql);
      await saveSettings(sql, header.settings);
    }
    // The schedule is current before the items arrive, so their history is not replayed.
    const schedule = await applyElapsedEvents(sql, clock);
    const bucketIds = await mergeBuckets(sql, buckets);
    const tagIds = await mergeTags(sql, tags);

    let itemCount = 0;
    function parseEntry(element: unknown) {
      itemCount += 1;
      const location = ` of link ${formatNumber(itemCount)}`;
      const record = parseBackupValue(backupItemSchema, element, location);
      return buildRestoredEntry(record, { fields, bucketIds, tagIds, schedule }) ?? [];
    }
    const members = await runBulkWrite(sql, () =>
      streamJson(source, reportProgress, {
        arrayKey: 'items',
        onElements: (elements) => mergeEntries(sql, elements.flatMap(parseEntry), report),
      }),
    );
    const { digestRuns } = parseBackupValue(backupBodySchema, members);
    await mergeRuns(sql, digestRuns, schedule.now, wasLibraryEmpty);

    // Moves future digest items to this device's digest time, and past reminders to "Back now".
    await saveDeviceState(sql, { digestTimeKey: null });
    await applyElapsedEvents(sql, clock);
  });
}

/** Stops after the first chunk of an export, but reads on if a tool has reordered the keys. */
async function readHeader(source: TextSource, reportProgress: ReportProgress) {
  const headerKeys = getKeys(backupHeaderSchema.shape);
  const members = await streamJson(source, reportProgress, {
    arrayKey: 'items',
    onElements: () => undefined,
    isFinished: (read) => isNewerVersion(read) || headerKeys.every((key) => key in read),
  });
  if (isNewerVersion(members)) {
    throw new UserError('This backup was made by a newer Morrowmark. Update the app to import it.');
  }
  if (!('schemaVersion' in members)) {
    throw new UserError(
      'This JSON file isn’t a Morrowmark backup or a Pinboard export. Export your links as HTML or CSV instead.',
    );
  }
  return parseBackupValue(backupHeaderSchema, members);
}

function isNewerVersion({ schemaVersion }: Record<string, unknown>): boolean {
  return typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION;
}
