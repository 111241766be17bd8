import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PatientFileInfo, PatientStore } from '@/services/types';

import { parsePatientFile } from './patient-files';

/** More rows than one screen shows. It also bounds the time for which reading blocks the UI. */
export const READ_BATCH_SIZE = 20;
const FILE_INFO_BATCH_SIZE = 200;

export type ListedStore = Pick<PatientStore, 'listFileNames' | 'getFileInfo' | 'readFile'>;

export type FileSummary =
  { kind: 'record'; id: string; institution: string } | { kind: 'unread' } | { kind: 'unreadable' };

export interface PatientListEntry extends PatientFileInfo {
  summary: FileSummary;
}

export interface PatientListState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  entries: PatientListEntry[];
}

/** The saved files. A file is read when its row or a search needs it, and again only if changed. */
export interface PatientList {
  store: StoreApi<PatientListState>;
  /** Lists the directory and reads the newest files. Earlier entries stay meanwhile. */
  refresh(): Promise<void>;
  readEntries(entries: PatientListEntry[]): Promise<void>;
  /** Reads every unread file in batches, until `signal` aborts. */
  readAllEntries(signal: AbortSignal): Promise<void>;
}

export function isEntryUnread(entry: PatientListEntry): boolean {
  return entry.summary.kind === 'unread';
}

/** File calls are synchronous on a phone, so only a timeout lets touches and rendering through. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function compareNewestFirst(first: PatientListEntry, second: PatientListEntry): number {
  return second.modifiedAtMs - first.modifiedAtMs || (first.fileName < second.fileName ? -1 : 1);
}

export function createPatientList(patientStore: ListedStore): PatientList {
  const store = createStore<PatientListState>(() => ({ status: 'loading', entries: [] }));
  const readsByEntry = new WeakMap<PatientListEntry, Promise<PatientListEntry>>();
  let refreshCount = 0;

  async function readEntry(entry: PatientListEntry): Promise<PatientListEntry> {
    const readText = (): Promise<string> => patientStore.readFile(entry.fileName);
    const result = await parsePatientFile({ sizeBytes: entry.sizeBytes, readText });
    if (!result.ok) return { ...entry, summary: { kind: 'unreadable' } };
    const { id, institution } = result.patient;
    return { ...entry, summary: { kind: 'record', id, institution } };
  }

  async function readEntryOnce(entry: PatientListEntry): Promise<PatientListEntry> {
    if (!isEntryUnread(entry)) return entry;
    const read = readsByEntry.get(entry) ?? readEntry(entry);
    readsByEntry.set(entry, read);
    return read;
  }

  /** Resolves to null if `fileName` no longer exists. */
  async function getCurrentEntry(
    fileName: string,
    knownEntry: PatientListEntry | undefined,
  ): Promise<PatientListEntry | null> {
    try {
      const fileInfo = await patientStore.getFileInfo(fileName);
      if (fileInfo === null) return null;
      const isUnchanged =
        knownEntry?.modifiedAtMs === fileInfo.modifiedAtMs &&
        knownEntry.sizeBytes === fileInfo.sizeBytes;
      return isUnchanged ? knownEntry : { ...fileInfo, summary: { kind: 'unread' } };
    } catch {
      return { fileName, modifiedAtMs: 0, sizeBytes: 0, summary: { kind: 'unreadable' } };
    }
  }

  async function listEntries(): Promise<PatientListEntry[]> {
    const fileNames = await patientStore.listFileNames();
    const knownEntries = new Map(store.getState().entries.map((entry) => [entry.fileName, entry]));
    const entries: PatientListEntry[] = [];
    for (const [index, fileName] of fileNames.entries()) {
      if (index > 0 && index % FILE_INFO_BATCH_SIZE === 0) await yieldToEventLoop();
      const entry = await getCurrentEntry(fileName, knownEntries.get(fileName));
      if (entry !== null) entries.push(entry);
    }
    entries.sort(compareNewestFirst);
    const newestEntries = await Promise.all(entries.slice(0, READ_BATCH_SIZE).map(readEntryOnce));
    return [...newestEntries, ...entries.slice(READ_BATCH_SIZE)];
  }

  async function refresh(): Promise<void> {
    refreshCount += 1;
    const refreshNumber = refreshCount;
    if (store.getState().status === 'failed') store.setState({ status: 'loading' });
    const entries = await listEntries().catch(() => null);
    if (refreshNumber !== refreshCount) return;
    store.setState(entries === null ? { status: 'failed' } : { status: 'ready', entries });
  }

  async function readEntries(requestedEntries: PatientListEntry[]): Promise<void> {
    const results = await Promise.all(requestedEntries.map(readEntryOnce));
    // Keyed by identity, so that a result never replaces the entry of a file that changed since.
    const replacements = new Map(requestedEntries.map((entry, index) => [entry, results[index]]));
    store.setState(({ entries }) => ({
      entries: entries.map((entry) => replacements.get(entry) ?? entry),
    }));
  }

  async function readAllEntries(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const batch = store.getState().entries.filter(isEntryUnread).slice(0, READ_BATCH_SIZE);
      if (batch.length === 0) return;
      await readEntries(batch);
      await yieldToEventLoop();
    }
  }

  return { store, refresh, readEntries, readAllEntries };
}
