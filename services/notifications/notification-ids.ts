const ITEM_ID_PREFIX = 'item:';

export function getItemNotificationId(itemId: string): string {
  return `${ITEM_ID_PREFIX}${itemId}`;
}

/** Returns null for the id of a digest or review notification. */
export function getNotifiedItemId(notificationId: string): string | null {
  return notificationId.startsWith(ITEM_ID_PREFIX)
    ? notificationId.slice(ITEM_ID_PREFIX.length)
    : null;
}
