import { z } from 'zod/v3';

import { BODY_RANGES } from './body-size';
import { LEGS_UP_COUNTDOWN_MS } from './legs-up-timer';
import {
  formatDecimalLimit,
  formatRangeWithUnit,
  getRangeError,
  type NumberRange,
} from './number-input';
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
  const precisionText = range.decimals === 0 ? 'whole numbers' : formatDecimalLimit(range);
  return `must be ${formatRangeWithUnit(range)} (${precisionText})`;
}

function createInputSchema(key: InputKey): z.ZodType<number | null> {
  const range = INPUT_PARAMETERS[key];
  const isInRange = (value: number): boolean => getRangeError(value, range) === null;
  return z.number().refine(isInRange, formatRangeRequirement(range)).nullable();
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

const TIMESTAMP_MESSAGE = 'must be a time written like 2027-01-11T08:12:00Z';

const timestampSchema = z
  .string()
  .datetime({ offset: true, message: TIMESTAMP_MESSAGE })
  .refine((timestamp) => !Number.isNaN(Date.parse(timestamp)), TIMESTAMP_MESSAGE);
const stampSchema = timestampSchema.nullable();

const timerSchema = z
  .object({
    state: z.enum(['idle', 'running', 'paused', 'stopped']),
    startedAt: stampSchema,
    stoppedAt: stampSchema,
    countdownStartedAt: stampSchema,
    pausedRemainingMs: z.number().min(0).max(LEGS_UP_COUNTDOWN_MS).nullable(),
  })
  .refine(hasRequiredTimestamps, 'lacks the times that its state needs')
  .refine(isStopAfterStart, 'stops before it starts');

const stageSchema = z
  .object({
    uid: z.string().min(1),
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
    mpapMeasured: createInputSchema('mpapMeasured').default(null),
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
      vo2Measured: createInputSchema('vo2Measured').default(null),
      isRestingVo2Allowed: z.boolean().default(false),
    }),
    timer: timerSchema,
    wattLoad: createInputSchema('wattLoad'),
    loadChanges: z
      .array(z.object({ changedAt: timestampSchema, wattLoad: createInputSchema('wattLoad') }))
      .default([]),
  })
  .refine((stage) => stage.type === 'legsUp' || stage.timer.state !== 'paused', {
    path: ['timer'],
    message: 'can be paused only in a Legs Up stage',
  });

const stagesSchema = z
  .array(stageSchema)
  .min(1, 'is empty')
  .max(MAX_STAGE_COUNT, `has more than ${MAX_STAGE_COUNT} stages`)
  .refine(
    (stages) => new Set(stages.map((stage) => stage.uid)).size === stages.length,
    'has two stages with the same uid',
  );

const idSchema = z
  .string()
  .trim()
  .refine((id) => getPatientIdError(id) === null, `must have 1–${MAX_ID_LENGTH} characters`);

const birthDateSchema = z
  .string()
  .date('must be a real date, written like 1954-03-15')
  .refine((date) => date >= MIN_BIRTH_DATE, 'is before 1900');

/** Record format version 1. Unknown keys and `bsa` are dropped. */
export const patientFileSchema = z
  .object({
    schemaVersion: z.literal(SCHEMA_VERSION),
    id: idSchema,
    institution: z.string(),
    dob: birthDateSchema.nullable(),
    sex: z.enum(['male', 'female']).nullable(),
    weightValue: z.number().nullable(),
    weightUnit: z.enum(['kg', 'lb']),
    heightValue: z.number().nullable(),
    heightUnit: z.enum(['cm', 'in']),
    onTableAt: stampSchema,
    createdAt: timestampSchema.optional(),
    updatedAt: timestampSchema,
    timeZone: z.string().refine(isTimeZoneValid, 'is not a known time zone').optional(),
    thresholdSetId: z.string(),
    thresholdSet: thresholdSetSchema.nullable().default(null),
    stages: stagesSchema,
  })
  .superRefine((file, context) => {
    const bodySizeFields = [
      { key: 'weightValue', value: file.weightValue, range: BODY_RANGES[file.weightUnit] },
      { key: 'heightValue', value: file.heightValue, range: BODY_RANGES[file.heightUnit] },
    ];
    for (const { key, value, range } of bodySizeFields) {
      if (value !== null && getRangeError(value, range) !== null) {
        context.addIssue({ code: 'custom', path: [key], message: formatRangeRequirement(range) });
      }
    }
  });
