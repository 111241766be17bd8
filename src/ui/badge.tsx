import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { usePalette } from './palette';
import { Text } from './text';
import type { ColorName } from './tokens';

const TONES = {
  neutral: { background: 'surfaceAlt', content: 'text' },
  primary: { background: 'primary', content: 'onPrimary' },
  hero: { background: 'heroControl', content: 'onHero' },
  warning: { background: 'warningBackground', content: 'warning' },
  within: { background: 'statusWithinBackground', content: 'statusWithin' },
  flagged: { background: 'statusFlaggedBackground', content: 'statusFlagged' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const palette = usePalette();
  const { background, content } = TONES[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-chip px-2 py-1"
      style={{ backgroundColor: palette[background] }}
    >
      {icon && <Icon name={icon} color={content} size={13} />}
      <Text variant="label" color={content} className="shrink">
        {label}
      </Text>
    </View>
  );
}
