import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CO_METHOD_LABELS } from '@/domain/cardiac-output';
import { getVo2Source } from '@/domain/fick';
import { FICK_KEYS } from '@/domain/parameters';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { FieldRow } from '@/ui/field-row';
import { SegmentedControl } from '@/ui/segmented-control';

import { BasicDataLink, BirthDateButton } from './patient-data-links';
import { ReadingTile } from './reading-tile';
import { StageField } from './stage-field';
import { StageSection } from './stage-section';
import { formatOutputSummary } from './summaries';
import { useEditStage, useStage } from './use-stage';

const SECTION_KEYS = ['cardiacOutput', ...FICK_KEYS] as const;
const METHOD_OPTIONS = [
  { value: 'thermo', label: CO_METHOD_LABELS.thermo },
  { value: 'fick', label: CO_METHOD_LABELS.fick },
] as const;
const FICK_FIELD_ROWS = [
  ['hb', 'hrFick'],
  ['saO2', 'svO2'],
  ['paO2', 'pvO2'],
] as const;

function OutputTile(): ReactElement {
  return (
    <View className="flex-row">
      <ReadingTile readingKey="cardiacOutput" />
    </View>
  );
}

/** The choice that an Exercise stage without a measured VO₂ offers. */
function RestingEstimateChoice(): ReactElement | null {
  const editStage = useEditStage();
  const vo2Source = useStage(getVo2Source);

  function setAllowed(isRestingVo2Allowed: boolean): void {
    editStage((stage) => ({ ...stage, fick: { ...stage.fick, isRestingVo2Allowed } }));
  }

  if (vo2Source === null) {
    return (
      <Button
        label="Use resting estimate"
        variant="secondary"
        size="medium"
        onPress={() => setAllowed(true)}
      />
    );
  }
  if (vo2Source !== 'restingEstimate') return null;
  return (
    <Banner
      tone="warning"
      message="A resting VO₂ makes exercise CO far too low and PVR too high. These results are not checked against the limits."
      action={{ label: 'Undo', onPress: () => setAllowed(false) }}
    />
  );
}

function FickFields(): ReactElement {
  return (
    <>
      {FICK_FIELD_ROWS.map((rowKeys) => (
        <FieldRow key={rowKeys[0]}>
          {rowKeys.map((key) => (
            <StageField key={key} inputKey={key} hasUnit isCompact />
          ))}
        </FieldRow>
      ))}
      <StageField inputKey="vo2Measured" hasUnit />
      <OutputTile />
      <RestingEstimateChoice />
      <BirthDateButton />
      <BasicDataLink resultKey="cardiacOutput" />
    </>
  );
}

export function CardiacOutputSection(): ReactElement {
  const editStage = useEditStage();
  const { coMethod, type } = useStage((stage) => ({ coMethod: stage.coMethod, type: stage.type }));
  return (
    <StageSection
      title="Cardiac output"
      formatSummary={formatOutputSummary}
      readingKeys={SECTION_KEYS}
    >
      <SegmentedControl
        accessibilityLabel="Cardiac output method"
        options={METHOD_OPTIONS}
        value={coMethod}
        onChange={(method) =>
          editStage((stage) => (stage.coMethod === method ? stage : { ...stage, coMethod: method }))
        }
      />
      {coMethod === 'fick' ? <FickFields /> : <StageField inputKey="coThermo" hasUnit />}
      {coMethod === 'thermo' && type === 'legsUp' && <OutputTile />}
    </StageSection>
  );
}
