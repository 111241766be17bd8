import { createDevicePatientStore } from '@/services/device/patient-store';
import { findSaveTarget } from '@/state/patient-files';
import { serializePatientRecord } from '@/domain/patient-record';

import { disk } from './fakes/fake-file-system';
import { createFakePatientStore } from './fakes/fake-patient-store';
import { buildPatient, START_MS } from './support/builders';

jest.mock('expo-file-system', () => require('./fakes/fake-file-system'));

const IMPLEMENTATIONS = [
  {
    name: 'the in-memory fake',
    createStore: createFakePatientStore,
    setDiskFull: (store, isFull) => (store.isFailingWrites = isFull),
  },
  {
    name: 'the expo-file-system adapter',
    createStore: createDevicePatientStore,
    setDiskFull: (_store, isFull) =>
      disk.setFailingSteps((_index, stepName) => isFull && stepName === 'writeSecondHalf'),
  },
];

describe.each(IMPLEMENTATIONS)('$name', ({ createStore, setDiskFull }) => {
  let store;

  beforeEach(() => {
    jest.useFakeTimers({ now: START_MS });
    disk.reset();
    store = createStore();
  });

  it('lists nothing on a fresh install', async () => {
    await store.recoverInterruptedWrites(() => true);
    expect(await store.listFileNames()).toEqual([]);
  });

  it('reads the text that was written last', async () => {
    await store.writeFile('T1.json', 'old');
    await store.writeFile('T1.json', 'Müller 患者');
    expect(await store.readFile('T1.json')).toBe('Müller 患者');
  });

  it('lists each file once', async () => {
    for (const name of ['T1.json', 'T2.json', 'T1.json']) await store.writeFile(name, 'text');
    expect((await store.listFileNames()).sort()).toEqual(['T1.json', 'T2.json']);
  });

  it('gives the size in bytes and the modified time in milliseconds', async () => {
    await store.writeFile('T1.json', 'é');
    const expectedInfo = { fileName: 'T1.json', sizeBytes: 2, modifiedAtMs: START_MS };
    expect(await store.getFileInfo('T1.json')).toEqual(expectedInfo);
  });

  it('has no information on a missing file', async () => {
    expect(await store.getFileInfo('T1.json')).toBeNull();
  });

  it('rejects reading a missing file', async () => {
    await expect(store.readFile('T1.json')).rejects.toThrow();
  });

  it('deletes only the named file', async () => {
    await store.writeFile('T1.json', 'text');
    await store.writeFile('T2.json', 'text');
    await store.deleteFile('T1.json');
    expect(await store.listFileNames()).toEqual(['T2.json']);
  });

  it('accepts deleting a missing file', async () => {
    await expect(store.deleteFile('T1.json')).resolves.toBeUndefined();
  });

  it('keeps the old text on a full disk', async () => {
    await store.writeFile('T1.json', 'old');
    setDiskFull(store, true);
    await expect(store.writeFile('T1.json', 'new')).rejects.toThrow();
    expect(await store.readFile('T1.json')).toBe('old');
  });

  it('lists no file whose first write failed', async () => {
    setDiskFull(store, true);
    await expect(store.writeFile('T1.json', 'new')).rejects.toThrow();
    expect(await store.listFileNames()).toEqual([]);
  });

  it('writes again once there is space', async () => {
    setDiskFull(store, true);
    await expect(store.writeFile('T1.json', 'old')).rejects.toThrow();
    setDiskFull(store, false);
    await store.writeFile('T1.json', 'new');
    expect(await store.readFile('T1.json')).toBe('new');
  });

  it('gives each ID its own file inside the patient directory', async () => {
    for (const id of ['01/002', '01.002', 'T1', 't1', '../x', '患者', '山田']) {
      const { fileName } = await findSaveTarget(store, id);
      await store.writeFile(fileName, serializePatientRecord(buildPatient({ id })));
    }
    const expectedNames = ['01_002', '01_002-2', 'T1', 't1-2', '___x', '__', '__-2'];
    expect((await store.listFileNames()).map(store.getFileUri)).toEqual(
      expectedNames.map((name) => `file:///documents/patients/${name}.json`),
    );
  });
});
