import { addHours } from 'date-fns/addHours';
import { useMemo } from 'react';
import DateTimePicker from 'react-native-ui-datepicker';

import { RADII, SPACING } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useServices } from '@/hooks/use-services';
import { createStylesHook } from '@/hooks/use-theme';
import { getLocalDate, getLocalInstant } from '@/utils/local-time';

import { Card } from './Card';
import { Icon } from './Icon';

const HEIGHT = 264;
const ARROWS = {
  IconPrev: <Icon name="chevron-left" color="primary" />,
  IconNext: <Icon name="chevron-right" color="primary" />,
};

interface CalendarProps {
  /** `yyyy-MM-dd`, as is `minDate`. */
  localDate: string;
  minDate: string;
  onChange: (localDate: string) => void;
}

export function Calendar({ localDate, minDate, onChange }: CalendarProps) {
  const { card, ...styles } = useStyles();
  const { firstWeekday } = useServices().device.getCalendarPreferences();
  // The library returns to the selected month whenever one of these changes identity.
  const date = useMemo(() => getLocalInstant(localDate, '12:00'), [localDate]);
  const firstDate = useMemo(() => getLocalInstant(minDate, '00:00'), [minDate]);

  return (
    <Card style={card}>
      <DateTimePicker
        mode="single"
        date={date}
        minDate={firstDate}
        firstDayOfWeek={firstWeekday}
        containerHeight={HEIGHT}
        components={ARROWS}
        styles={styles}
        disableMonthPicker
        disableYearPicker
        // The library reports midnight, which a daylight saving change can put on the day before.
        onChange={(selection) => onChange(getLocalDate(addHours(Number(selection.date), 12)))}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  month_selector_label: { ...TEXT_VARIANTS.cardTitle, color: colors.onSurface },
  year_selector_label: { ...TEXT_VARIANTS.cardTitle, color: colors.onSurface },
  button_prev: { padding: SPACING.md },
  button_next: { padding: SPACING.md },
  weekday_label: { ...TEXT_VARIANTS.caption, color: colors.onSurfaceVariant },
  day: { borderRadius: RADII.card },
  day_label: { ...TEXT_VARIANTS.bodySmall, color: colors.onSurface },
  disabled_label: { opacity: 0.35 },
  selected: { backgroundColor: colors.primary },
  selected_label: { ...TEXT_VARIANTS.button, color: colors.onPrimary },
}));
