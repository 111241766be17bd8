import { getDisplayDecimals, getReadingKey, INPUT_PARAMETERS, READING_KEYS } from './parameters';

it.each([
  [['rap', 'spap', 'dpap', 'mpapMeasured', 'pcwp', 'vHigh', 'vLow'], 0, 150, 0],
  [['sbp'], 40, 300, 0],
  [['dbp'], 10, 200, 0],
  [['hr', 'hrFick'], 20, 250, 0],
  [['wattLoad'], 0, 500, 0],
  [['spo2', 'saO2', 'svO2'], 0, 100, 2],
  [['coThermo'], 0.5, 40, 2],
  [['hb'], 3, 25, 2],
  [['paO2'], 20, 700, 2],
  [['pvO2'], 5, 150, 2],
  [['vo2Measured'], 50, 6000, 2],
])('limits %j to %d–%d with %i decimals', (keys, min, max, decimals) => {
  for (const key of keys) expect(INPUT_PARAMETERS[key]).toMatchObject({ min, max, decimals });
});

it.each([
  ['mpapMeasured', 'mpap'],
  ['coThermo', 'cardiacOutput'],
])('judges the field %s by the rules of %s', (key, expected) => {
  expect(getReadingKey(key)).toBe(expected);
  expect(READING_KEYS).not.toContain(key);
});

it.each([
  ['pvr', 1],
  ['tpg', 0],
  ['hb', 0],
])('pads %s to %i decimals', (key, expected) => {
  expect(getDisplayDecimals(key)).toBe(expected);
});
