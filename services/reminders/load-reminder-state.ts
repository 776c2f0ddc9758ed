import { REVIEW_ROUND_SIZE } from '@/constants/limits';
import { getLatestRun } from '@/database/digest-run-repository';
import {
  getDigestQueueItems,
  getReminderItems,
  getTimerItems,
} from '@/database/reminder-repository';
import { getReviewCandidateIds } from '@/database/review-repository';
import type { ReminderItem } from '@/types/item';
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
  const timerItems = await getTimerItems(sql, until.toISOString(), Number.MAX_SAFE_INTEGER);
  if (slots.length === 0) return { ...cursor, slots, items: timerItems, surfacedItemIds: [] };

  const reviewItems = await loadReviewCandidates(sql, until, REVIEW_ROUND_SIZE);
  const queueLimit = countDigests(slots) * cursor.settings.digestMax;
  const queue = await loadQueue(sql, until, queueLimit, [...timerItems, ...reviewItems]);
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
  const reviewItems = await loadReviewCandidates(sql, until, 1);
  const lastUncertainIndex = slots.findLastIndex(
    ({ kind, runAt }) =>
      kind === 'weekly' &&
      !reviewItems.some((item) => isDueForReview(item, getReviewCriteria(runAt))),
  );
  const digestCount = Math.max(1, countDigests(slots.slice(0, lastUncertainIndex + 1)));
  const limit = digestCount * cursor.settings.digestMax;
  const timerItems = await getTimerItems(sql, until.toISOString(), limit);
  const queue = await loadQueue(sql, until, limit, [...timerItems, ...reviewItems]);
  return { ...cursor, slots, ...queue };
}

function countDigests(slots: RunSlot[]): number {
  return slots.filter((slot) => slot.kind === 'daily').length;
}

async function loadReviewCandidates(sql: SqlConnection, until: Date, limit: number) {
  return getReminderItems(sql, await getReviewCandidateIds(sql, getReviewCriteria(until), limit));
}

/** Returns the latest run's items, the `limit` items that follow them and `otherItems`, once each. */
async function loadQueue(
  sql: SqlConnection,
  until: Date,
  limit: number,
  otherItems: ReminderItem[],
) {
  const surfacedItemIds = (await getLatestRun(sql, 'daily'))?.itemIds ?? [];
  const items = [
    ...(await getReminderItems(sql, surfacedItemIds)),
    ...(await getDigestQueueItems(sql, until.toISOString(), limit + surfacedItemIds.length)),
    ...otherItems,
  ];
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return { items: [...itemsById.values()], surfacedItemIds };
}
