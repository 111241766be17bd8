import { type ReactElement, useDeferredValue } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon } from './icon';
import { Text } from './text';
import { sizes } from './tokens';

const TOAST_DURATION_MS = 2000;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View className="mx-screen flex-row items-center gap-2 rounded-card bg-text px-card py-2.5">
        <Icon name="check" color="surface" size={16} />
        <Text variant="metaStrong" color="surface" numberOfLines={2} className="shrink">
          {text1}
        </Text>
      </View>
    ),
};

/** Confirms a finished action. A failure is shown inline instead, where it stays. */
export function showToast(message: string): void {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Toasts appear above the footer, and let touches through. */
export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  // The library loads after the first screen, which needs no toast.
  const isLoaded = useDeferredValue(true, false);
  if (!isLoaded) return null;
  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden">
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + sizes.button + 2 * sizes.screen}
        visibilityTime={TOAST_DURATION_MS}
      />
    </View>
  );
}
