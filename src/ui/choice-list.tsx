import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonVariant } from './button';
import type { IconName } from './icon';
import { InlineMessage } from './inline-message';
import { Text } from './text';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** By default the first choice is `primary`, and the others are `secondary`. */
  variant?: ButtonVariant;
  icon?: IconName;
  /** Disables the choice, and is shown below it. */
  disabledCause?: string | null;
}

export interface ChoiceContent<Value> {
  message?: string;
  /** Shown between the message and the choices. */
  details?: ReactNode;
  choices: Choice<Value>[];
}

export function ChoiceList<Value>({
  message,
  details,
  choices,
  onChoose,
}: ChoiceContent<Value> & { onChoose(value: Value): void }): ReactElement {
  return (
    <>
      {message !== undefined && <Text color="textMuted">{message}</Text>}
      {details}
      {choices.map(({ value, label, variant, icon, disabledCause }, index) => (
        <View key={label} className="gap-1.5">
          <Button
            label={label}
            icon={icon}
            variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
            isDisabled={Boolean(disabledCause)}
            onPress={() => onChoose(value)}
          />
          {disabledCause && <InlineMessage message={disabledCause} />}
        </View>
      ))}
    </>
  );
}
