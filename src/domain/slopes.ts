import { calculateCardiacOutput } from './cardiac-output';
import { MIN_SLOPE_CO_RISE } from './constants';
import { getVo2Source } from './fick';
import { combineResults, createErrorResult, type Result } from './result';
import { roundDecimal } from './rounding';
import type { Patient, Stage } from './types';

/** Slopes rise from the first Rest stage. */
export function findBaselineStage(patient: Patient): Stage | undefined {
  return patient.stages.find((stage) => stage.type === 'rest');
}

function getSourceMismatch(restStage: Stage, exerciseStage: Stage): string | null {
  if (restStage.coMethod !== exerciseStage.coMethod) return 'CO method differs from Rest';
  if (getVo2Source(exerciseStage) === 'restingEstimate') {
    return 'No slope from a resting VO₂ estimate';
  }
  if (getVo2Source(restStage) !== getVo2Source(exerciseStage)) {
    return 'VO₂ source differs from Rest';
  }
  if ((restStage.mpapMeasured === null) !== (exerciseStage.mpapMeasured === null)) {
    return 'mPAP source differs from Rest';
  }
  return null;
}

/** Qualifies the causes in `result`, so that they are not read as those of the Exercise stage. */
function attributeToRest(result: Result): Result {
  return {
    value: result.value,
    missingInputs: result.missingInputs.map((inputName) => `Rest ${inputName}`),
    errorMessage: result.errorMessage && `Rest: ${result.errorMessage}`,
  };
}

/** Returns the rise of a pressure per rise of CO from Rest to `stage`, in mmHg/L/min. */
export function calculateSlope(
  patient: Patient,
  stage: Stage,
  calculatePressure: (stage: Stage) => Result,
): Result {
  if (stage.type !== 'exercise') return createErrorResult('Exercise stages only');
  const restStage = findBaselineStage(patient);
  if (restStage === undefined) return createErrorResult('Needs a Rest stage');

  const operands = {
    pressure: calculatePressure(stage),
    output: calculateCardiacOutput(patient, stage),
    restPressure: attributeToRest(calculatePressure(restStage)),
    restOutput: attributeToRest(calculateCardiacOutput(patient, restStage)),
  };
  return combineResults(operands, ({ pressure, output, restPressure, restOutput }) => {
    const mismatchMessage = getSourceMismatch(restStage, stage);
    if (mismatchMessage !== null) return createErrorResult(mismatchMessage);
    // Nine decimals remove the binary error of a subtraction such as 4.1 − 3.6.
    const outputRise = roundDecimal(output - restOutput, 9);
    return outputRise < MIN_SLOPE_CO_RISE
      ? createErrorResult(`CO must rise by at least ${MIN_SLOPE_CO_RISE} L/min`)
      : (pressure - restPressure) / outputRise;
  });
}
