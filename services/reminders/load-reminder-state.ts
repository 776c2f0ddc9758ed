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
import { getReviewCriteria } from './review-rules';
import { listRunSlots, type ReplayCursor } from './run-slots';

/**
 * Loads only the items that events up to `until` can affect, so that the cost depends on the
 * number of runs and not on the size of the library. Replay must expire every timer, whereas a
 * projection needs no more timers than its digests can hold.
 */
export async function loadReminderState(
  sql: SqlConnection,
  cursor: ReplayCursor,
  until: Date,
  purpose: 'replay' | 'projection',
): Promise<ReminderState> {
  const untilInstant = until.toISOString();
  const slots = listRunSlots(cursor, until);
  const digestCount = slots.filter((slot) => slot.kind === 'daily').length;
  const digestCapacity = digestCount * cursor.settings.digestMax;

  const timerLimit = purpose === 'replay' ? Number.MAX_SAFE_INTEGER : digestCapacity;
  const timerIds = await getTimerItemIds(sql, untilInstant, timerLimit);
  if (slots.length === 0) {
    return { cursor, items: await getReminderItems(sql, timerIds), surfacedItemIds: [] };
  }

  const surfacedItemIds = (await getLatestRun(sql, 'daily'))?.itemIds ?? [];
  const queueLimit = digestCapacity + surfacedItemIds.length;
  const itemIds = [
    ...timerIds,
    ...surfacedItemIds,
    ...(await getDigestQueueIds(sql, untilInstant, queueLimit)),
    ...(await getReviewCandidateIds(sql, getReviewCriteria(until), REVIEW_ROUND_SIZE)),
  ];
  return { cursor, items: await getReminderItems(sql, itemIds), surfacedItemIds };
}
