import { addHours } from 'date-fns/addHours';

import type { Item, ItemPatch, ReminderChoice, SnoozeChoice, SnoozePreset } from '@/types/item';
import { addCalendarDays, getLocalDate } from '@/utils/local-time';
import { UserError } from '@/utils/user-error';

import { isDueForDigest } from './digest-rules';
import {
  type DigestSchedule,
  getDigestTime,
  getDueFields,
  getInitialDueAt,
  getNextDigestTime,
} from './digest-times';

const LATER_TODAY_HOURS = 3;
const SNOOZE_DAY_COUNTS = { tomorrow: 1, nextWeek: 7 };

export const PAST_TIME_MESSAGE = 'That time has passed. Choose a later one.';

export interface ActionContext extends DigestSchedule {
  now: Date;
}

export function getArchivePatch(item: Item, { now }: ActionContext): ItemPatch {
  return {
    ...getActionFields(now),
    ...getDueFields(null),
    status: 'archived',
    reminderMode: 'none',
    archivedAt: item.archivedAt ?? now.toISOString(),
  };
}

export function getOpenPatch(item: Item, context: ActionContext): ItemPatch {
  const isOverdue = isDueForDigest(item, context.now.toISOString());
  return {
    ...getActionFields(context.now),
    ...(isOverdue ? getDueFields(getNextDigestTime(context.now, context)) : {}),
  };
}

/** Makes the item active with the chosen reminder. Keep and Unarchive are cases of this. */
export function getReminderPatch(choice: ReminderChoice, context: ActionContext): ItemPatch {
  const digestDueAt = getNextDigestTime(context.now, context);
  return {
    ...getActionFields(context.now),
    ...getReminderFields(choice, digestDueAt, context.now),
    status: 'active',
    archivedAt: null,
  };
}

/** Only a custom reminder counts as an action at capture. */
export function getCapturePatch(choice: ReminderChoice, context: ActionContext): ItemPatch {
  return {
    ...(choice.mode === 'custom' ? getActionFields(context.now) : {}),
    ...getReminderFields(choice, getInitialDueAt(context.now, context), context.now),
  };
}

export function getSnoozePatch(
  item: Item,
  choice: SnoozeChoice,
  context: ActionContext,
): ItemPatch {
  const isPreset = 'preset' in choice;
  const dueAt = isPreset
    ? getSnoozeTime(choice.preset, context)
    : parseFutureTime(choice.dueAt, context.now);
  const joinsDigest =
    isPreset &&
    choice.preset !== 'laterToday' &&
    item.reminderMode !== 'custom' &&
    context.settings.digestEnabled;
  return {
    ...getActionFields(context.now),
    ...getDueFields(dueAt),
    status: 'snoozed',
    reminderMode: joinsDigest ? 'digest' : 'custom',
    snoozeCount: item.snoozeCount + 1,
    archivedAt: null,
  };
}

export function getSnoozeTime(preset: SnoozePreset, { now, settings }: ActionContext): Date {
  if (preset === 'laterToday') return addHours(now, LATER_TODAY_HOURS);
  return getDigestTime(addCalendarDays(getLocalDate(now), SNOOZE_DAY_COUNTS[preset]), settings);
}

function getActionFields(now: Date): ItemPatch {
  return { lastActedAt: now.toISOString(), ignoredCount: 0, reminderElapsedAt: null };
}

function getReminderFields(choice: ReminderChoice, digestDueAt: Date, now: Date): ItemPatch {
  if (choice.mode === 'custom') {
    return { reminderMode: 'custom', ...getDueFields(parseFutureTime(choice.dueAt, now)) };
  }
  return {
    reminderMode: choice.mode,
    ...getDueFields(choice.mode === 'digest' ? digestDueAt : null),
  };
}

function parseFutureTime(instant: string, now: Date): Date {
  const time = new Date(instant);
  if (time <= now) throw new UserError(PAST_TIME_MESSAGE);
  return time;
}
