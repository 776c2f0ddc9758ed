import { readFileSync } from 'node:fs';

import { SCHEMA_VERSION } from '@/database/migrations';
import { createTestDependencies } from '@/test/support/create-test-app';
import { createTransferApp } from '@/test/support/create-transfer-app';

// Users keep files of this version for good, so a schema change must not regenerate the fixtures.
const DATABASE_BYTES = new Uint8Array(readFileSync('test/fixtures/database-v1.sqlite'));
const EXPORT_TEXT = readFileSync('test/fixtures/export-v1.json', 'utf8');
const FIXTURE_TIME = '2027-03-02T12:00';

async function openDatabaseFixture() {
  const app = createTransferApp(createTestDependencies(DATABASE_BYTES));
  app.clock.setNow(FIXTURE_TIME);
  await app.services.lifecycle.openLibrary();
  return app;
}

async function importExportFixture() {
  const app = createTransferApp();
  app.clock.setNow(FIXTURE_TIME);
  await app.importContent(EXPORT_TEXT);
  return app;
}

describe.each([
  ['database', openDatabaseFixture],
  ['export', importExportFixture],
])('a version 1 %s', (_kind, openFixture) => {
  it('opens with its items, buckets, tags and reminders', async () => {
    const app = await openFixture();

    expect(await app.listItems()).toMatchObject([
      { title: 'The same path', bucket: { name: 'Reading' }, previewState: 'ready', wordCount: 6 },
      { note: 'Crème brûlée for Sunday', tagNames: ['baking', 'french'], reminderMode: 'custom' },
      { title: 'Oak lamp', status: 'snoozed', dueAt: '2027-03-08T08:30:00.000Z' },
      { title: '京都の旅', status: 'archived' },
    ]);
  });

  it('keeps every value of every entity', async () => {
    const app = await openFixture();
    const expectedBackup = {
      ...(JSON.parse(EXPORT_TEXT) as object),
      schemaVersion: SCHEMA_VERSION,
    };

    expect(JSON.parse(await app.exportText())).toMatchObject(expectedBackup);
  });

  it.each([
    ['hedgerow', 'The same path'],
    ['creme', 'Dessert'],
    ['京都', '京都の旅'],
  ])('finds “%s” in search', async (text, title) => {
    const { services } = await openFixture();

    const { results } = await services.search.searchItems({ text }, null);

    expect(results).toMatchObject([{ item: { title } }]);
  });
});

describe('a version 1 database', () => {
  it('keeps Recently deleted', async () => {
    const { services } = await openDatabaseFixture();

    const { items } = await services.itemLists.getPage({ list: 'deleted' }, null);

    expect(items).toMatchObject([{ title: 'Old news' }]);
  });

  it('has the schema of a new install once it is open', async () => {
    const statement = 'SELECT type, name, sql FROM sqlite_schema ORDER BY name';
    const [fixtureSchema, newSchema] = await Promise.all(
      [await openDatabaseFixture(), createTransferApp()].map(({ services }) =>
        services.database.runQuery((sql) => sql.getAll(statement)),
      ),
    );

    expect(fixtureSchema).toEqual(newSchema);
  });
});
