import { buildPatient, buildStage, START_MS } from '@test/support/builders';

import { expect, getControl, getField, openApp, tap, test } from './support/app';
import { openStage } from './support/calculator';

test('Next visits each field in order and keeps it above the bar', async ({ page }) => {
  // The height that a small phone has left above its keyboard.
  await page.setViewportSize({ width: 375, height: 400 });
  await openStage(page, buildPatient(), 'Rest');
  await getField(page, 'Systolic BP').focus();
  const labels = [
    'Diastolic BP',
    'Heart rate',
    'SpO₂',
    'RAP',
    'sPAP',
    'dPAP',
    'PCWP',
    'Thermodilution CO',
  ];
  for (const label of labels) {
    await tap(page, 'Next');
    await expect(getField(page, label)).toBeFocused();
    await expect(getField(page, label)).toBeInViewport({ ratio: 1 });
  }
});

test('the tab of an added stage is scrolled into view', async ({ page }) => {
  const stages = Array.from({ length: 12 }, () => buildStage('rest'));
  await openApp(page, { route: '/calculator', patient: buildPatient({ stages }) });
  await tap(page, 'Add stage');
  await tap(page, 'Other');
  await expect(getControl(page, 'Other', 'tab')).toBeInViewport({ ratio: 0.95 });
});

test('the timer chip scrolls back to the timer', async ({ page }) => {
  await openStage(page, buildPatient(), 'Exercise');
  await tap(page, 'Start');
  await getControl(page, 'Rename stage').scrollIntoViewIfNeeded();
  await getControl(page, /^Show timer/).click();
  await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
});

test('a double tap that opens a sheet does not dismiss it', async ({ page }) => {
  const stages = [buildStage('exercise', { wattLoad: 20, rap: 15 })];
  await openApp(page, { route: '/calculator', patient: buildPatient({ stages }) });
  const { x, y } = await getControl(page, '+5 W').boundingBox();
  await page.clock.pauseAt(START_MS + 5 * 60_000);
  await page.mouse.click(x + 20, y + 20);
  await page.clock.runFor(250);
  await page.mouse.click(x + 20, y + 20);
  await page.clock.resume();
  await tap(page, 'These values are for 25 W');
  await expect(getField(page, 'Watt load')).toHaveValue('25');
});

test('the stage name field opens above the keyboard bar', async ({ page }) => {
  await openStage(page, buildPatient(), 'Rest');
  await tap(page, 'Rename stage');
  await expect(getControl(page, 'Done')).toBeVisible();
  await expect(getField(page, 'Stage name')).toBeInViewport({ ratio: 1 });
});
