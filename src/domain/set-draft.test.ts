import { createTestUid } from '@test/support/builders';

import { DEFAULT_THRESHOLD_SET, DEFAULT_THRESHOLD_SETS } from './preinstalled-sets';
import { createEmptyRuleDraft } from './rule-draft';
import { createSetDraft, duplicateSet, MAX_SET_NAME_LENGTH, parseSetDraft } from './set-draft';

const CUSTOM_SET = { ...DEFAULT_THRESHOLD_SET, id: 'custom', name: 'Site 04' };

function parseEdits(thresholdSet, getChanges, storedSets = DEFAULT_THRESHOLD_SETS) {
  const draft = createSetDraft(thresholdSet, createTestUid);
  return parseSetDraft({ ...draft, ...getChanges(draft) }, storedSets);
}

const keepFirstRule = ({ rules }) => ({ rules: rules.slice(0, 1) });

it.each(DEFAULT_THRESHOLD_SETS)('saves an unchanged $name as it was', (thresholdSet) => {
  expect(parseEdits(thresholdSet, () => ({})).thresholdSet).toEqual(thresholdSet);
});

it.each([
  ['a preinstalled set', DEFAULT_THRESHOLD_SET],
  ['its copy', CUSTOM_SET],
])('updates the study parameters of %s with its rules', (_description, thresholdSet) => {
  expect(parseEdits(thresholdSet, keepFirstRule).thresholdSet.studyParams).toBe('Rest: RAP ≤ 14');
});

it('keeps study parameters that the user wrote', () => {
  const result = parseEdits({ ...CUSTOM_SET, studyParams: 'Protocol v3' }, keepFirstRule);
  expect(result.thresholdSet.studyParams).toBe('Protocol v3');
});

it.each([
  ['  ', 'Enter a name'],
  ['W'.repeat(61), 'Use at most 60 characters'],
  [' site 04 ', 'Another set has this name'],
  ['allay-hf', 'Another set has this name'],
])('refuses the name %j', (name, message) => {
  expect(parseEdits(DEFAULT_THRESHOLD_SET, () => ({ name }), [CUSTOM_SET])).toEqual({
    kind: 'invalidName',
    message,
  });
});

it('refuses a set with an invalid rule instead of dropping the rule', () => {
  const addRule = ({ rules }) => ({ rules: [...rules, createEmptyRuleDraft('uid', 'rap')] });
  expect(parseEdits(CUSTOM_SET, addRule)).toEqual({ kind: 'invalidRule', ruleIndex: 5 });
});

describe('duplicateSet', () => {
  it('takes the first unused name', () => {
    const firstCopy = duplicateSet(CUSTOM_SET, 'first', [CUSTOM_SET]);
    const secondCopy = duplicateSet(CUSTOM_SET, 'second', [CUSTOM_SET, firstCopy]);
    expect([firstCopy.name, secondCopy.name]).toEqual(['Site 04 copy', 'Site 04 copy 2']);
  });

  it('stays within the name limit', () => {
    const sourceSet = { ...CUSTOM_SET, name: 'W'.repeat(MAX_SET_NAME_LENGTH) };
    expect(duplicateSet(sourceSet, 'copy', [sourceSet]).name).toHaveLength(MAX_SET_NAME_LENGTH);
  });
});
