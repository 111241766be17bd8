import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getReading } from '@/domain/readings';
import { formatEvaluation } from '@/domain/threshold-rules';
import { useStage } from '@/features/stage/use-stage';
import { Badge } from '@/ui/badge';
import { Divider } from '@/ui/divider';
import { HeroCard } from '@/ui/hero-card';

import { ExerciseClock } from './exercise-clock';
import { ExerciseControls } from './exercise-controls';
import { LoadLogRow } from './load-log-row';
import { useLoadEditor } from './use-load-editor';
import { WattLoadRow } from './watt-load-row';

/** The status of the load, for a set that has a rule on it. */
function LoadStatus(): ReactElement | null {
  const { isFlagged, statusText } = useStage((stage, patient) => {
    const reading = getReading(patient, stage, 'wattLoad');
    return { isFlagged: reading.status === 'flagged', statusText: formatEvaluation(reading) };
  });
  if (statusText === null) return null;
  return (
    <View className="flex-row">
      <Badge
        label={statusText}
        tone={isFlagged ? 'flagged' : 'within'}
        icon={isFlagged ? 'warning' : 'check'}
      />
    </View>
  );
}

export function ExerciseCard(): ReactElement {
  const loadEditor = useLoadEditor();
  return (
    <HeroCard>
      <WattLoadRow editor={loadEditor} />
      <LoadStatus />
      <Divider isOnHero />
      <ExerciseClock />
      <ExerciseControls commitLoad={loadEditor.commitText} />
      <LoadLogRow />
    </HeroCard>
  );
}
