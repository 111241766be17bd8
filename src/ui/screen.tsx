import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createFieldNavigator, FieldNavigatorContext } from './field-navigator';
import { usePalette } from './palette';
import { ScreenFooter } from './screen-footer';
import { ScreenScroll } from './screen-scroll';

export interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Banners that stay in view between the header and the content. */
  notices?: ReactNode;
  footer?: ReactNode;
  /** Shown beside Previous, Next and Done while a field has the focus. */
  keyboardAccessory?: ReactNode;
  /** Set it to false for content that scrolls itself. Such content gets no padding. */
  isScrollable?: boolean;
  /** A change of this value scrolls to the top. */
  scrollResetKey?: string;
  onScrollOffset?(offset: number): void;
}

/** Owns the safe areas, the centred column and the keyboard. */
export function Screen({
  header,
  notices,
  footer,
  keyboardAccessory,
  isScrollable = true,
  scrollResetKey,
  onScrollOffset,
  children,
}: ScreenProps): ReactElement {
  const [navigator] = useState(createFieldNavigator);
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const rootStyle = {
    flex: 1,
    backgroundColor: palette.background,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <FieldNavigatorContext value={navigator}>
      <KeyboardAvoidingView behavior="padding" style={rootStyle}>
        <View
          className={header ? 'border-b border-border bg-surface' : ''}
          style={{ paddingTop: insets.top }}
        >
          <View className="w-full max-w-column self-center">{header}</View>
        </View>
        <View className="w-full max-w-column self-center px-screen">{notices}</View>
        {isScrollable ? (
          <ScreenScroll resetKey={scrollResetKey} onScrollOffset={onScrollOffset}>
            {children}
          </ScreenScroll>
        ) : (
          <View className="w-full max-w-column flex-1 self-center">{children}</View>
        )}
        <ScreenFooter footer={footer} keyboardAccessory={keyboardAccessory} />
      </KeyboardAvoidingView>
    </FieldNavigatorContext>
  );
}
