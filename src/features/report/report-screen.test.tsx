import { buildPatient, buildReferencePatient } from '@test/support/builders';
import { advanceTime, renderApp, tap } from '@test/support/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildReportHtml } from '@/report/report-html';

import { PREVIEW_TIMEOUT_MS } from './report-preview';

const PENDING_PROMISE = new Promise(() => undefined);
const ERROR_PATTERN = /could not|not available|still open/;

function getPreview() {
  return screen.UNSAFE_getByType('HtmlPreview');
}

function openReport(options = {}) {
  return renderApp({ route: '/report', patient: buildReferencePatient(), ...options });
}

it('offers no report without a patient', async () => {
  await openReport({ patient: null });
  expect(screen.getByText('No patient open')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();
});

it('says that a new patient has no measurements', async () => {
  await openReport({ patient: buildPatient() });
  expect(screen.getByText('No measurements yet')).toBeVisible();
});

it('previews, prints and shares the same HTML', async () => {
  const { printing, sharing } = await openReport({ settings: { clockOffsetMs: 120_000 } });
  await tap('Print');
  await tap('Share PDF');
  const expectedHtml = buildReportHtml(buildReferencePatient(), {
    appVersion: '1.0.0',
    clockOffsetMs: 120_000,
  });
  expect(getPreview().props.html).toBe(expectedHtml);
  expect(printing.printHtml).toHaveBeenCalledWith(expectedHtml);
  expect(printing.createPdf).toHaveBeenCalledWith(expectedHtml, 'RH-0142_2027-01-11.pdf');
  expect(sharing.shareFile).toHaveBeenCalledWith(
    'file:///cache/reports/RH-0142_2027-01-11.pdf',
    'pdf',
  );
});

describe('preview', () => {
  it('shows progress until it has loaded', async () => {
    await openReport();
    expect(screen.getByText('Preparing the report')).toBeVisible();
    fireEvent(getPreview(), 'load');
    await advanceTime(PREVIEW_TIMEOUT_MS);
    expect(screen.queryByText(/Preparing the report|could not/)).toBeNull();
  });

  it('can be loaded again after an error', async () => {
    await openReport();
    fireEvent(getPreview(), 'error');
    await tap('Try again');
    expect(getPreview().props.html).toContain('RH-0142');
  });

  it('fails after a timeout, and leaves Print enabled', async () => {
    await openReport();
    await advanceTime(PREVIEW_TIMEOUT_MS);
    expect(screen.getByText('Preview could not be shown')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled();
  });
});

describe('Print', () => {
  it('is silent when cancelled', async () => {
    const { printing } = await openReport();
    printing.printHtml.mockResolvedValue('cancelled');
    await tap('Print');
    expect(screen.queryByText(ERROR_PATTERN)).toBeNull();
  });

  it('shows a failure until Share PDF is used', async () => {
    const { printing } = await openReport();
    printing.printHtml.mockResolvedValue('failed');
    await tap('Print');
    expect(screen.getByText(/could not be printed/)).toBeVisible();
    await tap('Share PDF');
    expect(screen.queryByText(ERROR_PATTERN)).toBeNull();
  });

  it('makes one job of a double tap', async () => {
    const { printing } = await openReport();
    printing.printHtml.mockReturnValue(PENDING_PROMISE);
    await tap('Print');
    await tap('Print');
    expect(printing.printHtml).toHaveBeenCalledTimes(1);
  });

  it('leaves Share PDF usable while it hangs', async () => {
    const { printing, sharing } = await openReport();
    printing.printHtml.mockReturnValue(PENDING_PROMISE);
    await tap('Print');
    await tap('Share PDF');
    expect(sharing.shareFile).toHaveBeenCalledTimes(1);
  });
});

describe('Share PDF', () => {
  it('makes one PDF of a double tap', async () => {
    const { printing } = await openReport();
    printing.createPdf.mockReturnValue(PENDING_PROMISE);
    await tap('Share PDF');
    await tap('Share PDF');
    expect(printing.createPdf).toHaveBeenCalledTimes(1);
  });

  it('says that sharing is unavailable', async () => {
    const { sharing } = await openReport();
    sharing.shareFile.mockResolvedValue('unavailable');
    await tap('Share PDF');
    expect(screen.getByText('Sharing is not available on this device.')).toBeVisible();
  });

  it('shares nothing if the PDF cannot be created', async () => {
    const { printing, sharing } = await openReport();
    printing.createPdf.mockRejectedValue(new Error('No space left on device'));
    await tap('Share PDF');
    expect(screen.getByText(/PDF could not be created/)).toBeVisible();
    expect(sharing.shareFile).not.toHaveBeenCalled();
  });
});
