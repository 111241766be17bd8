import { buildPatient, buildStage, START_MS } from '@test/support/builders';

import {
  addStage,
  getAgeYears,
  getPatientIdError,
  isRecentCase,
  MAX_STAGE_COUNT,
  removeStage,
  updateStage,
} from './patient';
import { parsePatientRecord, serializePatientRecord } from './patient-record';
import { formatCalendarDate, HOUR_MS } from './time';

const getLabels = (patient) => patient.stages.map((stage) => stage.label);

describe.each([
  ['Pacific/Tongatapu', '+13:00'],
  ['Europe/Berlin', '+01:00'],
  ['America/Los_Angeles', '-07:00'],
])('a patient born on 1950-03-15, in %s', (timeZone, utcOffset) => {
  const patient = buildPatient({ dob: '1950-03-15', timeZone });

  it('turns 77 at local midnight', () => {
    expect(getAgeYears({ ...patient, onTableAt: `2027-03-14T23:59:59${utcOffset}` })).toBe(76);
    expect(getAgeYears({ ...patient, onTableAt: `2027-03-15T00:00:00${utcOffset}` })).toBe(77);
  });

  it('keeps the date of birth through saving and loading', () => {
    const { dob } = parsePatientRecord(serializePatientRecord(patient)).patient;
    expect(formatCalendarDate(dob)).toBe('15 Mar 1950');
  });
});

it.each([
  ['1966-01-11', 61],
  ['1966-01-12', 60],
  ['2027-01-12', null],
  [null, null],
])('without an on-table stamp, gives dob %p the age %p on the creation date', (dob, expected) => {
  expect(getAgeYears(buildPatient({ dob }))).toBe(expected);
});

it.each([
  ['', 'Enter a patient ID'],
  ['W'.repeat(65), 'Use at most 64 characters'],
  ['W'.repeat(64), null],
  ['𠮷'.repeat(64), null],
])('validates the ID %p', (id, expected) => {
  expect(getPatientIdError(id)).toBe(expected);
});

it('counts a case as recent for 12 hours after its last change', () => {
  expect(isRecentCase(buildPatient(), START_MS + 12 * HOUR_MS)).toBe(true);
  expect(isRecentCase(buildPatient(), START_MS + 12 * HOUR_MS + 1)).toBe(false);
});

describe('stages', () => {
  it('start as Rest, Legs Up and Exercise', () => {
    expect(getLabels(buildPatient())).toEqual(['Rest', 'Legs Up', 'Exercise']);
  });

  it('are added with the first unused label', () => {
    const patient = addStage(addStage(buildPatient(), 'first', 'rest'), 'second', 'rest');
    expect(getLabels(patient).slice(3)).toEqual(['Rest 2', 'Rest 3']);
  });

  it('are not added beyond the limit', () => {
    const stages = Array.from({ length: MAX_STAGE_COUNT }, () => buildStage('other'));
    const patient = buildPatient({ stages });
    expect(addStage(patient, 'extra', 'rest')).toBe(patient);
  });

  it('are removed by uid', () => {
    const patient = buildPatient();
    expect(getLabels(removeStage(patient, patient.stages[1].uid))).toEqual(['Rest', 'Exercise']);
  });

  it('never become empty', () => {
    const patient = buildPatient({ stages: [buildStage('rest')] });
    expect(removeStage(patient, patient.stages[0].uid)).toBe(patient);
  });

  it('are updated one at a time', () => {
    const patient = buildPatient();
    const { stages } = updateStage(patient, patient.stages[1].uid, (stage) => ({
      ...stage,
      rap: 9,
    }));
    expect(stages.map((stage) => stage.rap)).toEqual([null, 9, null]);
  });

  it('leave the patient identical if an update changes nothing', () => {
    const patient = buildPatient();
    expect(updateStage(patient, patient.stages[0].uid, (stage) => stage)).toBe(patient);
  });
});
