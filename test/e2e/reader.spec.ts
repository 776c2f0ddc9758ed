import type { Page } from '@playwright/test';

import { buildPage } from '../support/build-page';
import { expect, openPreview, test } from './support/preview-test';

const PARAGRAPHS = Array.from(
  { length: 120 },
  (_, index) =>
    `<p>Paragraph ${index} runs down the lane, over the footbridge and along the ridge.</p>`,
);

async function openArticle(page: Page): Promise<void> {
  const body = buildPage({ body: PARAGRAPHS.join('') });
  await page.route(/\/fetch\?url=/, (route) => route.fulfill({ contentType: 'text/html', body }));
  await openPreview(page, { library: 'empty' });
  await page.evaluate(async () => {
    const { capture, previews } = preview.services;
    await capture.saveDraft(capture.createDraft({ text: 'https://example.com/path', title: '' }));
    await previews.drainQueue();
  });
  await page.getByRole('button', { name: /^The same path/ }).click();
  await page.getByRole('button', { name: 'Read', exact: true }).click();
  await expect(getParagraph(page, 0)).toBeInViewport();
}

function getParagraph(page: Page, index: number) {
  return page.getByTestId('article').getByText(`Paragraph ${index} runs`);
}

async function skipParagraphs(page: Page, paragraphCount: number): Promise<void> {
  await page.getByRole('button', { name: 'Listen' }).click();
  await page.getByRole('button', { name: 'Pause' }).click();
  for (let count = 0; count < paragraphCount; count += 1) {
    await page.getByRole('button', { name: 'Next paragraph' }).click();
  }
}

test('Listen keeps the current paragraph on screen', async ({ page }) => {
  await openArticle(page);

  await skipParagraphs(page, 15);

  await expect(getParagraph(page, 15)).toBeInViewport({ ratio: 1 });
});

test('the reading position is restored on return', async ({ page }) => {
  await openArticle(page);
  await skipParagraphs(page, 30);
  await expect(getParagraph(page, 34)).toBeInViewport();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Read', exact: true }).click();

  await expect(getParagraph(page, 30)).toBeInViewport({ ratio: 1 });
});

test('a long press highlights a sentence, which Item detail then lists', async ({ page }) => {
  await openArticle(page);

  await getParagraph(page, 1).click({ delay: 800 });
  await page.getByRole('button', { name: 'Highlight', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^Paragraph 1 runs/ })).toBeVisible();
});
