import fc from 'fast-check';

import { formatNumber, hasAtMostDecimals, roundDecimal } from './rounding';

/** Rounds `numerator / denominator` to tenths in integer arithmetic, ties away from zero. */
function roundQuotientExactly(numerator, denominator) {
  const tenths =
    (20n * BigInt(Math.abs(numerator)) + BigInt(denominator)) / BigInt(2 * denominator);
  return Number(numerator < 0 ? -tenths : tenths) / 10;
}

describe('roundDecimal', () => {
  it.each([
    [4.1 / 2, 1, 2.1],
    [2.8 / 1.6, 1, 1.8],
    [1.005, 2, 1.01],
    [22.5, 0, 23],
    [-2.5, 0, -3],
    [-0.25, 1, -0.3],
  ])('rounds the tie %p at %i decimals to %p', (value, decimals, expected) => {
    expect(roundDecimal(value, decimals)).toBe(expected);
  });

  it('rounds down just below a tie', () => {
    expect(roundDecimal(2.0499999, 1)).toBe(2);
  });

  it.each([-0, -0.04])('returns positive zero for %p', (value) => {
    expect(roundDecimal(value, 1)).toBe(0);
  });

  it('agrees with integer arithmetic on quotients of two-decimal values', () => {
    const denominators = fc.oneof(
      fc.constantFrom(160, 200, 400),
      fc.integer({ min: 1, max: 4000 }),
    );
    const property = fc.property(
      fc.integer({ min: -15_000, max: 15_000 }),
      denominators,
      (numerator, denominator) => {
        const quotient = numerator / 100 / (denominator / 100);
        expect(roundDecimal(quotient, 1)).toBe(roundQuotientExactly(numerator, denominator));
      },
    );
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });
});

describe('formatNumber', () => {
  it.each([
    [3, 1, '3.0'],
    [24, 0, '24'],
    [4.05, 1, '4.05'],
    [-4, 0, '−4'],
    [-0, 1, '0.0'],
    [null, 1, '—'],
  ])('formats %p with at least %i decimals as %s', (value, minDecimals, expected) => {
    expect(formatNumber(value, minDecimals)).toBe(expected);
  });
});

it.each([
  [4.05, true],
  [1.1, true],
  [4.051, false],
])('hasAtMostDecimals(%p, 2) is %p', (value, expected) => {
  expect(hasAtMostDecimals(value, 2)).toBe(expected);
});
