import { type BodyUnit, calculateBsa, formatBsa, formatInOtherUnit } from '@/domain/body-size';
import { getAgeYears, SEX_LABELS } from '@/domain/patient';
import { formatNumber, MISSING_VALUE_TEXT } from '@/domain/rounding';
import {
  formatCalendarDate,
  formatShortTime,
  getUtcOffsetMs,
  MINUTE_MS,
  padTwoDigits,
} from '@/domain/time';
import type { Patient } from '@/domain/types';

import { markup, type Markup } from './markup';
import { renderValue } from './reading-table';
import { renderSection } from './section';

const MISSING_VALUE = renderValue(MISSING_VALUE_TEXT);

function renderBirthDate(patient: Patient): Markup {
  if (patient.dob === null) return MISSING_VALUE;
  const ageYears = getAgeYears(patient);
  return renderValue(formatCalendarDate(patient.dob), ageYears === null ? null : `(${ageYears} y)`);
}

function renderBodyMeasure(value: number | null, unit: BodyUnit): Markup {
  if (value === null) return MISSING_VALUE;
  const isMetric = unit === 'kg' || unit === 'cm';
  const metricNote = isMetric ? null : `(${formatInOtherUnit(value, unit)})`;
  return renderValue(`${formatNumber(value)} ${unit}`, metricNote);
}

function renderBsa(patient: Patient): Markup {
  if (calculateBsa(patient) === null) return MISSING_VALUE;
  const squareRoot = renderValue(`${formatBsa(patient, 'squareRoot')} m²`, 'square-root,');
  const powerLaw = renderValue(`${formatBsa(patient, 'powerLaw')} m²`, 'power-law');
  return markup`${squareRoot} ${powerLaw}`;
}

/** Formats as `UTC+01:00`. */
function formatUtcOffset(offsetMs: number): string {
  const totalMinutes = Math.abs(offsetMs) / MINUTE_MS;
  const hoursText = padTwoDigits(Math.floor(totalMinutes / 60));
  return `UTC${offsetMs < 0 ? '−' : '+'}${hoursText}:${padTwoDigits(totalMinutes % 60)}`;
}

function renderOnTableTime({ onTableAt, timeZone }: Patient): Markup {
  if (onTableAt === null) return MISSING_VALUE;
  const offsetText = formatUtcOffset(getUtcOffsetMs(onTableAt, timeZone));
  return renderValue(formatShortTime(onTableAt, timeZone), `(${offsetText})`);
}

export function renderPatientSection(patient: Patient): Markup {
  const valuesByLabel = {
    'Date of birth': renderBirthDate(patient),
    Sex: patient.sex === null ? MISSING_VALUE : renderValue(SEX_LABELS[patient.sex]),
    Weight: renderBodyMeasure(patient.weightValue, patient.weightUnit),
    Height: renderBodyMeasure(patient.heightValue, patient.heightUnit),
    BSA: renderBsa(patient),
    'Patient on table': renderOnTableTime(patient),
  };
  const rows = Object.entries(valuesByLabel).map(
    ([label, value]) => markup`<tr><th scope="row">${label}</th> <td>${value}</td></tr>\n`,
  );
  return renderSection(patient, 'Patient', markup`<table>${rows}</table>`);
}
