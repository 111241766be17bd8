import type { ReactElement } from 'react';

import { formatClockTime, formatStamp, formatTimestamp } from '@/domain/time';
import type { Timestamp } from '@/domain/types';
import { useAppState } from '@/state/hooks';
import { Button } from '@/ui/button';
import { useSheets } from '@/ui/sheets';

interface StampButtonProps {
  /** What the stamp is for, such as "RAP". */
  name: string;
  stamp: Timestamp | null;
  timeZone: string;
  onChange(stamp: Timestamp | null): void;
  className?: string;
}

/** Stamps the synced time. A set stamp changes only after a question. */
export function StampButton({
  name,
  stamp,
  timeZone,
  onChange,
  className = '',
}: StampButtonProps): ReactElement {
  const { getSyncedMs, services } = useAppState();
  const sheets = useSheets();

  function stampNow(): void {
    services.feedback.playSelectionHaptic();
    onChange(formatTimestamp(getSyncedMs()));
  }

  async function askAboutStamp(currentStamp: Timestamp): Promise<void> {
    const choice = await sheets.showChoices({
      title: `${name}: stamped ${formatClockTime(currentStamp, timeZone)}`,
      choices: [
        { value: 'stamp', label: 'Stamp again', icon: 'clock' },
        { value: 'clear', label: 'Clear', variant: 'destructive' },
      ],
    });
    if (choice === 'stamp') stampNow();
    if (choice === 'clear') onChange(null);
  }

  const stampText = stamp && formatStamp(stamp, timeZone);
  return (
    <Button
      label={stampText ?? 'Stamp'}
      accessibilityLabel={stampText ? `${name} ${stampText}` : `Stamp ${name}`}
      icon={stamp ? undefined : 'clock'}
      variant="secondary"
      size="small"
      className={`min-w-[88px] ${className}`}
      onPress={() => (stamp ? askAboutStamp(stamp) : stampNow())}
    />
  );
}
