import * as Notifications from 'expo-notifications';

import type { NotificationKind } from '@/types/notifier';

const { DEFAULT, HIGH } = Notifications.AndroidImportance;

/** One Android channel for each kind, so that users can silence them separately. */
const CHANNELS: Record<NotificationKind, Notifications.NotificationChannelInput> = {
  digest: { name: 'Daily digest', importance: DEFAULT },
  review: { name: 'Weekly review', importance: DEFAULT },
  item: { name: 'Individual reminders', importance: HIGH },
};

export const ITEM_CATEGORY = 'item';

// iOS runs no JavaScript for a background action once the app has been closed.
const OPENS_APP = { opensAppToForeground: true };

export async function registerChannelsAndActions(): Promise<void> {
  for (const [kind, channel] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(kind, channel);
  }
  await Notifications.setNotificationCategoryAsync(ITEM_CATEGORY, [
    { identifier: 'done', buttonTitle: 'Done', options: OPENS_APP },
    { identifier: 'snooze', buttonTitle: 'Snooze', options: OPENS_APP },
  ]);
}
