import path from 'node:path';

/*
 * A double of expo-file-system that follows its Swift and Kotlin sources: a write truncates and then
 * fills the file, and a move deletes its target and then renames or, on Android, copies.
 */

/** Each change to the disk is a numbered step, at which a test can inject a failure. */
export const disk = {
  reset() {
    disk.files = new Map();
    disk.directories = new Set(['file:///documents']);
    disk.unreadableUris = new Set();
    disk.isMovingByCopy = false;
    disk.setFailingSteps(() => false);
  },
  /** Restarts the numbering. `isFailingStep` receives the index and the name of each step. */
  setFailingSteps(isFailingStep) {
    disk.stepCount = 0;
    disk.isFailingStep = isFailingStep;
  },
};
disk.reset();

function runStep(stepName, changeDisk) {
  disk.stepCount += 1;
  if (disk.isFailingStep(disk.stepCount - 1, stepName)) throw new Error(`Step ${stepName} failed`);
  changeDisk();
}

function joinUri(segments) {
  const paths = segments.map((segment) => (segment.uri ?? segment).replace('file://', ''));
  return `file://${path.posix.join(...paths)}`;
}

function writeInSteps(uri, text) {
  if (!disk.directories.has(path.posix.dirname(uri))) throw new Error(`No directory for ${uri}`);
  const setText = (partialText) => () =>
    disk.files.set(uri, { text: partialText, modifiedAtMs: Date.now() });
  runStep('truncate', setText(''));
  runStep('writeFirstHalf', setText(text.slice(0, text.length / 2)));
  runStep('writeSecondHalf', setText(text));
}

function getStoredFile(uri) {
  if (!disk.files.has(uri)) throw new Error(`No file has uri ${uri}`);
  return disk.files.get(uri);
}

export const Paths = { document: { uri: 'file:///documents' } };

export class Directory {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  create({ idempotent = false } = {}) {
    if (!disk.directories.has(this.uri)) runStep('create', () => disk.directories.add(this.uri));
    else if (!idempotent) throw new Error(`Directory ${this.uri} already exists`);
  }

  info() {
    if (!disk.directories.has(this.uri)) return { exists: false, files: null };
    const childUris = [...disk.files.keys()].filter((uri) => path.posix.dirname(uri) === this.uri);
    return { exists: true, files: childUris.map((uri) => path.posix.basename(uri)) };
  }
}

export class File {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  info() {
    if (!this.exists) return { exists: false, size: null, modificationTime: null };
    const { text, modifiedAtMs } = getStoredFile(this.uri);
    return { exists: true, size: Buffer.byteLength(text), modificationTime: modifiedAtMs };
  }

  textSync() {
    if (disk.unreadableUris.has(this.uri)) throw new Error(`Failed to read ${this.uri}`);
    return getStoredFile(this.uri).text;
  }

  async text() {
    return this.textSync();
  }

  write(text) {
    writeInSteps(this.uri, text);
  }

  delete() {
    getStoredFile(this.uri);
    runStep('delete', () => disk.files.delete(this.uri));
  }

  moveSync(target, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error(`Target ${target.uri} already exists`);
    if (target.exists) target.delete();
    const storedFile = getStoredFile(this.uri);
    if (disk.isMovingByCopy) {
      writeInSteps(target.uri, storedFile.text);
      this.delete();
    } else {
      runStep('rename', () => {
        disk.files.set(target.uri, storedFile);
        disk.files.delete(this.uri);
      });
    }
    this.uri = target.uri;
  }
}
