import { DEFAULT_SETTINGS } from '@/constants/default-settings';
import { createTransferApp, type TransferApp } from '@/test/support/create-transfer-app';

const SECRET = 'zqxsecret';

/** Puts `SECRET` in every kind of row, in the search index and in a page that is already free. */
async function createFilledApp(): Promise<TransferApp> {
  const app = createTransferApp();
  const { buckets, capture, items, purge } = app.services;
  const { id: bucketId } = await buckets.createBucket({ name: SECRET });
  const fields = { title: SECRET, note: `${SECRET} `.repeat(400), tagNames: [SECRET], bucketId };
  const keptId = await app.saveLink({ ...fields, url: `https://example.com/${SECRET}` });
  const purgedId = await app.saveLink(fields);
  await app.saveContent(keptId, SECRET);
  await app.saveContent(purgedId, `${SECRET} `.repeat(5000));
  await items.deleteItems([purgedId]);
  await purge.deleteItemsForever([purgedId]);
  await capture.persistDrafts([{ ...capture.createDraft(), note: SECRET }]);
  return app;
}

function hasSecret(app: TransferApp): boolean {
  // The search index stores a term without the prefix that it shares with the previous one.
  return Buffer.from(app.connection.exportBytes()).includes(SECRET.slice(2));
}

describe('deleteAllData', () => {
  it('leaves no deleted text in the database file', async () => {
    const app = await createFilledApp();
    expect(hasSecret(app)).toBe(true);

    await app.services.transfer.deleteAllData();

    expect(hasSecret(app)).toBe(false);
  });

  it('truncates the write-ahead log after the last write', async () => {
    const app = await createFilledApp();
    const executeScript = jest.spyOn(app.connection, 'executeScript');

    await app.services.transfer.deleteAllData();

    expect(executeScript).toHaveBeenLastCalledWith('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
  });

  it('deletes images, pages and exports', async () => {
    const app = createTransferApp();
    const directories = ['images', 'pages', 'exports'] as const;
    for (const directory of directories) await app.fileStorage.appendText(directory, 'a', SECRET);

    await app.services.transfer.deleteAllData();

    expect(directories.flatMap(app.fileStorage.listFileNames)).toEqual([]);
  });

  it('removes pending and delivered notifications', async () => {
    const app = await createFilledApp();
    await app.openAppAt('2027-03-01T12:00');
    app.clock.setNow('2027-03-02T09:00');
    expect(app.notifier.listDelivered()).toHaveLength(1);

    await app.services.transfer.deleteAllData();

    expect([...app.notifier.listPending(), ...app.notifier.listDelivered()]).toEqual([]);
  });

  it('resets the settings and drafts, but does not repeat the introduction', async () => {
    const app = await createFilledApp();
    const { settings, transfer } = app.services;
    await settings.updateSettings({ theme: 'dark' });
    await settings.markIntroductionSeen();

    await transfer.deleteAllData();

    expect(await settings.getSettings()).toEqual(DEFAULT_SETTINGS);
    expect(await settings.getDeviceState()).toMatchObject({
      hasSeenIntroduction: true,
      captureDrafts: [],
    });
  });

  it('leaves a search index that finds only new links', async () => {
    const app = await createFilledApp();
    await app.services.transfer.deleteAllData();

    await app.saveLink({ title: 'zqxfresh' });

    const { results } = await app.services.search.searchItems({ text: 'zqx' }, null);
    expect(results).toMatchObject([{ item: { title: 'zqxfresh' } }]);
  });

  it('finishes the other steps and says so when one fails', async () => {
    const app = await createFilledApp();
    jest.spyOn(app.notifier, 'cancelAll').mockRejectedValue(new Error('Unavailable'));

    await expect(app.services.transfer.deleteAllData()).rejects.toThrow('Try again to finish');

    expect(hasSecret(app)).toBe(false);
  });
});
