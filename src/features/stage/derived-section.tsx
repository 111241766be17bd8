import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SLOPE_KEYS } from '@/domain/parameters';
import type { ExplainedKey } from '@/features/formulas/stage-formulas';
import { useIsNarrow } from '@/ui/use-is-narrow';

import { BasicDataLink } from './patient-data-links';
import { ReadingTile } from './reading-tile';
import { StageSection } from './stage-section';
import { formatDerivedSummary } from './summaries';
import { useStage } from './use-stage';

const WIDE_ROWS: (readonly ExplainedKey[])[] = [
  ['mpap', 'tpg', 'strokeVolume'],
  ['pcwp', 'pcwpRapGradient'],
  ['cardiacOutput', 'cardiacIndex', 'pvr'],
];

const NARROW_ROWS: (readonly ExplainedKey[])[] = [
  ['mpap', 'tpg'],
  ['pcwp', 'pcwpRapGradient'],
  ['cardiacOutput', 'cardiacIndex'],
  ['strokeVolume', 'pvr'],
];

export function DerivedSection(): ReactElement {
  const hasSlopes = useStage((stage) => stage.type === 'exercise');
  const isNarrow = useIsNarrow();
  const baseRows = isNarrow ? NARROW_ROWS : WIDE_ROWS;
  const rows = hasSlopes ? [...baseRows, SLOPE_KEYS] : baseRows;
  return (
    <StageSection
      title="Derived"
      hint={isNarrow ? 'Tap a value' : 'Tap a value for its formula'}
      formatSummary={formatDerivedSummary}
      readingKeys={rows.flat()}
    >
      <View className="gap-2">
        {rows.map((rowKeys) => (
          <View key={rowKeys[0]} className="flex-row gap-2">
            {rowKeys.map((key) => (
              <ReadingTile key={key} readingKey={key} />
            ))}
          </View>
        ))}
      </View>
      <BasicDataLink resultKey="cardiacIndex" />
    </StageSection>
  );
}
