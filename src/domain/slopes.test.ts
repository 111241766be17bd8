import { buildPatient, buildStage } from '@test/support/builders';

import { calculateMpap, calculatePcwpUsed } from './pressures';
import { formatMissingCause } from './result';
import { calculateSlope } from './slopes';

const FICK_INPUTS = { hb: 14, saO2: 98, svO2: 68 };
const FICK = { coMethod: 'fick' };

const buildRest = (inputs = {}, overrides = {}) =>
  buildStage('rest', { spap: 30, dpap: 15, pcwp: 10, coThermo: 4, ...inputs }, overrides);

const buildExercise = (inputs = {}, overrides = {}) =>
  buildStage('exercise', { spap: 60, dpap: 30, pcwp: 25, coThermo: 9, ...inputs }, overrides);

function calculateLastSlope(stages, calculatePressure = calculateMpap) {
  return calculateSlope(buildPatient({ stages }), stages.at(-1), calculatePressure);
}

it.each([
  ['mPAP', calculateMpap, 4],
  ['PCWP', calculatePcwpUsed, 3],
])('divides the rise in %s by the rise in CO', (_name, calculatePressure, expected) => {
  expect(calculateLastSlope([buildRest(), buildExercise()], calculatePressure).value).toBe(
    expected,
  );
});

it('rises from the first Rest stage', () => {
  const stages = [buildRest(), buildRest({ coThermo: 7 }), buildExercise()];
  expect(calculateLastSlope(stages).value).toBe(4);
});

it('accepts a rise of exactly 0.5 L/min, although 4.1 − 3.6 is below 0.5 in binary', () => {
  const stages = [buildRest({ coThermo: 3.6 }), buildExercise({ coThermo: 4.1 })];
  expect(calculateLastSlope(stages).value).toBe(40);
});

it('keeps a negative slope', () => {
  expect(calculateLastSlope([buildRest(), buildExercise({ spap: 15, dpap: 15 })]).value).toBe(-1);
});

it('works from two measured VO₂ values', () => {
  const stages = [
    buildRest({ ...FICK_INPUTS, vo2Measured: 285.6 }, FICK),
    buildExercise({ ...FICK_INPUTS, vo2Measured: 571.2 }, FICK),
  ];
  expect(calculateLastSlope(stages).value).toBeCloseTo(4, 8);
});

it('gives no slope from the resting VO₂ estimate', () => {
  const stage = buildExercise({ ...FICK_INPUTS, svO2: 80 }, FICK);
  const stages = [
    buildRest(FICK_INPUTS, FICK),
    { ...stage, fick: { ...stage.fick, isRestingVo2Allowed: true } },
  ];
  const cause = formatMissingCause(calculateLastSlope(stages));
  expect(cause).toBe('No slope from a resting VO₂ estimate');
});

it.each([
  ['Exercise stages only', [buildRest()]],
  ['Needs a Rest stage', [buildExercise()]],
  ['Needs Rest CO', [buildRest({ coThermo: null }), buildExercise()]],
  ['Rest: dPAP is above sPAP', [buildRest({ dpap: 31 }), buildExercise()]],
  ['CO must rise by at least 0.5 L/min', [buildRest(), buildExercise({ coThermo: 4.49 })]],
  ['CO method differs from Rest', [buildRest(FICK_INPUTS, FICK), buildExercise()]],
  ['mPAP source differs from Rest', [buildRest(), buildExercise({ mpapMeasured: 44 })]],
  [
    'VO₂ source differs from Rest',
    [buildRest(FICK_INPUTS, FICK), buildExercise({ ...FICK_INPUTS, vo2Measured: 900 }, FICK)],
  ],
])('is absent with the cause "%s"', (expected, stages) => {
  expect(formatMissingCause(calculateLastSlope(stages))).toBe(expected);
});
