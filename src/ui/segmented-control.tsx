import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  isDisabled?: boolean;
  /** Inside a row it must set a width: Yoga otherwise gives the control the whole row. */
  className?: string;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isDisabled = false,
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      collapsable={false}
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={`min-h-field flex-row rounded-field border border-border bg-surfaceAlt p-[3px] ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            className={`min-h-target min-w-target grow items-center justify-center rounded-chip px-2 ${isSelected ? 'bg-primary' : 'bg-surfaceAlt'}`}
          >
            <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'textMuted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
