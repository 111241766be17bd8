import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { usePalette } from './palette';
import { MAX_FONT_SCALE, radii, sizes, textStyles } from './tokens';

interface SearchFieldProps {
  /** The placeholder, and the name for screen readers. */
  label: string;
  text: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, text, onChangeText }: SearchFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const borderWidth = isFocused ? 2 : 1;
  const inputStyle = {
    fontFamily: textStyles.input.fontFamily,
    fontSize: textStyles.input.fontSize,
    minHeight: sizes.field,
    paddingHorizontal: sizes.target - borderWidth,
    borderWidth,
    borderRadius: radii.field,
    borderColor: isFocused ? palette.primary : palette.border,
    backgroundColor: palette.surface,
    color: palette.text,
  };
  return (
    <View className="justify-center">
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textMuted}
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={inputStyle}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" color="textMuted" size={18} />
      </View>
      {text !== '' && (
        <View className="absolute right-0.5">
          <IconButton
            icon="close"
            variant="muted"
            accessibilityLabel="Clear search"
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}
