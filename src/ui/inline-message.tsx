import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import type { ColorName } from './tokens';

export interface InlineMessageProps {
  message: string;
  color?: ColorName;
  icon?: IconName | null;
}

/** One short line with an icon. By default it is the message of a refused input, and is announced. */
export function InlineMessage({
  message,
  color = 'warning',
  icon = 'info',
}: InlineMessageProps): ReactElement {
  return (
    <View
      collapsable={false}
      aria-live={color === 'warning' ? 'polite' : undefined}
      className="max-w-full flex-row gap-1"
    >
      {icon && (
        <View className="pt-px">
          <Icon name={icon} color={color} size={14} />
        </View>
      )}
      <Text variant="label" color={color} className="shrink">
        {message}
      </Text>
    </View>
  );
}
