import { screen } from '@testing-library/react-native';

import { palettes } from '@/ui/tokens';

import { createFakeServices } from './fakes/fake-services';
import { buildPatient, buildReferencePatient, START_MS } from './support/builders';
import { getTileText, getTimerDigits, getTimerText } from './support/calculator';
import {
  advanceTime,
  enterText,
  enterValues,
  launchApp,
  readStoredPatient,
  renderApp,
  tap,
} from './support/render-app';

/* The 12 acceptance checks of the specification, through the real routes. */

const colors = palettes.light;

async function openStage(tabName, patient = buildPatient()) {
  const services = await renderApp({ patient });
  await tap('Calculator');
  await tap(tabName, 'tab');
  return services;
}

/** Returns the text of the report in the preview, without its markup. */
function getReportText() {
  const { html } = screen.UNSAFE_getByType('HtmlPreview').props;
  return html.replace(/<[^>]*>/g, '').replace(/\s+/g, ' ');
}

it('1. BSA with unit conversion', async () => {
  await launchApp(createFakeServices());
  await tap('I understand');
  await tap('Patient / Basic Data');
  await enterValues({ 'Patient ID': 'T1', Weight: 80, Height: 180 });
  await tap('Male', 'radio');
  expect(getTileText('BSA · square-root')).toMatch(/^2\.0 m²/);
  expect(getTileText('BSA · power-law')).toMatch(/^2\.0 m²/);
});

it('2. Mean pressure', async () => {
  await openStage('Rest');
  await enterValues({ sPAP: 40, dPAP: 16 });
  expect(getTileText('mPAP')).toBe('24 mmHg');
});

it('3. PCWP from V-waves', async () => {
  await openStage('Rest');
  await tap('Large V-Waves', 'switch');
  await enterValues({ 'V-high': 30, 'V-low': 15 });
  expect(getTileText('PCWP (V-W)')).toBe('20 mmHg');
  expect(screen.getByLabelText('PCWP')).toBeDisabled();
  expect(screen.getByLabelText('PCWP')).toHaveStyle({ color: colors.textMuted, opacity: 0.5 });
});

it('4. Gradient and resistance', async () => {
  await openStage('Rest');
  await enterValues({ sPAP: 40, dPAP: 16, PCWP: 12, 'Thermodilution CO': '4.0' });
  expect(getTileText('TPG')).toBe('12 mmHg');
  expect(getTileText('PVR')).toBe('3.0 WU');
  expect(getTileText('CO (T)')).toBe('4.0 L/min');
});

it('5. Fick cardiac output', async () => {
  await openStage('Rest');
  await tap('Fick', 'radio');
  await enterValues({ Hb: 14, 'Arterial saturation': 98, 'Venous saturation': 68 });
  expect(getTileText('CO (F)')).toBe('5.0 L/min · estimated VO₂');
});

it('6. Threshold flag', async () => {
  await renderApp({ patient: buildPatient() });
  await tap('Thresholds');
  await tap('Edit RESPONDER-HF');
  await tap('Add rule');
  await tap('PCWP', 'radio');
  await enterText('Maximum', '15');
  await tap('Save set');
  await tap('Apply');
  await tap('Back');
  await tap('Calculator');

  await enterText('PCWP', '18');
  expect(screen.getByLabelText('PCWP')).toHaveStyle({
    color: colors.statusFlagged,
    backgroundColor: colors.statusFlaggedBackground,
  });
  await tap('Report');
  expect(getReportText()).toMatch(/Pressures .*PCWP 18 mmHg Flagged, limit ≤ 15/);
});

it('7. Exercise timer', async () => {
  await openStage('Exercise');
  await tap('Start');
  expect(getTimerText()).toBe('Countdown 1:30');
  expect(getTimerDigits()).toHaveStyle({ color: colors.timerRed });

  await advanceTime(120_200);
  expect(getTimerText()).toBe('Total 2:00');
  expect(getTimerDigits()).toHaveStyle({ color: colors.timerGreen });

  await tap('Up');
  await advanceTime(10_200);
  expect(getTimerText()).toBe('Countdown 1:20');
  expect(getTimerDigits()).toHaveStyle({ color: colors.timerRed });
  expect(screen.getByLabelText('Total 2:10')).toBeVisible();

  await tap('Stop');
  expect(screen.getByLabelText('Started 09:50:00')).toBeVisible();
  expect(screen.getByLabelText('Stopped 09:52:11')).toBeVisible();
  expect(getTimerText()).toBe('Duration 2:11');
});

it('8. Legs Up timer', async () => {
  await openStage('Legs Up');
  await tap('Start');
  await advanceTime(240_000);
  await tap('Pause');
  expect(getTimerText()).toBe('Paused 1:00');
  await tap('Reset');
  expect(getTimerText()).toBe('Ready 5:00');
  expect(screen.queryByText('Derived')).toBeNull();
});

it('9. Clock offset', async () => {
  const services = await renderApp({ patient: buildPatient() });
  await tap('Time Sync');
  await enterText('Offset minutes', '2');
  await tap('Apply +2 min 00 s');
  await tap('Back');
  await tap('Patient / Basic Data');

  const deviceMsBeforeTap = Date.now();
  await tap('Stamp Patient on Table');
  const stampMs = Date.parse(readStoredPatient(services).onTableAt);
  expect(stampMs - 120_000).toBeGreaterThanOrEqual(deviceMsBeforeTap);
  expect(stampMs - 120_000).toBeLessThanOrEqual(Date.now());
  expect(screen.getByText('@ 09:52')).toBeVisible();
});

it('10. Save, delete and reload', async () => {
  const services = await renderApp();
  await tap('New patient');
  await enterText('Patient ID', 'T1');
  await tap('Save and open Calculator');
  await tap('Back');
  await tap('Load Patient');
  await tap('Actions for T1');
  await tap('Delete');
  await tap('Delete');
  expect(screen.getByText('No saved patients')).toBeVisible();
  expect(services.patientStore.files.size).toBe(0);
});

it('11. Bad file', async () => {
  const services = await renderApp({ patient: buildPatient() });
  services.patientStore.files.set('bad.json', { text: '{ "id": ', modifiedAtMs: START_MS });
  await tap('Load Patient');
  await tap('bad.json');
  expect(screen.getAllByText('File could not be read')[0]).toBeVisible();
  expect(screen.getByText('The file is incomplete, or is not a JSON file.')).toBeVisible();

  await tap('Back');
  await tap('Calculator');
  expect(screen.getByRole('heading', { name: 'T1' })).toBeVisible();
});

it('12. Report content', async () => {
  await openStage('Rest', buildReferencePatient());
  await tap('Report');
  const reportText = getReportText();
  const groupTitles = reportText.match(/Vitals(?= Systolic)|Pressures(?= RAP)/g);
  expect(groupTitles).toEqual([
    'Vitals',
    'Pressures',
    'Vitals',
    'Pressures',
    'Vitals',
    'Pressures',
  ]);
  expect(reportText).toMatch(
    /Gradients.*PCWP − RAP, Rest 5 mmHg.*PCWP − RAP, Exercise 40 W 10 mmHg/,
  );
});
