import { haveSameTimers } from '@/domain/active-timers';
import { isRecentCase } from '@/domain/patient';
import { parsePatientRecord } from '@/domain/patient-record';
import type { AppStatus, Services } from '@/services/types';

import { readPatientFile } from './patient-files';
import { createPatientList, type PatientList } from './patient-list';
import { createPreferences, type Preferences } from './preferences';
import { createSession, type Session, type SessionState } from './session';
import { createTicker, type Ticker, type TickerState } from './ticker';
import { createTimerAlerts } from './timer-alerts';

/** The services and the stores of one launch of the app. */
export interface AppState {
  services: Services;
  preferences: Preferences;
  session: Session;
  patientList: PatientList;
  ticker: Ticker;
  /** Returns device time plus the clock offset. */
  getSyncedMs(): number;
}

export function createAppState(services: Services): AppState {
  const preferences = createPreferences(services);
  const getSyncedMs = (): number =>
    services.clock.getEpochMs() + preferences.store.getState().settings.clockOffsetMs;
  const session = createSession(services, preferences, getSyncedMs);
  const patientList = createPatientList(services.patientStore);
  const ticker = createTicker(getSyncedMs);
  return { services, preferences, session, patientList, ticker, getSyncedMs };
}

/** Loads the settings, repairs interrupted writes and reopens a recent patient. Never rejects. */
export async function restoreAppState({ services, preferences, session }: AppState): Promise<void> {
  const { patientStore, clock } = services;
  // A failed recovery leaves its temporary files in place for the next launch.
  const recovery = patientStore.recoverInterruptedWrites((text) => parsePatientRecord(text).ok);
  await Promise.allSettled([preferences.load(), recovery]);

  const { openFileName } = preferences.store.getState();
  if (openFileName === null) return;
  const result = await readPatientFile(patientStore, openFileName);
  if (result.ok && isRecentCase(result.patient, clock.getEpochMs())) {
    await session.openPatient(result.patient, openFileName);
  }
}

/** Starts the ticker, the timer alerts and saving on exit. Returns the function that stops them. */
export function startAppState({ services, preferences, session, ticker }: AppState): () => void {
  const timerAlerts = createTimerAlerts(services);

  function handleStatusChange(status: AppStatus): void {
    if (status === 'active') return ticker.start();
    void session.flush();
    void preferences.flush();
    if (status === 'background') {
      ticker.stop();
      timerAlerts.suspend();
    }
  }

  function handleTick({ nowMs }: TickerState): void {
    timerAlerts.handleTick(session.store.getState().patient?.stages ?? [], nowMs);
    session.stopFinishedTimers(nowMs);
  }

  /** Time displays follow a timer event at once. Typing leaves them to the next tick. */
  function handleSessionChange(state: SessionState, previousState: SessionState): void {
    const stages = state.patient?.stages ?? [];
    if (!haveSameTimers(stages, previousState.patient?.stages ?? [])) ticker.refresh();
  }

  const cleanupFunctions = [
    ticker.store.subscribe(handleTick),
    session.store.subscribe(handleSessionChange),
    preferences.store.subscribe(ticker.refresh),
    services.appLifecycle.addStatusListener(handleStatusChange),
    ticker.stop,
    timerAlerts.disableKeepAwake,
  ];
  ticker.start();
  return () => cleanupFunctions.forEach((cleanUp) => cleanUp());
}
