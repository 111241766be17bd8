import { formatTimestamp, SECOND_MS } from './time';
import type { Stage, Timer, Timestamp } from './types';

export const IDLE_TIMER: Timer = {
  state: 'idle',
  startedAt: null,
  stoppedAt: null,
  countdownStartedAt: null,
  pausedRemainingMs: null,
};

export type StageTransition = (stage: Stage, nowMs: number) => Stage;

/** Lifts a timer transition to its stage. An unchanged timer leaves the stage identical. */
export function applyToTimer(transition: (timer: Timer, nowMs: number) => Timer): StageTransition {
  return (stage, nowMs) => {
    const timer = transition(stage.timer, nowMs);
    return timer === stage.timer ? stage : { ...stage, timer };
  };
}

/** Starts an idle timer. Any other timer is returned unchanged. */
export function startTimer(timer: Timer, nowMs: number): Timer {
  if (timer.state !== 'idle') return timer;
  const startedAt = formatTimestamp(nowMs);
  return { ...IDLE_TIMER, state: 'running', startedAt, countdownStartedAt: startedAt };
}

/** Stops a running timer. `stoppedAt` is never before `startedAt`. */
export function stopTimer(timer: Timer, nowMs: number): Timer {
  if (timer.state !== 'running') return timer;
  return { ...timer, state: 'stopped', stoppedAt: getTimestampNotBefore(timer.startedAt, nowMs) };
}

/** Keeps timestamps in order when the device clock has moved back. */
export function getTimestampNotBefore(earliest: Timestamp | null, nowMs: number): Timestamp {
  return formatTimestamp(earliest === null ? nowMs : Math.max(Date.parse(earliest), nowMs));
}

/** Returns the time from `start` to `endMs`, or 0 if `start` is null or later than `endMs`. */
export function getElapsedMs(start: Timestamp | null, endMs: number): number {
  return start === null ? 0 : Math.max(0, endMs - Date.parse(start));
}

/** Count-ups round down to the second. */
export function getElapsedSeconds(start: Timestamp | null, endMs: number): number {
  return Math.floor(getElapsedMs(start, endMs) / SECOND_MS);
}

export function getRemainingMs(timer: Timer, countdownMs: number, nowMs: number): number {
  switch (timer.state) {
    case 'idle':
      return countdownMs;
    case 'running':
      return Math.max(0, countdownMs - getElapsedMs(timer.countdownStartedAt, nowMs));
    case 'paused':
      return timer.pausedRemainingMs ?? countdownMs;
    case 'stopped':
      return 0;
  }
}

/** Countdowns round up to the second. */
export function getRemainingSeconds(timer: Timer, countdownMs: number, nowMs: number): number {
  return Math.ceil(getRemainingMs(timer, countdownMs, nowMs) / SECOND_MS);
}

/**
 * Returns the seconds from start to stop, or null unless `timer` is stopped. Both ends are cut to
 * the second first, so that the duration is the difference of the two displayed times.
 */
export function getDurationSeconds({ state, startedAt, stoppedAt }: Timer): number | null {
  if (state !== 'stopped' || startedAt === null || stoppedAt === null) return null;
  const getEpochSeconds = (stamp: Timestamp): number => Math.floor(Date.parse(stamp) / SECOND_MS);
  return getEpochSeconds(stoppedAt) - getEpochSeconds(startedAt);
}
