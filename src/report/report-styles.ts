import { REPORT_PAGE } from '@/domain/report-page';
import { palettes } from '@/ui/tokens';

import { markup } from './markup';

/** The report is paper, so it has no dark theme. */
export const COLORS = palettes.light;

const PIXELS_PER_POINT = 96 / 72;
const SCREEN_PADDING = 28;
const { width, margins } = REPORT_PAGE;

/** The printed column in CSS pixels. */
export const CONTENT_WIDTH = Math.round((width - margins.left - margins.right) * PIXELS_PER_POINT);

/** A web view scales this width to its own, so the preview's lines break as they do on paper. */
export const VIEWPORT_WIDTH = CONTENT_WIDTH + 2 * SCREEN_PADDING;

/*
 * iOS gets its margins from the print adapter. Recent WebKit would apply `@page` margins as well,
 * so the rule is hidden behind a property that only iOS supports.
 * Line heights are fixed, so that the page breaks do not depend on the system's font.
 */
export const REPORT_STYLES = markup`
@supports not (-webkit-touch-callout: none) {
  @page {
    size: A4;
    margin: ${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt;
    @bottom-right {
      content: "Page " counter(page) " of " counter(pages);
      font: 10px Roboto, sans-serif;
      color: ${COLORS.textMuted};
    }
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  color-scheme: only light;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
body {
  font: 12px/16px -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  color: ${COLORS.text};
  background: ${COLORS.surface};
  overflow-wrap: anywhere;
}
@media screen { body { padding: ${SCREEN_PADDING}px; } }

header { display: flex; align-items: flex-start; gap: 12px; }
header svg { flex: none; margin-top: 2px; }
h1 { font-size: 21px; line-height: 26px; letter-spacing: -0.2px; }
header p { font-size: 13px; line-height: 18px; color: ${COLORS.textMuted}; }
header strong { color: ${COLORS.text}; }

section, tr, .closing { break-inside: avoid; page-break-inside: avoid; }
section { margin-top: 16px; }
.heading {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  gap: 16px;
  padding-bottom: 3px;
  border-bottom: 2px solid ${COLORS.primary};
}
h2 { font-size: 15px; line-height: 20px; color: ${COLORS.primary}; }
.patient-id { flex: none; max-width: 50%; font-size: 11px; text-align: right; color: ${COLORS.textMuted}; }
.details { padding: 4px 8px 2px; font-size: 11px; color: ${COLORS.textMuted}; }

table { width: 100%; table-layout: fixed; border-collapse: collapse; }
th, td {
  padding: 1px 8px;
  border-bottom: 1px solid ${COLORS.border};
  font-weight: 400;
  text-align: left;
  vertical-align: top;
}
th:first-child { width: 41%; }
thead th { padding-top: 3px; font-size: 10px; font-weight: 600; color: ${COLORS.textMuted}; }
thead th:last-child { width: 27%; }
.group .note { margin-left: 6px; }
.group th { padding-top: 2px; font-weight: 700; background: ${COLORS.surfaceAlt}; }
.note, .status { color: ${COLORS.textMuted}; }
.note { font-weight: 400; font-size: 11px; line-height: 14px; }
.status svg { margin-right: 4px; vertical-align: top; }
.within .status { color: ${COLORS.statusWithin}; }
.flagged > * { font-weight: 700; color: ${COLORS.statusFlagged}; background: ${COLORS.statusFlaggedBackground}; }

.plot { display: block; width: 100%; margin-top: 4px; }
.plot text { font-size: 10px; fill: ${COLORS.textMuted}; }
.plot-values tr > * { padding: 1px 0; font-size: 11px; font-weight: 700; text-align: center; }
.plot-values tr > th:first-child { text-align: left; white-space: nowrap; }
.plot-values thead th:last-child { width: auto; }
.plot-values thead th { padding: 0 2px 2px; font-weight: 400; color: ${COLORS.text}; }
.plot-values svg { margin-right: 6px; vertical-align: top; }
.plot-values td { white-space: nowrap; }
.dense td { font-size: 10px; letter-spacing: -0.3px; }
.dense thead span { writing-mode: vertical-rl; display: inline-block; font-size: 10px; line-height: 14px; white-space: nowrap; }

footer { margin-top: 10px; font-size: 10px; line-height: 13px; color: ${COLORS.textMuted}; }
`;
