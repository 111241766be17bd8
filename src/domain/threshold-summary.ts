import { isKeyOf, SLOPE_KEYS } from './parameters';
import { getReading, type Reading } from './readings';
import { createStage, getStageTitle, hasPressures } from './stage';
import { type Patient, type Stage, STAGE_TYPES, type StageType, type ThresholdRule } from './types';

export interface ThresholdSummaryRow {
  stageTitle: string;
  reading: Reading;
}

/** For Exercise, the highest load that has pressures, the later on a tie; else the first stage. */
function findSummaryStage(patient: Patient, stageType: StageType): Stage | undefined {
  const stages = patient.stages.filter((stage) => stage.type === stageType);
  if (stageType !== 'exercise') return stages[0];
  const stagesByLoad = stages
    .filter(hasPressures)
    .sort((first, second) => (first.wattLoad ?? -1) - (second.wattLoad ?? -1));
  return stagesByLoad.at(-1) ?? stages.at(-1);
}

function getRuleStageTypes(patient: Patient, rule: ThresholdRule): StageType[] {
  if (rule.stageTypes.length > 0) {
    return STAGE_TYPES.filter((type) => rule.stageTypes.includes(type));
  }
  if (isKeyOf(SLOPE_KEYS, rule.parameter) || rule.parameter === 'wattLoad') return ['exercise'];
  return STAGE_TYPES.filter((type) => patient.stages.some((stage) => stage.type === type));
}

/** Returns one row per rule and stage type, each judged by that rule alone. */
export function getThresholdSummary(patient: Patient): ThresholdSummaryRow[] {
  return (patient.thresholdSet?.rules ?? []).flatMap((rule) =>
    getRuleStageTypes(patient, rule).map((stageType) => {
      const stage = findSummaryStage(patient, stageType) ?? createStage('', stageType);
      const reading = getReading(patient, stage, rule.parameter, [rule]);
      return { stageTitle: getStageTitle(stage), reading };
    }),
  );
}
