import { fillExpression, formatExpression } from './formula';
import { REFERENCE_SECTIONS } from './reference-sections';
import { VARIABLES } from './variables';

it('states every formula of the app', () => {
  const equations = REFERENCE_SECTIONS.flatMap(({ formulas }) => formulas)
    .filter(({ expression }) => expression !== null)
    .map(
      ({ result, expression }) =>
        `${VARIABLES[result].symbol} = ${formatExpression(fillExpression(expression))}`,
    );
  expect(equations).toEqual([
    'BSA = √(height × weight / 3600)',
    'BSA = 0.007184 × weight^0.425 × height^0.725',
    'weight = pounds × 0.45359237',
    'height = inches × 2.54',
    'mPAP = (sPAP + 2 × dPAP) / 3',
    'PCWP = (V-high − V-low) / 3 + V-low',
    'TPG = mPAP − PCWP',
    'Gradient = PCWP − RAP',
    'CI = CO / BSA',
    'SV = (1000 × CO) / HR',
    'PVR = TPG / CO',
    'CO = VO₂ / (A–V diff × 10)',
    'CaO₂ = SaO₂ / 100 × Hb × 1.36 + 0.0031 × PaO₂',
    'CvO₂ = SvO₂ / 100 × Hb × 1.36 + 0.0031 × PvO₂',
    'A–V diff = CaO₂ − CvO₂',
    'VO₂ = 157.3 × BSA − 10.5 × ln(age) + k',
    'Slope = (mPAP − Rest mPAP) / (CO − Rest CO)',
    'Slope = (PCWP − Rest PCWP) / (CO − Rest CO)',
  ]);
});
