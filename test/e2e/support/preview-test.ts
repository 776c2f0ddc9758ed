import { test as baseTest, expect, type Page } from '@playwright/test';

import type { PreviewState } from '@/dev/stand-ins/preview-state';

/** A Tuesday afternoon in London. */
const START_TIME = new Date('2027-01-12T14:20:00Z');

/** The phone's HTTP client sets this header, which a browser reserves. */
const RESERVED_HEADER_MESSAGE = 'Refused to set unsafe header "User-Agent"';

export { expect };

/** Fails on any console error or warning, uncaught error, or request to an outside host. */
export const test = baseTest.extend<{ expectedConsolePattern: RegExp | null; consoleGuard: void }>({
  expectedConsolePattern: [null, { option: true }],
  consoleGuard: [
    async ({ page, expectedConsolePattern }, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(String(error.stack)));
      page.on('console', (message) => {
        const isProblem =
          ['error', 'warning'].includes(message.type()) &&
          message.text() !== RESERVED_HEADER_MESSAGE;
        if (isProblem && !expectedConsolePattern?.test(message.text()))
          problems.push(message.text());
      });
      await page.context().route(/^https?:\/\/(?!localhost[:/]|127\.0\.0\.1[:/])/, (route) => {
        problems.push(`Request to an outside host: ${route.request().url()}`);
        return route.abort();
      });
      await runTest();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens the preview at `route`, by default on the sample library. */
export async function openPreview(page: Page, state: Partial<PreviewState> = {}, route = '/') {
  const initialState = { clockOffsetMs: START_TIME.getTime() - Date.now(), ...state };
  await page.addInitScript((json) => {
    if (localStorage.length === 0) localStorage.setItem('morrowmark-preview', json);
  }, JSON.stringify(initialState));
  await page.goto(route);
  await page.waitForFunction(() => 'preview' in globalThis);
}

export async function shareText(page: Page, text: string): Promise<void> {
  await page.evaluate((value) => preview.device.shareReceiver.shareText(value), text);
}
