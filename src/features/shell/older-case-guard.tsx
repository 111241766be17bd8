import { useEffect } from 'react';

import { getProcedureDate } from '@/domain/patient';
import { formatCalendarDate } from '@/domain/time';
import type { Patient } from '@/domain/types';
import { getOpenPatient, useAppState, useSession } from '@/state/hooks';
import { type Sheets, useSheets } from '@/ui/sheets';

export function confirmOlderCaseEdit(sheets: Sheets, patient: Patient): Promise<boolean> {
  return sheets.requestConfirmation({
    title: `Edit the case of ${formatCalendarDate(getProcedureDate(patient))}?`,
    message: `${patient.id} is an earlier case. For a new catheterization, cancel and choose New patient on Home.`,
    confirmLabel: 'Edit this case',
  });
}

/** Asks about the edits that the session holds back. */
export function OlderCaseGuard(): null {
  const appState = useAppState();
  const sheets = useSheets();
  const hasPendingEdits = useSession(({ pendingEdits }) => pendingEdits.length > 0);

  useEffect(() => {
    const patient = getOpenPatient(appState);
    if (!hasPendingEdits || patient === null) return;
    void confirmOlderCaseEdit(sheets, patient).then(appState.session.resolvePendingEdits);
  }, [appState, sheets, hasPendingEdits]);

  return null;
}
