import { createTestApp, type TestApp } from '@/test/support/create-test-app';

async function getDigestTitles({ services }: TestApp): Promise<string[]> {
  return (await services.digest.getDigest()).pendingItems.map((item) => item.title);
}

async function getRunTimes({ connection }: TestApp): Promise<string[]> {
  const runs = await connection.getAll<{ runAt: string }>(
    `SELECT runAt FROM digest_runs WHERE kind = 'daily' AND localDate > '2027-03-01' ORDER BY runAt`,
  );
  return runs.map(({ runAt }) => runAt.slice(5, 16));
}

describe('replay', () => {
  it('records one run for each day that the app was closed', async () => {
    const app = createTestApp();
    await app.saveLink();

    await app.openAppAt('2027-03-04T12:00');

    expect(await getRunTimes(app)).toEqual(['03-02T09:00', '03-03T09:00', '03-04T09:00']);
  });

  it('leaves updatedAt alone', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink();

    await app.openAppAt('2027-03-04T12:00');

    expect((await app.getItem(itemId)).updatedAt).toBe('2027-03-01T12:00:00.000Z');
  });

  it('keeps the local digest time across a daylight saving change', async () => {
    const app = createTestApp();
    await app.openAppAt('2027-03-27T08:00');

    await app.openAppAt('2027-03-28T12:00');

    expect(await getRunTimes(app)).toEqual(['03-27T09:00', '03-28T08:00']);
  });
});

describe('a backlog', () => {
  it('reports the items that did not fit as waiting', async () => {
    const app = createTestApp();
    await app.saveLinks(12);

    await app.openAppAt('2027-03-02T09:00');

    expect((await app.services.digest.getDigest()).waitingCount).toBe(2);
  });

  it('leads the next digest with the items that did not fit', async () => {
    const app = createTestApp();
    await app.saveLinks(12);

    await app.openAppAt('2027-03-03T09:00');

    expect((await getDigestTitles(app)).slice(0, 3)).toEqual(['Link 11', 'Link 12', 'Link 1']);
  });

  it('does not count an item that did not fit as ignored', async () => {
    const app = createTestApp();
    await app.saveLinks(11);
    const lastId = await app.saveLink();

    await app.openAppAt('2027-03-03T09:00');

    expect((await app.getItem(lastId)).ignoredCount).toBe(0);
  });
});

describe('a surfaced item', () => {
  async function surfaceItem() {
    const app = createTestApp();
    const itemId = await app.saveLink();
    await app.openAppAt('2027-03-02T10:00');
    return { app, itemId };
  }

  it('counts as ignored at the next run', async () => {
    const { app, itemId } = await surfaceItem();

    await app.openAppAt('2027-03-03T09:00');

    expect(await app.getItem(itemId)).toMatchObject({
      ignoredCount: 1,
      dueAt: '2027-03-03T09:00:00.000Z',
    });
  });

  it('counts as ignored when it was skipped', async () => {
    const { app, itemId } = await surfaceItem();
    await app.services.digest.skipItem('daily:2027-03-02', itemId);

    await app.openAppAt('2027-03-03T09:00');

    expect((await app.getItem(itemId)).ignoredCount).toBe(1);
  });

  it('counts as ignored when only its note was edited', async () => {
    const { app, itemId } = await surfaceItem();
    await app.services.items.setNote(itemId, 'Edited');

    await app.openAppAt('2027-03-03T09:00');

    expect((await app.getItem(itemId)).ignoredCount).toBe(1);
  });

  it('returns in the next digest, not ignored, after Open', async () => {
    const { app, itemId } = await surfaceItem();
    await app.services.items.markItemOpened(itemId);

    await app.openAppAt('2027-03-03T09:00');

    expect(await app.getItem(itemId)).toMatchObject({
      ignoredCount: 0,
      lastSurfacedAt: '2027-03-03T09:00:00.000Z',
    });
  });

  it('is pending again after Done is undone', async () => {
    const { app, itemId } = await surfaceItem();
    const undoArchive = await app.services.items.archiveItems([itemId]);

    await undoArchive();

    expect(await getDigestTitles(app)).toEqual(['example.com']);
  });
});

describe('a change of the digest time', () => {
  it('runs next tomorrow when today has already run', async () => {
    const app = createTestApp();
    await app.saveLink();
    await app.openAppAt('2027-03-02T12:00');

    await app.services.settings.updateSettings({ digestTime: '18:00' });
    await app.openAppAt('2027-03-03T20:00');

    expect(await getRunTimes(app)).toEqual(['03-02T09:00', '03-03T18:00']);
  });

  async function moveDigestEarlier() {
    const app = createTestApp();
    await app.services.settings.updateSettings({ digestTime: '18:00' });
    await app.saveLink({ title: 'Due tonight' });
    await app.openAppAt('2027-03-02T12:00');
    await app.services.settings.updateSettings({ digestTime: '09:00' });
    return app;
  }

  it('runs today at once when the new time has passed', async () => {
    expect(await getDigestTitles(await moveDigestEarlier())).toEqual(['Due tonight']);
  });

  it('sends no notification for that run', async () => {
    const app = await moveDigestEarlier();

    await app.services.notifications.syncNotifications();

    expect(app.notifier.listPending()[0]?.fireAt).toEqual(new Date('2027-03-03T09:00'));
  });

  it('keeps the local date of a snoozed item', async () => {
    const app = createTestApp();
    const itemId = await app.saveLink();
    await app.services.items.snoozeItems([itemId], { preset: 'nextWeek' });

    await app.services.settings.updateSettings({ digestTime: '07:30' });

    expect((await app.getItem(itemId)).dueAt).toBe('2027-03-08T07:30:00.000Z');
  });
});

describe('with the digest off', () => {
  async function turnDigestOff() {
    const app = createTestApp();
    await app.saveLink({ title: 'Due' });
    await app.services.settings.updateSettings({ digestEnabled: false });
    await app.openAppAt('2027-03-05T12:00');
    return app;
  }

  it('records no run', async () => {
    expect(await getRunTimes(await turnDigestOff())).toEqual([]);
  });

  it('lists what is due', async () => {
    expect(await getDigestTitles(await turnDigestOff())).toEqual(['Due']);
  });

  it('resumes with one run', async () => {
    const app = await turnDigestOff();

    await app.services.settings.updateSettings({ digestEnabled: true });

    expect(await getRunTimes(app)).toEqual(['03-05T12:00']);
  });
});
