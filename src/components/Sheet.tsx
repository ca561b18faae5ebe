import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetBackdrop } from './SheetBackdrop';
import { Text } from './Text';

const TOP_GAP = 12;

export interface SheetState {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetState {
  title?: string;
  /** The accessible name of a sheet whose content draws its own title. */
  label?: string;
  description?: string;
  children?: ReactNode;
}

/**
 * Children render in a portal and are mounted anew at each opening. Keep form state in a child
 * component: the portal delays props by a render, which moves the cursor of a controlled input.
 */
export function Sheet({ isOpen, onClose, ...contentProps }: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const closeIfOpenRef = useRef<(() => void) | null>(null);

  // The modal stays mounted until its closing animation has ended.
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    closeIfOpenRef.current = isOpen ? onClose : null;
  });

  useEffect(() => {
    if (!isOpen) {
      modalRef.current?.dismiss();
      return;
    }
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeIfOpenRef.current?.();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  // This also runs after the parent has closed the sheet, when it may have opened another.
  const handleDismiss = (): void => {
    setIsMounted(false);
    closeIfOpenRef.current?.();
  };

  if (!isMounted) return null;
  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + TOP_GAP}
      maxDynamicContentSize={windowHeight - insets.top - TOP_GAP}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <SheetContent {...contentProps} />
    </BottomSheetModal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      className="-mx-px rounded-t-sheet border border-b-0 border-border bg-background"
      style={style}
    />
  );
}

function SheetHandle(): ReactElement {
  return <View className="my-2.5 h-[5px] w-10 self-center rounded-full bg-border-strong/50" />;
}

function SheetContent({
  title,
  label = title,
  description,
  children,
}: Omit<SheetProps, keyof SheetState>): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);

  // Sheets end with their text fields and their button; the keyboard must not cover either.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      scrollRef.current?.scrollToEnd();
    });
    return () => subscription.remove();
  }, []);

  // On Android a tall sheet shrinks only after the keyboard has opened.
  const handleLayout = (): void => {
    if (Keyboard.isVisible()) scrollRef.current?.scrollToEnd({ animated: false });
  };

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        className="gap-3.5 px-4 pt-1.5"
        style={{ paddingBottom: Math.max(insets.bottom, 16) }}
      >
        {title ? (
          <View className="gap-1">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {description ? <Text color="foreground-muted">{description}</Text> : null}
          </View>
        ) : null}
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
