import { enterValues, expect, getControl, tap, test } from './support/app';

test('a first visit to the preview has the sample patients', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('5 saved on this device')).toBeVisible();
});

test('the failing-writes scenario offers Retry', async ({ page }) => {
  await page.goto('/calculator?scenario=failing-writes');
  await enterValues(page, { RAP: 10 });
  await expect(getControl(page, 'Retry')).toBeVisible();
});

test('the malformed-file scenario lists an unreadable file', async ({ page }) => {
  await page.goto('/?scenario=malformed-file');
  await tap(page, 'Load Patient');
  await expect(page.getByText('File could not be read')).toBeVisible();
});

test('the gallery scenario shows the components', async ({ page }) => {
  await page.goto('/?scenario=gallery');
  await expect(getControl(page, 'Show a sheet')).toBeVisible();
});
