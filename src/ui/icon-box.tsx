import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';

interface IconBoxProps {
  name: IconName;
  isWarning?: boolean;
  isLarge?: boolean;
}

export function IconBox({ name, isWarning = false, isLarge = false }: IconBoxProps): ReactElement {
  const sizeClass = isLarge ? 'h-[72px] w-[72px] rounded-hero' : 'h-10 w-10 rounded-chip';
  const colorClass = isWarning ? 'bg-warningBackground' : 'bg-primaryBackground';
  return (
    <View className={`items-center justify-center ${sizeClass} ${colorClass}`}>
      <Icon name={name} color={isWarning ? 'warning' : 'primary'} size={isLarge ? 32 : 20} />
    </View>
  );
}
