/** Stands in for @gorhom/bottom-sheet, whose sheets open and close only after layout and animation. */
import type { BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

export { Fragment as BottomSheetModalProvider } from 'react';
export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

interface ModalProps extends Pick<BottomSheetModalProps, 'onDismiss'> {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
}

export function BottomSheetModal({ ref, onDismiss, children }: ModalProps): ReactNode {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      if (isPresented) onDismiss?.();
    },
  }));

  return isPresented ? children : null;
}

export function useBottomSheetInternal(): null {
  return null;
}

const modalControls = { dismissAll: jest.fn() };

export function useBottomSheetModal(): typeof modalControls {
  return modalControls;
}
