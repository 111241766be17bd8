import fc from 'fast-check';

import { BODY_RANGES } from '@/domain/body-size';
import { INPUT_KEYS, INPUT_PARAMETERS } from '@/domain/parameters';

import { buildPatient, buildStage } from '../support/builders';

/** Generates the values that a field with this range accepts. */
export function createValueArbitrary({ min, max, decimals }) {
  const scale = 10 ** decimals;
  return fc
    .integer({ min: Math.round(min * scale), max: Math.round(max * scale) })
    .map((scaledValue) => scaledValue / scale);
}

function createOptionalArbitrary(arbitrary) {
  return fc.option(arbitrary, { freq: 12 });
}

const inputsArbitrary = fc.record({
  ...Object.fromEntries(
    INPUT_KEYS.map((key) => [
      key,
      createOptionalArbitrary(createValueArbitrary(INPUT_PARAMETERS[key])),
    ]),
  ),
  mpapMeasured: fc.option(createValueArbitrary(INPUT_PARAMETERS.mpapMeasured), { freq: 2 }),
  vo2Measured: fc.option(createValueArbitrary(INPUT_PARAMETERS.vo2Measured), { freq: 2 }),
});

/** Swaps contradictory pairs, which would otherwise leave most results absent. */
function orderInputPairs(inputs) {
  const orderedInputs = { ...inputs };
  for (const [lowKey, highKey] of [
    ['dpap', 'spap'],
    ['vLow', 'vHigh'],
    ['svO2', 'saO2'],
  ]) {
    if (inputs[lowKey] <= inputs[highKey]) continue;
    Object.assign(orderedInputs, { [lowKey]: inputs[highKey], [highKey]: inputs[lowKey] });
  }
  return orderedInputs;
}

function createStageArbitrary(type) {
  const overrides = fc.record({
    largeVWaves: fc.boolean(),
    coMethod: fc.constantFrom('thermo', 'fick'),
  });
  const inputs = fc.oneof(
    { arbitrary: inputsArbitrary.map(orderInputPairs), weight: 5 },
    { arbitrary: inputsArbitrary, weight: 1 },
  );
  return fc.tuple(inputs, overrides, fc.boolean()).map(([values, fields, isRestingVo2Allowed]) => {
    const stage = buildStage(type, values, fields);
    return { ...stage, fick: { ...stage.fick, isRestingVo2Allowed } };
  });
}

/** A patient with a Rest and an Exercise stage, and any inputs that the fields accept. */
export const patientArbitrary = fc
  .tuple(fc.constantFrom('kg', 'lb'), fc.constantFrom('cm', 'in'))
  .chain(([weightUnit, heightUnit]) =>
    fc.record({
      weightUnit: fc.constant(weightUnit),
      heightUnit: fc.constant(heightUnit),
      weightValue: createOptionalArbitrary(createValueArbitrary(BODY_RANGES[weightUnit])),
      heightValue: createOptionalArbitrary(createValueArbitrary(BODY_RANGES[heightUnit])),
      sex: createOptionalArbitrary(fc.constantFrom('male', 'female')),
      dob: createOptionalArbitrary(
        fc.integer({ min: 1900, max: 2027 }).map((year) => `${year}-01-05`),
      ),
      stages: fc.tuple(createStageArbitrary('rest'), createStageArbitrary('exercise')),
    }),
  )
  .map((overrides) => buildPatient(overrides));
