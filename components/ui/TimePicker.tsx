import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useDateLabels } from '@/hooks/use-date-labels';
import { getMinuteOfDay, getTimeOfDay } from '@/utils/local-time';

import { Card } from './Card';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { SegmentedControl } from './SegmentedControl';
import { Stepper } from './Stepper';
import { Text } from './Text';

const MINUTE_STEP = 5;
const MINUTES_PER_HOUR = 60;
const NOON_MINUTE = 12 * MINUTES_PER_HOUR;
const DEFAULT_PRESETS = ['07:00', '09:00', '12:00', '18:00', '21:00'];
const PERIODS = [
  { value: 0, label: 'AM' },
  { value: NOON_MINUTE, label: 'PM' },
];

interface TimePickerProps {
  /** `HH:mm`. */
  time: string;
  presets?: string[];
  onChange: (time: string) => void;
}

export function TimePicker({ time, presets = DEFAULT_PRESETS, onChange }: TimePickerProps) {
  const { uses24HourClock, formatTimeOfDay } = useDateLabels();
  const minuteOfDay = getMinuteOfDay(time);
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const period = minuteOfDay < NOON_MINUTE ? 0 : NOON_MINUTE;

  function shiftTime(minuteCount: number): void {
    onChange(getTimeOfDay(minuteOfDay + minuteCount));
  }

  return (
    <View>
      <Card style={styles.card}>
        <View style={styles.steppers}>
          <Stepper
            label="hour"
            valueText={uses24HourClock ? time.slice(0, 2) : String(hour % 12 || 12)}
            onStep={(direction) => shiftTime(direction * MINUTES_PER_HOUR)}
          />
          <Text aria-hidden variant="headline" color="onSurfaceVariant">
            :
          </Text>
          <Stepper
            label="minutes"
            valueText={time.slice(3)}
            onStep={(direction) => shiftTime(direction * MINUTE_STEP)}
          />
        </View>
        {!uses24HourClock && (
          <SegmentedControl
            label="AM or PM"
            options={PERIODS}
            value={period}
            onChange={(nextPeriod) => shiftTime(nextPeriod - period)}
          />
        )}
      </Card>
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={formatTimeOfDay(preset)}
            isSelected={preset === time}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  steppers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    rowGap: SPACING.md,
  },
});
