import type { Page } from '@playwright/test';

import type { PreviewState } from '@/dev/stand-ins/preview-state';

import { expect, openPreview, test } from '../e2e/support/preview-test';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
const FIRST_SETTLE_MS = 1200;
const SETTLE_MS = 200;

/** The accessible name of a control to press, or any other action. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

interface SceneOptions extends Partial<PreviewState> {
  route?: string;
}

/** Defines a test that performs `steps` and captures the result in each theme and size. */
export function captureScene(name: string, steps: Step[], { route, ...state }: SceneOptions = {}) {
  test(name, async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    await openPreview(page, state, route);
    for (const step of steps) {
      await (typeof step === 'function' ? step(page) : findControl(page, step).click());
    }

    await page.waitForTimeout(FIRST_SETTLE_MS);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(page, `${colorScheme}-${viewport.width}/${name}`);
      }
    }
    await page.setViewportSize({ width: 390, height: 844 });
    await page.evaluate(doubleTextSize);
    await saveScreenshot(page, `large-text/${name}`);
  });
}

export function findControl(page: Page, name: string | RegExp) {
  const options = { name, exact: true };
  return page
    .getByRole('button', options)
    .or(page.getByRole('tab', options))
    .or(page.getByRole('radio', options))
    .or(page.getByRole('switch', options))
    .or(page.getByRole('checkbox', options))
    .first();
}

export function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).last().fill(text);
}

/** Waits until two captures in a row are equal, so that no transition is caught midway. */
async function saveScreenshot(page: Page, name: string): Promise<void> {
  let previousImage: Buffer = Buffer.alloc(0);
  await expect(async () => {
    await page.waitForTimeout(SETTLE_MS);
    const image = await page.screenshot({ path: `screenshots/${name}.png` });
    const isStable = image.equals(previousImage);
    previousImage = image;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [0] });
}

/** A browser has no font scale, so this imitates 200%. It also scales text that a phone fixes. */
function doubleTextSize(): void {
  const sizes = [...document.querySelectorAll<HTMLElement>('#root [dir], #root input')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => /Inter|Literata/.test(style.fontFamily))
    .map(({ element, style }) => ({
      element,
      fontSize: `${2 * parseFloat(style.fontSize)}px`,
      lineHeight: `${2 * parseFloat(style.lineHeight)}px`,
    }));
  for (const { element, ...style } of sizes) Object.assign(element.style, style);
}
