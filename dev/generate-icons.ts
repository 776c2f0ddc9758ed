import { chromium } from '@playwright/test';

import { COLORS } from '@/constants/colors';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

const { primary, surfaceContainerLow: paper, inversePrimary: fold } = COLORS.light;

// The mark, in a 100 × 100 box: a page with a folded corner, on which the sun rises.
const PAGE = 'M20 0H62L90 28V90a10 10 0 0 1-10 10H20a10 10 0 0 1-10-10V10A10 10 0 0 1 20 0Z';
const FOLD = 'M62 0L90 28H70a8 8 0 0 1-8-8Z';
const SUN = 'M32 63a18 18 0 0 1 36 0Z';
const LINES = 'M27 72H73M38 84H62';

function drawMark(pageColor: string, inkColor: string, foldColor: string): string {
  return `<path d="${PAGE}" fill="${pageColor}"/><path d="${FOLD}" fill="${foldColor}"/>
    <path d="${SUN}" fill="${inkColor}"/>
    <path d="${LINES}" stroke="${inkColor}" stroke-width="6" stroke-linecap="round"/>`;
}

const COLOR_MARK = drawMark(paper, primary, fold);
// Android reads only the alpha channel of the monochrome and notification icons.
const ALPHA_MARK = `<mask id="mark">${drawMark('#fff', '#000', '#777')}</mask>
  <rect width="100" height="100" fill="#fff" mask="url(#mark)"/>`;

const ICONS = [
  { name: 'icon', size: 1024, scale: 0.6, mark: COLOR_MARK, background: primary },
  { name: 'adaptive-icon', size: 1024, scale: 0.42, mark: COLOR_MARK },
  { name: 'monochrome-icon', size: 1024, scale: 0.42, mark: ALPHA_MARK },
  { name: 'notification-icon', size: 96, scale: 0.86, mark: ALPHA_MARK },
  { name: 'splash-icon', size: 1024, scale: 0.72, mark: drawMark(primary, paper, fold) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  for (const { name, size, scale, mark, background = 'none' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" display="block">
      <rect width="100" height="100" fill="${background}"/>
      <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${mark}</g></svg>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
