import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './icon';
import { usePalette } from './palette';
import { Text } from './text';
import type { ColorName } from './tokens';
import { Touchable } from './touchable';

const BUTTON_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primaryBackground', content: 'primary' },
  // Red is reserved for threshold flags.
  destructive: { background: 'warningBackground', content: 'warning' },
  heroPrimary: { background: 'onHero', content: 'onHeroInverse' },
  heroSecondary: { background: 'heroControl', content: 'onHero' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

const SIZES = {
  large: { className: 'min-h-button gap-2 px-3', textVariant: 'heading', iconSize: 20 },
  medium: { className: 'min-h-target gap-2 px-4', textVariant: 'bodyStrong', iconSize: 20 },
  small: { className: 'min-h-target gap-1 px-2', textVariant: 'metaStrong', iconSize: 15 },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isLoading = false,
  className = '',
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { background, content } = BUTTON_COLORS[variant];
  const { className: sizeClass, textVariant, iconSize } = SIZES[size];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center rounded-full py-1 ${sizeClass} ${className}`}
      style={{ backgroundColor: palette[background] }}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && !isLoading && <Icon name={icon} color={content} size={iconSize} />}
      <Text variant={textVariant} color={content} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
