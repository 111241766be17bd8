import {
  buildEmptyCase,
  buildFourStageCase,
  buildThirtyStageCase,
} from '@test/fixtures/report-cases';
import { buildPatient, buildStage } from '@test/support/builders';
import { readReportSections } from '@test/support/report-text';

import { buildReportHtml } from './report-html';

function readGradients(...stages) {
  return readReportSections(buildPatient({ stages })).Gradients;
}

it('lists PCWP − RAP for Rest and Exercise, then the slopes', () => {
  expect(readReportSections(buildFourStageCase()).Gradients.rows.slice(1)).toEqual([
    'PCWP − RAP, Rest | 5 mmHg | —',
    'PCWP − RAP, Exercise 20 W | 9 mmHg | Within ≥ 5',
    'PCWP − RAP, Exercise 40 W | 10 mmHg | Within ≥ 5',
    'mPAP/CO slope, Rest to Exercise 20 W | 7.5 mmHg/L/min | —',
    'PCWP/CO slope, Rest to Exercise 20 W | 6.3 mmHg/L/min | —',
    'mPAP/CO slope, Rest to Exercise 40 W | 7.1 mmHg/L/min | —',
    'PCWP/CO slope, Rest to Exercise 40 W | 4.6 mmHg/L/min | —',
  ]);
});

it('shows a negative gradient', () => {
  expect(readGradients(buildStage('rest', { rap: 12, pcwp: 9 })).rows).toContain(
    'PCWP − RAP, Rest | −3 mmHg | —',
  );
});

it.each([
  ['CO must rise by at least 0.5 L/min', [buildStage('rest', { pcwp: 12, coThermo: 5 })]],
  ['Needs Rest CO', [buildStage('rest', { pcwp: 12 })]],
  ['Needs a Rest stage', []],
])('gives the cause "%s" for a slope', (expectedCause, restStages) => {
  const { rows } = readGradients(...restStages, buildStage('exercise', { pcwp: 25, coThermo: 5 }));
  expect(rows).toContain(`PCWP/CO slope, Rest to Exercise | — ${expectedCause} | —`);
});

it('abridges a long list of missing inputs', () => {
  expect(readReportSections(buildEmptyCase()).Gradients.rows).toContain(
    'mPAP/CO slope, Rest to Exercise | — Needs pressures and CO | —',
  );
});

it('says that no stage has a gradient', () => {
  expect(readGradients(buildStage('legsUp')).text).toContain('no Rest or Exercise stage');
});

it('loses no row when the table continues in further sections', () => {
  const html = buildReportHtml(buildThirtyStageCase());
  expect(html).toContain('Gradients (continued)');
  expect(html.match(/PCWP − RAP, /g)).toHaveLength(29);
  expect(html.match(/CO slope, /g)).toHaveLength(56);
});
