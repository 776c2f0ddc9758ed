import { screen } from '@testing-library/react-native';

import { createTestApp } from '@/test/support/create-test-app';
import { pressControl, renderApp, runInApp, swipeCard } from '@/test/support/render-app';

const REMINDER = { mode: 'custom', dueAt: '2027-03-01T15:00:00.000Z' } as const;

/** Leaves the app closed until the reminder of an item titled "Lamp" has been delivered. */
async function deliverReminder() {
  const app = createTestApp();
  const itemId = await app.saveLink({ title: 'Lamp', reminder: REMINDER });
  await app.services.notifications.syncNotifications();
  app.clock.setNow('2027-03-01T15:05');
  return { app, itemId, notificationId: `item:${itemId}` };
}

it('acceptance check 6: swiping left and choosing Tomorrow snoozes until the next digest time', async () => {
  const app = createTestApp();
  const itemId = await app.saveLink();
  await renderApp(app);

  await swipeCard(itemId, 'left');
  await pressControl('Tomorrow, Tue 09:00');

  expect(await app.getItem(itemId)).toMatchObject({
    status: 'snoozed',
    dueAt: '2027-03-02T09:00:00.000Z',
    snoozeCount: 1,
  });
});

it('acceptance check 7: swiping right archives an item and cancels its notification', async () => {
  const app = createTestApp();
  const itemId = await app.saveLink({ title: 'Lamp', reminder: REMINDER });
  await renderApp(app);
  expect(app.notifier.listPending()[0]?.title).toBe('Lamp');

  await swipeCard(itemId, 'right');
  await pressControl('Archive', 'tab');

  expect(screen.getByRole('button', { name: 'Unarchive Lamp' })).toBeOnTheScreen();
  expect(app.notifier.listPending()).toEqual([]);
});

it('acceptance check 12: with permission denied, a custom reminder saves and shows the banner', async () => {
  const app = createTestApp();
  app.notifier.setPermission('denied');
  const itemId = await app.saveLink({ reminder: { mode: 'none' } });
  await renderApp(app, { route: `/item/${itemId}` });

  await pressControl('Reminder, None');
  await pressControl(/^This evening/);

  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  expect((await app.getItem(itemId)).dueAt).toBe('2027-03-01T19:00:00.000Z');
});

it('moves a snoozed item from All to the Snoozed filter', async () => {
  const app = createTestApp();
  const itemId = await app.saveLink({ title: 'Lamp' });
  await renderApp(app);

  await swipeCard(itemId, 'left');
  await pressControl('Later today, 15:00');
  expect(screen.queryByText('Lamp')).not.toBeOnTheScreen();
  await pressControl('Snoozed 1', 'radio');

  expect(screen.getByRole('button', { name: /^Lamp.*Until 15:00/ })).toBeOnTheScreen();
});

describe('the date and time picker', () => {
  async function openPicker() {
    const app = createTestApp();
    const itemId = await app.saveLink();
    await renderApp(app, { route: `/item/${itemId}` });
    await pressControl(/^Reminder/);
    await pressControl('Date & time');
    return { app, itemId };
  }

  it('sets the chosen day and time', async () => {
    const { app, itemId } = await openPicker();

    await pressControl('Wednesday 17 March', 'radio');
    await pressControl('18:00', 'radio');
    await pressControl('Increase minutes');
    await pressControl('Set reminder');

    expect((await app.getItem(itemId)).dueAt).toBe('2027-03-17T18:05:00.000Z');
  });

  it('refuses a past time in place', async () => {
    await openPicker();

    await pressControl('09:00', 'radio');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That time has passed. Choose a later one.',
    );
    expect(screen.getByRole('button', { name: 'Set reminder' })).toBeDisabled();
  });
});

describe('an individual notification, from a cold start', () => {
  it('opens its item', async () => {
    const { app, notificationId } = await deliverReminder();
    app.notifier.tapNotification(notificationId);

    await renderApp(app);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lamp');
  });

  it('archives its item on Done', async () => {
    const { app, itemId, notificationId } = await deliverReminder();
    app.notifier.tapNotification(notificationId, 'done');

    await renderApp(app);

    expect((await app.getItem(itemId)).status).toBe('archived');
  });

  it('offers the snooze choices on Snooze', async () => {
    const { app, notificationId } = await deliverReminder();
    app.notifier.tapNotification(notificationId, 'snooze');

    await renderApp(app);

    expect(screen.getByRole('button', { name: /^Later today/ })).toBeOnTheScreen();
  });

  it('offers to restore an item that was since deleted', async () => {
    const { app, itemId, notificationId } = await deliverReminder();
    app.notifier.tapNotification(notificationId, 'done');
    await app.services.items.deleteItems([itemId]);

    await renderApp(app);

    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  });
});

it('shows a reminder under "Back now" when it comes due while the app is open', async () => {
  const app = createTestApp();
  await app.saveLink({ title: 'Lamp', reminder: REMINDER });
  await renderApp(app, { route: '/digest' });

  await runInApp(() => app.clock.setNow('2027-03-01T15:00'));

  expect(screen.getByRole('heading', { name: 'Back now' })).toBeOnTheScreen();
});
