import type { Locator } from '@playwright/test';

/** Presses the centre of `target`, moves by the offset and releases. */
export async function dragBy(target: Locator, offsetX: number, offsetY: number): Promise<void> {
  const page = target.page();
  await target.hover();
  const { x = 0, y = 0, width = 0, height = 0 } = (await target.boundingBox()) ?? {};
  await page.mouse.down();
  // Long enough for a drag handle to react, and shorter than a long press.
  await page.waitForTimeout(100);
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 12 });
  await page.mouse.up();
}
