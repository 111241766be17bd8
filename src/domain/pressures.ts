import { INPUT_PARAMETERS, type InputKey } from './parameters';
import {
  combineResults,
  createErrorResult,
  createValueResult,
  requireInput,
  type Result,
} from './result';
import { getStageInput } from './stage';
import type { Stage } from './types';

export function requireStageInput(stage: Stage, key: InputKey): Result {
  return requireInput(getStageInput(stage, key), INPUT_PARAMETERS[key].shortLabel);
}

function isAbove(first: number | null, second: number | null): boolean {
  return first !== null && second !== null && first > second;
}

/** Returns the message for PA pressures that contradict each other, or null. */
export function getPaConflict({ spap, dpap, mpapMeasured }: Stage): string | null {
  if (isAbove(dpap, spap)) return 'dPAP is above sPAP';
  if (isAbove(mpapMeasured, spap) || isAbove(dpap, mpapMeasured)) {
    return 'Measured mPAP is outside dPAP–sPAP';
  }
  return null;
}

/** Returns the message for V-wave values that contradict each other, or null. */
export function getVWaveConflict({ vHigh, vLow }: Stage): string | null {
  return isAbove(vLow, vHigh) ? 'V-low is above V-high' : null;
}

export function calculateMpap(stage: Stage): Result {
  const conflictMessage = getPaConflict(stage);
  if (conflictMessage !== null) return createErrorResult(conflictMessage);
  if (stage.mpapMeasured !== null) return createValueResult(stage.mpapMeasured);
  return combineResults(
    { spap: requireStageInput(stage, 'spap'), dpap: requireStageInput(stage, 'dpap') },
    ({ spap, dpap }) => (spap + 2 * dpap) / 3,
  );
}

export function calculatePcwpUsed(stage: Stage): Result {
  if (!stage.largeVWaves) return requireStageInput(stage, 'pcwp');
  const conflictMessage = getVWaveConflict(stage);
  if (conflictMessage !== null) return createErrorResult(conflictMessage);
  return combineResults(
    { vHigh: requireStageInput(stage, 'vHigh'), vLow: requireStageInput(stage, 'vLow') },
    ({ vHigh, vLow }) => (vHigh - vLow) / 3 + vLow,
  );
}
