/** Renders the app icons and the splash image from assets/logo.svg. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { brand } from '../src/theme/tokens';

import { getChromiumOptions } from './chromium';

const GRADIENT = `body { background: linear-gradient(160deg, ${brand.gradient.join(', ')}) }`;
const SILHOUETTE = '.glow { display: none } .lamp { fill: white }';

const ICONS = [
  { name: 'icon', size: 1024, scale: 1, css: GRADIENT },
  { name: 'adaptive-icon', size: 432, scale: 0.66, css: '' },
  { name: 'monochrome-icon', size: 432, scale: 0.66, css: SILHOUETTE },
  { name: 'notification-icon', size: 96, scale: 1.4, css: SILHOUETTE },
  { name: 'splash-icon', size: 600, scale: 1, css: '' },
];

async function generateIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(getChromiumOptions());
  for (const { name, size, scale, css } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const layout = `body { margin: 0; overflow: hidden } svg { display: block; scale: ${scale} }`;
    await page.setContent(`<style>${layout} ${css}</style>${logo}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
