import { chooseFile, downloadBackup, pressButton } from './support/actions';
import { expect, openPreview, test } from './support/preview-test';

test('a downloaded backup restores the library after Delete all data', async ({ page }) => {
  await openPreview(page, { isOnline: false }, '/settings');
  const backup = await downloadBackup(page);
  const { items } = JSON.parse(backup.toString()) as { items: unknown[] };

  await pressButton(page, 'Delete all data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete everything');
  await pressButton(page, 'Import');
  await chooseFile(page, backup);

  await expect(page.getByText(`${items.length} links added`)).toBeVisible();
});

test('a large import shows its progress and can be cancelled', async ({ page }) => {
  await openPreview(page, { library: 'empty', isOnline: false });
  const urls = Array.from({ length: 100_000 }, (_, index) => `https://example.com/${index}`);
  await pressButton(page, 'Import bookmarks');
  await chooseFile(page, Buffer.from(urls.join('\n')));
  // Past a third, links are being written.
  await expect(page.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    /^(3[5-9]|[4-8]\d)$/,
    {
      timeout: 40_000,
    },
  );

  await pressButton(page, 'Cancel');

  await expect(page.getByText('Import cancelled')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText(/^Nothing saved yet/)).toBeVisible();
});
