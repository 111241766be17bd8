import {
  evaluateRules,
  formatEvaluation,
  getRuleError,
  isRuleForStageType,
} from './threshold-rules';

function buildRule(kind, min, max, overrides = {}) {
  return { parameter: 'pcwp', kind, min, max, stageTypes: ['rest'], ...overrides };
}

describe('evaluateRules', () => {
  it.each([
    ['lower', 25, null, 24, 'flagged'],
    ['lower', 25, null, 25, 'within'],
    ['upper', null, 15, 15, 'within'],
    ['upper', null, 15, 16, 'flagged'],
    ['upper', null, 0, 1, 'flagged'],
    ['range', 8, 12, 7, 'flagged'],
    ['range', 8, 12, 8, 'within'],
    ['range', 8, 12, 12, 'within'],
    ['range', 8, 12, 13, 'flagged'],
    ['pcwpSpecial', 25, null, 0, 'flagged'],
    ['pcwpSpecial', 25, null, 150, 'within'],
    ['pcwpSpecial', null, 15, 16, 'flagged'],
  ])('judges a %s rule (min %s, max %s) at %s as %s', (kind, min, max, value, status) => {
    expect(evaluateRules([buildRule(kind, min, max)], value).status).toBe(status);
  });

  it('ignores a bound that the kind does not read', () => {
    expect(evaluateRules([buildRule('upper', 10, 15)], 5)).toEqual({
      status: 'within',
      limitText: '≤ 15',
    });
  });

  it('flags on one failure, and names only the broken limit', () => {
    const rules = [buildRule('lower', 5, null), buildRule('upper', null, 15)];
    expect(formatEvaluation(evaluateRules(rules, 18))).toBe('Flagged, limit ≤ 15');
  });

  it('keeps the limit of a missing value without judging it', () => {
    expect(evaluateRules([buildRule('range', 8, 12)], null)).toEqual({
      status: 'notEvaluated',
      limitText: '8 to 12',
    });
  });

  it('does not judge a value without rules', () => {
    expect(formatEvaluation(evaluateRules([], 18))).toBeNull();
  });
});

describe('getRuleError', () => {
  it.each([
    [buildRule('lower', null, 15), 'Enter a minimum'],
    [buildRule('upper', 5, null), 'Enter a maximum'],
    [buildRule('range', 5, null), 'Enter a maximum'],
    [buildRule('range', 13, 12), 'The minimum is above the maximum'],
    [buildRule('pcwpSpecial', 13, 12), 'The minimum is above the maximum'],
    [buildRule('pcwpSpecial', null, null), 'Enter a minimum, a maximum or both'],
    [buildRule('pcwpSpecial', 25, null, { stageTypes: [] }), 'Choose at least one stage'],
    [
      buildRule('pcwpSpecial', 25, null, { parameter: 'rap' }),
      'A special PCWP rule applies to PCWP only',
    ],
  ])('refuses %j', (rule, message) => {
    expect(getRuleError(rule).message).toBe(message);
  });

  it('accepts equal bounds of zero', () => {
    expect(getRuleError(buildRule('range', 0, 0))).toBeNull();
  });
});

it.each([
  [[], true],
  [['rest', 'legsUp'], true],
  [['exercise'], false],
])('matches stageTypes %j to Legs Up: %s', (stageTypes, isMatch) => {
  expect(isRuleForStageType(buildRule('upper', null, 15, { stageTypes }), 'legsUp')).toBe(isMatch);
});
