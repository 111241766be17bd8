import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PATIENT_INPUT_NAMES, usesVo2Estimate } from '@/domain/fick';
import type { DerivedKey } from '@/domain/parameters';
import { getAgeYears } from '@/domain/patient';
import { getStageResults } from '@/domain/readings';
import { usePickBirthDate } from '@/features/patient/use-pick-birth-date';
import { useAppState } from '@/state/hooks';
import { Button } from '@/ui/button';
import { TextLink } from '@/ui/text-link';

import { useStage } from './use-stage';

const { sex, weight, height } = PATIENT_INPUT_NAMES;
const FORM_INPUT_NAMES = [sex, weight, height];

/** Opens the date picker directly, if the Fick output lacks the patient's age. */
export function BirthDateButton(): ReactElement | null {
  const { session } = useAppState();
  const pickBirthDate = usePickBirthDate();
  const isMissing = useStage(
    (stage, patient) => getAgeYears(patient) === null && usesVo2Estimate(stage),
  );

  async function setBirthDate(): Promise<void> {
    const dob = await pickBirthDate(null);
    if (dob !== null) session.editPatient((patient) => ({ ...patient, dob }));
  }

  if (!isMissing) return null;
  return (
    <Button
      label="Set date of birth"
      icon="calendar"
      variant="secondary"
      size="medium"
      onPress={setBirthDate}
    />
  );
}

/** Opens Patient / Basic Data above the Calculator, if the result lacks one of its fields. */
export function BasicDataLink({ resultKey }: { resultKey: DerivedKey }): ReactElement | null {
  const missingInputs = useStage(
    (stage, patient) => getStageResults(patient, stage)[resultKey].missingInputs,
  );
  const missingNames = FORM_INPUT_NAMES.filter((name) => missingInputs.includes(name));
  if (missingNames.length === 0) return null;
  return (
    <TextLink
      label={`Enter ${missingNames.join(', ')}`}
      className="-my-1.5"
      onPress={() => router.navigate('/patient')}
    />
  );
}
