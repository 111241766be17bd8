import { buildPatient, buildStage } from '@test/support/builders';

import { formatReading, getReading } from './readings';

const FICK_INPUTS = { hb: 14, saO2: 98, svO2: 68, hrFick: 70, spap: 60, dpap: 30, pcwp: 26 };
const FICK = { coMethod: 'fick' };
const FLOW_KEYS = ['cardiacOutput', 'cardiacIndex', 'strokeVolume', 'pvr'];

function readStage(stage, key, rules) {
  return getReading(buildPatient({ stages: [stage] }), stage, key, rules);
}

function buildUpperRule(parameter, max, stageTypes = []) {
  return { parameter, kind: 'upper', min: null, max, stageTypes };
}

it.each([
  ['pcwp', {}, 'PCWP'],
  ['pcwp', { largeVWaves: true }, 'PCWP (V-W)'],
  ['mpap', {}, 'mPAP'],
  ['mpap', { mpapMeasured: 30 }, 'mPAP (measured)'],
  ['cardiacOutput', {}, 'CO (T)'],
  ['cardiacOutput', FICK, 'CO (F)'],
])('labels %s in a stage with %j as "%s"', (key, overrides, expected) => {
  expect(readStage(buildStage('rest', {}, overrides), key).label).toBe(expected);
});

it.each([
  ['pvr', '3.0 WU'],
  ['mpap', '24 mmHg'],
  ['spo2', '97.5 %'],
  ['rap', '—'],
])('formats %s as "%s"', (key, expected) => {
  const stage = buildStage('rest', { spap: 40, dpap: 16, pcwp: 12, coThermo: 4, spo2: 97.5 });
  expect(formatReading(readStage(stage, key))).toBe(expected);
});

describe('status', () => {
  it.each([
    [14, 'within'],
    [15, 'flagged'],
    [null, 'notEvaluated'],
  ])('of a Rest RAP of %p under the patient’s set is %s', (rap, status) => {
    const reading = readStage(buildStage('rest', { rap }), 'rap');
    expect(reading).toMatchObject({ status, limitText: '≤ 14' });
  });

  it('ignores a rule for another stage type', () => {
    const reading = readStage(buildStage('legsUp', { rap: 20 }), 'rap');
    expect(reading).toMatchObject({ status: 'notEvaluated', limitText: null });
  });

  it.each([
    [4.01, '1.7', 'within'],
    [4, '1.8', 'flagged'],
  ])('judges the displayed PVR: TPG 7 over CO %d is %s and %s', (coThermo, text, status) => {
    const stage = buildStage('exercise', { mpapMeasured: 33, pcwp: 26, coThermo });
    expect(readStage(stage, 'pvr')).toMatchObject({ text, status });
  });

  it('judges the V-wave PCWP, not the direct input', () => {
    const stage = buildStage('exercise', { pcwp: 30, vHigh: 30, vLow: 15 }, { largeVWaves: true });
    expect(readStage(stage, 'pcwp')).toMatchObject({ value: 20, status: 'flagged' });
  });

  it.each([
    ['vHigh', 'Large V-Waves is off'],
    ['hb', 'Fick is not selected'],
  ])('does not judge %s while it is not in use', (key, missingCause) => {
    const reading = readStage(buildStage('rest', { [key]: 20 }), key, [buildUpperRule(key, 10)]);
    expect(reading).toMatchObject({ value: null, status: 'notEvaluated', missingCause });
  });
});

describe('VO₂ source', () => {
  it.each(FLOW_KEYS)('leaves %s from the resting estimate unevaluated, and labels it', (key) => {
    const stage = buildStage('exercise', FICK_INPUTS, FICK);
    const estimatedStage = { ...stage, fick: { ...stage.fick, isRestingVo2Allowed: true } };
    expect(readStage(estimatedStage, key, [buildUpperRule(key, 0)])).toMatchObject({
      value: expect.any(Number),
      status: 'notEvaluated',
      sourceNote: 'resting VO₂ estimate',
    });
  });

  it('still judges pressures beside the resting estimate', () => {
    const stage = buildStage('exercise', FICK_INPUTS, FICK);
    const estimatedStage = { ...stage, fick: { ...stage.fick, isRestingVo2Allowed: true } };
    expect(readStage(estimatedStage, 'pcwp')).toMatchObject({ status: 'within', sourceNote: null });
  });

  it.each([
    [{}, FICK, 'estimated VO₂'],
    [{ vo2Measured: 250 }, FICK, 'measured VO₂'],
    [{ vo2Measured: 250, coThermo: 5 }, {}, null],
  ])('of CI with %j and %j is %p', (inputs, overrides, expected) => {
    const stage = buildStage('rest', { ...FICK_INPUTS, ...inputs }, overrides);
    expect(readStage(stage, 'cardiacIndex').sourceNote).toBe(expected);
  });

  it('is named beside a Fick slope', () => {
    const stages = [
      buildStage('rest', { ...FICK_INPUTS, vo2Measured: 250 }, FICK),
      buildStage('exercise', { ...FICK_INPUTS, vo2Measured: 600 }, FICK),
    ];
    const reading = getReading(buildPatient({ stages }), stages[1], 'mpapCoSlope');
    expect(reading.sourceNote).toBe('measured VO₂');
  });
});

it('recalculates an unchanged stage after the patient changes', () => {
  const stage = buildStage('rest', { coThermo: 4 });
  const patient = buildPatient({ stages: [stage] });
  expect(getReading(patient, stage, 'cardiacIndex').text).toBe('2.0');
  expect(getReading({ ...patient, weightValue: 51 }, stage, 'cardiacIndex').text).toBe('2.5');
});
