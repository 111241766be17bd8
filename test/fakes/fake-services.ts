import { createTestUid } from '../support/builders';
import { createFakePatientStore } from './fake-patient-store';
import { createFakeSettingsStore } from './fake-settings-store';

function createFakeAppLifecycle() {
  const listeners = new Set();
  return {
    addStatusListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setStatus: (status) => listeners.forEach((listener) => listener(status)),
  };
}

/** `Services` in memory. The clock follows Jest's fake time. */
export function createFakeServices() {
  return {
    appVersion: '1.0.0',
    clock: { getEpochMs: () => Date.now() },
    patientStore: createFakePatientStore(),
    settingsStore: createFakeSettingsStore(),
    printing: {
      printHtml: jest.fn(async () => 'finished'),
      createPdf: jest.fn(async (_html, fileName) => `file:///cache/reports/${fileName}`),
    },
    sharing: { shareFile: jest.fn(async () => 'finished') },
    filePicker: { pickFile: jest.fn(async () => null) },
    feedback: {
      playSelectionHaptic: jest.fn(),
      playAlertHaptic: jest.fn(),
      announceMessage: jest.fn(),
    },
    keepAwake: { setKeepAwake: jest.fn() },
    appLifecycle: createFakeAppLifecycle(),
    datePicker: { kind: 'dialog', pickDate: jest.fn(async () => null) },
    // A host component of this name keeps its props inspectable.
    HtmlPreview: 'HtmlPreview',
    createUid: createTestUid,
    hideSplashScreen: jest.fn(),
  };
}
