import type { ReactElement } from 'react';

import { FieldFrame } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  text: string | null;
  placeholder: string;
  icon?: IconName;
  onPress(): void;
}

/** A field whose value is chosen in a picker or a sheet. */
export function SelectField({
  label,
  accessibilityLabel = label,
  text,
  placeholder,
  icon = 'chevronDown',
  onPress,
}: SelectFieldProps): ReactElement {
  return (
    <FieldFrame label={label}>
      <Touchable
        accessibilityLabel={`${accessibilityLabel}: ${text ?? 'not set'}`}
        onPress={() => onPress()}
        className="min-h-field flex-row items-center gap-1 rounded-field border border-border bg-surfaceAlt px-3"
      >
        <Text variant="input" color={text === null ? 'textMuted' : 'text'} className="flex-1">
          {text ?? placeholder}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </FieldFrame>
  );
}
