import { readFixture } from '@test/support/builders';

import {
  enterValues,
  expect,
  getControl,
  getField,
  openApp,
  openFreshInstall,
  tap,
  test,
} from './support/app';
import { getReportBody, getTile, pickDate } from './support/calculator';

const record = JSON.parse(readFixture('RH-0142.json'));

async function tapAt(page, timestamp, name) {
  await page.clock.setSystemTime(timestamp);
  await tap(page, name);
}

async function enterStage(page, stage) {
  await tap(page, stage.label, 'tab');
  if (stage.largeVWaves) await tap(page, 'Large V-Waves', 'switch');
  const textsByLabel = {
    'Watt load': stage.wattLoad,
    'Systolic BP': stage.vitals.sbp,
    'Diastolic BP': stage.vitals.dbp,
    'Heart rate': stage.vitals.hr,
    'SpO₂': stage.vitals.spo2,
    RAP: stage.rap,
    sPAP: stage.spap,
    dPAP: stage.dpap,
    PCWP: stage.pcwp,
    'V-high': stage.vHigh,
    'V-low': stage.vLow,
    'Thermodilution CO': stage.coThermo,
  };
  await enterValues(
    page,
    Object.fromEntries(Object.entries(textsByLabel).filter(([, value]) => value !== null)),
  );
  if (stage.timer.startedAt) await tapAt(page, stage.timer.startedAt, 'Start');
  if (stage.timer.countdownStartedAt) await tapAt(page, stage.timer.countdownStartedAt, 'Up');
  await tapAt(page, stage.stamps.rap, 'Stamp RAP');
  await tapAt(page, stage.stamps.pas, 'Stamp PA');
  await tapAt(page, stage.stamps.pcwp, 'Stamp PCWP');
  if (stage.timer.stoppedAt) await tapAt(page, stage.timer.stoppedAt, 'Stop');
}

test('RH-0142 is typed in from a fresh install to the report', async ({ page }) => {
  const [rest, legsUp, exercise] = record.stages;
  await openFreshInstall(page, Date.parse(record.onTableAt));
  await tap(page, 'I understand');
  await tap(page, 'New patient');
  await enterValues(page, {
    'Patient ID': record.id,
    Institution: record.institution,
    Weight: record.weightValue,
    Height: record.heightValue,
  });
  await tap(page, 'Date of birth: not set');
  await pickDate(page, record.dob);
  await tap(page, 'Female', 'radio');
  await tapAt(page, record.onTableAt, 'Stamp Patient on Table');
  await tap(page, 'Save and open Calculator');

  await enterStage(page, rest);
  await expect(getTile(page, 'mPAP: 22 mmHg')).toBeVisible();
  await expect(getTile(page, 'PVR: 1.7 WU')).toBeVisible();
  await enterStage(page, legsUp);
  await enterStage(page, exercise);
  await expect(getTile(page, 'PCWP (V-W): 27 mmHg, Within')).toBeVisible();
  await expect(getTile(page, 'PVR: 2.0 WU, Flagged')).toBeVisible();

  await tap(page, 'Report');
  const expectedTexts = [
    '15 Mar 1954',
    'RAP @ 09:31 9 mmHg',
    'mPAP 22 mmHg',
    'PVR 1.7 WU',
    'PCWP (V-W) @ 09:53 27 mmHg',
    'PVR 2.0 WU Flagged',
  ];
  for (const text of expectedTexts) await expect(getReportBody(page)).toContainText(text);
});

test('three loads keep their own values across a correction and a relaunch', async ({ page }) => {
  await openApp(page, { route: '/patient' });
  await enterValues(page, { 'Patient ID': 'T1' });
  await tap(page, 'Save and open Calculator');
  await tap(page, 'Exercise', 'tab');
  await tap(page, '+20 W');
  await tap(page, 'Start');
  await enterValues(page, { RAP: 12, PCWP: 91 });
  await enterValues(page, { PCWP: 19 });
  await page.clock.fastForward('02:00');
  for (const name of ['+20 W', 'Keep as Exercise 20 W', 'Up']) await tap(page, name);
  await enterValues(page, { RAP: 15, PCWP: 24 });

  await page.clock.fastForward('02:00');
  await page.goto('/');
  await getControl(page, /^Show timer: 40 W/).click();
  await expect(getField(page, 'PCWP')).toHaveValue('24');

  for (const name of ['+20 W', 'Keep as Exercise 40 W', 'Up']) await tap(page, name);
  await enterValues(page, { RAP: 17, PCWP: 29 });
  for (const name of ['Stop', 'Report']) await tap(page, name);
  await expect(getReportBody(page)).toContainText(
    /Gradients.*Exercise 20.W 7 mmHg.*Exercise 40.W 9 mmHg.*Exercise 60.W 12 mmHg/s,
  );
});

for (const timezoneId of ['Pacific/Tongatapu', 'Europe/Berlin', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('a date of birth is unchanged after a relaunch', async ({ page }) => {
      await openApp(page, { route: '/patient' });
      await enterValues(page, { 'Patient ID': 'T1' });
      await tap(page, 'Date of birth: not set');
      await pickDate(page, '1950-03-15');
      await tap(page, 'Save and open Calculator');
      await getControl(page, 'Rest', 'tab').waitFor();
      await page.goto('/patient');
      await expect(getControl(page, 'Date of birth: 15 Mar 1950')).toBeVisible();
    });
  });
}
