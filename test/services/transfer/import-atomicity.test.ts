import { createTransferApp, type TransferApp } from '@/test/support/create-transfer-app';

const DISK_FULL_MESSAGE = 'database or disk is full';

function buildCsv(linkCount: number): string {
  const rows = Array.from(
    { length: linkCount },
    (_, index) => `https://example.org/${index},F,a|b`,
  );
  return ['url,folder,tags', ...rows].join('\n');
}

/** A backup with every entity, whose first item is a newer version of a new app's first item. */
async function buildFullBackup(): Promise<string> {
  const app = createTransferApp();
  app.clock.setNow('2027-02-26T12:00');
  const editedId = await app.saveLink({ tagNames: ['one'] });
  const bucket = await app.services.buckets.createBucket({ name: 'Work' });
  await app.saveContent(await app.saveLink({ bucketId: bucket.id }), 'An article');
  await app.openAppAt('2027-03-01T13:00');
  await app.services.items.archiveItems([editedId]);
  return app.exportText();
}

/** Makes the write at `failingIndex` fail, counting from now. COMMIT counts as a write. */
function injectWriteFailure({ connection }: TransferApp, failingIndex: number): () => void {
  const { run, executeScript } = connection;
  let writeCount = 0;
  function countWrite(): void {
    if (writeCount++ === failingIndex) throw new Error(DISK_FULL_MESSAGE);
  }
  connection.run = async (statement, parameters) => {
    countWrite();
    return run(statement, parameters);
  };
  connection.executeScript = async (script) => {
    countWrite();
    return executeScript(script);
  };
  return () => Object.assign(connection, { run, executeScript });
}

describe('an import', () => {
  it.each([
    ['another app’s file', 1, async () => buildCsv(501)],
    ['a backup, into a library with items', 1, buildFullBackup],
    ['a backup, into an empty library', 0, buildFullBackup],
  ])('of %s changes nothing, whichever write fails', async (_source, linkCount, buildContent) => {
    const content = await buildContent();
    const app = createTransferApp();
    await app.saveLinks(linkCount);
    const tablesBefore = await app.dumpTables();

    let failingIndex = 0;
    for (; ; failingIndex += 1) {
      const restoreConnection = injectWriteFailure(app, failingIndex);
      const error: unknown = await app.importContent(content).then(() => null, String);
      restoreConnection();
      if (error === null) break;
      expect(error).toContain(DISK_FULL_MESSAGE);
      expect(await app.dumpTables()).toEqual(tablesBefore);
    }

    expect(failingIndex).toBeGreaterThan(10);
    expect(await app.dumpTables()).not.toEqual(tablesBefore);
  });

  it('changes nothing when it is cancelled after some batches are written', async () => {
    const app = createTransferApp();
    const tablesBefore = await app.dumpTables();
    const controller = new AbortController();

    const importing = app.importContent(buildCsv(1500), {
      signal: controller.signal,
      onProgress: (progress) => progress > 0.7 && controller.abort(),
    });

    await expect(importing).rejects.toThrow('aborted');
    expect(await app.dumpTables()).toEqual(tablesBefore);
  });

  it('reports progress that only rises and ends at 1', async () => {
    const values: number[] = [];

    await createTransferApp().importContent(buildCsv(1500), {
      onProgress: (progress) => values.push(progress),
    });

    expect(values).toEqual([...values].sort((a, b) => a - b));
    expect(values.at(-1)).toBeCloseTo(1);
  });

  it.each([
    ['finishes', false, 1501],
    ['is cancelled', true, 1],
  ])('that %s does not lose a link shared meanwhile', async (_end, isCancelled, itemCount) => {
    const app = createTransferApp();
    const controller = new AbortController();
    let saving: Promise<string> | undefined;

    const importing = app.importContent(buildCsv(1500), {
      signal: controller.signal,
      onProgress(progress) {
        if (progress > 0.5) saving ??= app.saveLink({ title: 'Shared' });
        if (progress > 0.7 && isCancelled) controller.abort();
      },
    });
    await Promise.allSettled([importing]);
    await saving;

    const items = await app.listItems();
    expect(items).toHaveLength(itemCount);
    expect(items.at(-1)?.title).toBe('Shared');
  });
});
