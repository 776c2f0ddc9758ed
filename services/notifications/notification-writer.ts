import { addSeconds } from 'date-fns/addSeconds';
import { max } from 'date-fns/max';

import type { PlannedNotification } from '@/types/notifier';

import type { ServiceContext } from '../service-context';

/** iOS rejects a time that has passed when the request reaches it. */
const MIN_LEAD_TIME_SECONDS = 5;

/** Makes the system's notifications match a plan, with as few native calls as possible. */
export function createNotificationWriter({ notifier, clock, logError }: ServiceContext) {
  /** The content that this process scheduled, by notification id. */
  let scheduledContent = new Map<string, string>();

  /** @param elapsedIds The notifications that are due and still lead to something current. */
  async function writePlan(
    plan: PlannedNotification[],
    elapsedIds: ReadonlySet<string>,
  ): Promise<void> {
    const pending = await notifier.getPending();
    const plannedIds = new Set(plan.map(({ id }) => id));
    for (const { id, fireAt } of pending) {
      // Delivery can lag by the lead time, and by an hour for an inexact Android alarm.
      const isAwaitingDelivery = elapsedIds.has(id) && fireAt <= getEarliestFireTime();
      if (!plannedIds.has(id) && !isAwaitingDelivery) await notifier.cancel(id).catch(logError);
    }
    await scheduleChanged(plan, new Set(pending.map(({ id }) => id)));
    for (const id of await notifier.getDeliveredIds()) {
      const hasFiredSincePlanning = plan.some(
        (entry) => entry.id === id && entry.fireAt <= clock.getNow(),
      );
      if (!elapsedIds.has(id) && !hasFiredSincePlanning) await notifier.dismiss(id);
    }
  }

  function getEarliestFireTime(): Date {
    return addSeconds(clock.getNow(), MIN_LEAD_TIME_SECONDS);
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
          const fireAt = max([notification.fireAt, getEarliestFireTime()]);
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
