import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { sanitizeFileName } from '@/domain/file-name';
import { parsePatientRecord, serializePatientRecord } from '@/domain/patient-record';
import { DEFAULT_SETTINGS } from '@/domain/settings-schema';
import { AppProviders } from '@/features/shell/app-providers';
import { STORAGE_KEYS } from '@/state/preferences';

import { createFakeServices } from '../fakes/fake-services';
import { START_MS } from './builders';

/** Advances the fake clock, and runs the timers and promises that fall due. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Stores `patient` as a file, and returns the file's name. */
export function storePatient(services, patient) {
  const fileName = `${sanitizeFileName(patient.id)}.json`;
  const file = {
    text: serializePatientRecord(patient),
    modifiedAtMs: Date.parse(patient.updatedAt),
  };
  services.patientStore.files.set(fileName, file);
  return fileName;
}

export function readStoredPatient(services, fileName = 'T1.json') {
  return parsePatientRecord(services.patientStore.files.get(fileName).text).patient;
}

/** Launches the app on the data that `services` holds, through the real routes. */
export async function launchApp(services, { route = '/', nowMs = START_MS } = {}) {
  jest.useFakeTimers({ now: nowMs });
  renderRouter('./app', {
    initialUrl: route,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(0);
  return services;
}

/** Launches the app with the disclaimer accepted and, if given, `patient` saved and open. */
export async function renderApp({
  patient = null,
  settings = {},
  services = createFakeServices(),
  ...launchOptions
} = {}) {
  const { values } = services.settingsStore;
  const storedSettings = { ...DEFAULT_SETTINGS, disclaimerAccepted: true, ...settings };
  values.set(STORAGE_KEYS.settings, JSON.stringify(storedSettings));
  if (patient)
    values.set(STORAGE_KEYS.openFileName, JSON.stringify(storePatient(services, patient)));
  return launchApp(services, launchOptions);
}

/** Terminates the app without a chance to save, and launches it `afterMs` later. */
export async function relaunchApp(services, { afterMs = 0, route = '/' } = {}) {
  const nowMs = Date.now() + afterMs;
  screen.unmount();
  jest.clearAllTimers();
  return launchApp(services, { route, nowMs });
}

/** Keeps the app in the background, where no timer runs, for `durationMs`. */
export async function suspendApp(services, durationMs) {
  await act(async () => services.appLifecycle.setStatus('background'));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => services.appLifecycle.setStatus('active'));
}

/** Taps the control named `name`. A tap takes 130 ms of fake time. */
export async function tap(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Replaces the text of the field labelled `label`, one key at a time, and leaves the field. */
export async function enterText(label, text, { skipBlur = false } = {}) {
  const field = screen.getByLabelText(label);
  fireEvent(field, 'focus');
  if (field.props.value !== '') fireEvent.changeText(field, '');
  await userEvent.type(field, text, { skipBlur });
  await advanceTime(0);
}

/** Enters each text into the field with its label. */
export async function enterValues(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, String(text));
}
