import {
  buildBackup,
  buildBackupItem,
  createTransferApp,
} from '@/test/support/create-transfer-app';

function buildRun(localDate: string, itemIds = ['item-1']) {
  return { kind: 'daily', localDate, runAt: `${localDate}T09:00:00.000Z`, itemIds };
}

function buildDigestItem(dueAt: string, fields: Record<string, unknown> = {}) {
  return buildBackupItem({ reminderMode: 'digest', dueAt, ...fields });
}

describe('restoring reminders and digest runs', () => {
  it('does not replay the days since the backup was made', async () => {
    const app = createTransferApp();
    const runAt = '2027-02-02T09:00:00.000Z';
    const items = [buildDigestItem(runAt, { lastSurfacedAt: runAt })];

    await app.importContent(buildBackup({ items, digestRuns: [buildRun('2027-02-02')] }));

    expect(await app.dumpTables()).toMatchObject({
      items: [{ ignoredCount: 0, lastSurfacedAt: runAt }],
      digest_runs: [{ localDate: '2027-03-01' }, { localDate: '2027-02-02' }],
    });
  });

  it('lists a past reminder under “Back now”', async () => {
    const app = createTransferApp();
    const items = [buildBackupItem({ reminderMode: 'custom', dueAt: '2027-02-10T15:00:00Z' })];

    await app.importContent(buildBackup({ items }));

    expect((await app.services.digest.getDigest()).elapsedItems).toMatchObject([{ id: 'item-1' }]);
  });

  it('schedules a future reminder', async () => {
    const app = createTransferApp();
    const items = [buildBackupItem({ reminderMode: 'custom', dueAt: '2027-03-01T15:00:00Z' })];

    await app.importContent(buildBackup({ items }));
    await app.services.notifications.syncNotifications();

    expect(app.notifier.listPending()[0]?.fireAt).toEqual(new Date('2027-03-01T15:00:00Z'));
  });

  it('moves a future digest item to this device’s digest time', async () => {
    const app = createTransferApp();
    await app.saveLink();

    await app.importContent(buildBackup({ items: [buildDigestItem('2027-03-03T18:00:00Z')] }));

    expect((await app.getItem('item-1')).dueAt).toBe('2027-03-03T09:00:00.000Z');
  });

  it('replaces the empty run that an empty library recorded today', async () => {
    const app = createTransferApp();
    await app.openAppAt('2027-03-01T12:00');

    await app.importContent(buildBackup({ digestRuns: [buildRun('2027-03-01')] }));

    expect((await app.services.digest.getDigest()).run?.itemIds).toEqual(['item-1']);
  });

  it('still runs today’s digest if the restored digest time is yet to come', async () => {
    const app = createTransferApp();
    await app.openAppAt('2027-03-01T12:00');
    const items = [buildDigestItem('2027-03-01T18:00:00Z')];

    await app.importContent(buildBackup({ items, settings: { digestTime: '18:00' } }));
    await app.openAppAt('2027-03-01T18:00');

    expect((await app.services.digest.getDigest()).pendingItems).toMatchObject([{ id: 'item-1' }]);
  });

  it('keeps a local run that has items', async () => {
    const app = createTransferApp();
    const itemId = await app.saveLink();
    await app.openAppAt('2027-03-03T08:00');

    await app.importContent(buildBackup({ digestRuns: [buildRun('2027-03-02')] }));

    expect((await app.services.digest.getDigest()).run?.itemIds).toEqual([itemId]);
  });

  it('does not let another device’s run use up today’s digest', async () => {
    const app = createTransferApp();
    await app.services.settings.updateSettings({ digestEnabled: false });
    const itemId = await app.saveLink();
    await app.openAppAt('2027-03-02T12:00');

    await app.importContent(buildBackup({ digestRuns: [buildRun('2027-03-02')] }));
    await app.services.settings.updateSettings({ digestEnabled: true });

    expect((await app.services.digest.getDigest()).run?.itemIds).toEqual([itemId]);
  });

  it('does not let a future run stop the digests', async () => {
    const app = createTransferApp();
    const items = [buildDigestItem('2027-03-02T09:00:00Z')];

    await app.importContent(buildBackup({ items, digestRuns: [buildRun('2031-01-01')] }));
    await app.openAppAt('2027-03-02T09:00');

    expect((await app.services.digest.getDigest()).run?.localDate).toBe('2027-03-02');
  });

  it('keeps one run per date, and only entries whose item exists', async () => {
    const app = createTransferApp();
    const run = buildRun('2027-02-02', ['item-1', 'item-1', 'missing']);

    await app.importContent(buildBackup({ digestRuns: [run, run] }));

    expect((await app.dumpTables()).digest_entries).toMatchObject([
      { runId: 'daily:2027-02-02', itemId: 'item-1' },
    ]);
  });
});
