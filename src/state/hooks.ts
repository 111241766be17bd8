import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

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

export function usePreferences<Value>(select: (state: PreferencesState) => Value): Value {
  return useStore(useAppState().preferences.store, useShallow(select));
}

export function useSession<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useAppState().session.store, useShallow(select));
}

/** Selects from the synced time, which advances every 250 ms. */
export function useSyncedTime<Value>(select: (nowMs: number) => Value): Value {
  const selectShallow = useShallow(select);
  return useStore(useAppState().ticker.store, ({ nowMs }) => selectShallow(nowMs));
}

/** Returns the time zone in which the open patient's times are shown. */
export function usePatientTimeZone(): string {
  return useSession(({ patient }) => patient?.timeZone) ?? getDeviceTimeZone();
}

export function findSessionStage(state: SessionState, stageUid: string): Stage | undefined {
  return state.patient ? findStage(state.patient, stageUid) : undefined;
}

export function getOpenPatient({ session }: AppState): Patient | null {
  return session.store.getState().patient;
}
