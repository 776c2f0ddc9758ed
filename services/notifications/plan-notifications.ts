import { addDays } from 'date-fns/addDays';

import type { CustomReminder } from '@/database/reminder-repository';
import type { DigestRun } from '@/types/digest-run';
import type { PlannedNotification } from '@/types/notifier';
import type { Settings } from '@/types/settings';
import { formatCount, truncateText } from '@/utils/text';

import { processElapsedEvents, type ReminderState } from '../reminders/process-elapsed-events';
import { applyQuietHours } from '../reminders/quiet-hours';
import { getItemNotificationId } from './notification-ids';

const PLANNING_DAY_COUNT = 60;
const RESERVED_DIGEST_COUNT = 14;
const RESERVED_REVIEW_COUNT = 2;
const MAX_NOTE_EXCERPT_LENGTH = 140;
const REOPEN_NOTICE = 'Open Morrowmark to keep reminders coming';

export function getPlanningHorizon(now: Date): Date {
  return addDays(now, PLANNING_DAY_COUNT);
}

/**
 * Plans the notifications for a user who does not open the app again. Digest counts come from the
 * same replay that later fills the Digest tab, so the two agree.
 *
 * @param reminders Earliest first. One more than `pendingLimit` shows that the list is cut short.
 */
export function planNotifications(
  state: ReminderState,
  reminders: CustomReminder[],
  now: Date,
  pendingLimit: number,
): PlannedNotification[] {
  const { settings } = state;
  const runNotifications = processElapsedEvents(state, getPlanningHorizon(now))
    .runs.filter((run) => run.itemIds.length > 0)
    .map(buildRunNotification);
  const digests = runNotifications.filter(({ kind }) => kind === 'digest');
  const reviews = runNotifications.filter(({ kind }) => kind === 'review');
  const individuals = settings.customRemindersEnabled
    ? reminders.map((reminder) => buildItemNotification(reminder, settings))
    : [];

  const notificationsByPriority = new Set([
    ...digests.slice(0, RESERVED_DIGEST_COUNT),
    ...reviews.slice(0, RESERVED_REVIEW_COUNT),
    ...individuals,
    ...runNotifications,
  ]);
  const plan = [...notificationsByPriority].slice(0, pendingLimit);

  // Digests and reviews recur past the horizon, so their last notification always has the notice.
  const isLastIndividualPlanned = plan.some(({ id }) => id === individuals.at(-1)?.id);
  const truncatedKinds = ['digest', 'review', ...(isLastIndividualPlanned ? [] : ['item'])];
  const lastNotifications = truncatedKinds.map((kind) =>
    plan.filter((notification) => notification.kind === kind).at(-1),
  );
  return plan.map((notification) =>
    lastNotifications.includes(notification)
      ? { ...notification, body: `${notification.body}\n${REOPEN_NOTICE}` }
      : notification,
  );
}

function buildRunNotification({ id, kind, runAt, itemIds }: DigestRun): PlannedNotification {
  const fireAt = new Date(runAt);
  if (kind === 'daily') {
    const title = `${formatCount(itemIds.length, 'item')} to revisit`;
    return { id, fireAt, title, body: 'Your digest is ready.', route: '/digest', kind: 'digest' };
  }
  const body = 'Keep, archive or delete the links you have passed over.';
  return { id, fireAt, title: 'Your weekly review', body, route: '/review', kind: 'review' };
}

function buildItemNotification(reminder: CustomReminder, settings: Settings): PlannedNotification {
  const noteExcerpt = truncateText(reminder.note, MAX_NOTE_EXCERPT_LENGTH);
  return {
    id: getItemNotificationId(reminder.id),
    fireAt: applyQuietHours(new Date(reminder.dueAt), settings),
    title: reminder.title,
    body: noteExcerpt || 'You asked to be reminded of this link.',
    route: `/item/${encodeURIComponent(reminder.id)}`,
    kind: 'item',
  };
}
