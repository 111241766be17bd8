import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { restartCountdown, resumeExercise, startExercise } from '@/domain/exercise-timer';
import { SECOND_MS } from '@/domain/time';
import { applyToTimer, stopTimer } from '@/domain/timer';
import { useStage } from '@/features/stage/use-stage';
import { FinishedLabel } from '@/features/timer/finished-label';
import { useTimerActions } from '@/features/timer/use-timer-actions';
import { Button } from '@/ui/button';
import { useIsNarrow } from '@/ui/use-is-narrow';

const UNDO_WINDOW_MS = 8 * SECOND_MS;

const MAIN_ACTIONS = {
  start: { label: 'Start', icon: 'play', transition: startExercise },
  up: { label: 'Up', icon: 'arrowUp', transition: applyToTimer(restartCountdown) },
  undo: { label: 'Undo', icon: 'undo', transition: resumeExercise },
} as const;

/**
 * Start, Up and Undo share the left position and Stop has the right one, so that the second tap of
 * a double tap never stops the timer or undoes a stop.
 */
export function ExerciseControls({ commitLoad }: { commitLoad(): void }): ReactElement {
  const { runTransition, runMainTransition } = useTimerActions();
  const isNarrow = useIsNarrow();
  const timerState = useStage((stage) => stage.timer.state);
  const [isUndoOffered, setIsUndoOffered] = useState(false);
  const isStopped = timerState === 'stopped';
  const activeAction = timerState === 'idle' ? MAIN_ACTIONS.start : MAIN_ACTIONS.up;
  const mainAction = isStopped ? MAIN_ACTIONS.undo : activeAction;

  useEffect(() => {
    if (!isUndoOffered || !isStopped) return;
    const timeoutId = setTimeout(() => setIsUndoOffered(false), UNDO_WINDOW_MS);
    return () => clearTimeout(timeoutId);
  }, [isUndoOffered, isStopped]);

  function finishTyping(): void {
    commitLoad();
    Keyboard.dismiss();
  }

  return (
    <View className="flex-row gap-section">
      {(!isStopped || isUndoOffered) && (
        <Button
          label={mainAction.label}
          icon={mainAction.icon}
          variant="heroPrimary"
          className="flex-[3]"
          onPress={() => {
            finishTyping();
            runMainTransition(mainAction.transition);
          }}
        />
      )}
      <View className="flex-[2]">
        {isStopped ? (
          <FinishedLabel label={isUndoOffered ? 'Stopped' : 'Exercise finished'} />
        ) : (
          <Button
            label="Stop"
            icon={isNarrow ? undefined : 'stop'}
            variant="heroSecondary"
            isDisabled={timerState === 'idle'}
            onPress={() => {
              finishTyping();
              runTransition(applyToTimer(stopTimer));
              setIsUndoOffered(true);
            }}
          />
        )}
      </View>
    </View>
  );
}
