import type { FilePicker, Printing, Sharing } from '@/services/types';

import { createFileUri } from './browser-storage';

export const browserPrinting: Printing = {
  printHtml: (html) =>
    new Promise((resolve) => {
      const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: html });
      frame.onload = () => {
        frame.contentWindow?.print();
        frame.remove();
        resolve('finished');
      };
      document.body.append(frame);
    }),
  // A page cannot render a PDF, so the preview shares the HTML that a phone would render.
  createPdf: async (html, fileName) => createFileUri(html, 'text/html', `${fileName}.html`),
};

/** Sharing is a download. */
export const browserSharing: Sharing = {
  async shareFile(uri) {
    const [href, download] = uri.split('#');
    Object.assign(document.createElement('a'), { href, download }).click();
    return 'finished';
  },
};

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.oncancel = () => resolve(null);
      input.click();
    }),
};
