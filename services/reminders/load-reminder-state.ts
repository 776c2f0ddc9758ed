import { REVIEW_ROUND_SIZE } from '@/constants/limits';
import { getLatestRun } from '@/database/digest-run-repository';
import {
  getDigestQueueIds,
  getReminderItems,
  getTimerItemIds,
} from '@/database/reminder-repository';
import { getReviewCandidateIds } from '@/database/review-repository';
import type { SqlConnection } from '@/types/sql';

import type { ReminderState } from './process-elapsed-events';
import { getReviewCriteria, isDueForReview } from './review-rules';
import { listRunSlots, type ReplayCursor, type RunSlot } from './run-slots';

/** Loads every item that the events up to `until` change, and few others. */
export async function loadReplayState(
  sql: SqlConnection,
  cursor: ReplayCursor,
  until: Date,
): Promise<ReminderState> {
  const slots = listRunSlots(cursor, until);
  const timerIds = await getTimerItemIds(sql, until.toISOString(), Number.MAX_SAFE_INTEGER);
  if (slots.length === 0) {
    return { ...cursor, slots, items: await getReminderItems(sql, timerIds), surfacedItemIds: [] };
  }
  const reviewIds = await getReviewCandidateIds(sql, getReviewCriteria(until), REVIEW_ROUND_SIZE);
  const queueLimit = countDigests(slots) * cursor.settings.digestMax;
  const queue = await loadQueue(sql, until, queueLimit, [...timerIds, ...reviewIds]);
  return { ...cursor, slots, ...queue };
}

/**
 * Loads just enough items to give each digest up to `until` its true count, and to tell which
 * reviews are empty. One digest's worth gives the counts, because unhandled items stay due.
 * Further items matter only until a stored item is certain to be in the review.
 */
export async function loadProjectionState(
  sql: SqlConnection,
  cursor: ReplayCursor,
  until: Date,
): Promise<ReminderState> {
  const slots = listRunSlots(cursor, until);
  const reviewIds = await getReviewCandidateIds(sql, getReviewCriteria(until), 1);
  const reviewItems = await getReminderItems(sql, reviewIds);
  const lastUncertainIndex = slots.findLastIndex(
    ({ kind, runAt }) =>
      kind === 'weekly' &&
      !reviewItems.some((item) => isDueForReview(item, getReviewCriteria(runAt))),
  );
  const digestCount = Math.max(1, countDigests(slots.slice(0, lastUncertainIndex + 1)));
  const limit = digestCount * cursor.settings.digestMax;
  const timerIds = await getTimerItemIds(sql, until.toISOString(), limit);
  return { ...cursor, slots, ...(await loadQueue(sql, until, limit, [...timerIds, ...reviewIds])) };
}

function countDigests(slots: RunSlot[]): number {
  return slots.filter((slot) => slot.kind === 'daily').length;
}

/** Loads the latest run's items, the `limit` items that follow them, and `otherIds`. */
async function loadQueue(sql: SqlConnection, until: Date, limit: number, otherIds: string[]) {
  const surfacedItemIds = (await getLatestRun(sql, 'daily'))?.itemIds ?? [];
  const queueIds = await getDigestQueueIds(
    sql,
    until.toISOString(),
    limit + surfacedItemIds.length,
  );
  const items = await getReminderItems(sql, [...surfacedItemIds, ...queueIds, ...otherIds]);
  return { items, surfacedItemIds };
}
