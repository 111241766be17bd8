import type { ReactElement } from 'react';

import { VITAL_KEYS } from '@/domain/parameters';
import { FieldRow } from '@/ui/field-row';
import { useIsNarrow } from '@/ui/use-is-narrow';

import { StageField } from './stage-field';
import { StageSection } from './stage-section';
import { formatVitalsSummary } from './summaries';

export function VitalsSection(): ReactElement {
  const rows = useIsNarrow() ? [VITAL_KEYS.slice(0, 2), VITAL_KEYS.slice(2)] : [VITAL_KEYS];
  return (
    <StageSection title="Vitals" formatSummary={formatVitalsSummary} readingKeys={VITAL_KEYS}>
      {rows.map((rowKeys) => (
        <FieldRow key={rowKeys[0]}>
          {rowKeys.map((key) => (
            <StageField key={key} inputKey={key} hasUnit={key === 'spo2'} isCompact />
          ))}
        </FieldRow>
      ))}
    </StageSection>
  );
}
