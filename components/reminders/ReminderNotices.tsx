import { useSettingsStore } from '@/hooks/stores/settings-store';

import { Text } from '../ui/Text';
import { PermissionBanner } from './PermissionBanner';

/** Explains why a time chosen in the sheet would send no notification. */
export function ReminderNotices() {
  const areRemindersEnabled = useSettingsStore((settings) => settings.customRemindersEnabled);
  return (
    <>
      {!areRemindersEnabled && (
        <Text variant="caption" color="onSurfaceVariant">
          Individual reminders are off, so a time you choose joins the digest that follows it.
        </Text>
      )}
      <PermissionBanner />
    </>
  );
}
