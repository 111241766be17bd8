import { getDisplayDecimals } from './parameters';
import { formatNumber } from './rounding';
import type { RuleKind, StageType, ThresholdRule } from './types';

export type Status = 'within' | 'flagged' | 'notEvaluated';

export interface Evaluation {
  status: Status;
  /** The limit that decided `status`, such as "≤ 14". Null if no rule applies. */
  limitText: string | null;
}

const STATUS_WORDS = { within: 'Within', flagged: 'Flagged' } as const;

export type BoundName = 'min' | 'max';

/** The bounds that each kind of rule reads. */
export const RULE_KIND_BOUNDS: Record<RuleKind, readonly BoundName[]> = {
  lower: ['min'],
  upper: ['max'],
  range: ['min', 'max'],
  pcwpSpecial: ['min', 'max'],
};

/** Returns the bounds of `rule`, with null for one that its kind does not read. */
export function getRuleBounds(rule: ThresholdRule): Pick<ThresholdRule, BoundName> {
  const boundNames = RULE_KIND_BOUNDS[rule.kind];
  return {
    min: boundNames.includes('min') ? rule.min : null,
    max: boundNames.includes('max') ? rule.max : null,
  };
}

export interface RuleError {
  field: BoundName | 'stageTypes' | 'parameter';
  message: string;
}

/** Returns the first fault of `rule`, or null if it is valid. */
export function getRuleError(rule: ThresholdRule): RuleError | null {
  const { min, max } = getRuleBounds(rule);
  if (rule.kind === 'pcwpSpecial') {
    if (rule.parameter !== 'pcwp') {
      return { field: 'parameter', message: 'A special PCWP rule applies to PCWP only' };
    }
    if (min === null && max === null) {
      return { field: 'min', message: 'Enter a minimum, a maximum or both' };
    }
    if (rule.stageTypes.length === 0) {
      return { field: 'stageTypes', message: 'Choose at least one stage' };
    }
  } else {
    const missingBound = RULE_KIND_BOUNDS[rule.kind].find((name) => rule[name] === null);
    if (missingBound === 'min') return { field: 'min', message: 'Enter a minimum' };
    if (missingBound === 'max') return { field: 'max', message: 'Enter a maximum' };
  }
  if (min !== null && max !== null && min > max) {
    return { field: 'min', message: 'The minimum is above the maximum' };
  }
  return null;
}

export function isRuleForStageType(rule: ThresholdRule, stageType: StageType): boolean {
  return rule.stageTypes.length === 0 || rule.stageTypes.includes(stageType);
}

/** A value equal to a bound is within. */
function isRuleBroken(rule: ThresholdRule, value: number): boolean {
  const { min, max } = getRuleBounds(rule);
  return (min !== null && value < min) || (max !== null && value > max);
}

export function formatRuleBound(rule: ThresholdRule, bound: number): string {
  return formatNumber(bound, getDisplayDecimals(rule.parameter));
}

/** Formats as "≥ 25", "≤ 1.7" or "8 to 12". */
export function formatRuleLimit(rule: ThresholdRule): string {
  const { min, max } = getRuleBounds(rule);
  const minText = min === null ? null : formatRuleBound(rule, min);
  const maxText = max === null ? null : formatRuleBound(rule, max);
  if (minText !== null && maxText !== null) return `${minText} to ${maxText}`;
  return minText === null ? `≤ ${maxText}` : `≥ ${minText}`;
}

/** Evaluates a displayed `value` against the `rules` that apply to it. One failure flags it. */
export function evaluateRules(rules: readonly ThresholdRule[], value: number | null): Evaluation {
  if (rules.length === 0) return { status: 'notEvaluated', limitText: null };
  const brokenRules = value === null ? [] : rules.filter((rule) => isRuleBroken(rule, value));
  if (brokenRules.length > 0) {
    return { status: 'flagged', limitText: brokenRules.map(formatRuleLimit).join(', ') };
  }
  const limitText = rules.map(formatRuleLimit).join(', ');
  return { status: value === null ? 'notEvaluated' : 'within', limitText };
}

/** Formats as "Within ≤ 14" or "Flagged, limit ≤ 1.7". Returns null if not evaluated. */
export function formatEvaluation({ status, limitText }: Evaluation): string | null {
  if (status === 'notEvaluated') return null;
  const separator = status === 'flagged' ? ', limit ' : ' ';
  return `${STATUS_WORDS[status]}${separator}${limitText}`;
}

/** Formats the limit of a rule that could not be applied. Returns null in any other case. */
export function formatUnevaluatedLimit({ status, limitText }: Evaluation): string | null {
  return status === 'notEvaluated' && limitText !== null
    ? `Not evaluated, limit ${limitText}`
    : null;
}
