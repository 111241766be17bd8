import { buildPatient, buildStage } from '@test/support/builders';
import {
  enterText,
  readStoredPatient,
  renderApp,
  storePatient,
  tap,
} from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

let services;

async function saveWithId(patientId) {
  await enterText('Patient ID', patientId);
  await tap('Save and open Calculator');
}

function getFileNames() {
  return [...services.patientStore.files.keys()];
}

beforeEach(async () => {
  const stages = [buildStage('rest', { rap: 9 })];
  services = await renderApp({ patient: buildPatient({ institution: 'Site 04', stages }) });
});

describe('changing the ID of a patient with measurements', () => {
  beforeEach(() => tap('Patient / Basic Data'));

  it('moves the record when the ID is corrected', async () => {
    await saveWithId('T2');
    await tap('Correct the ID');
    expect(getFileNames()).toEqual(['T2.json']);
    expect(readStoredPatient(services, 'T2.json').stages[0].rap).toBe(9);
  });

  it('keeps the first record when a new patient is started', async () => {
    await saveWithId('T2');
    await tap('Start a new patient');
    expect(readStoredPatient(services, 'T1.json').stages[0].rap).toBe(9);
  });

  it('gives a new patient none of the first one’s data', async () => {
    await saveWithId('T2');
    await tap('Start a new patient');
    const newPatient = readStoredPatient(services, 'T2.json');
    expect(newPatient).toMatchObject({ dob: null, sex: null, weightValue: null });
    expect(newPatient.stages[0].rap).toBeNull();
  });

  it('asks before a corrected ID replaces another record', async () => {
    storePatient(services, buildPatient({ id: 'T2' }));
    await saveWithId('T2');
    await tap('Correct the ID');
    expect(screen.getByText('T2 is already saved')).toBeVisible();
  });
});

describe('New patient', () => {
  beforeEach(() => tap('New patient'));

  it('starts with the institution of the previous patient', () => {
    expect(screen.getByLabelText('Institution')).toHaveDisplayValue('Site 04');
  });

  it('shows the date of a record that has the same ID', async () => {
    await saveWithId('T1');
    expect(screen.getByText(/That case is from 11 Jan 2027/)).toBeVisible();
  });

  it('keeps both records under a new ID', async () => {
    await saveWithId('T1');
    await tap('Keep both, as T1-2');
    expect(readStoredPatient(services, 'T1.json').stages[0].rap).toBe(9);
    expect(readStoredPatient(services, 'T1-2.json').id).toBe('T1-2');
  });

  it('replaces the record on request', async () => {
    await saveWithId('T1');
    await tap('Replace the saved case');
    expect(getFileNames()).toEqual(['T1.json']);
    expect(readStoredPatient(services).stages[0].rap).toBeNull();
  });

  it('gives an ID that differs only in case its own file', async () => {
    await saveWithId('t1');
    expect(getFileNames()).toEqual(['T1.json', 't1-2.json']);
  });
});

it('asks before a new patient replaces one that is not saved', async () => {
  services.patientStore.isFailingWrites = true;
  await tap('Calculator');
  await enterText('RAP', '12');
  await tap('Back');
  await tap('New patient');
  await saveWithId('T2');
  expect(screen.getByText('T1 is not saved')).toBeVisible();
});

it('asks before a new patient replaces one whose timer is running', async () => {
  await tap('Calculator');
  await tap('Add stage');
  await tap('Exercise');
  await tap('Start');
  await tap('Back');
  await tap('New patient');
  await saveWithId('T2');
  expect(screen.getByText('T1 has a running timer')).toBeVisible();
});
