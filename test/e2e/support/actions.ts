import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function chooseFile(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await chooser).setFiles({ name: 'download', mimeType: 'text/plain', buffer });
}

export async function downloadBackup(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export');
  await pressButton(page, /^Full backup/);
  return readFile(await (await download).path());
}
