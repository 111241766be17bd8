import type { ReactElement } from 'react';

import { Text } from './text';
import { Touchable } from './touchable';

interface ChoicePillProps {
  label: string;
  role: 'tab' | 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function ChoicePill({ label, role, isSelected, onPress }: ChoicePillProps): ReactElement {
  const stateProps =
    role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  const colorClass = isSelected ? 'border-primary bg-primary' : 'border-border bg-surface';
  return (
    <Touchable
      accessibilityLabel={label}
      role={role}
      {...stateProps}
      onPress={() => onPress()}
      className={`min-h-target min-w-target max-w-[220px] items-center justify-center rounded-full border px-3.5 ${colorClass}`}
    >
      <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'textMuted'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}
