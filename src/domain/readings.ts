import { getVo2Source, VO2_SOURCE_LABELS } from './fick';
import {
  FICK_KEYS,
  getDisplayDecimals,
  isDerivedKey,
  isKeyOf,
  PARAMETERS,
  type ReadingKey,
  SLOPE_KEYS,
} from './parameters';
import { requireStageInput } from './pressures';
import { createErrorResult, formatMissingCause, type Result } from './result';
import { formatNumber } from './rounding';
import { calculateStageResults, type StageResults } from './stage-results';
import { evaluateRules, type Evaluation, isRuleForStageType } from './threshold-rules';
import type { Patient, Stage, ThresholdRule } from './types';

/** A value as the screens and the report both show it. All fields are primitives. */
export interface Reading extends Evaluation {
  key: ReadingKey;
  label: string;
  value: number | null;
  /** The formatted value, or "—". */
  text: string;
  unit: string;
  /** The cause of a missing value, such as "Needs date of birth". */
  missingCause: string | null;
  /** The VO₂ source of a Fick result, such as "estimated VO₂". */
  sourceNote: string | null;
}

/** The values that depend on CO, and so on VO₂ if the method is Fick. */
const FLOW_KEYS = ['cardiacOutput', 'cardiacIndex', 'strokeVolume', 'pvr', ...SLOPE_KEYS] as const;

/** Records are immutable, so results are valid for as long as their `Patient` object lives. */
const resultCache = new WeakMap<Patient, Map<Stage, StageResults>>();

export function getStageResults(patient: Patient, stage: Stage): StageResults {
  const resultsByStage = resultCache.get(patient) ?? new Map<Stage, StageResults>();
  const results = resultsByStage.get(stage) ?? calculateStageResults(patient, stage);
  resultCache.set(patient, resultsByStage.set(stage, results));
  return results;
}

function getResult(patient: Patient, stage: Stage, key: ReadingKey): Result {
  if (key === 'pcwp') return getStageResults(patient, stage).pcwpUsed;
  if (isDerivedKey(key)) return getStageResults(patient, stage)[key];
  if ((key === 'vHigh' || key === 'vLow') && !stage.largeVWaves) {
    return createErrorResult('Large V-Waves is off');
  }
  if (isKeyOf(FICK_KEYS, key) && stage.coMethod !== 'fick') {
    return createErrorResult('Fick is not selected');
  }
  return requireStageInput(stage, key);
}

function getLabel(stage: Stage, key: ReadingKey): string {
  if (key === 'pcwp' && stage.largeVWaves) return 'PCWP (V-W)';
  if (key === 'mpap' && stage.mpapMeasured !== null) return PARAMETERS.mpapMeasured.label;
  if (key === 'cardiacOutput') return stage.coMethod === 'fick' ? 'CO (F)' : 'CO (T)';
  return PARAMETERS[key].label;
}

/** Returns the value of `key` in `stage`, judged by `rules`: by default, the patient's set. */
export function getReading(
  patient: Patient,
  stage: Stage,
  key: ReadingKey,
  rules: readonly ThresholdRule[] = patient.thresholdSet?.rules ?? [],
): Reading {
  const result = getResult(patient, stage, key);
  const vo2Source = isKeyOf(FLOW_KEYS, key) && result.value !== null ? getVo2Source(stage) : null;
  const applicableRules = rules.filter(
    (rule) => rule.parameter === key && isRuleForStageType(rule, stage.type),
  );
  // A resting VO₂ underestimates exercise flow about threefold, so it is never judged.
  const evaluatedValue = vo2Source === 'restingEstimate' ? null : result.value;
  return {
    key,
    label: getLabel(stage, key),
    value: result.value,
    text: formatNumber(result.value, getDisplayDecimals(key)),
    unit: PARAMETERS[key].unit,
    missingCause: formatMissingCause(result),
    sourceNote: vo2Source && VO2_SOURCE_LABELS[vo2Source],
    ...evaluateRules(applicableRules, evaluatedValue),
  };
}

/** Formats as "27 mmHg", or as "—". */
export function formatReading(reading: Reading): string {
  return reading.value === null ? reading.text : `${reading.text} ${reading.unit}`;
}
