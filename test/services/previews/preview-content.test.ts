import { buildPage, FILLER_HTML } from '@/test/support/build-page';
import { createPreviewApp, IMAGE_URL, PAGE_URL } from '@/test/support/create-preview-app';

async function fetchLink(app: ReturnType<typeof createPreviewApp>, url = PAGE_URL) {
  const itemId = await app.saveLink({ url });
  await app.previews.drainQueue();
  return app.getItem(itemId);
}

describe('a fetched page', () => {
  it('gives the preview, its image and the article from one page request', async () => {
    const app = createPreviewApp();
    app.servePage();

    const item = await fetchLink(app);

    expect(item).toMatchObject({ previewState: 'ready', title: 'The same path', wordCount: 117 });
    expect(app.httpClient.requestedUrls).toEqual([PAGE_URL, IMAGE_URL]);
    expect(app.listFiles()).toEqual([item.imageFileName]);
  });

  it.each(['same path', 'footbridge'])('is found by a search for "%s"', async (text) => {
    const app = createPreviewApp();
    app.servePage(buildPage({ title: 'Same paths' }));
    await fetchLink(app);

    const { results } = await app.services.search.searchItems({ text }, null);

    expect(results).toHaveLength(1);
  });

  it('leaves updatedAt alone', async () => {
    const app = createPreviewApp();
    app.servePage();
    const itemId = await app.savePageLink();
    app.clock.setNow('2027-03-01T13:00');

    await app.previews.drainQueue();

    expect((await app.getItem(itemId)).updatedAt).toBe('2027-03-01T12:00:00.000Z');
  });

  it.each([
    ['an edited title', { title: 'example.com' }, 'example.com'],
    ['a shared title', { sharedTitle: 'From a friend' }, 'From a friend'],
  ])('does not replace %s', async (_, fields, expectedTitle) => {
    const app = createPreviewApp();
    app.servePage();
    const itemId = await app.saveLink({ url: PAGE_URL, ...fields });

    await app.previews.drainQueue();

    expect((await app.getItem(itemId)).title).toBe(expectedTitle);
  });

  it('stores neither the title nor the text of a bot check', async () => {
    const app = createPreviewApp();
    app.servePage(buildPage({ title: 'Just a moment...' }));

    expect(await fetchLink(app)).toMatchObject({ title: 'example.com', wordCount: null });
  });

  it('resolves a relative image against the URL after redirects', async () => {
    const app = createPreviewApp();
    const head = '<meta property="og:image" content="cover.png">';
    app.httpClient.setRedirect(PAGE_URL, 'https://example.org/posts/1');
    app.httpClient.setResponse('https://example.org/posts/1', buildPage({ head }));

    await fetchLink(app);

    expect(app.httpClient.requestedUrls).toContain('https://example.org/posts/cover.png');
  });

  it('is ready although its image cannot be decoded', async () => {
    const app = createPreviewApp();
    app.servePage();
    jest.spyOn(app.imageStorage, 'saveImage').mockRejectedValue(new Error('Unknown format'));

    expect(await fetchLink(app)).toMatchObject({ previewState: 'ready', imageFileName: null });
  });

  it('stores at most 20 article images', async () => {
    const app = createPreviewApp();
    const urls = Array.from({ length: 25 }, (_, index) => `https://example.com/${index}.png`);
    urls.forEach((url) => app.httpClient.setResponse(url, 'pixels', 'image/png'));
    const body = urls.map((url) => `${FILLER_HTML}<img src="${url}">`).join('');
    app.servePage(buildPage({ body }));

    const item = await fetchLink(app);

    expect(await app.services.reader.getImages(item.id)).toHaveLength(20);
  });
});

describe('a link to a file', () => {
  it('is titled with the name of a PDF', async () => {
    const app = createPreviewApp();
    const url = 'https://example.com/docs/Annual%20report.pdf?download=1';
    app.httpClient.setResponse(url, '%PDF-1.7', 'application/pdf');

    const item = await fetchLink(app, url);

    expect(item).toMatchObject({ previewState: 'ready', title: 'Annual report.pdf' });
  });

  it('uses an image as its own preview, without a second request', async () => {
    const app = createPreviewApp();
    app.servePage();

    const item = await fetchLink(app, IMAGE_URL);

    expect(app.listFiles()).toEqual([item.imageFileName]);
    expect(app.httpClient.requestedUrls).toEqual([IMAGE_URL]);
  });

  it('gets a card and no retry if it is over 10 MB', async () => {
    const app = createPreviewApp();
    const url = 'https://example.com/atlas.pdf';
    app.httpClient.setResponse(url, new Uint8Array(11 * 1024 * 1024), 'application/pdf');

    expect(await fetchLink(app, url)).toMatchObject({ previewState: 'ready', title: 'atlas.pdf' });
  });
});
