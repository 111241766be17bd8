import { buildReportHtml } from '@/report/report-html';

function extractText(html) {
  return html
    .replace(/<svg.*?<\/svg>/gs, '')
    .replace(/<[^>]*>/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function extractElements(html, tagPattern) {
  return html.match(new RegExp(`<(${tagPattern})[ >].*?</\\1>`, 'gs')) ?? [];
}

/** Returns the report's sections by heading. Each row is its cells' text, joined by " | ". */
export function readReportSections(patient) {
  const entries = extractElements(buildReportHtml(patient), 'section').map((html) => [
    extractText(extractElements(html, 'h2')[0]),
    {
      html,
      text: extractText(html),
      rows: extractElements(html, 'tr').map((row) =>
        extractElements(row, 'th|td').map(extractText).join(' | '),
      ),
    },
  ]);
  return Object.fromEntries(entries);
}
