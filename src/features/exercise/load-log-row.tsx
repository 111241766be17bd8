import type { ReactElement } from 'react';
import { View } from 'react-native';

import { resetExercise } from '@/domain/exercise-timer';
import { getLoadLogRows } from '@/domain/load-log';
import { formatWatts } from '@/domain/stage';
import { formatSeconds } from '@/domain/time';
import { useEditStage, useStage } from '@/features/stage/use-stage';
import { Badge } from '@/ui/badge';
import { useSheets } from '@/ui/sheets';
import { TextLink } from '@/ui/text-link';

/** The load log and the Reset link. It renders nothing before Start. */
export function LoadLogRow(): ReactElement | null {
  const sheets = useSheets();
  const editStage = useEditStage();
  const { timer, loadChanges } = useStage((stage) => ({
    timer: stage.timer,
    loadChanges: stage.loadChanges,
  }));

  async function confirmReset(): Promise<void> {
    const isConfirmed = await sheets.requestConfirmation({
      title: 'Reset the timer?',
      message: 'The times and the load log are cleared. The load and the measurements stay.',
      confirmLabel: 'Reset timer',
      isDestructive: true,
    });
    if (isConfirmed) editStage(resetExercise);
  }

  if (timer.state === 'idle') return null;
  return (
    <View className="-mb-2.5 -mt-2 flex-row gap-2">
      <View className="flex-1 flex-row flex-wrap gap-1.5 py-2.5">
        {getLoadLogRows({ timer, loadChanges }).map(({ offsetSeconds, wattLoad }, index) => (
          <Badge
            key={index}
            tone="hero"
            label={`${formatSeconds(offsetSeconds)} · ${formatWatts(wattLoad)}`}
          />
        ))}
      </View>
      <TextLink label="Reset" color="onHeroMuted" className="items-end" onPress={confirmReset} />
    </View>
  );
}
