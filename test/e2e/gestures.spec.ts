import { dragBy } from './support/gestures';
import { expect, openPreview, test } from './support/preview-test';

const LAMP = { name: /^Linen and oak/ };

test('a swipe to the right completes a card', async ({ page }) => {
  await openPreview(page);

  await dragBy(page.getByRole('button', LAMP), 150, 0);

  await expect(page.getByText('Moved to Archive')).toBeVisible();
  await expect(page.getByRole('button', LAMP)).toBeHidden();
});

test('a completed card is back in place after Undo', async ({ page }) => {
  await openPreview(page);
  const card = page.getByRole('button', LAMP);
  await expect(card).toBeVisible();
  const initialBox = await card.boundingBox();
  await dragBy(card, 150, 0);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => card.boundingBox()).toEqual(initialBox);
});

test('a swipe to the left offers the snooze choices without opening the card', async ({ page }) => {
  await openPreview(page);

  await dragBy(page.getByRole('button', LAMP), -150, 0);

  await expect(page.getByRole('button', { name: 'Later today, 17:20' })).toBeInViewport();
  await expect(page).toHaveURL('/');
});

test('a short swipe does nothing', async ({ page }) => {
  await openPreview(page);

  await dragBy(page.getByRole('button', LAMP), 50, 0);

  await expect(page.getByRole('tab', { name: 'Active, 7 items' })).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a long press starts a selection', async ({ page }) => {
  await openPreview(page);

  await page.getByRole('button', LAMP).click({ delay: 600 });

  await expect(page.getByRole('checkbox', LAMP)).toBeChecked();
});

test('dragging a bucket stores the new order', async ({ page }) => {
  await openPreview(page, {}, '/buckets');

  await dragBy(page.getByRole('button', { name: 'Reorder Reading' }), 0, 160);

  await expect
    .poll(() => page.evaluate(() => preview.services.buckets.getBuckets()))
    .toMatchObject(['Recipes', 'Gifts', 'Reading', 'Lisbon', 'Work'].map((name) => ({ name })));
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: /^Sort by/ }).click();

  await dragBy(page.getByRole('heading', { name: 'Sort by' }), 0, 220);

  await expect(page.getByRole('dialog')).toBeHidden();
});
