import fc from 'fast-check';

import { BODY_RANGES } from '@/domain/body-size';
import { LEGS_UP_COUNTDOWN_MS } from '@/domain/legs-up-timer';
import { INPUT_KEYS, INPUT_PARAMETERS } from '@/domain/parameters';
import { MAX_ID_LENGTH, MAX_STAGE_COUNT, SCHEMA_VERSION } from '@/domain/patient';
import { DEFAULT_THRESHOLD_SETS } from '@/domain/preinstalled-sets';
import { createStage, setStageInput } from '@/domain/stage';
import { formatTimestamp, HOUR_MS } from '@/domain/time';
import { IDLE_TIMER, startTimer, stopTimer } from '@/domain/timer';
import { STAGE_TYPES } from '@/domain/types';

const createRecordArbitrary = (shape) => fc.record(shape, { noNullPrototype: true });

function createInputArbitrary({ min, max, decimals }) {
  const scale = 10 ** decimals;
  const scaledValue = fc.integer({ min: Math.round(min * scale), max: Math.round(max * scale) });
  return fc.option(scaledValue.map((value) => value / scale));
}

const textArbitrary = fc.string({ unit: 'binary', maxLength: MAX_ID_LENGTH });
const epochMsArbitrary = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const timestampArbitrary = epochMsArbitrary.map(formatTimestamp);
const stampArbitrary = fc.option(timestampArbitrary);

function createTimerArbitrary(stageType) {
  const running = epochMsArbitrary.map((startMs) => startTimer(IDLE_TIMER, startMs));
  const stopped = fc
    .tuple(running, fc.nat(HOUR_MS))
    .map(([timer, durationMs]) => stopTimer(timer, Date.parse(timer.startedAt) + durationMs));
  const paused = fc
    .tuple(running, fc.nat(LEGS_UP_COUNTDOWN_MS))
    .map(([timer, pausedRemainingMs]) => ({ ...timer, state: 'paused', pausedRemainingMs }));
  return fc.oneof(fc.constant(IDLE_TIMER), running, stageType === 'legsUp' ? paused : stopped);
}

const inputsArbitrary = createRecordArbitrary(
  Object.fromEntries(INPUT_KEYS.map((key) => [key, createInputArbitrary(INPUT_PARAMETERS[key])])),
);
const loadChangeArbitrary = createRecordArbitrary({
  changedAt: timestampArbitrary,
  wattLoad: createInputArbitrary(INPUT_PARAMETERS.wattLoad),
});

function assembleStage([{ inputs, isRestingVo2Allowed }, fields]) {
  let stage = { ...createStage(fields.uid, fields.type), ...fields };
  for (const [key, value] of Object.entries(inputs)) stage = setStageInput(stage, key, value);
  return { ...stage, fick: { ...stage.fick, isRestingVo2Allowed } };
}

const stageArbitrary = fc.constantFrom(...STAGE_TYPES).chain((type) =>
  fc
    .tuple(
      createRecordArbitrary({ inputs: inputsArbitrary, isRestingVo2Allowed: fc.boolean() }),
      createRecordArbitrary({
        uid: fc.uuid(),
        type: fc.constant(type),
        label: textArbitrary,
        largeVWaves: fc.boolean(),
        coMethod: fc.constantFrom('thermo', 'fick'),
        stamps: createRecordArbitrary({
          rap: stampArbitrary,
          pas: stampArbitrary,
          pcwp: stampArbitrary,
        }),
        timer: createTimerArbitrary(type),
        loadChanges: fc.array(loadChangeArbitrary, { maxLength: 4 }),
      }),
    )
    .map(assembleStage),
);

/** Any valid record of an open patient. */
export const patientArbitrary = fc
  .tuple(
    fc.constantFrom('kg', 'lb'),
    fc.constantFrom('cm', 'in'),
    fc.constantFrom(...DEFAULT_THRESHOLD_SETS),
  )
  .chain(([weightUnit, heightUnit, thresholdSet]) =>
    createRecordArbitrary({
      schemaVersion: fc.constant(SCHEMA_VERSION),
      id: textArbitrary.map((text) => text.trim()).filter((id) => id !== ''),
      institution: textArbitrary,
      dob: fc.option(
        fc
          .integer({ min: Date.UTC(1900, 0), max: Date.UTC(2027, 0) })
          .map((epochMs) => formatTimestamp(epochMs).slice(0, 10)),
      ),
      sex: fc.constantFrom('male', 'female', null),
      weightValue: createInputArbitrary(BODY_RANGES[weightUnit]),
      weightUnit: fc.constant(weightUnit),
      heightValue: createInputArbitrary(BODY_RANGES[heightUnit]),
      heightUnit: fc.constant(heightUnit),
      onTableAt: stampArbitrary,
      createdAt: timestampArbitrary,
      updatedAt: timestampArbitrary,
      timeZone: fc.constantFrom('UTC', 'Europe/Berlin', 'America/St_Johns', 'Asia/Tokyo'),
      thresholdSetId: fc.constant(thresholdSet.id),
      thresholdSet: fc.constant(thresholdSet),
      stages: fc.uniqueArray(stageArbitrary, {
        minLength: 1,
        maxLength: MAX_STAGE_COUNT,
        selector: (stage) => stage.uid,
      }),
    }),
  );
