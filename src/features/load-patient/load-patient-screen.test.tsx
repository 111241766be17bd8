import { createFakeServices } from '@test/fakes/fake-services';
import { buildPatient, START_MS } from '@test/support/builders';
import {
  advanceTime,
  enterText,
  readStoredPatient,
  renderApp,
  storePatient,
  tap,
} from '@test/support/render-app';
import { act, screen, userEvent } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { serializePatientRecord } from '@/domain/patient-record';
import { DAY_MS, formatTimestamp } from '@/domain/time';

// Jest has no layout, and FlashList renders every row while rows measure 0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 700 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  };
});

const EARLIER_PATIENT = buildPatient({
  id: 'T0',
  institution: 'Site 04',
  updatedAt: formatTimestamp(START_MS - 3 * DAY_MS),
});

/** Opens Load Patient with T1 open and T0 saved three days earlier. */
function renderList(services = createFakeServices()) {
  storePatient(services, EARLIER_PATIENT);
  return renderApp({ services, patient: buildPatient(), route: '/load-patient' });
}

function createServicesWithRecords(recordCount) {
  const services = createFakeServices();
  for (let index = 0; index < recordCount; index += 1) {
    const updatedAt = formatTimestamp(START_MS - (index + 4) * DAY_MS);
    storePatient(services, buildPatient({ id: `P/${index}`, updatedAt }));
  }
  return services;
}

async function importText(services, text) {
  const pickedFile = { sizeBytes: text.length, readText: async () => text };
  services.filePicker.pickFile.mockResolvedValueOnce(pickedFile);
  await tap('Import');
}

const getOpenFileName = (services) =>
  JSON.parse(services.settingsStore.values.get('wedgeline.openFileName'));

describe('the list', () => {
  it('groups the records by day, with their times', async () => {
    await renderList();
    const texts = screen
      .getAllByText(/^(Today|Earlier|T\d)$| · /)
      .map((text) => text.props.children);
    expect(texts).toEqual([
      'Today',
      'T1',
      'Open now · 09:50',
      'Earlier',
      'T0',
      'Site 04 · 8 Jan 2027, 09:50',
    ]);
  });

  it('renders and reads only the first of 1,000 records', async () => {
    const services = createServicesWithRecords(1000);
    const readFile = jest.spyOn(services.patientStore, 'readFile');
    await renderList(services);
    await advanceTime(100);
    expect(screen.getAllByLabelText(/^Actions for/).length).toBeLessThan(30);
    expect(readFile.mock.calls.length).toBeLessThan(30);
  });

  it('searches the IDs of files that no row has shown', async () => {
    const services = createServicesWithRecords(60);
    const text = serializePatientRecord(buildPatient({ id: 'Müller' }));
    services.patientStore.files.set('M_ller.json', { text, modifiedAtMs: 1 });
    await renderList(services);
    await userEvent.paste(screen.getByLabelText('Search patient ID'), 'mull');
    await advanceTime(100);
    expect(screen.getAllByLabelText(/^Actions for/)).toEqual([
      screen.getByLabelText('Actions for Müller'),
    ]);
  });

  it('says that nothing matches, until the search is cleared', async () => {
    await renderList();
    await enterText('Search patient ID', 'X');
    expect(screen.getByText('No matching patients')).toBeVisible();
    await tap('Clear search');
    expect(screen.getByText('T0')).toBeVisible();
  });

  it('offers a retry if the directory cannot be listed', async () => {
    const services = createFakeServices();
    services.patientStore.isFailingListing = true;
    await renderList(services);
    services.patientStore.isFailingListing = false;
    await tap('Try again');
    expect(screen.getByText('T0')).toBeVisible();
  });
});

describe('tapping a row', () => {
  it('opens that patient in the Calculator', async () => {
    const services = await renderList();
    await tap('T0');
    expect(screen).toHavePathname('/calculator');
    expect(getOpenFileName(services)).toBe('T0.json');
  });

  it('does not read the open patient again', async () => {
    const services = await renderList();
    const readFile = jest.spyOn(services.patientStore, 'readFile');
    await tap('T1');
    expect(screen).toHavePathname('/calculator');
    expect(readFile).not.toHaveBeenCalled();
  });

  it('gives the cause for an unreadable file, and keeps the open patient', async () => {
    const services = createFakeServices();
    services.patientStore.files.set('bad.json', { text: '', modifiedAtMs: START_MS });
    await renderList(services);
    await tap('bad.json');
    expect(screen.getByText('The file is empty.')).toBeVisible();
    expect(getOpenFileName(services)).toBe('T1.json');
  });
});

describe('the row menu', () => {
  it('shares the file from the menu of a long press', async () => {
    const services = await renderList();
    await act(async () => fireGestureHandler(getByGestureTestId('long-press-T0.json')));
    await tap('Share JSON');
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      'file:///documents/patients/T0.json',
      'json',
    );
  });

  it('says so if sharing is unavailable', async () => {
    const services = await renderList();
    services.sharing.shareFile.mockResolvedValue('unavailable');
    await tap('Actions for T0');
    await tap('Share JSON');
    expect(screen.getByText('Sharing is not available on this device.')).toBeVisible();
  });

  it('deletes only after a confirmation', async () => {
    const services = await renderList();
    await tap('Actions for T0');
    await tap('Delete');
    expect(services.patientStore.files.has('T0.json')).toBe(true);
    await tap('Delete');
    expect(screen.queryByText('T0')).toBeNull();
    expect(services.patientStore.files.has('T0.json')).toBe(false);
  });
});

it('imports a repeat catheterization beside the saved case', async () => {
  const services = await renderList();
  const patient = { ...EARLIER_PATIENT, institution: 'Site 09' };
  await importText(services, serializePatientRecord(patient));
  await tap('Keep both, as T0-2');
  expect(screen).toHavePathname('/calculator');
  expect(readStoredPatient(services, 'T0-2.json')).toEqual({ ...patient, id: 'T0-2' });
  expect(readStoredPatient(services, 'T0.json')).toEqual(EARLIER_PATIENT);
});
