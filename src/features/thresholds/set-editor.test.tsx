import { buildPatient } from '@test/support/builders';
import { enterText, readStoredPatient, renderApp, tap } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { DEFAULT_THRESHOLD_SET, DEFAULT_THRESHOLD_SETS } from '@/domain/preinstalled-sets';
import { STORAGE_KEYS } from '@/state/preferences';

const RAP_SENTENCE = 'Flag when Rest RAP is above 14 mmHg';

async function openEditor(buttonName = 'Edit RESPONDER-HF', options = {}) {
  const services = await renderApp({ route: '/thresholds', ...options });
  await tap(buttonName);
  return services;
}

function readStoredSets({ settingsStore }) {
  return JSON.parse(settingsStore.values.get(STORAGE_KEYS.thresholdSets));
}

async function changeRapLimit() {
  await tap(RAP_SENTENCE);
  await enterText('Maximum', '12');
}

it('creates a set with an upper bound for PCWP in every stage', async () => {
  const services = await openEditor('New set');
  await enterText('Name', 'Site 04');
  await tap('Add rule');
  await tap('PCWP', 'radio');
  await enterText('Maximum', '15');
  expect(screen.getByText('Flag when PCWP is above 15 mmHg in any stage')).toBeVisible();
  await tap('Save set');
  expect(screen.getByRole('button', { name: 'Use Site 04' })).toBeVisible();
  expect(readStoredSets(services).at(-1)).toMatchObject({
    studyParams: 'Every stage: PCWP ≤ 15',
    rules: [{ parameter: 'pcwp', kind: 'upper', min: null, max: 15, stageTypes: [] }],
  });
});

describe('refused input', () => {
  it('names an empty set name', async () => {
    await openEditor('New set');
    await tap('Save set');
    expect(screen.getByText('Enter a name')).toBeVisible();
  });

  it('expands a collapsed rule that lacks its bound', async () => {
    await openEditor();
    await tap(RAP_SENTENCE);
    await tap('Lower bound', 'radio');
    await tap('Unfinished RAP rule');
    await tap('Save set');
    expect(screen.getByLabelText('Minimum')).toBeVisible();
    expect(screen.getByText('Enter a minimum')).toBeVisible();
  });

  it('keeps a minimum above the maximum as typed, and stores nothing', async () => {
    const services = await openEditor();
    await tap(RAP_SENTENCE);
    await tap('Range', 'radio');
    await enterText('Minimum', '20');
    await tap('Save set');
    expect(screen.getByText(/The minimum is above the maximum/)).toBeVisible();
    expect(screen.getByLabelText('Minimum')).toHaveDisplayValue('20');
    expect(readStoredSets(services)).toEqual(DEFAULT_THRESHOLD_SETS);
  });

  it('names a special PCWP rule without a stage', async () => {
    await openEditor();
    await tap('Flag when Exercise PCWP is below 25 mmHg');
    await tap('Exercise', 'checkbox');
    await tap('Save set');
    expect(screen.getByText('Choose at least one stage')).toBeVisible();
  });
});

it.each([
  ['Apply', 12],
  ['Keep its current limits', 14],
])('answers the question about the open case with "%s"', async (answer, expectedMax) => {
  const services = await openEditor('Edit RESPONDER-HF', { patient: buildPatient() });
  await changeRapLimit();
  await tap('Save set');
  await tap(answer);
  expect(screen).toHavePathname('/thresholds');
  expect(readStoredPatient(services).thresholdSet.rules[0].max).toBe(expectedMax);
});

it('asks before it is left with edits', async () => {
  const services = await openEditor();
  await changeRapLimit();
  await tap('Back');
  await tap('Discard changes');
  expect(screen).toHavePathname('/thresholds');
  expect(readStoredSets(services)).toEqual(DEFAULT_THRESHOLD_SETS);
});

it('restores an edited preinstalled set, which cannot be deleted', async () => {
  const services = await openEditor();
  await tap(RAP_SENTENCE);
  await tap('Remove rule');
  await tap('Remove');
  await tap('Save set');
  await tap('Edit RESPONDER-HF (edited)');
  expect(screen.queryByRole('button', { name: 'Delete set' })).toBeNull();
  await tap('Restore published set');
  await tap('Restore');
  expect(readStoredSets(services)).toEqual(DEFAULT_THRESHOLD_SETS);
});

it('duplicates a set', async () => {
  const services = await openEditor();
  await tap('Duplicate');
  await tap('Save set');
  expect(readStoredSets(services).at(-1).rules).toEqual(DEFAULT_THRESHOLD_SET.rules);
});

it('deletes a set of the user’s own', async () => {
  const services = await openEditor();
  await tap('Duplicate');
  await tap('Save set');
  await tap('Edit RESPONDER-HF copy');
  await tap('Delete set');
  await tap('Delete');
  expect(screen).toHavePathname('/thresholds');
  expect(readStoredSets(services)).toEqual(DEFAULT_THRESHOLD_SETS);
});

it('saves custom study parameters that were typed after the rules changed', async () => {
  const services = await openEditor();
  await changeRapLimit();
  await enterText('Study parameters', 'RAP 12');
  await tap('Save set');
  expect(readStoredSets(services)[0].studyParams).toBe('RAP 12');
});

it('duplicates the edited set after its edits are saved', async () => {
  await openEditor();
  await changeRapLimit();
  await tap('Duplicate');
  await tap('Save and continue');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('RESPONDER-HF copy');
  expect(screen.getByText('Flag when Rest RAP is above 12 mmHg')).toBeVisible();
});

it('asks about custom study parameters when the rules change', async () => {
  const services = await openEditor();
  await enterText('Study parameters', 'RAP 14');
  await changeRapLimit();
  await tap('Save set');
  await tap('Show the rules instead');
  expect(readStoredSets(services)[0].studyParams).toContain('Rest: RAP ≤ 12');
});

it('keeps a set that could not be written, and stores it on Retry', async () => {
  const services = await openEditor();
  await changeRapLimit();
  services.settingsStore.isFailingWrites = true;
  await tap('Save set');
  expect(screen.getByText('Rest RAP ≤ 12')).toBeVisible();
  services.settingsStore.isFailingWrites = false;
  await tap('Retry');
  expect(readStoredSets(services)[0].rules[0].max).toBe(12);
});
