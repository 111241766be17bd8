import { buildStage, START_MS } from '@test/support/builders';
import fc from 'fast-check';

import {
  getExerciseDisplay,
  resetExercise,
  restartCountdown,
  startExercise,
  resumeExercise,
  undoStop,
} from './exercise-timer';
import { formatTimestamp } from './time';
import { IDLE_TIMER, startTimer, stopTimer } from './timer';

const RUNNING_TIMER = startTimer(IDLE_TIMER, START_MS);

function getDisplayAfter(timer, elapsedMs) {
  const { phase, seconds, totalSeconds } = getExerciseDisplay(timer, START_MS + elapsedMs);
  return [phase, seconds, totalSeconds];
}

it('shows 90 s before Start', () => {
  expect(getDisplayAfter(IDLE_TIMER, 5000)).toEqual(['idle', 90, 0]);
});

it.each([
  ['at Start', 0, ['countdown', 90, 0]],
  ['at 0.999 s', 999, ['countdown', 90, 0]],
  ['at 89.999 s', 89_999, ['countdown', 1, 89]],
  ['at 90 s', 90_000, ['total', 90, 90]],
  ['after 10 minutes in the background', 600_000, ['total', 600, 600]],
  ['past one hour', 3_725_000, ['total', 3725, 3725]],
  ['after the clock has moved back', -300_000, ['countdown', 90, 0]],
])('shows the phase, its seconds and the total %s', (_description, elapsedMs, expected) => {
  expect(getDisplayAfter(RUNNING_TIMER, elapsedMs)).toEqual(expected);
});

it.each([
  ['midnight', '2027-01-11T23:59:00+01:00', '2027-01-12T00:01:00+01:00'],
  ['the end of daylight saving time', '2027-10-31T02:59:00+02:00', '2027-10-31T02:01:00+01:00'],
])('runs across %s', (_description, startedAt, now) => {
  const timer = startTimer(IDLE_TIMER, Date.parse(startedAt));
  expect(getExerciseDisplay(timer, Date.parse(now)).totalSeconds).toBe(120);
});

describe('Up', () => {
  it.each([
    ['red', 30],
    ['green', 120],
  ])('in the %s phase restarts the countdown while the total continues', (_phase, upSeconds) => {
    const timer = restartCountdown(RUNNING_TIMER, START_MS + upSeconds * 1000);
    const getDisplayAfterUp = (seconds) => getDisplayAfter(timer, (upSeconds + seconds) * 1000);
    expect(getDisplayAfterUp(0)).toEqual(['countdown', 90, upSeconds]);
    expect(getDisplayAfterUp(90)).toEqual(['total', upSeconds + 90, upSeconds + 90]);
  });

  it('changes only countdownStartedAt, also on a double tap', () => {
    const timer = restartCountdown(RUNNING_TIMER, START_MS + 120_000);
    expect(restartCountdown(timer, START_MS + 120_200)).toEqual({
      ...RUNNING_TIMER,
      countdownStartedAt: formatTimestamp(START_MS + 120_200),
    });
  });

  it.each([IDLE_TIMER, stopTimer(RUNNING_TIMER, START_MS)])('is ignored when $state', (timer) => {
    expect(restartCountdown(timer, START_MS + 1000)).toBe(timer);
  });
});

describe('Stop', () => {
  const stoppedTimer = stopTimer(RUNNING_TIMER, START_MS + 250_000);

  it('holds the duration', () => {
    expect(getDisplayAfter(stoppedTimer, 900_000)).toEqual(['stopped', 250, 250]);
  });

  it('is undone without losing the time in between', () => {
    expect(undoStop(stoppedTimer)).toEqual(RUNNING_TIMER);
  });

  it('is not undone after a Reset', () => {
    expect(undoStop(IDLE_TIMER)).toBe(IDLE_TIMER);
  });
});

describe('a stage', () => {
  const idleStage = buildStage('exercise', { wattLoad: 20, rap: 12 });
  const runningStage = startExercise(idleStage, START_MS);

  it.each([
    [20, [20]],
    [40, [20, 40]],
  ])('that is resumed at %d W has the load log %j', (wattLoad, expectedLoads) => {
    const timer = stopTimer(runningStage.timer, START_MS + 60_000);
    const { loadChanges } = resumeExercise({ ...runningStage, timer, wattLoad }, START_MS + 65_000);
    expect(loadChanges.map((entry) => entry.wattLoad)).toEqual(expectedLoads);
  });

  it('logs its load on Start', () => {
    const expected = [{ changedAt: formatTimestamp(START_MS), wattLoad: 20 }];
    expect(runningStage.loadChanges).toEqual(expected);
  });

  it('ignores a double tap on Start', () => {
    expect(startExercise(runningStage, START_MS + 200)).toBe(runningStage);
  });

  it('loses only the timer and the load log on Reset', () => {
    expect(resetExercise(runningStage)).toEqual(idleStage);
  });
});

it('shows no negative time and no countdown above 90 s, however the clock moves', () => {
  const instants = fc.integer({ min: START_MS - 300_000, max: START_MS + 300_000 });
  const transitions = fc.constantFrom(startTimer, restartCountdown, stopTimer, undoStop);
  const property = fc.property(fc.array(fc.tuple(transitions, instants, instants)), (events) => {
    let timer = IDLE_TIMER;
    for (const [applyTransition, eventMs, displayMs] of events) {
      timer = applyTransition(timer, eventMs);
      const { phase, seconds, totalSeconds } = getExerciseDisplay(timer, displayMs);
      expect(Math.min(seconds, totalSeconds)).toBeGreaterThanOrEqual(0);
      expect(seconds).toBeLessThanOrEqual(['idle', 'countdown'].includes(phase) ? 90 : 600);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
