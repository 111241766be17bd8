import { createStage, STAGE_TYPE_LABELS } from './stage';
import { formatTimestamp, getCalendarDate, getCompletedYears, HOUR_MS } from './time';
import type {
  BasicData,
  CalendarDate,
  Patient,
  Sex,
  Stage,
  StageType,
  ThresholdSet,
} from './types';

export const SCHEMA_VERSION = 1;
export const MAX_STAGE_COUNT = 30;
export const MAX_ID_LENGTH = 64;
export const MAX_INSTITUTION_LENGTH = 120;
export const MIN_BIRTH_DATE = '1900-01-01';
export const STAGE_LIMIT_MESSAGE = `A case holds at most ${MAX_STAGE_COUNT} stages.`;

export const SEX_LABELS: Record<Sex, string> = { male: 'Male', female: 'Female' };

const RECENT_CASE_MS = 12 * HOUR_MS;
const INITIAL_STAGE_TYPES: StageType[] = ['rest', 'legsUp', 'exercise'];

export const EMPTY_BASIC_DATA: BasicData = {
  id: '',
  institution: '',
  dob: null,
  sex: null,
  weightValue: null,
  weightUnit: 'kg',
  heightValue: null,
  heightUnit: 'cm',
  onTableAt: null,
};

export interface NewPatientContext {
  nowMs: number;
  timeZone: string;
  thresholdSet: ThresholdSet;
  createUid(): string;
}

export function createPatient(basicData: BasicData, context: NewPatientContext): Patient {
  const createdAt = formatTimestamp(context.nowMs);
  return {
    ...basicData,
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    updatedAt: createdAt,
    timeZone: context.timeZone,
    thresholdSetId: context.thresholdSet.id,
    thresholdSet: context.thresholdSet,
    stages: INITIAL_STAGE_TYPES.map((type) => createStage(context.createUid(), type)),
  };
}

/** Returns the message for a trimmed `id` that is refused, or null if it is accepted. */
export function getPatientIdError(id: string): string | null {
  if (id === '') return 'Enter a patient ID';
  return [...id].length > MAX_ID_LENGTH ? `Use at most ${MAX_ID_LENGTH} characters` : null;
}

type ProcedureTimes = Pick<Patient, 'onTableAt' | 'createdAt' | 'timeZone'>;

export function getProcedureDate(patient: ProcedureTimes): CalendarDate {
  return getCalendarDate(patient.onTableAt ?? patient.createdAt, patient.timeZone);
}

/** Returns completed years on the procedure date, or null without an earlier date of birth. */
export function getAgeYears(patient: ProcedureTimes & Pick<Patient, 'dob'>): number | null {
  if (patient.dob === null) return null;
  const ageYears = getCompletedYears(patient.dob, getProcedureDate(patient));
  return ageYears < 0 ? null : ageYears;
}

export function isRecentCase(patient: Patient, deviceEpochMs: number): boolean {
  return deviceEpochMs - Date.parse(patient.updatedAt) <= RECENT_CASE_MS;
}

/** Unlike `isRecentCase`, this does not change when the record is edited. */
export function isEarlierProcedure(patient: ProcedureTimes, nowMs: number): boolean {
  return nowMs - Date.parse(patient.onTableAt ?? patient.createdAt) > RECENT_CASE_MS;
}

export function applyThresholdSet(patient: Patient, thresholdSet: ThresholdSet): Patient {
  return { ...patient, thresholdSetId: thresholdSet.id, thresholdSet };
}

export function findStage(patient: Patient, stageUid: string): Stage | undefined {
  return patient.stages.find((stage) => stage.uid === stageUid);
}

/** Returns the stage after `stage`, or else the one before it. */
export function findAdjacentStage({ stages }: Patient, stage: Stage): Stage | undefined {
  const index = stages.indexOf(stage);
  return stages[index + 1] ?? stages[index - 1];
}

/** Returns `patient` itself if `update` changes no stage. */
export function updateStages(patient: Patient, update: (stage: Stage) => Stage): Patient {
  const stages = patient.stages.map(update);
  const isUnchanged = stages.every((stage, index) => stage === patient.stages[index]);
  return isUnchanged ? patient : { ...patient, stages };
}

export function updateStage(
  patient: Patient,
  stageUid: string,
  update: (stage: Stage) => Stage,
): Patient {
  return updateStages(patient, (stage) => (stage.uid === stageUid ? update(stage) : stage));
}

export function canAddStage(patient: Patient): boolean {
  return patient.stages.length < MAX_STAGE_COUNT;
}

/** Appends a stage with the first unused label: "Rest", "Rest 2", "Rest 3". */
export function addStage(patient: Patient, uid: string, type: StageType): Patient {
  if (!canAddStage(patient)) return patient;
  const usedLabels = new Set(patient.stages.map((stage) => stage.label));
  let label = STAGE_TYPE_LABELS[type];
  for (let suffix = 2; usedLabels.has(label); suffix += 1) {
    label = `${STAGE_TYPE_LABELS[type]} ${suffix}`;
  }
  return { ...patient, stages: [...patient.stages, { ...createStage(uid, type), label }] };
}

/** A patient always keeps one stage. */
export function removeStage(patient: Patient, stageUid: string): Patient {
  const stages = patient.stages.filter((stage) => stage.uid !== stageUid);
  return stages.length === 0 ? patient : { ...patient, stages };
}
