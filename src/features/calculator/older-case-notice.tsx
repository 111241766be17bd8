import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getProcedureDate, isRecentCase } from '@/domain/patient';
import { formatCalendarDate } from '@/domain/time';
import { getOpenPatient, useAppState, useSyncedTime } from '@/state/hooks';
import { Banner } from '@/ui/banner';

/** It follows the clock, so that it also appears on a case that was left open overnight. */
export function OlderCaseNotice(): ReactElement | null {
  const appState = useAppState();
  const olderPatient = useSyncedTime(() => {
    const patient = getOpenPatient(appState);
    return patient && !isRecentCase(patient, appState.services.clock.getEpochMs()) ? patient : null;
  });
  if (olderPatient === null) return null;
  const dateText = formatCalendarDate(getProcedureDate(olderPatient));
  return (
    <View className="pb-1 pt-2.5">
      <Banner icon="calendar" message={`Earlier case, from ${dateText}`} />
    </View>
  );
}
