import { buildReferencePatient } from '@test/support/builders';

import { DEFAULT_THRESHOLD_SET, DEFAULT_THRESHOLD_SETS } from '@/domain/preinstalled-sets';
import { STORAGE_KEYS } from '@/state/preferences';

import { enterValues, getControl, openApp, tap } from '../support/app';

const CUSTOM_SET = {
  id: 'custom',
  name: 'Site 04 exercise protocol for suspected HFpEF, third version',
  studyParams: 'See the site binder',
  rules: [
    { parameter: 'pcwpCoSlope', kind: 'range', min: -1, max: 2, stageTypes: [] },
    { parameter: 'sbp', kind: 'range', min: 90, max: 220, stageTypes: ['rest', 'legsUp', 'other'] },
  ],
};
const EDITED_SET = { ...DEFAULT_THRESHOLD_SET, name: 'RESPONDER-HF v2' };
const storage = {
  [STORAGE_KEYS.thresholdSets]: JSON.stringify([
    CUSTOM_SET,
    EDITED_SET,
    ...DEFAULT_THRESHOLD_SETS.slice(1),
  ]),
};

function openEditor(page, setId, options = {}) {
  return openApp(page, { route: `/threshold-set?id=${setId}`, ...options });
}

async function openCaseRules(page, options) {
  await openApp(page, { route: '/calculator', ...options });
  await tap(page, 'Rules of RESPONDER-HF');
}

export const states = {
  'thresholds-list': (page) => openApp(page, { route: '/thresholds' }),
  'thresholds-custom-sets': (page) =>
    openApp(page, { route: '/thresholds', storage, patient: buildReferencePatient() }),
  'thresholds-apply-question': async (page) => {
    await openApp(page, { route: '/thresholds', patient: buildReferencePatient() });
    await tap(page, 'Use ALLAY-HF');
  },
  'thresholds-editor': (page) => openEditor(page, 'responder-hf'),
  'thresholds-editor-new': (page) => openApp(page, { route: '/threshold-set' }),
  'thresholds-editor-not-found': (page) => openEditor(page, 'unknown'),
  'thresholds-editor-parameters': async (page) => {
    await openEditor(page, 'allay-hf');
    await tap(page, 'Add rule');
  },
  'thresholds-editor-rule': async (page) => {
    await openEditor(page, 'responder-hf');
    await tap(page, 'Flag when Exercise PCWP is below 25 mmHg');
  },
  'thresholds-editor-refused': async (page) => {
    await openEditor(page, 'custom', { storage });
    await page.getByRole('button', { name: /slope/ }).click();
    await enterValues(page, { Minimum: 5 });
    await tap(page, 'Save set');
  },
  'thresholds-editor-own-text': async (page) => {
    await openEditor(page, 'custom', { storage });
    await getControl(page, 'Delete set').scrollIntoViewIfNeeded();
  },
  'thresholds-editor-restore': async (page) => {
    await openEditor(page, 'responder-hf', { storage });
    await tap(page, 'Restore published set');
  },
  'thresholds-case-rules': (page) => openCaseRules(page, { patient: buildReferencePatient() }),
  'thresholds-case-rules-other-set': (page) =>
    openCaseRules(page, {
      patient: { ...buildReferencePatient(), weightValue: null },
      settings: { activeThresholdSetId: 'allay-hf' },
    }),
};
