import type { Clock } from '@/types/device';
import type {
  NotificationPermission,
  NotificationResponse,
  Notifier,
  PlannedNotification,
} from '@/types/notifier';

import { createBufferedEvents } from './buffered-events';

const IOS_PENDING_LIMIT = 60;

/** Behaves as iOS does. A pending notification is delivered once the clock reaches its time. */
export function createFakeNotifier(clock: Clock, pendingLimit = IOS_PENDING_LIMIT) {
  const pending = new Map<string, PlannedNotification>();
  const delivered = new Map<string, PlannedNotification>();
  const deliveryLog: PlannedNotification[] = [];
  const responses = createBufferedEvents<NotificationResponse>();
  let permission: NotificationPermission = { isGranted: true, canAskAgain: true };
  let isPromptAccepted = true;

  function deliverElapsed(): void {
    for (const notification of sortByTime(pending)) {
      if (notification.fireAt > clock.getNow()) return;
      pending.delete(notification.id);
      if (!permission.isGranted) continue;
      delivered.set(notification.id, notification);
      deliveryLog.push(notification);
    }
  }

  function listPending(): PlannedNotification[] {
    deliverElapsed();
    return sortByTime(pending);
  }

  function listDelivered(): PlannedNotification[] {
    deliverElapsed();
    return sortByTime(delivered);
  }

  const notifier: Notifier = {
    pendingLimit,
    async schedule(id, fireAt, title, body, route, kind) {
      if (!permission.isGranted) return 'denied';
      if (fireAt <= clock.getNow()) {
        throw new RangeError(`fireAt must be in the future, got ${fireAt.toISOString()}`);
      }
      if (!pending.has(id) && pending.size >= pendingLimit) {
        throw new RangeError(`pendingLimit of ${pendingLimit} exceeded by ${id}`);
      }
      pending.set(id, { id, fireAt, title, body, route, kind });
      return 'scheduled';
    },
    cancel: async (id) => void pending.delete(id),
    cancelAll: async () => pending.clear(),
    getPending: async () => listPending(),
    getDeliveredIds: async () => listDelivered().map(({ id }) => id),
    dismiss: async (id) => void delivered.delete(id),
    getPermissionStatus: async () => permission,
    async requestPermission() {
      if (permission.canAskAgain) {
        permission = { isGranted: isPromptAccepted, canAskAgain: isPromptAccepted };
      }
      return permission;
    },
    subscribeToResponses: responses.subscribe,
  };

  return Object.assign(notifier, {
    listPending,
    listDelivered,
    /** Includes notifications that have since been dismissed or replaced. */
    getDeliveryLog(): PlannedNotification[] {
      deliverElapsed();
      return [...deliveryLog];
    },
    setPermission(state: 'granted' | 'denied' | 'unasked'): void {
      permission = { isGranted: state === 'granted', canAskAgain: state !== 'denied' };
    },
    setPromptAccepted(isAccepted: boolean): void {
      isPromptAccepted = isAccepted;
    },
    tapNotification(id: string, action: NotificationResponse['action'] = 'open'): void {
      const notification = listDelivered().find((entry) => entry.id === id);
      if (!notification) throw new Error(`No delivered notification has id ${id}`);
      delivered.delete(id);
      responses.emit({ id, route: notification.route, action });
    },
  });
}

function sortByTime(notifications: Map<string, PlannedNotification>): PlannedNotification[] {
  return [...notifications.values()].sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime());
}
