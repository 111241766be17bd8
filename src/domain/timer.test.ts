import { START_MS } from '@test/support/builders';

import { getDurationSeconds, IDLE_TIMER, startTimer, stopTimer } from './timer';

const RUNNING_TIMER = startTimer(IDLE_TIMER, START_MS);

it('stamps the start and the countdown on Start', () => {
  expect(RUNNING_TIMER).toEqual({
    state: 'running',
    startedAt: '2027-01-11T08:50:00.000Z',
    countdownStartedAt: '2027-01-11T08:50:00.000Z',
    stoppedAt: null,
    pausedRemainingMs: null,
  });
});

it('ignores a double tap on Start', () => {
  expect(startTimer(RUNNING_TIMER, START_MS + 200)).toBe(RUNNING_TIMER);
});

it('ignores a double tap on Stop', () => {
  const timer = stopTimer(RUNNING_TIMER, START_MS + 5000);
  expect(stopTimer(timer, START_MS + 5200)).toBe(timer);
});

it('ignores Stop before Start', () => {
  expect(stopTimer(IDLE_TIMER, START_MS)).toBe(IDLE_TIMER);
});

it('has no duration while it runs', () => {
  expect(getDurationSeconds(RUNNING_TIMER)).toBeNull();
});

it('rounds the duration down to the second', () => {
  expect(getDurationSeconds(stopTimer(RUNNING_TIMER, START_MS + 250_999))).toBe(250);
});

it('never stops before its start if the clock has moved back', () => {
  expect(stopTimer(RUNNING_TIMER, START_MS - 60_000).stoppedAt).toBe(RUNNING_TIMER.startedAt);
});

it('gives the duration as the difference of the displayed start and stop', () => {
  const timer = stopTimer(startTimer(IDLE_TIMER, START_MS + 900), START_MS + 10_100);
  expect(getDurationSeconds(timer)).toBe(10);
});
