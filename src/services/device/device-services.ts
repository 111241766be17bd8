import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { v4 as createUuid } from 'uuid';

import type { Services } from '../types';
import { deviceAppLifecycle } from './app-lifecycle';
import { deviceDatePicker } from './date-picker';
import { deviceFeedback } from './feedback';
import { deviceFilePicker } from './file-picker';
import { DeviceHtmlPreview } from './html-preview';
import { deviceKeepAwake } from './keep-awake';
import { createDevicePatientStore } from './patient-store';
import { createDevicePrinting } from './printing';
import { createDeviceSharing } from './sharing';

/** Call it once, at launch. It holds the splash screen until `hideSplashScreen` is called. */
export function createDeviceServices(): Services {
  void SplashScreen.preventAutoHideAsync();
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    clock: { getEpochMs: () => Date.now() },
    patientStore: createDevicePatientStore(),
    settingsStore: AsyncStorage,
    printing: createDevicePrinting(),
    sharing: createDeviceSharing(),
    filePicker: deviceFilePicker,
    feedback: deviceFeedback,
    keepAwake: deviceKeepAwake,
    appLifecycle: deviceAppLifecycle,
    datePicker: deviceDatePicker,
    HtmlPreview: DeviceHtmlPreview,
    createUid: () => createUuid(),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
