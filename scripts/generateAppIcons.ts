// Renders the app's icons and splash image from assets/app-mark.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { createLaunchOptions } from '../e2e/harness/chromium';

const IMAGE_SIZE_PX = 1024;

/** Android's launcher shows only the central 61 % of an adaptive icon under every mask. */
const createMarkOnlyStyle = (scale: number) =>
  `#background { display: none } #mark { transform-origin: center; transform: scale(${scale}) translateX(-24px) }`;

const STYLES_BY_FILE_NAME = {
  'icon.png': '',
  'adaptive-icon.png': createMarkOnlyStyle(0.68),
  'monochrome-icon.png': `${createMarkOnlyStyle(0.68)} svg { filter: brightness(0) invert(1) }`,
  'splash-icon.png': createMarkOnlyStyle(0.76),
};

async function generateAppIcons(): Promise<void> {
  const svg = readFileSync('assets/app-mark.svg', 'utf8');
  const browser = await chromium.launch(createLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const [fileName, style] of Object.entries(STYLES_BY_FILE_NAME)) {
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`,
    );
    // The App Store rejects an icon with an alpha channel.
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: fileName !== 'icon.png' });
  }
  await browser.close();
}

void generateAppIcons();
