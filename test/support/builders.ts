import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createPatient, EMPTY_BASIC_DATA } from '@/domain/patient';
import { parsePatientRecord } from '@/domain/patient-record';
import { DEFAULT_THRESHOLD_SET } from '@/domain/preinstalled-sets';
import { createStage, setStageInput } from '@/domain/stage';

/** 09:50:00 in Europe/Berlin, the time zone of the tests. */
export const START_MS = Date.parse('2027-01-11T08:50:00.000Z');

let uidCount = 0;

export function createTestUid() {
  uidCount += 1;
  return `uid-${uidCount}`;
}

/** `inputs` holds values by parameter key, such as `{ spap: 40, hb: 14 }`. */
export function buildStage(type, inputs = {}, overrides = {}) {
  let stage = { ...createStage(createTestUid(), type), ...overrides };
  for (const [key, value] of Object.entries(inputs)) stage = setStageInput(stage, key, value);
  return stage;
}

/** T1: male, 60 years, 80 kg, 180 cm, with three empty stages and the RESPONDER-HF set. */
export function buildPatient(overrides = {}) {
  const basicData = { id: 'T1', dob: '1966-06-01', sex: 'male', weightValue: 80, heightValue: 180 };
  const patient = createPatient(
    { ...EMPTY_BASIC_DATA, ...basicData },
    {
      nowMs: START_MS,
      timeZone: 'Europe/Berlin',
      thresholdSet: DEFAULT_THRESHOLD_SET,
      createUid: createTestUid,
    },
  );
  return { ...patient, ...overrides };
}

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName), 'utf8');
}

/** The invented case RH-0142 as it is after opening, with the RESPONDER-HF set. */
export function buildReferencePatient() {
  const { patient } = parsePatientRecord(readFixture('RH-0142.json'));
  return { ...patient, timeZone: 'Europe/Berlin', thresholdSet: DEFAULT_THRESHOLD_SET };
}
