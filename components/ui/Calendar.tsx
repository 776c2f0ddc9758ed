import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { useServices } from '@/hooks/use-services';
import { createStylesHook } from '@/hooks/use-theme';
import { DAYS_PER_WEEK, getLocalDate, getLocalNoon } from '@/utils/local-time';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Dates are `yyyy-MM-dd`. Those before `today` cannot be chosen. */
interface CalendarProps {
  localDate: string;
  today: string;
  onChange: (localDate: string) => void;
}

/** Key it by the month of `localDate`, so that it follows a date chosen elsewhere. */
export function Calendar({ localDate, today, onChange }: CalendarProps) {
  const styles = useStyles();
  const weekStartsOn = useServices().device.getCalendarPreferences().firstWeekday as Day;
  const [month, setMonth] = useState(() => startOfMonth(getLocalNoon(localDate)));
  const firstDay = startOfWeek(month, { weekStartsOn });
  const dayCount = getWeeksInMonth(month, { weekStartsOn }) * DAYS_PER_WEEK;
  const days = Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));

  function renderDay(day: Date) {
    const date = getLocalDate(day);
    if (!isSameMonth(day, month)) return <View key={date} style={styles.cell} />;
    const isSelected = date === localDate;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={format(day, 'EEEE d MMMM')}
        aria-checked={isSelected}
        disabled={date < today}
        onPress={() => onChange(date)}
        style={[
          styles.cell,
          styles.day,
          date === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant={isSelected ? 'button' : 'body'}
          color={isSelected ? 'onPrimary' : 'onSurface'}
        >
          {day.getDate()}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          color="primary"
          isDisabled={getLocalDate(month) <= today}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="cardTitle" aria-live="polite">
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          color="primary"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <View key={day.getDay()} style={styles.cell}>
            <Text variant="caption" color="onSurfaceVariant">
              {format(day, 'EEEEEE')}
            </Text>
          </View>
        ))}
      </View>
      <View role="radiogroup" aria-label="Date" style={styles.grid}>
        {days.map(renderDay)}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.xs, padding: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', alignItems: 'center', justifyContent: 'center' },
  day: { minHeight: 44, borderRadius: RADII.card },
  today: { backgroundColor: colors.surfaceContainer },
  selected: { backgroundColor: colors.primary },
}));
