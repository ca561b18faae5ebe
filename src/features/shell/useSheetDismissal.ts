import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

/** Sheets are drawn above the navigator, so they would cover a screen that a link opens. */
export function useSheetDismissal(): void {
  const { dismissAll } = useBottomSheetModal();
  const pathname = usePathname();

  useEffect(() => dismissAll(), [dismissAll, pathname]);
}
