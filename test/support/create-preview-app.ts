import { buildMetaTag, buildPage } from './build-page';
import { createTestApp, type TestDependencies } from './create-test-app';

export const PAGE_URL = 'https://example.com/path';
export const IMAGE_URL = 'https://example.com/cover.jpg';
const WAIT_TIMEOUT_MS = 20_000;

/** A test app with helpers for the preview queue. Pass `dependencies` for a relaunch. */
export function createPreviewApp(dependencies?: TestDependencies) {
  const app = createTestApp(dependencies);

  /** Serves an article with a preview image at `PAGE_URL`. */
  function servePage(html = buildPage({ head: buildMetaTag('og:image', IMAGE_URL) })): void {
    app.httpClient.setResponse(PAGE_URL, html);
    app.httpClient.setResponse(IMAGE_URL, 'pixels', 'image/jpeg');
  }

  async function getPreviewRow(itemId: string) {
    const [row] = await app.services.database.runQuery((sql) =>
      sql.getAll('SELECT * FROM previews WHERE itemId = ?', [itemId]),
    );
    return row;
  }

  /** Polls, because a job offers no promise until it ends. */
  async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
    const deadline = Date.now() + WAIT_TIMEOUT_MS;
    while (!(await condition())) {
      if (Date.now() > deadline) throw new Error(`condition is false after ${WAIT_TIMEOUT_MS} ms`);
      await new Promise((resolve) => setTimeout(resolve, 5));
    }
  }

  return {
    ...app,
    servePage,
    getPreviewRow,
    waitUntil,
    previews: app.services.previews,
    savePageLink: () => app.saveLink({ url: PAGE_URL }),
    runSql: (script: string) =>
      app.services.database.runTransaction((sql) => sql.executeScript(script)),
    waitForRequest: (url: string) => waitUntil(() => app.httpClient.requestedUrls.includes(url)),
    listFiles: () => [
      ...app.fileStorage.listFileNames('pages'),
      ...app.fileStorage.listFileNames('images'),
    ],
  };
}
