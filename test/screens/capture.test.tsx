import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '@/test/support/create-test-app';
import {
  advanceTimers,
  pressControl,
  renderApp,
  runInApp,
  typeText,
} from '@/test/support/render-app';

const ARTICLE_URL = 'https://example.com/article';
const ARTICLE_PAGE = `<meta property="og:title" content="Tomatoes in pots">
  <meta property="og:image" content="/cover.png">`;

async function launchWithShare(text = ARTICLE_URL, app = createTestApp()) {
  app.shareReceiver.shareText(text);
  await renderApp(app);
  return app;
}

function countItems({ services }: ReturnType<typeof createTestApp>): Promise<number> {
  return services.itemLists.countScopeItems({ type: 'all' });
}

it('acceptance check 1: a shared article is saved and shows one card with its preview', async () => {
  const app = createTestApp();
  app.httpClient.setResponse(ARTICLE_URL, ARTICLE_PAGE);
  app.httpClient.setResponse('https://example.com/cover.png', new Uint8Array([1]), 'image/png');
  await launchWithShare(ARTICLE_URL, app);

  await pressControl('Save');
  await pressControl('Stay here');

  expect(screen.getAllByRole('button', { name: /^Tomatoes in pots/ })).toHaveLength(1);
  expect(await screen.findByTestId('preview-image')).toBeOnTheScreen();
});

it('acceptance check 2: text without a link shows "No link found" and saves nothing', async () => {
  const app = await launchWithShare('hello');

  expect(screen.getByText('No link found')).toBeOnTheScreen();
  expect(await countItems(app)).toBe(0);
});

it('acceptance check 3: the same URL without its utm parameter shows the duplicate prompt', async () => {
  const app = createTestApp();
  await app.saveLink({ url: `${ARTICLE_URL}?utm_source=x` });
  await launchWithShare(ARTICLE_URL, app);

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Open existing' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save anyway' })).toBeOnTheScreen();
});

it('saves a second copy on Save anyway', async () => {
  const app = createTestApp();
  await app.saveLink({ url: ARTICLE_URL });
  await launchWithShare(ARTICLE_URL, app);

  await pressControl('Save');
  await pressControl('Save anyway');

  expect(await countItems(app)).toBe(2);
});

it('appends the typed note on Open existing', async () => {
  const app = createTestApp();
  await app.saveLink({ url: ARTICLE_URL, note: 'First' });
  await launchWithShare(ARTICLE_URL, app);

  await typeText('Note', 'Second');
  await pressControl('Save');
  await pressControl('Open existing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(/^First\s+Second$/);
});

it('saves once on a double tap', async () => {
  const app = await launchWithShare();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTimers();

  expect(await countItems(app)).toBe(1);
  expect(screen.queryByText('Already saved')).not.toBeOnTheScreen();
});

it('has scheduled the digest by the time it returns to the source app', async () => {
  const app = createTestApp();
  const titlesAtReturn: (string | undefined)[] = [];
  app.shareReceiver.returnToSourceApp = () =>
    void titlesAtReturn.push(app.notifier.listPending()[0]?.title);
  await launchWithShare(ARTICLE_URL, app);

  await pressControl('Save');

  expect(titlesAtReturn).toEqual(['1 item to revisit']);
});

it('shows Item detail after Open app', async () => {
  const app = createTestApp();
  await renderApp(app);
  await runInApp(() => app.shareReceiver.shareText(ARTICLE_URL, 'A shared title'));

  await pressControl('Open app');

  expect(screen.getByRole('button', { name: 'Complete' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('A shared title');
});

it('saves an address typed without a scheme as https', async () => {
  const app = createTestApp();
  await renderApp(app);

  await pressControl('Add a link');
  await typeText('Link', 'example.net');
  await pressControl('Continue');
  await pressControl('Save');

  expect((await app.getItem('id-000001')).url).toBe('https://example.net');
});

it('requests nothing while an address is still being typed', async () => {
  const app = createTestApp();
  await renderApp(app);
  await pressControl('Add a link');

  await typeText('Link', 'https://example.co');
  await advanceTimers(5000);

  expect(app.httpClient.requestedUrls).toEqual([]);
});

it('takes a link from the clipboard after "No link found"', async () => {
  const app = await launchWithShare('hello');
  await app.clipboard.setText('See https://example.org/a');

  await pressControl('Paste');

  expect(screen.getByText('example.org/a')).toBeOnTheScreen();
});

it('saves a bucket created in the sheet and a tag that is only typed', async () => {
  const app = await launchWithShare();

  await pressControl('New bucket');
  await typeText('Bucket name', 'Garden');
  await pressControl('Create bucket');
  await pressControl('New tag');
  await typeText('Tag name', 'Summer');
  await pressControl('Save');

  expect(await app.getItem('id-000001')).toMatchObject({
    bucket: { name: 'Garden' },
    tagNames: ['summer'],
  });
});

it('shows a counter as the note nears its limit', async () => {
  await launchWithShare();

  await typeText('Note', 'x'.repeat(4990));

  expect(screen.getByText('4,990 / 5,000')).toBeOnTheScreen();
});

it('asks before discarding a typed note', async () => {
  await launchWithShare();
  await typeText('Note', 'For later');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('For later');
});

it('keeps the note and names the cause when the disk is full', async () => {
  const app = await launchWithShare();
  await typeText('Note', 'For later');
  jest.spyOn(app.connection, 'run').mockRejectedValue(new Error('database or disk is full'));

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('For later');
});

it('restores a draft after the process ends in the background', async () => {
  const app = await launchWithShare();
  await typeText('Note', 'For later');
  await runInApp(() => app.appLifecycle.setVisibility('background'));
  screen.unmount();

  await renderApp(createTestApp(app.dependencies));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('For later');
});

it('saves before it asks for notification permission', async () => {
  const app = createTestApp();
  app.notifier.setPermission('unasked');
  await launchWithShare(ARTICLE_URL, app);

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
  expect(await countItems(app)).toBe(1);
});

it('opens above the introduction on a first run', async () => {
  const app = createTestApp();
  app.shareReceiver.shareText(ARTICLE_URL);

  await renderApp(app, { isFirstRun: true });

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
