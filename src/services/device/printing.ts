import { printAsync, printToFileAsync } from 'expo-print';

import type { Printing } from '../types';

export function createDevicePrinting(): Printing {
  return {
    printHtml: (html) =>
      printAsync({ html }).then(
        () => 'finished',
        () => 'failed',
      ),
    createPdf: async (html) => (await printToFileAsync({ html })).uri,
  };
}
