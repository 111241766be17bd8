import { findUnusedFileName, getCandidateFileNames } from '@/domain/file-name';
import {
  MAX_RECORD_BYTES,
  OVERSIZED_FILE_MESSAGE,
  parsePatientRecord,
  type ParseResult,
} from '@/domain/patient-record';
import type { Patient } from '@/domain/types';
import type { PatientStore, PickedFile } from '@/services/types';

const READ_FAILURE: ParseResult = { ok: false, errorMessage: 'The phone could not open the file.' };

/** Where a record with a given ID is to be written. */
export interface SaveTarget {
  fileName: string;
  /** The record that has the same ID and would be replaced, if any. */
  existingPatient: Patient | null;
}

/** Refuses an oversized `file` before reading it. Never rejects. */
export async function parsePatientFile(file: PickedFile): Promise<ParseResult> {
  if (file.sizeBytes > MAX_RECORD_BYTES) return { ok: false, errorMessage: OVERSIZED_FILE_MESSAGE };
  return file.readText().then(parsePatientRecord, () => READ_FAILURE);
}

/** Never rejects. */
export async function readPatientFile(store: PatientStore, fileName: string): Promise<ParseResult> {
  const fileInfo = await store.getFileInfo(fileName).catch(() => null);
  if (fileInfo === null) return READ_FAILURE;
  const readText = (): Promise<string> => store.readFile(fileName);
  return parsePatientFile({ sizeBytes: fileInfo.sizeBytes, readText });
}

/**
 * Finds the file of the record with `patientId`, or else an unused name. It reads only files whose
 * name fits `patientId`. `ownFileName` is the file of the record being renamed, which may be reused.
 */
export async function findSaveTarget(
  store: PatientStore,
  patientId: string,
  ownFileName: string | null = null,
): Promise<SaveTarget> {
  const otherFileNames = (await store.listFileNames()).filter((name) => name !== ownFileName);
  for (const fileName of getCandidateFileNames(patientId, otherFileNames)) {
    const result = await readPatientFile(store, fileName);
    if (result.ok && result.patient.id === patientId) {
      return { fileName, existingPatient: result.patient };
    }
  }
  const unusedName = findUnusedFileName(patientId, otherFileNames);
  const isOwnName = ownFileName !== null && unusedName.toLowerCase() === ownFileName.toLowerCase();
  return { fileName: isOwnName ? ownFileName : unusedName, existingPatient: null };
}
