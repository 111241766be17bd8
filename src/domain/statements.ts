/** Statements that the screens and the report share. */

export const DISCLAIMER =
  'Wedgeline is a calculation aid for qualified healthcare professionals, not for standalone clinical decisions.';

export const ROUNDING_RULE =
  'Results are calculated from unrounded values and rounded once: pressures to whole numbers, other results to one decimal. BSA is rounded to one decimal before it is used for CI.';
