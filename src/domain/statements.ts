/** Statements that the screens and the report share. */

export const DISCLAIMER =
  'Wedgeline is a calculation aid for qualified healthcare professionals, not for standalone clinical decisions.';

export const ROUNDING_RULE =
  'Results are calculated from unrounded values and rounded once: pressures to whole numbers, other results to one decimal. BSA is rounded to one decimal before it is used for CI.';

export const PRIVACY_STATEMENT =
  'Wedgeline works offline and collects no data. Patient records stay on this phone unless you share or print them.';

export const BACKUP_STATEMENT =
  'Records are not included in phone backups. They are lost if the app is deleted or the phone is lost, unless you have shared them as JSON files from Load Patient.';
