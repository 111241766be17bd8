import { applyThresholdSet } from '@/domain/patient';
import { areSetsEqual, getSetDisplayName } from '@/domain/preinstalled-sets';
import type { Patient, ThresholdSet } from '@/domain/types';
import type { AppState } from '@/state/app-state';
import { getOpenPatient } from '@/state/hooks';
import type { Sheets } from '@/ui/sheets';
import { showToast } from '@/ui/toast';

export function isSetApplied(patient: Patient, thresholdSet: ThresholdSet): boolean {
  return patient.thresholdSet !== null && areSetsEqual(patient.thresholdSet, thresholdSet);
}

export function applySetToOpenCase(appState: AppState, thresholdSet: ThresholdSet): void {
  appState.session.editPatient((patient) => applyThresholdSet(patient, thresholdSet));
  // The edit of an older case is still pending here, and the user can cancel it.
  const patient = getOpenPatient(appState);
  if (patient && isSetApplied(patient, thresholdSet)) showToast(`Applied to ${patient.id}`);
}

/** Asks whether to apply `thresholdSet` to the open case, unless the case has an equal copy. */
export async function offerSetToOpenCase(
  appState: AppState,
  sheets: Sheets,
  thresholdSet: ThresholdSet,
): Promise<void> {
  const patient = getOpenPatient(appState);
  if (!patient?.thresholdSet || isSetApplied(patient, thresholdSet)) return;
  const currentName =
    patient.thresholdSet.id === thresholdSet.id
      ? 'an earlier version of this set'
      : getSetDisplayName(patient.thresholdSet);
  const isAccepted = await sheets.showChoices({
    title: `Apply to ${patient.id}?`,
    message: `This case is judged by ${currentName}. Applying ${getSetDisplayName(thresholdSet)} changes its flags and its report, not its values.`,
    choices: [
      { value: true, label: 'Apply' },
      { value: false, label: 'Keep its current limits' },
    ],
  });
  if (isAccepted) applySetToOpenCase(appState, thresholdSet);
}
