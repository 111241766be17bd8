import { useState } from 'react';
import { Keyboard } from 'react-native';

import { EMPTY_BASIC_DATA } from '@/domain/patient';
import type { Patient, Timestamp } from '@/domain/types';
import { getOpenPatient, useAppState, useSession } from '@/state/hooks';
import { useSheets } from '@/ui/sheets';

import { createPatientForm, hasChanges, parsePatientForm, type PatientForm } from './patient-form';
import { saveNewPatient, saveOpenPatient } from './save-patient';

const STORAGE_ERROR_MESSAGE =
  'The saved patients could not be read. Your entries are kept: try again.';

export interface PatientEditor {
  /** The patient being edited, or null for a new one. */
  patient: Patient | null;
  form: PatientForm;
  hasUnsavedEdits: boolean;
  wasSubmitted: boolean;
  /** Why the last Save was refused, for as long as the cause holds. */
  saveErrorMessage: string | null;
  editForm(changes: Partial<PatientForm>): void;
  setOnTableAt(onTableAt: Timestamp | null): void;
  /** Resolves to true if the patient was accepted. */
  saveEdits(): Promise<boolean>;
}

/** A new patient keeps the site and its units, and nothing that describes the previous patient. */
function createBlankForm(previousPatient: Patient | null): PatientForm {
  const { institution, weightUnit, heightUnit } = previousPatient ?? EMPTY_BASIC_DATA;
  return createPatientForm({ ...EMPTY_BASIC_DATA, institution, weightUnit, heightUnit });
}

export function usePatientEditor(isNewRequested: boolean): PatientEditor {
  const appState = useAppState();
  const sheets = useSheets();
  const [blankForm] = useState(() => createBlankForm(getOpenPatient(appState)));
  const [edits, setEdits] = useState<Partial<PatientForm>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [hasStorageError, setHasStorageError] = useState(false);
  const patient = useSession((state) => (isNewRequested ? null : state.patient));

  const savedForm = patient ? createPatientForm(patient) : blankForm;
  const form = { ...savedForm, ...edits };
  const { basicData, errorMessages } = parsePatientForm(form);
  const hasUnsavedEdits = hasChanges(form, savedForm);
  const inputErrorMessage = wasSubmitted ? errorMessages[0] : undefined;

  function editForm(changes: Partial<PatientForm>): void {
    setEdits((currentEdits) => ({ ...currentEdits, ...changes }));
  }

  /** The stamp saves by itself, unless a changed ID leaves open whose stamp it is. */
  function setOnTableAt(onTableAt: Timestamp | null): void {
    if (patient?.id === basicData.id && !('onTableAt' in edits)) {
      appState.session.editPatient((current) => ({ ...current, onTableAt }));
    } else {
      editForm({ onTableAt });
    }
  }

  async function saveEdits(): Promise<boolean> {
    Keyboard.dismiss();
    setWasSubmitted(true);
    setHasStorageError(false);
    if (errorMessages.length > 0) return false;
    if (patient !== null && !hasUnsavedEdits) return true;
    try {
      if (patient === null) return await saveNewPatient(appState, sheets, basicData);
      const newPatientData = parsePatientForm({ ...blankForm, ...edits }).basicData;
      return await saveOpenPatient(appState, sheets, basicData, newPatientData);
    } catch {
      setHasStorageError(true);
      return false;
    }
  }

  return {
    patient,
    form,
    hasUnsavedEdits,
    wasSubmitted,
    saveErrorMessage: hasStorageError ? STORAGE_ERROR_MESSAGE : (inputErrorMessage ?? null),
    editForm,
    setOnTableAt,
    saveEdits,
  };
}
