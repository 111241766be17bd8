import { buildReferencePatient } from '@test/support/builders';

import { openApp, tap } from './app';

export function buildCase(stages, overrides = {}) {
  return { ...buildReferencePatient(), stages, ...overrides };
}

/** Opens the Calculator on the tab named `tabName`. */
export async function openStage(page, patient, tabName) {
  await openApp(page, { route: '/calculator', patient });
  await tap(page, tabName, 'tab');
}

export async function scrollToTop(locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Returns the first result tile whose label starts with `text`, such as "mPAP: 24 mmHg". */
export function getTile(page, text) {
  return page.locator(`[aria-label^="${text}"]`).locator('visible=true').first();
}

export function getReportBody(page) {
  return page.frameLocator('iframe[title="Report preview"]').locator('body');
}

export async function pickDate(page, date) {
  await page.getByLabel('Date', { exact: true }).fill(date);
  await tap(page, 'Set date');
}
