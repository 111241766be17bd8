import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatClockOffsetWithUnits } from '@/domain/clock-offset';
import { formatClockTime, getDeviceTimeZone } from '@/domain/time';
import { useSyncedTime } from '@/state/hooks';
import { Badge } from '@/ui/badge';
import { HeroCard } from '@/ui/hero-card';
import { Text } from '@/ui/text';

function ClockTexts({ offsetMs }: { offsetMs: number }): ReactElement {
  const [timeZone] = useState(getDeviceTimeZone);
  const syncedText = useSyncedTime((nowMs) => formatClockTime(nowMs, timeZone));
  const deviceText = useSyncedTime((nowMs) => formatClockTime(nowMs - offsetMs, timeZone));
  return (
    <View className="-mt-2">
      <Text variant="timer" color="onHero">
        {syncedText}
      </Text>
      <Text variant="meta" color="onHeroMuted" style={{ fontVariant: ['tabular-nums'] }}>
        Device clock {deviceText}
      </Text>
    </View>
  );
}

/** Both clocks, and the offset in force. */
export function ClockCard({ offsetMs }: { offsetMs: number }): ReactElement {
  return (
    <HeroCard>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" color="onHeroMuted" className="uppercase">
          Synced clock
        </Text>
        <Badge
          tone="hero"
          label={offsetMs === 0 ? 'No offset' : formatClockOffsetWithUnits(offsetMs)}
        />
      </View>
      <ClockTexts offsetMs={offsetMs} />
    </HeroCard>
  );
}
