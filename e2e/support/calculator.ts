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
