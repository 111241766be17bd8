import { validateNumberInput } from './number-input';
import { PARAMETERS, type ReadingKey } from './parameters';
import {
  type BoundName,
  formatRuleBound,
  getRuleBounds,
  getRuleError,
  RULE_KIND_BOUNDS,
  type RuleError,
} from './threshold-rules';
import { type RuleKind, STAGE_TYPES, type StageType, type ThresholdRule } from './types';

/** A rule in the editor, with its bounds as typed. */
export interface RuleDraft extends Omit<ThresholdRule, BoundName> {
  uid: string;
  boundTexts: Record<BoundName, string>;
}

export type RuleDraftResult =
  { rule: ThresholdRule; error: null } | { rule: null; error: RuleError };

export function createRuleDraft(uid: string, rule: ThresholdRule): RuleDraft {
  const { parameter, kind, stageTypes } = rule;
  const { min, max } = getRuleBounds(rule);
  const formatBound = (bound: number | null): string =>
    bound === null ? '' : formatRuleBound(rule, bound);
  const boundTexts = { min: formatBound(min), max: formatBound(max) };
  return { uid, parameter, kind, stageTypes, boundTexts };
}

/** A new rule is an upper bound in every stage. */
export function createEmptyRuleDraft(uid: string, parameter: ReadingKey): RuleDraft {
  return createRuleDraft(uid, { parameter, kind: 'upper', min: null, max: null, stageTypes: [] });
}

/** Refused text is an error, also in an optional bound, so it is never read as "no bound". */
export function parseRuleDraft(draft: RuleDraft): RuleDraftResult {
  const { parameter, kind, stageTypes, boundTexts } = draft;
  const rule: ThresholdRule = { parameter, kind, min: null, max: null, stageTypes };
  for (const field of RULE_KIND_BOUNDS[kind]) {
    const { value, errorMessage } = validateNumberInput(boundTexts[field], PARAMETERS[parameter]);
    if (errorMessage !== null) return { rule: null, error: { field, message: errorMessage } };
    rule[field] = value;
  }
  const error = getRuleError(rule);
  return error === null ? { rule, error } : { rule: null, error };
}

/** Returns the kind that reads the same bounds as a special PCWP rule with `boundTexts`. */
function getEquivalentKind({ boundTexts }: RuleDraft): RuleKind {
  if (boundTexts.min.trim() === '') return 'upper';
  return boundTexts.max.trim() === '' ? 'lower' : 'range';
}

export function setRuleParameter(draft: RuleDraft, parameter: ReadingKey): RuleDraft {
  const isKindInvalid = draft.kind === 'pcwpSpecial' && parameter !== 'pcwp';
  return { ...draft, parameter, kind: isKindInvalid ? getEquivalentKind(draft) : draft.kind };
}

export function toggleRuleStageType(draft: RuleDraft, toggledType: StageType): RuleDraft {
  const selectedTypes = new Set(draft.stageTypes);
  if (selectedTypes.has(toggledType)) selectedTypes.delete(toggledType);
  else selectedTypes.add(toggledType);
  const stageTypes = STAGE_TYPES.filter((type) => selectedTypes.has(type));
  return { ...draft, stageTypes };
}
