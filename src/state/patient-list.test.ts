import { createFakePatientStore } from '@test/fakes/fake-patient-store';
import { buildPatient } from '@test/support/builders';

import { serializePatientRecord } from '@/domain/patient-record';

import { createPatientList, isEntryUnread, READ_BATCH_SIZE } from './patient-list';

/** The record P0 is the oldest. */
function createListWithRecords(recordCount) {
  const patientStore = createFakePatientStore();
  for (let index = 0; index < recordCount; index += 1) {
    const text = serializePatientRecord(buildPatient({ id: `P${index}` }));
    patientStore.files.set(`P${index}.json`, { text, modifiedAtMs: index + 1 });
  }
  const list = createPatientList(patientStore);
  const readFile = jest.spyOn(patientStore, 'readFile');
  return { list, patientStore, readFile, getEntries: () => list.store.getState().entries };
}

it('lists the newest record first', async () => {
  const { list, getEntries } = createListWithRecords(3);
  await list.refresh();
  expect(getEntries().map(({ summary }) => summary.id)).toEqual(['P2', 'P1', 'P0']);
});

it('lists 1,000 files after reading only the first rows', async () => {
  const { list, readFile, getEntries } = createListWithRecords(1000);
  await list.refresh();
  expect([getEntries().length, readFile.mock.calls.length]).toEqual([1000, READ_BATCH_SIZE]);
});

it('reads only changed files on a later refresh', async () => {
  const { list, patientStore, readFile } = createListWithRecords(50);
  await list.refresh();
  await list.readAllEntries(new AbortController().signal);
  readFile.mockClear();
  patientStore.files.get('P7.json').modifiedAtMs = 100;
  await list.refresh();
  await list.readAllEntries(new AbortController().signal);
  expect(readFile.mock.calls).toEqual([['P7.json']]);
});

it('reads every file once for a search, also one that a row requests', async () => {
  const { list, readFile, getEntries } = createListWithRecords(50);
  await list.refresh();
  await Promise.all([
    list.readEntries([getEntries()[READ_BATCH_SIZE]]),
    list.readAllEntries(new AbortController().signal),
  ]);
  expect([getEntries().some(isEntryUnread), readFile.mock.calls.length]).toEqual([false, 50]);
});

it('stops reading when the search is aborted', async () => {
  const { list, readFile } = createListWithRecords(100);
  await list.refresh();
  const controller = new AbortController();
  const search = list.readAllEntries(controller.signal);
  controller.abort();
  await search;
  expect(readFile).toHaveBeenCalledTimes(2 * READ_BATCH_SIZE);
});

it('lists a malformed file as unreadable', async () => {
  const { list, patientStore, getEntries } = createListWithRecords(1);
  await patientStore.writeFile('bad.json', '{');
  await list.refresh();
  expect(getEntries().map(({ summary }) => summary.kind)).toEqual(['unreadable', 'record']);
});

it('lists the other files if one cannot be described', async () => {
  const { list, patientStore, getEntries } = createListWithRecords(2);
  jest.spyOn(patientStore, 'getFileInfo').mockRejectedValueOnce(new Error('I/O error'));
  await list.refresh();
  expect(getEntries().map(({ summary }) => summary.kind)).toEqual(['record', 'unreadable']);
});

it('does not let a slow earlier refresh restore a deleted file', async () => {
  const { list, patientStore, readFile, getEntries } = createListWithRecords(1);
  const { text } = patientStore.files.get('P0.json');
  readFile.mockImplementationOnce(async () => {
    await patientStore.deleteFile('P0.json');
    await list.refresh();
    return text;
  });
  await list.refresh();
  expect(getEntries()).toEqual([]);
});
