import { getVo2Source, type Vo2Source } from '@/domain/fick';
import { PARAMETERS } from '@/domain/parameters';
import { getReading, type Reading } from '@/domain/readings';
import { formatNumber, roundDecimal } from '@/domain/rounding';
import { getStageTitle } from '@/domain/stage';
import type { Patient, Stage } from '@/domain/types';

import { type Expression, fillExpression, formatExpression, type Formula } from './formula';
import { type ExplainedKey, getDependencies, selectStageFormulas } from './stage-formulas';
import { collectStageValues, type StageValues } from './stage-values';
import { type VariableKey, VARIABLES } from './variables';

const MIN_INTERMEDIATE_DECIMALS = 3;
const MAX_INTERMEDIATE_DECIMALS = 10;

/** Bounds a result's relative error per unit in the last decimal of its operands. */
const MAX_ERROR_GAIN = 4;

/** A formula with the numbers of one stage. */
export interface Step {
  formula: Formula;
  /** Null if no number could be filled in. A missing operand keeps its symbol. */
  filledExpression: Expression | null;
  /** The result before rounding, or null if there is none. */
  valueText: string | null;
}

export interface Explanation {
  stageTitle: string;
  reading: Reading;
  mainStep: Step;
  /** The steps that lead to the operands of `mainStep`, in the order of calculation. */
  supportingSteps: Step[];
  /** Null if the value does not depend on VO₂. */
  vo2Source: Vo2Source | null;
  citations: string[];
}

type ValueTexts = Partial<Record<VariableKey, string>>;

/** The nearer `value` is to a rounding tie, the more decimals its operands need to decide it. */
function getRequiredDecimals(value: number | null, resultDecimals: number): number {
  if (value === null) return MIN_INTERMEDIATE_DECIMALS;
  const roundingError = Math.abs(value - roundDecimal(value, resultDecimals));
  const tieDistance = Math.abs(10 ** -resultDecimals / 2 - roundingError);
  const tolerance = tieDistance / (MAX_ERROR_GAIN * Math.max(1, Math.abs(value)));
  const decimals = Math.ceil(-Math.log10(tolerance));
  return Math.min(Math.max(decimals, MIN_INTERMEDIATE_DECIMALS), MAX_INTERMEDIATE_DECIMALS);
}

function formatValues(values: StageValues, decimals: number): ValueTexts {
  const entries = Object.entries(values).flatMap(([key, value]) => {
    const minDecimals = key === 'roundedBsa' ? 1 : 0;
    return value === null ? [] : [[key, formatNumber(roundDecimal(value, decimals), minDecimals)]];
  });
  return Object.fromEntries(entries);
}

function createStep(formula: Formula, valueTexts: ValueTexts): Step {
  const { expression, result } = formula;
  const filledExpression = expression && fillExpression(expression, valueTexts);
  const hasNumbers =
    expression !== null &&
    filledExpression !== null &&
    formatExpression(filledExpression) !== formatExpression(fillExpression(expression));
  return {
    formula,
    filledExpression: hasNumbers ? filledExpression : null,
    valueText: valueTexts[result] ?? null,
  };
}

export function formatStepResult({ formula, valueText }: Step): string | null {
  return valueText && `${valueText} ${VARIABLES[formula.result].unit}`;
}

/** Returns the working of `key` in `stage`, precise enough to reproduce the displayed result. */
export function explainReading(patient: Patient, stage: Stage, key: ExplainedKey): Explanation {
  const stageFormulas = selectStageFormulas(patient, stage);
  const mainFormula = stageFormulas[key];
  const dependencies = getDependencies(mainFormula, stageFormulas);
  const values = collectStageValues(patient, stage);
  // CI also depends on the direction in which BSA is rounded.
  const bsaKey = key === 'cardiacIndex' ? stageFormulas.roundedBsa?.result : undefined;
  const decimals = Math.max(
    getRequiredDecimals(values[key], PARAMETERS[key].decimals),
    getRequiredDecimals(bsaKey ? values[bsaKey] : null, 1),
  );
  const valueTexts = formatValues(values, decimals);
  return {
    stageTitle: getStageTitle(stage),
    reading: getReading(patient, stage, key),
    mainStep: createStep(mainFormula, valueTexts),
    supportingSteps: dependencies.map((formula) => createStep(formula, valueTexts)),
    vo2Source: dependencies.some(({ result }) => result === 'vo2') ? getVo2Source(stage) : null,
    citations: [...new Set([mainFormula, ...dependencies].flatMap(({ citations }) => citations))],
  };
}
