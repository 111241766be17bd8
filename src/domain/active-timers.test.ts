import { buildStage, START_MS } from '@test/support/builders';

import { getActiveTimerStages, hasCountdownEndedBetween, isTimerActive } from './active-timers';
import { pauseLegsUp } from './legs-up-timer';
import { IDLE_TIMER, startTimer, stopTimer } from './timer';

const TIMERS = { idle: IDLE_TIMER, running: startTimer(IDLE_TIMER, START_MS) };
TIMERS.paused = pauseLegsUp(TIMERS.running, START_MS + 1000);
TIMERS.stopped = stopTimer(TIMERS.running, START_MS + 1000);

const buildTimedStage = (type, state) => buildStage(type, {}, { timer: TIMERS[state] });

it.each([
  ['exercise', 'running', 600_000, true],
  ['exercise', 'idle', 0, false],
  ['exercise', 'stopped', 2000, false],
  ['legsUp', 'running', 299_999, true],
  ['legsUp', 'running', 300_000, false],
  ['legsUp', 'paused', 2000, false],
  ['rest', 'running', 2000, false],
])('isTimerActive for %s, %s, after %i ms is %p', (type, state, elapsedMs, expected) => {
  expect(isTimerActive(buildTimedStage(type, state), START_MS + elapsedMs)).toBe(expected);
});

it('lists the active stages with the latest countdown first', () => {
  const earlierStage = buildTimedStage('legsUp', 'running');
  const laterStage = buildStage('exercise', {}, { timer: startTimer(IDLE_TIMER, START_MS + 5000) });
  const stages = [buildStage('rest'), earlierStage, laterStage];
  expect(getActiveTimerStages(stages, START_MS + 6000)).toEqual([laterStage, earlierStage]);
});

it.each([
  ['exercise', 'running', 89_750, 90_000, true],
  ['exercise', 'running', 89_749, 89_999, false],
  ['exercise', 'running', 90_000, 90_250, false],
  ['exercise', 'stopped', 89_750, 90_000, false],
  ['legsUp', 'running', 299_750, 300_000, true],
  ['legsUp', 'paused', 299_750, 300_000, false],
  ['rest', 'running', 89_750, 90_000, false],
])('hasCountdownEndedBetween for %s, %s, %i–%i ms is %p', (type, state, fromMs, toMs, expected) => {
  const stage = buildTimedStage(type, state);
  expect(hasCountdownEndedBetween(stage, START_MS + fromMs, START_MS + toMs)).toBe(expected);
});
