import { DAY_MS, formatSeconds, getUtcOffsetMs, HOUR_MS, padTwoDigits, SECOND_MS } from './time';

export const MAX_CLOCK_OFFSET_MS = 12 * HOUR_MS;

/** The magnitude of an offset, to the nearest second. */
export function splitClockOffset(offsetMs: number): { minutes: number; seconds: number } {
  const totalSeconds = Math.round(Math.abs(offsetMs) / SECOND_MS);
  return { minutes: Math.floor(totalSeconds / 60), seconds: totalSeconds % 60 };
}

export type OffsetSign = '+' | '−';

/** An offset that rounds to zero seconds is positive. */
export function getOffsetSign(offsetMs: number): OffsetSign {
  return offsetMs <= -SECOND_MS / 2 ? '−' : '+';
}

function formatMagnitude(offsetMs: number): string {
  const { minutes, seconds } = splitClockOffset(offsetMs);
  return `${minutes} min ${padTwoDigits(seconds)} s`;
}

/** Formats as "Lab clock is 2 min 00 s ahead". */
export function describeClockOffset(offsetMs: number): string {
  const { minutes, seconds } = splitClockOffset(offsetMs);
  if (minutes === 0 && seconds === 0) return 'Using this phone’s clock';
  return `Lab clock is ${formatMagnitude(offsetMs)} ${offsetMs < 0 ? 'behind' : 'ahead'}`;
}

/** Formats as `+2:00` or `−0:30`. */
export function formatClockOffset(offsetMs: number): string {
  const { minutes, seconds } = splitClockOffset(offsetMs);
  return `${getOffsetSign(offsetMs)}${formatSeconds(minutes * 60 + seconds)}`;
}

/** Formats as "+2 min 00 s" or "−0 min 30 s". */
export function formatClockOffsetWithUnits(offsetMs: number): string {
  return `${getOffsetSign(offsetMs)}${formatMagnitude(offsetMs)}`;
}

/**
 * Returns the offset, in whole seconds, that makes the synced clock read `referenceTimeOfDayMs` at
 * `deviceEpochMs`, on the nearest day, so the result is within ±12 h.
 */
export function calculateOffsetFromReference(
  referenceTimeOfDayMs: number,
  deviceEpochMs: number,
  timeZone: string,
): number {
  const deviceMs = Math.floor(deviceEpochMs / SECOND_MS) * SECOND_MS;
  const calculateOffset = (utcOffsetMs: number): number => {
    const differenceMs = referenceTimeOfDayMs - utcOffsetMs - deviceMs;
    return differenceMs - Math.round(differenceMs / DAY_MS) * DAY_MS;
  };
  // A daylight saving change can lie between the two clocks, so each nearby UTC offset is tried.
  const [nearestOffsetMs] = [-MAX_CLOCK_OFFSET_MS, MAX_CLOCK_OFFSET_MS]
    .map((shiftMs) => getUtcOffsetMs(deviceMs + shiftMs, timeZone))
    .filter((utcMs) => getUtcOffsetMs(deviceMs + calculateOffset(utcMs), timeZone) === utcMs)
    .map(calculateOffset)
    .sort((first, second) => Math.abs(first) - Math.abs(second));
  return nearestOffsetMs ?? calculateOffset(getUtcOffsetMs(deviceMs, timeZone));
}
