import {
  buildBoundaryCase,
  buildEmptyCase,
  buildFourStageCase,
  buildThirtyStageCase,
} from '@test/fixtures/report-cases';
import { buildStage } from '@test/support/builders';

import { REPORT_PAGE } from '@/domain/report-page';
import { buildReportHtml } from '@/report/report-html';

import { expect, openApp, test } from './support/app';

const PAGE_NUMBER_PATTERN = /^Page \d+ of \d+$/;

/** WebKit prints a CSS pixel as 0.8 pt, and Chromium as 0.75 pt. */
const WEBKIT_SCALE = 0.8 / 0.75;

async function readPdfPage(pdf, pageNumber) {
  const pdfPage = await pdf.getPage(pageNumber);
  const { items } = await pdfPage.getTextContent();
  const bodyItems = items.filter(({ str }) => !PAGE_NUMBER_PATTERN.test(str));
  const text = bodyItems.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
  return {
    size: pdfPage.view.slice(2).map(Math.round),
    items: bodyItems.filter(({ str }) => str.trim() !== ''),
    text: text.replace(/\s+/g, ' ').trim(),
  };
}

async function printToPages(page, html, scale = 1) {
  await page.setContent(html);
  const data = new Uint8Array(await page.pdf({ preferCSSPageSize: true, scale }));
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data }).promise;
  return Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => readPdfPage(pdf, index + 1)),
  );
}

function buildLongLabelCase() {
  const label = 'Supine bicycle, after the second vasodil';
  const stages = Array.from({ length: 30 }, (_, index) =>
    buildStage(
      index === 0 ? 'rest' : 'exercise',
      { rap: 100 + index },
      { label, coMethod: 'fick' },
    ),
  );
  return { ...buildEmptyCase(), id: 'RH-0143', stages };
}

const CASES = {
  empty: buildEmptyCase,
  'four-stage': buildFourStageCase,
  '30-stage': buildThirtyStageCase,
  'long-label': buildLongLabelCase,
  boundary: buildBoundaryCase,
};

for (const [caseName, buildCase] of Object.entries(CASES)) {
  test(`each page of the ${caseName} case is A4, with margins, the ID and whole sections`, async ({
    page,
  }) => {
    const patient = buildCase();
    const pages = await printToPages(page, buildReportHtml(patient));
    const titles = await page.locator('h1, h2').allTextContents();
    const { width, height, margins } = REPORT_PAGE;
    for (const { size, items, text } of pages) {
      const compactText = text.replaceAll(' ', '');
      expect(size).toEqual([595, 842]);
      expect(compactText).toContain(patient.id);
      // Right-to-left titles are extracted in visual order, so those pages are known by the ID.
      const startsWithHeading = titles.some((title) =>
        compactText.startsWith(title.replaceAll(' ', '')),
      );
      expect(startsWithHeading || compactText.indexOf(patient.id) < 20, text).toBe(true);
      expect(compactText.endsWith(patient.id), text).toBe(false);
      const itemsInMargin = items.filter(({ transform: [, skew, , , x, y], width: itemWidth }) => {
        const right = skew === 0 ? x + itemWidth : x;
        return (
          x < margins.left - 1 ||
          right > width - margins.right + 1 ||
          y < margins.bottom ||
          y > height - margins.top
        );
      });
      expect(itemsInMargin).toEqual([]);
    }
    expect(pages.at(-1).text).toMatch(/Gradients.*calculation aid/);
  });
}

test('the empty case takes one page', async ({ page }) => {
  expect(await printToPages(page, buildReportHtml(buildEmptyCase()))).toHaveLength(1);
});

test('the four-stage case takes at most 3 pages at the scale of iOS', async ({ page }) => {
  const pages = await printToPages(page, buildReportHtml(buildFourStageCase()), WEBKIT_SCALE);
  expect(pages.length).toBeLessThanOrEqual(3);
});

test('the HTML that the app previews prints in order on at most 3 pages', async ({
  page,
  context,
}) => {
  await openApp(page, { route: '/report', patient: buildFourStageCase() });
  const html = await page.getByTitle('Report preview').getAttribute('srcdoc');
  const pages = await printToPages(await context.newPage(), html);
  const groups = ['Vitals', 'Pressures', 'Cardiac output'];
  const expectedTexts = [
    'Right Heart Catheterization Report',
    'Patient on table',
    'Thresholds: RESPONDER-HF',
    ...['Rest', 'Legs Up', 'Exercise 20 W', 'Exercise 40 W'].flatMap((title) => [
      `${title} RH-0142`,
      ...groups,
    ]),
    'Pressures by stage',
    'Gradients',
    'PCWP − RAP, Rest 5 mmHg',
    'PCWP − RAP, Exercise 40 W 10 mmHg',
    'mPAP/CO slope',
    'calculation aid',
    'App version',
  ];
  expect(pages.length).toBeLessThanOrEqual(3);
  expect(pages.map(({ text }) => text).join(' ')).toMatch(new RegExp(expectedTexts.join('.*?')));
});

test('markup in the user’s text is shown as text', async ({ page }) => {
  const patient = buildBoundaryCase();
  await page.setContent(buildReportHtml(patient));
  await expect(page.locator('header')).toContainText(patient.institution);
});

test('the preview fits the page to the width of the screen', async ({ page }) => {
  await openApp(page, { route: '/report', patient: buildBoundaryCase() });
  const { x, width } = await page.getByTitle('Report preview').boundingBox();
  expect(2 * x + width).toBeCloseTo(page.viewportSize().width, 0);
});
