import { memo, type ReactElement } from 'react';

import { ExerciseCard } from '@/features/exercise/exercise-card';
import { LegsUpCard } from '@/features/legs-up/legs-up-card';
import { CardiacOutputSection } from '@/features/stage/cardiac-output-section';
import { DerivedSection } from '@/features/stage/derived-section';
import { PressuresSection } from '@/features/stage/pressures-section';
import { StageActions } from '@/features/stage/stage-actions';
import { useStage } from '@/features/stage/use-stage';
import { VitalsSection } from '@/features/stage/vitals-section';

export const StagePanel = memo(function StagePanel(): ReactElement {
  const stageType = useStage((stage) => stage.type);
  return (
    <>
      {stageType === 'exercise' && <ExerciseCard />}
      {stageType === 'legsUp' && <LegsUpCard />}
      <VitalsSection />
      <PressuresSection />
      <CardiacOutputSection />
      {stageType !== 'legsUp' && <DerivedSection />}
      <StageActions />
    </>
  );
});
