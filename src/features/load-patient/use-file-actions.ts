import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useShowCalculator } from '@/features/shell/navigation';
import { useSingleFlight } from '@/features/shell/use-single-flight';
import { useAppState } from '@/state/hooks';
import type { PatientListEntry } from '@/state/patient-list';
import { useSheets } from '@/ui/sheets';

import {
  type ActionFailure,
  type ActionResult,
  importFile,
  openFile,
  showFileMenu,
} from './file-actions';

export interface RowActions {
  openEntry(entry: PatientListEntry): void;
  showMenu(entry: PatientListEntry): void;
}

interface FileActions extends RowActions {
  failure: ActionFailure | null;
  dismissFailure(): void;
  startImport(): void;
}

/** Runs one action at a time, and keeps its failure until the next action starts. */
export function useFileActions(): FileActions {
  const appState = useAppState();
  const context = { appState, sheets: useSheets(), showCalculator: useShowCalculator() };
  const { runTask } = useSingleFlight();
  const [failure, setFailure] = useState<ActionFailure | null>(null);

  function runAction(action: () => ActionResult): void {
    void runTask(async () => {
      Keyboard.dismiss();
      setFailure(null);
      const result = await action();
      if (result === null) return;
      setFailure(result);
      // iOS has no live regions, so it does not read the banner out.
      appState.services.feedback.announceMessage(`${result.title}. ${result.message}`);
    });
  }

  return {
    failure,
    dismissFailure: () => setFailure(null),
    startImport: () => runAction(() => importFile(context)),
    openEntry: (entry) => runAction(() => openFile(context, entry.fileName)),
    showMenu: (entry) => runAction(() => showFileMenu(context, entry)),
  };
}
