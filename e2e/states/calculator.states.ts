import { buildReferencePatient, buildStage, START_MS } from '@test/support/builders';

import { DAY_MS } from '@/domain/time';

import { enterValues, getControl, getField, openApp, setWritesFailing, tap } from '../support/app';
import { buildCase, openStage, scrollToTop } from '../support/calculator';

const FICK_INPUTS = { spap: 36, dpap: 15, pcwp: 14, hb: 14, saO2: 98, svO2: 68 };

function openRest(page) {
  return openStage(page, buildReferencePatient(), 'Rest');
}

async function openFickSection(page, stage, overrides) {
  await openStage(page, buildCase([stage], overrides), stage.label);
  await scrollToTop(getControl(page, 'Cardiac output'));
}

export const states = {
  'calculator-no-patient': (page) => openApp(page, { route: '/calculator' }),
  'calculator-empty': (page) => openStage(page, buildCase([buildStage('rest')]), 'Rest'),
  'calculator-empty-derived': async (page) => {
    await openStage(page, buildCase([buildStage('rest')], { weightValue: null }), 'Rest');
    await scrollToTop(getControl(page, 'Derived'));
  },
  'calculator-rest': openRest,
  'calculator-keyboard-bar': async (page) => {
    await openRest(page);
    await getField(page, 'PCWP').focus();
  },
  'calculator-refused': async (page) => {
    await openRest(page);
    await enterValues(page, { PCWP: 180, dPAP: 40, RAP: 18, 'Systolic BP': 13 });
  },
  'calculator-collapsed': async (page) => {
    await openRest(page);
    await enterValues(page, { RAP: 18 });
    for (const title of ['Vitals', 'Pressures', 'Cardiac output', 'Derived'])
      await tap(page, title);
  },
  'calculator-fick': (page) =>
    openFickSection(page, buildStage('rest', FICK_INPUTS, { coMethod: 'fick' })),
  'calculator-fick-missing-data': (page) =>
    openFickSection(page, buildStage('rest', FICK_INPUTS, { coMethod: 'fick' }), {
      dob: null,
      sex: null,
    }),
  'calculator-fick-resting-estimate': async (page) => {
    await openFickSection(page, buildStage('exercise', FICK_INPUTS, { coMethod: 'fick' }));
    await tap(page, 'Use resting estimate');
  },
  'calculator-stamp-question': async (page) => {
    await openRest(page);
    await tap(page, 'RAP @ 09:31');
  },
  'calculator-add-stage': async (page) => {
    await openRest(page);
    await tap(page, 'Add stage');
  },
  'calculator-rename-stage': async (page) => {
    await openRest(page);
    await tap(page, 'Rename stage');
  },
  'calculator-30-stages-long-id': (page) => {
    const stages = Array.from({ length: 30 }, (_, index) =>
      buildStage('other', {}, { label: `Stage ${index + 1}` }),
    );
    return openStage(page, buildCase(stages, { id: 'W'.repeat(64) }), 'Stage 20');
  },
  'calculator-not-saved': async (page) => {
    await openRest(page);
    await setWritesFailing(page, true);
    await enterValues(page, { 'Heart rate': 70 });
    await getControl(page, 'Retry').waitFor();
  },
  'calculator-older-case': async (page) => {
    await openRest(page);
    await page.clock.setSystemTime(START_MS + 2 * DAY_MS);
    await getField(page, 'RAP').fill('10');
  },
};
