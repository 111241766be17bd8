import { printAsync, printToFileAsync } from 'expo-print';

import { createDevicePrinting, RENDER_TIMEOUT_MS } from './printing';
import { DIALOG_TIMEOUT_MS } from './timeout';

const mockFileUris = new Set();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }
  class Directory extends Entry {
    listUris() {
      return [...mockFileUris].filter((uri) => uri.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    create() {
      if (this.exists) throw new Error(`${this.uri} already exists`);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      this.listUris().forEach((uri) => mockFileUris.delete(uri));
    }
  }
  class File extends Entry {
    moveSync(target) {
      if (mockFileUris.has(target.uri)) throw new Error(`${target.uri} already exists`);
      if (!mockFileUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
      mockFileUris.add(target.uri);
    }
  }
  return { Directory, File, Paths: { cache: 'file:///cache' } };
});

const HTML = '<p>Report</p>';
const PENDING_PROMISE = new Promise(() => undefined);
let printing;

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockFileUris.clear();
  printAsync.mockReset().mockResolvedValue(undefined);
  printToFileAsync.mockReset().mockImplementation(async () => {
    const uri = `file:///cache/Print/${printToFileAsync.mock.calls.length}.pdf`;
    mockFileUris.add(uri);
    return { uri };
  });
  printing = createDevicePrinting();
});

describe('createPdf', () => {
  it('renders A4 with margins, at the unscaled text size', async () => {
    await printing.createPdf(HTML, 'T1.pdf');
    const margins = { top: 38, right: 42, bottom: 42, left: 42 };
    expect(printToFileAsync).toHaveBeenCalledWith({
      html: HTML,
      width: 595,
      height: 842,
      margins,
      textZoom: 100,
    });
  });

  it('leaves only the newest PDF in the cache, under its name', async () => {
    mockFileUris.add('file:///cache/Print/interrupted.pdf');
    await printing.createPdf(HTML, 'T1.pdf');
    await printing.createPdf(HTML, 'T2.pdf');
    const uri = await printing.createPdf(HTML, 'T2.pdf');
    expect(uri).toMatch(/\/T2\.pdf$/);
    expect([...mockFileUris]).toEqual([uri]);
  });

  it('rejects after a hung render', async () => {
    printToFileAsync.mockReturnValueOnce(PENDING_PROMISE);
    const result = printing.createPdf(HTML, 'T1.pdf').catch((error) => error.message);
    await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS);
    expect(await result).toContain('timed out');
  });

  it('works after a failed print', async () => {
    printToFileAsync.mockRejectedValueOnce(createCodedError('ERR_PDF_NOT_RENDERED'));
    expect(await printing.printHtml(HTML)).toBe('failed');
    expect(await printing.createPdf(HTML, 'T1.pdf')).toMatch(/T1\.pdf$/);
  });

  it('works at once while the print dialog hangs', async () => {
    printAsync.mockReturnValue(PENDING_PROMISE);
    void printing.printHtml(HTML);
    expect(await printing.createPdf(HTML, 'T1.pdf')).toMatch(/T1\.pdf$/);
  });

  it('starts only when the hung render of a print has timed out', async () => {
    printToFileAsync.mockReturnValueOnce(PENDING_PROMISE);
    void printing.printHtml(HTML);
    const uri = printing.createPdf(HTML, 'T1.pdf');
    await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS - 1);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(await uri).toMatch(/T1\.pdf$/);
  });
});

describe('printHtml', () => {
  it('opens the dialog with the rendered PDF', async () => {
    expect(await printing.printHtml(HTML)).toBe('finished');
    expect(printAsync).toHaveBeenCalledWith({ uri: [...mockFileUris][0] });
  });

  it('keeps the shared PDF and one printed PDF', async () => {
    const sharedUri = await printing.createPdf(HTML, 'T1.pdf');
    await printing.printHtml(HTML);
    await printing.printHtml(HTML);
    expect([...mockFileUris]).toEqual([sharedUri, expect.stringMatching(/Report\.pdf$/)]);
  });

  it.each([
    ['cancelled', 'ERR_PRINT_INCOMPLETE'],
    ['failed', 'ERR_PRINTING_JOB_FAILED'],
  ])('reports %s for %s', async (expectedOutcome, code) => {
    printAsync.mockRejectedValueOnce(createCodedError(code));
    expect(await printing.printHtml(HTML)).toBe(expectedOutcome);
  });

  it('makes one job of two calls', async () => {
    const outcomes = await Promise.all([printing.printHtml(HTML), printing.printHtml(HTML)]);
    expect(outcomes).toEqual(['finished', 'busy']);
    expect(printAsync).toHaveBeenCalledTimes(1);
  });

  it('works again after a hung render', async () => {
    printToFileAsync.mockReturnValueOnce(PENDING_PROMISE);
    const outcome = printing.printHtml(HTML);
    await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS);
    expect(await outcome).toBe('failed');
    expect(await printing.printHtml(HTML)).toBe('finished');
  });

  it('stops waiting for a dialog that stays open, without an error', async () => {
    printAsync.mockReturnValueOnce(PENDING_PROMISE);
    const outcome = printing.printHtml(HTML);
    await jest.advanceTimersByTimeAsync(DIALOG_TIMEOUT_MS);
    expect(await outcome).toBe('finished');
    await printing.printHtml(HTML);
    expect(printAsync).toHaveBeenCalledTimes(2);
  });
});
