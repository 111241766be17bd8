import { getProcedureDate, isEarlierProcedure } from '@/domain/patient';
import { formatCalendarDate } from '@/domain/time';
import { getOpenPatient, useAppState, useSyncedTime } from '@/state/hooks';

/**
 * Returns the formatted date of the open case, or null while it is the current procedure. It
 * follows the clock, so that a case that was left open overnight gets its date too.
 */
export function useEarlierCaseDate(): string | null {
  const appState = useAppState();
  const procedureTimes = useSyncedTime((nowMs) => {
    const patient = getOpenPatient(appState);
    if (patient === null || !isEarlierProcedure(patient, nowMs)) return null;
    const { onTableAt, createdAt, timeZone } = patient;
    return { onTableAt, createdAt, timeZone };
  });
  return procedureTimes && formatCalendarDate(getProcedureDate(procedureTimes));
}
