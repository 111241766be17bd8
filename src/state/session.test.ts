import { buildPatient, START_MS } from '@test/support/builders';
import { createOpenSession } from '@test/support/session-harness';

import { DEFAULT_THRESHOLD_SET, DEFAULT_THRESHOLD_SETS } from '@/domain/preinstalled-sets';
import { DAY_MS, formatTimestamp } from '@/domain/time';

import { TYPING_SAVE_DELAY_MS } from './session';

const buildOlderPatient = (id = 'T1') =>
  buildPatient({ id, updatedAt: formatTimestamp(START_MS - DAY_MS) });

describe('autosave', () => {
  it('writes typing within 500 ms', async () => {
    const { setInstitution, readRecord } = await createOpenSession();
    setInstitution('Site 04', TYPING_SAVE_DELAY_MS);
    await jest.advanceTimersByTimeAsync(500);
    expect(readRecord().institution).toBe('Site 04');
  });

  it('keeps an edit in memory on a full disk, and writes it on a retry', async () => {
    const { session, patientStore, setInstitution, readRecord } = await createOpenSession();
    patientStore.isFailingWrites = true;
    setInstitution('Site 04');
    expect(await session.flush()).toBe(false);
    patientStore.isFailingWrites = false;
    expect(await session.flush()).toBe(true);
    expect(readRecord().institution).toBe('Site 04');
  });

  it('neither lists nor reads other files', async () => {
    const { session, patientStore, setInstitution } = await createOpenSession();
    const spies = ['listFileNames', 'readFile'].map((name) => jest.spyOn(patientStore, name));
    setInstitution('Site 04');
    await session.flush();
    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });
});

describe('opening a patient', () => {
  it('first writes the pending edit of the previous patient to its own file', async () => {
    const { session, setInstitution, readRecord } = await createOpenSession();
    setInstitution('Site 04', TYPING_SAVE_DELAY_MS);
    await session.openUnsavedPatient(buildPatient({ id: 'T2' }), 'T2.json');
    expect([readRecord().institution, readRecord('T2.json').institution]).toEqual(['Site 04', '']);
  });

  it('keeps the newer state in memory if the open file is opened again', async () => {
    const { session, setInstitution, readRecord, getOpenPatient } = await createOpenSession();
    setInstitution('Site 04', TYPING_SAVE_DELAY_MS);
    await session.openPatient(readRecord(), 'T1.json');
    expect(getOpenPatient().institution).toBe('Site 04');
  });

  it('does not leave the previous patient to be reopened if the first write fails', async () => {
    const { session, preferences, patientStore } = await createOpenSession();
    patientStore.isFailingWrites = true;
    await session.openUnsavedPatient(buildPatient({ id: 'T2' }), 'T2.json');
    expect(preferences.store.getState().openFileName).toBeNull();
  });

  it.each([
    ['the set that it names', DEFAULT_THRESHOLD_SETS[1].id, DEFAULT_THRESHOLD_SETS[1]],
    ['the active set if it names an unknown one', 'unknown', DEFAULT_THRESHOLD_SET],
  ])('stores in a record without a set %s', async (_name, thresholdSetId, expectedSet) => {
    const patient = buildPatient({ thresholdSetId, thresholdSet: null });
    const { session, readRecord } = await createOpenSession(patient);
    await session.flush();
    expect(readRecord().thresholdSet).toEqual(expectedSet);
  });

  it('keeps the updatedAt of an imported record', async () => {
    const { session, readRecord } = await createOpenSession();
    const patient = buildOlderPatient('T2');
    await session.openUnsavedPatient(patient, 'T2.json');
    expect(readRecord('T2.json')).toEqual(patient);
  });
});

describe('an older case', () => {
  it.each([
    [true, 'Site 04'],
    [false, ''],
  ])('holds an edit back, and resolves it with isConfirmed %s', async (isConfirmed, expected) => {
    const { session, setInstitution, getOpenPatient } =
      await createOpenSession(buildOlderPatient());
    setInstitution('Site 04');
    expect(getOpenPatient().institution).toBe('');
    session.resolvePendingEdits(isConfirmed);
    expect(getOpenPatient().institution).toBe(expected);
  });

  it('does not apply a late confirmation to the next patient', async () => {
    const { session, setInstitution, getOpenPatient } =
      await createOpenSession(buildOlderPatient());
    const nextPatient = buildOlderPatient('T2');
    setInstitution('Site 04');
    await session.openPatient(nextPatient, 'T2.json');
    session.resolvePendingEdits(true);
    expect(getOpenPatient()).toEqual(nextPatient);
  });
});

describe('correcting the ID', () => {
  it('moves the record', async () => {
    const { session, patientStore, preferences } = await createOpenSession();
    await session.saveBasicData({ id: 'T2' }, 'T2.json');
    expect(await patientStore.listFileNames()).toEqual(['T2.json']);
    expect(preferences.store.getState().openFileName).toBe('T2.json');
  });

  it('keeps the earlier file until the new one is written', async () => {
    const { session, patientStore } = await createOpenSession();
    patientStore.isFailingWrites = true;
    await session.saveBasicData({ id: 'T2' }, 'T2.json');
    expect(await patientStore.listFileNames()).toEqual(['T1.json']);
    patientStore.isFailingWrites = false;
    await session.flush();
    expect(await patientStore.listFileNames()).toEqual(['T2.json']);
  });

  it('keeps the file of another case whose replacement failed and was abandoned', async () => {
    const { session, patientStore } = await createOpenSession();
    await patientStore.writeFile('T2.json', 'another case');
    patientStore.isFailingWrites = true;
    await session.saveBasicData({ id: 'T2' }, 'T2.json');
    patientStore.isFailingWrites = false;
    await session.saveBasicData({ id: 'T3' }, 'T3.json');
    expect(await patientStore.listFileNames()).toEqual(['T2.json', 'T3.json']);
  });
});

describe('deleting a file', () => {
  it('leaves another patient open', async () => {
    const { session, getOpenPatient } = await createOpenSession();
    await session.deleteFile('T2.json');
    expect(getOpenPatient().id).toBe('T1');
  });

  it('closes its patient, whose pending autosave does not create it again', async () => {
    const { session, patientStore, setInstitution, getOpenPatient } = await createOpenSession();
    setInstitution('Site 04', TYPING_SAVE_DELAY_MS);
    await session.deleteFile('T1.json');
    await jest.runAllTimersAsync();
    expect([getOpenPatient(), patientStore.files.size]).toEqual([null, 0]);
  });

  it('is not undone by a retry that is requested meanwhile', async () => {
    const { session, patientStore, preferences, setInstitution } = await createOpenSession();
    const { writeFile } = patientStore;
    jest
      .spyOn(patientStore, 'writeFile')
      .mockRejectedValueOnce(new Error('No space'))
      .mockImplementationOnce(async (fileName, text) => {
        await new Promise((resolve) => setTimeout(resolve, 100));
        await writeFile(fileName, text);
      });
    setInstitution('Site 04', TYPING_SAVE_DELAY_MS);
    await Promise.all([session.deleteFile('T1.json'), session.flush(), jest.runAllTimersAsync()]);
    expect([patientStore.files.size, preferences.store.getState().openFileName]).toEqual([0, null]);
  });
});
