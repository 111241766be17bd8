import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from './palette';
import { type ColorName, MAX_FONT_SCALE, textStyles, type TextVariant } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Memoized, so that a label is not rendered again when the value beside it changes. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: palette[color] }, style]}
      {...props}
    />
  );
});
