import { buildReferencePatient, START_MS } from '@test/support/builders';

import { DAY_MS, formatTimestamp, HOUR_MS } from '@/domain/time';

import { createPatientFile, getField, openApp, tap } from '../support/app';

const LONG_ID = 'W'.repeat(64);

function createFile(id, ageMs, overrides = {}) {
  const updatedAt = formatTimestamp(START_MS - ageMs);
  return createPatientFile({ ...buildReferencePatient(), id, updatedAt, ...overrides });
}

const FILES = [
  createFile('RH-0141', 2 * HOUR_MS),
  createFile('RH-0139', 3 * DAY_MS),
  createFile('RH-0138', 4 * DAY_MS),
  { fileName: 'RH-0137.json', text: '{ "id": "RH-0137"', modifiedAtMs: START_MS - 5 * DAY_MS },
  createFile('RH-0136', 6 * DAY_MS),
];

function openList(page, files = FILES) {
  return openApp(page, { route: '/load-patient', patient: buildReferencePatient(), files });
}

async function openListAndTap(page, ...names) {
  await openList(page);
  for (const name of names) await tap(page, name);
}

async function importReferenceFile(page) {
  const fileChooser = page.waitForEvent('filechooser');
  await tap(page, 'Import');
  await (await fileChooser).setFiles('test/fixtures/RH-0142.json');
}

export const states = {
  'load-patient-list': (page) => openList(page),
  'load-patient-empty': (page) => openApp(page, { route: '/load-patient' }),
  'load-patient-long-id': (page) =>
    openList(page, [
      createFile(LONG_ID, DAY_MS, { institution: 'University Hospital '.repeat(6) }),
    ]),
  'load-patient-no-match': async (page) => {
    await openList(page);
    await getField(page, 'Search patient ID').fill('RH-9');
  },
  'load-patient-unreadable': (page) => openListAndTap(page, 'RH-0137.json'),
  'load-patient-menu': (page) => openListAndTap(page, 'Actions for RH-0139'),
  'load-patient-delete': (page) => openListAndTap(page, 'Actions for RH-0142', 'Delete'),
  'load-patient-import-conflict': async (page) => {
    await openList(page);
    await importReferenceFile(page);
  },
  'load-patient-listing-failure': async (page) => {
    await openApp(page);
    await page.getByText('No patient open').waitFor();
    await page.evaluate(() => Object.defineProperty(window, 'localStorage', { value: null }));
    await tap(page, 'Load Patient');
  },
};
