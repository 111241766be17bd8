import { useRef } from 'react';

import type { StageTransition } from '@/domain/timer';
import { useEditStage } from '@/features/stage/use-stage';
import { useAppState } from '@/state/hooks';
import { DOUBLE_TAP_MS } from '@/ui/tokens';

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
