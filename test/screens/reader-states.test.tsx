import { screen } from '@testing-library/react-native';

import { buildPage } from '@/test/support/build-page';
import { createPreviewApp, PAGE_URL } from '@/test/support/create-preview-app';
import {
  advanceTimers,
  pressControl,
  renderApp,
  runInApp,
  typeText,
} from '@/test/support/render-app';

async function openReader(app: ReturnType<typeof createPreviewApp>): Promise<void> {
  await renderApp(app, { route: `/read/${await app.savePageLink()}` });
}

function findTitle() {
  return screen.findByRole('heading', { name: 'The same path' });
}

it('acceptance check 4: a link saved offline is pending, and ready after an online relaunch', async () => {
  const app = createPreviewApp();
  app.servePage();
  app.connectivity.setState({ isOnline: false });
  app.shareReceiver.shareText(PAGE_URL);
  await renderApp(app);
  await typeText('Note', 'For the train');
  await pressControl('Save');
  await pressControl('Stay here');

  expect(screen.getByText('For the train')).toBeOnTheScreen();
  await pressControl(/^example\.com/);
  expect(screen.getByText(/Preview waits for a connection/)).toBeOnTheScreen();
  expect(app.httpClient.requestedUrls).toEqual([]);

  screen.unmount();
  app.connectivity.setState({ isOnline: true });
  await renderApp(createPreviewApp(app.dependencies));
  await advanceTimers(2000);

  expect(screen.getByTestId('preview-image')).toBeOnTheScreen();
  await pressControl(/^The same path/);
  expect(screen.getByText(/Available offline/)).toBeOnTheScreen();
});

it('says that it is fetching, and then shows the article', async () => {
  const app = createPreviewApp();
  app.servePage();
  const sendResponse = app.httpClient.delayResponse(PAGE_URL);
  await openReader(app);

  expect(screen.getByText('Fetching the article…')).toBeOnTheScreen();
  await runInApp(sendResponse);

  expect(await findTitle()).toBeOnTheScreen();
});

it('says that the text is not available offline, until the phone reconnects', async () => {
  const app = createPreviewApp();
  app.servePage();
  app.connectivity.setState({ isOnline: false });
  await openReader(app);

  expect(screen.getByText('Not available offline yet — open when connected')).toBeOnTheScreen();
  await runInApp(() => app.connectivity.setState({ isOnline: true }));

  expect(await findTitle()).toBeOnTheScreen();
});

it('offers Retry after a failure', async () => {
  const app = createPreviewApp();
  await openReader(app);

  app.servePage();
  await pressControl('Retry');

  expect(await findTitle()).toBeOnTheScreen();
});

it('names a full disk as the cause of a failure', async () => {
  const app = createPreviewApp();
  app.servePage();
  jest.spyOn(app.fileStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await openReader(app);

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

it('offers the link if the page is not an article', async () => {
  const app = createPreviewApp();
  app.servePage(buildPage({ body: '<p>Add to basket</p>' }));
  await openReader(app);

  await pressControl('Open link');

  expect(app.linkOpener.openedUrls).toEqual([PAGE_URL]);
});

it('fetches the text of a restored item that has a preview but no article', async () => {
  const app = createPreviewApp();
  app.servePage();
  const itemId = await app.savePageLink();
  await app.runSql(`UPDATE previews SET state = 'ready'`);

  await renderApp(app, { route: `/read/${itemId}` });

  expect(await findTitle()).toBeOnTheScreen();
});

it('says so if the item no longer exists', async () => {
  await renderApp(createPreviewApp(), { route: '/read/unknown' });

  expect(screen.getByText('This link has been deleted')).toBeOnTheScreen();
});
