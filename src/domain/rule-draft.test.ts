import {
  createEmptyRuleDraft,
  createRuleDraft,
  parseRuleDraft,
  setRuleParameter,
  toggleRuleStageType,
} from './rule-draft';

function buildDraft(kind, min, max, parameter = 'pcwp') {
  return { uid: 'uid', parameter, kind, stageTypes: ['exercise'], boundTexts: { min, max } };
}

describe('parseRuleDraft', () => {
  it.each(['2x', '151', '15.5', '-', '.'])('refuses %j in an optional bound', (text) => {
    expect(parseRuleDraft(buildDraft('pcwpSpecial', '10', text))).toMatchObject({
      rule: null,
      error: { field: 'max' },
    });
  });

  it('reads an empty optional bound as no bound', () => {
    expect(parseRuleDraft(buildDraft('pcwpSpecial', '25', ' ')).rule).toMatchObject({
      min: 25,
      max: null,
    });
  });

  it('drops the text of a bound that the kind does not read', () => {
    expect(parseRuleDraft(buildDraft('upper', '2x', '1,7', 'pvr')).rule).toMatchObject({
      min: null,
      max: 1.7,
    });
  });

  it('refuses a bound that is finer than the displayed value', () => {
    expect(parseRuleDraft(buildDraft('upper', '', '1.75', 'pvr')).rule).toBeNull();
  });

  it('refuses a new rule until it has a maximum', () => {
    expect(parseRuleDraft(createEmptyRuleDraft('uid', 'pcwp')).error.message).toBe(
      'Enter a maximum',
    );
  });

  it('restores negative and zero bounds from their text', () => {
    const rule = { parameter: 'pcwpCoSlope', kind: 'range', min: -1.5, max: 0, stageTypes: [] };
    expect(parseRuleDraft(createRuleDraft('uid', rule)).rule).toEqual(rule);
  });
});

it.each([
  ['25', '', 'lower'],
  ['', '15', 'upper'],
  ['5', '15', 'range'],
])(
  'converts a special rule with bounds %j and %j to %s for another parameter',
  (min, max, kind) => {
    expect(setRuleParameter(buildDraft('pcwpSpecial', min, max), 'rap').kind).toBe(kind);
  },
);

it.each([
  ['rest', ['rest', 'exercise']],
  ['exercise', []],
])('toggles %s in an Exercise rule', (stageType, expectedTypes) => {
  expect(toggleRuleStageType(buildDraft('upper', '', '15'), stageType).stageTypes).toEqual(
    expectedTypes,
  );
});
