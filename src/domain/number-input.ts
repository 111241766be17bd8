import { formatNumber, hasAtMostDecimals } from './rounding';

/** The values that a numeric input accepts. */
export interface NumberRange {
  min: number;
  max: number;
  decimals: number;
  unit: string;
}

export interface NumberInputResult {
  /** Null for empty and for refused text. */
  value: number | null;
  errorMessage: string | null;
  /** True if the text is refused but appending digits can make it valid. */
  isIncomplete: boolean;
}

const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/** Maps the digits and separators of localized keypads to ASCII. */
function normalizeNumberText(text: string): string {
  return text
    .trim()
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[,٫]/g, '.')
    .replace('−', '-');
}

/** Parses a decimal with a point or a comma as its separator. Any other text gives null. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeNumberText(text);
  if (!DECIMAL_PATTERN.test(normalizedText)) return null;
  const value = Number(normalizedText);
  if (!Number.isFinite(value)) return null;
  // Converts negative zero to zero.
  return value === 0 ? 0 : value;
}

/** Fractional bounds above 1 come from a unit conversion, and are shown as whole numbers. */
export function formatRange({ min, max }: NumberRange): string {
  const displayedMin = min > 1 ? Math.ceil(min) : min;
  const separator = min < 0 ? ' to ' : '–';
  return `${formatNumber(displayedMin)}${separator}${formatNumber(Math.floor(max))}`;
}

/** Returns the message for a `value` that `range` refuses, or null if it is accepted. */
export function getRangeError(value: number, range: NumberRange): string | null {
  const rangeText = formatRangeWithUnit(range);
  if (value < range.min || value > range.max) return `Enter ${rangeText}`;
  if (hasAtMostDecimals(value, range.decimals)) return null;
  return range.decimals === 0
    ? `Enter a whole number, ${rangeText}`
    : `Enter ${rangeText}, ${formatDecimalLimit(range)}`;
}

export function formatDecimalLimit({ decimals }: NumberRange): string {
  return `up to ${decimals} ${decimals === 1 ? 'decimal' : 'decimals'}`;
}

export function formatRangeWithUnit(range: NumberRange): string {
  return `${formatRange(range)} ${range.unit}`.trim();
}

function canReachRange(normalizedText: string, range: NumberRange): boolean {
  if (normalizedText === '-' || normalizedText === '-.') return range.min < 0;
  if (normalizedText === '.') return range.decimals > 0 && range.min < 1;
  const value = parseDecimal(normalizedText);
  if (value === null || value < 0 || value > range.max) return false;

  const fractionDigits = normalizedText.split('.')[1];
  if (fractionDigits !== undefined) {
    return (
      fractionDigits.length < range.decimals && value + 10 ** -fractionDigits.length > range.min
    );
  }
  // With n more integer digits, the text covers [value × 10ⁿ, (value + 1) × 10ⁿ).
  return [1, 10, 100, 1000].some(
    (scale) => value * scale <= range.max && (value + 1) * scale > range.min,
  );
}

export function validateNumberInput(text: string, range: NumberRange): NumberInputResult {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { value: null, errorMessage: null, isIncomplete: false };

  const value = parseDecimal(normalizedText);
  const errorMessage =
    value === null ? `Enter a number, ${formatRangeWithUnit(range)}` : getRangeError(value, range);
  if (errorMessage === null) return { value, errorMessage, isIncomplete: false };
  return { value: null, errorMessage, isIncomplete: canReachRange(normalizedText, range) };
}
