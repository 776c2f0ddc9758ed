import type { ComponentProps } from 'react';

import { useSettingsStore } from '@/hooks/stores/settings-store';
import { useDateLabels } from '@/hooks/use-date-labels';
import { getShiftedTimeOfDay } from '@/services/reminders/quiet-hours';

import { Text } from '../ui/Text';
import { TimePicker } from '../ui/TimePicker';

/** Formats a recurring `time` as it is delivered, after quiet hours. */
export function useScheduleTimeLabel(time: string): string {
  const settings = useSettingsStore();
  const { formatTimeOfDay } = useDateLabels();
  const shiftedTime = getShiftedTimeOfDay(time, settings);
  return shiftedTime ? `${formatTimeOfDay(shiftedTime)}, after quiet hours` : formatTimeOfDay(time);
}

/** A time picker that says so when quiet hours move the chosen time. */
export function ScheduleTimePicker(props: ComponentProps<typeof TimePicker>) {
  const timeLabel = useScheduleTimeLabel(props.time);
  return (
    <>
      <TimePicker {...props} />
      <Text variant="labelSmall" color="onSurfaceVariant" aria-live="polite">
        {`Arrives at ${timeLabel}`}
      </Text>
    </>
  );
}
