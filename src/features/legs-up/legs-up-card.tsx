import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  getLegsUpPhase,
  getLegsUpSeconds,
  LEGS_UP_COUNTDOWN_MS,
  type LegsUpPhase,
  pauseLegsUp,
  resumeLegsUp,
} from '@/domain/legs-up-timer';
import { SECOND_MS } from '@/domain/time';
import { applyToTimer, IDLE_TIMER, startTimer } from '@/domain/timer';
import { useStageTime } from '@/features/stage/use-stage';
import { FinishedLabel } from '@/features/timer/finished-label';
import { TimerRing } from '@/features/timer/timer-ring';
import { useTimerActions } from '@/features/timer/use-timer-actions';
import { Button } from '@/ui/button';
import { HeroCard } from '@/ui/hero-card';
import { useIsNarrow } from '@/ui/use-is-narrow';

const COUNTDOWN_SECONDS = LEGS_UP_COUNTDOWN_MS / SECOND_MS;

const CAPTIONS: Record<LegsUpPhase, string> = {
  idle: 'Ready',
  running: 'Remaining',
  paused: 'Paused',
  finished: 'Remaining',
};

const MAIN_ACTIONS = {
  idle: { label: 'Start', icon: 'play', transition: startTimer },
  running: { label: 'Pause', icon: 'pause', transition: pauseLegsUp },
  paused: { label: 'Resume', icon: 'play', transition: resumeLegsUp },
} as const;

function LegsUpRing({ phase }: { phase: LegsUpPhase }): ReactElement {
  const seconds = useStageTime(({ timer }, nowMs) => getLegsUpSeconds(timer, nowMs));
  return (
    <TimerRing
      seconds={seconds}
      caption={CAPTIONS[phase]}
      progress={seconds / COUNTDOWN_SECONDS}
      color={phase === 'paused' ? 'onHeroMuted' : 'onHero'}
    />
  );
}

export function LegsUpCard(): ReactElement {
  const { runTransition, runMainTransition } = useTimerActions();
  const isNarrow = useIsNarrow();
  const phase = useStageTime(({ timer }, nowMs) => getLegsUpPhase(timer, nowMs));
  const mainAction = phase === 'finished' ? null : MAIN_ACTIONS[phase];
  const sizeProps = isNarrow ? ({ size: 'small', className: 'h-button' } as const) : {};
  return (
    <HeroCard>
      <View className={`flex-row items-center ${isNarrow ? 'gap-2' : 'gap-card'}`}>
        <LegsUpRing phase={phase} />
        <View className="flex-1 gap-2.5">
          {mainAction ? (
            <Button
              label={mainAction.label}
              icon={isNarrow ? undefined : mainAction.icon}
              variant="heroPrimary"
              {...sizeProps}
              onPress={() => runMainTransition(applyToTimer(mainAction.transition))}
            />
          ) : (
            <FinishedLabel label="Finished" />
          )}
          <Button
            label="Reset"
            variant="heroSecondary"
            {...sizeProps}
            isDisabled={phase === 'idle'}
            onPress={() => runTransition(applyToTimer(() => IDLE_TIMER))}
          />
        </View>
      </View>
    </HeroCard>
  );
}
