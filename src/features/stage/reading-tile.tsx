import { memo, type ReactElement } from 'react';

import type { DerivedKey } from '@/domain/parameters';
import { useShowFormula } from '@/features/formulas/use-show-formula';
import { ValueTile } from '@/ui/value-tile';

import { useReading, useStageUid } from './use-stage';

export type TileKey = DerivedKey | 'pcwp';

/** A derived value with its status. A tap shows its formula. */
export const ReadingTile = memo(function ReadingTile({
  readingKey,
}: {
  readingKey: TileKey;
}): ReactElement {
  const reading = useReading(readingKey);
  const stageUid = useStageUid();
  const showFormula = useShowFormula();
  const unitText = reading.sourceNote ? `${reading.unit} · ${reading.sourceNote}` : reading.unit;
  return (
    <ValueTile
      label={reading.label}
      text={reading.text}
      caption={reading.missingCause ?? unitText}
      evaluation={reading}
      onPress={() => showFormula(stageUid, readingKey)}
    />
  );
});
