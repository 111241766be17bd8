import { isTimerActive } from '@/domain/active-timers';
import type { AppState } from '@/state/app-state';
import { getOpenPatient } from '@/state/hooks';

/** Returns false, and changes nothing, while a timer of the open patient is active. */
export function setClockOffset(appState: AppState, clockOffsetMs: number): boolean {
  const nowMs = appState.getSyncedMs();
  if (getOpenPatient(appState)?.stages.some((stage) => isTimerActive(stage, nowMs))) return false;

  // A lower offset would restart a Legs Up timer that has reached zero since the last tick.
  appState.session.stopFinishedTimers(nowMs);
  appState.preferences.updateSettings({ clockOffsetMs });
  return true;
}
