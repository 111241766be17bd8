import { PARAMETERS } from '@/domain/parameters';
import { formatReading, type Reading } from '@/domain/readings';
import { MISSING_VALUE_TEXT } from '@/domain/rounding';
import {
  type Evaluation,
  formatEvaluation,
  formatUnevaluatedLimit,
  type Status,
} from '@/domain/threshold-rules';
import type { Patient } from '@/domain/types';

import { type Content, joinContents, markup, type Markup } from './markup';
import { renderDetails, renderSection } from './section';

/** This many rows fit on a page even if each wraps to three lines. */
const MAX_SECTION_ROW_COUNT = 16;

const NO_EVALUATION: Evaluation = { status: 'notEvaluated', limitText: null };

/** The shapes tell the status without colour. */
const STATUS_ICON_PATHS: Record<Exclude<Status, 'notEvaluated'>, string> = {
  within: 'M1.5 8.5l3 3 6-7',
  flagged: 'M6 2.5l5.2 10H.8zM6 6.5v2.5M6 10.8v.1',
};

function renderStatus(evaluation: Evaluation): Content {
  const { status } = evaluation;
  if (status === 'notEvaluated') return formatUnevaluatedLimit(evaluation) ?? MISSING_VALUE_TEXT;
  return markup`<svg width="12" height="16" aria-hidden="true"><path d="${STATUS_ICON_PATHS[status]}" fill="none" stroke="currentColor" stroke-width="1.4" stroke-linecap="round" stroke-linejoin="round"/></svg>${formatEvaluation(evaluation)}`;
}

export function renderValue(valueText: string, note: Content = null): Markup {
  const value =
    valueText === MISSING_VALUE_TEXT ? valueText : markup`<strong>${valueText}</strong>`;
  return markup`${value}${note === null ? null : markup` <span class="note">${note}</span>`}`;
}

export function renderRow(label: Content, value: Markup, evaluation = NO_EVALUATION): Markup {
  return markup`<tr class="${evaluation.status}"><th scope="row">${label}</th> <td>${value}</td> <td class="status">${renderStatus(evaluation)}</td></tr>\n`;
}

/** Beside RAP, "Needs RAP" says nothing that the dash does not. */
function getInformativeCause({ key, missingCause }: Reading): string | null {
  return missingCause === `Needs ${PARAMETERS[key].shortLabel}` ? null : missingCause;
}

export function renderReadingRow(reading: Reading, label: Content, note: Content = null): Markup {
  const notes = joinContents([getInformativeCause(reading), reading.sourceNote, note], '; ');
  return renderRow(label, renderValue(formatReading(reading), notes), reading);
}

export function renderRowGroup(title: string, rows: Content, note: Content = null): Markup {
  return markup`<tbody><tr class="group"><th colspan="3" scope="rowgroup">${title}${note === null ? null : markup` <span class="note">${note}</span>`}</th></tr>\n${rows}</tbody>`;
}

export function renderReadingTable(body: Content): Markup {
  return markup`<table><thead><tr><th>Parameter</th> <th>Value</th> <th>Status</th></tr></thead>\n${body}</table>`;
}

/** Returns as many sections as keep each within a page. With no `rows`, it returns one. */
export function renderTableSections(
  patient: Patient,
  title: Content,
  details: Content,
  rows: readonly Markup[],
): Markup[] {
  if (rows.length === 0) return [renderSection(patient, title, renderDetails(details))];
  const sectionCount = Math.ceil(rows.length / MAX_SECTION_ROW_COUNT);
  const rowCount = Math.ceil(rows.length / sectionCount);
  return Array.from({ length: sectionCount }, (_, index) => {
    const table = renderReadingTable(rows.slice(index * rowCount, (index + 1) * rowCount));
    return index === 0
      ? renderSection(patient, title, [renderDetails(details), table])
      : renderSection(patient, [title, ' (continued)'], table);
  });
}
