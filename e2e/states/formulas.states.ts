import { buildPatient, buildReferencePatient, buildStage } from '@test/support/builders';

import { expect, openApp, tap } from '../support/app';

const FICK_INPUTS = { hb: 14, saO2: 98, svO2: 68, paO2: 95, spap: 41, dpap: 15, pcwp: 12 };

function buildFickPatient(type, overrides = {}) {
  const stage = buildStage(type, FICK_INPUTS, { coMethod: 'fick' });
  const stages = [{ ...stage, fick: { ...stage.fick, isRestingVo2Allowed: true } }];
  return buildPatient({ stages, ...overrides });
}

async function openSection(page, title) {
  await openApp(page, { route: '/formulas' });
  await tap(page, title);
  const heading = page.getByRole('heading', { name: title, exact: true });
  await expect(heading).toBeInViewport();
}

async function openSheet(page, patient, tileLabelPattern, stageLabel = null) {
  await openApp(page, { route: '/calculator', patient });
  if (stageLabel) await tap(page, stageLabel, 'tab');
  await page.getByRole('button', { name: tileLabelPattern }).first().click();
}

export const states = {
  'formulas-contents': (page) => openApp(page, { route: '/formulas' }),
  'formulas-body-size': (page) => openSection(page, 'Body size'),
  'formulas-fick': (page) => openSection(page, 'Fick method'),
  'formulas-slopes': (page) => openSection(page, 'Exercise slopes'),
  'formulas-about': (page) => openSection(page, 'About Wedgeline'),
  'formulas-sheet-flagged': (page) => openSheet(page, buildReferencePatient(), /^PVR:/, 'Exercise'),
  'formulas-sheet-slope': (page) =>
    openSheet(page, buildReferencePatient(), /^mPAP\/CO slope:/, 'Exercise'),
  'formulas-sheet-fick': (page) => openSheet(page, buildFickPatient('rest'), /^CO \(F\):/),
  'formulas-sheet-resting-estimate': (page) =>
    openSheet(page, buildFickPatient('exercise'), /^PVR:/),
  'formulas-sheet-missing-input': (page) =>
    openSheet(page, buildFickPatient('rest', { dob: null }), /^CI:/),
};
