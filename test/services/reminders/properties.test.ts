import { addMinutes } from 'date-fns/addMinutes';
import * as fc from 'fast-check';

import { getNotifiedItemId } from '@/services/notifications/notification-ids';
import { getShiftedTimeOfDay } from '@/services/reminders/quiet-hours';
import type { TestApp } from '@/test/support/create-test-app';
import { historyArbitrary, playHistory } from '@/test/support/reminder-histories';
import { getLocalDate, getLocalTime } from '@/utils/local-time';

const RUN_OPTIONS = { seed: 2027, numRuns: 12 };
const MINUTES_PER_DAY = 24 * 60;

/** Asserts `checkApp` after each step of random histories. */
function assertAfterEachStep(checkApp: (app: TestApp) => Promise<void> | void) {
  return fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) => {
      await playHistory(history, { afterStep: checkApp });
    }),
    RUN_OPTIONS,
  );
}

async function dumpState({ connection }: TestApp) {
  const tables = ['items', 'digest_runs', 'digest_entries', 'device_state'];
  return Promise.all(
    tables.map((table) => connection.getAll(`SELECT * FROM ${table} ORDER BY 1, 2`)),
  );
}

it('shows a list as long as the count of the digest that fired', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, fc.nat(12), async (history, unopenedDigestCount) => {
      const app = await playHistory(history);
      await app.saveLink();
      await app.services.settings.updateSettings({ digestEnabled: true });
      await app.services.notifications.syncNotifications();
      const digests = app.notifier.listPending().filter(({ kind }) => kind === 'digest');
      const { fireAt = '', title = '' } = digests[unopenedDigestCount] ?? {};

      await app.openAppAt(fireAt);

      expect((await app.services.digest.getDigest()).pendingItems).toHaveLength(parseInt(title));
    }),
    RUN_OPTIONS,
  ));

it('schedules exactly the reviews that later turn out not to be empty', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, fc.nat(60), async (history, backlogCount) => {
      const app = await playHistory(history);
      await app.services.items.setReminder(await app.saveLinks(backlogCount), { mode: 'digest' });
      await app.services.notifications.syncNotifications();
      const startTime = app.clock.getNow();
      const endTime = addMinutes(startTime, 28 * MINUTES_PER_DAY);
      const scheduledRuns = app.notifier
        .listPending()
        .filter(({ kind, fireAt }) => kind === 'review' && fireAt <= endTime)
        .map(({ id }) => ({ id }));

      await app.openAppAt(endTime);

      expect(scheduledRuns).toEqual(
        await app.connection.getAll(
          `SELECT id FROM digest_runs WHERE kind = 'weekly' AND runAt > ? ORDER BY runAt`,
          [startTime.toISOString()],
        ),
      );
    }),
    RUN_OPTIONS,
  ));

it('stores the same state however often the app is opened', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) => {
      const rarelyOpened = await dumpState(await playHistory(history));

      const oftenOpened = await dumpState(await playHistory(history, { extraOpenCount: 3 }));

      expect(oftenOpened).toEqual(rarelyOpened);
    }),
    RUN_OPTIONS,
  ));

it('surfaces an item with N due items ahead within N / digestMax + 1 runs', () =>
  fc.assert(
    fc.asyncProperty(historyArbitrary, fc.integer({ min: 1, max: 20 }), async (history, count) => {
      const app = await playHistory(history);
      const { digestMax } = await app.services.settings.updateSettings({ digestEnabled: true });
      await app.saveLinks(count);
      const item = await app.getItem(await app.saveLink());
      await app.openAppAt(new Date(Date.parse(item.dueAt ?? '') - 1));
      const itemsAhead = await app.connection.getAll(
        'SELECT id FROM items WHERE deletedAt IS NULL AND dueAt <= ? AND id <> ?',
        [item.dueAt, item.id],
      );
      const runCount = Math.floor(itemsAhead.length / digestMax) + 1;

      // The extra two hours absorb a daylight saving change without reaching a further run.
      await app.openAppAt(addMinutes(app.clock.getNow(), (runCount - 1) * MINUTES_PER_DAY + 120));

      expect((await app.getItem(item.id)).lastSurfacedAt).not.toBeNull();
    }),
    RUN_OPTIONS,
  ));

it('delivers at most one digest on a local date', () =>
  assertAfterEachStep(({ notifier }) => {
    const dates = [...notifier.getDeliveryLog(), ...notifier.listPending()]
      .filter(({ kind }) => kind === 'digest')
      .map(({ fireAt }) => getLocalDate(fireAt));

    expect(dates).toEqual([...new Set(dates)]);
  }));

it('schedules nothing in quiet hours', () =>
  assertAfterEachStep(async ({ notifier, services }) => {
    const settings = await services.settings.getSettings();

    const quietTimes = notifier
      .listPending()
      .filter(({ fireAt }) => getShiftedTimeOfDay(getLocalTime(fireAt), settings) !== null);

    expect(quietTimes).toEqual([]);
  }));

// The fake notifier rejects a request over its limit or in the past, and the sync logs that.
it('never exceeds the pending limit or schedules in the past', () =>
  assertAfterEachStep(({ loggedErrors }) => {
    expect(loggedErrors).toEqual([]);
  }));

it('keeps no notification for an archived or deleted item', () =>
  assertAfterEachStep(async ({ notifier, connection }) => {
    const closedItems = await connection.getAll<{ id: string }>(
      `SELECT id FROM items WHERE status = 'archived' OR deletedAt IS NOT NULL`,
    );
    const notifiedIds = [...notifier.listDelivered(), ...notifier.listPending()].map(({ id }) =>
      getNotifiedItemId(id),
    );

    expect(closedItems.filter(({ id }) => notifiedIds.includes(id))).toEqual([]);
  }));
