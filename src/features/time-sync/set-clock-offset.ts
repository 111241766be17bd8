import { isTimerActive } from '@/domain/active-timers';
import { stopFinishedLegsUp } from '@/domain/legs-up-timer';
import { isRecentCase, updateStages } from '@/domain/patient';
import type { Stage } from '@/domain/types';
import type { AppState } from '@/state/app-state';
import { getOpenPatient } from '@/state/hooks';

function stopFinishedTimer(stage: Stage, nowMs: number): Stage {
  const timer = stage.type === 'legsUp' ? stopFinishedLegsUp(stage.timer, nowMs) : stage.timer;
  return timer === stage.timer ? stage : { ...stage, timer };
}

/** Returns false, and changes nothing, while a timer of the open patient is active. */
export function setClockOffset(appState: AppState, clockOffsetMs: number): boolean {
  const { session, preferences, services } = appState;
  const patient = getOpenPatient(appState);
  const nowMs = appState.getSyncedMs();
  if (patient?.stages.some((stage) => isTimerActive(stage, nowMs))) return false;

  // A lower offset would restart a Legs Up timer that has reached zero. An older case is left
  // unchanged, because editing it asks for confirmation.
  if (patient && isRecentCase(patient, services.clock.getEpochMs())) {
    session.editPatient((current) =>
      updateStages(current, (stage) => stopFinishedTimer(stage, nowMs)),
    );
  }
  preferences.updateSettings({ clockOffsetMs });
  return true;
}
