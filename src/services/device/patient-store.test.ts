import { disk } from '@test/fakes/fake-file-system';

import { createDevicePatientStore } from './patient-store';

jest.mock('expo-file-system', () => require('@test/fakes/fake-file-system'));

const DIRECTORY_URI = 'file:///documents/patients';
/** More steps than a save has, so that the last index is a save without a failure. */
const STEP_INDEXES = Array.from({ length: 14 }, (_value, index) => index);

const isValidText = (text) => /^\{\w+\}$/.test(text);

async function relaunchStore() {
  const store = createDevicePatientStore();
  await store.recoverInterruptedWrites(isValidText);
  return store;
}

/** Fails every step from `stepIndex` on, as a kill does. Resolves to true if `task` resolved. */
async function runUntilStep(stepIndex, task) {
  disk.setFailingSteps((index) => index >= stepIndex);
  const [{ status }] = await Promise.allSettled([task()]);
  disk.setFailingSteps(() => false);
  return status === 'fulfilled';
}

function storeFiles(textsByName) {
  disk.directories.add(DIRECTORY_URI);
  for (const [name, text] of Object.entries(textsByName)) {
    disk.files.set(`${DIRECTORY_URI}/${name}`, { text, modifiedAtMs: 0 });
  }
}

/** Returns a store whose last move deleted T1.json and then failed. */
async function createStoreAfterFailedMove() {
  storeFiles({ 'T1.json': '{old}' });
  const store = createDevicePatientStore();
  disk.setFailingSteps((_index, stepName) => stepName === 'rename');
  await expect(store.writeFile('T1.json', '{new}')).rejects.toThrow();
  disk.setFailingSteps(() => false);
  return store;
}

beforeEach(disk.reset);

describe.each([
  { method: 'renaming', isMovingByCopy: false },
  { method: 'copying', isMovingByCopy: true },
])('a save that moves by $method', ({ isMovingByCopy }) => {
  function createStoreWithOldRecord() {
    disk.reset();
    disk.isMovingByCopy = isMovingByCopy;
    storeFiles({ 'T1.json': '{old}' });
    return createDevicePatientStore();
  }

  it('completes within the steps that these tests cover', async () => {
    const store = await createStoreAfterFailedMove();
    disk.isMovingByCopy = isMovingByCopy;
    const writeFile = () => store.writeFile('T1.json', '{newest}');
    expect(await runUntilStep(STEP_INDEXES.at(-1), writeFile)).toBe(true);
  });

  it.each(STEP_INDEXES)(
    'leaves a whole record if step %i and any step of the retry fail',
    async (stepIndex) => {
      for (const retryStepIndex of STEP_INDEXES) {
        const store = createStoreWithOldRecord();
        const isSaved = await runUntilStep(stepIndex, () => store.writeFile('T1.json', '{new}'));
        const isRetrySaved = await runUntilStep(retryStepIndex, () =>
          store.writeFile('T1.json', '{newest}'),
        );
        const oldestAllowedIndex = isRetrySaved ? 2 : Number(isSaved);
        const allowedTexts = ['{old}', '{new}', '{newest}'].slice(oldestAllowedIndex);

        expect(await store.listFileNames()).toEqual(['T1.json']);
        expect(allowedTexts).toContain(await store.readFile('T1.json'));
        expect(allowedTexts).toContain(await (await relaunchStore()).readFile('T1.json'));
        expect([...disk.files.keys()]).toEqual([`${DIRECTORY_URI}/T1.json`]);
      }
    },
  );

  it.each(STEP_INDEXES)(
    'leaves a whole record if step %i and any step of the recovery fail',
    async (stepIndex) => {
      for (const recoveryStepIndex of STEP_INDEXES) {
        const store = createStoreWithOldRecord();
        await runUntilStep(stepIndex, () => store.writeFile('T1.json', '{new}'));
        await runUntilStep(recoveryStepIndex, relaunchStore);
        expect(['{old}', '{new}']).toContain(await (await relaunchStore()).readFile('T1.json'));
      }
    },
  );
});

describe('after a move deleted the target and failed', () => {
  it('describes the record', async () => {
    const store = await createStoreAfterFailedMove();
    expect(await store.getFileInfo('T1.json')).toMatchObject({ fileName: 'T1.json', sizeBytes: 5 });
  });

  it('gives a URI that holds the record', async () => {
    const store = await createStoreAfterFailedMove();
    expect(disk.files.get(store.getFileUri('T1.json')).text).toBe('{new}');
  });

  it('does not recover a record that was deleted', async () => {
    const store = await createStoreAfterFailedMove();
    await store.deleteFile('T1.json');
    expect(await store.listFileNames()).toEqual([]);
    expect(await (await relaunchStore()).listFileNames()).toEqual([]);
  });
});

describe('recovery', () => {
  it('completes a write that was interrupted before its move', async () => {
    storeFiles({ 'T1.json': '{old}', 'T1.json.tmp': '{new}' });
    expect(await (await relaunchStore()).readFile('T1.json')).toBe('{new}');
  });

  it('removes a partial first write', async () => {
    storeFiles({ 'T1.json.tmp': '{ne' });
    await relaunchStore();
    expect(disk.files.size).toBe(0);
  });

  it('continues after a temporary file that cannot be read', async () => {
    storeFiles({ 'T1.json.tmp': '{first}', 'T2.json.tmp': '{second}' });
    disk.unreadableUris.add(`${DIRECTORY_URI}/T1.json.tmp`);
    expect(await (await relaunchStore()).readFile('T2.json')).toBe('{second}');
  });

  it('lists an only copy that cannot be read', async () => {
    storeFiles({ 'T1.json.tmp': '{first}' });
    disk.unreadableUris.add(`${DIRECTORY_URI}/T1.json.tmp`);
    expect(await (await relaunchStore()).listFileNames()).toEqual(['T1.json']);
  });

  it('prefers the target to a temporary file that cannot be read', async () => {
    storeFiles({ 'T1.json': '{old}', 'T1.json.tmp': '{ne' });
    disk.unreadableUris.add(`${DIRECTORY_URI}/T1.json.tmp`);
    expect(await (await relaunchStore()).readFile('T1.json')).toBe('{old}');
  });
});
