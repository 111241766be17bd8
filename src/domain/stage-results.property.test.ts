import { createValueArbitrary, patientArbitrary } from '@test/arbitraries/patient-inputs';
import { buildPatient, buildStage } from '@test/support/builders';
import fc from 'fast-check';

import { INPUT_PARAMETERS, READING_KEYS } from './parameters';
import { getReading } from './readings';
import { calculateStageResults } from './stage-results';

function getAllReadings(patient) {
  return patient.stages.flatMap((stage) =>
    READING_KEYS.map((key) => getReading(patient, stage, key)),
  );
}

it('never shows NaN, Infinity or "-0"', () => {
  const property = fc.property(patientArbitrary, (patient) => {
    const invalidReadings = getAllReadings(patient).filter(
      ({ value, text }) =>
        Object.is(value, -0) || !/^(—|−?\d+(\.\d\d?)?)$/.test(text) || /^−0(\.0+)?$/.test(text),
    );
    expect(invalidReadings).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it('gives a cause for each absent value', () => {
  const property = fc.property(patientArbitrary, (patient) => {
    const unexplainedReadings = getAllReadings(patient).filter(
      ({ value, missingCause }) =>
        value === null && (!missingCause || missingCause.trim() === 'Needs'),
    );
    expect(unexplainedReadings).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it('gives the same results in lb and in as in kg and cm', () => {
  const property = fc.property(patientArbitrary, (patient) => {
    const { weightValue, weightUnit, heightValue, heightUnit, stages } = patient;
    const metricPatient = {
      ...patient,
      weightUnit: 'kg',
      heightUnit: 'cm',
      weightValue: weightValue && weightValue * (weightUnit === 'lb' ? 0.45359237 : 1),
      heightValue: heightValue && heightValue * (heightUnit === 'in' ? 2.54 : 1),
    };
    const expected = calculateStageResults(metricPatient, stages[0]);
    expect(calculateStageResults(patient, stages[0])).toEqual(expected);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

it('rounds PVR as exact integer arithmetic does', () => {
  const patient = buildPatient();
  const property = fc.property(
    fc.integer({ min: 1, max: 100 }),
    fc.integer({ min: 20, max: 50 }),
    fc.integer({ min: 0, max: 19 }),
    fc.oneof(fc.constantFrom(2, 2.4, 4, 5.6, 8), createValueArbitrary(INPUT_PARAMETERS.coThermo)),
    (pulsePressure, dpap, pcwp, coThermo) => {
      const stage = buildStage('rest', { spap: dpap + pulsePressure, dpap, pcwp, coThermo });
      // PVR in tenths is numerator / denominator.
      const numerator = BigInt(1000 * (pulsePressure + 3 * (dpap - pcwp)));
      const denominator = BigInt(3 * Math.round(coThermo * 100));
      const expected = Number((2n * numerator + denominator) / (2n * denominator)) / 10;
      expect(calculateStageResults(patient, stage).pvr.value).toBe(expected);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
