import { hasCountdownEndedBetween, isTimerActive } from '@/domain/active-timers';
import { getStageTitle } from '@/domain/stage';
import type { Stage } from '@/domain/types';
import type { Services } from '@/services/types';

/** A longer interval between two ticks means that the app was suspended or the clock was set. */
const MAX_TICK_GAP_MS = 3000;

export interface TimerAlerts {
  handleTick(stages: readonly Stage[], nowMs: number): void;
  /** Makes the next tick ignore every countdown that ended before it. */
  suspend(): void;
  disableKeepAwake(): void;
}

/** Keeps the screen awake while a timer is active, and signals each countdown that ends. */
export function createTimerAlerts({ feedback, keepAwake }: Services): TimerAlerts {
  let previousTickMs: number | null = null;
  let isKeepAwakeEnabled = false;

  function setKeepAwakeEnabled(isEnabled: boolean): void {
    if (isEnabled !== isKeepAwakeEnabled) keepAwake.setKeepAwake(isEnabled);
    isKeepAwakeEnabled = isEnabled;
  }

  return {
    handleTick(stages, nowMs) {
      setKeepAwakeEnabled(stages.some((stage) => isTimerActive(stage, nowMs)));
      const fromMs = previousTickMs;
      previousTickMs = nowMs;
      if (fromMs === null || nowMs - fromMs > MAX_TICK_GAP_MS) return;

      for (const stage of stages) {
        if (!hasCountdownEndedBetween(stage, fromMs, nowMs)) continue;
        feedback.playAlertHaptic();
        feedback.announceMessage(`${getStageTitle(stage)}: countdown finished`);
      }
    },
    suspend() {
      previousTickMs = null;
    },
    disableKeepAwake: () => setKeepAwakeEnabled(false),
  };
}
