import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from './palette';
import type { ColorName } from './tokens';

const STROKE_WIDTH = 10;

interface ProgressRingProps extends PropsWithChildren {
  /** The filled fraction, from 0 to 1. */
  progress: number;
  color: ColorName;
  size: number;
}

/** A ring for a hero card, filled clockwise from the top, with `children` in its centre. */
export function ProgressRing({ progress, color, size, children }: ProgressRingProps): ReactElement {
  const palette = usePalette();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={palette.heroControl} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={palette[color]}
            strokeLinecap="round"
            strokeDasharray={`${circumference * progress} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}
