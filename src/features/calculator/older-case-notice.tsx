import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useEarlierCaseDate } from '@/features/patient/use-earlier-case-date';
import { Banner } from '@/ui/banner';

export function OlderCaseNotice(): ReactElement | null {
  const dateText = useEarlierCaseDate();
  if (dateText === null) return null;
  return (
    <View className="pb-1 pt-2.5">
      <Banner icon="calendar" message={`Earlier case, from ${dateText}`} />
    </View>
  );
}
