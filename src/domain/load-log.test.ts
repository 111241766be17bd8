import { buildStage, START_MS } from '@test/support/builders';

import { restartCountdown, startExercise } from './exercise-timer';
import { setWattLoad } from './load-change';
import { getLoadLogRows, getSecondsAtLoad, isLoadUnconfirmed } from './load-log';

/** Starts at `initialLoad`, and applies each `[seconds, wattLoad]` of `changes`. */
function runStage(initialLoad, changes = []) {
  return changes.reduce(
    (stage, [seconds, wattLoad]) => setWattLoad(stage, wattLoad, START_MS + seconds * 1000),
    startExercise(buildStage('exercise', { wattLoad: initialLoad }), START_MS),
  );
}

function formatLog(stage) {
  return getLoadLogRows(stage).map((row) => `${row.wattLoad} W at ${row.offsetSeconds} s`);
}

it('logs the load at Start and each later change', () => {
  expect(formatLog(runStage(0, [[120, 20]]))).toEqual(['0 W at 0 s', '20 W at 120 s']);
});

it.each([
  [10, ['25 W at 0 s']],
  [10.001, ['20 W at 0 s', '25 W at 10 s']],
])('amends an entry for 10 s: a change after %d s gives %j', (seconds, expected) => {
  expect(formatLog(runStage(20, [[seconds, 25]]))).toEqual(expected);
});

it('drops an entry that is amended back to the load before it', () => {
  const stage = runStage(20, [
    [120, 25],
    [122, 20],
  ]);
  expect(formatLog(stage)).toEqual(['20 W at 0 s']);
});

it('keeps every load, in order, after the clock has moved back', () => {
  const stage = runStage(20, [
    [120, 40],
    [-60, 60],
  ]);
  expect(formatLog(stage)).toEqual(['20 W at 0 s', '40 W at 120 s', '60 W at 120 s']);
});

it('shows no row for a Start without a load', () => {
  expect(formatLog(runStage(null, [[30, 20]]))).toEqual(['20 W at 30 s']);
});

it.each([
  [228_999, 108],
  [60_000, 0],
])('counts the time at this load from the last entry: at %i ms it is %i s', (atMs, expected) => {
  expect(getSecondsAtLoad(runStage(20, [[120, 40]]), START_MS + atMs)).toBe(expected);
});

describe('the load is questioned', () => {
  const tapUp = (stage, seconds) => ({
    ...stage,
    timer: restartCountdown(stage.timer, START_MS + seconds * 1000),
  });

  it('after Up with no load change nearby', () => {
    expect(isLoadUnconfirmed(tapUp(runStage(20), 120))).toBe(true);
  });

  it.each([
    ['before any Up', runStage(20)],
    ['if it changed just before Up', tapUp(runStage(20, [[110, 40]]), 120)],
    ['once it changes after Up', setWattLoad(tapUp(runStage(20), 120), 40, START_MS + 150_000)],
    ['if there is none', tapUp(runStage(null), 120)],
  ])('but not %s', (_description, stage) => {
    expect(isLoadUnconfirmed(stage)).toBe(false);
  });
});

it('amends the Start entry with a load that was committed in the same tap', () => {
  const stage = runStage(20, [[-0.001, 40]]);
  expect(getLoadLogRows(stage)).toEqual([{ offsetSeconds: 0, wattLoad: 40 }]);
});
