import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useState,
} from 'react';
import { View } from 'react-native';

import type { ReadingKey } from '@/domain/parameters';
import { getReading } from '@/domain/readings';
import { formatEvaluation } from '@/domain/threshold-rules';
import type { Patient, Stage } from '@/domain/types';
import { Badge } from '@/ui/badge';
import { CollapsibleCard } from '@/ui/collapsible-card';

import { useStage, useStageUid } from './use-stage';

/** The sections that the user has collapsed. It outlives a switch to another stage. */
export const CollapsedSectionsContext = createContext(new Set<string>());

type FormatSummary = (stage: Stage, patient: Patient) => string;

function SectionSummary({ formatSummary }: { formatSummary: FormatSummary }): string {
  return useStage(formatSummary) || 'No values';
}

function SectionFlags({
  readingKeys,
}: {
  readingKeys: readonly ReadingKey[];
}): ReactElement | null {
  const flagTexts = useStage((stage, patient) =>
    readingKeys
      .map((key) => getReading(patient, stage, key))
      .filter((reading) => reading.status === 'flagged')
      .map((reading) => `${reading.label} ${reading.text} · ${formatEvaluation(reading)}`),
  );
  if (flagTexts.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pb-3">
      {flagTexts.map((flagText) => (
        <Badge key={flagText} label={flagText} tone="flagged" icon="warning" />
      ))}
    </View>
  );
}

interface StageSectionProps extends PropsWithChildren {
  title: string;
  hint?: string;
  /** Formats the one line that the collapsed section shows. */
  formatSummary: FormatSummary;
  /** The values whose flags the collapsed section shows. */
  readingKeys: readonly ReadingKey[];
}

export function StageSection({
  title,
  hint,
  formatSummary,
  readingKeys,
  children,
}: StageSectionProps): ReactElement {
  const collapsedSections = useContext(CollapsedSectionsContext);
  const sectionId = `${useStageUid()}/${title}`;
  const [isExpanded, setIsExpanded] = useState(!collapsedSections.has(sectionId));

  function toggleSection(): void {
    if (isExpanded) collapsedSections.add(sectionId);
    else collapsedSections.delete(sectionId);
    setIsExpanded(!isExpanded);
  }

  return (
    <CollapsibleCard
      title={title}
      hint={hint}
      isExpanded={isExpanded}
      onToggle={toggleSection}
      summary={<SectionSummary formatSummary={formatSummary} />}
      collapsedContent={<SectionFlags readingKeys={readingKeys} />}
    >
      {children}
    </CollapsibleCard>
  );
}
