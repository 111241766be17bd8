import { serializePatientRecord } from '@/domain/patient-record';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import type { Patient } from '@/domain/types';

import { createExerciseSample, createFickSample } from './sample-patients';

export interface SampleFile {
  fileName: string;
  text: string;
  modifiedAtMs: number;
}

function createSampleFile(patient: Patient): SampleFile {
  return {
    fileName: `${patient.id}.json`,
    text: serializePatientRecord(patient),
    modifiedAtMs: Date.parse(patient.updatedAt),
  };
}

export function createSampleFiles(nowMs: number): SampleFile[] {
  return [
    createExerciseSample('RH-0142', nowMs),
    createFickSample('RH-0141', nowMs - 2 * HOUR_MS),
    createExerciseSample('RH-0139', nowMs - 3 * DAY_MS),
    createFickSample('RH-0138', nowMs - 4 * DAY_MS),
    createExerciseSample('RH-0136', nowMs - 6 * DAY_MS),
  ].map(createSampleFile);
}

export function createMalformedFile(nowMs: number): SampleFile {
  return {
    fileName: 'RH-0137.json',
    text: '{ "id": "RH-0137", "stages": [',
    modifiedAtMs: nowMs - 5 * DAY_MS,
  };
}
