import { buildFourStageCase, FICK_INPUTS } from '@test/fixtures/report-cases';
import { buildPatient, buildStage, START_MS } from '@test/support/builders';
import { readReportSections } from '@test/support/report-text';

import { READING_KEYS } from '@/domain/parameters';
import { formatReading, getReading } from '@/domain/readings';
import { STAGE_TYPE_LABELS } from '@/domain/stage';
import { IDLE_TIMER, startTimer } from '@/domain/timer';

const FICK = { coMethod: 'fick' };

function readStage(type, inputs, overrides) {
  const patient = buildPatient({ stages: [buildStage(type, inputs, overrides)] });
  return readReportSections(patient)[STAGE_TYPE_LABELS[type]];
}

it('lists vitals, pressures and derived values in order', () => {
  expect(readReportSections(buildFourStageCase())['Exercise 40 W'].rows).toEqual([
    'Parameter | Value | Status',
    'Vitals',
    'Systolic BP | 172 mmHg | —',
    'Diastolic BP | 88 mmHg | —',
    'Heart rate | 108 bpm | —',
    'SpO₂ | 95 % | —',
    'Pressures',
    'RAP @ 09:52 | 17 mmHg | —',
    'sPAP @ 09:53 | 66 mmHg | —',
    'dPAP | 30 mmHg | —',
    'V-high | 39 mmHg | —',
    'V-low | 21 mmHg | —',
    'PCWP (V-W) @ 09:53 | 27 mmHg | Within ≥ 25',
    'Cardiac output and derived values CO method: Thermodilution',
    'mPAP | 42 mmHg | —',
    'TPG | 15 mmHg | —',
    'CO (T) | 7.6 L/min | —',
    'CI | 3.8 L/min/m² | —',
    'SV | 70.4 mL | —',
    'PVR | 2.0 WU | Flagged, limit ≤ 1.7',
  ]);
});

it('shows the load, the timer and the load log', () => {
  expect(readReportSections(buildFourStageCase())['Exercise 40 W'].text).toContain(
    'Load 40 W · Timer 09:50:00 to 09:54:10, duration 4:10 · Load log: 20 W at 0:00, 40 W at 2:00',
  );
});

it.each([
  ['running', 'not stopped'],
  ['paused', 'paused'],
])('gives no duration for a %s timer', (state, expectedText) => {
  const timer = { ...startTimer(IDLE_TIMER, START_MS), state };
  expect(readStage('legsUp', {}, { timer }).text).toContain(
    `Timer started 09:50:00, ${expectedText}`,
  );
});

it('collapses a group that has no value', () => {
  expect(readStage('rest', { coThermo: 5 }).text).toContain(
    'Vitals not recorded Pressures not recorded',
  );
});

it('keeps a stamp that has no value', () => {
  const stamps = { rap: null, pas: null, pcwp: '2027-01-10T23:05:00.000Z' };
  expect(readStage('rest', {}, { stamps }).rows).toContain('PCWP @ 00:05 | — | —');
});

it('omits the inputs of the method and wedge source that are not selected', () => {
  const { text } = readStage('rest', { ...FICK_INPUTS, pcwp: 12, vHigh: 30, vLow: 15 });
  expect(text).not.toMatch(/Hb|V-high/);
});

it.each(
  [
    ['rest', { mpapMeasured: 27 }, {}, 'mPAP (measured) | 27 mmHg | —'],
    ['rest', { spap: 20, dpap: 30 }, {}, 'mPAP | — dPAP is above sPAP | —'],
    [
      'rest',
      { spap: 40, mpapMeasured: 50 },
      {},
      'mPAP (measured) | — Measured mPAP is outside dPAP–sPAP; entered as 50 | —',
    ],
    [
      'rest',
      { vHigh: 15, vLow: 30 },
      { largeVWaves: true },
      'PCWP (V-W) | — V-low is above V-high | —',
    ],
    ['rest', { spap: 20, dpap: 8, pcwp: 15 }, {}, 'PVR | — check PCWP and PA pressures | —'],
    ['rest', { coThermo: 4.85 }, {}, 'CO (T) | 4.9 L/min entered as 4.85 | —'],
    ['rest', FICK_INPUTS, FICK, 'Venous saturation | 64 % | —'],
    ['rest', FICK_INPUTS, FICK, 'VO₂ | 285.8 mL/min estimated VO₂ | —'],
    ['rest', FICK_INPUTS, FICK, 'CO (F) | 4.8 L/min estimated VO₂ | —'],
    ['rest', { ...FICK_INPUTS, svO2: 97 }, FICK, 'CO (F) | — check saturations | —'],
    ['exercise', FICK_INPUTS, FICK, 'CO (F) | — Enter measured VO₂ | —'],
    ['exercise', { ...FICK_INPUTS, vo2Measured: 600 }, FICK, 'Measured VO₂ | 600 mL/min | —'],
    [
      'exercise',
      { ...FICK_INPUTS, vo2Measured: 600 },
      FICK,
      'CO (F) | 10.0 L/min measured VO₂ | —',
    ],
  ].map(([type, inputs, overrides, expectedRow]) => ({ type, inputs, overrides, expectedRow })),
)('shows $expectedRow', ({ type, inputs, overrides, expectedRow }) => {
  expect(readStage(type, inputs, overrides).rows).toContain(expectedRow);
});

it('labels a result from the resting VO₂ estimate, and does not judge it', () => {
  const fick = { ...FICK_INPUTS, vo2Measured: null, isRestingVo2Allowed: true };
  const { rows } = readStage('exercise', { spap: 54, dpap: 24, pcwp: 24 }, { ...FICK, fick });
  expect(rows).toContain('PVR | 2.1 WU resting VO₂ estimate | Not evaluated, limit ≤ 1.7');
});

it('prints every value that a screen would flag', () => {
  const vitals = { sbp: 150, dbp: 80, hr: 90, spo2: 96 };
  const pressures = { rap: 9, spap: 50, dpap: 20, vHigh: 25, vLow: 13 };
  const stages = ['rest', 'legsUp', 'other', 'exercise'].map((type, index) => {
    const flowInputs = {
      vo2Measured: 300 + 100 * index,
      wattLoad: type === 'exercise' ? 20 : null,
    };
    return buildStage(
      type,
      { ...vitals, ...pressures, ...FICK_INPUTS, ...flowInputs },
      { ...FICK, largeVWaves: true },
    );
  });
  const rules = READING_KEYS.map((parameter) => ({
    parameter,
    kind: 'upper',
    min: null,
    max: -1,
    stageTypes: [],
  }));
  const patient = buildPatient({
    stages,
    thresholdSet: { id: 'own', name: 'Own', studyParams: '', rules },
  });
  const expectedValues = stages
    .flatMap((stage) => READING_KEYS.map((key) => getReading(patient, stage, key)))
    .filter(({ status }) => status === 'flagged')
    .map(formatReading);
  const printedValues = Object.entries(readReportSections(patient))
    .filter(([title]) => !title.startsWith('Thresholds'))
    .flatMap(([, { rows }]) => rows.filter((row) => row.includes('Flagged')))
    .map((row) => row.split(' | ')[1].replace(' measured VO₂', ''));
  expect(printedValues.sort()).toEqual(expectedValues.sort());
});
