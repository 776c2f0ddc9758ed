import { getInitialDueAt } from '@/services/reminders/digest-times';
import { applyQuietHours } from '@/services/reminders/quiet-hours';
import type { ActionContext } from '@/services/reminders/reminder-actions';
import type { DateLabels } from '@/utils/date-labels';

/** Returns the time of the notification that a custom reminder at `dueAt` leads to. */
export function getDeliveryTime(dueAt: Date, context: ActionContext): Date {
  const deliveredAt = applyQuietHours(dueAt, context.settings);
  return context.settings.customRemindersEnabled
    ? deliveredAt
    : getInitialDueAt(deliveredAt, context);
}

export function describeCustomReminder(
  dueAt: Date,
  context: ActionContext,
  labels: DateLabels,
): string {
  const deliveryTime = getDeliveryTime(dueAt, context);
  const moment = labels.formatMoment(deliveryTime);
  if (!context.settings.customRemindersEnabled) {
    return `Individual reminders are off, so this joins your digest ${moment}`;
  }
  return `You’ll be reminded ${moment}${deliveryTime > dueAt ? ', when quiet hours end' : ''}`;
}

export function describeDigestReminder(
  dueAt: Date,
  { settings }: ActionContext,
  labels: DateLabels,
): string {
  if (!settings.digestEnabled) {
    return `Your digest is off. This shows in the Digest tab ${labels.formatMoment(dueAt)}`;
  }
  const dayOffset = labels.getDayOffset(dueAt);
  if (dayOffset > 1) return `In your digest ${labels.formatMoment(dueAt)}`;
  return `In ${dayOffset === 1 ? 'tomorrow’s' : 'today’s'} digest at ${labels.formatTime(dueAt)}`;
}
