import { calculateBsa } from './body-size';
import {
  DL_PER_L,
  HB_OXYGEN_CAPACITY,
  MAX_CARDIAC_OUTPUT,
  OXYGEN_SOLUBILITY,
  VO2_ESTIMATE,
} from './constants';
import { getAgeYears } from './patient';
import { requireStageInput } from './pressures';
import {
  combineResults,
  createErrorResult,
  createValueResult,
  requireInput,
  type Result,
} from './result';
import type { BodySize, Patient, Stage } from './types';

/** `restingEstimate` is the estimate used in an Exercise stage at the user's request. */
export type Vo2Source = 'estimated' | 'measured' | 'restingEstimate';

export const VO2_SOURCE_LABELS: Record<Vo2Source, string> = {
  estimated: 'estimated VO₂',
  measured: 'measured VO₂',
  restingEstimate: 'resting VO₂ estimate',
};

/** The names under which patient data appears in `Result.missingInputs`. */
export const PATIENT_INPUT_NAMES = {
  dob: 'date of birth',
  sex: 'sex',
  weight: 'weight',
  height: 'height',
};

const SATURATION_MESSAGE = 'check saturations';

/** Returns null for thermodilution, and for an Exercise stage that has no source yet. */
export function getVo2Source({ type, coMethod, fick }: Stage): Vo2Source | null {
  if (coMethod !== 'fick') return null;
  if (fick.vo2Measured !== null) return 'measured';
  if (type !== 'exercise') return 'estimated';
  return fick.isRestingVo2Allowed ? 'restingEstimate' : null;
}

export function usesVo2Estimate(stage: Stage): boolean {
  const vo2Source = getVo2Source(stage);
  return vo2Source === 'estimated' || vo2Source === 'restingEstimate';
}

/** Wraps `bsa` in a result that names the missing ones of weight and height. */
export function requireBsa(size: BodySize, bsa: number | undefined): Result {
  const missingInputs = [
    ...(size.weightValue === null ? [PATIENT_INPUT_NAMES.weight] : []),
    ...(size.heightValue === null ? [PATIENT_INPUT_NAMES.height] : []),
  ];
  return requireInput(bsa ?? null, ...missingInputs);
}

function requireAge(patient: Patient): Result {
  const ageYears = getAgeYears(patient);
  return ageYears === null && patient.dob !== null
    ? createErrorResult('Date of birth is after the procedure date')
    : requireInput(ageYears, PATIENT_INPUT_NAMES.dob);
}

function estimateVo2(patient: Patient): Result {
  const { bsaFactor, logAgeFactor, intercept, minAgeYears } = VO2_ESTIMATE;
  const operands = {
    ageYears: requireAge(patient),
    sexIntercept: requireInput(patient.sex && intercept[patient.sex], PATIENT_INPUT_NAMES.sex),
    bsa: requireBsa(patient, calculateBsa(patient)?.powerLaw),
  };
  return combineResults(operands, ({ ageYears, sexIntercept, bsa }) =>
    ageYears < minAgeYears
      ? createErrorResult(`No VO₂ estimate below age ${minAgeYears}`)
      : bsaFactor * bsa - logAgeFactor * Math.log(ageYears) + sexIntercept,
  );
}

/** Returns oxygen consumption in mL/min. */
export function calculateVo2(patient: Patient, stage: Stage): Result {
  if (stage.fick.vo2Measured !== null) return createValueResult(stage.fick.vo2Measured);
  if (getVo2Source(stage) === null) return createErrorResult('Enter measured VO₂');
  return estimateVo2(patient);
}

/** Returns mL/dL. A null `po2` adds no dissolved oxygen. */
export function calculateOxygenContent(saturation: number, hb: number, po2: number | null): number {
  return (saturation / 100) * hb * HB_OXYGEN_CAPACITY + OXYGEN_SOLUBILITY * (po2 ?? 0);
}

/** Returns the arteriovenous oxygen difference in mL/dL. */
export function calculateAvDifference(stage: Stage): Result {
  const operands = {
    hb: requireStageInput(stage, 'hb'),
    saO2: requireStageInput(stage, 'saO2'),
    svO2: requireStageInput(stage, 'svO2'),
  };
  return combineResults(operands, ({ hb, saO2, svO2 }) => {
    const difference =
      calculateOxygenContent(saO2, hb, stage.fick.paO2) -
      calculateOxygenContent(svO2, hb, stage.fick.pvO2);
    return saO2 <= svO2 || difference <= 0 ? createErrorResult(SATURATION_MESSAGE) : difference;
  });
}

export function calculateFickOutput(patient: Patient, stage: Stage): Result {
  const operands = {
    avDifference: calculateAvDifference(stage),
    vo2: calculateVo2(patient, stage),
  };
  return combineResults(operands, ({ avDifference, vo2 }) => {
    const cardiacOutput = vo2 / (avDifference * DL_PER_L);
    const isPlausible = cardiacOutput > 0 && cardiacOutput <= MAX_CARDIAC_OUTPUT;
    return isPlausible ? cardiacOutput : createErrorResult(SATURATION_MESSAGE);
  });
}
