import { UNREADABLE_FILE_TITLE } from '@/domain/patient-record';
import { formatDateTime, getDeviceTimeZone } from '@/domain/time';
import { chooseRecordDestination, confirmPatientClose } from '@/features/patient/record-questions';
import { getShareErrorMessage } from '@/features/shell/share-messages';
import type { AppState } from '@/state/app-state';
import { parsePatientFile, readPatientFile } from '@/state/patient-files';
import type { PatientListEntry } from '@/state/patient-list';
import type { Sheets } from '@/ui/sheets';
import { showToast } from '@/ui/toast';

import { getEntryTitle } from './list-items';

export interface ActionFailure {
  title: string;
  message: string;
}

export interface ActionContext {
  appState: AppState;
  sheets: Sheets;
  showCalculator(): void;
}

/** Resolves to the failure to show, or to null if the action finished or was cancelled. */
export type ActionResult = Promise<ActionFailure | null>;

export async function openFile(context: ActionContext, fileName: string): ActionResult {
  const { appState, sheets, showCalculator } = context;
  if (!appState.session.isOpenPatientFile(fileName)) {
    const result = await readPatientFile(appState.services.patientStore, fileName);
    if (!result.ok) return { title: UNREADABLE_FILE_TITLE, message: result.errorMessage };
    if (!(await confirmPatientClose(appState, sheets))) return null;
    await appState.session.openPatient(result.patient, fileName);
  }
  showCalculator();
  return null;
}

async function importPickedFile({ appState, sheets, showCalculator }: ActionContext): ActionResult {
  const pickedFile = await appState.services.filePicker.pickFile();
  if (pickedFile === null) return null;
  const result = await parsePatientFile(pickedFile);
  if (!result.ok) return { title: UNREADABLE_FILE_TITLE, message: result.errorMessage };

  if (!(await confirmPatientClose(appState, sheets))) return null;
  const destination = await chooseRecordDestination(appState, sheets, result.patient.id);
  if (destination === null) return null;
  const { id, fileName } = destination;
  // After a failed write the patient is open, under the "Not saved" banner.
  const isSaved = await appState.session.openUnsavedPatient({ ...result.patient, id }, fileName);
  if (isSaved) showToast(`${id} imported`);
  showCalculator();
  return null;
}

export function importFile(context: ActionContext): ActionResult {
  return importPickedFile(context).catch(() => ({
    title: 'Not imported',
    message: 'The phone’s storage could not be opened. Try again.',
  }));
}

/** Writes the open patient's changes first. Resolves to null if the user declines an older file. */
async function chooseFileToShare(
  { appState: { session }, sheets }: ActionContext,
  entry: PatientListEntry,
): Promise<string | null> {
  if (!session.isOpenPatientFile(entry.fileName)) return entry.fileName;
  if (await session.flush()) return session.store.getState().fileName;
  const isConfirmed = await sheets.requestConfirmation({
    title: `${getEntryTitle(entry)} is not saved`,
    message: 'Its latest changes could not be written to this phone, so the file lacks them.',
    confirmLabel: 'Share the older file',
    isDestructive: true,
  });
  return isConfirmed ? entry.fileName : null;
}

async function shareFile(context: ActionContext, entry: PatientListEntry): ActionResult {
  const { patientStore, sharing } = context.appState.services;
  const fileName = await chooseFileToShare(context, entry);
  if (fileName === null) return null;
  const outcome = await sharing.shareFile(patientStore.getFileUri(fileName), 'json');
  const message = getShareErrorMessage(outcome);
  return message === null ? null : { title: 'Not shared', message };
}

async function deleteFile(context: ActionContext, entry: PatientListEntry): ActionResult {
  const { appState, sheets } = context;
  const title = getEntryTitle(entry);
  const isOpen = appState.session.isOpenPatientFile(entry.fileName);
  const openText = isOpen ? 'This case is open now. ' : '';
  const isConfirmed = await sheets.requestConfirmation({
    title: `Delete ${title}?`,
    message: `${openText}Deleting removes it from this phone, and cannot be undone.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return null;
  try {
    await appState.session.deleteFile(entry.fileName);
  } catch {
    return { title: 'Not deleted', message: `The phone could not remove ${title}. Try again.` };
  }
  await appState.patientList.refresh();
  showToast(`${title} deleted`);
  return null;
}

export async function showFileMenu(context: ActionContext, entry: PatientListEntry): ActionResult {
  const action = await context.sheets.showChoices({
    title: getEntryTitle(entry),
    message:
      entry.summary.kind === 'unreadable'
        ? `${UNREADABLE_FILE_TITLE}. Share it before you delete it, if the case may be needed.`
        : `Last saved ${formatDateTime(entry.modifiedAtMs, getDeviceTimeZone())}`,
    choices: [
      { value: shareFile, label: 'Share JSON', icon: 'share' },
      { value: deleteFile, label: 'Delete', icon: 'trash', variant: 'destructive' },
    ],
  });
  return action === null ? null : action(context, entry);
}
