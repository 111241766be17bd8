import { buildReferencePatient } from '@test/support/builders';

import { enterValues, getControl, openApp, tap } from '../support/app';

function openFilledForm(page) {
  return openApp(page, { route: '/patient', patient: buildReferencePatient() });
}

export const states = {
  'patient-empty': (page) => openApp(page, { route: '/patient' }),
  'patient-filled': openFilledForm,
  'patient-refused': async (page) => {
    await openApp(page, { route: '/patient' });
    await enterValues(page, { Weight: 8, Height: 180 });
    await tap(page, 'Save and open Calculator');
  },
  'patient-date-picker': async (page) => {
    await openFilledForm(page);
    await getControl(page, /^Date of birth/).click();
  },
  'patient-unsaved-question': async (page) => {
    await openApp(page, { patient: buildReferencePatient() });
    await tap(page, 'Patient / Basic Data');
    await enterValues(page, { Weight: 86 });
    await tap(page, 'Back');
  },
  'patient-changed-id-question': async (page) => {
    await openFilledForm(page);
    await enterValues(page, { 'Patient ID': 'RH-0143' });
    await tap(page, 'Save and open Calculator');
  },
  'patient-overwrite-question': async (page) => {
    await openApp(page, { route: '/patient?mode=new', patient: buildReferencePatient() });
    await enterValues(page, { 'Patient ID': 'RH-0142' });
    await tap(page, 'Save and open Calculator');
  },
};
