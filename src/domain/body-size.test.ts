import fc from 'fast-check';

import { BODY_RANGES, calculateBsa, formatBsa, formatInOtherUnit } from './body-size';
import { validateNumberInput } from './number-input';

function buildSize(weightValue, heightValue, weightUnit = 'kg', heightUnit = 'cm') {
  return { weightValue, heightValue, weightUnit, heightUnit };
}

it('calculates both areas for 80 kg and 180 cm', () => {
  expect(calculateBsa(buildSize(80, 180))).toEqual({
    squareRoot: 2,
    powerLaw: expect.closeTo(1.9964, 4),
  });
});

it.each([
  ['squareRoot', '2.3'],
  ['powerLaw', '2.2'],
])('shows the %s area of 120 kg and 165 cm as %s', (formula, expected) => {
  expect(formatBsa(buildSize(120, 165), formula)).toBe(expected);
});

it.each([buildSize(null, 180), buildSize(80, null)])('has no area for %j', (size) => {
  expect(formatBsa(size, 'squareRoot')).toBe('—');
});

it('gives the same areas in lb and in as in kg and cm', () => {
  const property = fc.property(
    fc.integer({ min: 4400, max: 66_100 }).map((hundredths) => hundredths / 100),
    fc.integer({ min: 3940, max: 9050 }).map((hundredths) => hundredths / 100),
    (pounds, inches) => {
      const metricBsa = calculateBsa(buildSize(pounds * 0.45359237, inches * 2.54));
      expect(calculateBsa(buildSize(pounds, inches, 'lb', 'in'))).toEqual(metricBsa);
    },
  );
  fc.assert(property, { seed: 1 });
});

it.each([
  [180, 'lb', '81.6 kg'],
  [80, 'kg', '176.4 lb'],
  [70, 'in', '177.8 cm'],
  [180, 'cm', '70.9 in'],
])('shows %d %s as %s', (value, unit, expected) => {
  expect(formatInOtherUnit(value, unit)).toBe(expected);
});

describe('ranges are checked in kg and cm at one decimal', () => {
  it.each([
    ['19.95', '19.94', 'kg'],
    ['300.04', '300.05', 'kg'],
    ['43.99', '43.98', 'lb'],
    ['661.49', '661.5', 'lb'],
    ['99.95', '99.94', 'cm'],
    ['39.36', '39.35', 'in'],
    ['90.57', '90.58', 'in'],
  ])('accepts %s and refuses %s %s', (acceptedText, refusedText, unit) => {
    expect(validateNumberInput(acceptedText, BODY_RANGES[unit]).value).toBe(Number(acceptedText));
    expect(validateNumberInput(refusedText, BODY_RANGES[unit]).value).toBeNull();
  });

  it.each([
    ['kg', 'Enter 20–300 kg'],
    ['lb', 'Enter 44–661 lb'],
    ['cm', 'Enter 100–230 cm'],
    ['in', 'Enter 40–90 in'],
  ])('names the range in %s', (unit, expected) => {
    expect(validateNumberInput('999', BODY_RANGES[unit]).errorMessage).toBe(expected);
  });
});
