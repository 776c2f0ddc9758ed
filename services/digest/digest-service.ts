import { MAX_DIGEST_SIZE } from '@/constants/limits';
import {
  getLatestRun,
  getLatestRunDate,
  updateEntrySkipped,
} from '@/database/digest-run-repository';
import { getItemSummaries } from '@/database/item-repository';
import {
  countDigestQueue,
  getCustomReminders,
  getDigestQueueItems,
  getElapsedReminderIds,
} from '@/database/reminder-repository';
import { countReviewItems } from '@/database/review-repository';
import { getSettings } from '@/database/settings-repository';
import type { DigestRun } from '@/types/digest-run';
import type { ItemSummary, UndoAction } from '@/types/item';
import type { SqlConnection } from '@/types/sql';

import { applyElapsedEvents } from '../reminders/apply-elapsed-events';
import { isAwaitingAction } from '../reminders/digest-rules';
import { getReviewCriteria } from '../reminders/review-rules';
import type { ServiceContext } from '../service-context';

const MAX_UPCOMING_REMINDER_COUNT = 10;

export interface Digest {
  /** The latest daily run, or null before the first one and while the digest is off. */
  run: DigestRun | null;
  /** The run's unhandled items or, while the digest is off, the items that are due. */
  pendingItems: ItemSummary[];
  handledItems: ItemSummary[];
  /** Due items that did not fit. */
  waitingCount: number;
  /** "Back now": the most recent of `elapsedCount` items. */
  elapsedItems: ItemSummary[];
  elapsedCount: number;
  upcomingItems: ItemSummary[];
  reviewCount: number;
}

export function createDigestService({ database, clock }: ServiceContext) {
  function getDigest(): Promise<Digest> {
    return database.runQuery(async (sql) => {
      const now = clock.getNow();
      const { digestEnabled } = await getSettings(sql);
      const run = digestEnabled ? await getLatestRun(sql, 'daily') : null;
      const elapsedIds = await getElapsedReminderIds(sql);
      const reminders = await getCustomReminders(sql, MAX_UPCOMING_REMINDER_COUNT);
      const upcomingIds = reminders.map(({ id }) => id).filter((id) => !elapsedIds.includes(id));
      return {
        run,
        ...(run ? await getRunItems(sql, run) : await getDueItems(sql, now)),
        elapsedItems: await getItemSummaries(sql, elapsedIds.slice(0, MAX_DIGEST_SIZE)),
        elapsedCount: elapsedIds.length,
        upcomingItems: await getItemSummaries(sql, upcomingIds),
        reviewCount: await countReviewItems(sql, getReviewCriteria(now)),
      };
    });
  }

  function getLastDigestDate(): Promise<string | null> {
    return database.runQuery((sql) => getLatestRunDate(sql, 'daily'));
  }

  /** Marks the row as handled for this run only; the item still counts as ignored. */
  async function skipItem(runId: string, itemId: string): Promise<UndoAction> {
    await database.runTransaction(async (sql) => {
      await applyElapsedEvents(sql, clock);
      await updateEntrySkipped(sql, runId, itemId, true);
    });
    return () => database.runTransaction((sql) => updateEntrySkipped(sql, runId, itemId, false));
  }

  return { getDigest, getLastDigestDate, skipItem };
}

async function getRunItems(sql: SqlConnection, run: DigestRun) {
  const items = await getItemSummaries(sql, run.itemIds);
  const awaitingItems = items.filter(isAwaitingAction);
  const pendingItems = awaitingItems.filter((item) => !run.skippedItemIds.includes(item.id));
  return {
    pendingItems,
    handledItems: items.filter((item) => !pendingItems.includes(item)),
    waitingCount: (await countDigestQueue(sql, run.runAt)) - awaitingItems.length,
  };
}

async function getDueItems(sql: SqlConnection, now: Date) {
  const queueItems = await getDigestQueueItems(sql, now.toISOString(), MAX_DIGEST_SIZE);
  const dueIds = queueItems.map((item) => item.id);
  const dueItems = await getItemSummaries(sql, dueIds);
  return {
    pendingItems: dueItems.filter((item) => item.reminderElapsedAt === null),
    handledItems: [],
    waitingCount: (await countDigestQueue(sql, now.toISOString())) - dueIds.length,
  };
}
