import { addMonths } from 'date-fns/addMonths';
import { isWeekend } from 'date-fns/isWeekend';
import { nextSaturday } from 'date-fns/nextSaturday';

import { addCalendarDays, getLocalDate, getLocalInstant } from '@/utils/local-time';

const EVENING_TIME = '19:00';
const MORNING_TIME = '10:00';

export interface ReminderShortcut {
  label: string;
  dueAt: Date;
}

/** Returns three times after `now`, each labelled for the moment at which it is offered. */
export function getReminderShortcuts(now: Date): ReminderShortcut[] {
  const today = getLocalDate(now);
  const thisEvening = getLocalInstant(today, EVENING_TIME);
  const tomorrowEvening = getLocalInstant(addCalendarDays(today, 1), EVENING_TIME);
  return [
    thisEvening > now
      ? { label: 'This evening', dueAt: thisEvening }
      : { label: 'Tomorrow evening', dueAt: tomorrowEvening },
    {
      label: isWeekend(now) ? 'Next weekend' : 'This weekend',
      dueAt: getLocalInstant(getLocalDate(nextSaturday(now)), MORNING_TIME),
    },
    { label: 'In a month', dueAt: getLocalInstant(getLocalDate(addMonths(now, 1)), MORNING_TIME) },
  ];
}
