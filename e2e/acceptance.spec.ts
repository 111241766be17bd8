import { palettes } from '@/ui/tokens';

import {
  enterValues,
  expect,
  getControl,
  getField,
  openFreshInstall,
  tap,
  test,
} from './support/app';
import { getReportBody, getTile, pickDate } from './support/calculator';

function formatCssColor(hexColor) {
  const channels = hexColor.match(/\w\w/g).map((hexByte) => parseInt(hexByte, 16));
  return `rgb(${channels.join(', ')})`;
}

async function expectTimer(page, labelPattern, colorName) {
  const timer = page.getByRole('timer');
  await expect(timer).toHaveAccessibleName(labelPattern);
  await expect(timer.getByText(/\d:\d\d/)).toHaveCSS(
    'color',
    formatCssColor(palettes.light[colorName]),
  );
}

test('the 12 acceptance checks pass in order on one install', async ({ page }) => {
  test.slow();
  await openFreshInstall(page);

  await test.step('1. BSA with unit conversion', async () => {
    await tap(page, 'I understand');
    await tap(page, 'Patient / Basic Data');
    await enterValues(page, { 'Patient ID': 'T1', Weight: 80, Height: 180 });
    await tap(page, 'Male', 'radio');
    await expect(getTile(page, 'BSA · square-root: 2.0 m²')).toBeVisible();
    await expect(getTile(page, 'BSA · power-law: 2.0 m²')).toBeVisible();
    await tap(page, 'Save and open Calculator');
  });

  await test.step('2. Mean pressure', async () => {
    await enterValues(page, { sPAP: 40, dPAP: 16 });
    await expect(getTile(page, 'mPAP: 24 mmHg')).toBeVisible();
  });

  await test.step('3. PCWP from V-waves', async () => {
    await tap(page, 'Large V-Waves', 'switch');
    await enterValues(page, { 'V-high': 30, 'V-low': 15 });
    await expect(getTile(page, 'PCWP (V-W): 20 mmHg')).toBeVisible();
    await expect(getField(page, 'PCWP')).not.toBeEditable();
  });

  await test.step('4. Gradient and resistance', async () => {
    await tap(page, 'Large V-Waves', 'switch');
    await enterValues(page, { PCWP: 12, 'Thermodilution CO': '4.0' });
    await expect(getTile(page, 'TPG: 12 mmHg')).toBeVisible();
    await expect(getTile(page, 'PVR: 3.0 WU')).toBeVisible();
    await expect(getTile(page, 'CO (T): 4.0')).toBeVisible();
  });

  await test.step('5. Fick cardiac output', async () => {
    await tap(page, 'Fick', 'radio');
    await enterValues(page, { Hb: 14, 'Arterial saturation': 98, 'Venous saturation': 68 });
    await tap(page, 'Set date of birth');
    await pickDate(page, '1966-06-01');
    await expect(getTile(page, 'CO (F): 5.0 L/min')).toBeVisible();
  });

  await test.step('6. Threshold flag', async () => {
    for (const name of ['Back', 'Thresholds', 'Edit RESPONDER-HF', 'Add rule'])
      await tap(page, name);
    await tap(page, 'PCWP', 'radio');
    await enterValues(page, { Maximum: 15 });
    for (const name of ['Save set', 'Apply', 'Back', 'Calculator']) await tap(page, name);
    await enterValues(page, { PCWP: 18 });
    await expect(getField(page, 'PCWP')).toHaveCSS(
      'color',
      formatCssColor(palettes.light.statusFlagged),
    );
    await tap(page, 'Report');
    await expect(getReportBody(page)).toContainText('PCWP 18 mmHg Flagged, limit ≤ 15');
    await tap(page, 'Back');
  });

  await test.step('7. Exercise timer', async () => {
    await tap(page, 'Exercise', 'tab');
    await tap(page, 'Start');
    await expectTimer(page, /^Countdown 1:/, 'timerRed');
    await page.clock.fastForward('02:00');
    await expectTimer(page, /^Total 2:/, 'timerGreen');
    await tap(page, 'Up');
    await expectTimer(page, /^Countdown 1:/, 'timerRed');
    await expect(getTile(page, 'Total 2:')).toBeVisible();
    await tap(page, 'Stop');
    await expectTimer(page, /^Duration 2:/, 'onHero');
    await expect(getTile(page, 'Started 09:')).toBeVisible();
    await expect(getTile(page, 'Stopped 09:')).toBeVisible();
  });

  await test.step('8. Legs Up timer', async () => {
    await tap(page, 'Legs Up', 'tab');
    await tap(page, 'Start');
    await page.clock.fastForward('04:00');
    await tap(page, 'Pause');
    await expectTimer(page, /^Paused (1:00|0:\d\d)/, 'onHeroMuted');
    await tap(page, 'Reset');
    await expectTimer(page, 'Ready 5:00', 'onHero');
    await expect(getControl(page, 'Derived')).toBeHidden();
  });

  await test.step('9. Clock offset', async () => {
    for (const name of ['Back', 'Time Sync']) await tap(page, name);
    await enterValues(page, { 'Offset minutes': 2 });
    for (const name of ['Apply +2 min 00 s', 'Back', 'Patient / Basic Data']) await tap(page, name);
    await page.clock.setSystemTime('2027-01-11T10:30:00+01:00');
    await tap(page, 'Stamp Patient on Table');
    await expect(getControl(page, 'Patient on Table @ 10:32')).toBeVisible();
  });

  await test.step('10. Save, delete and reload', async () => {
    for (const name of ['Back', 'Load Patient', 'Actions for T1', 'Delete']) await tap(page, name);
    await expect(page.getByRole('heading', { name: 'Delete T1?' })).toBeVisible();
    await tap(page, 'Delete');
    await expect(page.getByText('No saved patients')).toBeVisible();
    await tap(page, 'Back');
  });

  await test.step('11. Bad file', async () => {
    await page.evaluate(() => localStorage.setItem('file:bad.json', '{ "id": '));
    for (const name of ['Load Patient', 'bad.json']) await tap(page, name);
    await expect(page.getByRole('alert')).toContainText('File could not be read');
    await tap(page, 'Back');
  });

  await test.step('12. Report content', async () => {
    await tap(page, 'New patient');
    await enterValues(page, { 'Patient ID': 'T2' });
    await tap(page, 'Save and open Calculator');
    await enterValues(page, { 'Systolic BP': 138, RAP: 9, PCWP: 14 });
    await tap(page, 'Exercise', 'tab');
    await enterValues(page, { 'Systolic BP': 172, RAP: 17, PCWP: 27 });
    await tap(page, 'Report');
    await expect(getReportBody(page)).toContainText(
      /Vitals.*138.*Pressures.*RAP 9.*Vitals.*172.*Pressures.*RAP 17.*Gradients.*Rest 5 mmHg.*Exercise 10 mmHg/s,
    );
  });
});
