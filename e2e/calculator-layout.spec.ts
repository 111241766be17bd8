import { buildPatient, buildStage } from '@test/support/builders';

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
