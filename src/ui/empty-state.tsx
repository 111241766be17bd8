import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './icon';
import { IconBox } from './icon-box';
import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  isWarning?: boolean;
}

/** An empty or failed screen. `children` are the buttons that lead on from it. */
export function EmptyState({
  icon,
  title,
  message,
  isWarning,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-[340px] grow items-center justify-center gap-2 self-center px-card py-10">
      <IconBox name={icon} isWarning={isWarning} isLarge />
      <Text role="heading" variant="headline" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="textMuted" className="max-w-full text-center">
        {message}
      </Text>
      <View className="mt-3 gap-2.5 self-stretch">{children}</View>
    </View>
  );
}
