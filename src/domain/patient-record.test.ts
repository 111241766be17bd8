import { buildPatient, readFixture } from '@test/support/builders';
import { patientArbitrary } from '@test/support/record-arbitraries';
import fc from 'fast-check';

import { MAX_RECORD_BYTES, parsePatientRecord, serializePatientRecord } from './patient-record';

const REFERENCE_TEXT = readFixture('RH-0142.json');
const FULL_TEXT = readFixture('record-v1.json');

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function listKeyPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map((keyPath) => [key, ...keyPath]),
  ]);
}

/** A text must give a cause, or else a record that can be saved and loaded again. */
function expectCauseOrStableRecord(text) {
  const result = parsePatientRecord(text);
  if (result.ok) expect(parsePatientRecord(serializePatientRecord(result.patient))).toEqual(result);
  else expect(result.errorMessage).toMatch(/^[A-Za-z].*\.$/s);
}

describe('version 1 files', () => {
  it('keeps every field of a full record', () => {
    const { patient } = parsePatientRecord(FULL_TEXT);
    expect(JSON.parse(serializePatientRecord(patient))).toEqual(JSON.parse(FULL_TEXT));
  });

  it('fills in the optional fields of a minimal record', () => {
    const { patient } = parsePatientRecord(REFERENCE_TEXT);
    expect(patient).toMatchObject(JSON.parse(REFERENCE_TEXT));
    expect(patient).toMatchObject({
      createdAt: patient.updatedAt,
      timeZone: 'Europe/Berlin',
      thresholdSet: null,
    });
    expect(patient.stages[0]).toMatchObject({
      mpapMeasured: null,
      loadChanges: [],
      fick: { vo2Measured: null, isRestingVo2Allowed: false },
    });
  });
});

it.each([
  ['a byte order mark', `\uFEFF${REFERENCE_TEXT}`],
  ['CRLF line ends', REFERENCE_TEXT.replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(JSON.parse(REFERENCE_TEXT), reverseKeys)],
  ['unknown keys', REFERENCE_TEXT.replaceAll('{', '{ "note": [1],')],
  ['a wrong stored BSA', REFERENCE_TEXT.replace('{', '{ "bsa": { "squareRoot": 9 },')],
])('reads the same record from a file with %s', (_name, text) => {
  expect(parsePatientRecord(text)).toEqual(parsePatientRecord(REFERENCE_TEXT));
});

it.each(['Müller-Ødegård', '患者 7', 'مريض', '𠮷'.repeat(64)])('keeps the ID %s', (id) => {
  expect(parsePatientRecord(serializePatientRecord(buildPatient({ id }))).patient.id).toBe(id);
});

it.each([
  ['no text', ' \n', 'The file is empty.'],
  [
    'truncated text',
    REFERENCE_TEXT.slice(0, 900),
    'The file is incomplete, or is not a JSON file.',
  ],
  ['null', 'null', 'The file is not a patient record.'],
  ['an array', `[${REFERENCE_TEXT}]`, 'The file is not a patient record.'],
  ['another object', '{ "name": "x" }', 'The file is not a patient record.'],
  [
    'a newer version',
    '{ "schemaVersion": 2 }',
    'The file is from a newer version of Wedgeline. Update the app.',
  ],
  ['over 1 MB', REFERENCE_TEXT.padEnd(MAX_RECORD_BYTES + 1), 'The file is larger than 1 MB.'],
])('refuses %s with its cause', (_name, text, errorMessage) => {
  expect(parsePatientRecord(text)).toEqual({ ok: false, errorMessage });
});

it('loads any valid record as it was saved', () => {
  const property = fc.property(patientArbitrary, (patient) => {
    expect(parsePatientRecord(serializePatientRecord(patient))).toEqual({ ok: true, patient });
  });
  fc.assert(property, { seed: 1 });
});

it('never throws on mutated text', () => {
  const mutation = [fc.nat(FULL_TEXT.length), fc.nat(8), fc.string({ maxLength: 3 })];
  const property = fc.property(...mutation, (index, deleteCount, insertedText) => {
    expectCauseOrStableRecord(
      FULL_TEXT.slice(0, index) + insertedText + FULL_TEXT.slice(index + deleteCount),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it('never throws if any one value is replaced', () => {
  for (const keyPath of listKeyPaths(JSON.parse(FULL_TEXT))) {
    for (const value of [undefined, null, '', 'text', -1, 1e308, true, [], {}]) {
      const file = JSON.parse(FULL_TEXT);
      keyPath.slice(0, -1).reduce((parent, key) => parent[key], file)[keyPath.at(-1)] = value;
      expectCauseOrStableRecord(JSON.stringify(file));
    }
  }
});
