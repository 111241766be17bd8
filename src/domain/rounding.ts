/** Fewer digits than a double holds, so that 2.0499999999999998 is treated as the tie 2.05. */
const SIGNIFICANT_DIGITS = 12;

export const MISSING_VALUE_TEXT = '—';

/** Rounds ties away from zero in decimal terms. Never returns negative zero. */
export function roundDecimal(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const scaledMagnitude = Number((Math.abs(value) * scale).toPrecision(SIGNIFICANT_DIGITS));
  const magnitude = Math.round(scaledMagnitude) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/**
 * Formats `value` with a true minus sign and at least `minDecimals` decimals. It never rounds: a
 * value with more decimals keeps them.
 */
export function formatNumber(value: number | null, minDecimals = 0): string {
  if (value === null) return MISSING_VALUE_TEXT;
  const text = hasAtMostDecimals(value, minDecimals) ? value.toFixed(minDecimals) : String(value);
  return text.replace('-', '−');
}

export function hasAtMostDecimals(value: number, decimals: number): boolean {
  return roundDecimal(value, decimals) === value;
}
