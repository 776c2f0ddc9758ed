import { expect, openPreview, shareText, test } from './support/preview-test';

test('a shared link gains its preview, comes up in the digest and is completed', async ({
  page,
  baseURL,
}) => {
  await openPreview(page, { library: 'empty' });
  const panel = page.getByRole('complementary');

  await panel.getByLabel('Text to share').fill(`Worth a read: ${baseURL}/stand-in/article`);
  await panel.getByRole('button', { name: 'Share to Morrowmark' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Stay here' }).click();
  const card = page.getByRole('button', { name: /^A stand-in article/ });
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 600);

  await panel.getByRole('button', { name: 'To next notification' }).click();
  await panel.getByRole('button', { name: '1 item to revisit' }).click();
  await page.getByRole('button', { name: 'Done: A stand-in article' }).click();
  await page.getByRole('tab', { name: 'Archive' }).click();

  await expect(page.getByRole('button', { name: 'Unarchive A stand-in article' })).toBeVisible();
});

test('Save does not wait for a slow page', async ({ page, baseURL }) => {
  await openPreview(page, { library: 'empty' });

  await shareText(page, `${baseURL}/stand-in/slow`);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Stay here' }).click();

  await expect(page.getByTestId('preview-pending')).toBeVisible();
});

test('the library survives a reload on a deep route', async ({ page }) => {
  await openPreview(page);
  await page.getByRole('button', { name: /^Linen and oak/ }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Bought the other one');
  await page.getByRole('textbox', { name: 'Note' }).blur();
  await expect(page.getByText(/Updated 12 Jan/)).toBeVisible();
  // The preview stores its database a moment after a write.
  await page.waitForTimeout(1500);

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Bought the other one');
});

test('a reset leads to the first run of a fresh install', async ({ page }) => {
  await openPreview(page);

  await page.getByRole('button', { name: 'Reset to a fresh install' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();

  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});
