import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  EXERCISE_COUNTDOWN_MS,
  type ExercisePhase,
  getExerciseDisplay,
} from '@/domain/exercise-timer';
import { getSecondsAtLoad } from '@/domain/load-log';
import { formatClockTime, formatSeconds, SECOND_MS } from '@/domain/time';
import type { Timestamp } from '@/domain/types';
import { useStage, useStageTime } from '@/features/stage/use-stage';
import { TimerRing } from '@/features/timer/timer-ring';
import { usePatientTimeZone } from '@/state/hooks';
import { Text } from '@/ui/text';
import type { ColorName } from '@/ui/tokens';
import { useIsNarrow } from '@/ui/use-is-narrow';

const COUNTDOWN_SECONDS = EXERCISE_COUNTDOWN_MS / SECOND_MS;

const RING_STYLES: Record<ExercisePhase, { caption: string; color: ColorName }> = {
  idle: { caption: 'Ready', color: 'onHero' },
  countdown: { caption: 'Countdown', color: 'timerRed' },
  total: { caption: 'Total', color: 'timerGreen' },
  stopped: { caption: 'Duration', color: 'onHero' },
};

function TimeFigure({ label, text }: { label: string; text: string }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View accessible role="group" aria-label={`${label} ${text}`}>
      <Text variant="label" color="onHeroMuted" className="uppercase">
        {label}
      </Text>
      <Text variant={isNarrow ? 'figureTiny' : 'figure'} color="onHero">
        {text}
      </Text>
    </View>
  );
}

function ClockFigure({
  label,
  stamp,
}: {
  label: string;
  stamp: Timestamp | null;
}): ReactElement | null {
  const timeZone = usePatientTimeZone();
  return stamp === null ? null : (
    <TimeFigure label={label} text={formatClockTime(stamp, timeZone)} />
  );
}

function ExerciseRing(): ReactElement {
  const { phase, seconds } = useStageTime(({ timer }, nowMs) => {
    const display = getExerciseDisplay(timer, nowMs);
    return { phase: display.phase, seconds: display.seconds };
  });
  const progress = { idle: 0, countdown: seconds / COUNTDOWN_SECONDS, total: 1, stopped: 1 }[phase];
  return <TimerRing seconds={seconds} progress={progress} {...RING_STYLES[phase]} />;
}

function RunningFigures(): ReactElement {
  const { phase, totalSeconds, secondsAtLoad } = useStageTime((stage, nowMs) => ({
    ...getExerciseDisplay(stage.timer, nowMs),
    secondsAtLoad: getSecondsAtLoad(stage, nowMs),
  }));
  return (
    <>
      {phase === 'countdown' && <TimeFigure label="Total" text={formatSeconds(totalSeconds)} />}
      <TimeFigure label="At this load" text={formatSeconds(secondsAtLoad)} />
    </>
  );
}

/** The ring and the times beside it. Only `ExerciseRing` and `RunningFigures` render on a tick. */
export function ExerciseClock(): ReactElement {
  const isNarrow = useIsNarrow();
  const timer = useStage((stage) => stage.timer);
  return (
    <View className={`flex-row items-center ${isNarrow ? 'gap-3' : 'gap-5'}`}>
      <ExerciseRing />
      <View className="flex-1 gap-2">
        {timer.state === 'idle' && (
          <Text variant="meta" color="onHeroMuted">
            {COUNTDOWN_SECONDS} seconds per load. Tap Up at each step to count down again.
          </Text>
        )}
        {timer.state === 'running' && <RunningFigures />}
        <ClockFigure label="Started" stamp={timer.startedAt} />
        <ClockFigure label="Stopped" stamp={timer.stoppedAt} />
      </View>
    </View>
  );
}
