/** Renders the app icons and the splash image from the design tokens into assets/images. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from '../e2e/support/chromium';
import { BRAND_TRACE_PATH, palettes } from '../src/ui/tokens';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const IMAGE_SIZE = 1024;
const MARK_SIZE = 40;
/** A launcher shows the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = 72 / 108;

const { heroStart, onHero } = palettes.light;

function createTrace(color: string, scale = 1): string {
  return `<path d="${BRAND_TRACE_PATH}" fill="none" stroke="${color}" stroke-width="2.2"
    stroke-linecap="round" transform-origin="center" transform="scale(${scale})" />`;
}

const SHAPES_BY_FILE_NAME = {
  'icon.png': `<rect width="100%" height="100%" fill="${heroStart}" />` + createTrace(onHero),
  // Also the monochrome icon, of which Android reads only the alpha channel.
  'adaptive-icon.png': createTrace(onHero, ADAPTIVE_SCALE),
  'splash-light.png': createTrace(palettes.light.primary),
  'splash-dark.png': createTrace(palettes.dark.primary),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, shapes] of Object.entries(SHAPES_BY_FILE_NAME)) {
    await page.setContent(
      `<svg viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}" style="position: fixed; inset: 0">${shapes}</svg>`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
