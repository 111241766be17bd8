import { z } from 'zod/v3';

import { MAX_CLOCK_OFFSET_MS } from './clock-offset';
import { READING_KEYS, type ReadingKey } from './parameters';
import { DEFAULT_THRESHOLD_SET } from './preinstalled-sets';
import { getRuleError } from './threshold-rules';
import { RULE_KINDS, type Settings, STAGE_TYPES, type ThresholdSet } from './types';

export const DEFAULT_SETTINGS: Settings = {
  clockOffsetMs: 0,
  disclaimerAccepted: false,
  activeThresholdSetId: DEFAULT_THRESHOLD_SET.id,
};

const ruleSchema = z
  .object({
    parameter: z.enum(READING_KEYS as [ReadingKey, ...ReadingKey[]]),
    kind: z.enum(RULE_KINDS),
    min: z.number().finite().nullable(),
    max: z.number().finite().nullable(),
    stageTypes: z.array(z.enum(STAGE_TYPES)),
  })
  .refine((rule) => getRuleError(rule) === null, 'is not a complete rule');

export const thresholdSetSchema: z.ZodType<ThresholdSet> = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  studyParams: z.string(),
  rules: z.array(ruleSchema),
});

export const thresholdSetsSchema = z
  .array(thresholdSetSchema)
  .min(1)
  .refine((sets) => new Set(sets.map(({ id }) => id)).size === sets.length, 'has a duplicate id');

export const settingsSchema: z.ZodType<Settings> = z.object({
  clockOffsetMs: z.number().min(-MAX_CLOCK_OFFSET_MS).max(MAX_CLOCK_OFFSET_MS),
  disclaimerAccepted: z.boolean(),
  activeThresholdSetId: z.string(),
});

export const openFileNameSchema = z.string().nullable();
