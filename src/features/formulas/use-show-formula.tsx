import { useCallback } from 'react';

import { findStage } from '@/domain/patient';
import { getOpenPatient, useAppState } from '@/state/hooks';
import { useSheets } from '@/ui/sheets';

import { explainReading } from './explanation';
import { FormulaSheet } from './formula-sheet';
import type { ExplainedKey } from './stage-formulas';

/** The returned function reads the open patient when it is called, so edits cause no render. */
export function useShowFormula(): (stageUid: string, key: ExplainedKey) => void {
  const appState = useAppState();
  const sheets = useSheets();
  return useCallback(
    (stageUid, key) => {
      const patient = getOpenPatient(appState);
      const stage = patient && findStage(patient, stageUid);
      if (!patient || !stage) return;
      const explanation = explainReading(patient, stage, key);
      void sheets.showSheet(explanation.mainStep.formula.title, () => (
        <FormulaSheet explanation={explanation} />
      ));
    },
    [appState, sheets],
  );
}
