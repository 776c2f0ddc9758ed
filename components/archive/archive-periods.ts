import type { Day } from 'date-fns';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subWeeks } from 'date-fns/subWeeks';

const END_OF_TIME = new Date('9999-01-01');

export interface ArchivePeriod {
  label: string;
  startAt: string;
  endAt: string;
}

/** Returns the group that contains `archivedAt`: this week, last week, or what remains of a month. */
export function getArchivePeriod(
  archivedAt: Date,
  today: Date,
  firstWeekday: number,
): ArchivePeriod {
  const thisWeek = startOfWeek(today, { weekStartsOn: firstWeekday as Day });
  if (archivedAt >= thisWeek) return buildPeriod('This week', thisWeek, END_OF_TIME);
  const lastWeek = subWeeks(thisWeek, 1);
  if (archivedAt >= lastWeek) return buildPeriod('Last week', lastWeek, thisWeek);

  const month = startOfMonth(archivedAt);
  const label = format(month, month.getFullYear() === today.getFullYear() ? 'MMMM' : 'MMMM yyyy');
  return buildPeriod(label, month, min([addMonths(month, 1), lastWeek]));
}

function buildPeriod(label: string, start: Date, end: Date): ArchivePeriod {
  return { label, startAt: start.toISOString(), endAt: end.toISOString() };
}
