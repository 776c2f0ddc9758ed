import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage, FILLER_HTML } from './build-page';
import { createPreviewApp } from './create-preview-app';
import { advanceTimers, renderApp } from './render-app';

export const FIRST_SENTENCE = 'I expected to be bored by spring.';
export const SECOND_SENTENCE = 'Instead the path grew larger.';
const OPENING_HTML = `<p>${FIRST_SENTENCE} ${SECOND_SENTENCE}</p><p>It still does.</p>`;

/** Saves and fetches an article that consists of `html` and one long paragraph. */
export async function saveArticle(html = OPENING_HTML) {
  const app = createPreviewApp();
  const head = '<meta name="author" content="Ada Byrne">';
  app.servePage(buildPage({ head, body: html + FILLER_HTML, htmlAttributes: 'lang="en-GB"' }));
  const itemId = await app.savePageLink();
  await app.previews.drainQueue();
  return { app, itemId };
}

export async function renderReader(html?: string) {
  const { app, itemId } = await saveArticle(html);
  await renderApp(app, { route: `/read/${itemId}` });
  return { app, itemId };
}

export async function longPressSentence(text: string): Promise<void> {
  fireEvent(await screen.findByText(text), 'longPress');
  await advanceTimers();
}

/** Every row is 100 points tall under Jest. */
export async function scrollArticle(offset: number, contentHeight: number): Promise<void> {
  fireEvent.scroll(screen.getByTestId('article'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: contentHeight },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await advanceTimers();
}
