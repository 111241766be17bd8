import { SLOPE_KEYS } from '@/domain/parameters';
import { getReading, getStageResults } from '@/domain/readings';
import { findBaselineStage } from '@/domain/slopes';
import { getStageTitle, STAGE_TYPE_LABELS } from '@/domain/stage';
import type { Patient, Stage } from '@/domain/types';

import { isolateText, type Markup } from './markup';
import { renderReadingRow, renderTableSections } from './reading-table';
import { renderStageTitle } from './stage-title';

/** A slope reads two stages, so the names of all its inputs can take five lines. */
const MAX_LISTED_INPUT_COUNT = 3;

function renderGradientRow(patient: Patient, stage: Stage): Markup {
  const reading = getReading(patient, stage, 'pcwpRapGradient');
  return renderReadingRow(reading, [reading.label, ', ', renderStageTitle(getStageTitle(stage))]);
}

function renderSlopeRows(patient: Patient, stage: Stage): Markup[] {
  const baselineLabel = findBaselineStage(patient)?.label ?? STAGE_TYPE_LABELS.rest;
  const interval = [isolateText(baselineLabel), ' to ', renderStageTitle(getStageTitle(stage))];
  return SLOPE_KEYS.map((key) => {
    const reading = getReading(patient, stage, key);
    const { missingInputs, errorMessage } = getStageResults(patient, stage)[key];
    const isAbridged = errorMessage === null && missingInputs.length > MAX_LISTED_INPUT_COUNT;
    const missingCause = isAbridged ? 'Needs pressures and CO' : reading.missingCause;
    return renderReadingRow({ ...reading, missingCause }, [reading.label, ', ', interval]);
  });
}

export function renderGradientSections(patient: Patient): Markup[] {
  const stages = patient.stages.filter(({ type }) => type === 'rest' || type === 'exercise');
  const exerciseStages = stages.filter(({ type }) => type === 'exercise');
  const rows = [
    ...stages.map((stage) => renderGradientRow(patient, stage)),
    ...exerciseStages.flatMap((stage) => renderSlopeRows(patient, stage)),
  ];
  const details = rows.length === 0 ? 'This case has no Rest or Exercise stage.' : null;
  return renderTableSections(patient, 'Gradients', details, rows);
}
