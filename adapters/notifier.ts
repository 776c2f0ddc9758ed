import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationResponse, Notifier } from '@/types/notifier';

import { ITEM_CATEGORY, registerChannelsAndActions } from './notification-channels';

/** iOS keeps 64 requests, and Android throws above 500 alarms. */
const PENDING_LIMITS = { ios: 60, default: 400 };

/** Create it at module scope: a foreground notification is dropped unless a handler answers. */
export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let isRegistered = false;
  async function ensureChannels(): Promise<void> {
    if (!isRegistered) await registerChannelsAndActions();
    isRegistered = true;
  }

  let lastResponseKey: string | null = null;
  function subscribeToResponses(listener: (response: NotificationResponse) => void) {
    // The tap that launched the app can arrive both as the last response and as an event.
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      const { identifier: id, content } = response.notification.request;
      const key = `${id} ${String(content.data?.fireAt)} ${response.actionIdentifier}`;
      Notifications.clearLastNotificationResponse();
      if (key === lastResponseKey) return;
      lastResponseKey = key;
      const route = String(content.data?.route ?? '/');
      listener({ id, route, action: parseAction(response.actionIdentifier) });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  }

  return {
    pendingLimit: Platform.select(PENDING_LIMITS),
    async schedule(id, fireAt, title, body, route, kind) {
      if (!(await getPermissionStatus()).isGranted) return 'denied';
      await ensureChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          // The time travels in data, because each platform reports a trigger in its own form.
          data: { route, fireAt: fireAt.toISOString() },
          ...(kind === 'item' ? { categoryIdentifier: ITEM_CATEGORY } : {}),
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: kind,
        },
      });
      return 'scheduled';
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    async getPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        fireAt: new Date(String(content.data?.fireAt)),
      }));
    },
    async getDeliveredIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    getPermissionStatus,
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await ensureChannels();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    subscribeToResponses,
  };
}

async function getPermissionStatus(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  return { isGranted: status.granted, canAskAgain: status.canAskAgain };
}

function parseAction(identifier: string): NotificationResponse['action'] {
  return identifier === 'done' || identifier === 'snooze' ? identifier : 'open';
}
