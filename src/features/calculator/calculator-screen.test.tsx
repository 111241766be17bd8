import { buildPatient, buildReferencePatient, buildStage } from '@test/support/builders';
import { getTabNames, getTileText, renderStage } from '@test/support/calculator';
import {
  advanceTime,
  enterText,
  readStoredPatient,
  relaunchApp,
  renderApp,
  suspendApp,
  tap,
} from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time';

function renderCalculator(patient = buildPatient(), options = {}) {
  return renderApp({ route: '/calculator', patient, ...options });
}

it('leads to Patient / Basic Data when no patient is open', async () => {
  await renderCalculator(null);
  await tap('Patient / Basic Data');
  expect(screen.getByLabelText('Patient ID')).toBeVisible();
});

it('shows the ID, the set with its parameters and the synced clock in the header', async () => {
  await renderCalculator(buildPatient(), { settings: { clockOffsetMs: 120_000 } });
  expect(screen.getByRole('heading', { name: 'T1' })).toBeVisible();
  expect(screen.getByText(/^RESPONDER-HF · Rest: RAP ≤ 14/)).toBeVisible();
  expect(screen.getByText('09:52:00')).toBeVisible();
});

it('shows the slopes in an Exercise stage', async () => {
  await renderCalculator(buildReferencePatient());
  await tap('Exercise', 'tab');
  expect(getTileText('mPAP/CO slope')).toBe('7.1 mmHg/L/min');
  expect(getTileText('PCWP/CO slope')).toBe('4.6 mmHg/L/min');
});

it('gives a flag in the result bar words as well as a colour', async () => {
  await renderCalculator(buildReferencePatient());
  await tap('Exercise', 'tab');
  expect(screen.getByLabelText('Summary: PVR 2.0 Flagged, limit ≤ 1.7')).toBeVisible();
});

describe('stages', () => {
  it('selects an added stage', async () => {
    await renderCalculator();
    await tap('Add stage');
    await tap('Rest');
    expect(screen.getByRole('tab', { name: 'Rest 2' })).toBeSelected();
  });

  it('explains the limit instead of adding a 31st stage', async () => {
    await renderCalculator(
      buildPatient({ stages: Array.from({ length: 30 }, () => buildStage('other')) }),
    );
    await tap('Add stage');
    expect(screen.getByText(/at most 30 stages/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Rest' })).toBeNull();
  });

  it('shows the next stage after a removal, not Rest', async () => {
    await renderCalculator();
    await tap('Legs Up', 'tab');
    await tap('Remove stage');
    await tap('Remove');
    expect(screen.getByRole('tab', { name: 'Exercise' })).toBeSelected();
  });

  it('renames a stage', async () => {
    await renderCalculator();
    await tap('Rename stage');
    await enterText('Stage name', 'Baseline');
    expect(getTabNames()).toEqual(['Baseline', 'Legs Up', 'Exercise']);
  });

  it('refuses an empty name', async () => {
    await renderCalculator();
    await tap('Rename stage');
    await enterText('Stage name', '');
    expect(screen.getByText('Enter a name')).toBeVisible();
    expect(getTabNames()[0]).toBe('Rest');
  });

  it.each([
    ['Remove', ['Rest', 'Exercise']],
    ['Cancel', ['Rest', 'Legs Up', 'Exercise']],
  ])('answers the removal question with %s', async (choiceLabel, expectedNames) => {
    await renderCalculator();
    await tap('Legs Up', 'tab');
    await tap('Remove stage');
    await tap(choiceLabel);
    expect(getTabNames()).toEqual(expectedNames);
  });
});

describe('autosave', () => {
  it('writes typing within 500 ms', async () => {
    const services = await renderStage('rest');
    await enterText('RAP', '9');
    await advanceTime(500);
    expect(readStoredPatient(services).stages[0].rap).toBe(9);
  });

  it('writes typing before the app goes to the background', async () => {
    const services = await renderStage('rest');
    await enterText('RAP', '9');
    await suspendApp(services, 0);
    expect(readStoredPatient(services).stages[0].rap).toBe(9);
  });

  it('keeps the value on screen under a banner when a write fails', async () => {
    const services = await renderStage('rest');
    services.patientStore.isFailingWrites = true;
    await enterText('RAP', '9');
    await advanceTime(500);
    expect(screen.getByText('Not saved')).toBeVisible();
    expect(screen.getByLabelText('RAP')).toHaveDisplayValue('9');
  });
});

describe('a case that was left open overnight', () => {
  let services;
  beforeEach(async () => {
    services = await renderStage('rest');
    await suspendApp(services, DAY_MS);
  });

  it('keeps its date after an edit', async () => {
    await enterText('RAP', '9');
    await tap('Edit this case');
    expect(screen.getByText('Earlier case, from 11 Jan 2027')).toBeVisible();
  });

  it('asks again after an edit and a relaunch', async () => {
    await enterText('RAP', '9');
    await tap('Edit this case');
    await relaunchApp(services, { route: '/calculator' });
    await enterText('PCWP', '8');
    expect(screen.getByText('Edit the case of 11 Jan 2027?')).toBeVisible();
  });

  it('shows its date', () => {
    expect(screen.getByText('Earlier case, from 11 Jan 2027')).toBeVisible();
  });

  it.each([
    ['Edit this case', '9'],
    ['Cancel', ''],
  ])('answers the first edit with %s', async (choiceLabel, expectedText) => {
    await enterText('RAP', '9');
    await tap(choiceLabel);
    expect(screen.getByLabelText('RAP')).toHaveDisplayValue(expectedText);
  });
});
