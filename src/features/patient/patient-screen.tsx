import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeClockOffset } from '@/domain/clock-offset';
import { getDeviceTimeZone } from '@/domain/time';
import { AppScreen } from '@/features/shell/app-screen';
import { useShowCalculator } from '@/features/shell/navigation';
import { useLeaveGuard } from '@/features/shell/use-leave-guard';
import { useSingleFlight } from '@/features/shell/use-single-flight';
import { usePreferences } from '@/state/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { InlineMessage } from '@/ui/inline-message';
import { Text } from '@/ui/text';

import { BodySizeCard } from './body-size-card';
import { IdentityCard } from './identity-card';
import { StampButton } from './stamp-button';
import { type PatientEditor, usePatientEditor } from './use-patient-editor';

function OnTableCard({ editor }: { editor: PatientEditor }): ReactElement {
  const clockOffsetMs = usePreferences(({ settings }) => settings.clockOffsetMs);
  return (
    <Card className="flex-row items-center gap-3 px-card py-3">
      <View className="flex-1">
        <Text variant="heading">Patient on Table</Text>
        <Text variant="meta" color="textMuted">
          {describeClockOffset(clockOffsetMs)}
        </Text>
      </View>
      <StampButton
        name="Patient on Table"
        stamp={editor.form.onTableAt}
        timeZone={editor.patient?.timeZone ?? getDeviceTimeZone()}
        onChange={editor.setOnTableAt}
      />
    </Card>
  );
}

export function PatientScreen(): ReactElement {
  const { mode } = useLocalSearchParams<{ mode?: 'new' }>();
  const editor = usePatientEditor(mode === 'new');
  const showCalculator = useShowCalculator();
  const leaveWithoutQuestion = useLeaveGuard(editor);
  const { runTask } = useSingleFlight();

  async function saveAndOpenCalculator(): Promise<void> {
    if (await runTask(editor.saveEdits)) leaveWithoutQuestion(showCalculator);
  }

  const footer = (
    <View className="gap-2">
      {editor.saveErrorMessage !== null && <InlineMessage message={editor.saveErrorMessage} />}
      <Button label="Save and open Calculator" onPress={saveAndOpenCalculator} />
    </View>
  );
  return (
    <AppScreen title={mode === 'new' ? 'New patient' : 'Patient / Basic Data'} footer={footer}>
      <IdentityCard editor={editor} />
      <BodySizeCard editor={editor} />
      <OnTableCard editor={editor} />
    </AppScreen>
  );
}
