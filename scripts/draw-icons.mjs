// Draws the icon, splash and favicon into assets/: two arcs, one for each ledger, closing around a tick.
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium.mjs';

const VIOLET = '#5A3CEB';
const mark = (scale, [owe, owed] = ['#9CCBFF', '#6FEBBE']) => `
  <g transform="translate(50 50) scale(${scale})" fill="none" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-26 18 A31.6 31.6 0 0 1 15 -27.8" stroke="${owe}"/>
    <path d="M26 -18 A31.6 31.6 0 0 1 -15 27.8" stroke="${owed}"/>
    <path d="M-12 1 L-3.500 9.500 L12 -8" stroke="#FFFFFF" stroke-width="8"/>
  </g>`;
const ground = (corner) => `<rect width="100" height="100" rx="${corner}" fill="${VIOLET}"/>`;
const WHITE = ['#FFFFFF', '#FFFFFF'];

const PICTURES = {
  icon: [1024, ground(0) + mark(0.95)],
  'icon-foreground': [1024, mark(0.68)],
  'icon-monochrome': [1024, mark(0.68, WHITE)],
  'notification-icon': [96, mark(1.3, WHITE)],
  splash: [512, ground(50) + mark(0.95)],
  favicon: [64, ground(24) + mark(1.1)],
};

const browser = await chromium.launch(launchOptions);
for (const [name, [side, drawing]] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
