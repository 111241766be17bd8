import { padTwoDigits } from '@/domain/time';
import type { CalendarDate } from '@/domain/types';

/** A date and time without an offset is parsed as local time, which the pickers display. */
export function createLocalDate(date: CalendarDate, time: string): Date {
  return new Date(`${date}T${time}`);
}

export function formatLocalDate(date: Date): CalendarDate {
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}
