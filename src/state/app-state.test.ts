import { START_MS } from '@test/support/builders';
import { createOpenSession } from '@test/support/session-harness';

import { HOUR_MS } from '@/domain/time';
import { startTimer } from '@/domain/timer';

import { createAppState, restoreAppState, startAppState } from './app-state';
import { TYPING_SAVE_DELAY_MS } from './session';

async function restoreSessionState(services, afterMs = 0) {
  jest.setSystemTime(START_MS + afterMs);
  const appState = createAppState(services);
  await restoreAppState(appState);
  return appState.session.store.getState();
}

describe('a relaunch', () => {
  it.each([
    [12 * HOUR_MS, 'T1.json'],
    [12 * HOUR_MS + 1, null],
  ])('%i ms after the last change opens %s', async (afterMs, expectedFileName) => {
    const { services } = await createOpenSession();
    expect((await restoreSessionState(services, afterMs)).fileName).toBe(expectedFileName);
  });

  it('selects the stage whose timer is running', async () => {
    const { services, session, getOpenPatient } = await createOpenSession();
    const { uid } = getOpenPatient().stages[2];
    session.editStage(uid, (stage) => ({ ...stage, timer: startTimer(stage.timer, START_MS) }));
    await session.flush();
    expect((await restoreSessionState(services, HOUR_MS)).selectedStageUid).toBe(uid);
  });

  it('reads the file only after the recovery of interrupted writes', async () => {
    const { services, patientStore } = await createOpenSession();
    const { text } = patientStore.files.get('T1.json');
    patientStore.files.clear();
    patientStore.recoverInterruptedWrites = async (isValidText) => {
      await patientStore.listFileNames();
      if (isValidText(text)) await patientStore.writeFile('T1.json', text);
    };
    expect((await restoreSessionState(services)).fileName).toBe('T1.json');
  });

  it('reopens the patient although the recovery fails', async () => {
    const { services, patientStore } = await createOpenSession();
    jest.spyOn(patientStore, 'recoverInterruptedWrites').mockRejectedValue(new Error('I/O error'));
    expect((await restoreSessionState(services)).fileName).toBe('T1.json');
  });

  it('opens no patient if the file is malformed', async () => {
    const { services, patientStore } = await createOpenSession();
    await patientStore.writeFile('T1.json', '{');
    expect((await restoreSessionState(services)).patient).toBeNull();
  });
});

it.each(['inactive', 'background'])('writes pending typing on status %s', async (status) => {
  const { appState, services, setInstitution, readRecord } = await createOpenSession();
  const stopAppState = startAppState(appState);
  setInstitution('Site 04', TYPING_SAVE_DELAY_MS);
  services.appLifecycle.setStatus(status);
  await jest.advanceTimersByTimeAsync(0);
  stopAppState();
  expect(readRecord().institution).toBe('Site 04');
});
