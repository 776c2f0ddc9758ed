import { addHours } from 'date-fns/addHours';

import { createTestApp, type TestApp } from '@/test/support/create-test-app';
import type { NotificationKind } from '@/types/notifier';

const REMINDER = { mode: 'custom', dueAt: '2027-03-01T15:00:00.000Z' } as const;
const NOTICE = 'Open Morrowmark to keep reminders coming';

async function syncAndList({ services, notifier }: TestApp, kind: NotificationKind) {
  await services.notifications.syncNotifications();
  return notifier.listPending().filter((notification) => notification.kind === kind);
}

async function saveReminders(app: TestApp, reminderCount: number): Promise<void> {
  for (let hours = 1; hours <= reminderCount; hours += 1) {
    const dueAt = addHours(app.clock.getNow(), hours).toISOString();
    await app.saveLink({ title: `Hour ${hours}`, reminder: { mode: 'custom', dueAt } });
  }
}

it('schedules nothing for a library with nothing due', async () => {
  const app = createTestApp();

  await app.services.notifications.syncNotifications();

  expect(app.notifier.listPending()).toEqual([]);
});

it('projects the count of a later digest', async () => {
  const app = createTestApp();
  await app.saveLink();
  await app.services.items.snoozeItems([await app.saveLink()], { preset: 'nextWeek' });

  const titles = (await syncAndList(app, 'digest')).map(({ title }) => title);

  expect(titles.slice(5, 7)).toEqual(['1 item to revisit', '2 items to revisit']);
});

it('schedules the first review for the first Sunday on which it is not empty', async () => {
  const app = createTestApp();
  await app.saveLink({ reminder: { mode: 'none' } });

  const [review] = await syncAndList(app, 'review');

  expect(review).toMatchObject({ fireAt: new Date('2027-03-21T18:00'), route: '/review' });
});

describe('over the pending limit', () => {
  it('reserves 14 digests and 2 reviews, then takes the earliest reminders', async () => {
    const app = createTestApp();
    await saveReminders(app, 50);

    expect(await syncAndList(app, 'digest')).toHaveLength(14);
    expect(await syncAndList(app, 'review')).toHaveLength(2);
    expect((await syncAndList(app, 'item')).at(-1)?.title).toBe('Hour 44');
  });

  it('adds the notice to the last reminder that fits', async () => {
    const app = createTestApp();
    await saveReminders(app, 50);

    const reminders = await syncAndList(app, 'item');

    expect(reminders.filter(({ body }) => body.includes(NOTICE))).toMatchObject([
      { title: 'Hour 44' },
    ]);
  });

  it('adds no notice to reminders that all fit', async () => {
    const app = createTestApp();
    await saveReminders(app, 2);

    expect((await syncAndList(app, 'item')).at(-1)?.body).not.toContain(NOTICE);
  });
});

it('makes no native call for a notification that is unchanged', async () => {
  const app = createTestApp();
  await app.saveLink();
  await app.services.notifications.syncNotifications();
  const schedule = jest.spyOn(app.notifier, 'schedule');

  await app.services.notifications.syncNotifications();

  expect(schedule).not.toHaveBeenCalled();
});

it('repairs the schedule after the notifier has thrown', async () => {
  const app = createTestApp();
  const schedule = jest.spyOn(app.notifier, 'schedule').mockRejectedValue(new Error('Unavailable'));
  await app.saveLink({ reminder: REMINDER });
  await app.services.notifications.syncNotifications();
  schedule.mockRestore();

  expect(await syncAndList(app, 'item')).toHaveLength(1);
});

it('never interleaves overlapping calls', async () => {
  const app = createTestApp();
  await app.saveLink({ reminder: REMINDER });
  const schedule = jest.spyOn(app.notifier, 'schedule');
  const { syncNotifications } = app.services.notifications;

  await Promise.all([syncNotifications(), Promise.resolve().then(syncNotifications)]);

  expect(schedule.mock.calls.filter(([id]) => id.startsWith('item:'))).toHaveLength(1);
});

it('leaves an alarm alone that the system has not delivered on time', async () => {
  const app = createTestApp();
  const itemId = await app.saveLink({ reminder: REMINDER });
  const lateAlarm = { id: `item:${itemId}`, fireAt: new Date(REMINDER.dueAt) };
  jest.spyOn(app.notifier, 'getPending').mockResolvedValue([lateAlarm]);
  const cancel = jest.spyOn(app.notifier, 'cancel');

  await app.openAppAt('2027-03-01T15:20');

  expect(cancel).not.toHaveBeenCalled();
});

it('delivers a reminder that was rescheduled seconds before its time', async () => {
  const app = createTestApp();
  await app.saveLink({ reminder: REMINDER });
  await app.openAppAt('2027-03-01T14:59:58');

  await app.openAppAt('2027-03-01T15:00:00');
  await app.openAppAt('2027-03-01T15:00:10');

  expect(app.notifier.listDelivered()).toMatchObject([{ kind: 'item' }]);
});

it('keeps a notification that fires during a sync', async () => {
  const app = createTestApp();
  await app.saveLink({ reminder: REMINDER });
  await app.services.notifications.syncNotifications();
  const { getDeliveredIds } = app.notifier;
  jest.spyOn(app.notifier, 'getDeliveredIds').mockImplementation(() => {
    app.clock.setNow(REMINDER.dueAt);
    return getDeliveredIds();
  });

  await app.openAppAt('2027-03-01T14:59:59');

  expect(app.notifier.listDelivered()).toMatchObject([{ kind: 'item' }]);
});

it('dismisses all but the latest digest and review', async () => {
  const app = createTestApp();
  await app.saveLink();
  await app.services.notifications.syncNotifications();

  await app.openAppAt('2027-03-15T12:00');

  const deliveredIds = app.notifier.listDelivered().map(({ id }) => id);
  expect(deliveredIds).toEqual(['weekly:2027-03-14', 'daily:2027-03-15']);
});

it('dismisses the delivered notification of a completed item', async () => {
  const app = createTestApp();
  const itemId = await app.saveLink({ reminder: REMINDER });
  await app.services.notifications.syncNotifications();
  await app.openAppAt('2027-03-01T15:20');
  expect(app.notifier.listDelivered()).toHaveLength(1);

  await app.services.items.archiveItems([itemId]);
  await app.services.notifications.syncNotifications();

  expect(app.notifier.listDelivered()).toEqual([]);
});

it('restores the reminder when a delete is undone', async () => {
  const app = createTestApp();
  const undoDelete = await app.services.items.deleteItems([
    await app.saveLink({ reminder: REMINDER }),
  ]);
  expect(await syncAndList(app, 'item')).toEqual([]);

  await undoDelete();

  expect(await syncAndList(app, 'item')).toHaveLength(1);
});

it('extends the schedule from the background task', async () => {
  const app = createTestApp();
  app.connectivity.setState({ isOnline: false });
  await app.saveLink();
  app.clock.setNow('2027-06-01T12:00');

  await app.services.lifecycle.runBackgroundTask();

  expect(app.notifier.listPending()[0]?.fireAt).toEqual(new Date('2027-06-02T09:00'));
});
