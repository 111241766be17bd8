import { CM_PER_IN, KG_PER_LB, POWER_LAW_BSA, SQUARE_ROOT_BSA_DIVISOR } from '@/domain/constants';

import { CITATIONS } from './citations';
import { type Formula, ROUNDING_TEXTS } from './formula';

const { factor, weightExponent, heightExponent } = POWER_LAW_BSA;

export const BODY_FORMULAS = {
  squareRootBsa: {
    title: 'Square-root BSA',
    result: 'squareRootBsa',
    expression: { text: `√({height} × {weight} / ${SQUARE_ROOT_BSA_DIVISOR})` },
    note: 'The BSA shown for the patient, and the one used for thermodilution CI.',
    rounding: ROUNDING_TEXTS.bsa,
    citations: [CITATIONS.mosteller],
  },
  powerLawBsa: {
    title: 'Power-law BSA',
    result: 'powerLawBsa',
    expression: { text: `${factor} × {weight}^${weightExponent} × {height}^${heightExponent}` },
    note: 'Used only with the Fick method: for CI and, unrounded, for estimated VO₂.',
    rounding: ROUNDING_TEXTS.bsa,
    citations: [CITATIONS.duBois],
  },
  weight: {
    title: 'Pounds to kilograms',
    result: 'weight',
    expression: { text: `{weightLb} × ${KG_PER_LB}` },
    rounding: ROUNDING_TEXTS.intermediate,
    citations: [],
  },
  height: {
    title: 'Inches to centimeters',
    result: 'height',
    expression: { text: `{heightIn} × ${CM_PER_IN}` },
    rounding: ROUNDING_TEXTS.intermediate,
    citations: [],
  },
} satisfies Record<string, Formula>;
