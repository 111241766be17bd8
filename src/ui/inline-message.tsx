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

/** One short line with an icon. By default it is the message of a refused input. */
export function InlineMessage({
  message,
  color = 'warning',
  icon = 'info',
}: InlineMessageProps): ReactElement {
  return (
    <View aria-live="polite" className="max-w-full flex-row gap-1">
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
