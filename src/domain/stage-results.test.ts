import { buildPatient, buildReferencePatient, buildStage } from '@test/support/builders';

import { formatMissingCause } from './result';
import { calculateStageResults } from './stage-results';

const V_WAVES = { largeVWaves: true };
const FICK = { coMethod: 'fick' };
const FICK_INPUTS = { hb: 14, saO2: 98, svO2: 68 };
const EXERCISE_INPUTS = { spap: 60, dpap: 30, pcwp: 26, hb: 14, saO2: 96, svO2: 35 };

/** Returns the displayed values of `stage` that are not "—". */
function calculateValues(stage, patient = buildPatient({ stages: [stage] })) {
  const entries = Object.entries(calculateStageResults(patient, stage));
  return Object.fromEntries(
    entries.filter(([, { value }]) => value !== null).map(([key, { value }]) => [key, value]),
  );
}

describe('pressures and resistance', () => {
  it('derives every value of a complete thermodilution stage', () => {
    const inputs = { hr: 64, rap: 7, spap: 40, dpap: 16, pcwp: 12, coThermo: 4 };
    expect(calculateValues(buildStage('rest', inputs))).toEqual({
      mpap: 24,
      pcwpUsed: 12,
      tpg: 12,
      pcwpRapGradient: 5,
      cardiacOutput: 4,
      cardiacIndex: 2,
      pvr: 3,
      strokeVolume: 62.5,
    });
  });

  it('uses the V-wave PCWP for TPG', () => {
    const stage = buildStage('rest', { spap: 50, dpap: 20, pcwp: 9, vHigh: 30, vLow: 15 }, V_WAVES);
    expect(calculateValues(stage)).toEqual({ mpap: 30, pcwpUsed: 20, tpg: 10 });
  });

  it.each([
    ['a missing V-low', { pcwp: 9, vHigh: 30 }, V_WAVES],
    ['V-low above V-high', { vHigh: 15, vLow: 30 }, V_WAVES],
    ['dPAP above sPAP', { spap: 16, dpap: 40 }, {}],
  ])('derives nothing from %s', (_description, inputs, overrides) => {
    expect(calculateValues(buildStage('rest', inputs, overrides))).toEqual({});
  });

  it('calculates PVR from the unrounded mPAP', () => {
    const stage = buildStage('rest', { spap: 41, dpap: 15, pcwp: 12, coThermo: 4 });
    expect(calculateValues(stage)).toMatchObject({ mpap: 24, tpg: 12, pvr: 2.9 });
  });

  it('treats a pressure of zero as a value', () => {
    const stage = buildStage('rest', { rap: 0, spap: 21, dpap: 0, pcwp: 0, coThermo: 5 });
    const expected = { mpap: 7, pcwpUsed: 0, tpg: 7, pcwpRapGradient: 0, pvr: 1.4 };
    expect(calculateValues(stage)).toMatchObject(expected);
  });

  it('keeps a negative PCWP − RAP', () => {
    expect(calculateValues(buildStage('rest', { rap: 14, pcwp: 10 })).pcwpRapGradient).toBe(-4);
  });

  it('reproduces the TPG and PVR published in PMC8104323 from the measured mPAP', () => {
    const inputs = { rap: 8, spap: 54, dpap: 19, mpapMeasured: 32, pcwp: 7, coThermo: 6.7 };
    const expected = { mpap: 32, tpg: 25, pcwpRapGradient: -1, cardiacIndex: 3.4, pvr: 3.7 };
    expect(calculateValues(buildStage('rest', inputs))).toMatchObject(expected);
  });

  it.each([
    ['a negative TPG, as in PMC11555240', { spap: 53, dpap: 12, pcwp: 27 }, -1],
    ['a TPG of 0.33, which shows as 0', { spap: 31, dpap: 15, pcwp: 20 }, 0],
    ['a TPG of −0.33, which shows as 0', { spap: 29, dpap: 15, pcwp: 20 }, 0],
  ])('gives no PVR for %s', (_description, inputs, expectedTpg) => {
    const stage = buildStage('rest', { ...inputs, coThermo: 5 });
    const { tpg, pvr } = calculateStageResults(buildPatient(), stage);
    expect(tpg.value).toBe(expectedTpg);
    expect(formatMissingCause(pvr)).toBe('check PCWP and PA pressures');
  });
});

describe('thermodilution CI', () => {
  const imperialUnits = { weightUnit: 'lb', heightUnit: 'in' };

  it.each([
    ['rounds 2.05 up', { weightValue: 80, heightValue: 180 }, 4.1, 2.1],
    ['rounds 1.75 up', { weightValue: 58, heightValue: 160 }, 2.8, 1.8],
    ['uses the rounded BSA', { weightValue: 60, heightValue: 165 }, 3.8, 2.2],
    ['uses the square-root BSA', { weightValue: 120, heightValue: 165 }, 6, 2.6],
    ['converts lb and in', { weightValue: 135, heightValue: 61, ...imperialUnits }, 4.8, 3],
    ['uses the unrounded CO', { weightValue: 80, heightValue: 180 }, 4.05, 2],
  ])('%s', (_description, size, coThermo, expected) => {
    const values = calculateValues(buildStage('rest', { coThermo }), buildPatient(size));
    expect(values.cardiacIndex).toBe(expected);
  });
});

describe('Fick at rest', () => {
  it.each([
    ['works without PO₂', {}, {}, 5, 2.5],
    ['adds dissolved oxygen', { paO2: 95, pvO2: 40 }, {}, 4.9, 2.4],
    ['uses the female coefficient', {}, { sex: 'female' }, 4.8, 2.4],
    ['uses the power-law BSA for CI', {}, { weightValue: 120, heightValue: 165 }, 5.6, 2.6],
    ['prefers a measured VO₂', { vo2Measured: 250 }, {}, 4.4, 2.2],
  ])('%s', (_description, inputs, patientOverrides, cardiacOutput, cardiacIndex) => {
    const stage = buildStage('rest', { ...FICK_INPUTS, ...inputs }, FICK);
    const values = calculateValues(stage, buildPatient(patientOverrides));
    expect(values).toEqual({ cardiacOutput, cardiacIndex });
  });

  it('uses HR Fick for the stroke volume', () => {
    const stage = buildStage('rest', { ...FICK_INPUTS, hr: 60, hrFick: 80 }, FICK);
    expect(calculateValues(stage).strokeVolume).toBe(62.6);
  });

  it.each([
    ['no date of birth', {}, { dob: null }],
    ['equal saturations', { saO2: 70, svO2: 70, paO2: 95, pvO2: 40 }, {}],
    ['a CO above 40 L/min', { svO2: 97 }, {}],
  ])('derives nothing with %s', (_description, inputs, patientOverrides) => {
    const stage = buildStage('rest', { ...FICK_INPUTS, ...inputs }, FICK);
    expect(calculateValues(stage, buildPatient(patientOverrides))).toEqual({});
  });
});

describe('Fick during exercise', () => {
  it('derives only pressures without a VO₂ source', () => {
    const stage = buildStage('exercise', EXERCISE_INPUTS, FICK);
    expect(calculateValues(stage)).toEqual({ mpap: 40, pcwpUsed: 26, tpg: 14 });
  });

  it('uses a measured VO₂', () => {
    const stage = buildStage('exercise', { ...EXERCISE_INPUTS, vo2Measured: 1000 }, FICK);
    const expected = { cardiacOutput: 8.6, cardiacIndex: 4.3, pvr: 1.6 };
    expect(calculateValues(stage)).toMatchObject(expected);
  });

  it('uses the resting estimate on request', () => {
    const stage = buildStage('exercise', EXERCISE_INPUTS, FICK);
    const values = calculateValues({
      ...stage,
      fick: { ...stage.fick, isRestingVo2Allowed: true },
    });
    expect(values).toMatchObject({ cardiacOutput: 2.5, cardiacIndex: 1.2, pvr: 5.7 });
  });
});

it.each([
  ['Rest', 0, { mpap: 22, pvr: 1.7 }],
  ['Exercise', 2, { pcwpUsed: 27, pvr: 2, mpapCoSlope: 7.1, pcwpCoSlope: 4.6 }],
])('calculates the %s stage of RH-0142', (_label, stageIndex, expected) => {
  const patient = buildReferencePatient();
  expect(calculateValues(patient.stages[stageIndex], patient)).toMatchObject(expected);
});
