import { buildPatient, buildStage } from '@test/support/builders';

import { calculateFickOutput, calculateOxygenContent, calculateVo2, getVo2Source } from './fick';
import { formatMissingCause } from './result';

function buildFickStage(type, inputs = {}, isRestingVo2Allowed = false) {
  const stage = buildStage(type, { hb: 14, saO2: 98, svO2: 68, ...inputs }, { coMethod: 'fick' });
  return { ...stage, fick: { ...stage.fick, isRestingVo2Allowed } };
}

describe('oxygen content', () => {
  it('adds dissolved oxygen', () => {
    expect(calculateOxygenContent(98, 14, 95)).toBeCloseTo(18.9537, 10);
  });

  it('adds no dissolved oxygen for an empty PO₂', () => {
    expect(calculateOxygenContent(98, 14, null)).toBeCloseTo(18.6592, 10);
  });
});

describe('estimated VO₂', () => {
  it.each([
    ['male', 285.85],
    ['female', 275.85],
  ])('of a %s of 60 years, 80 kg and 180 cm is %d mL/min', (sex, expected) => {
    const result = calculateVo2(buildPatient({ sex }), buildFickStage('rest'));
    expect(result.value).toBeCloseTo(expected, 2);
  });

  it.each([
    [{ dob: null }, 'Needs date of birth'],
    [{ sex: null, weightValue: null, heightValue: null }, 'Needs sex, weight, height'],
    [{ dob: '2026-01-12' }, 'No VO₂ estimate below age 1'],
    [{ dob: '2027-01-12' }, 'Date of birth is after the procedure date'],
  ])('is absent for %j: %s', (overrides, expected) => {
    const result = calculateVo2(buildPatient(overrides), buildFickStage('rest'));
    expect(formatMissingCause(result)).toBe(expected);
  });

  it('starts on the first birthday', () => {
    const result = calculateVo2(buildPatient({ dob: '2026-01-11' }), buildFickStage('rest'));
    expect(result.value).toBeCloseTo(328.84, 2);
  });
});

it('needs no patient data with a measured VO₂', () => {
  const patient = buildPatient({ dob: null, sex: null, weightValue: null });
  const result = calculateFickOutput(patient, buildFickStage('rest', { vo2Measured: 285.6 }));
  expect(result.value).toBeCloseTo(5, 10);
});

it.each([
  ['rest', null, false, 'estimated'],
  ['legsUp', null, false, 'estimated'],
  ['other', null, true, 'estimated'],
  ['exercise', null, false, null],
  ['exercise', null, true, 'restingEstimate'],
  ['exercise', 900, true, 'measured'],
])(
  'a %s stage with vo2Measured %p and isRestingVo2Allowed %p has the source %p',
  (type, vo2Measured, isRestingVo2Allowed, expected) => {
    expect(getVo2Source(buildFickStage(type, { vo2Measured }, isRestingVo2Allowed))).toBe(expected);
  },
);

it('asks for a measured VO₂ in an Exercise stage', () => {
  const result = calculateFickOutput(buildPatient(), buildFickStage('exercise'));
  expect(formatMissingCause(result)).toBe('Enter measured VO₂');
});

it.each([
  ['equal saturations, despite a PO₂ difference', { saO2: 70, svO2: 70, paO2: 700, pvO2: 40 }],
  ['swapped saturations', { saO2: 68, svO2: 98 }],
  ['a negative A–V difference', { saO2: 70, svO2: 69, pvO2: 150 }],
  ['a CO above 40 L/min', { saO2: 98, svO2: 97 }],
])('says "check saturations" for %s', (_description, inputs) => {
  const result = calculateFickOutput(buildPatient(), buildFickStage('rest', inputs));
  expect(formatMissingCause(result)).toBe('check saturations');
});
