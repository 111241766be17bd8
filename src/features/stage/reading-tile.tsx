import { memo, type ReactElement } from 'react';

import type { ExplainedKey } from '@/features/formulas/stage-formulas';
import { useShowFormula } from '@/features/formulas/use-show-formula';
import { ValueTile } from '@/ui/value-tile';

import { useReading, useStageUid } from './use-stage';

/** A derived value with its status. A tap shows its formula. */
export const ReadingTile = memo(function ReadingTile({
  readingKey,
}: {
  readingKey: ExplainedKey;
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
