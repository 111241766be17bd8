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

/** Names `caseSet` so that it can be told from `otherSet`, which can have the same name. */
export function describeCaseSet(caseSet: ThresholdSet, otherSet: ThresholdSet): string {
  const name = getSetDisplayName(caseSet);
  return name === getSetDisplayName(otherSet) ? `another version of ${name}` : name;
}

export function applySetToOpenCase(appState: AppState, thresholdSet: ThresholdSet): void {
  appState.session.editPatient((patient) => applyThresholdSet(patient, thresholdSet));
  // The edit of an older case is still pending here, and the user can cancel it.
  const patient = getOpenPatient(appState);
  if (patient && isSetApplied(patient, thresholdSet)) showToast(`Applied to ${patient.id}`);
}

/**
 * Asks whether to apply `thresholdSet` to the open case, unless the case has an equal copy.
 * Resolves to true if the user accepts.
 */
export async function offerSetToOpenCase(
  appState: AppState,
  sheets: Sheets,
  thresholdSet: ThresholdSet,
): Promise<boolean> {
  const patient = getOpenPatient(appState);
  if (!patient?.thresholdSet || isSetApplied(patient, thresholdSet)) return false;
  const isAccepted = await sheets.showChoices({
    title: `Apply to ${patient.id}?`,
    message: `This case is judged by ${describeCaseSet(patient.thresholdSet, thresholdSet)}. Applying ${getSetDisplayName(thresholdSet)} changes its flags and its report, not its values.`,
    choices: [
      { value: true, label: 'Apply' },
      { value: false, label: 'Keep its current limits' },
    ],
  });
  if (isAccepted) applySetToOpenCase(appState, thresholdSet);
  return isAccepted === true;
}
