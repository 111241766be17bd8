import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { REPORT_PAGE } from '@/domain/report-page';

import type { Printing } from '../types';
import { hasErrorCode } from './error-code';
import { DIALOG_TIMEOUT_MS, waitWithTimeout } from './timeout';

export const RENDER_TIMEOUT_MS = 30_000;

/** expo-print's cache directory, where a failed or late render leaves its file. */
const RENDER_DIRECTORY_NAME = 'Print';

/** Separate, because another app may still be reading the shared file when a print starts. */
const SHARE_DIRECTORY_NAME = 'shared-report';
const PRINT_DIRECTORY_NAME = 'printed-report';

/** The print queue shows this name. */
const PRINT_FILE_NAME = 'Report.pdf';

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** Resolves to the URI of the PDF, which replaces all that `directoryName` held. */
async function renderPdf(html: string, directoryName: string, fileName: string): Promise<string> {
  deleteDirectory(new Directory(Paths.cache, RENDER_DIRECTORY_NAME));
  // Only iOS reads `margins`. Without `textZoom`, Android applies the system's font scale.
  const render = printToFileAsync({ html, ...REPORT_PAGE, textZoom: 100 });
  const result = await waitWithTimeout(render, RENDER_TIMEOUT_MS);
  if (result === null) throw new Error(`printToFileAsync timed out after ${RENDER_TIMEOUT_MS} ms`);

  const directory = new Directory(Paths.cache, directoryName);
  deleteDirectory(directory);
  directory.create();
  const targetFile = new File(directory, fileName);
  new File(result.uri).moveSync(targetFile);
  return targetFile.uri;
}

export function createDevicePrinting(): Printing {
  let renderQueue: Promise<unknown> = Promise.resolve();
  let isPrinting = false;

  /** Concurrent renders hang, so each waits until the previous one ends or times out. */
  function enqueueRender(html: string, directoryName: string, fileName: string): Promise<string> {
    const render = renderQueue.then(() => renderPdf(html, directoryName, fileName));
    renderQueue = render.catch(() => undefined);
    return render;
  }

  return {
    async printHtml(html) {
      if (isPrinting) return 'busy';
      isPrinting = true;
      try {
        // Given `html`, printAsync ignores the A4 size on Android, and after one hung render it
        // refuses every later job. Given a finished PDF, it only opens the dialog.
        const uri = await enqueueRender(html, PRINT_DIRECTORY_NAME, PRINT_FILE_NAME);
        await waitWithTimeout(printAsync({ uri }), DIALOG_TIMEOUT_MS);
        return 'finished';
      } catch (error) {
        return hasErrorCode(error, 'ERR_PRINT_INCOMPLETE') ? 'cancelled' : 'failed';
      } finally {
        isPrinting = false;
      }
    },
    createPdf: (html, fileName) => enqueueRender(html, SHARE_DIRECTORY_NAME, fileName),
  };
}
