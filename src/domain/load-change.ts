import { appendLoadChange } from './load-log';
import { canAddStage } from './patient';
import { createStage, formatWatts, hasMeasurements, STAGE_TYPE_LABELS } from './stage';
import { getTimestampNotBefore, IDLE_TIMER } from './timer';
import type { Patient, Stage, Timer } from './types';

export interface LoadChangeRequest {
  stageUid: string;
  wattLoad: number;
  requestedAtMs: number;
}

export function getLoadStageLabel(wattLoad: number): string {
  return `${STAGE_TYPE_LABELS.exercise} ${formatWatts(wattLoad)}`;
}

/** Returns true if a change of load must first settle which load the values belong to. */
export function hasValuesAtLoad(stage: Stage): stage is Stage & { wattLoad: number } {
  return stage.wattLoad !== null && hasMeasurements(stage);
}

/** Sets the load, logs it if the timer runs, and keeps the measurements in place. */
export function setWattLoad(stage: Stage, wattLoad: number, nowMs: number): Stage {
  if (wattLoad === stage.wattLoad) return stage;
  const isLabelledByLoad =
    stage.wattLoad !== null && stage.label === getLoadStageLabel(stage.wattLoad);
  return {
    ...stage,
    wattLoad,
    label: isLabelledByLoad ? getLoadStageLabel(wattLoad) : stage.label,
    loadChanges:
      stage.timer.state === 'running'
        ? appendLoadChange(stage.loadChanges, wattLoad, nowMs)
        : stage.loadChanges,
  };
}

/** Returns a stopped timer over the last period at the stage's load, or an idle timer. */
function createLoadPeriodTimer(stage: Stage, nowMs: number): Timer {
  const entryIndex = stage.loadChanges.findLastIndex(({ wattLoad }) => wattLoad === stage.wattLoad);
  const startedAt = stage.loadChanges[entryIndex]?.changedAt;
  if (startedAt === undefined) return IDLE_TIMER;

  const endedAt = stage.loadChanges[entryIndex + 1]?.changedAt ?? stage.timer.stoppedAt;
  const stoppedAt = getTimestampNotBefore(startedAt, endedAt ? Date.parse(endedAt) : nowMs);
  return { ...IDLE_TIMER, state: 'stopped', startedAt, stoppedAt, countdownStartedAt: startedAt };
}

function clearMeasurements(stage: Stage): Stage {
  const { uid, type, label, timer, wattLoad, loadChanges, coMethod, largeVWaves } = stage;
  const blankStage = createStage(uid, type);
  const fick = { ...blankStage.fick, hb: stage.fick.hb };
  return { ...blankStage, label, timer, wattLoad, loadChanges, coMethod, largeVWaves, fick };
}

/** Moves the measurements into a new stage before the current one, and then sets the load. */
export function splitStageAtLoad(
  patient: Patient,
  request: LoadChangeRequest,
  newStageUid: string,
): Patient {
  if (!canAddStage(patient)) return patient;
  const stages = patient.stages.flatMap((stage) => {
    if (stage.uid !== request.stageUid || stage.wattLoad === null) return [stage];
    const previousLoadStage: Stage = {
      ...stage,
      uid: newStageUid,
      label: getLoadStageLabel(stage.wattLoad),
      timer: createLoadPeriodTimer(stage, request.requestedAtMs),
      loadChanges: [],
    };
    const currentStage = clearMeasurements(stage);
    return [previousLoadStage, setWattLoad(currentStage, request.wattLoad, request.requestedAtMs)];
  });
  return { ...patient, stages };
}
