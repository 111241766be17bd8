import { createContext, useContext } from 'react';
import shallowEqual from 'shallowequal';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';

import { findStage } from '@/domain/patient';
import { getDeviceTimeZone } from '@/domain/time';
import type { Patient, Stage } from '@/domain/types';
import type { Services } from '@/services/types';

import type { AppState } from './app-state';
import type { PreferencesState } from './preferences';
import type { SessionState } from './session';

/* A component re-renders only when the result of its selector changes, compared shallowly. */

export const AppStateContext = createContext<AppState | null>(null);

export function useAppState(): AppState {
  const appState = useContext(AppStateContext);
  if (appState === null) throw new Error('useAppState requires an AppStateContext provider');
  return appState;
}

export function useServices(): Services {
  return useAppState().services;
}

/** Runs `select` only when `getSnapshot` returns another value. */
function useSelection<Snapshot, Value>(
  subscribe: (listener: () => void) => () => void,
  getSnapshot: () => Snapshot,
  select: (snapshot: Snapshot) => Value,
): Value {
  return useSyncExternalStoreWithSelector(subscribe, getSnapshot, null, select, shallowEqual);
}

export function usePreferences<Value>(select: (state: PreferencesState) => Value): Value {
  const { store } = useAppState().preferences;
  return useSelection(store.subscribe, store.getState, select);
}

export function useSession<Value>(select: (state: SessionState) => Value): Value {
  const { store } = useAppState().session;
  return useSelection(store.subscribe, store.getState, select);
}

/** Unlike `useSession`, it does not run `select` when only the save status changes. */
export function useOpenPatient<Value>(select: (patient: Patient | null) => Value): Value {
  const { store } = useAppState().session;
  return useSelection(store.subscribe, () => store.getState().patient, select);
}

/** Selects from the synced time, which advances every 250 ms and on each timer event. */
export function useSyncedTime<Value>(select: (nowMs: number) => Value): Value {
  const { store } = useAppState().ticker;
  return useSelection(store.subscribe, store.getState, ({ nowMs }) => select(nowMs));
}

/** Returns the time zone in which the open patient's times are shown. */
export function usePatientTimeZone(): string {
  return useOpenPatient((patient) => patient?.timeZone) ?? getDeviceTimeZone();
}

export function findSessionStage(state: SessionState, stageUid: string): Stage | undefined {
  return state.patient ? findStage(state.patient, stageUid) : undefined;
}

export function getOpenPatient({ session }: AppState): Patient | null {
  return session.store.getState().patient;
}
