import { CM_PER_IN, KG_PER_LB, POWER_LAW_BSA, SQUARE_ROOT_BSA_DIVISOR } from './constants';
import type { NumberRange } from './number-input';
import { formatNumber, roundDecimal } from './rounding';
import type { BodySize, HeightUnit, WeightUnit } from './types';

export type BodyUnit = WeightUnit | HeightUnit;

export interface BodySurfaceArea {
  squareRoot: number;
  powerLaw: number;
}

const METRIC_FACTORS: Record<BodyUnit, number> = { kg: 1, lb: KG_PER_LB, cm: 1, in: CM_PER_IN };
const OTHER_UNITS: Record<BodyUnit, BodyUnit> = { kg: 'lb', lb: 'kg', cm: 'in', in: 'cm' };

/** Returns the two-decimal values in `unit` whose metric value, at one decimal, is in range. */
function createRange(unit: BodyUnit, metricMin: number, metricMax: number): NumberRange {
  const hundredthsPerMetricUnit = 100 / METRIC_FACTORS[unit];
  const minHundredths = roundDecimal((metricMin - 0.05) * hundredthsPerMetricUnit, 6);
  const exclusiveMaxHundredths = roundDecimal((metricMax + 0.05) * hundredthsPerMetricUnit, 6);
  return {
    min: Math.ceil(minHundredths) / 100,
    max: (Math.ceil(exclusiveMaxHundredths) - 1) / 100,
    decimals: 2,
    unit,
  };
}

export const BODY_RANGES: Record<BodyUnit, NumberRange> = {
  kg: createRange('kg', 20, 300),
  lb: createRange('lb', 20, 300),
  cm: createRange('cm', 100, 230),
  in: createRange('in', 100, 230),
};

/** Returns `value` in kg or in cm, unrounded. */
export function convertToMetric(value: number, unit: BodyUnit): number {
  return value * METRIC_FACTORS[unit];
}

/** Formats `value` in the other unit of its dimension: 180 and `lb` give "81.6 kg". */
export function formatInOtherUnit(value: number, unit: BodyUnit): string {
  const otherUnit = OTHER_UNITS[unit];
  const convertedValue = convertToMetric(value, unit) / METRIC_FACTORS[otherUnit];
  return `${formatNumber(roundDecimal(convertedValue, 1), 1)} ${otherUnit}`;
}

/** Returns both unrounded areas in m², or null if weight or height is missing. */
export function calculateBsa(size: BodySize): BodySurfaceArea | null {
  if (size.weightValue === null || size.heightValue === null) return null;
  const weightKg = convertToMetric(size.weightValue, size.weightUnit);
  const heightCm = convertToMetric(size.heightValue, size.heightUnit);
  const { factor, weightExponent, heightExponent } = POWER_LAW_BSA;
  return {
    squareRoot: Math.sqrt((heightCm * weightKg) / SQUARE_ROOT_BSA_DIVISOR),
    powerLaw: factor * weightKg ** weightExponent * heightCm ** heightExponent,
  };
}

/** Returns both areas at one decimal, as they are displayed and as CI uses them. */
export function calculateRoundedBsa(size: BodySize): BodySurfaceArea | null {
  const bsa = calculateBsa(size);
  if (bsa === null) return null;
  return { squareRoot: roundDecimal(bsa.squareRoot, 1), powerLaw: roundDecimal(bsa.powerLaw, 1) };
}

export function formatBsa(size: BodySize, formula: keyof BodySurfaceArea): string {
  return formatNumber(calculateRoundedBsa(size)?.[formula] ?? null, 1);
}
