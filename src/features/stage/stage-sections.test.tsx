import { buildPatient } from '@test/support/builders';
import { getTileText, renderStage } from '@test/support/calculator';
import {
  advanceTime,
  enterText,
  enterValues,
  readStoredPatient,
  renderApp,
  tap,
} from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

const FICK_INPUTS = { hb: 14, saO2: 98, svO2: 68 };
const FICK = { coMethod: 'fick' };

describe('stamps', () => {
  it('reads "@ 00:05" at five past midnight', async () => {
    const nowMs = Date.parse('2027-01-11T00:05:00+01:00');
    await renderApp({ route: '/calculator', patient: buildPatient(), nowMs });
    await tap('Stamp RAP');
    expect(screen.getByText('@ 00:05')).toBeVisible();
  });

  it('stamps again on request', async () => {
    await renderStage('rest');
    await tap('Stamp PA');
    await advanceTime(60_000);
    await tap('PA @ 09:50');
    await tap('Stamp again');
    expect(screen.getByRole('button', { name: 'PA @ 09:51' })).toBeVisible();
  });

  it('clears on request', async () => {
    const services = await renderStage('rest', {}, { largeVWaves: true });
    await tap('Stamp PCWP');
    await tap('PCWP @ 09:50');
    await tap('Clear');
    expect(readStoredPatient(services).stages[0].stamps.pcwp).toBeNull();
  });
});

describe('pressures', () => {
  it('keeps the direct PCWP while Large V-Waves is switched on and off', async () => {
    await renderStage('rest', { pcwp: 12, vHigh: 30, vLow: 15 });
    await tap('Large V-Waves', 'switch');
    await tap('Large V-Waves', 'switch');
    expect(getTileText('PCWP')).toBe('12 mmHg');
  });

  it('replaces the formula with a measured mPAP', async () => {
    await renderStage('rest', { spap: 54, dpap: 19 });
    await tap('Enter measured mPAP');
    await enterText('mPAP (measured)', '32');
    expect(getTileText('mPAP (measured)')).toBe('32 mmHg');
  });

  it('explains a dPAP above sPAP', async () => {
    await renderStage('rest', { spap: 16, dpap: 40 });
    expect(getTileText('mPAP')).toBe('— dPAP is above sPAP');
  });
});

describe('Fick', () => {
  it('opens the date picker directly when the date of birth is missing', async () => {
    const services = await renderStage('rest', FICK_INPUTS, FICK, { dob: null });
    services.datePicker.pickDate.mockResolvedValue('1966-06-01');
    await tap('Set date of birth');
    expect(getTileText('CO (F)')).toBe('5.0 L/min · estimated VO₂');
  });

  it('returns from entering a missing weight to the same Calculator', async () => {
    await renderStage('rest', FICK_INPUTS, FICK, { weightValue: null });
    await tap('Derived');
    await tap('Enter weight');
    await enterValues({ Weight: 80 });
    await tap('Save and open Calculator');
    expect(getTileText('CO (F)')).toBe('5.0 L/min · estimated VO₂');
    expect(screen.getByRole('button', { name: 'Derived' })).toBeCollapsed();
  });

  it('asks for a measured VO₂ in Exercise', async () => {
    await renderStage('exercise', FICK_INPUTS, FICK);
    expect(getTileText('CO (F)')).toBe('— Enter measured VO₂');
  });

  it('labels the resting estimate, and does not judge PVR by it', async () => {
    await renderStage('exercise', { ...FICK_INPUTS, spap: 60, dpap: 30, pcwp: 26 }, FICK);
    await tap('Use resting estimate');
    expect(getTileText('PVR')).toBe('2.8 WU · resting VO₂ estimate');
  });
});

describe('a collapsed section', () => {
  it('shows its values in one line', async () => {
    await renderStage('rest', { sbp: 172, dbp: 88, hr: 108, spo2: 95 });
    await tap('Vitals');
    expect(screen.getByText('172/88 · HR 108 · 95 %')).toBeVisible();
  });

  it('shows a measured mPAP', async () => {
    await renderStage('legsUp', { spap: 54, dpap: 19, mpapMeasured: 32 });
    await tap('Pressures');
    expect(screen.getByText('PA 54/19 · mPAP 32')).toBeVisible();
  });

  it('shows a flag inside it', async () => {
    await renderStage('rest', { rap: 18 });
    await tap('Pressures');
    expect(screen.getByText('RAP 18 · Flagged, limit ≤ 14')).toBeVisible();
  });

  it('stays collapsed after a visit to another stage', async () => {
    await renderApp({ route: '/calculator', patient: buildPatient() });
    await tap('Vitals');
    await tap('Exercise', 'tab');
    await tap('Rest', 'tab');
    expect(screen.getByRole('button', { name: 'Vitals' })).toBeCollapsed();
  });
});
