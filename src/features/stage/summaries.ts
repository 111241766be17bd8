import { CO_METHOD_LABELS } from '@/domain/cardiac-output';
import { PARAMETERS, type ReadingKey } from '@/domain/parameters';
import { formatReading, getReading } from '@/domain/readings';
import { formatNumber } from '@/domain/rounding';
import type { Patient, Stage } from '@/domain/types';

/* The one-line texts of the collapsed sections. */

function joinParts(parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join(' · ');
}

/** Formats as "172/88", or returns null if both values are missing. */
export function formatPressurePair(
  systolic: number | null,
  diastolic: number | null,
): string | null {
  if (systolic === null && diastolic === null) return null;
  return `${formatNumber(systolic)}/${formatNumber(diastolic)}`;
}

/** The no-break space keeps a value beside its label where the line wraps. */
function formatLabelledValue(patient: Patient, stage: Stage, key: ReadingKey): string | null {
  const { value, text } = getReading(patient, stage, key);
  return value === null ? null : `${PARAMETERS[key].shortLabel}\u00a0${text}`;
}

export function formatVitalsSummary(stage: Stage, patient: Patient): string {
  const { sbp, dbp, spo2 } = stage.vitals;
  return joinParts([
    formatPressurePair(sbp, dbp),
    formatLabelledValue(patient, stage, 'hr'),
    spo2 === null ? null : `${spo2}\u00a0%`,
  ]);
}

export function formatPressuresSummary(stage: Stage, patient: Patient): string {
  const paText = formatPressurePair(stage.spap, stage.dpap);
  return joinParts([
    formatLabelledValue(patient, stage, 'rap'),
    paText && `PA\u00a0${paText}`,
    stage.mpapMeasured === null ? null : formatLabelledValue(patient, stage, 'mpap'),
    formatLabelledValue(patient, stage, 'pcwp'),
  ]);
}

export function formatOutputSummary(stage: Stage, patient: Patient): string {
  const reading = getReading(patient, stage, 'cardiacOutput');
  const valueText = formatReading(reading).replace(' ', '\u00a0');
  return joinParts([CO_METHOD_LABELS[stage.coMethod], valueText, reading.sourceNote]);
}

export function formatDerivedSummary(stage: Stage, patient: Patient): string {
  const keys = ['mpap', 'tpg', 'cardiacIndex', 'pvr'] as const;
  const { sourceNote } = getReading(patient, stage, 'cardiacOutput');
  return joinParts([...keys.map((key) => formatLabelledValue(patient, stage, key)), sourceNote]);
}
