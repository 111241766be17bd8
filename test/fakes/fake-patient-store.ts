/** An in-memory `PatientStore`: a map from file name to text and modified time. */
export function createFakePatientStore() {
  const files = new Map();
  const store = {
    files,
    isFailingWrites: false,
    isFailingListing: false,
    isFailingDeletes: false,
    async listFileNames() {
      if (store.isFailingListing) throw new Error('Failed to list the patient directory');
      return [...files.keys()];
    },
    async getFileInfo(fileName) {
      const file = files.get(fileName);
      if (file === undefined) return null;
      return { fileName, modifiedAtMs: file.modifiedAtMs, sizeBytes: Buffer.byteLength(file.text) };
    },
    async readFile(fileName) {
      if (!files.has(fileName)) throw new Error(`No file has fileName ${fileName}`);
      return files.get(fileName).text;
    },
    async writeFile(fileName, text) {
      if (store.isFailingWrites) throw new Error(`No space left to write ${fileName}`);
      files.set(fileName, { text, modifiedAtMs: Date.now() });
    },
    async deleteFile(fileName) {
      if (store.isFailingDeletes) throw new Error(`Failed to delete ${fileName}`);
      files.delete(fileName);
    },
    getFileUri: (fileName) => `file:///documents/patients/${fileName}`,
    recoverInterruptedWrites: async () => undefined,
  };
  return store;
}
