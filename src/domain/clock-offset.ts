import { DAY_MS, formatSeconds, getUtcOffsetMs, HOUR_MS, padTwoDigits, SECOND_MS } from './time';

export const MAX_CLOCK_OFFSET_MS = 12 * HOUR_MS;

/** The magnitude of an offset, to the nearest second. */
export function splitClockOffset(offsetMs: number): { minutes: number; seconds: number } {
  const totalSeconds = Math.round(Math.abs(offsetMs) / SECOND_MS);
  return { minutes: Math.floor(totalSeconds / 60), seconds: totalSeconds % 60 };
}

/** Formats as "Lab clock is 2 min 00 s ahead". */
export function describeClockOffset(offsetMs: number): string {
  const { minutes, seconds } = splitClockOffset(offsetMs);
  if (minutes === 0 && seconds === 0) return 'Using this phone’s clock';
  return `Lab clock is ${minutes} min ${padTwoDigits(seconds)} s ${offsetMs < 0 ? 'behind' : 'ahead'}`;
}

/** Formats as `+2:00` or `−0:30`. */
export function formatClockOffset(offsetMs: number): string {
  const totalSeconds = Math.round(Math.abs(offsetMs) / SECOND_MS);
  const sign = offsetMs < 0 && totalSeconds > 0 ? '−' : '+';
  return `${sign}${formatSeconds(totalSeconds)}`;
}

/**
 * Returns the offset that makes the synced clock read `referenceTimeOfDayMs` at `deviceEpochMs`,
 * on the nearest day, so the result is within ±12 h.
 */
export function calculateOffsetFromReference(
  referenceTimeOfDayMs: number,
  deviceEpochMs: number,
  timeZone: string,
): number {
  const deviceTimeOfDayMs = (deviceEpochMs + getUtcOffsetMs(deviceEpochMs, timeZone)) % DAY_MS;
  const differenceMs = referenceTimeOfDayMs - deviceTimeOfDayMs;
  return differenceMs - Math.round(differenceMs / DAY_MS) * DAY_MS;
}
