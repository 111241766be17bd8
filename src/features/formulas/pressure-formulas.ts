import { CITATIONS } from './citations';
import { type Formula, ROUNDING_TEXTS } from './formula';

export const PRESSURE_FORMULAS = {
  mpap: {
    title: 'Mean PA pressure',
    result: 'mpap',
    expression: { text: '{spap} + 2 × {dpap}', divisor: '3' },
    note: 'During exercise this formula can run 3–7 mmHg below the recorder’s mean.',
    absenceNote: 'There is no result if dPAP is above sPAP.',
    rounding: ROUNDING_TEXTS.wholeNumber,
    citations: [CITATIONS.rosenkranz],
  },
  measuredMpap: {
    title: 'Measured mPAP',
    result: 'mpap',
    expression: null,
    note: 'The recorder’s mean. When entered, it replaces the mPAP formula in every result. It must lie between dPAP and sPAP.',
    rounding: ROUNDING_TEXTS.entered,
    citations: [],
  },
  directPcwp: {
    title: 'Direct PCWP',
    result: 'pcwp',
    expression: null,
    note: 'The entered wedge pressure. It is the PCWP of every result and limit while Large V-Waves is off.',
    rounding: ROUNDING_TEXTS.entered,
    citations: [],
  },
  vWavePcwp: {
    title: 'PCWP from V-waves',
    result: 'pcwp',
    expression: { text: '({vHigh} − {vLow}) / 3 + {vLow}' },
    note: 'It replaces the direct PCWP in every result and limit while Large V-Waves is on.',
    absenceNote: 'There is no result if V-low is above V-high.',
    rounding: ROUNDING_TEXTS.wholeNumber,
    citations: [CITATIONS.vWaveConvention],
  },
  tpg: {
    title: 'Transpulmonary gradient',
    result: 'tpg',
    expression: { text: '{mpap} − {pcwp}' },
    note: 'A negative gradient is shown as it is.',
    rounding: ROUNDING_TEXTS.wholeNumber,
    citations: [CITATIONS.naeije, CITATIONS.rosenkranz],
  },
  pcwpRapGradient: {
    title: 'PCWP − RAP gradient',
    result: 'pcwpRapGradient',
    expression: { text: '{pcwp} − {rap}' },
    note: 'A negative gradient is shown as it is.',
    rounding: ROUNDING_TEXTS.wholeNumber,
    citations: [],
  },
} satisfies Record<string, Formula>;
