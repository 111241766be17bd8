import fc from 'fast-check';

import {
  calculateOffsetFromReference,
  describeClockOffset,
  formatClockOffset,
  formatClockOffsetWithUnits,
  MAX_CLOCK_OFFSET_MS,
} from './clock-offset';
import { formatClockTime } from './time';

function calculateOffset(deviceTimestamp, referenceText, timeZone = 'Europe/Berlin') {
  const referenceMs = Date.parse(`1970-01-01T${referenceText}Z`);
  return calculateOffsetFromReference(referenceMs, Date.parse(deviceTimestamp), timeZone);
}

describe('calculateOffsetFromReference', () => {
  it.each([
    ['ahead', '2027-01-11T09:10:40+01:00', '09:12:40', 120],
    ['behind', '2027-01-11T09:10:40+01:00', '09:10:10', -30],
    ['in the same second', '2027-01-11T09:10:40.900+01:00', '09:10:40', 0],
    ['past midnight', '2027-01-11T23:59:30+01:00', '00:00:30', 60],
    ['before midnight', '2027-01-12T00:00:30+01:00', '23:59:30', -60],
    ['past the start of summer time', '2027-03-28T01:59:30+01:00', '03:00:30', 60],
    ['before the start of summer time', '2027-03-28T03:00:30+02:00', '01:59:30', -60],
    ['past the end of summer time', '2027-10-31T02:59:30+02:00', '02:00:30', 60],
  ])('resolves a reference that is %s', (_description, device, reference, expectedSeconds) => {
    expect(calculateOffset(device, reference)).toBe(expectedSeconds * 1000);
  });

  it('makes the synced clock read the reference, within the offset limit', () => {
    const property = fc.property(
      fc.constantFrom('Europe/Berlin', 'America/St_Johns', 'Asia/Kathmandu', 'Pacific/Kiritimati'),
      fc.integer({ min: Date.parse('2027-04-05'), max: Date.parse('2027-10-25') }),
      fc.integer({ min: 0, max: 86_399 }),
      (timeZone, deviceMs, referenceSeconds) => {
        const offsetMs = calculateOffsetFromReference(referenceSeconds * 1000, deviceMs, timeZone);
        expect(Math.abs(offsetMs)).toBeLessThanOrEqual(MAX_CLOCK_OFFSET_MS);
        expect(formatClockTime(deviceMs + offsetMs, timeZone)).toBe(
          formatClockTime(referenceSeconds * 1000, 'UTC'),
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

it.each([
  [120_000, '+2:00', '+2 min 00 s', 'Lab clock is 2 min 00 s ahead'],
  [-30_000, '−0:30', '−0 min 30 s', 'Lab clock is 0 min 30 s behind'],
  [-400, '+0:00', '+0 min 00 s', 'Using this phone’s clock'],
])('formats an offset of %s ms', (offsetMs, ...expectedTexts) => {
  const formatters = [formatClockOffset, formatClockOffsetWithUnits, describeClockOffset];
  expect(formatters.map((format) => format(offsetMs))).toEqual(expectedTexts);
});
