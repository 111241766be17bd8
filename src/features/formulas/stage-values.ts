import { calculateBsa, calculateRoundedBsa, convertToMetric } from '@/domain/body-size';
import { CO_METHOD_SOURCES } from '@/domain/cardiac-output';
import { VO2_ESTIMATE } from '@/domain/constants';
import { calculateAvDifference, calculateOxygenContent, calculateVo2 } from '@/domain/fick';
import { getAgeYears } from '@/domain/patient';
import { findBaselineStage } from '@/domain/slopes';
import { getStageInput } from '@/domain/stage';
import { calculateUnroundedResults } from '@/domain/stage-results';
import type { Patient, Stage } from '@/domain/types';

import type { VariableKey } from './variables';

export type StageValues = Record<VariableKey, number | null>;

/** Collects the unrounded value of every variable from the domain functions. */
export function collectStageValues(patient: Patient, stage: Stage): StageValues {
  const { weightValue, weightUnit, heightValue, heightUnit, sex } = patient;
  const { hb, saO2, svO2, paO2, pvO2 } = stage.fick;
  const { bsaFormula, heartRateKey } = CO_METHOD_SOURCES[stage.coMethod];
  const bsa = calculateBsa(patient);
  const results = calculateUnroundedResults(patient, stage);
  const restStage = findBaselineStage(patient);
  const restResults = restStage && calculateUnroundedResults(patient, restStage);
  return {
    weightLb: weightUnit === 'lb' ? weightValue : null,
    heightIn: heightUnit === 'in' ? heightValue : null,
    weight: weightValue === null ? null : convertToMetric(weightValue, weightUnit),
    height: heightValue === null ? null : convertToMetric(heightValue, heightUnit),
    squareRootBsa: bsa?.squareRoot ?? null,
    powerLawBsa: bsa?.powerLaw ?? null,
    roundedBsa: calculateRoundedBsa(patient)?.[bsaFormula] ?? null,
    age: getAgeYears(patient),
    sexTerm: sex && VO2_ESTIMATE.intercept[sex],
    rap: stage.rap,
    spap: stage.spap,
    dpap: stage.dpap,
    mpap: results.mpap.value,
    pcwp: results.pcwpUsed.value,
    vHigh: stage.vHigh,
    vLow: stage.vLow,
    tpg: results.tpg.value,
    pcwpRapGradient: results.pcwpRapGradient.value,
    hb,
    saO2,
    svO2,
    paO2: paO2 ?? 0,
    pvO2: pvO2 ?? 0,
    caO2: hb === null || saO2 === null ? null : calculateOxygenContent(saO2, hb, paO2),
    cvO2: hb === null || svO2 === null ? null : calculateOxygenContent(svO2, hb, pvO2),
    avDifference: calculateAvDifference(stage).value,
    vo2: calculateVo2(patient, stage).value,
    cardiacOutput: results.cardiacOutput.value,
    cardiacIndex: results.cardiacIndex.value,
    heartRate: getStageInput(stage, heartRateKey),
    strokeVolume: results.strokeVolume.value,
    pvr: results.pvr.value,
    restMpap: restResults?.mpap.value ?? null,
    restPcwp: restResults?.pcwpUsed.value ?? null,
    restOutput: restResults?.cardiacOutput.value ?? null,
    mpapCoSlope: results.mpapCoSlope.value,
    pcwpCoSlope: results.pcwpCoSlope.value,
  };
}
