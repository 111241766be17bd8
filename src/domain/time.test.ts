import {
  formatCalendarDate,
  formatClockTime,
  formatDateTime,
  formatSeconds,
  formatStamp,
  getCalendarDate,
  getCompletedYears,
  getUtcOffsetMs,
  HOUR_MS,
  isTimeZoneValid,
} from './time';

it.each([
  ['Europe/Berlin', '2027-01-10T23:05:00Z'],
  ['Pacific/Tongatapu', '2027-01-10T11:05:00Z'],
  ['America/Los_Angeles', '2027-01-11T08:05:00Z'],
])('stamps five past midnight in %s as "@ 00:05" of the new day', (timeZone, timestamp) => {
  expect(formatStamp(timestamp, timeZone)).toBe('@ 00:05');
  expect(getCalendarDate(timestamp, timeZone)).toBe('2027-01-11');
});

it('formats an afternoon in 24-hour time, without rounding up', () => {
  const timestamp = '2027-01-08T13:20:59.999Z';
  expect(formatClockTime(timestamp, 'Europe/Berlin')).toBe('14:20:59');
  expect(formatDateTime(timestamp, 'Europe/Berlin')).toBe('8 Jan 2027, 14:20');
});

it.each([
  ['1950-03-15', '15 Mar 1950'],
  ['1948-01-01', '1 Jan 1948'],
  ['1999-12-31', '31 Dec 1999'],
])('formats the calendar date %s as %s', (date, expected) => {
  expect(formatCalendarDate(date)).toBe(expected);
});

it.each([
  ['Europe/Berlin', '2027-03-28T00:59:59.900Z', 1],
  ['Europe/Berlin', '2027-03-28T01:00:00.000Z', 2],
  ['Pacific/Tongatapu', '2027-01-11T12:00:00.000Z', 13],
  ['America/Los_Angeles', '2027-01-11T02:00:00.000Z', -8],
  ['Asia/Kolkata', '2027-01-11T12:00:00.000Z', 5.5],
])('finds the UTC offset of %s at %s', (timeZone, timestamp, expectedHours) => {
  expect(getUtcOffsetMs(timestamp, timeZone)).toBe(expectedHours * HOUR_MS);
});

it.each([
  [0, '0:00'],
  [90, '1:30'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [3725, '1:02:05'],
])('formats %i seconds as %s', (seconds, expected) => {
  expect(formatSeconds(seconds)).toBe(expected);
});

it.each([
  ['1950-03-15', '2027-03-14', 76],
  ['1950-03-15', '2027-03-15', 77],
  ['1952-02-29', '2027-02-28', 74],
  ['1952-02-29', '2027-03-01', 75],
])('counts the completed years from %s to %s as %i', (birthDate, date, expected) => {
  expect(getCompletedYears(birthDate, date)).toBe(expected);
});

it.each([
  ['Pacific/Tongatapu', true],
  ['Mars/Olympus', false],
])('isTimeZoneValid(%p) is %p', (timeZone, expected) => {
  expect(isTimeZoneValid(timeZone)).toBe(expected);
});
