import { buildPage } from '@/test/support/build-page';
import { createPreviewApp, PAGE_URL } from '@/test/support/create-preview-app';

async function saveNumberedLinks(app: ReturnType<typeof createPreviewApp>, linkCount: number) {
  const urls = Array.from({ length: linkCount }, (_, index) => `https://example.com/${index}`);
  const itemIds: string[] = [];
  for (const url of urls) {
    app.httpClient.setResponse(url, buildPage());
    itemIds.push(await app.saveLink({ url }));
  }
  return { urls, itemIds };
}

describe('scheduling', () => {
  it('requests the three newest links first, and no more at a time', async () => {
    const app = createPreviewApp();
    const { urls } = await saveNumberedLinks(app, 5);
    urls.forEach(app.httpClient.delayResponse);

    void app.previews.drainQueue();
    await app.waitForRequest('https://example.com/2');

    expect(app.httpClient.requestedUrls).toEqual([
      'https://example.com/4',
      'https://example.com/3',
      'https://example.com/2',
    ]);
  });

  it('moves an opened item to the front', async () => {
    const app = createPreviewApp();
    const [oldestItemId = ''] = (await saveNumberedLinks(app, 5)).itemIds;

    await app.previews.requestPreview(oldestItemId);
    await app.previews.drainQueue();

    expect(app.httpClient.requestedUrls[0]).toBe('https://example.com/0');
  });

  it('extracts a newly saved link once the user is idle', async () => {
    const app = createPreviewApp();
    app.servePage();
    const stopQueue = app.previews.startQueue();
    const itemId = await app.savePageLink();

    await app.waitUntil(async () => (await app.getItem(itemId)).imageFileName !== null);
    const wordCountWhileActive = (await app.getItem(itemId)).wordCount;
    await app.waitUntil(async () => (await app.getItem(itemId)).wordCount !== null);
    stopQueue();

    expect(wordCountWhileActive).toBeNull();
  });

  it('emits far fewer change events than it runs jobs', async () => {
    const app = createPreviewApp();
    await saveNumberedLinks(app, 30);
    const listener = jest.fn();
    app.services.database.subscribeToChanges(listener);

    await app.previews.drainQueue();

    expect(listener.mock.calls.length).toBeGreaterThan(0);
    expect(listener.mock.calls.length).toBeLessThan(10);
  });

  it('stops fetching imported links while extraction is behind', async () => {
    const app = createPreviewApp();
    await saveNumberedLinks(app, 30);
    await app.runSql('UPDATE previews SET isDeferred = 1');
    app.previews.pauseExtraction();

    await app.previews.drainQueue();

    expect(app.fileStorage.listFileNames('pages').length).toBeLessThanOrEqual(15);
  });

  it('starts no job after it is stopped', async () => {
    const app = createPreviewApp();
    app.previews.startQueue()();

    await saveNumberedLinks(app, 3);

    expect(app.httpClient.requestedUrls).toEqual([]);
  });
});

describe('a page that was fetched before the process ended', () => {
  async function fetchWithoutExtraction() {
    const app = createPreviewApp();
    app.servePage(buildPage());
    app.previews.pauseExtraction();
    const itemId = await app.savePageLink();
    await app.previews.drainQueue();
    return { app: createPreviewApp(app.dependencies), itemId };
  }

  it('is extracted from disk at the next launch, offline', async () => {
    const { app, itemId } = await fetchWithoutExtraction();
    app.connectivity.setState({ isOnline: false });

    await app.previews.drainQueue();

    expect((await app.getItem(itemId)).wordCount).toBe(117);
    expect(app.listFiles()).toEqual([]);
  });

  it('is fetched again if its file is gone', async () => {
    const { app, itemId } = await fetchWithoutExtraction();
    await app.fileStorage.clearDirectory('pages');

    await app.previews.drainQueue();

    expect((await app.getItem(itemId)).wordCount).toBe(117);
    expect(app.httpClient.requestedUrls).toEqual([PAGE_URL, PAGE_URL]);
  });

  it('is abandoned after its extraction has ended three launches', async () => {
    const { app, itemId } = await fetchWithoutExtraction();
    await app.runSql('UPDATE fetched_pages SET attempts = 3');

    await app.previews.drainQueue();

    expect(await app.services.reader.getState(itemId, true)).toEqual({ type: 'notArticle' });
  });
});

describe('a full disk', () => {
  it('counts no attempt, and the next drain completes the preview', async () => {
    const app = createPreviewApp();
    app.servePage();
    jest.spyOn(app.fileStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    const itemId = await app.savePageLink();

    await app.previews.drainQueue();
    const rowAfterFailure = await app.getPreviewRow(itemId);
    await app.previews.drainQueue();

    expect(rowAfterFailure).toMatchObject({ state: 'pending', attempts: 0 });
    expect(await app.getPreviewRow(itemId)).toMatchObject({ state: 'ready' });
  });
});
