import { createContext, useContext } from 'react';

import type { ReadingKey } from '@/domain/parameters';
import { findStage } from '@/domain/patient';
import { getReading, type Reading } from '@/domain/readings';
import type { Patient, Stage } from '@/domain/types';
import { useAppState, useOpenPatient, useSyncedTime } from '@/state/hooks';

/** The uid of the stage that the Calculator shows. */
export const StageUidContext = createContext('');

export function useStageUid(): string {
  return useContext(StageUidContext);
}

function requireStage(patient: Patient | null, stageUid: string): [Stage, Patient] {
  const stage = patient && findStage(patient, stageUid);
  if (!patient || !stage) throw new Error(`The open patient has no stageUid ${stageUid}`);
  return [stage, patient];
}

/** Selects from the shown stage. The component re-renders only when the selection changes. */
export function useStage<Value>(select: (stage: Stage, patient: Patient) => Value): Value {
  const stageUid = useStageUid();
  return useOpenPatient((patient) => select(...requireStage(patient, stageUid)));
}

/** Selects from the shown stage and the synced time, on each tick and each timer event. */
export function useStageTime<Value>(select: (stage: Stage, nowMs: number) => Value): Value {
  const { session } = useAppState();
  const stageUid = useStageUid();
  return useSyncedTime((nowMs) => {
    const [stage] = requireStage(session.store.getState().patient, stageUid);
    return select(stage, nowMs);
  });
}

export function useReading(key: ReadingKey): Reading {
  return useStage((stage, patient) => getReading(patient, stage, key));
}

export function useEditStage(): (update: (stage: Stage) => Stage, saveDelayMs?: number) => void {
  const { session } = useAppState();
  const stageUid = useStageUid();
  return (update, saveDelayMs) => session.editStage(stageUid, update, saveDelayMs);
}
