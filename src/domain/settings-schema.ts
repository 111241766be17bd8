import * as z from 'zod/mini';

import { MAX_CLOCK_OFFSET_MS } from './clock-offset';
import { READING_KEYS } from './parameters';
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
    parameter: z.enum(READING_KEYS),
    kind: z.enum(RULE_KINDS),
    min: z.nullable(z.number()),
    max: z.nullable(z.number()),
    stageTypes: z.array(z.enum(STAGE_TYPES)),
  })
  .check(z.refine((rule) => getRuleError(rule) === null, 'is not a complete rule'));

export const thresholdSetSchema: z.ZodMiniType<ThresholdSet> = z.object({
  id: z.string().check(z.minLength(1)),
  name: z.string().check(z.minLength(1)),
  studyParams: z.string(),
  rules: z.array(ruleSchema),
});

export const thresholdSetsSchema = z.array(thresholdSetSchema).check(
  z.minLength(1),
  z.refine((sets) => new Set(sets.map(({ id }) => id)).size === sets.length, 'has a duplicate id'),
);

export const settingsSchema: z.ZodMiniType<Settings> = z.object({
  clockOffsetMs: z.number().check(z.gte(-MAX_CLOCK_OFFSET_MS), z.lte(MAX_CLOCK_OFFSET_MS)),
  disclaimerAccepted: z.boolean(),
  activeThresholdSetId: z.string(),
});

export const openFileNameSchema = z.nullable(z.string());
