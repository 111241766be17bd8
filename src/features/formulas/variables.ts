import { VO2_ESTIMATE } from '@/domain/constants';
import { PARAMETERS, type ParameterKey } from '@/domain/parameters';

export interface Variable {
  symbol: string;
  description: string;
  unit: string;
}

function describeParameter(key: ParameterKey, description: string, symbol?: string): Variable {
  const { shortLabel, unit } = PARAMETERS[key];
  return { symbol: symbol ?? shortLabel, description, unit };
}

const { male, female } = VO2_ESTIMATE.intercept;

export const VARIABLES = {
  weightLb: { symbol: 'pounds', description: 'Weight as entered', unit: 'lb' },
  heightIn: { symbol: 'inches', description: 'Height as entered', unit: 'in' },
  weight: { symbol: 'weight', description: 'Body weight', unit: 'kg' },
  height: { symbol: 'height', description: 'Body height', unit: 'cm' },
  squareRootBsa: { symbol: 'BSA', description: 'Square-root body surface area', unit: 'm²' },
  powerLawBsa: { symbol: 'BSA', description: 'Power-law body surface area', unit: 'm²' },
  roundedBsa: { symbol: 'BSA', description: 'Body surface area, at one decimal', unit: 'm²' },
  age: { symbol: 'age', description: 'Completed years on the procedure date', unit: 'years' },
  sexTerm: { symbol: 'k', description: `${male} for males, ${female} for females`, unit: 'mL/min' },
  rap: describeParameter('rap', 'Right atrial pressure'),
  spap: describeParameter('spap', 'Systolic PA pressure'),
  dpap: describeParameter('dpap', 'Diastolic PA pressure'),
  mpap: describeParameter('mpap', 'Mean PA pressure'),
  pcwp: describeParameter('pcwp', 'Wedge pressure, direct or from V-waves'),
  vHigh: describeParameter('vHigh', 'High point of the V-wave'),
  vLow: describeParameter('vLow', 'Low point of the V-wave'),
  tpg: describeParameter('tpg', 'Transpulmonary gradient'),
  pcwpRapGradient: describeParameter('pcwpRapGradient', 'PCWP − RAP', 'Gradient'),
  hb: describeParameter('hb', 'Hemoglobin'),
  saO2: describeParameter('saO2', 'Arterial saturation'),
  svO2: describeParameter('svO2', 'Mixed venous saturation'),
  paO2: describeParameter('paO2', 'Arterial PO₂'),
  pvO2: describeParameter('pvO2', 'Mixed venous PO₂'),
  caO2: { symbol: 'CaO₂', description: 'Arterial oxygen content', unit: 'mL/dL' },
  cvO2: { symbol: 'CvO₂', description: 'Venous oxygen content', unit: 'mL/dL' },
  avDifference: { symbol: 'A–V diff', description: 'A–V oxygen difference', unit: 'mL/dL' },
  vo2: describeParameter('vo2Measured', 'Oxygen consumption', 'VO₂'),
  cardiacOutput: describeParameter('cardiacOutput', 'Cardiac output'),
  cardiacIndex: describeParameter('cardiacIndex', 'Cardiac index'),
  heartRate: describeParameter('hr', 'Heart rate'),
  strokeVolume: describeParameter('strokeVolume', 'Stroke volume'),
  pvr: describeParameter('pvr', 'Resistance (Wood units)'),
  restMpap: describeParameter('mpap', 'mPAP of the first Rest stage', 'Rest mPAP'),
  restPcwp: describeParameter('pcwp', 'PCWP of the first Rest stage', 'Rest PCWP'),
  restOutput: describeParameter('cardiacOutput', 'CO of the first Rest stage', 'Rest CO'),
  mpapCoSlope: describeParameter('mpapCoSlope', 'Rise in mPAP per rise in CO', 'Slope'),
  pcwpCoSlope: describeParameter('pcwpCoSlope', 'Rise in PCWP per rise in CO', 'Slope'),
} satisfies Record<string, Variable>;

export type VariableKey = keyof typeof VARIABLES;

export function isVariableKey(name: string): name is VariableKey {
  return name in VARIABLES;
}
