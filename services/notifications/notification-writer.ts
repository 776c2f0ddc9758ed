import { addSeconds } from 'date-fns/addSeconds';
import { max } from 'date-fns/max';

import type { PlannedNotification } from '@/types/notifier';

import type { ServiceContext } from '../service-context';
import { getNotifiedItemId } from './notification-ids';

/** iOS rejects a time that has passed when the request reaches it. */
const MIN_LEAD_TIME_SECONDS = 5;

/** Makes the system's notifications match a plan, with as few native calls as possible. */
export function createNotificationWriter({ notifier, clock, logError }: ServiceContext) {
  /** The content that this process scheduled, by notification id. */
  let scheduledContent = new Map<string, string>();

  /** @param elapsedItemIds The items whose reminder has elapsed and still awaits an action. */
  async function writePlan(
    plan: PlannedNotification[],
    elapsedItemIds: ReadonlySet<string>,
  ): Promise<void> {
    function isObsolete(notificationId: string): boolean {
      const itemId = getNotifiedItemId(notificationId);
      return itemId !== null && !elapsedItemIds.has(itemId);
    }

    const pending = await notifier.getPending();
    const plannedIds = new Set(plan.map(({ id }) => id));
    for (const { id, fireAt } of pending) {
      // Android can deliver an inexact alarm an hour late; cancelling it would lose the reminder.
      const isAwaitingDelivery = fireAt <= clock.getNow() && !isObsolete(id);
      if (!plannedIds.has(id) && !isAwaitingDelivery) await notifier.cancel(id).catch(logError);
    }
    await scheduleChanged(plan, new Set(pending.map(({ id }) => id)));
    for (const id of await notifier.getDeliveredIds()) {
      if (isObsolete(id)) await notifier.dismiss(id);
    }
  }

  async function scheduleChanged(plan: PlannedNotification[], pendingIds: Set<string>) {
    const previousContent = scheduledContent;
    const currentContent = new Map<string, string>();
    scheduledContent = currentContent;
    for (const notification of plan) {
      const { id, title, body, route, kind } = notification;
      const content = JSON.stringify(notification);
      try {
        if (!pendingIds.has(id) || previousContent.get(id) !== content) {
          const earliestTime = addSeconds(clock.getNow(), MIN_LEAD_TIME_SECONDS);
          const fireAt = max([notification.fireAt, earliestTime]);
          if ((await notifier.schedule(id, fireAt, title, body, route, kind)) === 'denied') return;
        }
        currentContent.set(id, content);
      } catch (error) {
        logError(error);
      }
    }
  }

  /** Makes the next `writePlan` schedule every notification again. */
  function clearCache(): void {
    scheduledContent = new Map();
  }

  return { writePlan, clearCache };
}
