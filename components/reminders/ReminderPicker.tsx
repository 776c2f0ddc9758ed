import { showOverlay } from '@/hooks/stores/overlay-store';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useActionContext } from '@/hooks/use-digest';
import { getInitialDueAt } from '@/services/reminders/digest-times';
import type { ReminderChoice, ReminderMode } from '@/types/item';

import { type Option, SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { DateTimeSheet } from './DateTimeSheet';
import { PermissionBanner } from './PermissionBanner';
import { describeCustomReminder, describeDigestReminder } from './reminder-labels';

const OPTIONS: Option<ReminderMode>[] = [
  { value: 'digest', label: 'Digest', icon: 'sunrise' },
  { value: 'custom', label: 'Date & time', icon: 'bell' },
  { value: 'none', label: 'None', icon: 'bell-off' },
];

interface ReminderPickerProps {
  choice: ReminderChoice;
  onChange: (choice: ReminderChoice) => void;
}

/** The reminder of a link that is being saved. */
export function ReminderPicker({ choice, onChange }: ReminderPickerProps) {
  const labels = useDateLabels();
  const context = useActionContext();

  function selectMode(mode: ReminderMode): void {
    if (mode !== 'custom') return onChange({ mode });
    void showOverlay(
      <DateTimeSheet
        title="Remind me"
        confirmLabel="Set reminder"
        initialDueAt={choice.mode === 'custom' ? choice.dueAt : undefined}
        onConfirm={(dueAt) => onChange({ mode, dueAt: dueAt.toISOString() })}
      />,
    );
  }

  function describeChoice(): string {
    if (choice.mode === 'custom') {
      return describeCustomReminder(new Date(choice.dueAt), context, labels);
    }
    if (choice.mode === 'none') return 'It waits in Active until you want it';
    return describeDigestReminder(getInitialDueAt(context.now, context), context, labels);
  }

  return (
    <>
      <SegmentedControl
        label="Remind me"
        options={OPTIONS}
        value={choice.mode}
        onChange={selectMode}
      />
      <Text variant="caption" color="onSurfaceVariant" aria-live="polite">
        {describeChoice()}
      </Text>
      {choice.mode !== 'none' && <PermissionBanner />}
    </>
  );
}
