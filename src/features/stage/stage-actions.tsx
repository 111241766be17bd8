import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { findAdjacentStage, removeStage } from '@/domain/patient';
import { hasStageData, MAX_STAGE_LABEL_LENGTH } from '@/domain/stage';
import { useAppState } from '@/state/hooks';
import { TYPING_SAVE_DELAY_MS } from '@/state/session';
import { Card } from '@/ui/card';
import { useSheets } from '@/ui/sheets';
import { TextField } from '@/ui/text-field';
import { TextLink } from '@/ui/text-link';

import { useEditStage, useStage, useStageUid } from './use-stage';

function StageNameField({
  initialLabel,
  onFinish,
}: {
  initialLabel: string;
  onFinish(): void;
}): ReactElement {
  const editStage = useEditStage();
  const [originalLabel] = useState(initialLabel);
  const [text, setText] = useState(initialLabel);
  const isEmpty = text.trim() === '';

  function handleChangeText(nextText: string): void {
    setText(nextText);
    const label = nextText.trim() || originalLabel;
    editStage((stage) => ({ ...stage, label }), TYPING_SAVE_DELAY_MS);
  }

  return (
    <Card>
      <TextField
        label="Stage name"
        text={text}
        onChangeText={handleChangeText}
        onBlur={() => !isEmpty && onFinish()}
        errorMessage={isEmpty ? 'Enter a name' : null}
        isErrorDeferred
        maxLength={MAX_STAGE_LABEL_LENGTH}
        order={Number.MAX_SAFE_INTEGER}
        autoFocus
      />
    </Card>
  );
}

/** Rename and Remove, at the foot of a stage. */
export function StageActions(): ReactElement {
  const { session } = useAppState();
  const sheets = useSheets();
  const stageUid = useStageUid();
  const [isRenaming, setIsRenaming] = useState(false);
  const { label, hasData, adjacentUid } = useStage((stage, patient) => ({
    label: stage.label,
    hasData: hasStageData(stage),
    adjacentUid: findAdjacentStage(patient, stage)?.uid,
  }));

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await sheets.requestConfirmation({
      title: `Remove ${label}?`,
      message: hasData
        ? 'Its values, stamps and timer are deleted. This cannot be undone.'
        : 'This stage has no values.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed || adjacentUid === undefined) return;
    session.selectStage(adjacentUid);
    session.editPatient((patient) => removeStage(patient, stageUid));
  }

  if (isRenaming)
    return <StageNameField initialLabel={label} onFinish={() => setIsRenaming(false)} />;
  return (
    <View className="-my-1.5 flex-row justify-center gap-8">
      <TextLink label="Rename stage" color="textMuted" onPress={() => setIsRenaming(true)} />
      {adjacentUid !== undefined && (
        <TextLink label="Remove stage" color="textMuted" onPress={confirmRemoval} />
      )}
    </View>
  );
}
