import { isTimerActive } from '@/domain/active-timers';
import { getProcedureDate, MAX_ID_LENGTH } from '@/domain/patient';
import { formatCalendarDate, formatDateTime } from '@/domain/time';
import type { AppState } from '@/state/app-state';
import { getOpenPatient } from '@/state/hooks';
import { findSaveTarget } from '@/state/patient-files';
import type { PatientStore } from '@/services/types';
import type { Sheets } from '@/ui/sheets';

export interface RecordDestination {
  id: string;
  fileName: string;
}

async function confirmTimerInterruption(appState: AppState, sheets: Sheets): Promise<boolean> {
  const patient = getOpenPatient(appState);
  const nowMs = appState.getSyncedMs();
  if (!patient?.stages.some((stage) => isTimerActive(stage, nowMs))) return true;
  return sheets.requestConfirmation({
    title: `${patient.id} has a running timer`,
    message:
      'It keeps counting, but it is not shown and gives no alert while another patient is open.',
    confirmLabel: 'Switch patient',
  });
}

/** Saves the open patient. It asks first if a timer is active, and again if the write fails. */
export async function confirmPatientClose(appState: AppState, sheets: Sheets): Promise<boolean> {
  if (!(await confirmTimerInterruption(appState, sheets))) return false;
  if (await appState.session.flush()) return true;
  return sheets.requestConfirmation({
    title: `${getOpenPatient(appState)?.id} is not saved`,
    message: 'Its latest changes could not be written to this phone. They are lost if you go on.',
    confirmLabel: 'Discard the changes',
    isDestructive: true,
  });
}

/** Returns the first of `ID-2`, `ID-3`, … that no record has. */
async function findUnusedId(store: PatientStore, id: string): Promise<RecordDestination> {
  for (let suffixNumber = 2; ; suffixNumber += 1) {
    const suffix = `-${suffixNumber}`;
    const candidateId = [...id].slice(0, MAX_ID_LENGTH - suffix.length).join('') + suffix;
    const { fileName, existingPatient } = await findSaveTarget(store, candidateId);
    if (existingPatient === null) return { id: candidateId, fileName };
  }
}

/**
 * Finds where a record with `id` is saved, and asks first if another record has that ID. Resolves
 * to null if the user cancels, and rejects if the patient directory cannot be listed.
 */
export async function chooseRecordDestination(
  { services: { patientStore } }: AppState,
  sheets: Sheets,
  id: string,
  ownFileName: string | null = null,
): Promise<RecordDestination | null> {
  const { fileName, existingPatient } = await findSaveTarget(patientStore, id, ownFileName);
  if (existingPatient === null) return { id, fileName };

  const alternative = await findUnusedId(patientStore, id);
  const dateText = formatCalendarDate(getProcedureDate(existingPatient));
  const changedText = formatDateTime(existingPatient.updatedAt, existingPatient.timeZone);
  return sheets.showChoices<RecordDestination | null>({
    title: `${id} is already saved`,
    message: `That case is from ${dateText}, last changed ${changedText}. Replacing it cannot be undone.`,
    choices: [
      { value: alternative, label: `Keep both, as ${alternative.id}` },
      { value: { id, fileName }, label: 'Replace the saved case', variant: 'destructive' },
      { value: null, label: 'Cancel' },
    ],
  });
}
