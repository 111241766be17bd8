import * as z from 'zod/mini';

import { BODY_RANGES } from './body-size';
import { LEGS_UP_COUNTDOWN_MS } from './legs-up-timer';
import { formatRangeWithUnit, getRangeError, type NumberRange } from './number-input';
import { INPUT_PARAMETERS, type InputKey } from './parameters';
import {
  getPatientIdError,
  MAX_ID_LENGTH,
  MAX_STAGE_COUNT,
  MIN_BIRTH_DATE,
  SCHEMA_VERSION,
} from './patient';
import { thresholdSetSchema } from './settings-schema';
import { isTimeZoneValid } from './time';
import { STAGE_TYPES, type Timer } from './types';

/* Each message completes a sentence whose subject is the name of the field. */

function formatRangeRequirement(range: NumberRange): string {
  const precisionText = range.decimals === 0 ? 'whole numbers' : `up to ${range.decimals} decimals`;
  return `must be ${formatRangeWithUnit(range)} (${precisionText})`;
}

function createInputSchema(key: InputKey): z.ZodMiniType<number | null> {
  const range = INPUT_PARAMETERS[key];
  const isInRange = (value: number): boolean => getRangeError(value, range) === null;
  return z.nullable(z.number().check(z.refine(isInRange, formatRangeRequirement(range))));
}

function hasRequiredTimestamps(timer: Timer): boolean {
  switch (timer.state) {
    case 'idle':
      return true;
    case 'running':
      return timer.startedAt !== null && timer.countdownStartedAt !== null;
    case 'paused':
      return timer.startedAt !== null && timer.pausedRemainingMs !== null;
    case 'stopped':
      return timer.startedAt !== null && timer.stoppedAt !== null;
  }
}

function isStopAfterStart({ startedAt, stoppedAt }: Timer): boolean {
  return startedAt === null || stoppedAt === null || Date.parse(stoppedAt) >= Date.parse(startedAt);
}

const timestampSchema = z.iso.datetime({
  offset: true,
  error: 'must be a time written like 2027-01-11T08:12:00Z',
});
const stampSchema = z.nullable(timestampSchema);

const timerSchema = z
  .object({
    state: z.enum(['idle', 'running', 'paused', 'stopped']),
    startedAt: stampSchema,
    stoppedAt: stampSchema,
    countdownStartedAt: stampSchema,
    pausedRemainingMs: z.nullable(z.number().check(z.gte(0), z.lte(LEGS_UP_COUNTDOWN_MS))),
  })
  .check(
    z.refine(hasRequiredTimestamps, 'lacks the times that its state needs'),
    z.refine(isStopAfterStart, 'stops before it starts'),
  );

const stageSchema = z
  .object({
    uid: z.string().check(z.minLength(1)),
    type: z.enum(STAGE_TYPES),
    label: z.string(),
    vitals: z.object({
      sbp: createInputSchema('sbp'),
      dbp: createInputSchema('dbp'),
      hr: createInputSchema('hr'),
      spo2: createInputSchema('spo2'),
    }),
    rap: createInputSchema('rap'),
    spap: createInputSchema('spap'),
    dpap: createInputSchema('dpap'),
    mpapMeasured: z._default(createInputSchema('mpapMeasured'), null),
    pcwp: createInputSchema('pcwp'),
    vHigh: createInputSchema('vHigh'),
    vLow: createInputSchema('vLow'),
    largeVWaves: z.boolean(),
    stamps: z.object({ rap: stampSchema, pas: stampSchema, pcwp: stampSchema }),
    coMethod: z.enum(['thermo', 'fick']),
    coThermo: createInputSchema('coThermo'),
    fick: z.object({
      hb: createInputSchema('hb'),
      saO2: createInputSchema('saO2'),
      svO2: createInputSchema('svO2'),
      paO2: createInputSchema('paO2'),
      pvO2: createInputSchema('pvO2'),
      hrFick: createInputSchema('hrFick'),
      vo2Measured: z._default(createInputSchema('vo2Measured'), null),
      isRestingVo2Allowed: z._default(z.boolean(), false),
    }),
    timer: timerSchema,
    wattLoad: createInputSchema('wattLoad'),
    loadChanges: z._default(
      z.array(z.object({ changedAt: timestampSchema, wattLoad: createInputSchema('wattLoad') })),
      [],
    ),
  })
  .check(
    z.refine((stage) => stage.type === 'legsUp' || stage.timer.state !== 'paused', {
      path: ['timer'],
      error: 'can be paused only in a Legs Up stage',
    }),
  );

const stagesSchema = z.array(stageSchema).check(
  z.minLength(1, 'is empty'),
  z.maxLength(MAX_STAGE_COUNT, `has more than ${MAX_STAGE_COUNT} stages`),
  z.refine(
    (stages) => new Set(stages.map((stage) => stage.uid)).size === stages.length,
    'has two stages with the same uid',
  ),
);

const idSchema = z.string().check(
  z.trim(),
  z.refine((id) => getPatientIdError(id) === null, `must have 1–${MAX_ID_LENGTH} characters`),
);

const birthDateSchema = z.iso
  .date('must be a real date, written like 1954-03-15')
  .check(z.refine((date) => date >= MIN_BIRTH_DATE, 'is before 1900'));

/** Record format version 1. Unknown keys and `bsa` are dropped. */
export const patientFileSchema = z
  .object({
    schemaVersion: z.literal(SCHEMA_VERSION),
    id: idSchema,
    institution: z.string(),
    dob: z.nullable(birthDateSchema),
    sex: z.nullable(z.enum(['male', 'female'])),
    weightValue: z.nullable(z.number()),
    weightUnit: z.enum(['kg', 'lb']),
    heightValue: z.nullable(z.number()),
    heightUnit: z.enum(['cm', 'in']),
    onTableAt: stampSchema,
    createdAt: z.optional(timestampSchema),
    updatedAt: timestampSchema,
    timeZone: z.optional(z.string().check(z.refine(isTimeZoneValid, 'is not a known time zone'))),
    thresholdSetId: z.string(),
    thresholdSet: z._default(z.nullable(thresholdSetSchema), null),
    stages: stagesSchema,
  })
  .check(
    z.superRefine((file, context) => {
      const bodySizeFields = [
        { key: 'weightValue', value: file.weightValue, range: BODY_RANGES[file.weightUnit] },
        { key: 'heightValue', value: file.heightValue, range: BODY_RANGES[file.heightUnit] },
      ];
      for (const { key, value, range } of bodySizeFields) {
        if (value !== null && getRangeError(value, range) !== null) {
          context.addIssue({ code: 'custom', path: [key], message: formatRangeRequirement(range) });
        }
      }
    }),
  );
