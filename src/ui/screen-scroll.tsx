import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import { ScrollView, View } from 'react-native';

import { useFieldNavigator } from './field-navigator';

/** Leaves room for the message below a field. */
const REVEAL_MARGIN = 36;

/** Scrolls the screen until the given view is fully visible. */
export const RevealContext = createContext<(view: View | null) => void>(() => undefined);

interface ScreenScrollProps extends PropsWithChildren {
  resetKey?: string;
  onScrollOffset?(offset: number): void;
}

/** The scrolling column of a `Screen`. It keeps the focused field above the keyboard. */
export function ScreenScroll({
  resetKey,
  onScrollOffset,
  children,
}: ScreenScrollProps): ReactElement {
  const navigator = useFieldNavigator();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    if (viewportRef.current.offset !== 0) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);

  const revealView = useCallback((view: View | null) => {
    if (view === null || contentRef.current === null) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const { offset, height: viewportHeight } = viewportRef.current;
      const minOffset = top + height + REVEAL_MARGIN - viewportHeight;
      const maxOffset = top - REVEAL_MARGIN;
      const nextOffset = Math.max(0, Math.min(Math.max(offset, minOffset), maxOffset));
      if (nextOffset !== offset) scrollRef.current?.scrollTo({ y: nextOffset });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={{ flexGrow: 1 }}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
        onScrollOffset?.(nativeEvent.contentOffset.y);
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        navigator.store.getState().focusedField?.reveal();
      }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className="w-full max-w-column grow gap-section self-center px-screen py-section"
      >
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
