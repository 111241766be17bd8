import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

/** As tall as the button that it replaces, so that the fields below do not move. */
export function FinishedLabel({ label }: { label: string }): ReactElement {
  return (
    <View className="min-h-button flex-row flex-wrap content-center items-center justify-center gap-x-2">
      <Icon name="check" color="onHero" />
      <Text variant="heading" color="onHero" className="shrink">
        {label}
      </Text>
    </View>
  );
}
