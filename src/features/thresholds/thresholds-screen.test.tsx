import { buildPatient, buildReferencePatient, START_MS } from '@test/support/builders';
import { readStoredPatient, relaunchApp, renderApp, tap } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

describe('activating a set', () => {
  it('lasts across a relaunch', async () => {
    const services = await renderApp({ route: '/thresholds' });
    await tap('Use ALLAY-HF');
    await relaunchApp(services);
    expect(screen.getByText('ALLAY-HF is active')).toBeVisible();
  });

  it('changes the open case when the user applies it', async () => {
    const services = await renderApp({ route: '/thresholds', patient: buildPatient() });
    await tap('Use ALLAY-HF');
    expect(screen.getByText('Apply to T1?')).toBeVisible();
    await tap('Apply');
    expect(readStoredPatient(services).thresholdSet.name).toBe('ALLAY-HF');
  });

  it('says that the open case keeps its set when the user declines', async () => {
    const services = await renderApp({ route: '/thresholds', patient: buildPatient() });
    await tap('Use ALLAY-HF');
    await tap('Keep its current limits');
    expect(screen.getByText('T1 is judged by RESPONDER-HF.')).toBeVisible();
    expect(readStoredPatient(services).thresholdSet.name).toBe('RESPONDER-HF');
  });

  it('does not report an older case as changed before its edit is confirmed', async () => {
    const services = await renderApp({ route: '/thresholds', patient: buildPatient() });
    jest.setSystemTime(START_MS + 13 * 3_600_000);
    await tap('Use ALLAY-HF');
    await tap('Apply');
    expect(screen.queryByText('Applied to T1')).toBeNull();
    await tap('Edit this case');
    expect(readStoredPatient(services).thresholdSet.name).toBe('ALLAY-HF');
  });
});

describe('the rule sheet of the Calculator', () => {
  it('shows the status and the limit of each rule', async () => {
    await renderApp({ route: '/calculator', patient: buildReferencePatient() });
    await tap('Rules of RESPONDER-HF');
    expect(screen.getByText('Exercise 40 W PCWP (V-W)')).toBeVisible();
    expect(screen.getByText('Within ≥ 25')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();
  });

  it('applies an active set that differs from the set of the case', async () => {
    const settings = { activeThresholdSetId: 'allay-hf' };
    const services = await renderApp({ route: '/calculator', patient: buildPatient(), settings });
    await tap('Rules of RESPONDER-HF');
    expect(screen.getByText('Not evaluated, limit ≥ 25')).toBeVisible();
    await tap('Apply ALLAY-HF');
    expect(readStoredPatient(services).thresholdSetId).toBe('allay-hf');
  });
});
