import { createPreviewApp, IMAGE_URL, PAGE_URL } from '@/test/support/create-preview-app';

type PreviewApp = ReturnType<typeof createPreviewApp>;

async function relaunchApp(app: PreviewApp, launchCount: number): Promise<void> {
  for (let index = 0; index < launchCount; index += 1) {
    await createPreviewApp(app.dependencies).previews.drainQueue();
  }
}

describe('attempts', () => {
  it('sends no request and counts none over five offline launches', async () => {
    const app = createPreviewApp();
    app.connectivity.setState({ isOnline: false });
    const itemId = await app.savePageLink();

    await relaunchApp(app, 5);

    expect(await app.getPreviewRow(itemId)).toMatchObject({ state: 'pending', attempts: 0 });
    expect(app.httpClient.requestedUrls).toEqual([]);
  });

  it('counts one failure per launch', async () => {
    const app = createPreviewApp();
    const itemId = await app.savePageLink();

    await app.previews.drainQueue();
    await app.previews.drainQueue();

    expect(await app.getPreviewRow(itemId)).toMatchObject({ state: 'pending', attempts: 1 });
  });

  it('fails for good at the third launch', async () => {
    const app = createPreviewApp();
    const itemId = await app.savePageLink();

    await relaunchApp(app, 5);

    expect(await app.getPreviewRow(itemId)).toMatchObject({ state: 'failed', attempts: 3 });
  });

  it.each([
    ['tries again on reconnect', [{ isOnline: false }, { isOnline: true }], 2],
    ['does not try again when an unchanged network state repeats', [{ isOnline: true }], 1],
  ])('%s', async (_, networkChanges, attempts) => {
    const app = createPreviewApp();
    const itemId = await app.savePageLink();
    const stopQueue = app.previews.startQueue();
    await app.previews.drainQueue();

    networkChanges.forEach(app.connectivity.setState);
    await app.previews.drainQueue();
    stopQueue();

    expect(await app.getPreviewRow(itemId)).toMatchObject({ attempts });
  });

  it('does not count a request during which the app was suspended', async () => {
    const app = createPreviewApp();
    app.servePage();
    jest.spyOn(app.httpClient, 'getBytes').mockImplementationOnce(async () => {
      app.appLifecycle.setVisibility('background');
      throw new Error('The network connection was lost');
    });
    const itemId = await app.savePageLink();

    await app.previews.drainQueue();

    expect(await app.getPreviewRow(itemId)).toMatchObject({ state: 'ready', attempts: 0 });
  });

  it('starts the count again on Retry', async () => {
    const app = createPreviewApp();
    const itemId = await app.savePageLink();
    await relaunchApp(app, 3);

    await app.previews.retryPreview(itemId);
    await app.previews.drainQueue();

    expect(await app.getPreviewRow(itemId)).toMatchObject({ state: 'pending', attempts: 1 });
  });

  it('requests a missing image at three launches and then no more', async () => {
    const app = createPreviewApp();
    await app.savePageLink();
    await app.runSql(`UPDATE previews SET state = 'ready', imageUrl = '${IMAGE_URL}'`);

    await relaunchApp(app, 5);

    expect(app.httpClient.requestedUrls).toEqual([IMAGE_URL, IMAGE_URL, IMAGE_URL]);
  });
});

describe('an imported link on a cellular connection', () => {
  async function createDeferredLink() {
    const app = createPreviewApp();
    app.servePage();
    app.connectivity.setState({ isCellular: true });
    const itemId = await app.savePageLink();
    await app.runSql('UPDATE previews SET isDeferred = 1');
    return { app, itemId };
  }

  it('waits', async () => {
    const { app } = await createDeferredLink();

    await app.previews.drainQueue();

    expect(app.httpClient.requestedUrls).toEqual([]);
  });

  it('waits for its restored image too', async () => {
    const { app } = await createDeferredLink();
    await app.runSql(`UPDATE previews SET state = 'ready', imageUrl = '${IMAGE_URL}'`);

    await app.previews.drainQueue();

    expect(app.httpClient.requestedUrls).toEqual([]);
  });

  it('is fetched once it is opened', async () => {
    const { app, itemId } = await createDeferredLink();

    await app.previews.requestPreview(itemId);
    await app.previews.drainQueue();

    expect(app.httpClient.requestedUrls).toEqual([PAGE_URL, IMAGE_URL]);
  });

  it('is fetched once the connection is no longer cellular', async () => {
    const { app } = await createDeferredLink();
    const stopQueue = app.previews.startQueue();

    app.connectivity.setState({ isCellular: false });
    await app.waitForRequest(IMAGE_URL);
    stopQueue();

    expect(app.httpClient.requestedUrls).toEqual([PAGE_URL, IMAGE_URL]);
  });
});
