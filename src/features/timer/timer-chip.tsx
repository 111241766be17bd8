import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getExerciseDisplay } from '@/domain/exercise-timer';
import { getLegsUpSeconds } from '@/domain/legs-up-timer';
import { formatWatts, STAGE_TYPE_LABELS } from '@/domain/stage';
import { formatSeconds } from '@/domain/time';
import type { Stage } from '@/domain/types';
import { findSessionStage, useAppState, useSyncedTime } from '@/state/hooks';
import { Icon } from '@/ui/icon';
import { usePalette } from '@/ui/palette';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { useActiveTimerUids, useShowTimer } from './use-active-timers';

const PHASE_STYLES = {
  countdown: { content: 'statusFlagged', background: 'statusFlaggedBackground' },
  total: { content: 'statusWithin', background: 'statusWithinBackground' },
  legsUp: { content: 'primary', background: 'primaryBackground' },
} as const;

interface ChipContent {
  text: string;
  phase: keyof typeof PHASE_STYLES;
}

function getChipContent(stage: Stage, nowMs: number): ChipContent {
  if (stage.type === 'legsUp') {
    const timeText = formatSeconds(getLegsUpSeconds(stage.timer, nowMs));
    return { text: `${STAGE_TYPE_LABELS.legsUp} · ${timeText}`, phase: 'legsUp' };
  }
  const { phase, seconds } = getExerciseDisplay(stage.timer, nowMs);
  const name = stage.wattLoad === null ? STAGE_TYPE_LABELS.exercise : formatWatts(stage.wattLoad);
  const text = `${name} · ${formatSeconds(seconds)}`;
  return { text, phase: phase === 'countdown' ? phase : 'total' };
}

export function TimerChip({ stageUid }: { stageUid: string }): ReactElement | null {
  const { session } = useAppState();
  const palette = usePalette();
  const showTimer = useShowTimer();
  const chipContent = useSyncedTime((nowMs) => {
    const stage = findSessionStage(session.store.getState(), stageUid);
    return stage ? getChipContent(stage, nowMs) : null;
  });
  if (chipContent === null) return null;

  const { content, background } = PHASE_STYLES[chipContent.phase];
  const isCountingDown = chipContent.phase !== 'total';
  return (
    <Touchable
      accessibilityLabel={`Show timer: ${chipContent.text} ${isCountingDown ? 'left' : 'total'}`}
      onPress={() => showTimer(stageUid)}
      className="min-h-target justify-center"
    >
      <View
        className="flex-row items-center gap-1 rounded-chip px-2 py-1"
        style={{ backgroundColor: palette[background] }}
      >
        {isCountingDown && <Icon name="hourglass" color={content} size={13} />}
        <Text variant="figureTiny" color={content} numberOfLines={1}>
          {chipContent.text}
        </Text>
      </View>
    </Touchable>
  );
}

/** One chip per active timer, or nothing. */
export function TimerChipRow({ className = '' }: { className?: string }): ReactElement | null {
  const stageUids = useActiveTimerUids();
  if (stageUids.length === 0) return null;
  return (
    <View className={`flex-row flex-wrap gap-x-2 ${className}`}>
      {stageUids.map((stageUid) => (
        <TimerChip key={stageUid} stageUid={stageUid} />
      ))}
    </View>
  );
}
