import { PARAMETERS } from './parameters';
import { areRulesEqual, DEFAULT_THRESHOLD_SETS } from './preinstalled-sets';
import { STAGE_TYPE_LABELS } from './stage';
import { formatRuleBound, formatRuleLimit, getRuleBounds } from './threshold-rules';
import { STAGE_TYPES, type ThresholdRule } from './types';

export const EVERY_STAGE_LABEL = 'Every stage';

function getStageLabels(rule: ThresholdRule): string[] {
  return STAGE_TYPES.filter((type) => rule.stageTypes.includes(type)).map(
    (type) => STAGE_TYPE_LABELS[type],
  );
}

/** Formats as "RAP ≤ 14". */
function formatParameterLimit(rule: ThresholdRule): string {
  return `${PARAMETERS[rule.parameter].shortLabel} ${formatRuleLimit(rule)}`;
}

/** Formats as "Rest RAP ≤ 14". */
export function formatRuleSummary(rule: ThresholdRule): string {
  return `${getStageLabels(rule).join(', ')} ${formatParameterLimit(rule)}`.trim();
}

/** Formats a valid rule as "Flag when Exercise PCWP is below 25 mmHg". */
export function formatRuleSentence(rule: ThresholdRule): string {
  const { label, unit } = PARAMETERS[rule.parameter];
  const { min, max } = getRuleBounds(rule);
  const conditions = [
    ...(min === null ? [] : [`below ${formatRuleBound(rule, min)}`]),
    ...(max === null ? [] : [`above ${formatRuleBound(rule, max)}`]),
  ];
  const predicate = `${label} is ${conditions.join(' or ')} ${unit}`;
  const stageLabels = getStageLabels(rule);
  const lastLabel = stageLabels.pop();
  if (lastLabel === undefined) return `Flag when ${predicate} in any stage`;
  if (stageLabels.length === 0) return `Flag when ${lastLabel} ${predicate}`;
  return `Flag when ${predicate} in ${stageLabels.join(', ')} or ${lastLabel}`;
}

/**
 * Returns the study parameters text for `rules`, one line per group of stages. The unchanged rules
 * of a preinstalled set keep its published wording.
 */
export function formatStudyParams(rules: readonly ThresholdRule[]): string {
  const publishedSet = DEFAULT_THRESHOLD_SETS.find((set) => areRulesEqual(set.rules, rules));
  if (publishedSet) return publishedSet.studyParams;

  const limitsByStages = new Map<string, string[]>();
  for (const rule of rules) {
    const stagesText = getStageLabels(rule).join(', ') || EVERY_STAGE_LABEL;
    const limits = limitsByStages.get(stagesText) ?? [];
    limitsByStages.set(stagesText, [...limits, formatParameterLimit(rule)]);
  }
  return [...limitsByStages]
    .map(([stagesText, limits]) => `${stagesText}: ${limits.join(', ')}`)
    .join('\n');
}
