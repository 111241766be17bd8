import { buildPatient, buildStage } from '@test/support/builders';
import { enterText, renderApp, tap } from '@test/support/render-app';
import { screen, within } from '@testing-library/react-native';

import { BACKUP_STATEMENT, DISCLAIMER, PRIVACY_STATEMENT } from '@/domain/statements';

const FICK_INPUTS = { hb: 14, saO2: 96, svO2: 35, spap: 60, dpap: 30, pcwp: 26 };

function renderCalculator(stage, patientOverrides = {}) {
  const patient = buildPatient({ stages: [stage], ...patientOverrides });
  return renderApp({ route: '/calculator', patient });
}

describe('the Formula Reference', () => {
  it('opens from Home and gives a formula with its variables and source', async () => {
    await renderApp();
    await tap('Formula Reference');
    expect(screen.getByLabelText('BSA = √(height × weight / 3600)')).toBeVisible();
    expect(screen.getByLabelText('sPAP: Systolic PA pressure, in mmHg')).toBeVisible();
    expect(screen.getByText('Mosteller RD. N Engl J Med 1987;317(17):1098.')).toBeVisible();
    expect(screen.getByText(/In 691 patients with heart failure/)).toBeVisible();
  });

  it('has the disclaimer, the privacy statement and the versions', async () => {
    await renderApp({ route: '/formulas' });
    const texts = [DISCLAIMER, PRIVACY_STATEMENT, BACKUP_STATEMENT, 'Wedgeline 1.0.0'];
    for (const text of texts) expect(screen.getByText(text)).toBeVisible();
    expect(screen.getByText(/^Constants version \d+$/)).toBeVisible();
  });
});

describe('the sheet of a derived value', () => {
  it('works out the latest inputs, with the status and the limit', async () => {
    await renderCalculator(buildStage('exercise', { spap: 66, dpap: 30, coThermo: 7.6 }));
    await enterText('PCWP', '27');
    await tap(/^PVR:/);
    const sheet = within(screen.getByLabelText('Pulmonary vascular resistance'));
    expect(sheet.getByLabelText('PVR = TPG / CO = 15 / 7.6 = 1.974 ≈ 2.0 WU')).toBeVisible();
    expect(sheet.getByLabelText('TPG = mPAP − PCWP = 42 − 27 = 15 mmHg')).toBeVisible();
    expect(sheet.getByText('Flagged, limit ≤ 1.7')).toBeVisible();
  });

  it('gives the cause of a missing result', async () => {
    await renderCalculator(buildStage('rest', FICK_INPUTS, { coMethod: 'fick' }), { dob: null });
    await tap(/^CI:/);
    const sheet = within(screen.getByLabelText('Cardiac index'));
    expect(sheet.getByText('Needs date of birth')).toBeVisible();
    expect(sheet.getByLabelText('CI = CO / BSA = CO / 2.0')).toBeVisible();
  });

  it('warns that a result from the resting VO₂ estimate is not judged', async () => {
    await renderCalculator(buildStage('exercise', FICK_INPUTS, { coMethod: 'fick' }));
    await tap('Use resting estimate');
    await tap(/^PVR:/);
    const sheet = within(screen.getByLabelText('Pulmonary vascular resistance'));
    expect(sheet.getByText('Exercise · PVR · resting VO₂ estimate')).toBeVisible();
    expect(sheet.getByText('Not evaluated, limit ≤ 1.7')).toBeVisible();
    expect(sheet.getByText(/three times the PVR/)).toBeVisible();
  });
});
