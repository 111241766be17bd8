import { buildReferencePatient } from '@test/support/builders';

import { createPatientFile, expect, getControl, openApp, tap, test } from './support/app';

async function readReportText(page) {
  await tap(page, 'Report');
  const reportBody = page.getByTitle('Report preview').contentFrame().locator('body');
  await expect(reportBody).toContainText('Gradients');
  return reportBody.innerText();
}

test('a case that is shared, deleted and imported gives the same report', async ({ page }) => {
  await openApp(page, { route: '/calculator', patient: buildReferencePatient() });
  const originalText = await readReportText(page);
  expect(originalText).toContain('RH-0142');

  await page.goto('/load-patient');
  await tap(page, 'Actions for RH-0142');
  const download = page.waitForEvent('download');
  await tap(page, 'Share JSON');
  const sharedFile = await download;
  expect(sharedFile.suggestedFilename()).toBe('RH-0142.json');

  await tap(page, 'Actions for RH-0142');
  await tap(page, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete RH-0142?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('No saved patients')).toBeVisible();

  const fileChooser = page.waitForEvent('filechooser');
  await tap(page, 'Import');
  await (await fileChooser).setFiles(await sharedFile.path());
  expect(await readReportText(page)).toBe(originalText);
});

test('a long press shows the menu and does not open the patient', async ({ page }) => {
  const files = [createPatientFile(buildReferencePatient())];
  await openApp(page, { route: '/load-patient', files });
  await getControl(page, 'RH-0142').hover();
  await page.mouse.down();
  await expect(getControl(page, 'Share JSON')).toBeVisible();
  await page.mouse.up();
  await tap(page, 'Close');
  await expect(page).toHaveURL(/load-patient$/);
});

test('scrolling to the oldest of 200 records shows its ID', async ({ page }) => {
  const patient = buildReferencePatient();
  const files = Array.from({ length: 200 }, (_value, index) => ({
    ...createPatientFile({ ...patient, id: `04/${index}` }),
    modifiedAtMs: index,
  }));
  await openApp(page, { route: '/load-patient', files });
  await getControl(page, '04/199').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getControl(page, '04/0')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByRole('button', { name: /^Actions for/ }).count()).toBeLessThan(50);
});
