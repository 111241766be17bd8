import { Directory, File, Paths } from 'expo-file-system';

import type { PatientStore } from '../types';

const RECORD_EXTENSION = '.json';
const TEMPORARY_EXTENSION = '.tmp';

export function createDevicePatientStore(): PatientStore {
  const directory = new Directory(Paths.document, 'patients');

  function listNames(extension: string): string[] {
    if (!directory.exists) return [];
    return directory
      .list()
      .map((entry) => entry.name)
      .filter((name) => name.endsWith(extension));
  }

  function deleteIfPresent(file: File): void {
    if (file.exists) file.delete();
  }

  return {
    listFileNames: async () => listNames(RECORD_EXTENSION),
    async getFileInfo(fileName) {
      const file = new File(directory, fileName);
      if (!file.exists) return null;
      return { fileName, modifiedAtMs: file.lastModified ?? 0, sizeBytes: file.size };
    },
    readFile: async (fileName) => new File(directory, fileName).text(),
    async writeFile(fileName, text) {
      directory.create({ idempotent: true });
      const temporaryFile = new File(directory, fileName + TEMPORARY_EXTENSION);
      temporaryFile.write(text);
      temporaryFile.moveSync(new File(directory, fileName), { overwrite: true });
    },
    async deleteFile(fileName) {
      deleteIfPresent(new File(directory, fileName + TEMPORARY_EXTENSION));
      deleteIfPresent(new File(directory, fileName));
    },
    getFileUri: (fileName) => new File(directory, fileName).uri,
    async recoverInterruptedWrites(isValidText) {
      for (const temporaryName of listNames(TEMPORARY_EXTENSION)) {
        const temporaryFile = new File(directory, temporaryName);
        const targetFile = new File(directory, temporaryName.slice(0, -TEMPORARY_EXTENSION.length));
        if (!targetFile.exists && isValidText(temporaryFile.textSync())) {
          temporaryFile.moveSync(targetFile);
        } else {
          temporaryFile.delete();
        }
      }
    },
  };
}
