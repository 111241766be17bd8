import { calculateRoundedBsa } from './body-size';
import { calculateCardiacOutput, CO_METHOD_SOURCES } from './cardiac-output';
import { ML_PER_L } from './constants';
import { requireBsa } from './fick';
import { type DerivedKey, PARAMETERS } from './parameters';
import { calculateMpap, calculatePcwpUsed, requireStageInput } from './pressures';
import { combineResults, createErrorResult, type Result } from './result';
import { roundDecimal } from './rounding';
import { calculateSlope } from './slopes';
import type { Patient, Stage } from './types';

export type StageResults = Record<DerivedKey | 'pcwpUsed', Result>;

function calculatePvr(tpg: Result, cardiacOutput: Result): Result {
  if (tpg.value !== null && roundDecimal(tpg.value, PARAMETERS.tpg.decimals) <= 0) {
    return createErrorResult('check PCWP and PA pressures');
  }
  return combineResults({ tpg, cardiacOutput }, (values) => values.tpg / values.cardiacOutput);
}

export function calculateUnroundedResults(patient: Patient, stage: Stage): StageResults {
  const { bsaFormula, heartRateKey } = CO_METHOD_SOURCES[stage.coMethod];
  const bsa = requireBsa(patient, calculateRoundedBsa(patient)?.[bsaFormula]);
  const heartRate = requireStageInput(stage, heartRateKey);
  const rap = requireStageInput(stage, 'rap');
  const mpap = calculateMpap(stage);
  const pcwp = calculatePcwpUsed(stage);
  const output = calculateCardiacOutput(patient, stage);
  const tpg = combineResults({ mpap, pcwp }, (values) => values.mpap - values.pcwp);

  return {
    mpap,
    pcwpUsed: pcwp,
    tpg,
    pcwpRapGradient: combineResults({ pcwp, rap }, (values) => values.pcwp - values.rap),
    cardiacOutput: output,
    cardiacIndex: combineResults({ output, bsa }, (values) => values.output / values.bsa),
    strokeVolume: combineResults(
      { output, heartRate },
      (values) => (ML_PER_L * values.output) / values.heartRate,
    ),
    pvr: calculatePvr(tpg, output),
    mpapCoSlope: calculateSlope(patient, stage, calculateMpap),
    pcwpCoSlope: calculateSlope(patient, stage, calculatePcwpUsed),
  };
}

/** Calculates every derived value of `stage` from unrounded values, and rounds each once. */
export function calculateStageResults(patient: Patient, stage: Stage): StageResults {
  const results = calculateUnroundedResults(patient, stage);
  for (const key of Object.keys(results) as (keyof StageResults)[]) {
    const { decimals } = PARAMETERS[key === 'pcwpUsed' ? 'pcwp' : key];
    const { value } = results[key];
    if (value !== null) results[key] = { ...results[key], value: roundDecimal(value, decimals) };
  }
  return results;
}
