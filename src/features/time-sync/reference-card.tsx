import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { parseReferenceTime, REFERENCE_RANGES, type ReferenceTexts } from '@/domain/clock-input';
import { calculateOffsetFromReference } from '@/domain/clock-offset';
import { getDeviceTimeZone } from '@/domain/time';
import { useServices } from '@/state/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FieldRow } from '@/ui/field-row';
import { InlineMessage } from '@/ui/inline-message';
import { NumberField } from '@/ui/number-field';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/use-is-narrow';

const EMPTY_TEXTS: ReferenceTexts = { hour: '', minute: '', second: '' };

const FIELDS = [
  { name: 'hour', label: 'Hour' },
  { name: 'minute', label: 'Min' },
  { name: 'second', label: 'Sec' },
] as const;

interface ReferenceCardProps {
  isLocked: boolean;
  onApply(offsetMs: number): boolean;
}

export function ReferenceCard({ isLocked, onApply }: ReferenceCardProps): ReactElement {
  const { clock } = useServices();
  const isNarrow = useIsNarrow();
  const [texts, setTexts] = useState(EMPTY_TEXTS);
  const [isRefused, setIsRefused] = useState(false);

  function handleSet(): void {
    const referenceMs = parseReferenceTime(texts);
    setIsRefused(referenceMs === null);
    if (referenceMs === null) return;
    const offsetMs = calculateOffsetFromReference(
      referenceMs,
      clock.getEpochMs(),
      getDeviceTimeZone(),
    );
    // The typed time is stale from now on, so a second tap must not apply it again.
    if (onApply(offsetMs)) setTexts(EMPTY_TEXTS);
  }

  return (
    <Card>
      <View>
        <Text role="heading" variant="heading">
          Set from reference
        </Text>
        <Text variant="meta" color="textMuted">
          Type a time just ahead of the lab monitor, then tap Set as it is reached.
        </Text>
      </View>
      <FieldRow>
        {FIELDS.map(({ name, label }) => (
          <NumberField
            key={name}
            label={label}
            accessibilityLabel={`Reference ${name}`}
            range={REFERENCE_RANGES[name]}
            text={texts[name]}
            onChangeText={(text) => {
              setTexts((current) => ({ ...current, [name]: text }));
              setIsRefused(false);
            }}
            isCompact
            isDisabled={isLocked}
          />
        ))}
        <Button
          label="Set"
          size={isNarrow ? 'small' : 'medium'}
          className={isNarrow ? 'h-field min-w-target' : 'h-field min-w-16'}
          isDisabled={isLocked || texts === EMPTY_TEXTS}
          onPress={handleSet}
        />
      </FieldRow>
      {isRefused && <InlineMessage message="Not set. Enter the hour, minute and second." />}
    </Card>
  );
}
