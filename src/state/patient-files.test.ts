import { createFakePatientStore } from '@test/fakes/fake-patient-store';
import { buildPatient } from '@test/support/builders';

import { MAX_RECORD_BYTES, serializePatientRecord } from '@/domain/patient-record';

import { findSaveTarget, parsePatientFile, readPatientFile } from './patient-files';

function createStoreWithIds(idsByFileName) {
  const store = createFakePatientStore();
  for (const [fileName, id] of Object.entries(idsByFileName)) {
    store.files.set(fileName, {
      text: serializePatientRecord(buildPatient({ id })),
      modifiedAtMs: 0,
    });
  }
  return store;
}

it('refuses a file over 1 MB without reading it', async () => {
  const readText = jest.fn();
  const result = await parsePatientFile({ sizeBytes: MAX_RECORD_BYTES + 1, readText });
  expect(result.errorMessage).toBe('The file is larger than 1 MB.');
  expect(readText).not.toHaveBeenCalled();
});

it.each(['getFileInfo', 'readFile'])('gives a cause if %s rejects', async (methodName) => {
  const store = createStoreWithIds({ 'T1.json': 'T1' });
  jest.spyOn(store, methodName).mockRejectedValue(new Error('I/O error'));
  const result = await readPatientFile(store, 'T1.json');
  expect(result.errorMessage).toBe('The phone could not open the file.');
});

describe('findSaveTarget', () => {
  it('finds the record under a suffixed name, also after the plain name was deleted', async () => {
    const target = await findSaveTarget(
      createStoreWithIds({ '01_002-2.json': '01.002' }),
      '01.002',
    );
    expect(target).toMatchObject({ fileName: '01_002-2.json', existingPatient: { id: '01.002' } });
  });

  it('does not take the file of the ID that equals a suffixed name', async () => {
    const store = createStoreWithIds({ 'T1.json': 'T1', 't1-2.json': 't1' });
    expect(await findSaveTarget(store, 't1-2')).toEqual({
      fileName: 't1-2-2.json',
      existingPatient: null,
    });
  });

  it('does not replace an unreadable file', async () => {
    const store = createFakePatientStore();
    await store.writeFile('T1.json', '{');
    expect((await findSaveTarget(store, 'T1')).fileName).toBe('T1-2.json');
  });

  it('keeps the file of a record whose ID changes only in case', async () => {
    const target = await findSaveTarget(createStoreWithIds({ 't1.json': 't1' }), 'T1', 't1.json');
    expect(target).toEqual({ fileName: 't1.json', existingPatient: null });
  });

  it('reads only the files whose name fits the ID', async () => {
    const store = createStoreWithIds({ 'T10.json': 'T10', 'T2.json': 'T2', 'T1.json': 'T1' });
    const readFile = jest.spyOn(store, 'readFile');
    await findSaveTarget(store, 'T1');
    expect(readFile.mock.calls).toEqual([['T1.json']]);
  });
});
