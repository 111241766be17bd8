import { EXERCISE_COUNTDOWN_MS } from './exercise-timer';
import { getLegsUpPhase, LEGS_UP_COUNTDOWN_MS, stopFinishedLegsUp } from './legs-up-timer';
import { applyToTimer, getRemainingMs } from './timer';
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

export function stopIfFinished(stage: Stage, nowMs: number): Stage {
  return stage.type === 'legsUp' ? applyToTimer(stopFinishedLegsUp)(stage, nowMs) : stage;
}

/** Returns true if both lists have the same timers and loads, in the same order. */
export function haveSameTimers(first: readonly Stage[], second: readonly Stage[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ uid, timer, wattLoad }, index) =>
        uid === second[index]?.uid &&
        timer === second[index].timer &&
        wattLoad === second[index].wattLoad,
    )
  );
}
