import { patientArbitrary } from '@test/arbitraries/patient-inputs';
import { buildPatient, buildReferencePatient, buildStage } from '@test/support/builders';
import fc from 'fast-check';

import { DERIVED_PARAMETERS, PARAMETERS } from '@/domain/parameters';
import { roundDecimal } from '@/domain/rounding';

import { CITATIONS } from './citations';
import { explainReading, formatStepResult } from './explanation';
import { formatExpression } from './formula';

const FICK_INPUTS = { hb: 14, saO2: 98, svO2: 68 };
const FICK = { coMethod: 'fick' };

function explainStage(stage, key, patientOverrides = {}) {
  return explainReading(buildPatient({ stages: [stage], ...patientOverrides }), stage, key);
}

function formatSteps({ supportingSteps, mainStep }) {
  return [...supportingSteps, mainStep].map((step) => {
    const expressionText = step.filledExpression && formatExpression(step.filledExpression);
    const parts = [expressionText, formatStepResult(step)].filter(Boolean);
    return `${step.formula.title}: ${parts.join(' = ')}`;
  });
}

/** Evaluates the displayed numbers as a reader's calculator would. */
function evaluateStep({ filledExpression }) {
  const source = formatExpression(filledExpression)
    .replaceAll('×', '*')
    .replaceAll('−', '-')
    .replaceAll('^', '**')
    .replace('√', 'Math.sqrt')
    .replace('ln', 'Math.log');
  return new Function(`return ${source}`)();
}

it('shows PVR with its unrounded intermediates', () => {
  const stage = buildStage('rest', { spap: 41, dpap: 15, pcwp: 12, coThermo: 4 });
  expect(formatSteps(explainStage(stage, 'pvr'))).toEqual([
    'Mean PA pressure: (41 + 2 × 15) / 3 = 23.667 mmHg',
    'Direct PCWP: 12 mmHg',
    'Transpulmonary gradient: 23.667 − 12 = 11.667 mmHg',
    'Thermodilution cardiac output: 4 L/min',
    'Pulmonary vascular resistance: 11.667 / 4 = 2.917 WU',
  ]);
});

it('follows a measured mPAP and the V-wave PCWP', () => {
  const inputs = { spap: 54, dpap: 19, mpapMeasured: 32, pcwp: 9, vHigh: 30, vLow: 15 };
  const stage = buildStage('rest', inputs, { largeVWaves: true });
  expect(formatSteps(explainStage(stage, 'tpg'))).toEqual([
    'Measured mPAP: 32 mmHg',
    'PCWP from V-waves: (30 − 15) / 3 + 15 = 20 mmHg',
    'Transpulmonary gradient: 32 − 20 = 12 mmHg',
  ]);
});

it('shows each step of Fick, with 0 for an empty PO₂', () => {
  const stage = buildStage('rest', { ...FICK_INPUTS, paO2: 95 }, FICK);
  expect(formatSteps(explainStage(stage, 'cardiacOutput'))).toEqual([
    'Power-law BSA: 0.007184 × 80^0.425 × 180^0.725 = 1.9964 m²',
    'Estimated VO₂: 157.3 × 1.9964 − 10.5 × ln(60) + 14.8 = 285.8464 mL/min',
    'Arterial oxygen content: 98 / 100 × 14 × 1.36 + 0.0031 × 95 = 18.9537 mL/dL',
    'Venous oxygen content: 68 / 100 × 14 × 1.36 + 0.0031 × 0 = 12.9472 mL/dL',
    'A–V oxygen difference: 18.9537 − 12.9472 = 6.0065 mL/dL',
    'Fick cardiac output: 285.8464 / (6.0065 × 10) = 4.759 L/min',
  ]);
});

it('shows the unit conversions and the rounded BSA of CI', () => {
  const size = { weightValue: 135, weightUnit: 'lb', heightValue: 61, heightUnit: 'in' };
  const stage = buildStage('rest', { coThermo: 4.8 });
  expect(formatSteps(explainStage(stage, 'cardiacIndex', size))).toEqual([
    'Thermodilution cardiac output: 4.8 L/min',
    'Inches to centimeters: 61 × 2.54 = 154.94 cm',
    'Pounds to kilograms: 135 × 0.45359237 = 61.235 kg',
    'Square-root BSA: √(154.94 × 61.235 / 3600) = 1.623 m²',
    'Cardiac index: 4.8 / 1.6 = 3 L/min/m²',
  ]);
});

it('fills a slope from the Exercise and the Rest stage', () => {
  const patient = buildReferencePatient();
  const steps = formatSteps(explainReading(patient, patient.stages[2], 'pcwpCoSlope'));
  expect(steps.at(-1)).toBe('PCWP/CO slope: (27 − 14) / (7.6 − 4.8) = 4.6429 mmHg/L/min');
});

it('keeps the symbol of a missing input', () => {
  const explanation = explainStage(buildStage('rest', { spap: 40 }), 'mpap');
  expect(formatSteps(explanation)).toEqual(['Mean PA pressure: (40 + 2 × dPAP) / 3']);
});

it('has no filled expression without any input', () => {
  expect(explainStage(buildStage('rest'), 'mpap').mainStep.filledExpression).toBeNull();
});

it.each([
  ['pvr', {}, 'estimated'],
  ['pvr', { vo2Measured: 250 }, 'measured'],
  ['tpg', {}, null],
])('gives %s in a Fick stage with %j the VO₂ source %p', (key, inputs, expected) => {
  expect(explainStage(buildStage('rest', inputs, FICK), key).vo2Source).toBe(expected);
});

it('cites the source of each step once', () => {
  const { fick, duBois, bergstra, dijkhuizen } = CITATIONS;
  const { citations } = explainStage(buildStage('rest', FICK_INPUTS, FICK), 'cardiacOutput');
  expect(citations).toEqual([fick, duBois, bergstra, dijkhuizen]);
});

describe('for any accepted inputs', () => {
  const keys = [...Object.keys(DERIVED_PARAMETERS), 'pcwp'];

  function assertForExplanations(assertExplanation) {
    const property = fc.property(patientArbitrary, (patient) => {
      for (const stage of patient.stages) {
        for (const key of keys) assertExplanation(explainReading(patient, stage, key));
      }
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  }

  it('a calculator reproduces the displayed result from the displayed numbers', () => {
    assertForExplanations(({ mainStep, reading }) => {
      if (reading.value === null || mainStep.filledExpression === null) return;
      const { decimals } = PARAMETERS[reading.key];
      expect(roundDecimal(evaluateStep(mainStep), decimals)).toBe(reading.value);
    });
  });

  it('the text of each supporting formula agrees with the domain’s calculation', () => {
    assertForExplanations(({ supportingSteps }) => {
      for (const step of supportingSteps) {
        if (step.valueText === null || step.filledExpression === null) continue;
        const value = Number(step.valueText.replace('−', '-'));
        const relativeError = Math.abs(evaluateStep(step) - value) / Math.max(1, Math.abs(value));
        expect(relativeError).toBeLessThan(0.005);
      }
    });
  });
});
