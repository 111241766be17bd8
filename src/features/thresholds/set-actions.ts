import { areRulesEqual, DEFAULT_THRESHOLD_SET } from '@/domain/preinstalled-sets';
import { formatStudyParams } from '@/domain/rule-text';
import type { ThresholdRule, ThresholdSet } from '@/domain/types';
import type { AppState } from '@/state/app-state';
import { getOpenPatient } from '@/state/hooks';
import { findThresholdSet, getActiveThresholdSet } from '@/state/preferences';
import type { Sheets } from '@/ui/sheets';
import { showToast } from '@/ui/toast';

import { offerSetToOpenCase } from './apply-set';

/** A failed write keeps the set in memory, and the storage notice offers the retry. */
export async function saveSet(
  appState: AppState,
  sheets: Sheets,
  thresholdSet: ThresholdSet,
): Promise<void> {
  const { preferences } = appState;
  preferences.saveThresholdSet(thresholdSet);
  const isWritten = await preferences.flush();
  const isInUse =
    thresholdSet.id === getActiveThresholdSet(preferences.store.getState()).id ||
    thresholdSet.id === getOpenPatient(appState)?.thresholdSetId;
  const isApplied = isInUse && (await offerSetToOpenCase(appState, sheets, thresholdSet));
  if (isWritten && !isApplied) showToast(`${thresholdSet.name} saved`);
}

/**
 * Asks about the user's own study parameters if they were written for other rules. Resolves
 * to the set to save, or to null if the sheet is dismissed.
 */
export async function reviewStudyParams(
  sheets: Sheets,
  editedSet: ThresholdSet,
  describedRules: readonly ThresholdRule[],
): Promise<ThresholdSet | null> {
  const { studyParams, rules } = editedSet;
  const generatedText = formatStudyParams(rules);
  const isStale =
    studyParams !== '' && studyParams !== generatedText && !areRulesEqual(rules, describedRules);
  if (!isStale) return editedSet;
  return sheets.showChoices({
    title: 'Is your text still right?',
    message: `The rules have changed, and the Calculator header would still show:\n\n${studyParams}`,
    choices: [
      { value: editedSet, label: 'Keep my text' },
      { value: { ...editedSet, studyParams: generatedText }, label: 'Show the rules instead' },
    ],
  });
}

/** Resolves to true if the user confirms. */
export async function restoreSet(
  appState: AppState,
  sheets: Sheets,
  publishedSet: ThresholdSet,
): Promise<boolean> {
  const isConfirmed = await sheets.requestConfirmation({
    title: `Restore ${publishedSet.name}?`,
    message:
      'Your changes to its name, rules and study parameters are lost. Saved cases keep their own copy.',
    confirmLabel: 'Restore',
    isDestructive: true,
  });
  if (isConfirmed) await saveSet(appState, sheets, publishedSet);
  return isConfirmed;
}

/** Resolves to true if the user confirms. */
export async function deleteSet(
  { preferences }: AppState,
  sheets: Sheets,
  thresholdSet: ThresholdSet,
): Promise<boolean> {
  const state = preferences.store.getState();
  const successor = findThresholdSet(state, DEFAULT_THRESHOLD_SET.id) ?? DEFAULT_THRESHOLD_SET;
  const successorNote =
    getActiveThresholdSet(state).id === thresholdSet.id
      ? ` ${successor.name} becomes the active set.`
      : '';
  const isConfirmed = await sheets.requestConfirmation({
    title: `Delete ${thresholdSet.name}?`,
    message: `This cannot be undone. Saved cases keep their own copy.${successorNote}`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) preferences.deleteThresholdSet(thresholdSet.id);
  return isConfirmed;
}
