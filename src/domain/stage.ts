import { FICK_KEYS, INPUT_KEYS, type InputKey, isKeyOf, VITAL_KEYS } from './parameters';
import { IDLE_TIMER } from './timer';
import type { Stage, StageType } from './types';

export const MAX_STAGE_LABEL_LENGTH = 40;

export const STAGE_TYPE_LABELS: Record<StageType, string> = {
  rest: 'Rest',
  legsUp: 'Legs Up',
  exercise: 'Exercise',
  other: 'Other',
};

/** The inputs that belong to the load at which they were taken. Hb holds for the whole case. */
const MEASUREMENT_KEYS = INPUT_KEYS.filter((key) => key !== 'hb' && key !== 'wattLoad');

const WATTS_PATTERN = /(\d+) ?W\b/;

export function createStage(uid: string, type: StageType): Stage {
  return {
    uid,
    type,
    label: STAGE_TYPE_LABELS[type],
    vitals: { sbp: null, dbp: null, hr: null, spo2: null },
    rap: null,
    spap: null,
    dpap: null,
    mpapMeasured: null,
    pcwp: null,
    vHigh: null,
    vLow: null,
    largeVWaves: false,
    stamps: { rap: null, pas: null, pcwp: null },
    coMethod: 'thermo',
    coThermo: null,
    fick: {
      hb: null,
      saO2: null,
      svO2: null,
      paO2: null,
      pvO2: null,
      hrFick: null,
      vo2Measured: null,
      isRestingVo2Allowed: false,
    },
    timer: IDLE_TIMER,
    wattLoad: null,
    loadChanges: [],
  };
}

export function getStageInput(stage: Stage, key: InputKey): number | null {
  if (isKeyOf(VITAL_KEYS, key)) return stage.vitals[key];
  if (isKeyOf(FICK_KEYS, key)) return stage.fick[key];
  return stage[key];
}

export function setStageInput(stage: Stage, key: InputKey, value: number | null): Stage {
  if (getStageInput(stage, key) === value) return stage;
  if (isKeyOf(VITAL_KEYS, key)) return { ...stage, vitals: { ...stage.vitals, [key]: value } };
  if (isKeyOf(FICK_KEYS, key)) return { ...stage, fick: { ...stage.fick, [key]: value } };
  return { ...stage, [key]: value };
}

/** Returns true if `stage` has a stamp, or a value other than Hb and the load. */
export function hasMeasurements(stage: Stage): boolean {
  return (
    MEASUREMENT_KEYS.some((key) => getStageInput(stage, key) !== null) ||
    Object.values(stage.stamps).some((stamp) => stamp !== null)
  );
}

/** Returns true if `stage` has a catheter pressure that its calculation uses. */
export function hasPressures(stage: Stage): boolean {
  const wedgeValues = stage.largeVWaves ? [stage.vHigh, stage.vLow] : [stage.pcwp];
  const values = [stage.rap, stage.spap, stage.dpap, stage.mpapMeasured, ...wedgeValues];
  return values.some((value) => value !== null);
}

/** Returns true if anything was entered or timed in `stage`. */
export function hasStageData(stage: Stage): boolean {
  return (
    hasMeasurements(stage) ||
    stage.fick.hb !== null ||
    stage.wattLoad !== null ||
    stage.timer.state !== 'idle'
  );
}

export function formatWatts(wattLoad: number): string {
  return `${wattLoad} W`;
}

/** Returns the label, followed by the load unless the label states it: "Exercise 40 W". */
export function getStageTitle({ type, label, wattLoad }: Stage): string {
  if (type !== 'exercise' || wattLoad === null) return label;
  const labelledLoad = Number(WATTS_PATTERN.exec(label)?.[1]);
  return labelledLoad === wattLoad ? label : `${label} ${formatWatts(wattLoad)}`;
}
