import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PATIENT_INPUT_NAMES } from '@/domain/fick';
import type { DerivedKey } from '@/domain/parameters';
import { getStageResults } from '@/domain/readings';
import { usePickBirthDate } from '@/features/patient/use-pick-birth-date';
import { useAppState } from '@/state/hooks';
import { Button } from '@/ui/button';
import { TextLink } from '@/ui/text-link';

import { useStage } from './use-stage';

const { dob: BIRTH_DATE_NAME, ...FORM_INPUT_NAMES } = PATIENT_INPUT_NAMES;

function useMissingInputs(resultKey: DerivedKey): string[] {
  return useStage((stage, patient) => getStageResults(patient, stage)[resultKey].missingInputs);
}

/** Opens the date picker directly, if the Fick output lacks the date of birth. */
export function BirthDateButton(): ReactElement | null {
  const { session } = useAppState();
  const pickBirthDate = usePickBirthDate();
  const isMissing = useMissingInputs('cardiacOutput').includes(BIRTH_DATE_NAME);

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
  const missingInputs = useMissingInputs(resultKey);
  const missingNames = Object.values(FORM_INPUT_NAMES).filter((name) =>
    missingInputs.includes(name),
  );
  if (missingNames.length === 0) return null;
  return (
    <TextLink
      label={`Enter ${missingNames.join(', ')}`}
      className="-my-1.5"
      onPress={() => router.push('/patient')}
    />
  );
}
