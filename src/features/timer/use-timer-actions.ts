import { useRef } from 'react';

import type { Stage, Timer } from '@/domain/types';
import { useEditStage } from '@/features/stage/use-stage';
import { useAppState } from '@/state/hooks';

const DOUBLE_TAP_MS = 400;

export type StageTransition = (stage: Stage, nowMs: number) => Stage;

export function applyToTimer(transition: (timer: Timer, nowMs: number) => Timer): StageTransition {
  return (stage, nowMs) => {
    const timer = transition(stage.timer, nowMs);
    return timer === stage.timer ? stage : { ...stage, timer };
  };
}

interface TimerActions {
  /** Applies `transition` to the shown stage at the synced time, and saves at once. */
  runTransition(transition: StageTransition): void;
  /**
   * For the main button, whose meaning changes with each tap: it ignores the second tap of a
   * double tap, which would otherwise pause a timer that was just started.
   */
  runMainTransition(transition: StageTransition): void;
}

export function useTimerActions(): TimerActions {
  const { getSyncedMs, services } = useAppState();
  const editStage = useEditStage();
  const lastMainTapMsRef = useRef(0);

  function runTransition(transition: StageTransition): void {
    const nowMs = getSyncedMs();
    services.feedback.playSelectionHaptic();
    editStage((stage) => transition(stage, nowMs));
  }

  function runMainTransition(transition: StageTransition): void {
    const nowMs = getSyncedMs();
    if (Math.abs(nowMs - lastMainTapMsRef.current) < DOUBLE_TAP_MS) return;
    lastMainTapMsRef.current = nowMs;
    runTransition(transition);
  }

  return { runTransition, runMainTransition };
}
