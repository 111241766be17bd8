import type { ReactElement } from 'react';

import { OFFSET_RANGES, type OffsetDraft, parseOffsetDraft } from '@/domain/clock-input';
import { formatClockOffsetWithUnits, type OffsetSign } from '@/domain/clock-offset';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FieldRow } from '@/ui/field-row';
import { InlineMessage } from '@/ui/inline-message';
import { NumberField } from '@/ui/number-field';
import { SegmentedControl, type SegmentOption } from '@/ui/segmented-control';

const SIGN_OPTIONS: SegmentOption<OffsetSign>[] = [
  { value: '+', label: '+', accessibilityLabel: 'Lab clock is ahead' },
  { value: '−', label: '−', accessibilityLabel: 'Lab clock is behind' },
];

const FIELDS = [
  { name: 'minutes', label: 'Minutes' },
  { name: 'seconds', label: 'Seconds' },
] as const;

interface OffsetCardProps {
  /** The offset in force. */
  offsetMs: number;
  draft: OffsetDraft;
  /** True if `draft` is refused, or differs from `offsetMs`. */
  isPending: boolean;
  isLocked: boolean;
  onChange(draft: OffsetDraft): void;
  onApply(offsetMs: number): void;
}

export function OffsetCard({
  offsetMs,
  draft,
  isPending,
  isLocked,
  onChange,
  onApply,
}: OffsetCardProps): ReactElement {
  const { offsetMs: draftMs, isOverLimit } = parseOffsetDraft(draft);
  return (
    <Card title="Offset">
      <FieldRow>
        <SegmentedControl
          accessibilityLabel="Sign of the offset"
          options={SIGN_OPTIONS}
          className="w-24"
          value={draft.sign}
          isDisabled={isLocked}
          onChange={(sign) => onChange({ ...draft, sign })}
        />
        {FIELDS.map(({ name, label }) => (
          <NumberField
            key={name}
            label={label}
            accessibilityLabel={`Offset ${name}`}
            range={OFFSET_RANGES[name]}
            text={draft[name]}
            onChangeText={(text) => onChange({ ...draft, [name]: text })}
            isCompact
            isDisabled={isLocked}
          />
        ))}
      </FieldRow>
      {isOverLimit && <InlineMessage message="The offset can be at most 12 hours" />}
      {isPending && (
        <InlineMessage
          icon="clock"
          message={`Not applied. The offset is still ${formatClockOffsetWithUnits(offsetMs)}.`}
        />
      )}
      {isPending && draftMs !== null && (
        <Button
          label={`Apply ${formatClockOffsetWithUnits(draftMs)}`}
          isDisabled={isLocked}
          onPress={() => onApply(draftMs)}
        />
      )}
      {offsetMs !== 0 && (
        <Button
          label="Reset to zero"
          icon="undo"
          variant="secondary"
          size="medium"
          isDisabled={isLocked}
          onPress={() => onApply(0)}
        />
      )}
    </Card>
  );
}
