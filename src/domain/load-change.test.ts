import { buildPatient, buildStage, START_MS } from '@test/support/builders';

import { startExercise } from './exercise-timer';
import { hasValuesAtLoad, setWattLoad, splitStageAtLoad } from './load-change';
import { MAX_STAGE_COUNT } from './patient';
import { parsePatientRecord, serializePatientRecord } from './patient-record';
import { createStage, setStageInput } from './stage';
import { formatTimestamp } from './time';
import { getDurationSeconds, IDLE_TIMER, stopTimer } from './timer';

const SETTINGS = { coMethod: 'fick', largeVWaves: true };
const IDLE_STAGE = buildStage(
  'exercise',
  { wattLoad: 20, hr: 96, rap: 15, vHigh: 30, vLow: 18, hb: 14, saO2: 96, vo2Measured: 600 },
  { ...SETTINGS, stamps: { rap: formatTimestamp(START_MS + 100_000), pas: null, pcwp: null } },
);
const RUNNING_STAGE = startExercise(IDLE_STAGE, START_MS);

/** Splits `stage` for 40 W, and returns all stages of the patient. */
function splitStage(stage, { elapsedMs = 120_000, laterStages = [] } = {}) {
  const request = { stageUid: stage.uid, wattLoad: 40, requestedAtMs: START_MS + elapsedMs };
  return splitStageAtLoad(buildPatient({ stages: [stage, ...laterStages] }), request, 'new').stages;
}

it.each([
  [{ wattLoad: 20, rap: 15 }, true],
  [{ wattLoad: 0, rap: 15 }, true],
  [{ wattLoad: 20, hb: 14 }, false],
  [{ rap: 15 }, false],
])('hasValuesAtLoad with %j is %p', (inputs, expected) => {
  expect(hasValuesAtLoad(buildStage('exercise', inputs))).toBe(expected);
});

describe('setWattLoad', () => {
  it('keeps the measurements, and logs nothing before Start', () => {
    expect(setWattLoad(IDLE_STAGE, 40, START_MS)).toEqual({ ...IDLE_STAGE, wattLoad: 40 });
  });

  it('ignores the current load', () => {
    expect(setWattLoad(RUNNING_STAGE, 20, START_MS + 60_000)).toBe(RUNNING_STAGE);
  });

  it.each([
    ['Exercise 20 W', 'Exercise 40 W'],
    ['Peak', 'Peak'],
  ])('turns the label %p into %p', (label, expected) => {
    expect(setWattLoad({ ...IDLE_STAGE, label }, 40, START_MS).label).toBe(expected);
  });
});

describe('splitStageAtLoad', () => {
  it('moves the measurements and stamps into a new stage before the current one', () => {
    const [previousStage] = splitStage(IDLE_STAGE);
    expect(previousStage).toEqual({ ...IDLE_STAGE, uid: 'new', label: 'Exercise 20 W' });
  });

  it('leaves the current stage only its timer, log, Hb, CO method and V-wave switch', () => {
    expect(splitStage(RUNNING_STAGE)[1]).toEqual({
      ...setStageInput(createStage(RUNNING_STAGE.uid, 'exercise'), 'hb', 14),
      ...SETTINGS,
      timer: RUNNING_STAGE.timer,
      wattLoad: 40,
      loadChanges: [
        { changedAt: formatTimestamp(START_MS), wattLoad: 20 },
        { changedAt: formatTimestamp(START_MS + 120_000), wattLoad: 40 },
      ],
    });
  });

  it('gives the new stage a stopped timer over the period at its load', () => {
    const stage = setWattLoad(
      startExercise({ ...IDLE_STAGE, wattLoad: 0 }, START_MS),
      20,
      START_MS + 30_000,
    );
    expect(splitStage(stage)[0].timer).toMatchObject({
      state: 'stopped',
      startedAt: formatTimestamp(START_MS + 30_000),
      stoppedAt: formatTimestamp(START_MS + 120_000),
    });
  });

  it('ends that period at Stop', () => {
    const stage = { ...RUNNING_STAGE, timer: stopTimer(RUNNING_STAGE.timer, START_MS + 100_000) };
    expect(getDurationSeconds(splitStage(stage)[0].timer)).toBe(100);
  });

  it('gives the new stage no timer if the log lacks its load', () => {
    expect(splitStage({ ...RUNNING_STAGE, wattLoad: 25 })[0].timer).toEqual(IDLE_TIMER);
  });

  it('produces a record that can be loaded, even after the clock has moved back', () => {
    const patient = buildPatient({ stages: splitStage(RUNNING_STAGE, { elapsedMs: -60_000 }) });
    expect(parsePatientRecord(serializePatientRecord(patient))).toEqual({ ok: true, patient });
  });

  it('changes nothing at the stage limit', () => {
    const laterStages = Array.from({ length: MAX_STAGE_COUNT - 1 }, () => buildStage('other'));
    expect(splitStage(RUNNING_STAGE, { laterStages })).toEqual([RUNNING_STAGE, ...laterStages]);
  });
});
