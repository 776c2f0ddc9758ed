import type { Page } from '@playwright/test';

import { shareText } from '../e2e/support/preview-test';
import { findControl, type Step } from './scene';

export const ESSAY = /^The quiet pleasure/;
export const LAMP = /^Linen and oak/;

export function shareLink(text: string): Step {
  return (page) => shareText(page, text);
}

export function longPress(name: RegExp): Step {
  return (page) => findControl(page, name).click({ delay: 600 });
}

export function moveClockTo(time: string): Step {
  return (page) => page.evaluate((value) => preview.device.clock.setNow(value), time);
}

export function scrollTo(text: string): Step {
  return (page) => page.getByText(text, { exact: true }).last().scrollIntoViewIfNeeded();
}

/** Blocks the database queue, so that every further query stays loading. */
export async function blockDatabase(page: Page): Promise<void> {
  await findControl(page, LAMP).waitFor();
  await page.evaluate(() => void preview.services.database.runQuery(() => new Promise(() => null)));
}

export async function breakDatabase(page: Page): Promise<void> {
  await findControl(page, LAMP).waitFor();
  await page.evaluate(() => {
    preview.device.connection.getAll = () => Promise.reject(new Error('Injected failure'));
  });
}

/** Saves a right-to-left link, and one with a 300-character title and 20 tags. */
export async function saveLongContent(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { capture, buckets } = preview.services;
    const bucket = await buckets.createBucket({ name: 'Things to look at before the renovation' });
    await capture.saveDraft({
      ...capture.createDraft({
        text: 'https://akhbar.example/a',
        title: 'دليل المشي في المدينة القديمة',
      }),
      note: 'للقراءة في عطلة نهاية الأسبوع',
    });
    await capture.saveDraft({
      ...capture.createDraft({
        text: `https://a-rather-long-host-name.for-a-small-screen.example/${'path/'.repeat(30)}`,
        title: 'A very long title that goes on well past any reasonable length '.repeat(5),
      }),
      note: 'A long note that says why this was saved. '.repeat(6),
      bucketId: bucket.id,
      tagNames: Array.from({ length: 20 }, (_, index) => `subject ${index + 1}`),
    });
  });
}
