import { buildPatient, buildStage } from '@test/support/builders';

import { getThresholdSummary } from './threshold-summary';

const PCWP_RULE = { parameter: 'pcwp', kind: 'upper', min: null, max: 15, stageTypes: [] };
const EXERCISE_RULE = { ...PCWP_RULE, stageTypes: ['exercise'] };

function summarizeCase(rules, stages) {
  const thresholdSet = { id: 'test', name: 'Test', studyParams: '', rules };
  return getThresholdSummary(buildPatient({ thresholdSet, stages })).map(
    ({ stageTitle, reading }) => [`${stageTitle} ${reading.label}`, reading.text, reading.status],
  );
}

it('gives a rule for every stage one row per stage type of the case, from its first stage', () => {
  const stages = [
    buildStage('legsUp', { pcwp: 18 }),
    buildStage('rest', { pcwp: 12 }),
    buildStage('rest', { pcwp: 30 }),
  ];
  expect(summarizeCase([PCWP_RULE], stages)).toEqual([
    ['Rest PCWP', '12', 'within'],
    ['Legs Up PCWP', '18', 'flagged'],
  ]);
});

it('reads Exercise rows from the highest load that has pressures, the later on a tie', () => {
  const stages = [
    buildStage('exercise', { wattLoad: 40, pcwp: 20 }),
    buildStage('exercise', { wattLoad: 40, pcwp: 27 }),
    buildStage('exercise', { wattLoad: 20, pcwp: 30 }),
    buildStage('exercise', { wattLoad: 60, hr: 120 }),
  ];
  expect(summarizeCase([EXERCISE_RULE], stages)).toEqual([['Exercise 40 W PCWP', '27', 'flagged']]);
});

it('does not fill a gap from a lower load', () => {
  const stages = [
    buildStage('exercise', { wattLoad: 20, pcwp: 30 }),
    buildStage('exercise', { wattLoad: 40, rap: 9 }),
  ];
  expect(summarizeCase([EXERCISE_RULE], stages)).toEqual([
    ['Exercise 40 W PCWP', '—', 'notEvaluated'],
  ]);
});

it('keeps the row of a stage type that the case lacks', () => {
  expect(summarizeCase([EXERCISE_RULE], [buildStage('rest', { pcwp: 18 })])).toEqual([
    ['Exercise PCWP', '—', 'notEvaluated'],
  ]);
});

it('judges each row by its own rule', () => {
  const rules = [PCWP_RULE, { ...PCWP_RULE, max: 20 }];
  const rows = summarizeCase(rules, [buildStage('rest', { pcwp: 18 })]);
  expect(rows.map(([, , status]) => status)).toEqual(['flagged', 'within']);
});

it('judges the V-wave PCWP while Large V-Waves is on', () => {
  const stage = buildStage('rest', { pcwp: 10, vHigh: 30, vLow: 15 }, { largeVWaves: true });
  expect(summarizeCase([PCWP_RULE], [stage])).toEqual([['Rest PCWP (V-W)', '20', 'flagged']]);
});

it('lists a slope rule for Exercise only', () => {
  const rows = summarizeCase([{ ...PCWP_RULE, parameter: 'mpapCoSlope' }], buildPatient().stages);
  expect(rows.map(([title]) => title)).toEqual(['Exercise mPAP/CO slope']);
});
