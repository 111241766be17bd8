import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { TimerChipRow } from '@/features/timer/timer-chip';
import { Screen, type ScreenProps } from '@/ui/screen';
import { Text } from '@/ui/text';

import { BackButton } from './back-button';
import { SaveNotices } from './save-notices';

interface AppScreenProps extends Omit<ScreenProps, 'header' | 'notices'> {
  title: string;
  /** A control at the right of the title. */
  headerAction?: ReactNode;
}

/** A screen below Home: Back, a title, the chips of active timers and the storage notices. */
export function AppScreen({ title, headerAction, ...screenProps }: AppScreenProps): ReactElement {
  const header = (
    <>
      <View className="min-h-16 flex-row items-center pl-1.5 pr-screen">
        <BackButton />
        <Text role="heading" variant="title" numberOfLines={2} className="mr-2 flex-1">
          {title}
        </Text>
        {headerAction}
      </View>
      <TimerChipRow className="-mt-3 px-screen pb-1" />
    </>
  );
  return <Screen header={header} notices={<SaveNotices />} {...screenProps} />;
}
