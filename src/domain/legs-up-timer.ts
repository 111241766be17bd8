import { formatTimestamp, MINUTE_MS } from './time';
import { getRemainingMs, getRemainingSeconds, stopTimer } from './timer';
import type { Timer } from './types';

export const LEGS_UP_COUNTDOWN_MS = 5 * MINUTE_MS;

export type LegsUpPhase = 'idle' | 'running' | 'paused' | 'finished';

export function getLegsUpSeconds(timer: Timer, nowMs: number): number {
  return getRemainingSeconds(timer, LEGS_UP_COUNTDOWN_MS, nowMs);
}

export function getLegsUpPhase(timer: Timer, nowMs: number): LegsUpPhase {
  if (timer.state === 'stopped' || getLegsUpSeconds(timer, nowMs) === 0) return 'finished';
  return timer.state;
}

export function pauseLegsUp(timer: Timer, nowMs: number): Timer {
  if (getLegsUpPhase(timer, nowMs) !== 'running') return timer;
  const pausedRemainingMs = getRemainingMs(timer, LEGS_UP_COUNTDOWN_MS, nowMs);
  return { ...timer, state: 'paused', pausedRemainingMs };
}

/** Moves `countdownStartedAt` so that the countdown continues from `pausedRemainingMs`. */
export function resumeLegsUp(timer: Timer, nowMs: number): Timer {
  if (timer.state !== 'paused') return timer;
  const consumedMs = LEGS_UP_COUNTDOWN_MS - getRemainingMs(timer, LEGS_UP_COUNTDOWN_MS, nowMs);
  const countdownStartedAt = formatTimestamp(nowMs - consumedMs);
  return { ...timer, state: 'running', countdownStartedAt, pausedRemainingMs: null };
}

/** Stops a timer that has reached zero, so that a later clock change cannot restart it. */
export function stopFinishedLegsUp(timer: Timer, nowMs: number): Timer {
  if (timer.countdownStartedAt === null || getLegsUpPhase(timer, nowMs) !== 'finished') {
    return timer;
  }
  return stopTimer(timer, Date.parse(timer.countdownStartedAt) + LEGS_UP_COUNTDOWN_MS);
}
