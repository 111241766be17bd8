import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { getSetDisplayName } from '@/domain/preinstalled-sets';
import { formatClockTime, SECOND_MS } from '@/domain/time';
import { BackButton } from '@/features/shell/back-button';
import { useStage, useStageUid } from '@/features/stage/use-stage';
import { useShowCaseRules } from '@/features/thresholds/use-show-case-rules';
import { TimerChip } from '@/features/timer/timer-chip';
import { useActiveTimerUids } from '@/features/timer/use-active-timers';
import { usePatientTimeZone, useSyncedTime } from '@/state/hooks';
import { useFieldNavigator } from '@/ui/field-navigator';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';
import { useIsNarrow } from '@/ui/use-is-narrow';

import { StageTabs } from './stage-tabs';

function SyncedClock(): ReactElement {
  const timeZone = usePatientTimeZone();
  const epochSeconds = useSyncedTime((nowMs) => Math.floor(nowMs / SECOND_MS));
  return <Text variant="figureSmall">{formatClockTime(epochSeconds * SECOND_MS, timeZone)}</Text>;
}

/** The chip of an active timer whose card is scrolled away, behind the keyboard or on another tab. */
function HiddenTimerChip({
  isScrolledPastTimer,
}: {
  isScrolledPastTimer: boolean;
}): ReactElement | null {
  const selectedUid = useStageUid();
  const isTyping = useStore(useFieldNavigator().store, ({ focusedField }) => focusedField !== null);
  const hiddenUid = useActiveTimerUids().find(
    (stageUid) => stageUid !== selectedUid || isScrolledPastTimer || isTyping,
  );
  return hiddenUid === undefined ? null : <TimerChip stageUid={hiddenUid} />;
}

function StudyParameters(): ReactElement | null {
  const showCaseRules = useShowCaseRules();
  const thresholdSet = useStage((_stage, patient) => patient.thresholdSet);
  if (thresholdSet === null) return null;
  const setName = getSetDisplayName(thresholdSet);
  return (
    <Touchable
      accessibilityLabel={`Rules of ${setName}`}
      accessibilityHint={thresholdSet.studyParams}
      onPress={showCaseRules}
      className="min-h-target flex-1 justify-center"
    >
      <Text variant="meta" color="textMuted" numberOfLines={2}>
        <Text variant="metaStrong" color="primary">
          {setName}
        </Text>
        {thresholdSet.studyParams && ` · ${thresholdSet.studyParams}`}
      </Text>
    </Touchable>
  );
}

export function CalculatorHeader({
  isScrolledPastTimer,
}: {
  isScrolledPastTimer: boolean;
}): ReactElement {
  const patientId = useStage((_stage, patient) => patient.id);
  const isNarrow = useIsNarrow();
  const timerChip = <HiddenTimerChip isScrolledPastTimer={isScrolledPastTimer} />;
  return (
    <>
      <View className="flex-row items-center gap-2 pl-1.5 pr-screen">
        <BackButton />
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          ellipsizeMode="middle"
          className="-ml-2 flex-1"
        >
          {patientId}
        </Text>
        {!isNarrow && timerChip}
        <SyncedClock />
      </View>
      <View
        className={`-mt-2.5 mb-0.5 flex-row items-center gap-2 pr-screen ${isNarrow ? 'ml-screen' : 'ml-[50px]'}`}
      >
        <StudyParameters />
        {isNarrow && timerChip}
      </View>
      <StageTabs />
    </>
  );
}
