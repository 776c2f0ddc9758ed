import { REVIEW_ROUND_SIZE } from '@/constants/limits';
import type { DigestRun } from '@/types/digest-run';
import type { ReminderItem } from '@/types/item';
import { insertSorted } from '@/utils/collections';

import {
  compareByAge,
  compareByDigestOrder,
  isAwaitingAction,
  isDueForDigest,
  isInDigestQueue,
} from './digest-rules';
import { type DigestSchedule, getDueFields, getInitialDueAt } from './digest-times';
import { applyQuietHours } from './quiet-hours';
import { getReviewCriteria, isDueForReview } from './review-rules';
import { getRunId, type RunSlot } from './run-slots';

export interface ReminderState extends DigestSchedule {
  /** The unprocessed digests and reviews, in time order. */
  slots: RunSlot[];
  /** At least the items that the events can affect. */
  items: ReminderItem[];
  /** The items of the latest daily run. */
  surfacedItemIds: string[];
}

export interface ReplayResult {
  changedItems: ReminderItem[];
  runs: DigestRun[];
}

/** Processes the runs of `state`, and every snooze expiry and reminder up to `now`, in order. */
export function processElapsedEvents(state: ReminderState, now: Date): ReplayResult {
  const { settings } = state;
  const items = state.items.map((item) => ({ ...item })).sort(compareByAge);
  const changedItems = new Set<ReminderItem>();
  const runs: DigestRun[] = [];
  let { lastDigestDate } = state;
  const timerItems = items.filter(hasTimer);
  let surfacedItems = items.filter(
    (item) => state.surfacedItemIds.includes(item.id) && isAwaitingAction(item),
  );
  /** The other active digest items, in digest order. */
  const queue = items
    .filter((item) => isInDigestQueue(item) && !surfacedItems.includes(item))
    .sort(compareByDigestOrder);

  function updateItem(item: ReminderItem, patch: Partial<ReminderItem>): void {
    changedItems.add(Object.assign(item, patch));
  }

  function requeueItem(item: ReminderItem, patch: Partial<ReminderItem>): void {
    updateItem(item, patch);
    if (isInDigestQueue(item)) insertSorted(queue, item, compareByDigestOrder);
  }

  // Timers do not affect each other, so only their order relative to the runs matters.
  function processTimers(until: Date): void {
    const untilInstant = until.toISOString();
    for (const item of timerItems) {
      if (!hasTimer(item) || item.dueAt === null || item.dueAt > untilInstant) continue;
      const patch = getTimerPatch(item, new Date(item.dueAt), until, { settings, lastDigestDate });
      if (patch) requeueItem(item, patch);
    }
  }

  function processDigest(slot: RunSlot): void {
    const dueFields = getDueFields(slot.runAt);
    for (const item of surfacedItems) {
      requeueItem(item, { ignoredCount: item.ignoredCount + 1, ...dueFields });
    }
    const runAt = slot.runAt.toISOString();
    surfacedItems = queue
      .slice(0, settings.digestMax)
      .filter((item) => isDueForDigest(item, runAt));
    queue.splice(0, surfacedItems.length);
    for (const item of surfacedItems) {
      updateItem(item, { lastSurfacedAt: runAt, reminderElapsedAt: null });
    }
    runs.push(buildRun(slot, surfacedItems));
    lastDigestDate = slot.localDate;
  }

  function processReview(slot: RunSlot): void {
    const criteria = getReviewCriteria(slot.runAt);
    const dueItems = items.filter((item) => isDueForReview(item, criteria));
    if (dueItems.length > 0) runs.push(buildRun(slot, dueItems.slice(0, REVIEW_ROUND_SIZE)));
  }

  for (const slot of state.slots) {
    processTimers(slot.runAt);
    if (slot.kind === 'daily') processDigest(slot);
    else processReview(slot);
  }
  processTimers(now);
  return { changedItems: [...changedItems], runs };
}

function hasTimer(item: ReminderItem): boolean {
  return item.status === 'snoozed' || item.reminderMode === 'custom';
}

/** A snooze ends at `dueAt`, but quiet hours can hold its reminder back past `until`. */
function getTimerPatch(
  item: ReminderItem,
  dueAt: Date,
  until: Date,
  schedule: DigestSchedule,
): Partial<ReminderItem> | null {
  const deliveredAt = applyQuietHours(dueAt, schedule.settings);
  if (item.reminderMode === 'custom' && deliveredAt <= until) {
    return {
      status: 'active',
      reminderMode: 'digest',
      reminderElapsedAt: deliveredAt.toISOString(),
      ...getDueFields(getInitialDueAt(deliveredAt, schedule)),
    };
  }
  return item.status === 'snoozed' ? { status: 'active', reminderElapsedAt: item.dueAt } : null;
}

function buildRun({ kind, localDate, runAt }: RunSlot, items: ReminderItem[]): DigestRun {
  return {
    id: getRunId(kind, localDate),
    kind,
    localDate,
    runAt: runAt.toISOString(),
    itemIds: items.map((item) => item.id),
    skippedItemIds: [],
  };
}
