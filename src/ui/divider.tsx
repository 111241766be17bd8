import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Divider({ isOnHero = false }: { isOnHero?: boolean }): ReactElement {
  return <View className={`h-px ${isOnHero ? 'bg-heroControl' : 'bg-border'}`} />;
}
