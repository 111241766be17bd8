import { test as baseTest, expect } from '@playwright/test';
import { START_MS } from '@test/support/builders';

import { sanitizeFileName } from '@/domain/file-name';
import { serializePatientRecord } from '@/domain/patient-record';
import { DEFAULT_SETTINGS } from '@/domain/settings-schema';
import { STORAGE_KEYS } from '@/state/preferences';

/** Fails any test during which the page throws, or sends a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(`Uncaught error: ${error.message}`));
    await page.context().route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`Request outside the app: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export { expect };

export function createPatientFile(patient) {
  return {
    fileName: `${sanitizeFileName(patient.id)}.json`,
    text: serializePatientRecord(patient),
    modifiedAtMs: Date.parse(patient.updatedAt),
  };
}

/**
 * Opens `route` at `nowMs` with the disclaimer accepted, `files` stored and `patient` open.
 * `storage` holds further `localStorage` entries. `page.clock.fastForward` advances the time.
 */
export async function openApp(
  page,
  { route = '/', patient = null, files = [], settings = {}, storage = {}, nowMs = START_MS } = {},
) {
  const storedSettings = { ...DEFAULT_SETTINGS, disclaimerAccepted: true, ...settings };
  const entries = { [STORAGE_KEYS.settings]: JSON.stringify(storedSettings), ...storage };
  const patientFile = patient && createPatientFile(patient);
  if (patientFile) entries[STORAGE_KEYS.openFileName] = JSON.stringify(patientFile.fileName);
  for (const { fileName, text, modifiedAtMs } of patientFile ? [patientFile, ...files] : files) {
    entries[`file:${fileName}`] = text;
    entries[`modified:${fileName}`] = String(modifiedAtMs);
  }
  await page.addInitScript((initialEntries) => {
    if (window !== window.top || localStorage.length > 0) return;
    for (const [key, value] of Object.entries(initialEntries)) localStorage.setItem(key, value);
  }, entries);
  await page.clock.install({ time: nowMs });
  await page.goto(route);
}

export async function openFreshInstall(page, nowMs = START_MS) {
  await page.clock.install({ time: nowMs });
  await page.goto('/?scenario=fresh');
}

export async function setWritesFailing(page, isFailing) {
  await page.evaluate((shouldFail) => {
    if (shouldFail) sessionStorage.setItem('failingWrites', 'true');
    else sessionStorage.removeItem('failingWrites');
  }, isFailing);
}

export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

export function getField(page, label) {
  return getControl(page, label, 'textbox');
}

export async function tap(page, name, role = 'button') {
  await getControl(page, name, role).click();
}

/** Types each text into the field with its label, one key at a time, and then taps Done. */
export async function enterValues(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(page, label).clear();
    await getField(page, label).pressSequentially(String(text));
  }
  await tap(page, 'Done');
}
