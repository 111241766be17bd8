import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from './button';
import { useFieldNavigator } from './field-navigator';
import { IconButton } from './icon-button';
import { useIsNarrow } from './use-is-narrow';

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardWillHide', () => setIsVisible(false)),
      Keyboard.addListener('keyboardDidHide', () => {
        setIsVisible(false);
        // Android's back button hides the keyboard and leaves the field focused.
        if (Platform.OS === 'android') Keyboard.dismiss();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

interface ScreenFooterProps {
  footer: ReactNode;
  keyboardAccessory: ReactNode;
}

/** Shows `footer`, or the Previous / Next / Done bar while a field has the focus. */
export function ScreenFooter({ footer, keyboardAccessory }: ScreenFooterProps): ReactElement {
  const { focusedField, previousField, nextField } = useStore(useFieldNavigator().store);
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible() ? 0 : insets.bottom;
  const buttonSize = useIsNarrow() ? 'small' : 'medium';

  if (focusedField === null && !footer) return <View style={{ paddingBottom }} />;
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom }}>
      <View className="w-full max-w-column self-center px-screen py-2.5">
        {focusedField === null ? (
          footer
        ) : (
          <View className="flex-row items-center gap-1.5">
            <View className="flex-1">{keyboardAccessory}</View>
            <IconButton
              icon="chevronUp"
              accessibilityLabel="Previous"
              variant="tinted"
              isDisabled={previousField === null}
              onPress={() => previousField?.focus()}
            />
            <Button
              label="Next"
              size={buttonSize}
              className="min-w-button"
              isDisabled={nextField === null}
              onPress={() => nextField?.focus()}
            />
            <Button
              label="Done"
              size={buttonSize}
              className="min-w-button"
              variant="secondary"
              onPress={Keyboard.dismiss}
            />
          </View>
        )}
      </View>
    </View>
  );
}
