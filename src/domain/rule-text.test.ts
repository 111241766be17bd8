import { DEFAULT_THRESHOLD_SET } from './preinstalled-sets';
import { formatRuleSentence, formatStudyParams } from './rule-text';

it.each([
  ['pcwp', 'pcwpSpecial', 25, null, ['exercise'], 'Exercise PCWP is below 25 mmHg'],
  ['pcwp', 'upper', null, 15, [], 'PCWP is above 15 mmHg in any stage'],
  [
    'cardiacIndex',
    'lower',
    2,
    9,
    ['legsUp', 'rest'],
    'CI is below 2.0 L/min/m² in Rest or Legs Up',
  ],
  ['tpg', 'range', -2, 0, ['rest'], 'Rest TPG is below −2 or above 0 mmHg'],
])('reads a %s %s rule as a sentence', (parameter, kind, min, max, stageTypes, expectedText) => {
  expect(formatRuleSentence({ parameter, kind, min, max, stageTypes })).toBe(
    `Flag when ${expectedText}`,
  );
});

describe('formatStudyParams', () => {
  it('keeps the published wording for published rules', () => {
    expect(formatStudyParams(DEFAULT_THRESHOLD_SET.rules)).toContain('PVR < 1.75');
  });

  it('groups other rules by their stages', () => {
    const addedRule = { parameter: 'hr', kind: 'range', min: 50, max: 160, stageTypes: [] };
    expect(formatStudyParams([...DEFAULT_THRESHOLD_SET.rules, addedRule]).split('\n')).toEqual([
      'Rest: RAP ≤ 14, CI ≥ 2.0',
      'Exercise: PCWP ≥ 25, PCWP − RAP ≥ 5, PVR ≤ 1.7',
      'Every stage: HR 50 to 160',
    ]);
  });
});
