import { parsePatientRecord, serializePatientRecord } from '@/domain/patient-record';
import { createAppState } from '@/state/app-state';

import { createFakeServices } from '../fakes/fake-services';
import { buildPatient, START_MS } from './builders';

/** The app's stores without any screen, with `patient` saved as T1.json and open. */
export async function createOpenSession(patient = buildPatient()) {
  jest.useFakeTimers({ now: START_MS });
  const appState = createAppState(createFakeServices());
  const { patientStore } = appState.services;
  await patientStore.writeFile('T1.json', serializePatientRecord(patient));
  await appState.session.openPatient(patient, 'T1.json');
  await appState.preferences.flush();
  return {
    ...appState,
    appState,
    patientStore,
    getOpenPatient: () => appState.session.store.getState().patient,
    readRecord: (fileName = 'T1.json') =>
      parsePatientRecord(patientStore.files.get(fileName).text).patient,
    setInstitution: (institution, saveDelayMs) =>
      appState.session.editPatient((current) => ({ ...current, institution }), saveDelayMs),
  };
}
