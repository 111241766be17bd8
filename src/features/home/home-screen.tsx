import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeClockOffset } from '@/domain/clock-offset';
import { getSetDisplayName } from '@/domain/preinstalled-sets';
import { DISCLAIMER } from '@/domain/statements';
import { SaveNotices } from '@/features/shell/save-notices';
import { useAppState, usePreferences } from '@/state/hooks';
import { getActiveThresholdSet } from '@/state/preferences';
import { Banner } from '@/ui/banner';
import { BrandMark } from '@/ui/brand-mark';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { OpenPatientCard } from './open-patient-card';
import { useSavedFileCount } from './use-saved-file-count';

function formatSavedCount(fileCount: number | null): string {
  if (fileCount === null) return 'Open, share or import a case';
  return fileCount === 0 ? 'None saved yet' : `${fileCount} saved on this device`;
}

export function HomeScreen(): ReactElement {
  const { preferences } = useAppState();
  const { disclaimerAccepted, clockOffsetMs } = usePreferences(({ settings }) => settings);
  const activeSet = usePreferences(getActiveThresholdSet);
  const fileCount = useSavedFileCount();
  const createRowProps = (route: string): { isDisabled: boolean; onPress(): void } => ({
    isDisabled: !disclaimerAccepted,
    onPress: () => router.navigate(route),
  });

  return (
    <Screen notices={<SaveNotices />}>
      <View className="flex-row items-center gap-2.5">
        <BrandMark />
        <View className="flex-1">
          <Text role="heading" variant="headline">
            Wedgeline
          </Text>
          <Text variant="meta" color="textMuted">
            Right heart cath calculator
          </Text>
        </View>
      </View>
      {!disclaimerAccepted && (
        <Card title="Before you start" isSelected>
          <Text color="textMuted">{DISCLAIMER} All data stays on this phone.</Text>
          <Button
            label="I understand"
            onPress={() => preferences.updateSettings({ disclaimerAccepted: true })}
          />
        </Card>
      )}
      <OpenPatientCard isDisabled={!disclaimerAccepted} />
      <Card className="px-card">
        <ListRow
          icon="person"
          title="Patient / Basic Data"
          subtitle="ID, weight, height, on-table time"
          {...createRowProps('/patient')}
        />
        <Divider />
        <ListRow
          icon="folder"
          title="Load Patient"
          subtitle={formatSavedCount(fileCount)}
          {...createRowProps('/load-patient')}
        />
      </Card>
      <Card className="px-card">
        <ListRow
          icon="sliders"
          title="Thresholds"
          subtitle={`${getSetDisplayName(activeSet)} is active`}
          {...createRowProps('/thresholds')}
        />
        <Divider />
        <ListRow
          icon="clock"
          title="Time Sync"
          subtitle={describeClockOffset(clockOffsetMs)}
          {...createRowProps('/time-sync')}
        />
        <Divider />
        <ListRow
          icon="sigma"
          title="Formula Reference"
          subtitle="Every formula with its source"
          {...createRowProps('/formulas')}
        />
      </Card>
      {disclaimerAccepted && <Banner message={DISCLAIMER} />}
    </Screen>
  );
}
