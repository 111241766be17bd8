import { screenStates, waitForStableScreen } from './states';
import { test } from './support/app';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

for (const colorScheme of ['light', 'dark']) {
  for (const viewport of VIEWPORTS) {
    const variantName = `${colorScheme}-${viewport.width}`;
    test.describe(variantName, () => {
      test.use({ colorScheme, viewport, deviceScaleFactor: 2 });
      for (const [stateName, openState] of screenStates) {
        test(stateName, async ({ page }) => {
          await openState(page);
          await waitForStableScreen(page);
          await page.screenshot({ path: `output/screenshots/${variantName}/${stateName}.png` });
        });
      }
    });
  }
}
