import { buildPatient, buildStage } from '@test/support/builders';

import { calculateCardiacOutput } from './cardiac-output';
import { formatMissingCause } from './result';

const FICK_INPUTS = { hb: 14, saO2: 98, svO2: 68, vo2Measured: 285.6 };

it.each([
  ['thermo', 4.05],
  ['fick', 5],
])('uses only the inputs of the %s method', (coMethod, expected) => {
  const stage = buildStage('rest', { coThermo: 4.05, ...FICK_INPUTS }, { coMethod });
  expect(calculateCardiacOutput(buildPatient(), stage).value).toBeCloseTo(expected, 10);
});

it.each([
  ['thermo', FICK_INPUTS, 'Needs CO'],
  ['fick', { coThermo: 4 }, 'Needs Hb, SaO₂, SvO₂'],
])('does not fall back from %s to the other method', (coMethod, inputs, expected) => {
  const stage = buildStage('rest', inputs, { coMethod });
  expect(formatMissingCause(calculateCardiacOutput(buildPatient(), stage))).toBe(expected);
});
