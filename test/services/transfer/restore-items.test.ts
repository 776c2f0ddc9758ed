import {
  buildBackup,
  buildBackupBucket,
  buildBackupItem,
  createTransferApp,
  importItems,
} from '@/test/support/create-transfer-app';

function buildItemBackup(fields: Record<string, unknown>): string {
  return buildBackup({ items: [buildBackupItem(fields)] });
}

describe('restoring a backup', () => {
  it.each([
    ['2027-03-01T12:00:00.001Z', 'From the backup', { updatedCount: 1, duplicateCount: 0 }],
    ['2027-03-01T12:00:00.000Z', 'Local', { updatedCount: 0, duplicateCount: 1 }],
    ['2027-03-01T13:59:00+02:00', 'Local', { updatedCount: 0, duplicateCount: 1 }],
  ])('with updatedAt %s against noon keeps the title “%s”', async (updatedAt, title, counts) => {
    const app = createTransferApp();
    const id = await app.saveLink({ title: 'Local' });

    const result = await app.importContent(buildItemBackup({ id, updatedAt }));

    expect(result).toMatchObject(counts);
    expect(await app.listItems()).toMatchObject([{ title }]);
  });

  it('keeps the newer of two entries that have one id', async () => {
    const newerItem = buildBackupItem({ title: 'Newer', updatedAt: '2027-02-02T00:00:00Z' });

    const items = await importItems(buildBackup({ items: [newerItem, buildBackupItem()] }));

    expect(items).toMatchObject([{ title: 'Newer' }]);
  });

  it('brings an item back from Recently deleted, with its newer local edits', async () => {
    const app = createTransferApp();
    const id = await app.saveLink({ title: 'Local' });
    await app.services.items.deleteItems([id]);

    await app.importContent(buildItemBackup({ id }));

    expect(await app.listItems()).toMatchObject([{ title: 'Local', deletedAt: null }]);
  });

  it('matches buckets and tags by name, ignoring case, and remaps references', async () => {
    const app = createTransferApp();
    const bucket = await app.services.buckets.createBucket({ name: 'Work' });
    const { tagIds } = await app.getItem(await app.saveLink({ tagNames: ['travel'] }));

    await app.importContent(
      buildBackup({
        buckets: [buildBackupBucket('b', 'WORK')],
        tags: [{ id: 't', name: 'Travel' }],
        items: [buildBackupItem({ bucketId: 'b', tagIds: ['t'] })],
      }),
    );

    expect(await app.getItem('item-1')).toMatchObject({ bucketId: bucket.id, tagIds });
  });

  it('matches a renamed bucket by id', async () => {
    const app = createTransferApp();
    const { id } = await app.services.buckets.createBucket({ name: 'Renamed' });

    await app.importContent(buildBackup({ buckets: [buildBackupBucket(id, 'Original')] }));

    expect(await app.services.buckets.getBuckets()).toMatchObject([{ name: 'Renamed' }]);
  });

  it('drops references to buckets and tags that the file lacks', async () => {
    const items = await importItems(buildItemBackup({ bucketId: 'b', tagIds: ['t'] }));

    expect(items).toMatchObject([{ bucketId: null, tagIds: [] }]);
  });

  it.each([
    [0, 'dark'],
    [1, 'system'],
  ])('into a library of %i items leaves the theme %s', async (linkCount, expectedTheme) => {
    const app = createTransferApp();
    await app.saveLinks(linkCount);

    await app.importContent(buildBackup({ settings: { theme: 'dark' } }));

    expect((await app.services.settings.getSettings()).theme).toBe(expectedTheme);
  });

  it('recomputes the canonical URL', async () => {
    const url = 'https://Example.org/a?utm_source=x';

    const items = await importItems(buildItemBackup({ url, canonicalUrl: 'https://other.test/' }));

    expect(items).toMatchObject([{ canonicalUrl: 'https://example.org/a' }]);
  });

  it('skips an item whose URL is not a web link', async () => {
    const result = await createTransferApp().importContent(buildItemBackup({ url: 'file:///a' }));

    expect(result).toMatchObject({ addedCount: 0, skipped: [{ reason: 'notWebLink', count: 1 }] });
  });

  it('ignores imageUri and queues the image again', async () => {
    const app = createTransferApp();
    const imageUrl = 'https://example.org/a.jpg';
    const preview = { state: 'ready', attempts: 0, siteName: '', description: '', imageUrl };

    await app.importContent(buildItemBackup({ preview: { ...preview, imageUri: '../a.db' } }));

    expect(await app.dumpTables()).toMatchObject({
      previews: [{ imageUrl, imageFileName: null }],
      images: [{ url: imageUrl, fileName: null }],
    });
  });

  it('adds an article and its highlights to an item that has none', async () => {
    const [source, target] = [createTransferApp(), createTransferApp()];
    await source.saveContent(await source.saveLink(), 'Hedgerows in spring');
    await target.saveLink();

    const result = await target.importContent(await source.exportText());

    expect(result.updatedCount).toBe(1);
    expect(await target.exportText()).toBe(await source.exportText());
  });

  it('makes a restored article searchable', async () => {
    const [source, target] = [createTransferApp(), createTransferApp()];
    await source.saveContent(await source.saveLink(), 'Hedgerows in spring');

    await target.importContent(await source.exportText());

    const { results } = await target.services.search.searchItems({ text: 'hedgerows' }, null);
    expect(results).toMatchObject([{ snippet: { text: 'Hedgerows in spring' } }]);
  });

  it('reads a long file whose sections are in another order', async () => {
    const items = Array.from({ length: 100 }, (_, index) =>
      buildBackupItem({ id: `item-${index}`, note: 'n'.repeat(5000), tagIds: ['t'] }),
    );
    const sections = JSON.parse(
      buildBackup({ items, tags: [{ id: 't', name: 'late' }] }),
    ) as object;
    const reversedSections = Object.fromEntries(Object.entries(sections).reverse());

    const restoredItems = await importItems(JSON.stringify(reversedSections, null, 2));

    expect(restoredItems.map((item) => item.tagNames)).toEqual(items.map(() => ['late']));
  });

  it.each([
    [
      { status: 'archived', reminderMode: 'custom', dueAt: '2027-04-01T10:00:00Z' },
      { reminderMode: 'none', dueAt: null, archivedAt: '2027-02-01T10:00:00.000Z' },
    ],
    [{ reminderMode: 'digest' }, { dueAt: '2027-03-02T09:00:00.000Z', dueLocalDate: '2027-03-02' }],
    [{ status: 'snoozed' }, { status: 'active', reminderMode: 'none' }],
    [
      { status: 'snoozed', dueAt: '2027-03-05T10:00:00Z', dueLocalDate: '2030-01-01' },
      { status: 'snoozed', reminderMode: 'custom', dueLocalDate: '2027-03-05' },
    ],
    [
      { dueAt: '2027-03-05T10:00:00Z', archivedAt: '2027-02-01T10:00:00Z' },
      { dueAt: null, archivedAt: null },
    ],
  ])('makes the reminder fields of %j consistent', async (fields, expectedFields) => {
    expect(await importItems(buildItemBackup(fields))).toMatchObject([expectedFields]);
  });
});
