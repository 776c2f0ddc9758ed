import { useMemo } from 'react';

import type { Services } from '@/services/create-services';
import type { TagChanges } from '@/services/items/item-service';
import type { Item, ReminderChoice, SnoozeChoice } from '@/types/item';
import { formatCount } from '@/utils/text';

import { openInBrowser } from './open-in-browser';
import { runAction, runUndoableAction } from './run-action';
import { showSnackbar } from './stores/snackbar-store';
import { useServices } from './use-services';

/** Each action reports its outcome in a snackbar and resolves with whether it succeeded. */
export function useItemActions() {
  const services = useServices();
  return useMemo(() => createItemActions(services), [services]);
}

function createItemActions({ items, purge, device }: Services) {
  function archiveItems(itemIds: string[]) {
    const message = describeChange(itemIds, 'Moved to Archive');
    return runUndoableAction(() => items.archiveItems(itemIds), message);
  }

  async function openLink(item: Pick<Item, 'id' | 'url' | 'status'>): Promise<void> {
    // Recorded first, because the process may not survive the visit to the browser.
    await runAction(() => items.markItemOpened(item.id));
    const isOpened = await openInBrowser(device.linkOpener, item.url);
    if (!isOpened || item.status === 'archived') return;
    showSnackbar({
      message: 'Finished with this link?',
      action: { label: 'Done', onPress: () => void archiveItems([item.id]) },
    });
  }

  return {
    archiveItems,
    openLink,
    shareLink: (url: string) =>
      runAction(() => device.linkOpener.shareLink(url), 'This link couldn’t be shared.'),
    unarchiveItems: (itemIds: string[]) =>
      runUndoableAction(
        () => items.unarchiveItems(itemIds),
        describeChange(itemIds, 'Moved to Active'),
      ),
    snoozeItems: (itemIds: string[], choice: SnoozeChoice, timeLabel: string) =>
      runUndoableAction(
        () => items.snoozeItems(itemIds, choice),
        describeChange(itemIds, `Snoozed until ${timeLabel}`),
      ),
    setReminder: (itemIds: string[], choice: ReminderChoice, message: string) =>
      runUndoableAction(() => items.setReminder(itemIds, choice), describeChange(itemIds, message)),
    setBucket: (itemIds: string[], bucketId: string | null, bucketName: string) =>
      runUndoableAction(
        () => items.setBucket(itemIds, bucketId),
        describeChange(itemIds, `Moved to ${bucketName}`),
      ),
    changeTags: (itemIds: string[], changes: TagChanges) =>
      runUndoableAction(
        () => items.changeTags(itemIds, changes),
        describeChange(itemIds, 'Tags updated'),
      ),
    deleteItems: (itemIds: string[]) =>
      runUndoableAction(() => items.deleteItems(itemIds), describeChange(itemIds, 'Deleted')),
    restoreItems: (itemIds: string[]) =>
      runUndoableAction(() => items.restoreItems(itemIds), describeChange(itemIds, 'Restored')),
    deleteItemsForever: (itemIds: string[]) => runAction(() => purge.deleteItemsForever(itemIds)),
  };
}

function describeChange(itemIds: string[], message: string): string {
  return itemIds.length === 1 ? message : `${message} · ${formatCount(itemIds.length, 'item')}`;
}
