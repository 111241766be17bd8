import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TextLink } from './text-link';
import { useIsNarrow } from './use-is-narrow';

const TONES = {
  info: { className: 'bg-primaryBackground', color: 'textMuted', accent: 'primary', icon: 'info' },
  warning: {
    className: 'bg-warningBackground',
    color: 'warning',
    accent: 'warning',
    icon: 'warning',
  },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps): ReactElement {
  const { className, color, accent, icon: toneIcon } = TONES[tone];
  const isNarrow = useIsNarrow();
  const actionLink = action && (
    <TextLink {...action} color={accent} className={isNarrow ? '-mb-3 -mt-1.5' : 'items-end'} />
  );
  return (
    <View
      collapsable={false}
      role={tone === 'warning' ? 'alert' : undefined}
      aria-live={tone === 'warning' ? 'polite' : undefined}
      className={`flex-row items-center gap-2.5 rounded-field px-3 ${className}`}
    >
      <View className="flex-1 flex-row gap-2.5 py-3">
        <Icon name={icon ?? toneIcon} color={color} size={18} />
        <View className="flex-1">
          {title !== undefined && (
            <Text variant="metaStrong" color={accent}>
              {title}
            </Text>
          )}
          <Text variant="meta" color={color}>
            {message}
          </Text>
          {isNarrow && actionLink}
        </View>
      </View>
      {!isNarrow && actionLink && <View className="max-w-[40%]">{actionLink}</View>}
    </View>
  );
}
