import { createValueArbitrary } from '@test/arbitraries/patient-inputs';
import fc from 'fast-check';

import { parseDecimal, validateNumberInput } from './number-input';
import { INPUT_KEYS, INPUT_PARAMETERS, PARAMETERS } from './parameters';

const validateField = (key, text) => validateNumberInput(text, PARAMETERS[key]);

describe('parseDecimal', () => {
  it.each([
    ['4.5', 4.5],
    ['4,5', 4.5],
    ['.9', 0.9],
    ['4.', 4],
    [' 4.05 ', 4.05],
    ['007', 7],
    ['−3', -3],
    ['-0', 0],
    ['٤٫٥', 4.5],
    ['۱۲', 12],
    ['４.５', 4.5],
  ])('reads %p as %p', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '.', '-', '4.5.1', '1,000.5', '4 5', '12abc', '1e3', '0x10', 'Infinity', 'NaN'])(
    'refuses %p',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  it('refuses a number that overflows', () => {
    expect(parseDecimal('9'.repeat(400))).toBeNull();
  });
});

describe('validateNumberInput', () => {
  it('has no value and no error for an empty field', () => {
    expect(validateField('rap', ' ')).toMatchObject({ value: null, errorMessage: null });
  });

  it('accepts each keystroke of 4.05', () => {
    const values = ['4', '4.', '4.0', '4.05'].map((text) => validateField('coThermo', text).value);
    expect(values).toEqual([4, 4, 4, 4.05]);
  });

  it.each([
    ['sbp', 168],
    ['dbp', 84],
    ['pcwp', 0],
    ['pcwp', 150],
    ['wattLoad', 0],
    ['coThermo', 0.5],
    ['tpg', -4],
  ])('accepts %s %d', (key, value) => {
    expect(validateField(key, String(value))).toMatchObject({ value, errorMessage: null });
  });

  it.each([
    ['pcwp', '180', 'Enter 0–150 mmHg'],
    ['pcwp', '-1', 'Enter 0–150 mmHg'],
    ['pcwp', '12.5', 'Enter a whole number, 0–150 mmHg'],
    ['pcwp', 'abc', 'Enter a number, 0–150 mmHg'],
    ['coThermo', '4.051', 'Enter 0.5–40 L/min, up to 2 decimals'],
    ['coThermo', '0.4', 'Enter 0.5–40 L/min'],
    ['hb', '2.9', 'Enter 3–25 g/dL'],
    ['sbp', '35', 'Enter 40–300 mmHg'],
    ['tpg', '-151', 'Enter −150 to 150 mmHg'],
  ])('refuses %s %p at once: %s', (key, text, errorMessage) => {
    expect(validateField(key, text)).toEqual({ value: null, errorMessage, isIncomplete: false });
  });

  it.each([
    ['sbp', '1'],
    ['sbp', '16'],
    ['hb', '1'],
    ['coThermo', '0'],
    ['coThermo', '0,'],
    ['coThermo', '.'],
    ['tpg', '-'],
  ])('stores no value for %s %p, which more digits can complete', (key, text) => {
    expect(validateField(key, text)).toMatchObject({ value: null, isIncomplete: true });
  });

  it('raises no immediate error while a valid value is typed', () => {
    const fieldValues = fc
      .constantFrom(...INPUT_KEYS)
      .chain((key) => fc.tuple(fc.constant(key), createValueArbitrary(INPUT_PARAMETERS[key])));
    const property = fc.property(fieldValues, ([key, value]) => {
      const text = String(value);
      const results = [...text].map((_, index) => validateField(key, text.slice(0, index + 1)));
      expect(results.filter((result) => result.errorMessage && !result.isIncomplete)).toEqual([]);
      expect(results.at(-1).value).toBe(value);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
