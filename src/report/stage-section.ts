import { CO_METHOD_LABELS } from '@/domain/cardiac-output';
import { calculateVo2, getVo2Source, VO2_SOURCE_LABELS } from '@/domain/fick';
import {
  type DerivedKey,
  FICK_KEYS,
  PARAMETERS,
  type ReadingKey,
  VITAL_KEYS,
} from '@/domain/parameters';
import { getReading, getStageResults } from '@/domain/readings';
import { formatNumber, roundDecimal } from '@/domain/rounding';
import { getStageTitle, hasPressures } from '@/domain/stage';
import { formatStamp } from '@/domain/time';
import type { Patient, Stage, StampKey } from '@/domain/types';

import { type Content, type Markup } from './markup';
import {
  renderReadingRow,
  renderReadingTable,
  renderRow,
  renderRowGroup,
  renderValue,
} from './reading-table';
import { renderDetails, renderSection } from './section';
import { formatStageDetails } from './stage-details';
import { renderStageTitle } from './stage-title';

const STAMP_KEYS: Partial<Record<ReadingKey, StampKey>> = { rap: 'rap', spap: 'pas', pcwp: 'pcwp' };
const FLOW_RESULT_KEYS = ['cardiacIndex', 'strokeVolume', 'pvr'] as const;

/** Returns the typed value behind a result, which rounding or a contradiction can hide. */
function getEnteredValue(stage: Stage, key: ReadingKey): number | null {
  if (key === 'mpap') return stage.mpapMeasured;
  return key === 'cardiacOutput' && stage.coMethod === 'thermo' ? stage.coThermo : null;
}

function renderRows(patient: Patient, stage: Stage, keys: readonly ReadingKey[]): Markup[] {
  return keys.map((key) => {
    const reading = getReading(patient, stage, key);
    const stampKey = STAMP_KEYS[key];
    const stamp = stampKey && stage.stamps[stampKey];
    const label = stamp
      ? `${reading.label} ${formatStamp(stamp, patient.timeZone)}`
      : reading.label;
    const enteredValue = getEnteredValue(stage, key);
    const isEnteredValueHidden = enteredValue !== null && enteredValue !== reading.value;
    const note = isEnteredValueHidden ? `entered as ${formatNumber(enteredValue)}` : null;
    return renderReadingRow(reading, label, note);
  });
}

function renderEmptyGroup(title: string): Markup {
  return renderRowGroup(title, null, 'not recorded');
}

function hasRule(patient: Patient, stage: Stage, key: ReadingKey): boolean {
  return getReading(patient, stage, key).limitText !== null;
}

function renderVitals(patient: Patient, stage: Stage): Markup {
  if (VITAL_KEYS.every((key) => stage.vitals[key] === null)) return renderEmptyGroup('Vitals');
  return renderRowGroup('Vitals', renderRows(patient, stage, VITAL_KEYS));
}

function renderPressures(patient: Patient, stage: Stage): Markup {
  const hasStamps = Object.values(stage.stamps).some((stamp) => stamp !== null);
  if (!hasPressures(stage) && !hasStamps) return renderEmptyGroup('Pressures');
  const vWaveKeys: ReadingKey[] = stage.largeVWaves ? ['vHigh', 'vLow'] : [];
  const keys: ReadingKey[] = ['rap', 'spap', 'dpap', ...vWaveKeys, 'pcwp'];
  return renderRowGroup('Pressures', renderRows(patient, stage, keys));
}

function renderVo2Row(patient: Patient, stage: Stage): Content {
  const source = getVo2Source(stage);
  const { value } = calculateVo2(patient, stage);
  if (source === null || source === 'measured' || value === null) {
    return renderRows(patient, stage, ['vo2Measured']);
  }
  const valueText = `${formatNumber(roundDecimal(value, 1), 1)} ${PARAMETERS.vo2Measured.unit}`;
  return renderRow('VO₂', renderValue(valueText, VO2_SOURCE_LABELS[source]));
}

function renderFickInputs(patient: Patient, stage: Stage): Content {
  if (stage.coMethod !== 'fick') return null;
  const keys = FICK_KEYS.filter((key) => key !== 'vo2Measured');
  return renderRowGroup('Fick inputs', [
    renderRows(patient, stage, keys),
    renderVo2Row(patient, stage),
  ]);
}

/** Without a CO, a result that depends on it is listed only for its rule or its error. */
function getDerivedKeys(patient: Patient, stage: Stage): DerivedKey[] {
  const results = getStageResults(patient, stage);
  const flowKeys = FLOW_RESULT_KEYS.filter(
    (key) =>
      results.cardiacOutput.value !== null ||
      results[key].errorMessage !== null ||
      hasRule(patient, stage, key),
  );
  // The Gradients section covers Rest and Exercise. A flag in another stage must still show.
  const isInGradients = stage.type === 'rest' || stage.type === 'exercise';
  const gradientKeys: DerivedKey[] =
    !isInGradients && hasRule(patient, stage, 'pcwpRapGradient') ? ['pcwpRapGradient'] : [];
  return ['mpap', 'tpg', ...gradientKeys, 'cardiacOutput', ...flowKeys];
}

function renderDerivedValues(patient: Patient, stage: Stage): Markup {
  const rows = renderRows(patient, stage, getDerivedKeys(patient, stage));
  const methodNote = `CO method: ${CO_METHOD_LABELS[stage.coMethod]}`;
  return renderRowGroup('Cardiac output and derived values', rows, methodNote);
}

/** The load is in the stage's details. It needs a row only to show a status. */
function renderLoad(patient: Patient, stage: Stage): Content {
  if (stage.type !== 'exercise' || !hasRule(patient, stage, 'wattLoad')) return null;
  return renderRowGroup('Load', renderRows(patient, stage, ['wattLoad']));
}

export function renderStageSection(patient: Patient, stage: Stage): Markup {
  const groups = [
    renderVitals(patient, stage),
    renderPressures(patient, stage),
    renderFickInputs(patient, stage),
    renderDerivedValues(patient, stage),
    renderLoad(patient, stage),
  ];
  return renderSection(patient, renderStageTitle(getStageTitle(stage)), [
    renderDetails(formatStageDetails(stage, patient.timeZone)),
    renderReadingTable(groups),
  ]);
}
