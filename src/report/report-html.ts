import { formatClockOffset } from '@/domain/clock-offset';
import { CONSTANTS_VERSION } from '@/domain/constants';
import { sanitizeFileName } from '@/domain/file-name';
import { getProcedureDate } from '@/domain/patient';
import { hasStageData } from '@/domain/stage';
import { DISCLAIMER, ROUNDING_RULE } from '@/domain/statements';
import { formatCalendarDate } from '@/domain/time';
import type { Patient } from '@/domain/types';
import { BRAND_TRACE_PATH, radii } from '@/ui/tokens';

import { renderChartSection } from './chart-section';
import { renderGradientSections } from './gradient-sections';
import { isolateText, joinContents, markup, type Markup } from './markup';
import { renderPatientSection } from './patient-section';
import { COLORS, REPORT_STYLES, VIEWPORT_WIDTH } from './report-styles';
import { renderStageSection } from './stage-section';
import { renderThresholdSections } from './threshold-sections';

export interface ReportOptions {
  appVersion?: string;
  /** The current setting. A record does not hold the offset under which it was stamped. */
  clockOffsetMs?: number;
}

const REPORT_TITLE = 'Right Heart Catheterization Report';

function renderHeader(patient: Patient): Markup {
  const subtitleParts = [
    markup`<strong>${isolateText(patient.id)}</strong>`,
    patient.institution === '' ? null : isolateText(patient.institution),
    formatCalendarDate(getProcedureDate(patient)),
  ];
  return markup`<header>
<svg width="40" height="40" aria-hidden="true"><rect width="40" height="40" rx="${radii.chip}" fill="${COLORS.heroStart}"/><path d="${BRAND_TRACE_PATH}" fill="none" stroke="${COLORS.onHero}" stroke-width="2.2" stroke-linecap="round"/></svg>
<div><h1>${REPORT_TITLE}</h1> <p>${joinContents(subtitleParts, ' · ')}</p></div>
</header>`;
}

function renderFooter(patient: Patient, { appVersion, clockOffsetMs }: ReportOptions): Markup {
  const sentences = [
    DISCLAIMER,
    ROUNDING_RULE,
    `Times are in the ${patient.timeZone} time zone.`,
    clockOffsetMs
      ? `Clock offset ${formatClockOffset(clockOffsetMs)} when this report was made.`
      : null,
    appVersion === undefined ? null : `App version ${appVersion}.`,
    `Constants version ${CONSTANTS_VERSION}.`,
  ];
  return markup`<footer>${joinContents(sentences, ' ')}</footer>`;
}

/** Returns the self-contained A4 document that the preview, the printout and the PDF all use. */
export function buildReportHtml(patient: Patient, options: ReportOptions = {}): string {
  const stages = patient.stages.filter(hasStageData);
  const gradientSections = renderGradientSections(patient);
  // The footer stays with the last section, so that it is never on a page without the patient ID.
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${VIEWPORT_WIDTH}">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${REPORT_TITLE}, ${patient.id}</title>
<style>${REPORT_STYLES}</style>
</head>
<body>
${renderHeader(patient)}
${renderPatientSection(patient)}
${renderThresholdSections(patient)}
${stages.map((stage) => renderStageSection(patient, stage))}
${renderChartSection(patient, stages)}
${gradientSections.slice(0, -1)}
<div class="closing">${gradientSections.slice(-1)}${renderFooter(patient, options)}</div>
</body>
</html>`.source;
}

/** Returns a name such as `RH-0142_2027-01-11.pdf`. */
export function getReportFileName(patient: Patient): string {
  return `${sanitizeFileName(patient.id)}_${getProcedureDate(patient)}.pdf`;
}
