import fc from 'fast-check';

import { findUnusedFileName, getCandidateFileNames, sanitizeFileName } from './file-name';

it.each([
  ['RH-0142_b', 'RH-0142_b'],
  ['01/002', '01_002'],
  ['../x', '___x'],
  ['Müller', 'M_ller'],
  ['𠮷田', '__'],
])('sanitizes %s to %s', (patientId, expectedName) => {
  expect(sanitizeFileName(patientId)).toBe(expectedName);
});

it('appends the first unused suffix, without regard to case', () => {
  expect(findUnusedFileName('t1', ['T1.json', 'T1-2.json', 'T1-4.json'])).toBe('t1-3.json');
});

it('takes only the plain and the suffixed names as candidates', () => {
  const fileNames = ['t1.json', 'T1-12.json', 'T10.json', 'T1-02.json', 'xT1.json'];
  expect(getCandidateFileNames('T1', fileNames)).toEqual(['t1.json', 'T1-12.json']);
});

it('gives any ID a safe name that is a candidate for that ID', () => {
  const property = fc.property(fc.string({ unit: 'binary', minLength: 1 }), (patientId) => {
    const fileName = findUnusedFileName(patientId, [findUnusedFileName(patientId, [])]);
    expect(fileName).toMatch(/^[A-Za-z0-9_-]+\.json$/);
    expect(getCandidateFileNames(patientId, [fileName])).toEqual([fileName]);
  });
  fc.assert(property, { seed: 1 });
});
