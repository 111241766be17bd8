import { EXERCISE_COUNTDOWN_MS } from './exercise-timer';
import { getLegsUpPhase, LEGS_UP_COUNTDOWN_MS } from './legs-up-timer';
import { getRemainingMs } from './timer';
import type { Stage, StageType } from './types';

const COUNTDOWN_MS: Partial<Record<StageType, number>> = {
  legsUp: LEGS_UP_COUNTDOWN_MS,
  exercise: EXERCISE_COUNTDOWN_MS,
};

/** A timer is active while it runs, except a Legs Up timer that has reached zero. */
export function isTimerActive(stage: Stage, nowMs: number): boolean {
  if (stage.type === 'legsUp') return getLegsUpPhase(stage.timer, nowMs) === 'running';
  return stage.type === 'exercise' && stage.timer.state === 'running';
}

/** Returns the stages with an active timer, the latest countdown first. */
export function getActiveTimerStages(stages: readonly Stage[], nowMs: number): Stage[] {
  const getCountdownStartMs = (stage: Stage): number =>
    Date.parse(stage.timer.countdownStartedAt ?? '');
  return stages
    .filter((stage) => isTimerActive(stage, nowMs))
    .sort((first, second) => getCountdownStartMs(second) - getCountdownStartMs(first));
}

/** Returns true if the countdown of `stage` reaches zero after `fromMs` and by `toMs`. */
export function hasCountdownEndedBetween(stage: Stage, fromMs: number, toMs: number): boolean {
  const countdownMs = COUNTDOWN_MS[stage.type];
  return (
    countdownMs !== undefined &&
    getRemainingMs(stage.timer, countdownMs, fromMs) > 0 &&
    getRemainingMs(stage.timer, countdownMs, toMs) === 0
  );
}
