import type { CalendarDate, Timestamp } from './types';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A point in time, as a timestamp or as milliseconds since the epoch. */
export type Instant = Timestamp | number;

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Constructing an `Intl.DateTimeFormat` is slow, so there is one per time zone. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the wall-clock reading of `instant` in `timeZone`, as `YYYY-MM-DDTHH:mm:ss`. */
function getLocalDateTime(instant: Instant, timeZone: string): string {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute, second } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return `${year?.padStart(4, '0')}-${month}-${day}T${hour}:${minute}:${second}`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function isTimeZoneValid(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    // Hermes on iOS accepts an alias such as US/Pacific only after reporting it as the device's.
    return timeZone === getDeviceTimeZone();
  }
}

export function getCalendarDate(instant: Instant, timeZone: string): CalendarDate {
  return getLocalDateTime(instant, timeZone).slice(0, 10);
}

/** Formats as `HH:mm:ss`. */
export function formatClockTime(instant: Instant, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(11);
}

/** Formats as `HH:mm`. */
export function formatShortTime(instant: Instant, timeZone: string): string {
  return formatClockTime(instant, timeZone).slice(0, 5);
}

/** Formats as `@ HH:mm`. */
export function formatStamp(instant: Instant, timeZone: string): string {
  return `@ ${formatShortTime(instant, timeZone)}`;
}

/** Formats as `15 Mar 1954`. */
export function formatCalendarDate(date: CalendarDate): string {
  const [year, month, day] = date.split('-');
  return `${Number(day)} ${MONTH_NAMES[Number(month) - 1]} ${year}`;
}

/** Formats as `8 Jan 2027, 14:20`. */
export function formatDateTime(instant: Instant, timeZone: string): string {
  const dateText = formatCalendarDate(getCalendarDate(instant, timeZone));
  return `${dateText}, ${formatShortTime(instant, timeZone)}`;
}

export function getUtcOffsetMs(instant: Instant, timeZone: string): number {
  const localMs = Date.parse(`${getLocalDateTime(instant, timeZone)}Z`);
  return Math.round((localMs - new Date(instant).getTime()) / MINUTE_MS) * MINUTE_MS;
}

/** Formats as `m:ss`, or as `h:mm:ss` from one hour. */
export function formatSeconds(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${secondsText}`
    : `${minutes}:${secondsText}`;
}

export function getCompletedYears(birthDate: CalendarDate, date: CalendarDate): number {
  const yearDifference = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = date.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}
