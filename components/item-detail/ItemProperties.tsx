import { showOverlay } from '@/hooks/stores/overlay-store';
import { useSettingsStore } from '@/hooks/stores/settings-store';
import { useDateLabels } from '@/hooks/use-date-labels';
import { applyQuietHours } from '@/services/reminders/quiet-hours';
import type { ItemSummary, ReminderMode } from '@/types/item';

import { MoveToBucketSheet } from '../buckets/MoveToBucketSheet';
import { formatBucket, formatTag } from '../items/item-labels';
import { PermissionBanner } from '../reminders/PermissionBanner';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { EditTagsSheet } from '../tags/EditTagsSheet';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const REMINDER_ICONS: Record<ReminderMode, IconName> = {
  digest: 'sunrise',
  custom: 'bell',
  none: 'bell-off',
};

export function ItemProperties({ item }: { item: ItemSummary }) {
  const labels = useDateLabels();
  const settings = useSettingsStore();
  const sheetProps = { itemIds: [item.id], subtitle: item.title };

  function describeReminder(): string {
    if (item.dueAt === null) return 'None';
    const dueAt = new Date(item.dueAt);
    if (item.reminderMode === 'custom') {
      return labels.formatDayAndTime(applyQuietHours(dueAt, settings));
    }
    const dayOffset = labels.getDayOffset(dueAt);
    if (dayOffset < 0) return 'Due for the digest';
    return dayOffset > 1
      ? `Digest, ${labels.formatDay(dueAt)}`
      : `${labels.formatDay(dueAt)}’s digest`;
  }

  return (
    <>
      {item.reminderMode !== 'none' && <PermissionBanner />}
      <ListGroup>
        <ListRow
          icon={REMINDER_ICONS[item.reminderMode]}
          label="Reminder"
          value={describeReminder()}
          onPress={() => void showOverlay(<ReminderSheet {...sheetProps} />)}
        />
        <ListRow
          icon="folder"
          label="Bucket"
          value={formatBucket(item.bucket)}
          onPress={() =>
            void showOverlay(<MoveToBucketSheet {...sheetProps} bucketId={item.bucketId} />)
          }
        />
        <ListRow
          icon="hash"
          label="Tags"
          value={item.tagNames.map(formatTag).join(' ') || 'None'}
          onPress={() => void showOverlay(<EditTagsSheet {...sheetProps} />)}
        />
      </ListGroup>
    </>
  );
}
