import { createTestApp } from '@/test/support/create-test-app';

const REMINDER = { mode: 'custom', dueAt: '2027-03-02T08:30:00.000Z' } as const;

describe('snooze', () => {
  it.each([
    ['laterToday', 'custom', '2027-03-01T15:00:00.000Z'],
    ['tomorrow', 'digest', '2027-03-02T09:00:00.000Z'],
    ['nextWeek', 'digest', '2027-03-08T09:00:00.000Z'],
  ] as const)('%s uses mode %s, due at %s', async (preset, reminderMode, dueAt) => {
    const app = createTestApp();
    const itemId = await app.saveLink();

    await app.services.items.snoozeItems([itemId], { preset });

    expect(await app.getItem(itemId)).toMatchObject({ status: 'snoozed', reminderMode, dueAt });
  });

  it('notifies individually for an item that had a custom reminder', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink({ reminder: REMINDER });

    await app.services.items.snoozeItems([itemId], { preset: 'tomorrow' });

    expect((await app.getItem(itemId)).reminderMode).toBe('custom');
  });

  it('notifies individually while the digest is off', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink();
    await app.services.settings.updateSettings({ digestEnabled: false });

    await app.services.items.snoozeItems([itemId], { preset: 'tomorrow' });

    expect((await app.getItem(itemId)).reminderMode).toBe('custom');
  });

  it('returns the item in time for the digest that it is due at', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink();
    await app.services.items.snoozeItems([itemId], { preset: 'nextWeek' });

    await app.openAppAt('2027-03-08T09:00');

    expect(await app.services.digest.getDigest()).toMatchObject({
      pendingItems: [{ id: itemId, status: 'active' }],
      elapsedItems: [],
    });
  });

  it('shows under "Back now" when a backlog keeps it out of the digest', async () => {
    const app = createTestApp();
    await app.saveLinks(10);
    const itemId = await app.saveLink();
    await app.services.items.snoozeItems([itemId], { preset: 'tomorrow' });

    await app.openAppAt('2027-03-02T09:00');

    expect((await app.services.digest.getDigest()).elapsedItems).toMatchObject([{ id: itemId }]);
  });
});

describe('a custom reminder', () => {
  it('joins the first digest at least an hour after its delivery', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink({ reminder: REMINDER });

    await app.openAppAt('2027-03-02T12:00');

    expect(await app.getItem(itemId)).toMatchObject({
      reminderMode: 'digest',
      dueAt: '2027-03-03T09:00:00.000Z',
      lastSurfacedAt: null,
    });
  });

  it('leaves "Back now" once it is opened', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink({ reminder: REMINDER });
    await app.openAppAt('2027-03-02T12:00');

    await app.services.items.markItemOpened(itemId);

    expect((await app.services.digest.getDigest()).elapsedCount).toBe(0);
  });

  it('is delivered when quiet hours end', async () => {
    const app = createTestApp();
    await app.services.settings.updateSettings({ quietStart: '22:00', quietEnd: '07:00' });
    await app.saveLink({ reminder: { mode: 'custom', dueAt: '2027-03-02T23:00:00.000Z' } });

    await app.openAppAt('2027-03-02T23:30');

    expect(app.notifier.listPending()[0]?.fireAt).toEqual(new Date('2027-03-03T07:00'));
  });

  it('joins the digest silently while individual reminders are off', async () => {
    const app = createTestApp();
    await app.services.settings.updateSettings({ customRemindersEnabled: false });
    await app.saveLink({ reminder: REMINDER });

    await app.services.notifications.syncNotifications();

    expect(app.notifier.listPending()[0]).toMatchObject({
      title: '1 item to revisit',
      fireAt: new Date('2027-03-03T09:00'),
    });
  });
});

describe('the weekly review', () => {
  it.each([
    ['2027-03-04T08:59', 0],
    ['2027-03-04T09:00', 1],
  ])('at %s lists %i items that were surfaced on 2 and 3 March', async (time, expectedCount) => {
    const app = createTestApp();
    await app.saveLink();

    await app.openAppAt(time);

    expect(await app.services.review.getNextRound()).toHaveLength(expectedCount);
  });

  it.each([
    ['2027-03-15T12:00', 0],
    ['2027-03-15T12:01', 1],
  ])('at %s lists %i items untouched since 1 March', async (time, expectedCount) => {
    const app = createTestApp();
    await app.saveLink({ reminder: { mode: 'none' } });

    await app.openAppAt(time);

    expect(await app.services.review.getNextRound()).toHaveLength(expectedCount);
  });

  it('takes the oldest 20 items for a round', async () => {
    const app = createTestApp();
    const itemIds = await app.saveLinks(25);

    await app.openAppAt('2027-03-20T12:00');

    expect(await app.services.review.getNextRound()).toEqual(itemIds.slice(0, 20));
  });

  it('is recorded as a weekly run', async () => {
    const app = createTestApp();
    await app.saveLink();

    await app.openAppAt('2027-03-08T12:00');

    expect(
      await app.connection.getAll(`SELECT runAt FROM digest_runs WHERE kind = 'weekly'`),
    ).toEqual([{ runAt: '2027-03-07T18:00:00.000Z' }]);
  });
});
