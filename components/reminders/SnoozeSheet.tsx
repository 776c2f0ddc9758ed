import { showOverlay } from '@/hooks/stores/overlay-store';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useActionContext } from '@/hooks/use-digest';
import { useItemActions } from '@/hooks/use-item-actions';
import { applyQuietHours } from '@/services/reminders/quiet-hours';
import { getSnoozeTime } from '@/services/reminders/reminder-actions';
import type { Item, SnoozeChoice } from '@/types/item';

import type { ItemSheetProps } from '../items/item-sheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { DateTimeSheet } from './DateTimeSheet';
import { ReminderNotices } from './ReminderNotices';
import { useFinishReminderChange } from './use-finish-reminder-change';

const PRESETS = [
  { preset: 'laterToday', label: 'Later today', icon: 'clock' },
  { preset: 'tomorrow', label: 'Tomorrow', icon: 'sunrise' },
  { preset: 'nextWeek', label: 'Next week', icon: 'skip-forward' },
] as const;

export function showSnoozeSheet(item: Pick<Item, 'id' | 'title'>, onDone?: () => void): void {
  void showOverlay(<SnoozeSheet itemIds={[item.id]} subtitle={item.title} onDone={onDone} />);
}

export function SnoozeSheet({ itemIds, subtitle, onDone }: ItemSheetProps) {
  const labels = useDateLabels();
  const context = useActionContext();
  const { snoozeItems } = useItemActions();
  const finishChange = useFinishReminderChange(onDone);

  function formatReturnTime(dueAt: Date): string {
    const time = applyQuietHours(dueAt, context.settings);
    return labels.getDayOffset(time) === 0 ? labels.formatTime(time) : labels.formatDateTime(time);
  }

  function chooseSnooze(choice: SnoozeChoice, dueAt: Date): void {
    const mode = 'preset' in choice && choice.preset !== 'laterToday' ? 'digest' : 'custom';
    void finishChange(() => snoozeItems(itemIds, choice, formatReturnTime(dueAt)), mode);
  }

  function showDateTimeSheet(): void {
    void showOverlay(
      <DateTimeSheet
        title="Snooze until"
        confirmLabel="Snooze"
        onConfirm={(dueAt) => chooseSnooze({ dueAt: dueAt.toISOString() }, dueAt)}
      />,
    );
  }

  return (
    <Sheet title="Snooze until" subtitle={subtitle}>
      <ListGroup>
        {PRESETS.map(({ preset, label, icon }) => {
          const dueAt = getSnoozeTime(preset, context);
          return (
            <ListRow
              key={preset}
              icon={icon}
              tone="tertiary"
              label={label}
              value={formatReturnTime(dueAt)}
              accessory={null}
              onPress={() => chooseSnooze({ preset }, dueAt)}
            />
          );
        })}
        <ListRow icon="calendar" tone="tertiary" label="Pick date" onPress={showDateTimeSheet} />
      </ListGroup>
      <ReminderNotices />
    </Sheet>
  );
}
