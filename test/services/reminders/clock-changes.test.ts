import { createTestApp } from '@/test/support/create-test-app';

describe('a time zone change', () => {
  it('moves a digest item to the same local date and time in the new zone', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink();

    setTimeZone('America/New_York');
    await app.openAppAt('2027-03-01T20:00Z');

    expect((await app.getItem(itemId)).dueAt).toBe('2027-03-02T14:00:00.000Z');
  });

  it('keeps the instant of a custom reminder', async () => {
    const app = createTestApp();
    await app.saveLink({ reminder: { mode: 'custom', dueAt: '2027-03-03T15:00:00.000Z' } });

    setTimeZone('Asia/Tokyo');
    await app.openAppAt('2027-03-01T20:00Z');

    expect(app.notifier.listPending()[0]?.fireAt).toEqual(new Date('2027-03-03T15:00Z'));
  });

  it('schedules a new reminder while Date still uses the old zone', async () => {
    const app = createTestApp();
    jest.spyOn(app.clock, 'isTimeZoneStale').mockReturnValue(true);

    await app.saveLink({ reminder: { mode: 'custom', dueAt: '2027-03-01T15:00:00.000Z' } });
    await app.services.notifications.syncNotifications();

    expect(app.notifier.listPending()[0]?.fireAt).toEqual(new Date('2027-03-01T15:00Z'));
  });

  it('reloads the app on foregrounding while Date still uses the old zone', async () => {
    const app = createTestApp();
    const reloadApp = jest.spyOn(app.appLifecycle, 'reloadApp');
    const stopBackgroundWork = app.services.lifecycle.startBackgroundWork();
    jest.spyOn(app.clock, 'isTimeZoneStale').mockReturnValue(true);

    app.appLifecycle.setVisibility('foreground');
    await new Promise((resolve) => reloadApp.mockImplementation(async () => resolve(undefined)));
    stopBackgroundWork();

    expect(reloadApp).toHaveBeenCalledTimes(1);
  });
});

describe('a clock that moves back', () => {
  it('replays nothing twice within a day', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink();
    await app.openAppAt('2027-03-03T10:00');

    await app.openAppAt('2027-03-03T08:00');
    await app.openAppAt('2027-03-03T10:00');

    expect((await app.getItem(itemId)).ignoredCount).toBe(1);
  });

  it('moves digest items to the next digest after more than a day', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink();
    await app.openAppAt('2027-06-01T12:00');

    await app.openAppAt('2027-03-01T13:00');

    expect((await app.getItem(itemId)).dueAt).toBe('2027-03-02T09:00:00.000Z');
  });

  it('discards the future runs after more than a day', async () => {
    const app = createTestApp();
    await app.saveLink();
    await app.openAppAt('2027-06-01T12:00');

    await app.openAppAt('2027-03-01T13:00');

    expect(await app.services.digest.getLastDigestDate()).toBe('2027-03-01');
  });
});
