import { getSetDisplayName } from '@/domain/preinstalled-sets';
import { getThresholdSummary, type ThresholdSummaryRow } from '@/domain/threshold-summary';
import type { Patient } from '@/domain/types';

import { isolateText, joinContents, type Markup } from './markup';
import { renderReadingRow, renderTableSections } from './reading-table';
import { renderStageTitle } from './stage-title';

function renderSummaryRow({ stageTitle, reading }: ThresholdSummaryRow): Markup {
  return renderReadingRow(reading, [renderStageTitle(stageTitle), ' ', reading.label]);
}

export function renderThresholdSections(patient: Patient): Markup[] {
  const { thresholdSet } = patient;
  if (thresholdSet === null) {
    return renderTableSections(patient, 'Thresholds', 'No threshold set is applied.', []);
  }
  const rows = getThresholdSummary(patient).map(renderSummaryRow);
  const details = [
    ...thresholdSet.studyParams
      .split('\n')
      .filter((line) => line.trim() !== '')
      .map(isolateText),
    rows.length === 0 ? 'This set has no rules.' : null,
  ];
  const title = ['Thresholds: ', isolateText(getSetDisplayName(thresholdSet))];
  return renderTableSections(patient, title, joinContents(details, ' · '), rows);
}
