import { MAX_CARDIAC_OUTPUT } from './constants';
import type { NumberRange } from './number-input';

/** One row of the table that drives the fields, the record schema, the rules and the report. */
export interface Parameter extends NumberRange {
  label: string;
  shortLabel: string;
}

function defineParameter(label: string, range: NumberRange, shortLabel = label): Parameter {
  return { label, shortLabel, ...range };
}

const PRESSURE = { min: 0, max: 150, decimals: 0, unit: 'mmHg' };
const GRADIENT = { ...PRESSURE, min: -PRESSURE.max };
const SATURATION = { min: 0, max: 100, decimals: 2, unit: '%' };
const HEART_RATE = { min: 20, max: 250, decimals: 0, unit: 'bpm' };
const FLOW = { min: 0.5, max: MAX_CARDIAC_OUTPUT, decimals: 2, unit: 'L/min' };
const SLOPE = { min: -300, max: 300, decimals: 1, unit: 'mmHg/L/min' };

/** Values that the user types. `decimals` is the most that a field accepts. */
export const INPUT_PARAMETERS = {
  sbp: defineParameter('Systolic BP', { ...PRESSURE, min: 40, max: 300 }, 'SBP'),
  dbp: defineParameter('Diastolic BP', { ...PRESSURE, min: 10, max: 200 }, 'DBP'),
  hr: defineParameter('Heart rate', HEART_RATE, 'HR'),
  spo2: defineParameter('SpO₂', SATURATION),
  rap: defineParameter('RAP', PRESSURE),
  spap: defineParameter('sPAP', PRESSURE),
  dpap: defineParameter('dPAP', PRESSURE),
  mpapMeasured: defineParameter('mPAP (measured)', PRESSURE),
  pcwp: defineParameter('PCWP', PRESSURE),
  vHigh: defineParameter('V-high', PRESSURE),
  vLow: defineParameter('V-low', PRESSURE),
  coThermo: defineParameter('Thermodilution CO', FLOW, 'CO'),
  hb: defineParameter('Hb', { min: 3, max: 25, decimals: 2, unit: 'g/dL' }),
  saO2: defineParameter('Arterial saturation', SATURATION, 'SaO₂'),
  svO2: defineParameter('Venous saturation', SATURATION, 'SvO₂'),
  paO2: defineParameter('Arterial PO₂', { min: 20, max: 700, decimals: 2, unit: 'mmHg' }, 'PaO₂'),
  pvO2: defineParameter('Venous PO₂', { min: 5, max: 150, decimals: 2, unit: 'mmHg' }, 'PvO₂'),
  hrFick: defineParameter('HR Fick', HEART_RATE),
  vo2Measured: defineParameter('Measured VO₂', { min: 50, max: 6000, decimals: 2, unit: 'mL/min' }),
  wattLoad: defineParameter('Watt load', { min: 0, max: 500, decimals: 0, unit: 'W' }),
};

/** Calculated values. `decimals` is the rounding; the range limits only threshold bounds. */
export const DERIVED_PARAMETERS = {
  mpap: defineParameter('mPAP', PRESSURE),
  tpg: defineParameter('TPG', GRADIENT),
  pcwpRapGradient: defineParameter('PCWP − RAP', GRADIENT),
  cardiacOutput: defineParameter('CO', { ...FLOW, min: 0, decimals: 1 }),
  cardiacIndex: defineParameter('CI', { min: 0, max: 60, decimals: 1, unit: 'L/min/m²' }),
  strokeVolume: defineParameter('SV', { min: 0, max: 2000, decimals: 1, unit: 'mL' }),
  pvr: defineParameter('PVR', { min: 0, max: 300, decimals: 1, unit: 'WU' }),
  mpapCoSlope: defineParameter('mPAP/CO slope', SLOPE),
  pcwpCoSlope: defineParameter('PCWP/CO slope', SLOPE),
};

export const PARAMETERS = { ...INPUT_PARAMETERS, ...DERIVED_PARAMETERS };

export type InputKey = keyof typeof INPUT_PARAMETERS;
export type DerivedKey = keyof typeof DERIVED_PARAMETERS;
export type ParameterKey = InputKey | DerivedKey;

/** A value that is displayed with a status, and that a threshold rule can name. */
export type ReadingKey = Exclude<ParameterKey, 'mpapMeasured' | 'coThermo'>;

export const INPUT_KEYS = Object.keys(INPUT_PARAMETERS) as InputKey[];
export const VITAL_KEYS = ['sbp', 'dbp', 'hr', 'spo2'] as const;
export const FICK_KEYS = ['hb', 'saO2', 'svO2', 'paO2', 'pvO2', 'hrFick', 'vo2Measured'] as const;
export const SLOPE_KEYS = ['mpapCoSlope', 'pcwpCoSlope'] as const;

/** Returns the reading that displays `key`, and whose rules colour its field. */
export function getReadingKey(key: ParameterKey): ReadingKey {
  if (key === 'mpapMeasured') return 'mpap';
  if (key === 'coThermo') return 'cardiacOutput';
  return key;
}

export const READING_KEYS = (Object.keys(PARAMETERS) as ParameterKey[]).filter(
  (key): key is ReadingKey => getReadingKey(key) === key,
);

export function isDerivedKey(key: ParameterKey): key is DerivedKey {
  return key in DERIVED_PARAMETERS;
}

export function isKeyOf<Key extends ParameterKey>(
  keys: readonly Key[],
  key: ParameterKey,
): key is Key {
  return keys.some((candidateKey) => candidateKey === key);
}

/** Derived values keep their trailing zero ("3.0"); entered values are shown as entered. */
export function getDisplayDecimals(key: ParameterKey): number {
  return isDerivedKey(key) ? DERIVED_PARAMETERS[key].decimals : 0;
}
