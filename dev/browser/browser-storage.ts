import type { PatientStore, SettingsStore } from '@/services/types';

import type { SampleFile } from '../samples/sample-files';

const TEXT_PREFIX = 'file:';
const MODIFIED_PREFIX = 'modified:';

/** While this key is in `sessionStorage`, every write fails as on a full disk. */
export const FAILING_WRITES_KEY = 'failingWrites';

function assertWritable(): void {
  if (sessionStorage.getItem(FAILING_WRITES_KEY) !== null) {
    throw new Error(`Write refused: sessionStorage has the key ${FAILING_WRITES_KEY}`);
  }
}

function getText(fileName: string): string {
  const text = localStorage.getItem(TEXT_PREFIX + fileName);
  if (text === null) throw new Error(`No file has fileName ${fileName}`);
  return text;
}

export function storeFile({ fileName, text, modifiedAtMs }: SampleFile): void {
  localStorage.setItem(TEXT_PREFIX + fileName, text);
  localStorage.setItem(MODIFIED_PREFIX + fileName, String(modifiedAtMs));
}

export const browserPatientStore: PatientStore = {
  listFileNames: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(TEXT_PREFIX))
      .map((key) => key.slice(TEXT_PREFIX.length)),
  async getFileInfo(fileName) {
    const text = localStorage.getItem(TEXT_PREFIX + fileName);
    const modifiedAtMs = Number(localStorage.getItem(MODIFIED_PREFIX + fileName));
    return text === null ? null : { fileName, modifiedAtMs, sizeBytes: text.length };
  },
  readFile: async (fileName) => getText(fileName),
  async writeFile(fileName, text) {
    assertWritable();
    storeFile({ fileName, text, modifiedAtMs: Date.now() });
  },
  async deleteFile(fileName) {
    localStorage.removeItem(TEXT_PREFIX + fileName);
    localStorage.removeItem(MODIFIED_PREFIX + fileName);
  },
  getFileUri: (fileName) => createFileUri(getText(fileName), 'application/json', fileName),
  // `localStorage` writes are atomic.
  recoverInterruptedWrites: async () => undefined,
};

export const browserSettingsStore: SettingsStore = {
  getItem: async (key) => localStorage.getItem(key),
  async setItem(key, value) {
    assertWritable();
    localStorage.setItem(key, value);
  },
};

/** Returns a blob URL whose fragment is the name under which sharing downloads it. */
export function createFileUri(text: string, mimeType: string, fileName: string): string {
  return `${URL.createObjectURL(new Blob([text], { type: mimeType }))}#${fileName}`;
}
