import { createStore, type StoreApi } from 'zustand/vanilla';

import { getActiveTimerStages } from '@/domain/active-timers';
import { applyThresholdSet, isRecentCase, updateStage } from '@/domain/patient';
import { serializePatientRecord } from '@/domain/patient-record';
import { formatTimestamp } from '@/domain/time';
import type { BasicData, Patient, Stage } from '@/domain/types';
import type { Services } from '@/services/types';

import { findThresholdSet, getActiveThresholdSet, type Preferences } from './preferences';
import { createWriteQueue, type SaveStatus } from './write-queue';

/** Typing is written within 500 ms; the rest of that time is left for the write. */
export const TYPING_SAVE_DELAY_MS = 400;

export interface SessionState {
  patient: Patient | null;
  fileName: string | null;
  selectedStageUid: string | null;
  /** Increases on each selection, also of the selected stage, to show the top of that stage. */
  selectionCount: number;
  saveStatus: SaveStatus;
  /** The edits of an older case that await the user's confirmation. */
  pendingEdits: (() => void)[];
}

/** The open patient and its autosave. */
export interface Session {
  store: StoreApi<SessionState>;
  /** Opens a record read from `fileName`. Changes that still cannot be written are dropped. */
  openPatient(patient: Patient, fileName: string): Promise<void>;
  /** Like `openPatient`, for a record that is not yet in `fileName`. Resolves to true if written. */
  openUnsavedPatient(patient: Patient, fileName: string): Promise<boolean>;
  /** Changes the open patient. The first edit of an older case is held in `pendingEdits`. */
  editPatient(update: (patient: Patient) => Patient, saveDelayMs?: number): void;
  editStage(stageUid: string, update: (stage: Stage) => Stage, saveDelayMs?: number): void;
  resolvePendingEdits(isConfirmed: boolean): void;
  /** Saves the form's data, and moves the record if `fileName` differs from its current file. */
  saveBasicData(basicData: BasicData, fileName: string): Promise<boolean>;
  selectStage(stageUid: string): void;
  /** Deletes any stored file. The open patient is closed first if the file is its own. */
  deleteFile(fileName: string): Promise<void>;
  flush(): Promise<boolean>;
}

export function createSession(
  { patientStore, clock }: Services,
  preferences: Preferences,
  getSyncedMs: () => number,
): Session {
  const store = createStore<SessionState>(() => ({
    patient: null,
    fileName: null,
    selectedStageUid: null,
    saveStatus: 'saved',
    selectionCount: 0,
    pendingEdits: [],
  }));
  /** The open patient's files under earlier IDs, deleted only after the new file is written. */
  const obsoleteFileNames = new Set<string>();

  async function writeOpenPatient(): Promise<void> {
    const { patient, fileName } = store.getState();
    if (patient === null || fileName === null) return;
    const fileNamesToDelete = [...obsoleteFileNames];
    await patientStore.writeFile(fileName, serializePatientRecord(patient));
    preferences.setOpenFileName(fileName);
    for (const obsoleteName of fileNamesToDelete) {
      if (obsoleteName !== fileName) await patientStore.deleteFile(obsoleteName);
      obsoleteFileNames.delete(obsoleteName);
    }
  }

  const writeQueue = createWriteQueue(writeOpenPatient, (saveStatus) =>
    store.setState({ saveStatus }),
  );

  async function replacePatient(patient: Patient | null, fileName: string | null): Promise<void> {
    await writeQueue.flush();
    writeQueue.discard();
    obsoleteFileNames.clear();
    const stages = patient?.stages ?? [];
    const selectedStage = getActiveTimerStages(stages, getSyncedMs())[0] ?? stages[0];
    store.setState(({ selectionCount }) => ({
      patient,
      fileName,
      selectedStageUid: selectedStage?.uid ?? null,
      selectionCount: selectionCount + 1,
      pendingEdits: [],
    }));
  }

  function ensureThresholdSet(patient: Patient): Patient {
    if (patient.thresholdSet !== null) return patient;
    const state = preferences.store.getState();
    const namedSet = findThresholdSet(state, patient.thresholdSetId);
    return applyThresholdSet(patient, namedSet ?? getActiveThresholdSet(state));
  }

  function commitPatient(patient: Patient, saveDelayMs = 0): void {
    store.setState({ patient: { ...patient, updatedAt: formatTimestamp(clock.getEpochMs()) } });
    writeQueue.requestWrite(saveDelayMs);
  }

  function editPatient(update: (patient: Patient) => Patient, saveDelayMs = 0): void {
    const { patient, pendingEdits } = store.getState();
    if (patient === null) return;
    const editedPatient = update(patient);
    if (editedPatient === patient) return;
    if (isRecentCase(patient, clock.getEpochMs())) commitPatient(editedPatient, saveDelayMs);
    else store.setState({ pendingEdits: [...pendingEdits, () => editPatient(update)] });
  }

  return {
    store,
    editPatient,
    flush: writeQueue.flush,
    async openPatient(patient, fileName) {
      await replacePatient(ensureThresholdSet(patient), fileName);
      preferences.setOpenFileName(fileName);
      if (patient.thresholdSet === null) writeQueue.requestWrite();
    },
    async openUnsavedPatient(patient, fileName) {
      await replacePatient(ensureThresholdSet(patient), fileName);
      writeQueue.requestWrite();
      return writeQueue.flush();
    },
    editStage(stageUid, update, saveDelayMs) {
      editPatient((patient) => updateStage(patient, stageUid, update), saveDelayMs);
    },
    resolvePendingEdits(isConfirmed) {
      const { patient, pendingEdits } = store.getState();
      store.setState({ pendingEdits: [] });
      if (!isConfirmed || patient === null) return;
      commitPatient(patient);
      pendingEdits.forEach((applyEdit) => applyEdit());
    },
    async saveBasicData(basicData, fileName) {
      const { patient, fileName: previousFileName } = store.getState();
      if (patient === null || previousFileName === null) return false;
      if (previousFileName !== fileName) obsoleteFileNames.add(previousFileName);
      store.setState({ fileName });
      commitPatient({ ...patient, ...basicData });
      return writeQueue.flush();
    },
    selectStage(selectedStageUid) {
      store.setState({ selectedStageUid, selectionCount: store.getState().selectionCount + 1 });
    },
    async deleteFile(fileName) {
      if (fileName === store.getState().fileName) {
        await replacePatient(null, null);
        preferences.setOpenFileName(null);
      }
      await patientStore.deleteFile(fileName);
    },
  };
}
