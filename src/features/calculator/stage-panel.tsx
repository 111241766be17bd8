import { memo, type ReactElement, useDeferredValue, useRef } from 'react';

import { ExerciseCard } from '@/features/exercise/exercise-card';
import { LegsUpCard } from '@/features/legs-up/legs-up-card';
import { CardiacOutputSection } from '@/features/stage/cardiac-output-section';
import { DerivedSection } from '@/features/stage/derived-section';
import { PressuresSection } from '@/features/stage/pressures-section';
import { StageActions } from '@/features/stage/stage-actions';
import { type CommitTypedLoad, CommitTypedLoadContext } from '@/features/stage/typed-load';
import { useStage } from '@/features/stage/use-stage';
import { VitalsSection } from '@/features/stage/vitals-section';

/** These start below the fold, so they mount after the first frame of a stage. */
function LowerSections({ hasDerivedValues }: { hasDerivedValues: boolean }): ReactElement {
  return (
    <>
      <CardiacOutputSection />
      {hasDerivedValues && <DerivedSection />}
      <StageActions />
    </>
  );
}

export const StagePanel = memo(function StagePanel(): ReactElement {
  const stageType = useStage((stage) => stage.type);
  const commitTypedLoadRef = useRef<CommitTypedLoad>(null);
  const isFullyMounted = useDeferredValue(true, false);
  return (
    <CommitTypedLoadContext value={commitTypedLoadRef}>
      {stageType === 'exercise' && <ExerciseCard />}
      {stageType === 'legsUp' && <LegsUpCard />}
      <VitalsSection />
      <PressuresSection />
      {isFullyMounted && <LowerSections hasDerivedValues={stageType !== 'legsUp'} />}
    </CommitTypedLoadContext>
  );
});
