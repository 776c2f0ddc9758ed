import { fireEvent, screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/colors';
import { advanceTimers, pressControl, renderApp } from '@/test/support/render-app';
import {
  FIRST_SENTENCE,
  longPressSentence,
  renderReader,
  saveArticle,
  SECOND_SENTENCE,
} from '@/test/support/render-reader';

const HIGHLIGHT_STYLE = { backgroundColor: COLORS.light.tertiaryContainer };
const SECOND_RANGE = { blockIndex: 0, startOffset: 34, endOffset: 63, text: SECOND_SENTENCE };

async function renderWithHighlight(routeName: 'read' | 'item') {
  const { app, itemId } = await saveArticle();
  await app.services.reader.addHighlight(itemId, SECOND_RANGE);
  await renderApp(app, { route: `/${routeName}/${itemId}` });
  return { getHighlights: () => app.services.reader.getHighlights(itemId) };
}

it('highlights a long-pressed sentence', async () => {
  const { app, itemId } = await renderReader();

  await longPressSentence(SECOND_SENTENCE);
  await pressControl('Highlight');

  expect(screen.getByText(SECOND_SENTENCE)).toHaveStyle(HIGHLIGHT_STYLE);
  expect(await app.services.reader.getHighlights(itemId)).toMatchObject([SECOND_RANGE]);
});

it('copies a long-pressed sentence', async () => {
  const { app } = await renderReader();

  await longPressSentence(FIRST_SENTENCE);
  await pressControl('Copy');

  expect(await app.clipboard.getText()).toBe(FIRST_SENTENCE);
});

it('lets a screen reader choose a sentence without the gesture', async () => {
  const { app, itemId } = await renderReader();

  fireEvent(screen.getByText(FIRST_SENTENCE), 'accessibilityAction');
  await advanceTimers();
  await pressControl(SECOND_SENTENCE, 'radio');
  await pressControl('Highlight');

  expect(await app.services.reader.getHighlights(itemId)).toMatchObject([SECOND_RANGE]);
});

it('removes a highlight from its sentence', async () => {
  const { getHighlights } = await renderWithHighlight('read');

  await longPressSentence(SECOND_SENTENCE);
  await pressControl('Remove highlight');

  expect(await getHighlights()).toEqual([]);
});

it('says so if a highlight cannot be saved', async () => {
  const { app } = await renderReader();
  await longPressSentence(SECOND_SENTENCE);
  jest.spyOn(app.connection, 'run').mockRejectedValueOnce(new Error('database or disk is full'));

  await pressControl('Highlight');

  expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
});

it('lists highlights on Item detail, and opens one in Reading mode', async () => {
  await renderWithHighlight('item');

  await pressControl(SECOND_SENTENCE);

  expect(screen.getByRole('progressbar', { name: 'Reading progress' })).toBeOnTheScreen();
});

it('restores a removed highlight with Undo', async () => {
  const { getHighlights } = await renderWithHighlight('item');

  await pressControl('Remove highlight');
  expect(screen.queryByRole('heading', { name: 'Highlights' })).toBeNull();
  await pressControl('Undo');

  expect(await getHighlights()).toMatchObject([SECOND_RANGE]);
});
