import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAppState, useSession } from '@/state/hooks';
import { isEntryUnread, type PatientListState } from '@/state/patient-list';

interface PatientListView extends PatientListState {
  /** True while a search can still find more, because some files are unread. */
  isSearchPending: boolean;
}

/** Keeps the list current while the screen has the focus, and reads every file for a search. */
export function usePatientList(hasQuery: boolean): PatientListView {
  const { patientList } = useAppState();
  const { status, entries } = useStore(patientList.store);
  const saveStatus = useSession((state) => state.saveStatus);
  const isSearchPending = hasQuery && entries.some(isEntryUnread);

  useFocusEffect(
    useCallback(() => {
      if (saveStatus !== 'saving') void patientList.refresh();
    }, [patientList, saveStatus]),
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSearchPending) return;
      const controller = new AbortController();
      void patientList.readAllEntries(controller.signal);
      return () => controller.abort();
    }, [patientList, isSearchPending]),
  );

  return { status, entries, isSearchPending };
}
