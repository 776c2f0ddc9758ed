import { createTransferApp, importItems } from '@/test/support/create-transfer-app';

describe('links from other apps', () => {
  it('arrive without a reminder and stay out of the weekly review', async () => {
    const app = createTransferApp();

    await app.importContent('url,created\nhttps://example.com/a,2015-01-01\n');

    expect(await app.listItems()).toMatchObject([{ reminderMode: 'none', dueAt: null }]);
    expect((await app.services.digest.getDigest()).reviewCount).toBe(0);
  });

  it('have their previews deferred', async () => {
    const app = createTransferApp();

    await app.importContent('https://example.com/a');

    expect((await app.dumpTables()).previews).toMatchObject([{ state: 'pending', isDeferred: 1 }]);
  });

  it('are inserted oldest first', async () => {
    const items = await importItems(
      'url,title,created\nhttps://example.com/a,New,2024-01-01\nhttps://example.com/b,Old,2015-01-01\n',
    );

    expect(items.map((item) => item.title)).toEqual(['Old', 'New']);
  });

  it('can be searched', async () => {
    const app = createTransferApp();
    await app.importContent('url,note\nhttps://example.com/a,Crème brûlée\n');

    const { results } = await app.services.search.searchItems({ text: 'creme' }, null);

    expect(results).toHaveLength(1);
  });

  it('count as already saved if the library or an earlier row has them', async () => {
    const app = createTransferApp();
    await app.saveLink({ url: 'https://www.example.com/a?utm_source=x' });

    const result = await app.importContent(
      'http://example.com/a/\nhttps://example.com/b\nhttps://example.com/b#top',
    );

    expect(result).toMatchObject({ addedCount: 1, duplicateCount: 2 });
  });

  it('join an existing bucket whose name differs only in case', async () => {
    const app = createTransferApp();
    const bucket = await app.services.buckets.createBucket({ name: 'Recipes' });

    await app.importContent('url,folder\nhttps://example.com/a,RECIPES\n');

    expect(await app.listItems()).toMatchObject([{ bucketId: bucket.id }]);
  });

  it('are skipped with a reason if a share would refuse their URL', async () => {
    const longUrl = `https://example.com/${'a'.repeat(9000)}`;
    const rows = ['https://example.com/,A', 'javascript:alert(1),B', ',C', `${longUrl},D`];

    const { skipped } = await createTransferApp().importContent(['url,title', ...rows].join('\n'));

    expect(skipped).toMatchObject([
      { reason: 'notWebLink', count: 1, examples: ['javascript:alert(1)'] },
      { reason: 'missingUrl', count: 1, examples: ['C'] },
      { reason: 'urlTooLong', count: 1 },
    ]);
  });

  it('keep an unreadable date’s link, dated now, and report it', async () => {
    const app = createTransferApp();

    const { adjusted } = await app.importContent('url,created\nhttps://example.com/a,soon\n');

    expect(adjusted).toMatchObject([{ reason: 'unreadableDate', count: 1 }]);
    expect(await app.listItems()).toMatchObject([{ createdAt: '2027-03-01T12:00:00.000Z' }]);
  });

  it('have values over a limit shortened and reported', async () => {
    const app = createTransferApp();
    const tags = ['x'.repeat(31), ...Array.from({ length: 20 }, (_, index) => `tag${index}`)];
    const cells = ['t'.repeat(301), 'n'.repeat(5001), 'f'.repeat(41), tags.join('|')];

    const { adjusted } = await app.importContent(
      `url,title,note,folder,tags\nhttps://example.com/a,${cells.join(',')}\n`,
    );

    expect(await app.listItems()).toMatchObject([
      {
        title: 't'.repeat(300),
        note: 'n'.repeat(5000),
        bucket: { name: 'f'.repeat(40) },
        tagNames: ['x'.repeat(30), ...tags.slice(1, 20)],
      },
    ]);
    expect(adjusted.map(({ reason }) => reason).sort()).toEqual([
      'bucketShortened',
      'noteShortened',
      'tagShortened',
      'titleShortened',
      'tooManyTags',
    ]);
  });

  it('use the host where the title only repeats the URL', async () => {
    const items = await importItems('title,url\nhttps://example.com/a,https://example.com/a\n');

    expect(items).toMatchObject([{ title: 'example.com' }]);
  });

  it('keep SQL in a title as text', async () => {
    const items = await importItems("url,title\nhttps://example.com/a,'); DROP TABLE items; --\n");

    expect(items).toMatchObject([{ title: "'); DROP TABLE items; --" }]);
  });
});
