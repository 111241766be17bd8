import type { z } from 'zod/v3';

import { calculateRoundedBsa } from './body-size';
import { INPUT_KEYS, INPUT_PARAMETERS } from './parameters';
import { SCHEMA_VERSION } from './patient';
import { patientFileSchema } from './patient-schema';
import { getDeviceTimeZone } from './time';
import type { Patient } from './types';

export type ParseResult = { ok: true; patient: Patient } | { ok: false; errorMessage: string };

export const MAX_RECORD_BYTES = 1024 * 1024;
export const UNREADABLE_FILE_TITLE = 'File could not be read';
export const OVERSIZED_FILE_MESSAGE = 'The file is larger than 1 MB.';
const NOT_A_RECORD_MESSAGE = 'The file is not a patient record.';

const FIELD_NAMES: Record<string, string> = {
  ...Object.fromEntries(INPUT_KEYS.map((key) => [key, INPUT_PARAMETERS[key].label])),
  id: 'The patient ID',
  institution: 'The institution',
  dob: 'The date of birth',
  sex: 'The sex',
  weightValue: 'The weight',
  weightUnit: 'The weight unit',
  heightValue: 'The height',
  heightUnit: 'The height unit',
  onTableAt: 'The on-table time',
  timeZone: 'The time zone',
  stages: 'The stage list',
  label: 'The name',
  coMethod: 'The CO method',
  timer: 'The timer',
};

function createFailure(errorMessage: string): ParseResult {
  return { ok: false, errorMessage };
}

/** Formats as "PCWP in stage 2 must be 0–150 mmHg (whole numbers)." */
function formatIssue({ path, message }: z.ZodIssue): string {
  const [rootKey, stageIndex, ...stagePath] = path;
  if (rootKey === 'thresholdSet') return 'The threshold set in the file is not valid.';
  const isInStage = rootKey === 'stages' && typeof stageIndex === 'number';
  if (isInStage && stagePath.length === 0) return `Stage ${stageIndex + 1} ${message}.`;

  const fieldPath = isInStage ? stagePath : path;
  const knownName = fieldPath[0] === 'stamps' ? undefined : FIELD_NAMES[String(fieldPath.at(-1))];
  const fieldName = knownName ?? `The field “${fieldPath.join('.')}”`;
  return `${fieldName}${isInStage ? ` in stage ${stageIndex + 1}` : ''} ${message}.`;
}

function getDefaultIssueMessage(issue: z.ZodIssueOptionalMessage, value: unknown): string {
  if (value === undefined) return 'is missing';
  if (issue.code === 'invalid_enum_value') return `must be ${issue.options.join(' or ')}`;
  if (issue.code === 'invalid_literal') return `must be ${issue.expected}`;
  return issue.code === 'invalid_type' ? 'has the wrong type of value' : 'has an invalid value';
}

function parseJsonValue(value: unknown): ParseResult {
  if (typeof value !== 'object' || value === null || !('schemaVersion' in value)) {
    return createFailure(NOT_A_RECORD_MESSAGE);
  }
  if (typeof value.schemaVersion === 'number' && value.schemaVersion > SCHEMA_VERSION) {
    return createFailure('The file is from a newer version of Wedgeline. Update the app.');
  }
  const result = patientFileSchema.safeParse(value, {
    errorMap: (issue, { data }) => ({ message: getDefaultIssueMessage(issue, data) }),
  });
  if (!result.success) {
    const [firstMessage = NOT_A_RECORD_MESSAGE] = result.error.issues.map(formatIssue);
    return createFailure(firstMessage);
  }

  const file = result.data;
  const createdAt = file.createdAt ?? file.updatedAt;
  const timeZone = file.timeZone ?? getDeviceTimeZone();
  return { ok: true, patient: { ...file, createdAt, timeZone } };
}

/** Validates the text of a patient file. `errorMessage` gives the cause in the user's words. */
export function parsePatientRecord(text: string): ParseResult {
  if (text.length > MAX_RECORD_BYTES) return createFailure(OVERSIZED_FILE_MESSAGE);
  // `trim` also removes a byte order mark.
  const jsonText = text.trim();
  if (jsonText === '') return createFailure('The file is empty.');
  let value: unknown;
  try {
    value = JSON.parse(jsonText);
  } catch {
    return createFailure('The file is incomplete, or is not a JSON file.');
  }
  return parseJsonValue(value);
}

/** `bsa` is written for readers of a shared file, and is ignored on read. */
export function serializePatientRecord(patient: Patient): string {
  const { thresholdSet, stages, ...patientFields } = patient;
  const file = { ...patientFields, bsa: calculateRoundedBsa(patient), thresholdSet, stages };
  return `${JSON.stringify(file, null, 2)}\n`;
}
