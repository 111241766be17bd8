import { MIN_SLOPE_CO_RISE, ML_PER_L } from '@/domain/constants';

import { CITATIONS } from './citations';
import { type Formula, ROUNDING_TEXTS } from './formula';

export const FLOW_FORMULAS = {
  thermoOutput: {
    title: 'Thermodilution cardiac output',
    result: 'cardiacOutput',
    expression: null,
    note: 'The entered value, shown as CO (T). CI, SV, PVR and the slopes use all of its decimals.',
    rounding: ROUNDING_TEXTS.oneDecimal,
    citations: [],
  },
  cardiacIndex: {
    title: 'Cardiac index',
    result: 'cardiacIndex',
    expression: { text: '{cardiacOutput}', divisor: '{roundedBsa}' },
    note: 'Thermodilution uses the square-root BSA, and Fick the power-law BSA. BSA is rounded to one decimal first.',
    rounding: ROUNDING_TEXTS.oneDecimal,
    citations: [CITATIONS.rosenkranz],
  },
  strokeVolume: {
    title: 'Stroke volume',
    result: 'strokeVolume',
    expression: { text: `${ML_PER_L} × {cardiacOutput}`, divisor: '{heartRate}' },
    note: 'Thermodilution uses the heart rate in Vitals, and Fick uses HR Fick.',
    rounding: ROUNDING_TEXTS.oneDecimal,
    citations: [],
  },
  pvr: {
    title: 'Pulmonary vascular resistance',
    result: 'pvr',
    expression: { text: '{tpg}', divisor: '{cardiacOutput}' },
    absenceNote: 'There is no result if the displayed TPG is 0 or less.',
    rounding: ROUNDING_TEXTS.oneDecimal,
    citations: [CITATIONS.rosenkranz],
  },
} satisfies Record<string, Formula>;

const SLOPE_DIVISOR = '{cardiacOutput} − {restOutput}';
const SLOPE_NOTE = `From the first Rest stage to an Exercise stage. Both need the same CO method, VO₂ source and mPAP source, and CO must rise by at least ${MIN_SLOPE_CO_RISE} L/min.`;

export const SLOPE_FORMULAS = {
  mpapCoSlope: {
    title: 'mPAP/CO slope',
    result: 'mpapCoSlope',
    expression: { text: '{mpap} − {restMpap}', divisor: SLOPE_DIVISOR },
    note: SLOPE_NOTE,
    rounding: ROUNDING_TEXTS.oneDecimal,
    citations: [CITATIONS.humbert],
  },
  pcwpCoSlope: {
    title: 'PCWP/CO slope',
    result: 'pcwpCoSlope',
    expression: { text: '{pcwp} − {restPcwp}', divisor: SLOPE_DIVISOR },
    note: SLOPE_NOTE,
    rounding: ROUNDING_TEXTS.oneDecimal,
    citations: [CITATIONS.zeder],
  },
} satisfies Record<string, Formula>;
