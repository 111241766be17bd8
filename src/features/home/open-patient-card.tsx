import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { calculateRoundedBsa, formatBsa } from '@/domain/body-size';
import { getAgeYears, SEX_LABELS } from '@/domain/patient';
import { formatShortTime } from '@/domain/time';
import type { Patient } from '@/domain/types';
import { useEarlierCaseDate } from '@/features/patient/use-earlier-case-date';
import { TimerChipRow } from '@/features/timer/timer-chip';
import { useOpenPatient, useSession } from '@/state/hooks';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { HeroCard } from '@/ui/hero-card';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/use-is-narrow';

/** A longer ID is set in a smaller size, so that it fits in a few lines. */
const MAX_DISPLAY_ID_LENGTH = 18;

/** The fields that the card shows. Typing in the Calculator changes none of them. */
type PatientSummary = Omit<Patient, 'stages' | 'updatedAt'>;

function selectSummary({
  stages: _stages,
  updatedAt: _updatedAt,
  ...summary
}: Patient): PatientSummary {
  return summary;
}

function formatPatientSummary(patient: PatientSummary, earlierDateText: string | null): string {
  const ageYears = getAgeYears(patient);
  const parts = [
    earlierDateText,
    patient.sex && SEX_LABELS[patient.sex],
    ageYears !== null && `${ageYears} y`,
    calculateRoundedBsa(patient) && `BSA ${formatBsa(patient, 'squareRoot')} m²`,
    patient.onTableAt && `On table ${formatShortTime(patient.onTableAt, patient.timeZone)}`,
  ];
  return parts.filter(Boolean).join(' · ') || 'No basic data yet';
}

function SaveBadge(): ReactElement {
  const isUnsaved = useSession(({ saveStatus }) => saveStatus === 'failed');
  return isUnsaved ? (
    <Badge label="Unsaved changes" tone="warning" icon="warning" />
  ) : (
    <Badge label="Saved" tone="hero" icon="check" />
  );
}

export function OpenPatientCard({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const isNarrow = useIsNarrow();
  const patient = useOpenPatient((openPatient) => openPatient && selectSummary(openPatient));
  const earlierDateText = useEarlierCaseDate();
  const hasPatient = patient !== null;
  const title = patient?.id ?? 'No patient open';

  return (
    <HeroCard>
      <View>
        <View className="min-h-6 flex-row items-center justify-between">
          <Text variant="label" color="onHeroMuted" className="uppercase">
            {hasPatient ? 'Open patient' : 'Ready for a case'}
          </Text>
          {hasPatient && <SaveBadge />}
        </View>
        <Text variant={title.length > MAX_DISPLAY_ID_LENGTH ? 'title' : 'display'} color="onHero">
          {title}
        </Text>
        <Text variant="meta" color="onHeroMuted">
          {patient
            ? formatPatientSummary(patient, earlierDateText)
            : 'Start a new patient, or load a saved one.'}
        </Text>
        <TimerChipRow className="-mb-2" />
      </View>
      <View className={isNarrow ? 'gap-2.5' : 'flex-row gap-2.5'}>
        <Button
          label="Calculator"
          icon={hasPatient ? 'pulse' : undefined}
          variant={hasPatient ? 'heroPrimary' : 'heroSecondary'}
          className="grow"
          isDisabled={isDisabled}
          onPress={() => router.navigate('/calculator')}
        />
        <Button
          label="New patient"
          icon={hasPatient ? undefined : 'plus'}
          variant={hasPatient ? 'heroSecondary' : 'heroPrimary'}
          className="grow"
          isDisabled={isDisabled}
          onPress={() => router.navigate('/patient?mode=new')}
        />
      </View>
    </HeroCard>
  );
}
