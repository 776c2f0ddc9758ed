import { screen } from '@testing-library/react-native';

import { createFakeFile } from '@/test/fakes/fake-file-transfer';
import { createTransferApp, type TransferApp } from '@/test/support/create-transfer-app';
import { pressControl, renderApp, runInApp, typeText } from '@/test/support/render-app';

const CONFIRMATION_LABEL = 'Type DELETE to confirm';

async function openImport(app: TransferApp, content: string): Promise<void> {
  app.fileTransfer.queueFile(createFakeFile(content, 'links.txt'));
  await renderApp(app, { route: '/import' });
}

/** Starts an import that stays inside its transaction until the returned function is called. */
async function startPausedImport(app: TransferApp): Promise<() => Promise<void>> {
  await openImport(app, 'https://example.org/imported');
  const { run } = app.connection;
  let resume = () => {};
  const paused = new Promise<void>((resolve) => (resume = resolve));
  app.connection.run = (statement, parameters) => paused.then(() => run(statement, parameters));
  await pressControl('Choose a file');
  return () => runInApp(resume);
}

async function listUrls(app: TransferApp): Promise<string[]> {
  return (await app.listItems()).map((item) => item.url);
}

it('acceptance check 11: export, delete all and import restores 5 items with buckets and tags', async () => {
  const app = createTransferApp();
  const { id: bucketId } = await app.services.buckets.createBucket({ name: 'Recipes' });
  const numbers = [1, 2, 3, 4, 5];
  for (const number of numbers) {
    await app.saveLink({ title: `Link ${number}`, bucketId, tagNames: [`tag${number}`] });
  }
  await renderApp(app);

  await pressControl('Settings');
  await pressControl('Export');
  await pressControl(/^Full backup/);
  const fileName = app.fileTransfer.sharedFiles[0]?.uri.split('/').at(-1) ?? '';
  app.fileTransfer.queueFile(createFakeFile(await app.fileStorage.readFile('exports', fileName)));
  await pressControl('Delete all data');
  await typeText(CONFIRMATION_LABEL, 'DELETE');
  await pressControl('Delete everything');
  await pressControl('Back');
  await pressControl('Import bookmarks');
  await pressControl('Choose a file');
  expect(screen.getByText('5 links added')).toBeOnTheScreen();
  await pressControl('See links');

  expect(screen.getAllByRole('button', { name: /^Link \d/ })).toHaveLength(5);
  expect(screen.getAllByText(/Recipes/)).toHaveLength(5);
  expect(await app.listItems()).toMatchObject(
    numbers.map((number) => ({ bucket: { name: 'Recipes' }, tagNames: [`tag${number}`] })),
  );
});

describe('the import screen', () => {
  it('shows the counts, and why entries were skipped', async () => {
    await openImport(createTransferApp(), 'https://example.org/a\nftp://example.org/b');

    await pressControl('Choose a file');

    expect(screen.getByText('1 link added')).toBeOnTheScreen();
    expect(screen.getByText('Not a web link')).toBeOnTheScreen();
    expect(screen.getByText('ftp://example.org/b')).toBeOnTheScreen();
  });

  it('shows why a file was rejected', async () => {
    await openImport(createTransferApp(), '{"schemaVersion":99}');

    await pressControl('Choose a file');

    expect(screen.getByText(/made by a newer Morrowmark/)).toBeOnTheScreen();
  });

  it('says that storage is full when a write fails for that reason', async () => {
    const app = createTransferApp();
    await openImport(app, 'https://example.org/a');
    jest.spyOn(app.connection, 'run').mockRejectedValueOnce(new Error('database or disk is full'));

    await pressControl('Choose a file');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  it('shows an error when the picker fails', async () => {
    const app = createTransferApp();
    jest.spyOn(app.fileTransfer, 'pickFile').mockRejectedValue(new Error('No activity'));
    await renderApp(app, { route: '/import' });

    await pressControl('Choose a file');

    expect(screen.getByText('Nothing was imported')).toBeOnTheScreen();
  });

  it('keeps the last result when the picker is cancelled', async () => {
    await openImport(createTransferApp(), 'https://example.org/a');
    await pressControl('Choose a file');

    await pressControl('Import more');

    expect(screen.getByText('1 link added')).toBeOnTheScreen();
  });

  it('shows progress, and adds nothing after Cancel', async () => {
    const app = createTransferApp();
    const resumeImport = await startPausedImport(app);
    expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeOnTheScreen();

    await pressControl('Cancel');
    await resumeImport();

    expect(screen.getByText('Import cancelled')).toBeOnTheScreen();
    expect(await listUrls(app)).toEqual([]);
  });

  it('asks before Back stops a running import', async () => {
    const app = createTransferApp();
    const resumeImport = await startPausedImport(app);

    await pressControl('Back');
    await pressControl('Keep importing');
    await resumeImport();

    expect(screen.getByText('1 link added')).toBeOnTheScreen();
  });

  it('saves a link that is shared during an import, after the import', async () => {
    const app = createTransferApp();
    const resumeImport = await startPausedImport(app);

    await runInApp(() => app.shareReceiver.shareText('https://example.org/shared'));
    await pressControl('Save');
    await resumeImport();

    expect(await listUrls(app)).toEqual([
      'https://example.org/imported',
      'https://example.org/shared',
    ]);
  });
});

describe('Your data in Settings', () => {
  it.each([
    [/^Spreadsheet/, 'csv', 'text/csv'],
    [/^Bookmarks/, 'html', 'text/html'],
  ])('shares the export that %s names', async (name, extension, mimeType) => {
    const app = createTransferApp();
    await renderApp(app, { route: '/settings' });

    await pressControl('Export');
    await pressControl(name);

    expect(app.fileTransfer.sharedFiles).toEqual([
      { uri: `file:///exports/morrowmark-2027-03-01.${extension}`, mimeType },
    ]);
  });

  it('shares nothing and says why when the disk is full', async () => {
    const app = createTransferApp();
    jest.spyOn(app.fileStorage, 'appendText').mockRejectedValue(new Error('ENOSPC'));
    await renderApp(app, { route: '/settings' });

    await pressControl('Export');
    await pressControl(/^Full backup/);

    expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
    expect(app.fileTransfer.sharedFiles).toEqual([]);
  });

  it('shows the storage used', async () => {
    const app = createTransferApp();
    jest.spyOn(app.fileStorage, 'getDirectoryByteCount').mockResolvedValue(500_000_000);

    await renderApp(app, { route: '/settings' });

    expect(screen.getByText('1.5 GB')).toBeOnTheScreen();
  });

  it('keeps Delete everything disabled until DELETE is typed', async () => {
    await renderApp(createTransferApp(), { route: '/settings' });
    await pressControl('Delete all data');

    await typeText(CONFIRMATION_LABEL, 'delet');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });
});
