import { buildPatient, buildStage } from '@test/support/builders';

import { parsePatientRecord } from './patient-record';
import { IDLE_TIMER } from './timer';

const EARLIER = '2027-01-11T08:00:00.000Z';
const LATER = '2027-01-11T09:00:00.000Z';

const buildStages = (stageCount) => Array.from({ length: stageCount }, () => buildStage('rest'));

function getErrorMessage(overrides) {
  return parsePatientRecord(JSON.stringify(buildPatient(overrides))).errorMessage;
}

it.each([
  [{ id: undefined }, 'The patient ID is missing.'],
  [{ id: 142 }, 'The patient ID has the wrong type of value.'],
  [{ id: '  ' }, 'The patient ID must have 1–64 characters.'],
  [{ id: 'x'.repeat(65) }, 'The patient ID must have 1–64 characters.'],
  [{ sex: 'f' }, 'The sex must be male or female.'],
  [{ dob: '1954-02-30' }, 'The date of birth must be a real date, written like 1954-03-15.'],
  [{ dob: '1899-12-31' }, 'The date of birth is before 1900.'],
  [{ weightValue: 301 }, 'The weight must be 20–300 kg (up to 2 decimals).'],
  [{ heightUnit: 'in' }, 'The height must be 40–90 in (up to 2 decimals).'],
  [{ weightUnit: 'st' }, 'The weight unit must be kg or lb.'],
  [
    { onTableAt: '2027-01-11T08:12:00' },
    'The on-table time must be a time written like 2027-01-11T08:12:00Z.',
  ],
  [{ timeZone: 'Mars/Olympus' }, 'The time zone is not a known time zone.'],
  [{ thresholdSet: { id: 'x' } }, 'The threshold set in the file is not valid.'],
  [{ schemaVersion: 0 }, 'The field “schemaVersion” must be 1.'],
  [{ stages: [] }, 'The stage list is empty.'],
  [{ stages: [null] }, 'Stage 1 has the wrong type of value.'],
])('refuses a record with %j', (overrides, expectedMessage) => {
  expect(getErrorMessage(overrides)).toBe(expectedMessage);
});

it.each([
  [{ pcwp: 151 }, 'PCWP in stage 2 must be 0–150 mmHg (whole numbers).'],
  [{ pcwp: 14.5 }, 'PCWP in stage 2 must be 0–150 mmHg (whole numbers).'],
  [{ coMethod: 'Thermo' }, 'The CO method in stage 2 must be thermo or fick.'],
  [{ pcwp: '14' }, 'PCWP in stage 2 has the wrong type of value.'],
  [
    { stamps: { rap: 'noon', pas: null, pcwp: null } },
    'The field “stamps.rap” in stage 2 must be a time written like 2027-01-11T08:12:00Z.',
  ],
  [
    { timer: { ...IDLE_TIMER, state: 'running' } },
    'The timer in stage 2 lacks the times that its state needs.',
  ],
  [
    { timer: { ...IDLE_TIMER, state: 'stopped', startedAt: LATER, stoppedAt: EARLIER } },
    'The timer in stage 2 stops before it starts.',
  ],
  [
    { timer: { ...IDLE_TIMER, state: 'paused', startedAt: EARLIER, pausedRemainingMs: 1 } },
    'The timer in stage 2 can be paused only in a Legs Up stage.',
  ],
])('refuses a stage with %j', (overrides, expectedMessage) => {
  const stages = [buildStage('rest'), buildStage('exercise', {}, overrides)];
  expect(getErrorMessage({ stages })).toBe(expectedMessage);
});

it('refuses two stages with one uid', () => {
  const stage = buildStage('rest');
  expect(getErrorMessage({ stages: [stage, stage] })).toBe(
    'The stage list has two stages with the same uid.',
  );
});

it('accepts 30 stages and refuses 31', () => {
  expect(getErrorMessage({ stages: buildStages(30) })).toBeUndefined();
  expect(getErrorMessage({ stages: buildStages(31) })).toBe(
    'The stage list has more than 30 stages.',
  );
});
