import { REVIEW_ROUND_SIZE } from '@/constants/limits';
import type { DigestRun } from '@/types/digest-run';
import type { ReminderItem } from '@/types/item';

import {
  compareByAge,
  compareByDigestOrder,
  isAwaitingAction,
  isDueForDigest,
} from './digest-rules';
import { type DigestSchedule, getDueFields, getInitialDueAt } from './digest-times';
import { applyQuietHours } from './quiet-hours';
import { getReviewCriteria, isDueForReview } from './review-rules';
import { listRunSlots, type ReplayCursor, type RunSlot } from './run-slots';

export interface ReminderState {
  cursor: ReplayCursor;
  /** At least the items that the events can affect. */
  items: ReminderItem[];
  /** The items of the latest daily run. */
  surfacedItemIds: string[];
}

export interface ReplayResult {
  /** In the order of `ReminderState.items`. An unaffected item keeps its identity. */
  items: ReminderItem[];
  runs: DigestRun[];
}

/** Processes every snooze expiry, reminder, digest and review up to `now`, in time order. */
export function processElapsedEvents(state: ReminderState, now: Date): ReplayResult {
  const { settings } = state.cursor;
  const items = new Map(state.items.map((item) => [item.id, item]));
  const runs: DigestRun[] = [];
  let { lastDigestDate } = state.cursor;
  let { surfacedItemIds } = state;

  function updateItem(item: ReminderItem, patch: Partial<ReminderItem>): void {
    items.set(item.id, { ...item, ...patch });
  }

  // Timers do not affect each other, so only their order relative to the runs matters.
  function processTimers(until: Date): void {
    const untilInstant = until.toISOString();
    for (const item of items.values()) {
      const hasTimer = item.status === 'snoozed' || item.reminderMode === 'custom';
      if (!hasTimer || item.dueAt === null || item.dueAt > untilInstant) continue;
      const patch = getTimerPatch(item, new Date(item.dueAt), until, { settings, lastDigestDate });
      if (patch) updateItem(item, patch);
    }
  }

  function processDigest(slot: RunSlot): void {
    for (const itemId of surfacedItemIds) {
      const item = items.get(itemId);
      if (!item || !isAwaitingAction(item)) continue;
      updateItem(item, { ignoredCount: item.ignoredCount + 1, ...getDueFields(slot.runAt) });
    }
    const runAt = slot.runAt.toISOString();
    const selectedItems = [...items.values()]
      .filter((item) => isDueForDigest(item, runAt))
      .sort(compareByDigestOrder)
      .slice(0, settings.digestMax);
    for (const item of selectedItems) {
      updateItem(item, { lastSurfacedAt: runAt, reminderElapsedAt: null });
    }
    const run = buildRun(slot, selectedItems);
    runs.push(run);
    surfacedItemIds = run.itemIds;
    lastDigestDate = run.localDate;
  }

  function processReview(slot: RunSlot): void {
    const criteria = getReviewCriteria(slot.runAt);
    const reviewItems = [...items.values()]
      .filter((item) => isDueForReview(item, criteria))
      .sort(compareByAge)
      .slice(0, REVIEW_ROUND_SIZE);
    if (reviewItems.length > 0) runs.push(buildRun(slot, reviewItems));
  }

  for (const slot of listRunSlots(state.cursor, now)) {
    processTimers(slot.runAt);
    if (slot.kind === 'daily') processDigest(slot);
    else processReview(slot);
  }
  processTimers(now);
  return { items: [...items.values()], runs };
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
    id: `${kind}:${localDate}`,
    kind,
    localDate,
    runAt: runAt.toISOString(),
    itemIds: items.map((item) => item.id),
    skippedItemIds: [],
  };
}
