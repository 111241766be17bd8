import { buildPatient } from '@test/support/builders';
import { getTileText } from '@test/support/calculator';
import {
  enterText,
  enterValues,
  readStoredPatient,
  renderApp,
  tap,
} from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

const SAVE_LABEL = 'Save and open Calculator';

describe('a new patient', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({ route: '/patient' });
  });

  it('needs only an ID, which is trimmed', async () => {
    await enterText('Patient ID', ' T1 ');
    await tap(SAVE_LABEL);
    expect(readStoredPatient(services)).toMatchObject({ id: 'T1', sex: null, dob: null });
    expect(screen.getByRole('tab', { name: 'Rest' })).toBeSelected();
  });

  it('is refused without an ID', async () => {
    await tap(SAVE_LABEL);
    expect(screen.getAllByText('Enter a patient ID')[0]).toBeVisible();
    expect(services.patientStore.files.size).toBe(0);
  });

  it('is refused with a weight out of range, which stays in its field', async () => {
    await enterValues({ 'Patient ID': 'T1', Weight: 800 });
    await tap(SAVE_LABEL);
    expect(screen.getAllByText('Weight: Enter 20–300 kg')[0]).toBeVisible();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('800');
    expect(services.patientStore.files.size).toBe(0);
  });

  it('keeps 180 when lb is toggled to kg and back', async () => {
    await enterText('Weight', '180');
    for (const unit of ['lb', 'kg', 'lb']) await tap(unit, 'radio');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('180');
    expect(screen.getByText('= 81.6 kg')).toBeVisible();
  });

  it('accepts refused digits once the unit makes them valid', async () => {
    await enterValues({ Weight: 80, Height: 71 });
    await tap('in', 'radio');
    expect(getTileText('BSA · square-root')).toBe('2.0 m² · thermodilution');
  });

  it('shows a picked date of birth with the age', async () => {
    services.datePicker.pickDate.mockResolvedValue('1948-11-02');
    await tap('Date of birth: not set');
    expect(screen.getByText('2 Nov 1948')).toBeVisible();
    expect(screen.getByText('Date of birth · 78 y')).toBeVisible();
  });

  it('stays in memory with Retry when the disk is full', async () => {
    services.patientStore.isFailingWrites = true;
    await enterText('Patient ID', 'T1');
    await tap(SAVE_LABEL);
    services.patientStore.isFailingWrites = false;
    await tap('Retry');
    expect(readStoredPatient(services).id).toBe('T1');
    expect(screen.queryByText('Not saved')).toBeNull();
  });

  it('keeps its entries when the patient directory cannot be listed', async () => {
    jest.spyOn(services.patientStore, 'listFileNames').mockRejectedValue(new Error('I/O error'));
    await enterText('Patient ID', 'T1');
    await tap(SAVE_LABEL);
    expect(screen.getByText(/Your entries are kept/)).toBeVisible();
    expect(screen.getByLabelText('Patient ID')).toHaveDisplayValue('T1');
  });
});

describe('the open patient', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp({ patient: buildPatient() });
    await tap('Patient / Basic Data');
  });

  it('saves the on-table stamp by itself', async () => {
    await tap('Stamp Patient on Table');
    expect(readStoredPatient(services).onTableAt).toMatch(/^2027-01-11T08:50:00/);
  });

  it('does not take the on-table stamp while the form shows another ID', async () => {
    await enterText('Patient ID', 'T2');
    await tap('Stamp Patient on Table');
    expect(readStoredPatient(services).onTableAt).toBeNull();
  });

  it('asks before its basic data is given to another ID', async () => {
    await enterText('Patient ID', 'T2');
    await tap(SAVE_LABEL);
    expect(screen.getByText('Is T2 the same patient?')).toBeVisible();
  });

  it('is left without a question when nothing changed', async () => {
    await tap('Back');
    expect(screen.getByText('Open patient')).toBeVisible();
  });

  it.each([
    ['Save and continue', 86],
    ['Discard changes', 80],
  ])('is left through "%s" with a weight of %d', async (choiceLabel, expectedWeight) => {
    await enterText('Weight', '86');
    await tap('Back');
    await tap(choiceLabel);
    expect(readStoredPatient(services).weightValue).toBe(expectedWeight);
    expect(screen.getByText('Open patient')).toBeVisible();
  });

  it('keeps the edits after "Keep editing"', async () => {
    await enterText('Weight', '86');
    await tap('Back');
    await tap('Keep editing');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('86');
  });
});
