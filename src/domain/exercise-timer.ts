import { appendLoadChange } from './load-log';
import { formatTimestamp, SECOND_MS } from './time';
import {
  getDurationSeconds,
  getElapsedSeconds,
  getRemainingSeconds,
  IDLE_TIMER,
  startTimer,
} from './timer';
import type { Stage, Timer } from './types';

export const EXERCISE_COUNTDOWN_MS = 90 * SECOND_MS;

export type ExercisePhase = 'idle' | 'countdown' | 'total' | 'stopped';

export interface ExerciseDisplay {
  phase: ExercisePhase;
  /** The main figure: the countdown until it ends, and then the total. */
  seconds: number;
  totalSeconds: number;
}

export function getExerciseDisplay(timer: Timer, nowMs: number): ExerciseDisplay {
  const durationSeconds = getDurationSeconds(timer);
  if (durationSeconds !== null) {
    return { phase: 'stopped', seconds: durationSeconds, totalSeconds: durationSeconds };
  }
  const remainingSeconds = getRemainingSeconds(timer, EXERCISE_COUNTDOWN_MS, nowMs);
  if (timer.state === 'idle') return { phase: 'idle', seconds: remainingSeconds, totalSeconds: 0 };

  const totalSeconds = getElapsedSeconds(timer.startedAt, nowMs);
  return remainingSeconds > 0
    ? { phase: 'countdown', seconds: remainingSeconds, totalSeconds }
    : { phase: 'total', seconds: totalSeconds, totalSeconds };
}

/** Starts the timer and opens the load log with the current load. */
export function startExercise(stage: Stage, nowMs: number): Stage {
  if (stage.timer.state !== 'idle') return stage;
  const firstEntry = { changedAt: formatTimestamp(nowMs), wattLoad: stage.wattLoad };
  return { ...stage, timer: startTimer(stage.timer, nowMs), loadChanges: [firstEntry] };
}

/** The Up button: changes `countdownStartedAt` and nothing else. */
export function restartCountdown(timer: Timer, nowMs: number): Timer {
  if (timer.state !== 'running') return timer;
  return { ...timer, countdownStartedAt: formatTimestamp(nowMs) };
}

export function undoStop(timer: Timer): Timer {
  if (timer.state !== 'stopped') return timer;
  const countdownStartedAt = timer.countdownStartedAt ?? timer.startedAt;
  return { ...timer, state: 'running', stoppedAt: null, countdownStartedAt };
}

/** Undoes Stop, and logs a load that was changed while the timer was stopped. */
export function resumeExercise(stage: Stage, nowMs: number): Stage {
  if (stage.timer.state !== 'stopped') return stage;
  const { wattLoad, loadChanges } = stage;
  const isLogged = wattLoad === null || wattLoad === loadChanges.at(-1)?.wattLoad;
  return {
    ...stage,
    timer: undoStop(stage.timer),
    loadChanges: isLogged ? loadChanges : appendLoadChange(loadChanges, wattLoad, nowMs),
  };
}

/** Clears the timer and the load log, and keeps the load and the measurements. */
export function resetExercise(stage: Stage): Stage {
  return { ...stage, timer: IDLE_TIMER, loadChanges: [] };
}
