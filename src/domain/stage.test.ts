import { buildStage, START_MS } from '@test/support/builders';

import { startExercise } from './exercise-timer';
import { INPUT_KEYS } from './parameters';
import {
  getStageInput,
  getStageTitle,
  hasMeasurements,
  hasPressures,
  hasStageData,
  setStageInput,
} from './stage';

it('sets each input without changing another', () => {
  for (const key of INPUT_KEYS) {
    const stage = setStageInput(buildStage('rest'), key, 50);
    expect(INPUT_KEYS.filter((otherKey) => getStageInput(stage, otherKey) !== null)).toEqual([key]);
  }
});

it('returns the same stage for an unchanged input', () => {
  const stage = buildStage('rest', { hr: 60 });
  expect(setStageInput(stage, 'hr', 60)).toBe(stage);
});

it.each([
  ['nothing', buildStage('exercise'), false, false],
  ['Hb', buildStage('exercise', { hb: 14 }), false, true],
  ['a load of 0 W', buildStage('exercise', { wattLoad: 0 }), false, true],
  ['a started timer', startExercise(buildStage('exercise'), START_MS), false, true],
  ['a RAP of 0', buildStage('exercise', { rap: 0 }), true, true],
  [
    'a stamp',
    buildStage('exercise', {}, { stamps: { rap: null, pas: '2027-01-11T08:50:00Z', pcwp: null } }),
    true,
    true,
  ],
])('classifies a stage that holds %s', (_description, stage, isMeasured, hasData) => {
  expect(hasMeasurements(stage)).toBe(isMeasured);
  expect(hasStageData(stage)).toBe(hasData);
});

it.each([
  [{ pcwp: 12 }, false, true],
  [{ pcwp: 12 }, true, false],
  [{ vHigh: 30 }, false, false],
  [{ vHigh: 30 }, true, true],
  [{ sbp: 120 }, false, false],
])('hasPressures with %j and largeVWaves %p is %p', (inputs, largeVWaves, expected) => {
  expect(hasPressures(buildStage('rest', inputs, { largeVWaves }))).toBe(expected);
});

it.each([
  ['Exercise', null, 'Exercise'],
  ['Exercise', 0, 'Exercise 0 W'],
  ['Exercise 2', 40, 'Exercise 2 40 W'],
  ['Exercise 20 W', 20, 'Exercise 20 W'],
  ['Peak 120W', 120, 'Peak 120W'],
])('titles the stage %p with the load %p as %p', (label, wattLoad, expected) => {
  expect(getStageTitle(buildStage('exercise', { wattLoad }, { label }))).toBe(expected);
});
