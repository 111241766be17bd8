import { START_MS } from '@test/support/builders';
import fc from 'fast-check';

import {
  getLegsUpPhase,
  getLegsUpSeconds,
  pauseLegsUp,
  resumeLegsUp,
  stopFinishedLegsUp,
} from './legs-up-timer';
import { getDurationSeconds, IDLE_TIMER, startTimer } from './timer';

const RUNNING_TIMER = startTimer(IDLE_TIMER, START_MS);
const PAUSED_TIMER = pauseLegsUp(RUNNING_TIMER, START_MS + 60_000);

function getDisplayAfter(timer, elapsedMs) {
  const nowMs = START_MS + elapsedMs;
  return [getLegsUpPhase(timer, nowMs), getLegsUpSeconds(timer, nowMs)];
}

it('shows 5:00 before Start', () => {
  expect(getDisplayAfter(IDLE_TIMER, 0)).toEqual(['idle', 300]);
});

it.each([
  ['when locked at 4:00 for 120 s', 180_000, ['running', 120]],
  ['1 ms before the end', 299_999, ['running', 1]],
  ['at the end', 300_000, ['finished', 0]],
  ['long after the end', 900_000, ['finished', 0]],
  ['after the clock has moved back', -60_000, ['running', 300]],
])('shows the phase and the remaining seconds %s', (_description, elapsedMs, expected) => {
  expect(getDisplayAfter(RUNNING_TIMER, elapsedMs)).toEqual(expected);
});

it('keeps the remaining time while paused', () => {
  expect(getDisplayAfter(PAUSED_TIMER, 900_000)).toEqual(['paused', 240]);
});

it('resumes from the remaining time', () => {
  const timer = resumeLegsUp(PAUSED_TIMER, START_MS + 900_000);
  expect(getDisplayAfter(timer, 910_000)).toEqual(['running', 230]);
});

it('ignores Pause while paused', () => {
  expect(pauseLegsUp(PAUSED_TIMER, START_MS + 61_000)).toBe(PAUSED_TIMER);
});

it('ignores Resume while running', () => {
  expect(resumeLegsUp(RUNNING_TIMER, START_MS + 61_000)).toBe(RUNNING_TIMER);
});

it('ignores Pause at 0:00', () => {
  expect(pauseLegsUp(RUNNING_TIMER, START_MS + 300_000)).toBe(RUNNING_TIMER);
});

describe('stopFinishedLegsUp', () => {
  const stoppedTimer = stopFinishedLegsUp(RUNNING_TIMER, START_MS + 900_000);

  it('stops at the instant the countdown ended', () => {
    expect(getDurationSeconds(stoppedTimer)).toBe(300);
  });

  it('keeps the timer finished after the clock moves back', () => {
    expect(getDisplayAfter(stoppedTimer, 10_000)).toEqual(['finished', 0]);
  });

  it.each([IDLE_TIMER, RUNNING_TIMER, PAUSED_TIMER])(
    'ignores an unfinished $state timer',
    (timer) => {
      expect(stopFinishedLegsUp(timer, START_MS + 299_999)).toBe(timer);
    },
  );
});

it('stays between 0:00 and 5:00, however the clock moves', () => {
  const instants = fc.integer({ min: START_MS - 600_000, max: START_MS + 600_000 });
  const transitions = fc.constantFrom(startTimer, pauseLegsUp, resumeLegsUp, stopFinishedLegsUp);
  const property = fc.property(fc.array(fc.tuple(transitions, instants, instants)), (events) => {
    let timer = IDLE_TIMER;
    for (const [applyTransition, eventMs, displayMs] of events) {
      timer = applyTransition(timer, eventMs);
      expect(getLegsUpSeconds(timer, displayMs)).toBeGreaterThanOrEqual(0);
      expect(getLegsUpSeconds(timer, displayMs)).toBeLessThanOrEqual(300);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
