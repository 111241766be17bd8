import { memo, type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { addStage, canAddStage, STAGE_LIMIT_MESSAGE } from '@/domain/patient';
import { STAGE_TYPE_LABELS } from '@/domain/stage';
import { STAGE_TYPES } from '@/domain/types';
import { useStage, useStageUid } from '@/features/stage/use-stage';
import { findSessionStage, useAppState } from '@/state/hooks';
import { ChoicePill } from '@/ui/choice-pill';
import { IconButton } from '@/ui/icon-button';
import { useSheets } from '@/ui/sheets';

function AddStageButton(): ReactElement {
  const { session, services } = useAppState();
  const sheets = useSheets();
  const hasCapacity = useStage((_stage, patient) => canAddStage(patient));

  async function chooseStageType(): Promise<void> {
    const type = await sheets.showChoices({
      title: 'Add stage',
      message: hasCapacity ? undefined : `${STAGE_LIMIT_MESSAGE} Remove one to add another.`,
      choices: (hasCapacity ? STAGE_TYPES : []).map((value) => ({
        value,
        label: STAGE_TYPE_LABELS[value],
        variant: 'secondary',
      })),
    });
    if (type === null) return;
    const stageUid = services.createUid();
    session.editPatient((patient) => addStage(patient, stageUid, type));
    // An older case gets the stage only after its edit is confirmed.
    if (findSessionStage(session.store.getState(), stageUid)) session.selectStage(stageUid);
  }

  return (
    <IconButton
      icon="plus"
      accessibilityLabel="Add stage"
      variant="outlined"
      onPress={chooseStageType}
    />
  );
}

interface StageTabProps {
  stageUid: string;
  label: string;
  isSelected: boolean;
}

const StageTab = memo(function StageTab({
  stageUid,
  label,
  isSelected,
}: StageTabProps): ReactElement {
  const { session } = useAppState();
  function selectStage(): void {
    Keyboard.dismiss();
    session.selectStage(stageUid);
  }
  return <ChoicePill role="tab" label={label} isSelected={isSelected} onPress={selectStage} />;
});

/** The tabs scroll sideways, and keep the selected one in the middle where they can. */
export const StageTabs = memo(function StageTabs(): ReactElement {
  const selectedUid = useStageUid();
  const stageUids = useStage((_stage, patient) => patient.stages.map(({ uid }) => uid));
  const labels = useStage((_stage, patient) => patient.stages.map(({ label }) => label));
  const scrollRef = useRef<ScrollView>(null);
  const listRef = useRef<View>(null);
  const selectedTabRef = useRef<View>(null);
  const viewportWidthRef = useRef(0);

  const revealSelectedTab = useCallback(() => {
    if (listRef.current === null) return;
    selectedTabRef.current?.measureLayout(listRef.current, (left, _top, width) => {
      const centeredOffset = left + width / 2 - viewportWidthRef.current / 2;
      scrollRef.current?.scrollTo({ x: Math.max(0, centeredOffset) });
    });
  }, []);
  useEffect(revealSelectedTab, [revealSelectedTab, selectedUid]);

  return (
    <View className="flex-row gap-1.5 pb-2.5 pr-screen">
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealSelectedTab}
        onLayout={({ nativeEvent }) => {
          viewportWidthRef.current = nativeEvent.layout.width;
          revealSelectedTab();
        }}
      >
        <View
          ref={listRef}
          role="tablist"
          collapsable={false}
          className="flex-row gap-1.5 pl-screen"
        >
          {stageUids.map((uid, index) => (
            <View
              key={uid}
              ref={uid === selectedUid ? selectedTabRef : undefined}
              collapsable={false}
            >
              <StageTab
                stageUid={uid}
                label={labels[index] ?? ''}
                isSelected={uid === selectedUid}
              />
            </View>
          ))}
        </View>
      </ScrollView>
      <AddStageButton />
    </View>
  );
});
