import {
  DEFAULT_THRESHOLD_SET,
  DEFAULT_THRESHOLD_SETS,
  findPreinstalledSet,
  getSetDisplayName,
} from './preinstalled-sets';
import { formatRuleSummary } from './rule-text';
import { thresholdSetsSchema } from './settings-schema';

it.each([
  [
    'responder-hf',
    'Rest RAP ≤ 14; Rest CI ≥ 2.0; Exercise PCWP ≥ 25; Exercise PCWP − RAP ≥ 5; Exercise PVR ≤ 1.7',
  ],
  ['allay-hf', 'Exercise PCWP ≥ 25; Exercise PVR ≤ 1.7'],
  ['esc-ers-2022', 'Rest mPAP ≤ 20; Rest PCWP ≤ 15; Rest PVR ≤ 2.0; Exercise mPAP/CO slope ≤ 3.0'],
])('has the published limits of %s', (setId, expectedText) => {
  const { rules } = findPreinstalledSet(setId).thresholdSet;
  expect(rules.map(formatRuleSummary).join('; ')).toBe(expectedText);
});

it('passes the schema of stored sets unchanged', () => {
  expect(thresholdSetsSchema.parse(DEFAULT_THRESHOLD_SETS)).toEqual(DEFAULT_THRESHOLD_SETS);
});

describe('getSetDisplayName', () => {
  const [firstRule, ...otherRules] = DEFAULT_THRESHOLD_SET.rules;
  const changeRule = (changes) => ({ rules: [{ ...firstRule, ...changes }, ...otherRules] });

  it.each([
    ['a bound', changeRule({ max: 15 })],
    ['a stage', changeRule({ stageTypes: [] })],
    ['the rule count', { rules: otherRules }],
    ['the study parameters', { studyParams: '' }],
  ])('marks a change of %s', (_description, changes) => {
    expect(getSetDisplayName({ ...DEFAULT_THRESHOLD_SET, ...changes })).toBe(
      'RESPONDER-HF (edited)',
    );
  });

  it.each([
    ['an unused bound', changeRule({ min: 3 })],
    ['a set that is not preinstalled', { id: 'custom', rules: [] }],
  ])('does not mark %s', (_description, changes) => {
    expect(getSetDisplayName({ ...DEFAULT_THRESHOLD_SET, ...changes })).toBe('RESPONDER-HF');
  });
});
