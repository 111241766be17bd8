import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getProcedureDate, isRecentCase } from '@/domain/patient';
import { formatCalendarDate } from '@/domain/time';
import { useStage } from '@/features/stage/use-stage';
import { useServices } from '@/state/hooks';
import { Banner } from '@/ui/banner';

export function OlderCaseNotice(): ReactElement | null {
  const { clock } = useServices();
  const procedureDate = useStage((_stage, patient) =>
    isRecentCase(patient, clock.getEpochMs()) ? null : getProcedureDate(patient),
  );
  if (procedureDate === null) return null;
  return (
    <View className="pb-1 pt-2.5">
      <Banner icon="calendar" message={`Earlier case, from ${formatCalendarDate(procedureDate)}`} />
    </View>
  );
}
