import { fireEvent, screen } from '@testing-library/react-native';

import { IMAGE_URL } from '@/test/support/create-preview-app';
import { advanceTimers, pressControl, renderApp, runInApp } from '@/test/support/render-app';
import { renderReader, saveArticle, scrollArticle } from '@/test/support/render-reader';

const FIGURE_HTML = `<figure><img src="${IMAGE_URL}" alt="A ridge"><figcaption>At dawn</figcaption></figure>`;
const LONG_HTML = Array.from(
  { length: 200 },
  (_, index) => `<p>This is paragraph ${index}, one of very many.</p>`,
).join('');

it('shows the source, reading time and byline, offline', async () => {
  const { app, itemId } = await saveArticle();
  app.connectivity.setState({ isOnline: false });

  await renderApp(app, { route: `/read/${itemId}` });

  expect(screen.getByText('example.com · 1 min read')).toBeOnTheScreen();
  expect(screen.getByText('Ada Byrne')).toBeOnTheScreen();
});

it('counts as an action on the item', async () => {
  const { app, itemId } = await renderReader();

  expect((await app.getItem(itemId)).lastActedAt).toBe('2027-03-01T12:00:00.000Z');
});

it('draws headings, lists, code and tables', async () => {
  await renderReader(`<h2>Kit</h2><ol><li>Boots</li></ol><pre>walk()</pre>
    <table><tr><th>Day<th>Miles<tr><td>Mon<td>4</table>`);

  expect(screen.getByRole('heading', { name: 'Kit' })).toBeOnTheScreen();
  expect(screen.getByText('1.')).toBeOnTheScreen();
  expect(screen.getByText('walk()')).toBeOnTheScreen();
  expect(screen.getByRole('columnheader', { name: 'Miles' })).toBeOnTheScreen();
});

it('opens a link in the browser', async () => {
  const { app } = await renderReader('<p>We followed <a href="/map">the map</a> all day long.</p>');

  fireEvent.press(screen.getByRole('link', { name: 'the map' }));
  await advanceTimers();

  expect(app.linkOpener.openedUrls).toEqual(['https://example.com/map']);
});

it('shows a stored image with its caption', async () => {
  await renderReader(FIGURE_HTML);

  expect(screen.getByLabelText('A ridge')).toBeOnTheScreen();
  expect(screen.getByText('At dawn')).toBeOnTheScreen();
});

it('offers the link to an image whose file cannot be read', async () => {
  await renderReader(FIGURE_HTML);

  fireEvent(screen.getByLabelText('A ridge'), 'error', { nativeEvent: { error: 'ENOENT' } });

  expect(screen.getByRole('link', { name: 'Image not saved: A ridge' })).toBeOnTheScreen();
});

it('aligns a right-to-left article to the right', async () => {
  await renderReader(`<h2>الطريق</h2><p>${'مشيت في الطريق نفسه كل صباح. '.repeat(60)}</p>`);

  expect(screen.getByRole('heading', { name: 'الطريق' })).toHaveStyle({
    textAlign: 'right',
    writingDirection: 'rtl',
  });
});

it('remembers the text size', async () => {
  const { app } = await renderReader();

  await pressControl('Text size');
  await pressControl('Larger text');
  await pressControl('Close');

  expect(screen.getByRole('heading', { name: 'The same path' })).toHaveStyle({ fontSize: 30 });
  expect((await app.services.settings.getSettings()).readerFontSize).toBe(20);
});

it('renders only the blocks near the screen', async () => {
  await renderReader(LONG_HTML);

  expect(screen.getAllByText(/^This is paragraph/).length).toBeLessThan(30);
});

it('shows progress and saves the position while scrolling', async () => {
  const { app, itemId } = await renderReader(LONG_HTML);

  await scrollArticle(5000, 20_844);
  await advanceTimers(1000);

  expect(screen.getByRole('progressbar', { value: { now: 25 } })).toBeOnTheScreen();
  expect((await app.services.reader.getArticle(itemId))?.readingBlockIndex).toBe(50);
});

it('resumes at the saved position', async () => {
  const { app, itemId } = await saveArticle(LONG_HTML);
  await app.services.reader.saveReadingPosition(itemId, 120);

  await renderApp(app, { route: `/read/${itemId}` });

  expect(screen.getByText(/^This is paragraph 120,/)).toBeOnTheScreen();
});

it('does not reload the article when other data changes', async () => {
  const { app } = await renderReader();
  const getArticle = jest.spyOn(app.services.reader, 'getArticle');

  await runInApp(() => app.saveLink());

  expect(getArticle).not.toHaveBeenCalled();
});

it('archives the item with Done, and offers Undo', async () => {
  const { app, itemId } = await renderReader();

  await pressControl('Done');

  expect((await app.getItem(itemId)).status).toBe('archived');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
