import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { IconBox } from './icon-box';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
  isDisabled?: boolean;
  isWarning?: boolean;
  hasChevron?: boolean;
}

export function ListRow({
  icon,
  title,
  subtitle,
  onPress,
  isDisabled = false,
  isWarning = false,
  hasChevron = true,
}: ListRowProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-16 flex-row items-center gap-3 py-2.5"
    >
      <IconBox name={icon} isWarning={isWarning} />
      <View className="flex-1">
        <Text variant="heading">{title}</Text>
        <Text variant="meta" color="textMuted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      {hasChevron && <Icon name="chevronRight" color="textMuted" />}
    </Touchable>
  );
}
