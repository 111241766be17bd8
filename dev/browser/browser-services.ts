import { v4 as createUuid } from 'uuid';

import { deviceAppLifecycle } from '@/services/device/app-lifecycle';
import type { Services } from '@/services/types';

import { version } from '../../package.json';
import { BrowserDatePicker } from './browser-date-picker';
import { BrowserHtmlPreview } from './browser-html-preview';
import { browserPatientStore, browserSettingsStore } from './browser-storage';
import { browserFilePicker, browserPrinting, browserSharing } from './browser-transfer';

function skipPhoneFeature(): void {}

export const browserServices: Services = {
  appVersion: version,
  clock: { getEpochMs: () => Date.now() },
  patientStore: browserPatientStore,
  settingsStore: browserSettingsStore,
  printing: browserPrinting,
  sharing: browserSharing,
  filePicker: browserFilePicker,
  feedback: {
    playSelectionHaptic: skipPhoneFeature,
    playAlertHaptic: skipPhoneFeature,
    announceMessage: skipPhoneFeature,
  },
  keepAwake: { setKeepAwake: skipPhoneFeature },
  appLifecycle: deviceAppLifecycle,
  datePicker: { kind: 'inline', View: BrowserDatePicker },
  HtmlPreview: BrowserHtmlPreview,
  createUid: () => createUuid(),
  hideSplashScreen: skipPhoneFeature,
};
