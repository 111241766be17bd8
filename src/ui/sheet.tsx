import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
import { BackHandler, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { usePalette } from './palette';
import { Text } from './text';
import { DOUBLE_TAP_MS, radii, sizes } from './tokens';

export const SHEET_ANIMATION_MS = 200;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };

/** True just after mounting, when a touch is the rest of the double tap that opened the sheet. */
function useIsOpening(): boolean {
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsOpening(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isOpening;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const isOpening = useIsOpening();
  return (
    <BottomSheetBackdrop
      {...props}
      pressBehavior={isOpening ? 'none' : 'close'}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  );
}

function SheetBackground(): ReactElement {
  const { surface } = usePalette();
  const cornerStyle = { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet };
  return <View style={[StyleSheet.absoluteFill, cornerStyle, { backgroundColor: surface }]} />;
}

interface SheetProps extends PropsWithChildren {
  title: string;
  isClosing: boolean;
  onDismiss(): void;
}

/** A bottom sheet that opens when it mounts. Screens present one through `useSheets`. */
export function Sheet({ title, isClosing, onDismiss, children }: SheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const isOpening = useIsOpening();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  useEffect(() => {
    if (isClosing) return sheetRef.current?.close();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isClosing, onDismiss]);

  return (
    <View
      role="dialog"
      aria-label={title}
      collapsable={false}
      accessibilityViewIsModal={!isClosing}
      aria-hidden={isClosing}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={Backdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableContentPanningGesture={false}
        enablePanDownToClose
        maxDynamicContentSize={height - insets.top - sizes.target}
        onClose={onDismiss}
      >
        <BottomSheetScrollView>
          <View
            className="w-full max-w-column gap-3 self-center px-screen"
            style={{ paddingBottom: insets.bottom + sizes.screen }}
          >
            <View className="-mb-1.5 -mr-2.5 flex-row items-center gap-2">
              <Text role="heading" variant="title" className="flex-1">
                {title}
              </Text>
              <IconButton
                icon="close"
                accessibilityLabel="Close"
                variant="muted"
                onPress={onDismiss}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {isOpening && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
