import { createOffsetDraft, parseOffsetDraft, parseReferenceTime } from './clock-input';

it.each([
  ['0', '0', '0', 0],
  ['23', '59', '59', 86_399_000],
  ['09', '05', ' 7', 32_707_000],
  ['24', '00', '00', null],
  ['09', '60', '00', null],
  ['09', '05', '', null],
  ['9.5', '00', '00', null],
])('parses the reference time %s:%s:%s as %s', (hour, minute, second, expectedMs) => {
  expect(parseReferenceTime({ hour, minute, second })).toBe(expectedMs);
});

it.each([
  ['+', '2', '', 120_000],
  ['−', '', '30', -30_000],
  ['−', '1', '30', -90_000],
  ['−', '0', '0', 0],
  ['−', '720', '0', -43_200_000],
  ['+', '2x', '30', null],
  ['+', '-2', '0', null],
  ['+', '2', '60', null],
])('parses the offset %s %j min %j s as %s', (sign, minutes, seconds, offsetMs) => {
  expect(parseOffsetDraft({ sign, minutes, seconds })).toEqual({ offsetMs, isOverLimit: false });
});

it('refuses a total above 12 hours', () => {
  expect(parseOffsetDraft({ sign: '+', minutes: '720', seconds: '1' })).toEqual({
    offsetMs: null,
    isOverLimit: true,
  });
});

it('keeps the sign of an offset below one minute', () => {
  expect(createOffsetDraft(-5000)).toEqual({ sign: '−', minutes: '0', seconds: '05' });
});
