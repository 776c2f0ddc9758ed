import { insertRuns } from '@/database/digest-run-repository';
import { deleteEmptyRuns, getStoredValues } from '@/database/import-repository';
import type { SqlConnection } from '@/types/sql';
import { removeDuplicates } from '@/utils/collections';
import { getLocalDate } from '@/utils/local-time';

import { getRunId } from '../../reminders/run-slots';
import type { BackupRun } from './backup-schema';

/**
 * Adds past runs as history. No digest runs on or before the date of a stored run, so a future run
 * is dropped, and so is today's unless the library was empty. A local run with items is kept.
 */
export async function mergeRuns(
  sql: SqlConnection,
  records: BackupRun[],
  now: Date,
  wasLibraryEmpty: boolean,
): Promise<void> {
  const today = getLocalDate(now);
  const pastRecords = records.filter(
    ({ runAt, localDate }) =>
      new Date(runAt) <= now && (localDate < today || (localDate === today && wasLibraryEmpty)),
  );
  const recordsById = new Map(pastRecords.map((run) => [getRunId(run.kind, run.localDate), run]));
  const runIds = [...recordsById.keys()];

  await deleteEmptyRuns(sql, runIds);
  const localRunIds = await getStoredValues(sql, 'runId', runIds);
  const referencedIds = removeDuplicates(pastRecords.flatMap((run) => run.itemIds));
  const storedItemIds = await getStoredValues(sql, 'itemId', referencedIds);
  const runs = [...recordsById]
    .filter(([id]) => !localRunIds.has(id))
    .map(([id, run]) => ({
      ...run,
      id,
      itemIds: removeDuplicates(run.itemIds).filter((itemId) => storedItemIds.has(itemId)),
    }));
  await insertRuns(sql, runs);
}
