import { calculateFickOutput } from './fick';
import { requireStageInput } from './pressures';
import type { Result } from './result';
import type { CoMethod, Patient, Stage } from './types';

export const CO_METHOD_LABELS: Record<CoMethod, string> = {
  thermo: 'Thermodilution',
  fick: 'Fick',
};

/** The BSA formula and the heart rate that go with each method. */
export const CO_METHOD_SOURCES = {
  thermo: { bsaFormula: 'squareRoot', heartRateKey: 'hr' },
  fick: { bsaFormula: 'powerLaw', heartRateKey: 'hrFick' },
} as const;

/** Returns the unrounded output in L/min, by the method that `stage` selects. */
export function calculateCardiacOutput(patient: Patient, stage: Stage): Result {
  return stage.coMethod === 'fick'
    ? calculateFickOutput(patient, stage)
    : requireStageInput(stage, 'coThermo');
}
