import { type ReactElement, useContext, useState } from 'react';
import { View } from 'react-native';

import { getPaConflict, getVWaveConflict } from '@/domain/pressures';
import type { Stage, StampKey, Timestamp } from '@/domain/types';
import { StampButton } from '@/features/patient/stamp-button';
import { FieldRow } from '@/ui/field-row';
import { InlineMessage } from '@/ui/inline-message';
import { SwitchRow } from '@/ui/switch-row';
import { TextLink } from '@/ui/text-link';
import { useIsNarrow } from '@/ui/use-is-narrow';

import { ReadingTile } from './reading-tile';
import { StageField } from './stage-field';
import { StageSection } from './stage-section';
import { formatPressuresSummary } from './summaries';
import { CommitTypedLoadContext } from './typed-load';
import { useEditStage, useStage } from './use-stage';

const SECTION_KEYS = ['rap', 'spap', 'dpap', 'pcwp', 'vHigh', 'vLow'] as const;
const STAMP_NAMES: Record<StampKey, string> = { rap: 'RAP', pas: 'PA', pcwp: 'PCWP' };

function PressureStamp({ stampKey }: { stampKey: StampKey }): ReactElement {
  const editStage = useEditStage();
  const { stamp, timeZone } = useStage((stage, patient) => ({
    stamp: stage.stamps[stampKey],
    timeZone: patient.timeZone,
  }));
  const commitTypedLoadRef = useContext(CommitTypedLoadContext);

  async function setStamp(nextStamp: Timestamp | null): Promise<void> {
    await commitTypedLoadRef.current?.();
    editStage((stage) => ({ ...stage, stamps: { ...stage.stamps, [stampKey]: nextStamp } }));
  }

  return (
    <StampButton
      name={STAMP_NAMES[stampKey]}
      stamp={stamp}
      timeZone={timeZone}
      className="mb-1"
      onChange={setStamp}
    />
  );
}

function ConflictMessage({
  getConflict,
}: {
  getConflict(stage: Stage): string | null;
}): ReactElement | null {
  const message = useStage(getConflict);
  return message === null ? null : <InlineMessage message={message} />;
}

function MeasuredMpap({ hasValue }: { hasValue: boolean }): ReactElement {
  const [isRevealed, setIsRevealed] = useState(hasValue);
  return isRevealed ? (
    <StageField inputKey="mpapMeasured" />
  ) : (
    <TextLink label="Enter measured mPAP" className="-my-2.5" onPress={() => setIsRevealed(true)} />
  );
}

function VWaveFields(): ReactElement {
  // Legs Up has no Derived section to show the result.
  const isResultShown = useStage((stage) => stage.type === 'legsUp');
  const isNarrow = useIsNarrow();
  const resultTile = isResultShown && <ReadingTile readingKey="pcwp" />;
  return (
    <>
      <FieldRow>
        <StageField inputKey="vHigh" isCompact />
        <StageField inputKey="vLow" isCompact />
        {!isNarrow && resultTile}
      </FieldRow>
      <ConflictMessage getConflict={getVWaveConflict} />
      {isNarrow && resultTile && <View className="flex-row">{resultTile}</View>}
    </>
  );
}

export function PressuresSection(): ReactElement {
  const editStage = useEditStage();
  const vWaveNote = useIsNarrow() ? 'V-waves' : 'from V-waves';
  const hasMeasuredMpap = useStage((stage) => stage.mpapMeasured !== null);
  const hasLargeVWaves = useStage((stage) => stage.largeVWaves);
  return (
    <StageSection
      title="Pressures"
      hint="mmHg"
      formatSummary={formatPressuresSummary}
      readingKeys={hasMeasuredMpap ? [...SECTION_KEYS, 'mpap'] : SECTION_KEYS}
    >
      <FieldRow>
        <StageField inputKey="rap" />
        <PressureStamp stampKey="rap" />
      </FieldRow>
      <FieldRow>
        <StageField inputKey="spap" isCompact />
        <StageField inputKey="dpap" isCompact />
        <PressureStamp stampKey="pas" />
      </FieldRow>
      <ConflictMessage getConflict={getPaConflict} />
      <MeasuredMpap hasValue={hasMeasuredMpap} />
      <FieldRow>
        <StageField inputKey="pcwp" disabledCause={hasLargeVWaves ? vWaveNote : undefined} />
        <PressureStamp stampKey="pcwp" />
      </FieldRow>
      <SwitchRow
        label="Large V-Waves"
        isOn={hasLargeVWaves}
        onChange={(largeVWaves) => editStage((stage) => ({ ...stage, largeVWaves }))}
      />
      {hasLargeVWaves && <VWaveFields />}
    </StageSection>
  );
}
