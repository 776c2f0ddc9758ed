import type { LinkMetadata } from '@/services/previews/prefetch-link';
import { createPreviewApp, IMAGE_URL, PAGE_URL } from '@/test/support/create-preview-app';

function startCapture(app = createPreviewApp()) {
  const updates: LinkMetadata[] = [];
  app.servePage();
  const endCapture = app.previews.watchLink(PAGE_URL, (metadata) => updates.push(metadata));
  const waitForImage = () => app.waitUntil(() => updates.some(({ imageUri }) => imageUri !== null));
  return { app, updates, endCapture, waitForImage };
}

describe('watchLink', () => {
  it('reports the title first, and then the image as a local file', async () => {
    const { updates, waitForImage } = startCapture();

    await waitForImage();

    expect(updates[0]).toEqual({ title: 'The same path', imageUri: null, isLoading: false });
    expect(updates.at(-1)?.imageUri).toMatch(/^file:\/\/\/images\//);
  });

  it('hands its finished requests to the queue after Save', async () => {
    const { app, endCapture, waitForImage } = startCapture();
    await waitForImage();

    const itemId = await app.savePageLink();
    endCapture();
    await app.previews.drainQueue();

    expect((await app.getItem(itemId)).imageFileName).not.toBeNull();
    expect(app.httpClient.requestedUrls).toEqual([PAGE_URL, IMAGE_URL]);
  });

  it('hands a request that is still in flight to the queue', async () => {
    const app = createPreviewApp();
    const sendResponse = app.httpClient.delayResponse(PAGE_URL);
    const { endCapture } = startCapture(app);

    const itemId = await app.savePageLink();
    endCapture();
    sendResponse();
    await app.previews.drainQueue();

    expect((await app.getItem(itemId)).wordCount).toBe(117);
    expect(app.httpClient.requestedUrls).toEqual([PAGE_URL, IMAGE_URL]);
  });

  it('leaves nothing on disk if the capture is discarded', async () => {
    const { app, endCapture, waitForImage } = startCapture();
    await waitForImage();

    endCapture();
    await app.waitUntil(() => app.listFiles().length === 0);

    expect(
      await app.services.database.runQuery((sql) => sql.getAll('SELECT 1 FROM item_files')),
    ).toEqual([]);
  });

  it('has its image purged at the next launch if the process ends first', async () => {
    const { app, waitForImage } = startCapture();
    await waitForImage();

    await createPreviewApp(app.dependencies).services.purge.purgeExpiredItems();

    expect(app.listFiles()).toEqual([]);
  });

  it('sends no request while offline', async () => {
    const app = createPreviewApp();
    app.connectivity.setState({ isOnline: false });

    const { updates } = startCapture(app);
    await app.waitUntil(() => updates.length > 0);

    expect(updates).toEqual([{ title: '', imageUri: null, isLoading: false }]);
    expect(app.httpClient.requestedUrls).toEqual([]);
  });
});
