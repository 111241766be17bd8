import { createPatient } from '@/domain/patient';
import { hasStageData } from '@/domain/stage';
import { getDeviceTimeZone } from '@/domain/time';
import type { BasicData, Patient } from '@/domain/types';
import { confirmOlderCaseEdit } from '@/features/shell/older-case-guard';
import type { AppState } from '@/state/app-state';
import { getActiveThresholdSet } from '@/state/preferences';
import type { Sheets } from '@/ui/sheets';
import { showToast } from '@/ui/toast';

import { chooseRecordDestination, confirmPatientClose } from './record-questions';

/*
 * Each function resolves to false if the user cancels. A failed write resolves to true, because the
 * patient is then in memory, and the "Not saved" banner offers Retry.
 */

export async function saveNewPatient(
  appState: AppState,
  sheets: Sheets,
  basicData: BasicData,
): Promise<boolean> {
  if (!(await confirmPatientClose(appState, sheets))) return false;
  const destination = await chooseRecordDestination(appState, sheets, basicData.id);
  if (destination === null) return false;

  const patient = createPatient(
    { ...basicData, id: destination.id },
    {
      nowMs: appState.getSyncedMs(),
      timeZone: getDeviceTimeZone(),
      thresholdSet: getActiveThresholdSet(appState.preferences.store.getState()),
      createUid: appState.services.createUid,
    },
  );
  if (await appState.session.openUnsavedPatient(patient, destination.fileName))
    showToast('Patient saved');
  return true;
}

/** Returns true if the record holds anything that could be lost or given to the wrong person. */
function hasCaseData({ dob, weightValue, heightValue, onTableAt, stages }: Patient): boolean {
  const basicValues = [dob, weightValue, heightValue, onTableAt];
  return basicValues.some((value) => value !== null) || stages.some(hasStageData);
}

async function askWhyIdChanged(
  sheets: Sheets,
  patient: Patient,
  newId: string,
): Promise<'correction' | 'newPatient' | null> {
  if (newId === patient.id || !hasCaseData(patient)) return 'correction';
  return sheets.showChoices({
    title: `Is ${newId} the same patient?`,
    message: `Correcting the ID keeps all that was entered for ${patient.id}. A new patient starts empty, with only what you changed here, and ${patient.id} stays saved.`,
    choices: [
      { value: 'correction', label: 'Correct the ID', variant: 'secondary' },
      { value: 'newPatient', label: 'Start a new patient' },
    ],
  });
}

/** `newPatientData` is saved instead of `basicData` if a changed ID turns out to be someone else. */
export async function saveOpenPatient(
  appState: AppState,
  sheets: Sheets,
  basicData: BasicData,
  newPatientData: BasicData,
): Promise<boolean> {
  const { session } = appState;
  const { patient, fileName } = session.store.getState();
  if (patient === null || fileName === null) return false;

  const intent = await askWhyIdChanged(sheets, patient, basicData.id);
  if (intent === null) return false;
  if (intent === 'newPatient') return saveNewPatient(appState, sheets, newPatientData);

  if (session.isConfirmationRequired() && !(await confirmOlderCaseEdit(sheets, patient)))
    return false;
  const destination =
    basicData.id === patient.id
      ? { id: patient.id, fileName }
      : await chooseRecordDestination(appState, sheets, basicData.id, fileName);
  if (destination === null) return false;

  if (await session.saveBasicData({ ...basicData, id: destination.id }, destination.fileName))
    showToast('Patient saved');
  return true;
}
