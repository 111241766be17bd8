import { buildPatient } from '@test/support/builders';
import { createOpenSession } from '@test/support/session-harness';

import { serializePatientRecord } from '@/domain/patient-record';
import { TYPING_SAVE_DELAY_MS } from '@/state/session';

import { importFile, openFile, showFileMenu } from './file-actions';

jest.mock('@/ui/toast', () => ({ showToast: jest.fn() }));

const OTHER_TEXT = serializePatientRecord(buildPatient({ id: 'T2' }));

/** T1 is open with typing that is not yet written. The user taps the buttons in `labels`. */
async function createScenario({ labels = [], isDiskFull = false, pickedText = null } = {}) {
  const harness = await createOpenSession();
  const { appState, services, patientStore, patientList } = harness;
  await patientList.refresh();
  const sheets = {
    showChoices: async ({ choices }) =>
      choices.find(({ label }) => labels.includes(label))?.value ?? null,
    requestConfirmation: async ({ confirmLabel }) => labels.includes(confirmLabel),
  };
  if (pickedText !== null) {
    services.filePicker.pickFile.mockResolvedValue({
      sizeBytes: 1,
      readText: async () => pickedText,
    });
  }
  patientStore.isFailingWrites = isDiskFull;
  harness.setInstitution('Typed', TYPING_SAVE_DELAY_MS);
  const context = { appState, sheets, showCalculator: jest.fn() };
  return { ...harness, context, entry: patientList.store.getState().entries[0] };
}

it.each([
  [[], 'T1'],
  [['Discard the changes'], 'T2'],
])('opening a file on a full disk with the answers %j leaves %s open', async (labels, id) => {
  const { context, patientStore, getOpenPatient } = await createScenario({
    labels,
    isDiskFull: true,
  });
  patientStore.files.set('T2.json', { text: OTHER_TEXT, modifiedAtMs: 0 });
  await openFile(context, 'T2.json');
  expect(getOpenPatient().id).toBe(id);
});

describe('sharing the open patient', () => {
  it('writes pending typing first', async () => {
    const { context, entry, services, readRecord } = await createScenario({
      labels: ['Share JSON'],
    });
    const sharedInstitutions = [];
    services.sharing.shareFile.mockImplementation(async () => {
      sharedInstitutions.push(readRecord().institution);
      return 'finished';
    });
    await showFileMenu(context, entry);
    expect(sharedInstitutions).toEqual(['Typed']);
  });

  it.each([
    [['Share JSON'], 0],
    [['Share JSON', 'Share the older file'], 1],
  ])('on a full disk with the answers %j shares %i files', async (labels, shareCount) => {
    const { context, entry, services } = await createScenario({ labels, isDiskFull: true });
    await showFileMenu(context, entry);
    expect(services.sharing.shareFile).toHaveBeenCalledTimes(shareCount);
  });
});

describe('the file under the earlier ID, while a corrected ID is not yet written', () => {
  async function createFailedCorrection() {
    const scenario = await createScenario({ labels: ['Share JSON'], isDiskFull: true });
    await scenario.session.saveBasicData({ id: 'T9' }, 'T9.json');
    return scenario;
  }

  it('is not shared without a confirmation', async () => {
    const { context, entry, services } = await createFailedCorrection();
    await showFileMenu(context, entry);
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it('is replaced by the new file for sharing once there is space', async () => {
    const { context, entry, services, patientStore } = await createFailedCorrection();
    patientStore.isFailingWrites = false;
    await showFileMenu(context, entry);
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      patientStore.getFileUri('T9.json'),
      'json',
    );
  });

  it('leads to the patient in memory', async () => {
    const { context, patientStore, getOpenPatient } = await createFailedCorrection();
    patientStore.isFailingWrites = false;
    await openFile(context, 'T1.json');
    expect(getOpenPatient().id).toBe('T9');
  });
});

it('reports a file that could not be deleted', async () => {
  const { context, entry, patientStore } = await createScenario({ labels: ['Delete'] });
  patientStore.isFailingDeletes = true;
  expect((await showFileMenu(context, entry)).title).toBe('Not deleted');
});

describe('importing', () => {
  it.each([
    ['the picker is cancelled', {}],
    ['the file is malformed', { pickedText: '{' }],
    [
      'the question about its ID is dismissed',
      { pickedText: serializePatientRecord(buildPatient()) },
    ],
    ['its unsaved changes are not discarded', { pickedText: OTHER_TEXT, isDiskFull: true }],
  ])('keeps the open patient if %s', async (_name, options) => {
    const { context, getOpenPatient } = await createScenario(options);
    await importFile(context);
    expect(getOpenPatient().institution).toBe('Typed');
    expect(context.showCalculator).not.toHaveBeenCalled();
  });

  it('gives the cause for a malformed file', async () => {
    const { context } = await createScenario({ pickedText: 'null' });
    expect(await importFile(context)).toEqual({
      title: 'File could not be read',
      message: 'The file is not a patient record.',
    });
  });

  it('replaces the open case, whose pending typing is not written over it', async () => {
    const patient = buildPatient({ institution: 'Imported' });
    const { context, readRecord } = await createScenario({
      pickedText: serializePatientRecord(patient),
      labels: ['Replace the saved case'],
    });
    await importFile(context);
    await jest.runAllTimersAsync();
    expect(readRecord()).toEqual(patient);
  });

  it('writes nothing if the directory cannot be listed', async () => {
    const { context, patientStore } = await createScenario({ pickedText: OTHER_TEXT });
    patientStore.isFailingListing = true;
    expect((await importFile(context)).title).toBe('Not imported');
    expect(patientStore.files.has('T2.json')).toBe(false);
  });
});
