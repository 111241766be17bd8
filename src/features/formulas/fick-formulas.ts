import {
  DL_PER_L,
  HB_OXYGEN_CAPACITY,
  MAX_CARDIAC_OUTPUT,
  OXYGEN_SOLUBILITY,
  VO2_ESTIMATE,
} from '@/domain/constants';

import { CITATIONS } from './citations';
import { type Formula, ROUNDING_TEXTS } from './formula';

const { bsaFactor, logAgeFactor, minAgeYears } = VO2_ESTIMATE;

export const VO2_ESTIMATE_LIMITS = {
  title: 'Limits of estimated VO₂',
  text: 'Measure VO₂ where you can. In 691 patients with heart failure, this estimate was more than 25 % off the measured VO₂ in 82 %. In older patients, Fick CO from an estimated VO₂ was 20 % or more off thermodilution in 36 %.',
  citations: [CITATIONS.heartFailureVo2, CITATIONS.kresoja],
};

export const RESTING_VO2_WARNING = {
  title: 'Resting VO₂ estimate during exercise',
  text: 'VO₂ triples by about 45 W, so the resting estimate gives about a third of the true CO and three times the PVR. With it, CO, CI, SV and PVR are not judged against limits, and there are no slopes.',
};

export const FICK_FORMULAS = {
  fickOutput: {
    title: 'Fick cardiac output',
    result: 'cardiacOutput',
    expression: { text: '{vo2}', divisor: `{avDifference} × ${DL_PER_L}` },
    absenceNote: `The result is “check saturations” if SaO₂ is not above SvO₂, the A–V difference is 0 or less, or CO is above ${MAX_CARDIAC_OUTPUT} L/min.`,
    rounding: ROUNDING_TEXTS.oneDecimal,
    citations: [CITATIONS.fick],
  },
  arterialContent: {
    title: 'Arterial oxygen content',
    result: 'caO2',
    expression: {
      text: `{saO2} / 100 × {hb} × ${HB_OXYGEN_CAPACITY} + ${OXYGEN_SOLUBILITY} × {paO2}`,
    },
    note: `One gram of hemoglobin binds ${HB_OXYGEN_CAPACITY} mL of oxygen. An empty PaO₂ counts as 0, and adds no dissolved oxygen.`,
    rounding: ROUNDING_TEXTS.intermediate,
    citations: [CITATIONS.dijkhuizen],
  },
  venousContent: {
    title: 'Venous oxygen content',
    result: 'cvO2',
    expression: {
      text: `{svO2} / 100 × {hb} × ${HB_OXYGEN_CAPACITY} + ${OXYGEN_SOLUBILITY} × {pvO2}`,
    },
    note: 'An empty PvO₂ counts as 0, and adds no dissolved oxygen.',
    rounding: ROUNDING_TEXTS.intermediate,
    citations: [CITATIONS.dijkhuizen],
  },
  avDifference: {
    title: 'A–V oxygen difference',
    result: 'avDifference',
    expression: { text: '{caO2} − {cvO2}' },
    rounding: ROUNDING_TEXTS.intermediate,
    citations: [],
  },
  measuredVo2: {
    title: 'Measured VO₂',
    result: 'vo2',
    expression: null,
    note: 'When entered, it replaces the estimate. An Exercise stage needs it, unless you choose “Use resting estimate”.',
    rounding: ROUNDING_TEXTS.entered,
    citations: [],
  },
  estimatedVo2: {
    title: 'Estimated VO₂',
    result: 'vo2',
    expression: { text: `${bsaFactor} × {powerLawBsa} − ${logAgeFactor} × ln({age}) + {sexTerm}` },
    note: 'An estimate for a patient at rest, from the unrounded BSA and the natural logarithm of age.',
    absenceNote: `There is no estimate below age ${minAgeYears}.`,
    rounding: ROUNDING_TEXTS.intermediate,
    citations: [CITATIONS.bergstra],
  },
} satisfies Record<string, Formula>;
