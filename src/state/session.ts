import { createStore, type StoreApi } from 'zustand/vanilla';

import { getActiveTimerStages, stopIfFinished } from '@/domain/active-timers';
import {
  applyThresholdSet,
  isEarlierProcedure,
  isRecentCase,
  updateStage,
  updateStages,
} from '@/domain/patient';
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
  /**
   * Opens a record read from `fileName`. Changes that still cannot be written are dropped. If that
   * file is already open, the patient in memory stays, because it can be newer.
   */
  openPatient(patient: Patient, fileName: string): Promise<void>;
  /** Like `openPatient`, for a record that is not yet in `fileName`. Resolves to true if written. */
  openUnsavedPatient(patient: Patient, fileName: string): Promise<boolean>;
  /** Changes the open patient. The first edit of an older case is held in `pendingEdits`. */
  editPatient(update: (patient: Patient) => Patient, saveDelayMs?: number): void;
  editStage(stageUid: string, update: (stage: Stage) => Stage, saveDelayMs?: number): void;
  /** True for an older case whose first edit since it was opened is not yet confirmed. */
  isConfirmationRequired(): boolean;
  resolvePendingEdits(isConfirmed: boolean): void;
  /** Stores the end of each Legs Up countdown that has reached zero. This is not an edit. */
  stopFinishedTimers(nowMs: number): void;
  /** Saves the form's data, and moves the record if `fileName` differs from its current file. */
  saveBasicData(basicData: BasicData, fileName: string): Promise<boolean>;
  selectStage(stageUid: string): void;
  /** Also true for its file under an earlier ID, which stays until the new one is written. */
  isOpenPatientFile(fileName: string): boolean;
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
  /**
   * The files that the open patient was read from or written to. A file that was only to be
   * replaced is not among them, because it still holds another case.
   */
  let ownFileNames = new Set<string>();
  let hasEditSinceOpening = false;

  async function writeOpenPatient(): Promise<void> {
    const { patient, fileName } = store.getState();
    if (patient === null || fileName === null) return;
    const patientFileNames = ownFileNames;
    await patientStore.writeFile(fileName, serializePatientRecord(patient));
    patientFileNames.add(fileName);
    // Another patient was opened during the write.
    if (patientFileNames !== ownFileNames) return;
    preferences.setOpenFileName(fileName);
    for (const obsoleteName of [...patientFileNames].filter((name) => name !== fileName)) {
      await patientStore.deleteFile(obsoleteName);
      patientFileNames.delete(obsoleteName);
    }
  }

  const writeQueue = createWriteQueue(writeOpenPatient, (saveStatus) =>
    store.setState({ saveStatus }),
  );

  /** `storedFileName` is the file that already holds `patient`, if any. */
  async function replacePatient(
    patient: Patient | null,
    fileName: string | null,
    storedFileName: string | null = null,
  ): Promise<void> {
    await writeQueue.flush();
    writeQueue.discard();
    hasEditSinceOpening = false;
    ownFileNames = new Set(storedFileName === null ? [] : [storedFileName]);
    preferences.setOpenFileName(storedFileName);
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

  function isConfirmationRequired(): boolean {
    const { patient } = store.getState();
    if (patient === null) return false;
    if (!isRecentCase(patient, clock.getEpochMs())) return true;
    return !hasEditSinceOpening && isEarlierProcedure(patient, getSyncedMs());
  }

  function commitPatient(patient: Patient, saveDelayMs = 0): void {
    hasEditSinceOpening = true;
    store.setState({ patient: { ...patient, updatedAt: formatTimestamp(clock.getEpochMs()) } });
    writeQueue.requestWrite(saveDelayMs);
  }

  function editPatient(update: (patient: Patient) => Patient, saveDelayMs = 0): void {
    const { patient, pendingEdits } = store.getState();
    if (patient === null) return;
    const editedPatient = update(patient);
    if (editedPatient === patient) return;
    if (!isConfirmationRequired()) commitPatient(editedPatient, saveDelayMs);
    else store.setState({ pendingEdits: [...pendingEdits, () => editPatient(update)] });
  }

  return {
    store,
    editPatient,
    isConfirmationRequired,
    flush: writeQueue.flush,
    stopFinishedTimers(nowMs) {
      const { patient } = store.getState();
      const nextPatient = patient && updateStages(patient, (stage) => stopIfFinished(stage, nowMs));
      if (nextPatient === patient) return;
      store.setState({ patient: nextPatient });
      writeQueue.requestWrite();
    },
    async openPatient(patient, fileName) {
      if (fileName === store.getState().fileName) return;
      await replacePatient(ensureThresholdSet(patient), fileName, fileName);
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
      if (!isConfirmed || patient === null || pendingEdits.length === 0) return;
      commitPatient(patient);
      pendingEdits.forEach((applyEdit) => applyEdit());
    },
    async saveBasicData(basicData, fileName) {
      const { patient } = store.getState();
      if (patient === null) return false;
      store.setState({ fileName });
      commitPatient({ ...patient, ...basicData });
      return writeQueue.flush();
    },
    selectStage(selectedStageUid) {
      store.setState({ selectedStageUid, selectionCount: store.getState().selectionCount + 1 });
    },
    isOpenPatientFile: (fileName) =>
      fileName === store.getState().fileName || ownFileNames.has(fileName),
    async deleteFile(fileName) {
      if (fileName === store.getState().fileName) await replacePatient(null, null);
      // A write that is still in progress would create the file again.
      await writeQueue.flush();
      await patientStore.deleteFile(fileName);
    },
  };
}
