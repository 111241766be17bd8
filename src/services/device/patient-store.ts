import { Directory, File, Paths } from 'expo-file-system';

import type { PatientStore } from '../types';

const RECORD_EXTENSION = '.json';
const TEMPORARY_EXTENSION = '.tmp';

/**
 * Neither a write nor a move is atomic: a move deletes its target first, and Android can fall back
 * to copying. So the text goes to a temporary file, which holds the record until it has been moved.
 */
export function createDevicePatientStore(): PatientStore {
  const directory = new Directory(Paths.document, 'patients');
  /** The names whose move failed. Their temporary file may be the only copy of the record. */
  const unmovedNames = new Set<string>();

  const getTargetFile = (fileName: string): File => new File(directory, fileName);
  const getTemporaryFile = (fileName: string): File =>
    new File(directory, fileName + TEMPORARY_EXTENSION);

  function isUnmoved(fileName: string): boolean {
    return unmovedNames.has(fileName) && getTemporaryFile(fileName).exists;
  }

  function getCurrentFile(fileName: string): File {
    return isUnmoved(fileName) ? getTemporaryFile(fileName) : getTargetFile(fileName);
  }

  function moveToTarget(fileName: string): void {
    unmovedNames.add(fileName);
    getTemporaryFile(fileName).moveSync(getTargetFile(fileName), { overwrite: true });
    unmovedNames.delete(fileName);
  }

  /** `info` is one native call, whereas `list` constructs a native object per entry. */
  function listNames(extension: string): string[] {
    return (directory.info().files ?? []).filter((name) => name.endsWith(extension));
  }

  function deleteIfPresent(file: File): void {
    if (file.exists) file.delete();
  }

  function recoverWrite(fileName: string, isValidText: (text: string) => boolean): void {
    const temporaryFile = getTemporaryFile(fileName);
    try {
      if (isValidText(temporaryFile.textSync())) moveToTarget(fileName);
      else temporaryFile.delete();
    } catch {
      // Listing the only copy reserves its name, and lets the user open, share or delete it.
      if (!getTargetFile(fileName).exists) unmovedNames.add(fileName);
    }
  }

  return {
    listFileNames: async () => [...new Set([...listNames(RECORD_EXTENSION), ...unmovedNames])],
    async getFileInfo(fileName) {
      const { exists, modificationTime, size } = getCurrentFile(fileName).info();
      if (!exists) return null;
      return { fileName, modifiedAtMs: modificationTime ?? 0, sizeBytes: size ?? 0 };
    },
    readFile: async (fileName) => getCurrentFile(fileName).text(),
    async writeFile(fileName, text) {
      directory.create({ idempotent: true });
      if (isUnmoved(fileName)) moveToTarget(fileName);
      unmovedNames.delete(fileName);
      getTemporaryFile(fileName).write(text);
      moveToTarget(fileName);
    },
    async deleteFile(fileName) {
      deleteIfPresent(getTemporaryFile(fileName));
      unmovedNames.delete(fileName);
      deleteIfPresent(getTargetFile(fileName));
    },
    getFileUri: (fileName) => getCurrentFile(fileName).uri,
    async recoverInterruptedWrites(isValidText) {
      for (const temporaryName of listNames(RECORD_EXTENSION + TEMPORARY_EXTENSION)) {
        recoverWrite(temporaryName.slice(0, -TEMPORARY_EXTENSION.length), isValidText);
      }
    },
  };
}
