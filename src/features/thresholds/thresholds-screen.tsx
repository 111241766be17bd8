import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ThresholdSet } from '@/domain/types';
import { AppScreen } from '@/features/shell/app-screen';
import { useAppState, usePreferences, useSession } from '@/state/hooks';
import { getActiveThresholdSet } from '@/state/preferences';
import { Banner } from '@/ui/banner';
import { HeaderButton } from '@/ui/header-button';
import { useSheets } from '@/ui/sheets';
import { Text } from '@/ui/text';

import { describeCaseSet, isSetApplied, offerSetToOpenCase } from './apply-set';
import { SetCard } from './set-card';

export function ThresholdsScreen(): ReactElement {
  const appState = useAppState();
  const sheets = useSheets();
  const thresholdSets = usePreferences((state) => state.thresholdSets);
  const activeSet = usePreferences(getActiveThresholdSet);
  const patient = useSession((state) => state.patient);

  function activateSet(thresholdSet: ThresholdSet): void {
    appState.preferences.updateSettings({ activeThresholdSetId: thresholdSet.id });
    void offerSetToOpenCase(appState, sheets, thresholdSet);
  }

  const newSetButton = (
    <HeaderButton label="New set" icon="plus" onPress={() => router.navigate('/threshold-set')} />
  );
  return (
    <AppScreen title="Thresholds" headerAction={newSetButton}>
      {patient?.thresholdSet && !isSetApplied(patient, activeSet) && (
        <Banner
          message={`${patient.id} is judged by ${describeCaseSet(patient.thresholdSet, activeSet)}.`}
          action={{ label: 'Use active set', onPress: () => activateSet(activeSet) }}
        />
      )}
      {thresholdSets.map((thresholdSet) => (
        <SetCard
          key={thresholdSet.id}
          thresholdSet={thresholdSet}
          isActive={thresholdSet.id === activeSet.id}
          onEdit={() =>
            router.navigate({ pathname: '/threshold-set', params: { id: thresholdSet.id } })
          }
          onActivate={() => activateSet(thresholdSet)}
        />
      ))}
      <Text variant="meta" color="textMuted" className="px-1">
        A new patient takes a copy of the active set. Study limits come from the public trial
        registry. Check them against your site’s current protocol.
      </Text>
    </AppScreen>
  );
}
