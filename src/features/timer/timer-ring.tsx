import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatSeconds } from '@/domain/time';
import { ProgressRing } from '@/ui/progress-ring';
import { Text } from '@/ui/text';
import type { ColorName } from '@/ui/tokens';

const RING_SIZE = 154;
/** "59:59" is the longest time that fits the ring at full size. */
const MAX_FULL_SIZE_LENGTH = 5;

interface TimerRingProps {
  seconds: number;
  caption: string;
  progress: number;
  color: ColorName;
}

export function TimerRing({ seconds, caption, progress, color }: TimerRingProps): ReactElement {
  const timeText = formatSeconds(seconds);
  return (
    <View accessible role="timer" aria-label={`${caption} ${timeText}`}>
      <ProgressRing progress={progress} color={color} size={RING_SIZE}>
        <Text
          variant={timeText.length > MAX_FULL_SIZE_LENGTH ? 'figureDisplay' : 'timer'}
          color={color}
          allowFontScaling={false}
        >
          {timeText}
        </Text>
        <Text variant="label" color="onHeroMuted" allowFontScaling={false} className="uppercase">
          {caption}
        </Text>
      </ProgressRing>
    </View>
  );
}
