import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { navigateToTab } from '@/hooks/navigation';
import { runAction } from '@/hooks/run-action';
import { useItemActions } from '@/hooks/use-item-actions';
import { useServices } from '@/hooks/use-services';
import { getNotifiedItemId } from '@/services/notifications/notification-ids';
import type { NotificationResponse } from '@/types/notifier';

import { showSnoozeSheet } from '../reminders/SnoozeSheet';

/** Acts on notification taps. Call it below the navigator; earlier taps wait in the notifier. */
export function useNotificationResponses(): void {
  const { items, device } = useServices();
  const { archiveItems } = useItemActions();

  const handleResponse = useEffectEvent(async ({ id, route, action }: NotificationResponse) => {
    const itemId = getNotifiedItemId(id);
    const item = itemId === null ? null : await items.getItem(itemId);
    const isActionable = item !== null && item.deletedAt === null;
    if (isActionable && action === 'done') {
      await archiveItems([item.id]);
      return;
    }
    if (route === '/digest') navigateToTab(route);
    else router.navigate(route);
    if (isActionable && action === 'snooze') showSnoozeSheet(item);
  });

  useEffect(
    () =>
      device.notifier.subscribeToResponses(
        (response) =>
          void runAction(() => handleResponse(response), 'That reminder couldn’t be opened.'),
      ),
    [device],
  );
}
