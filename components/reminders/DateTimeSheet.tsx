import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';

import { useOverlay } from '@/hooks/stores/overlay-store';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useActionContext } from '@/hooks/use-digest';
import { PAST_TIME_MESSAGE } from '@/services/reminders/reminder-actions';
import { getReminderShortcuts } from '@/services/reminders/reminder-shortcuts';
import { getLocalDate, getLocalInstant, getLocalTime } from '@/utils/local-time';

import { Button } from '../ui/Button';
import { Calendar } from '../ui/Calendar';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';
import { TimePicker } from '../ui/TimePicker';
import { describeCustomReminder } from './reminder-labels';

interface DateTimeSheetProps {
  title: string;
  confirmLabel: string;
  initialDueAt?: string;
  onConfirm: (dueAt: Date) => void;
}

export function DateTimeSheet({
  title,
  confirmLabel,
  initialDueAt,
  onConfirm,
}: DateTimeSheetProps) {
  const { close } = useOverlay();
  const labels = useDateLabels();
  const context = useActionContext();
  const [selection, setSelection] = useState(() =>
    splitInstant(initialDueAt ? new Date(initialDueAt) : startOfHour(addHours(context.now, 2))),
  );
  const dueAt = getLocalInstant(selection.localDate, selection.time);
  const isPast = dueAt <= context.now;

  function confirmSelection(): void {
    close();
    onConfirm(dueAt);
  }

  const footer = (
    <>
      {isPast ? (
        <FieldError message={PAST_TIME_MESSAGE} />
      ) : (
        <Text variant="labelSmall" color="onSurfaceVariant" aria-live="polite">
          {describeCustomReminder(dueAt, context, labels)}
        </Text>
      )}
      <Button label={confirmLabel} isDisabled={isPast} onPress={confirmSelection} />
    </>
  );
  return (
    <Sheet title={title} footer={footer}>
      <ChipRow>
        {getReminderShortcuts(context.now).map((shortcut) => (
          <Chip
            key={shortcut.label}
            role="radio"
            label={shortcut.label}
            isSelected={shortcut.dueAt.getTime() === dueAt.getTime()}
            onPress={() => setSelection(splitInstant(shortcut.dueAt))}
          />
        ))}
      </ChipRow>
      <TimePicker time={selection.time} onChange={(time) => setSelection({ ...selection, time })} />
      <Calendar
        key={selection.localDate.slice(0, 'yyyy-MM'.length)}
        localDate={selection.localDate}
        today={getLocalDate(context.now)}
        onChange={(localDate) => setSelection({ ...selection, localDate })}
      />
    </Sheet>
  );
}

function splitInstant(instant: Date) {
  return { localDate: getLocalDate(instant), time: getLocalTime(instant) };
}
