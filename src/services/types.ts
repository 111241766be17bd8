import type { ComponentType } from 'react';

/** The device's clock, without the lab offset. */
export interface Clock {
  getEpochMs(): number;
}

export interface PatientFileInfo {
  fileName: string;
  modifiedAtMs: number;
  sizeBytes: number;
}

/** A flat directory of `.json` files. A method rejects when the storage operation fails. */
export interface PatientStore {
  /** Lists names only, without a file-system call per file. */
  listFileNames(): Promise<string[]>;
  /** Resolves to null if `fileName` does not exist. */
  getFileInfo(fileName: string): Promise<PatientFileInfo | null>;
  readFile(fileName: string): Promise<string>;
  /** After an interruption at any point and a recovery, the file has its old or its new text. */
  writeFile(fileName: string, text: string): Promise<void>;
  /** Resolves also if `fileName` does not exist. */
  deleteFile(fileName: string): Promise<void>;
  getFileUri(fileName: string): string;
  /** Completes or discards each write that a terminated process left unfinished. */
  recoverInterruptedWrites(isValidText: (text: string) => boolean): Promise<void>;
}

/** The subset of AsyncStorage that the app calls. */
export interface SettingsStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type PrintOutcome = 'finished' | 'cancelled' | 'busy' | 'failed';

export interface Printing {
  /** Opens the system print dialog. Never rejects. */
  printHtml(html: string): Promise<PrintOutcome>;
  /** Renders `html` to a cached PDF named `fileName` and resolves to its URI. */
  createPdf(html: string, fileName: string): Promise<string>;
}

/** The platforms report a cancelled share as `finished`. */
export type ShareOutcome = 'finished' | 'unavailable' | 'busy' | 'failed';

export interface Sharing {
  /** Opens the system share sheet. Never rejects. */
  shareFile(uri: string, fileType: 'pdf' | 'json'): Promise<ShareOutcome>;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Feedback {
  playSelectionHaptic(): void;
  playAlertHaptic(): void;
  announceMessage(message: string): void;
}

export interface KeepAwake {
  setKeepAwake(isEnabled: boolean): void;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Returns the function that removes `listener`. */
  addStatusListener(listener: (status: AppStatus) => void): () => void;
}

/** All dates are calendar dates in `YYYY-MM-DD` format. */
export interface DateRequest {
  date: string;
  minimumDate: string;
  maximumDate: string;
}

export interface DatePickerViewProps extends DateRequest {
  onChange(date: string): void;
}

/** Android picks a date in a system dialog; iOS provides a view that the app presents. */
export type DatePicker =
  | { kind: 'dialog'; pickDate(request: DateRequest): Promise<string | null> }
  | { kind: 'inline'; View: ComponentType<DatePickerViewProps> };

export interface HtmlPreviewProps {
  html: string;
  onLoad(): void;
  onError(): void;
}

/** Everything that the app needs from its platform. An entry point supplies it. */
export interface Services {
  appVersion: string;
  clock: Clock;
  patientStore: PatientStore;
  settingsStore: SettingsStore;
  printing: Printing;
  sharing: Sharing;
  filePicker: FilePicker;
  feedback: Feedback;
  keepAwake: KeepAwake;
  appLifecycle: AppLifecycle;
  datePicker: DatePicker;
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  createUid(): string;
  hideSplashScreen(): void;
}
