import type { ReactElement } from 'react';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import { formatRange, type NumberRange, validateNumberInput } from '@/domain/number-input';

import { TextField, type TextFieldProps } from './text-field';

export function getKeyboardType(range: NumberRange): KeyboardTypeOptions {
  // The iOS numeric pads have no minus key.
  if (range.min < 0) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return range.decimals === 0 ? 'number-pad' : 'decimal-pad';
}

interface NumberFieldProps extends Omit<TextFieldProps, 'keyboardType' | 'hint' | 'isFigure'> {
  range: NumberRange;
}

/**
 * Shows `text` as typed, with the message of `range` if it is refused. The owner of `text` gets its
 * value from `validateNumberInput`.
 */
export function NumberField({ range, errorMessage, ...props }: NumberFieldProps): ReactElement {
  const validation = validateNumberInput(props.text, range);
  return (
    <TextField
      isFigure
      keyboardType={getKeyboardType(range)}
      hint={formatRange(range)}
      errorMessage={validation.errorMessage ?? errorMessage}
      isErrorDeferred={validation.isIncomplete}
      {...props}
    />
  );
}
