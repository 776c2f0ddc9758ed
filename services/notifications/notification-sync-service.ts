import { min } from 'date-fns/min';

import {
  getCustomReminders,
  getElapsedReminderIds,
  getNextTimerDueAt,
} from '@/database/reminder-repository';
import type { SqlConnection } from '@/types/sql';
import { coalesceCalls } from '@/utils/async';
import type { Unsubscribe } from '@/utils/event-emitter';
import { addCalendarDays, getLocalDate, getLocalInstant } from '@/utils/local-time';

import { applyElapsedEvents, type CurrentSchedule } from '../reminders/apply-elapsed-events';
import { loadProjectionState } from '../reminders/load-reminder-state';
import { applyQuietHours } from '../reminders/quiet-hours';
import { getRunId, listRunSlots } from '../reminders/run-slots';
import type { ServiceContext } from '../service-context';
import { getItemNotificationId } from './notification-ids';
import { createNotificationWriter } from './notification-writer';
import { getPlanningHorizon, planNotifications } from './plan-notifications';

export type NotificationSyncService = ReturnType<typeof createNotificationSyncService>;

export function createNotificationSyncService(context: ServiceContext) {
  const { database, clock, notifier, logError } = context;
  const writer = createNotificationWriter(context);
  let cancelTimer: Unsubscribe | null = null;

  async function loadPlan(sql: SqlConnection) {
    const schedule = await applyElapsedEvents(sql, clock);
    const horizon = getPlanningHorizon(schedule.now);
    const state = await loadProjectionState(sql, schedule, horizon);
    const reminders = await getCustomReminders(sql, notifier.pendingLimit + 1);
    return {
      hasChanges: schedule.hasChanges,
      notifications: planNotifications(state, reminders, schedule.now, notifier.pendingLimit),
      elapsedIds: await getElapsedNotificationIds(sql, schedule),
      nextEventTime: await getNextEventTime(sql, schedule),
    };
  }

  /** Processes elapsed events and schedules ahead. Never rejects: the next call repairs. */
  const syncNotifications = coalesceCalls(async () => {
    try {
      const plan = await database.runSilentTransaction(loadPlan);
      if (plan.hasChanges) database.emitChange();
      cancelTimer?.();
      cancelTimer = clock.setTimer(plan.nextEventTime, database.emitChange);
      await writer.writePlan(plan.notifications, plan.elapsedIds);
    } catch (error) {
      logError(error);
    }
  });

  /** As `syncNotifications`, but also replaces unchanged entries, such as inexact alarms. */
  function rebuildNotifications(): Promise<void> {
    writer.clearCache();
    return syncNotifications();
  }

  return { syncNotifications, rebuildNotifications };
}

/** Returns the notification ids of the latest digest and review, and of "Back now" items. */
async function getElapsedNotificationIds(
  sql: SqlConnection,
  { lastDigestDate, lastReviewDate }: CurrentSchedule,
): Promise<Set<string>> {
  const ids = new Set((await getElapsedReminderIds(sql)).map(getItemNotificationId));
  if (lastDigestDate) ids.add(getRunId('daily', lastDigestDate));
  if (lastReviewDate) ids.add(getRunId('weekly', lastReviewDate));
  return ids;
}

/** Returns when the open app must next refresh. At midnight the relative dates change. */
async function getNextEventTime(sql: SqlConnection, schedule: CurrentSchedule): Promise<Date> {
  const { now, settings } = schedule;
  const midnight = getLocalInstant(addCalendarDays(getLocalDate(now), 1), '00:00');
  const timerDueAt = await getNextTimerDueAt(sql, now.toISOString());
  const eventTimes = [
    midnight,
    applyQuietHours(now, settings),
    ...listRunSlots(schedule, midnight).map((slot) => slot.runAt),
    ...(timerDueAt ? [new Date(timerDueAt)] : []),
  ];
  return min(eventTimes.filter((time) => time > now));
}
