import { showOverlay, useOverlay } from '@/hooks/stores/overlay-store';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useActionContext } from '@/hooks/use-digest';
import { useItemActions } from '@/hooks/use-item-actions';
import { getNextDigestTime } from '@/services/reminders/digest-times';
import { getReminderShortcuts } from '@/services/reminders/reminder-shortcuts';
import type { ReminderChoice } from '@/types/item';

import type { ItemSheetProps } from '../items/item-sheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { DateTimeSheet } from './DateTimeSheet';
import { describeCustomReminder, describeDigestReminder, getDeliveryTime } from './reminder-labels';
import { ReminderNotices } from './ReminderNotices';
import { SnoozeSheet } from './SnoozeSheet';
import { useFinishReminderChange } from './use-finish-reminder-change';

/** With `isBulk`, Snooze replaces the individual reminders, which would all fire at once. */
export function ReminderSheet({ isBulk, ...sheetProps }: ItemSheetProps & { isBulk?: boolean }) {
  const { itemIds, subtitle, onDone } = sheetProps;
  const { close } = useOverlay();
  const labels = useDateLabels();
  const context = useActionContext();
  const { setReminder } = useItemActions();
  const finishChange = useFinishReminderChange(onDone);
  const nextDigestTime = getNextDigestTime(context.now, context);

  function chooseReminder(choice: ReminderChoice, message: string): void {
    void finishChange(() => setReminder(itemIds, choice, message), choice.mode);
  }

  function chooseTime(dueAt: Date): void {
    const message = describeCustomReminder(dueAt, context, labels);
    chooseReminder({ mode: 'custom', dueAt: dueAt.toISOString() }, message);
  }

  function switchToSnooze(): void {
    close();
    void showOverlay(<SnoozeSheet {...sheetProps} />);
  }

  const individualRows = [
    ...getReminderShortcuts(context.now).map(({ label, dueAt }) => (
      <ListRow
        key={label}
        icon="bell"
        label={label}
        value={labels.formatDayAndTime(getDeliveryTime(dueAt, context))}
        accessory={null}
        onPress={() => chooseTime(dueAt)}
      />
    )),
    <ListRow
      key="picker"
      icon="calendar"
      label="Date & time"
      onPress={() =>
        void showOverlay(
          <DateTimeSheet title="Remind me" confirmLabel="Set reminder" onConfirm={chooseTime} />,
        )
      }
    />,
  ];

  return (
    <Sheet title="Remind me" subtitle={subtitle}>
      <ListGroup>
        <ListRow
          icon="sunrise"
          label="Digest"
          value={labels.formatDayAndTime(nextDigestTime)}
          accessory={null}
          onPress={() =>
            chooseReminder(
              { mode: 'digest' },
              describeDigestReminder(nextDigestTime, context, labels),
            )
          }
        />
        {isBulk ? (
          <ListRow icon="moon" tone="tertiary" label="Snooze" onPress={switchToSnooze} />
        ) : (
          individualRows
        )}
        <ListRow
          icon="bell-off"
          tone="neutral"
          label="None"
          accessory={null}
          onPress={() => chooseReminder({ mode: 'none' }, 'Reminder removed')}
        />
      </ListGroup>
      <ReminderNotices />
    </Sheet>
  );
}
