import * as fc from 'fast-check';

import { createTransferApp, type TransferApp } from '@/test/support/create-transfer-app';

const PARAMETERS = { seed: 20270301, numRuns: 25 };
const BUCKET_NAMES = ['Work', 'Archive', 'Größe <&> "1"'];
const TAG_NAMES = ['travel', 'salt, pepper', 'a|b', '日本語', '=sum'];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 20 }),
  fc.string({ unit: fc.constantFrom(...'"\'\\,<>&=\n\t{}[] aé'), maxLength: 20 }),
);

const linkArbitrary = fc.record({
  url: fc.webUrl({ withQueryParameters: true, withFragments: true, size: 'xsmall' }),
  title: textArbitrary,
  note: textArbitrary,
  articleText: fc.option(textArbitrary),
  bucketIndex: fc.nat(BUCKET_NAMES.length),
  tagNames: fc.shuffledSubarray(TAG_NAMES),
  reminderMode: fc.constantFrom('digest', 'custom', 'none'),
  action: fc.constantFrom('none', 'archive', 'snooze', 'delete'),
});

const libraryArbitrary = fc.record({
  links: fc.array(linkArbitrary, { maxLength: 12 }),
  settings: fc.record({
    digestEnabled: fc.boolean(),
    digestTime: fc.constantFrom('06:30', '09:00', '18:00'),
    digestMax: fc.integer({ min: 5, max: 50 }),
    theme: fc.constantFrom('system', 'light', 'dark'),
  }),
  exportTime: fc.constantFrom('2027-03-01T12:00', '2027-03-03T08:00', '2027-03-07T19:00'),
});

type Library = typeof libraryArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Builds the library through the services, then lets days pass so that it has digest runs. */
async function createLibrary({ links, settings, exportTime }: Library): Promise<TransferApp> {
  const app = createTransferApp();
  const { buckets, items } = app.services;
  await app.services.settings.updateSettings(settings);
  const bucketIds: string[] = [];
  for (const name of BUCKET_NAMES) bucketIds.push((await buckets.createBucket({ name })).id);

  for (const { articleText, bucketIndex, reminderMode: mode, action, ...fields } of links) {
    const reminder = mode === 'custom' ? { mode, dueAt: '2027-04-01T10:00:00.000Z' } : { mode };
    const id = await app.saveLink({
      ...fields,
      reminder,
      bucketId: bucketIds[bucketIndex] ?? null,
    });
    if (articleText !== null) await app.saveContent(id, articleText);
    if (action === 'archive') await items.archiveItems([id]);
    if (action === 'snooze') await items.snoozeItems([id], { preset: 'nextWeek' });
    if (action === 'delete') await items.deleteItems([id]);
  }
  await app.openAppAt(exportTime);
  return app;
}

describe('for any library', () => {
  it('export, delete all, import and export again gives equal JSON', async () => {
    const property = fc.asyncProperty(libraryArbitrary, async (library) => {
      const app = await createLibrary(library);
      const backup = await app.exportText();

      await app.services.transfer.deleteAllData();
      await app.services.notifications.syncNotifications();
      await app.importContent(backup);

      expect(JSON.parse(await app.exportText())).toEqual(JSON.parse(backup));
    });

    await fc.assert(property, PARAMETERS);
  });

  it.each(['json', 'csv', 'html'] as const)(
    'importing %s twice changes nothing',
    async (format) => {
      const property = fc.asyncProperty(libraryArbitrary, async (library) => {
        const source = await createLibrary(library);
        await source.saveLink();
        const content = await source.exportText(format);
        const app = createTransferApp();
        app.clock.setNow(library.exportTime);
        await app.importContent(content);
        const backup = await app.exportText();

        const result = await app.importContent(content);

        expect(result).toMatchObject({ addedCount: 0, updatedCount: 0 });
        expect(await app.exportText()).toBe(backup);
      });

      await fc.assert(property, PARAMETERS);
    },
  );

  it.each(['csv', 'html'] as const)('%s keeps the text, bucket and tags', async (format) => {
    async function listFields(app: TransferApp) {
      const items = await app.listItems();
      return items
        .map(({ url, title, note, bucket, tagNames, status }) =>
          JSON.stringify([url, title, note, bucket?.name, tagNames, status === 'archived']),
        )
        .sort();
    }
    const property = fc.asyncProperty(libraryArbitrary, async (library) => {
      const links = library.links.map((link, index) => ({
        ...link,
        url: `https://example.org/${index}?a=1&copy=2`,
      }));
      const [source, app] = [await createLibrary({ ...library, links }), createTransferApp()];
      await source.saveLink();

      await app.importContent(await source.exportText(format));

      expect(await listFields(app)).toEqual(await listFields(source));
    });

    await fc.assert(property, PARAMETERS);
  });
});
