import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from './palette';
import { Text } from './text';

export function LoadingState({ message }: { message: string }): ReactElement {
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center gap-3 py-10">
      <ActivityIndicator aria-label={message} size="large" color={palette.primary} />
      <Text color="textMuted">{message}</Text>
    </View>
  );
}
