import { type RefObject, useContext, useEffect, useMemo, useRef, useState } from 'react';
import type { TextInput, TextInputProps, View } from 'react-native';

import { type FieldHandle, useFieldNavigator } from './field-navigator';
import { RevealContext } from './screen-scroll';

interface FieldFocusOptions {
  order?: number;
  isDisabled?: boolean;
  onBlur?(): void;
}

interface FieldFocus {
  isFocused: boolean;
  /** The view that is kept clear of the keyboard. */
  containerRef: RefObject<View | null>;
  inputProps: TextInputProps & { ref: RefObject<TextInput | null> };
}

/** Connects a text input to the keyboard bar and to the scrolling of its screen. */
export function useFieldFocus({
  order = 0,
  isDisabled = false,
  onBlur,
}: FieldFocusOptions): FieldFocus {
  const navigator = useFieldNavigator();
  const revealView = useContext(RevealContext);
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const containerRef = useRef<View>(null);
  const field = useMemo<FieldHandle>(
    () => ({
      order,
      focus: () => inputRef.current?.focus(),
      reveal: () => revealView(containerRef.current),
    }),
    [order, revealView],
  );

  useEffect(() => {
    if (!isDisabled) return navigator.registerField(field);
  }, [navigator, field, isDisabled]);

  return {
    isFocused: isFocused && !isDisabled,
    containerRef,
    inputProps: {
      ref: inputRef,
      editable: !isDisabled,
      onFocus() {
        setIsFocused(true);
        navigator.handleFocus(field);
      },
      onBlur() {
        setIsFocused(false);
        navigator.handleBlur(field);
        onBlur?.();
      },
    },
  };
}
