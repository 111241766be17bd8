import type { ReactElement } from 'react';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  plain: { className: '', color: 'text' },
  muted: { className: '', color: 'textMuted' },
  outlined: { className: 'border border-border', color: 'textMuted' },
  tinted: { className: 'bg-primaryBackground', color: 'primary' },
} as const;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-target w-target items-center justify-center rounded-full ${className}`}
    >
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}
