import { createPatient, EMPTY_BASIC_DATA } from '@/domain/patient';
import type { InputKey } from '@/domain/parameters';
import { DEFAULT_THRESHOLD_SET } from '@/domain/preinstalled-sets';
import { createStage, setStageInput } from '@/domain/stage';
import { formatTimestamp, getDeviceTimeZone, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { IDLE_TIMER } from '@/domain/timer';
import type { BasicData, Patient, Stage, StageType, Timer } from '@/domain/types';

/* Every value here is invented. */

type StageInputs = Partial<Record<InputKey, number>>;

const REST_INPUTS = { sbp: 138, dbp: 76, hr: 68, spo2: 97, rap: 9, spap: 36, dpap: 15, pcwp: 14 };
const LEGS_UP_INPUTS = {
  sbp: 142,
  dbp: 78,
  hr: 71,
  spo2: 97,
  rap: 11,
  spap: 42,
  dpap: 18,
  pcwp: 19,
};
const LOW_LOAD_INPUTS = { wattLoad: 20, rap: 15, spap: 54, dpap: 24, pcwp: 24, coThermo: 6.4 };
const PEAK_VITALS = { sbp: 172, dbp: 88, hr: 108, spo2: 95 };
const PEAK_INPUTS = {
  wattLoad: 40,
  rap: 17,
  spap: 66,
  dpap: 30,
  vHigh: 39,
  vLow: 21,
  coThermo: 7.6,
};

function createFilledStage(uid: string, type: StageType, inputs: StageInputs): Stage {
  let stage = createStage(uid, type);
  for (const [key, value] of Object.entries(inputs)) {
    stage = setStageInput(stage, key as InputKey, value);
  }
  return stage;
}

function createStamps(startMs: number): Stage['stamps'] {
  return {
    rap: formatTimestamp(startMs + 20 * SECOND_MS),
    pas: formatTimestamp(startMs + 65 * SECOND_MS),
    pcwp: formatTimestamp(startMs + 95 * SECOND_MS),
  };
}

function createStoppedTimer(startMs: number, durationMs: number): Timer {
  const startedAt = formatTimestamp(startMs);
  const stoppedAt = formatTimestamp(startMs + durationMs);
  return { ...IDLE_TIMER, state: 'stopped', startedAt, stoppedAt, countdownStartedAt: startedAt };
}

function createBasePatient(basicData: Partial<BasicData>, endMs: number): Patient {
  const onTableMs = endMs - 42 * MINUTE_MS;
  const patient = createPatient(
    {
      ...EMPTY_BASIC_DATA,
      institution: 'Site 04',
      onTableAt: formatTimestamp(onTableMs),
      ...basicData,
    },
    {
      nowMs: onTableMs,
      timeZone: getDeviceTimeZone(),
      thresholdSet: DEFAULT_THRESHOLD_SET,
      createUid: () => '',
    },
  );
  return { ...patient, updatedAt: formatTimestamp(endMs) };
}

/** A thermodilution case with two loads, whose exercise ended at `endMs`. */
export function createExerciseSample(id: string, endMs: number): Patient {
  const exerciseMs = endMs - 250 * SECOND_MS;
  const peakMs = exerciseMs + 2 * MINUTE_MS;
  const basicData = {
    id,
    dob: '1954-03-15',
    sex: 'female',
    weightValue: 84,
    heightValue: 164,
  } as const;
  const stages: Stage[] = [
    {
      ...createFilledStage(`${id}-rest`, 'rest', { ...REST_INPUTS, coThermo: 4.8 }),
      stamps: createStamps(exerciseMs - 19 * MINUTE_MS),
    },
    {
      ...createFilledStage(`${id}-legs-up`, 'legsUp', LEGS_UP_INPUTS),
      stamps: createStamps(exerciseMs - 9 * MINUTE_MS),
    },
    {
      ...createFilledStage(`${id}-low-load`, 'exercise', LOW_LOAD_INPUTS),
      label: 'Exercise 20 W',
      timer: createStoppedTimer(exerciseMs, peakMs - exerciseMs),
    },
    {
      ...createFilledStage(`${id}-peak`, 'exercise', { ...PEAK_VITALS, ...PEAK_INPUTS }),
      largeVWaves: true,
      stamps: createStamps(peakMs),
      timer: createStoppedTimer(exerciseMs, endMs - exerciseMs),
      loadChanges: [
        { changedAt: formatTimestamp(exerciseMs), wattLoad: 20 },
        { changedAt: formatTimestamp(peakMs), wattLoad: 40 },
      ],
    },
  ];
  return { ...createBasePatient(basicData, endMs), stages };
}

/** A case in pounds and inches, with a Fick output at rest and no exercise data. */
export function createFickSample(id: string, endMs: number): Patient {
  const fickInputs = { hb: 13.4, saO2: 96, svO2: 64, paO2: 88, pvO2: 36, hrFick: 70 };
  const bodySize = {
    weightValue: 198,
    weightUnit: 'lb',
    heightValue: 70,
    heightUnit: 'in',
  } as const;
  const stages: Stage[] = [
    {
      ...createFilledStage(`${id}-rest`, 'rest', { ...REST_INPUTS, rap: 16, ...fickInputs }),
      coMethod: 'fick',
    },
    createStage(`${id}-legs-up`, 'legsUp'),
    createStage(`${id}-exercise`, 'exercise'),
  ];
  return {
    ...createBasePatient({ id, dob: '1948-11-02', sex: 'male', ...bodySize }, endMs),
    stages,
  };
}
