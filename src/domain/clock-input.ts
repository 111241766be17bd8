import {
  getOffsetSign,
  MAX_CLOCK_OFFSET_MS,
  type OffsetSign,
  splitClockOffset,
} from './clock-offset';
import { type NumberRange, validateNumberInput } from './number-input';
import { HOUR_MS, MINUTE_MS, padTwoDigits, SECOND_MS } from './time';

const SEXAGESIMAL_RANGE: NumberRange = { min: 0, max: 59, decimals: 0, unit: '' };

export const REFERENCE_RANGES = {
  hour: { ...SEXAGESIMAL_RANGE, max: 23 },
  minute: SEXAGESIMAL_RANGE,
  second: SEXAGESIMAL_RANGE,
};

export const OFFSET_RANGES = {
  minutes: { ...SEXAGESIMAL_RANGE, max: MAX_CLOCK_OFFSET_MS / MINUTE_MS },
  seconds: SEXAGESIMAL_RANGE,
};

export type ReferenceTexts = Record<keyof typeof REFERENCE_RANGES, string>;

export interface OffsetDraft extends Record<keyof typeof OFFSET_RANGES, string> {
  sign: OffsetSign;
}

/** Returns milliseconds since midnight, or null if a field is empty or refused. */
export function parseReferenceTime(texts: ReferenceTexts): number | null {
  const hour = validateNumberInput(texts.hour, REFERENCE_RANGES.hour).value;
  const minute = validateNumberInput(texts.minute, REFERENCE_RANGES.minute).value;
  const second = validateNumberInput(texts.second, REFERENCE_RANGES.second).value;
  if (hour === null || minute === null || second === null) return null;
  return hour * HOUR_MS + minute * MINUTE_MS + second * SECOND_MS;
}

export function createOffsetDraft(offsetMs: number): OffsetDraft {
  const { minutes, seconds } = splitClockOffset(offsetMs);
  return {
    sign: getOffsetSign(offsetMs),
    minutes: String(minutes),
    seconds: padTwoDigits(seconds),
  };
}

export interface OffsetDraftResult {
  /** Null if a field is refused, or if the total exceeds the limit. */
  offsetMs: number | null;
  isOverLimit: boolean;
}

/** An empty field counts as zero. `sign` covers both fields. */
export function parseOffsetDraft(draft: OffsetDraft): OffsetDraftResult {
  const minutes = validateNumberInput(draft.minutes, OFFSET_RANGES.minutes);
  const seconds = validateNumberInput(draft.seconds, OFFSET_RANGES.seconds);
  if (minutes.errorMessage || seconds.errorMessage) return { offsetMs: null, isOverLimit: false };
  const magnitudeMs = (minutes.value ?? 0) * MINUTE_MS + (seconds.value ?? 0) * SECOND_MS;
  if (magnitudeMs > MAX_CLOCK_OFFSET_MS) return { offsetMs: null, isOverLimit: true };
  const isNegative = draft.sign === '−' && magnitudeMs > 0;
  return { offsetMs: isNegative ? -magnitudeMs : magnitudeMs, isOverLimit: false };
}
