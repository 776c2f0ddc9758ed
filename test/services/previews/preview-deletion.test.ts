import { createPreviewApp, IMAGE_URL, PAGE_URL } from '@/test/support/create-preview-app';

async function startFetch(delayedUrl: string) {
  const app = createPreviewApp();
  app.servePage();
  const sendResponse = app.httpClient.delayResponse(delayedUrl);
  const itemId = await app.savePageLink();
  const drain = app.previews.drainQueue();
  await app.waitForRequest(delayedUrl);
  async function finishFetch(): Promise<void> {
    sendResponse();
    await drain;
  }
  return { app, itemId, finishFetch };
}

describe('deleting an item', () => {
  it('during its page request stores nothing', async () => {
    const { app, itemId, finishFetch } = await startFetch(PAGE_URL);

    await app.services.items.deleteItems([itemId]);
    await finishFetch();

    expect(app.listFiles()).toEqual([]);
    expect(await app.getItem(itemId)).toMatchObject({ previewState: 'pending', wordCount: null });
  });

  it.each([PAGE_URL, IMAGE_URL])('for good while %s is in flight leaves nothing', async (url) => {
    const { app, itemId, finishFetch } = await startFetch(url);

    await app.services.items.deleteItems([itemId]);
    await app.services.purge.deleteItemsForever([itemId]);
    await finishFetch();

    expect(app.listFiles()).toEqual([]);
    expect(await app.connection.getAll('SELECT * FROM item_files')).toEqual([]);
    expect(app.loggedErrors).toEqual([]);
  });

  it('for good removes its stored images', async () => {
    const { app, itemId, finishFetch } = await startFetch(PAGE_URL);
    await finishFetch();

    await app.services.items.deleteItems([itemId]);
    await app.services.purge.deleteItemsForever([itemId]);

    expect(app.listFiles()).toEqual([]);
  });

  it('and restoring it fetches its preview after all', async () => {
    const { app, itemId, finishFetch } = await startFetch(PAGE_URL);
    await app.services.items.deleteItems([itemId]);
    await finishFetch();

    await app.services.items.restoreItems([itemId]);
    await app.previews.drainQueue();

    expect((await app.getItem(itemId)).previewState).toBe('ready');
  });
});

describe('deleting all data', () => {
  it('while a file is being written leaves no file', async () => {
    const app = createPreviewApp();
    app.servePage();
    const { writeFile } = app.fileStorage;
    jest.spyOn(app.fileStorage, 'writeFile').mockImplementationOnce(async (...writeArguments) => {
      await app.runSql('DELETE FROM items; DELETE FROM item_files');
      await writeFile(...writeArguments);
    });
    await app.savePageLink();

    await app.previews.drainQueue();

    expect(app.listFiles()).toEqual([]);
    expect(app.loggedErrors).toEqual([]);
  });
});
