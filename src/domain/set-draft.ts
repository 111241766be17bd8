import { DEFAULT_THRESHOLD_SETS } from './preinstalled-sets';
import { createRuleDraft, parseRuleDraft, type RuleDraft } from './rule-draft';
import { formatStudyParams } from './rule-text';
import type { ThresholdRule, ThresholdSet } from './types';

export const MAX_SET_NAME_LENGTH = 60;

/** A threshold set in the editor. */
export interface SetDraft {
  id: string;
  name: string;
  /** The user's own text, or null while the study parameters follow the rules. */
  customStudyParams: string | null;
  rules: RuleDraft[];
}

export type SetDraftResult =
  | { kind: 'valid'; thresholdSet: ThresholdSet }
  | { kind: 'invalidName'; message: string }
  | { kind: 'invalidRule'; ruleIndex: number };

export function createSetDraft(thresholdSet: ThresholdSet, createUid: () => string): SetDraft {
  const { id, name, studyParams, rules } = thresholdSet;
  return {
    id,
    name,
    customStudyParams: studyParams === formatStudyParams(rules) ? null : studyParams,
    rules: rules.map((rule) => createRuleDraft(createUid(), rule)),
  };
}

export function getValidRules(draft: SetDraft): ThresholdRule[] {
  return draft.rules.flatMap((ruleDraft) => parseRuleDraft(ruleDraft).rule ?? []);
}

export function getDraftStudyParams(draft: SetDraft): string {
  return draft.customStudyParams ?? formatStudyParams(getValidRules(draft));
}

/** A report identifies a set by name, so a published name stays reserved after a rename. */
function isNameTaken(name: string, setId: string, storedSets: readonly ThresholdSet[]): boolean {
  return [...storedSets, ...DEFAULT_THRESHOLD_SETS].some(
    (otherSet) => otherSet.id !== setId && otherSet.name.toLowerCase() === name.toLowerCase(),
  );
}

function getNameError(
  name: string,
  setId: string,
  storedSets: readonly ThresholdSet[],
): string | null {
  if (name === '') return 'Enter a name';
  if ([...name].length > MAX_SET_NAME_LENGTH)
    return `Use at most ${MAX_SET_NAME_LENGTH} characters`;
  return isNameTaken(name, setId, storedSets) ? 'Another set has this name' : null;
}

/** Returns the set that `draft` describes, or its first fault. */
export function parseSetDraft(
  draft: SetDraft,
  storedSets: readonly ThresholdSet[],
): SetDraftResult {
  const name = draft.name.trim();
  const message = getNameError(name, draft.id, storedSets);
  if (message !== null) return { kind: 'invalidName', message };
  const ruleIndex = draft.rules.findIndex((rule) => parseRuleDraft(rule).error !== null);
  if (ruleIndex !== -1) return { kind: 'invalidRule', ruleIndex };
  const studyParams = getDraftStudyParams(draft).trim();
  const thresholdSet = { id: draft.id, name, studyParams, rules: getValidRules(draft) };
  return { kind: 'valid', thresholdSet };
}

/** Returns a copy of `sourceSet` with the first unused name: "A copy", "A copy 2". */
export function duplicateSet(
  sourceSet: ThresholdSet,
  id: string,
  storedSets: readonly ThresholdSet[],
): ThresholdSet {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const name =
      [...sourceSet.name].slice(0, MAX_SET_NAME_LENGTH - suffix.length).join('') + suffix;
    if (!isNameTaken(name, id, storedSets)) return { ...sourceSet, id, name };
  }
}
