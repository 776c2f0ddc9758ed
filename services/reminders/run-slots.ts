import { max } from 'date-fns/max';

import type { RunKind } from '@/types/digest-run';
import { addCalendarDays, DAYS_PER_WEEK, getLocalDate, getLocalInstant } from '@/utils/local-time';

import { type DigestSchedule, getDigestTime, getNextDigestDate } from './digest-times';
import { applyQuietHours } from './quiet-hours';

/** How far events have been processed. */
export interface ReplayCursor extends DigestSchedule {
  lastProcessedAt: Date;
  lastReviewDate: string | null;
}

export interface RunSlot {
  kind: RunKind;
  localDate: string;
  runAt: Date;
}

/** Also the id of the run's notification. */
export function getRunId(kind: RunKind, localDate: string): string {
  return `${kind}:${localDate}`;
}

/** Returns the unprocessed digests and reviews up to `until`. On a tie the digest is first. */
export function listRunSlots(cursor: ReplayCursor, until: Date): RunSlot[] {
  return [...listDigestSlots(cursor, until), ...listReviewSlots(cursor, until)].sort(
    (a, b) => a.runAt.getTime() - b.runAt.getTime(),
  );
}

/** A date whose digest time has passed without a run, as after a time change, runs at once. */
export function getDigestRunTime(localDate: string, cursor: ReplayCursor): Date {
  return max([getDigestTime(localDate, cursor.settings), cursor.lastProcessedAt]);
}

function listDigestSlots(cursor: ReplayCursor, until: Date): RunSlot[] {
  const slots: RunSlot[] = [];
  if (!cursor.settings.digestEnabled) return slots;

  let localDate = getNextDigestDate(cursor.lastProcessedAt, cursor);
  let runAt = getDigestRunTime(localDate, cursor);
  while (runAt <= until) {
    slots.push({ kind: 'daily', localDate, runAt });
    localDate = addCalendarDays(localDate, 1);
    runAt = getDigestRunTime(localDate, cursor);
  }
  return slots;
}

function listReviewSlots(cursor: ReplayCursor, until: Date): RunSlot[] {
  const { settings, lastProcessedAt, lastReviewDate } = cursor;
  const slots: RunSlot[] = [];
  if (!settings.weeklyEnabled) return slots;

  // Starts at the latest past review day, whose review quiet hours may have moved to today.
  const daysSinceReviewDay =
    (lastProcessedAt.getDay() - settings.weeklyDay + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  let localDate = addCalendarDays(getLocalDate(lastProcessedAt), -daysSinceReviewDay);
  const lastDate = getLocalDate(until);
  while (localDate <= lastDate) {
    const runAt = applyQuietHours(getLocalInstant(localDate, settings.weeklyTime), settings);
    const isUnprocessed = runAt > lastProcessedAt && localDate > (lastReviewDate ?? '');
    if (isUnprocessed && runAt <= until) slots.push({ kind: 'weekly', localDate, runAt });
    localDate = addCalendarDays(localDate, DAYS_PER_WEEK);
  }
  return slots;
}
