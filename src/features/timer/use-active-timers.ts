import { Keyboard } from 'react-native';

import { getActiveTimerStages } from '@/domain/active-timers';
import { useShowCalculator } from '@/features/shell/navigation';
import { getOpenPatient, useAppState, useSyncedTime } from '@/state/hooks';

/** Returns the uids of the open patient's stages that have an active timer. */
export function useActiveTimerUids(): string[] {
  const appState = useAppState();
  return useSyncedTime((nowMs) =>
    getActiveTimerStages(getOpenPatient(appState)?.stages ?? [], nowMs).map(({ uid }) => uid),
  );
}

/** Returns a function that brings the timer card of a stage into view, from any screen. */
export function useShowTimer(): (stageUid: string) => void {
  const { session } = useAppState();
  const showCalculator = useShowCalculator();
  return (stageUid) => {
    Keyboard.dismiss();
    session.selectStage(stageUid);
    showCalculator();
  };
}
