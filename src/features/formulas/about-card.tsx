import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CONSTANTS_VERSION } from '@/domain/constants';
import { BACKUP_STATEMENT, DISCLAIMER, PRIVACY_STATEMENT } from '@/domain/statements';
import { useServices } from '@/state/hooks';
import { BrandMark } from '@/ui/brand-mark';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { Text } from '@/ui/text';

export function AboutCard(): ReactElement {
  const { appVersion } = useServices();
  return (
    <Card title="Disclaimer">
      <Text>{DISCLAIMER}</Text>
      <Divider />
      <Text role="heading" variant="heading">
        Privacy
      </Text>
      <Text>{PRIVACY_STATEMENT}</Text>
      <Text>{BACKUP_STATEMENT}</Text>
      <Divider />
      <View className="flex-row items-center gap-2.5">
        <BrandMark />
        <View className="flex-1">
          <Text variant="bodyStrong">Wedgeline {appVersion}</Text>
          <Text variant="meta" color="textMuted">
            Constants version {CONSTANTS_VERSION}
          </Text>
        </View>
      </View>
    </Card>
  );
}
