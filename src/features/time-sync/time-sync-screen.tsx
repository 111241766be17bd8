import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { createOffsetDraft, type OffsetDraft, parseOffsetDraft } from '@/domain/clock-input';
import { describeClockOffset } from '@/domain/clock-offset';
import { getStageTitle } from '@/domain/stage';
import { MINUTE_MS } from '@/domain/time';
import { AppScreen } from '@/features/shell/app-screen';
import { useLeaveGuard } from '@/features/shell/use-leave-guard';
import { useActiveTimerUids, useShowTimer } from '@/features/timer/use-active-timers';
import { findSessionStage, useAppState, usePreferences, useSession } from '@/state/hooks';
import { Banner } from '@/ui/banner';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { ClockCard } from './clock-card';
import { OffsetCard } from './offset-card';
import { ReferenceCard } from './reference-card';
import { setClockOffset } from './set-clock-offset';

/** A larger offset is more often a mistyped hour than clock drift. */
const MAX_PLAUSIBLE_OFFSET_MS = 30 * MINUTE_MS;

function LockBanner({ stageUid }: { stageUid: string }): ReactElement {
  const showTimer = useShowTimer();
  const stage = useSession((state) => findSessionStage(state, stageUid));
  return (
    <Banner
      icon="lock"
      title="Locked while a timer runs"
      message={`A new offset would change the time of ${stage ? getStageTitle(stage) : 'its stage'}.`}
      action={{ label: 'Go to timer', onPress: () => showTimer(stageUid) }}
    />
  );
}

export function TimeSyncScreen(): ReactElement {
  const appState = useAppState();
  const offsetMs = usePreferences(({ settings }) => settings.clockOffsetMs);
  const [activeTimerUid] = useActiveTimerUids();
  const isLocked = activeTimerUid !== undefined;
  const [editedDraft, setEditedDraft] = useState<OffsetDraft | null>(null);
  const draft = editedDraft ?? createOffsetDraft(offsetMs);
  const draftMs = parseOffsetDraft(draft).offsetMs;
  const isPending = editedDraft !== null && draftMs !== offsetMs;

  function applyOffset(nextOffsetMs: number): boolean {
    if (!setClockOffset(appState, nextOffsetMs)) return false;
    setEditedDraft(null);
    Keyboard.dismiss();
    showToast(describeClockOffset(nextOffsetMs));
    return true;
  }

  useLeaveGuard({
    hasUnsavedEdits: isPending,
    saveEdits: async () => draftMs !== null && applyOffset(draftMs),
  });

  return (
    <AppScreen title="Time Sync">
      <ClockCard offsetMs={offsetMs} />
      {isLocked && <LockBanner stageUid={activeTimerUid} />}
      {Math.abs(offsetMs) > MAX_PLAUSIBLE_OFFSET_MS && (
        <Banner
          tone="warning"
          title="This is a large offset"
          message="Compare the synced clock with the lab monitor. Hours run from 0 to 23."
        />
      )}
      <ReferenceCard isLocked={isLocked} onApply={applyOffset} />
      <OffsetCard
        offsetMs={offsetMs}
        draft={draft}
        isPending={isPending}
        isLocked={isLocked}
        onChange={setEditedDraft}
        onApply={applyOffset}
      />
      <Text variant="meta" color="textMuted" className="px-1">
        New stamps and timers use the synced clock. Existing stamps never change.
      </Text>
    </AppScreen>
  );
}
