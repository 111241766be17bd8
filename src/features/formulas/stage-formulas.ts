import { usesVo2Estimate } from '@/domain/fick';
import type { DerivedKey } from '@/domain/parameters';
import type { Patient, Stage } from '@/domain/types';

import { BODY_FORMULAS } from './body-formulas';
import { FICK_FORMULAS } from './fick-formulas';
import { FLOW_FORMULAS, SLOPE_FORMULAS } from './flow-formulas';
import { type Formula, getOperandKeys } from './formula';
import { PRESSURE_FORMULAS } from './pressure-formulas';
import type { VariableKey } from './variables';

export type ExplainedKey = DerivedKey | 'pcwp';

type StageFormulas = Record<ExplainedKey, Formula> & Partial<Record<VariableKey, Formula>>;

/** Returns the formula that gives each calculated variable, as the inputs of `stage` select it. */
export function selectStageFormulas(patient: Patient, stage: Stage): StageFormulas {
  const isFick = stage.coMethod === 'fick';
  const isVo2Estimated = usesVo2Estimate(stage);
  return {
    weight: patient.weightUnit === 'lb' ? BODY_FORMULAS.weight : undefined,
    height: patient.heightUnit === 'in' ? BODY_FORMULAS.height : undefined,
    powerLawBsa: BODY_FORMULAS.powerLawBsa,
    roundedBsa: isFick ? BODY_FORMULAS.powerLawBsa : BODY_FORMULAS.squareRootBsa,
    mpap: stage.mpapMeasured === null ? PRESSURE_FORMULAS.mpap : PRESSURE_FORMULAS.measuredMpap,
    pcwp: stage.largeVWaves ? PRESSURE_FORMULAS.vWavePcwp : PRESSURE_FORMULAS.directPcwp,
    tpg: PRESSURE_FORMULAS.tpg,
    pcwpRapGradient: PRESSURE_FORMULAS.pcwpRapGradient,
    caO2: FICK_FORMULAS.arterialContent,
    cvO2: FICK_FORMULAS.venousContent,
    avDifference: FICK_FORMULAS.avDifference,
    vo2: isVo2Estimated ? FICK_FORMULAS.estimatedVo2 : FICK_FORMULAS.measuredVo2,
    cardiacOutput: isFick ? FICK_FORMULAS.fickOutput : FLOW_FORMULAS.thermoOutput,
    cardiacIndex: FLOW_FORMULAS.cardiacIndex,
    strokeVolume: FLOW_FORMULAS.strokeVolume,
    pvr: FLOW_FORMULAS.pvr,
    ...SLOPE_FORMULAS,
  };
}

/** Returns the formulas on which `formula` depends, each once and after its own dependencies. */
export function getDependencies(formula: Formula, stageFormulas: StageFormulas): Formula[] {
  const dependencies = getOperandKeys(formula).flatMap((key) => {
    const operandFormula = stageFormulas[key];
    return operandFormula
      ? [...getDependencies(operandFormula, stageFormulas), operandFormula]
      : [];
  });
  return [...new Set(dependencies)];
}
