import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';

import { deleteRunsAfter, getLatestRunDate, insertRuns } from '@/database/digest-run-repository';
import {
  remapFutureDueTimes,
  resetDigestQueue,
  updateReminderItems,
} from '@/database/reminder-repository';
import { getDeviceState, getSettings, saveDeviceState } from '@/database/settings-repository';
import type { Clock } from '@/types/device';
import type { Settings } from '@/types/settings';
import type { SqlConnection } from '@/types/sql';

import { getDueFields, getNextDigestDate, getNextDigestTime } from './digest-times';
import { loadReplayState } from './load-reminder-state';
import { processElapsedEvents } from './process-elapsed-events';
import { getDigestRunTime, type ReplayCursor } from './run-slots';

const MAX_CLOCK_SETBACK_HOURS = 24;

/** The schedule once every event up to `now` is stored. */
export interface CurrentSchedule extends ReplayCursor {
  now: Date;
  hasChanges: boolean;
}

/** Stores the effects of all elapsed events. Call it in a transaction, before reminder changes. */
export async function applyElapsedEvents(
  sql: SqlConnection,
  clock: Clock,
): Promise<CurrentSchedule> {
  const now = clock.getNow();
  const settings = await getSettings(sql);
  const deviceState = await getDeviceState(sql);
  const storedTime = new Date(deviceState.lastProcessedAt ?? now);

  const isClockSetBack = storedTime > addHours(now, MAX_CLOCK_SETBACK_HOURS);
  if (isClockSetBack) await discardFutureEvents(sql, settings, now);
  const cursor = await loadCursor(sql, settings, isClockSetBack ? now : storedTime);

  const digestTimeKey = getDigestTimeKey(settings, clock.getTimeZone());
  const hasDigestTimeChanged = digestTimeKey !== deviceState.digestTimeKey;
  if (hasDigestTimeChanged) await moveToCurrentDigestTime(sql, cursor);

  const state = await loadReplayState(sql, cursor, now);
  const { changedItems, runs } = processElapsedEvents(state, now);
  await updateReminderItems(sql, state.items, changedItems);
  await insertRuns(sql, runs);

  const lastProcessedAt = max([cursor.lastProcessedAt, now]);
  await saveDeviceState(sql, { lastProcessedAt: lastProcessedAt.toISOString(), digestTimeKey });
  return {
    ...(runs.length > 0 ? await loadCursor(sql, settings, now) : cursor),
    lastProcessedAt,
    now,
    hasChanges: isClockSetBack || hasDigestTimeChanged || changedItems.length + runs.length > 0,
  };
}

async function loadCursor(
  sql: SqlConnection,
  settings: Settings,
  lastProcessedAt: Date,
): Promise<ReplayCursor> {
  return {
    settings,
    lastProcessedAt,
    lastDigestDate: await getLatestRunDate(sql, 'daily'),
    lastReviewDate: await getLatestRunDate(sql, 'weekly'),
  };
}

function getDigestTimeKey(
  { digestTime, quietStart, quietEnd }: Settings,
  timeZone: string,
): string {
  return [timeZone, digestTime, quietStart, quietEnd].join(' ');
}

async function discardFutureEvents(
  sql: SqlConnection,
  settings: Settings,
  now: Date,
): Promise<void> {
  await deleteRunsAfter(sql, now.toISOString());
  const nextDigestTime = getNextDigestTime(now, await loadCursor(sql, settings, now));
  await resetDigestQueue(sql, getDueFields(nextDigestTime), now.toISOString());
}

/** Each future digest item keeps its local date, but is never due before the next run. */
function moveToCurrentDigestTime(sql: SqlConnection, cursor: ReplayCursor): Promise<void> {
  const nextDigestDate = getNextDigestDate(cursor.lastProcessedAt, cursor);
  return remapFutureDueTimes(sql, cursor.lastProcessedAt.toISOString(), (dueLocalDate) => {
    const localDate = dueLocalDate > nextDigestDate ? dueLocalDate : nextDigestDate;
    return getDueFields(getDigestRunTime(localDate, cursor));
  });
}
