import { buildReferencePatient } from '@test/support/builders';

import { STORAGE_KEYS } from '@/state/preferences';

import { openApp, openFreshInstall } from '../support/app';

export const states = {
  'home-first-launch': (page) => openFreshInstall(page),
  'home-no-patient': (page) => openApp(page),
  'home-open-patient': (page) =>
    openApp(page, { patient: buildReferencePatient(), settings: { clockOffsetMs: 120_000 } }),
  'home-long-id': (page) =>
    openApp(page, { patient: { ...buildReferencePatient(), id: 'W'.repeat(64) } }),
  'home-unreadable-settings': (page) =>
    openApp(page, { storage: { [STORAGE_KEYS.thresholdSets]: '{' } }),
};
