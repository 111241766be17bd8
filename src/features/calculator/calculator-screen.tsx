import { type ReactElement, useState } from 'react';

import { findStage } from '@/domain/patient';
import { AppScreen } from '@/features/shell/app-screen';
import { NoPatientState } from '@/features/shell/no-patient-state';
import { SaveNotices } from '@/features/shell/save-notices';
import { CollapsedSectionsContext } from '@/features/stage/stage-section';
import { StageUidContext } from '@/features/stage/use-stage';
import { useSession } from '@/state/hooks';
import { Screen } from '@/ui/screen';

import { CalculatorHeader } from './calculator-header';
import { OlderCaseNotice } from './older-case-notice';
import { KeyboardResults, ResultBar } from './result-bar';
import { StagePanel } from './stage-panel';

/** The scroll offsets at which the digits of a timer card reach the header. */
const LEGS_UP_TIMER_OFFSET = 80;
const EXERCISE_TIMER_OFFSET = 165;

export function CalculatorScreen(): ReactElement {
  const [collapsedSections] = useState(() => new Set<string>());
  const [isScrolledPastTimer, setIsScrolledPastTimer] = useState(false);
  const { stageUid, stageType, selectionCount } = useSession((state) => {
    const { patient, selectedStageUid } = state;
    const stage = patient && (findStage(patient, selectedStageUid ?? '') ?? patient.stages[0]);
    return { stageUid: stage?.uid, stageType: stage?.type, selectionCount: state.selectionCount };
  });

  if (stageUid === undefined) {
    return (
      <AppScreen title="Calculator">
        <NoPatientState />
      </AppScreen>
    );
  }

  const timerOffset = stageType === 'legsUp' ? LEGS_UP_TIMER_OFFSET : EXERCISE_TIMER_OFFSET;
  return (
    <StageUidContext value={stageUid}>
      <CollapsedSectionsContext value={collapsedSections}>
        <Screen
          header={<CalculatorHeader isScrolledPastTimer={isScrolledPastTimer} />}
          notices={
            <>
              <SaveNotices />
              <OlderCaseNotice />
            </>
          }
          footer={<ResultBar />}
          keyboardAccessory={<KeyboardResults />}
          scrollResetKey={`${stageUid}/${selectionCount}`}
          onScrollOffset={(offset) => setIsScrolledPastTimer(offset > timerOffset)}
        >
          <StagePanel key={stageUid} />
        </Screen>
      </CollapsedSectionsContext>
    </StageUidContext>
  );
}
