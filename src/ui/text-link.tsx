import type { ReactElement } from 'react';

import { Text } from './text';
import type { ColorName } from './tokens';
import { Touchable } from './touchable';

interface TextLinkProps {
  label: string;
  onPress(): void;
  color?: ColorName;
  className?: string;
}

export function TextLink({
  label,
  onPress,
  color = 'primary',
  className = '',
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={() => onPress()}
      className={`min-h-target min-w-target justify-center self-start ${className}`}
    >
      <Text variant="metaStrong" color={color} className="underline">
        {label}
      </Text>
    </Touchable>
  );
}
